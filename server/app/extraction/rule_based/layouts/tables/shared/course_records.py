"""Reads the cells of Chinese registrar exports: "高等数学★ (1-2节)1-16周/A101/王芳/考试"."""

from app.extraction.rule_based.description import Description, join_wrapped_texts
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.fields.labels import Role, split_label
from app.extraction.rule_based.timing import Timing, collect_timing
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern
from app.extraction.rule_based.tokens.tokenizer import tokenize

# A record wraps at any character, so its title is the lines above the periods that hold no field.
_RECORD_START_PATTERN = compile_pattern(rf"""
    (?<![^\n]) \d* (?P<title> (?:[a-z]|{HAN}) (?:[^/:\n]*+\n){{1,4}} )
    (?P<timing> [(（]\d\d?(?:-\d\d?)?节[)）] [^/]{{1,80}} ) /
""")
_UNASSIGNED_LOCATION = "未排地点"


def read_course_records(text: str) -> list[tuple[Timing, Description]]:
    """Return no records for a text of any other form."""
    matches = list(_RECORD_START_PATTERN.finditer(text))
    end_indexes = [*(match.start() for match in matches[1:]), len(text)]
    records = []
    for match, end_index in zip(matches, end_indexes, strict=False):
        timing = collect_timing(tokenize(match["timing"].replace("\n", "")))
        title = clean_field(join_wrapped_texts([match["title"]]))
        fields = text[match.end() : end_index].replace("\n", "").split("/")
        records.append((timing, _build_description(title, fields)))
    return records


def _build_description(title: str, fields: list[str]) -> Description:
    """The location is the field with such a label, or else the first field."""
    location_field = next(
        (field for field in fields if split_label(field)[0] is Role.LOCATION), fields[0]
    )
    _, location = split_label(location_field)
    notes = "\n".join(field for field in fields if field != location_field)
    return Description(title, location.removesuffix(_UNASSIGNED_LOCATION) or None, notes or None)
