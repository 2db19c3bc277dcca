"""Splits the text of a cell into the events that it lists, and completes them as RawEvents."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.description import (
    Description,
    join_wrapped_texts,
    merge_descriptions,
    split_description,
)
from app.extraction.rule_based.fields.cleaning import has_content
from app.extraction.rule_based.fields.event_words import is_day_off
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.layouts.lines.events import MIN_CONFIDENCE
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.course_records import read_course_records
from app.extraction.rule_based.layouts.tables.shared.matrix import EMPTY_CELL
from app.extraction.rule_based.layouts.tables.shared.time_arithmetic import subtract_times
from app.extraction.rule_based.plausibility import flag_low_confidence
from app.extraction.rule_based.timing import Timing, build_event, collect_timing
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.token_types import (
    DateToken,
    DurationToken,
    PeriodToken,
    TimeToken,
    TimeZoneToken,
    Token,
    WeekNumbersToken,
    WeekParityToken,
)
from app.extraction.rule_based.tokens.tokenizer import remove_tokens

TokenTypes = tuple[type[Token], ...]

TIME_TOKEN_TYPES: TokenTypes = (TimeToken, TimeZoneToken, DurationToken)
DATED_TOKEN_TYPES: TokenTypes = (*TIME_TOKEN_TYPES, DateToken)
TERM_TOKEN_TYPES: TokenTypes = (*TIME_TOKEN_TYPES, WeekNumbersToken, WeekParityToken, PeriodToken)

_MAX_BREAK_MINUTES = 30
_VACANCY_PATTERN = compile_pattern(
    r"free(?:[ ]period)? | n/?a | nil | none | empty | x+ | 空[白堂]?"
)
_ENTRY_SEPARATOR_PATTERN = re.compile(r"\n\s*\n|[-_=]{4,}")
# A letter, or a number too long to be a day or a count, such as the film "1917".
_TITLE_PATTERN = re.compile(r"[^\W\d_]|^\d{4,}$")
_BRACKETED_PATTERN = re.compile(r"[(（][^()（）]{1,80}[)）]")
_CLAUSE_SEPARATOR_PATTERN = re.compile(r"[;；,，]| [/&+] ")


@dataclass(frozen=True)
class Entry:
    """An event being read. `cell` is the source of its title."""

    timing: Timing
    description: Description
    cell: MatrixCell = EMPTY_CELL
    is_doubtful: bool = False

    def is_continued_by(self, other: "Entry") -> bool:
        """Return whether `other` is in the next period, or follows after at most a short break."""
        end_time, next_start_time = self.timing.end_time, other.timing.start_time
        if end_time and next_start_time:
            return 0 <= subtract_times(next_start_time, end_time) <= _MAX_BREAK_MINUTES
        codes = (*self.timing.slot_codes[-1:], *other.timing.slot_codes[:1])
        periods = [int(code) for code in codes if code.isdecimal()]
        return len(periods) > 1 and periods[1] == periods[0] + 1

    def extend_to(self, other: "Entry") -> "Entry":
        slot_codes = self.timing.slot_codes + other.timing.slot_codes
        timing = replace(self.timing, end_time=other.timing.end_time, slot_codes=slot_codes)
        return replace(self, timing=timing)

    def to_event(self) -> RawEvent:
        event = build_event(self.timing, self.description)
        if self.is_doubtful or self.cell.confidence < MIN_CONFIDENCE:
            return flag_low_confidence(event)
        return event


def is_vacant(text: str) -> bool:
    """Return whether `text` only marks its cell as empty: "", "-", "Free", 无."""
    return not has_content(text) or is_day_off(text) or bool(_VACANCY_PATTERN.fullmatch(text))


def has_letters(text: str) -> bool:
    return any(map(str.isalpha, text))


def read_entries(cell: MatrixCell, token_types: TokenTypes) -> list[Entry]:
    """Read the tokens of `token_types` as timing. Others stay in the title: "Black Friday"."""
    if is_vacant(cell.label):
        return []
    if records := read_course_records(cell.text):
        return [Entry(timing, description, cell) for timing, description in records]
    entries = []
    for paragraph in _ENTRY_SEPARATOR_PATTERN.split(_join_wrapped_words(cell)):
        for text in _split_paragraph(cell, paragraph.strip(), token_types):
            tokens = _find_tokens(cell, text, token_types)
            description = cell.analyzer.split_description(remove_tokens(text, tokens))
            timing = collect_timing(tokens)
            has_title = _TITLE_PATTERN.search(description.title or "")
            if has_title or timing.has_time or description.location:
                entries.append(Entry(timing, description, cell))
    return entries


def apply_label(description: Description, label: str) -> Description:
    """Use the name of a track or a row as a missing title, as a missing room, or as a note."""
    if not label:
        return description
    label_description = split_description(label)
    if description.title is None:
        return merge_descriptions([description, label_description])
    if label_description.location:
        details = Description(None, label_description.location, label_description.title)
        return merge_descriptions([description, details])
    if description.location is None and is_location(label):
        return replace(description, location=label)
    return append_notes(description, label)


def append_notes(description: Description, *notes: str | None) -> Description:
    if not any(notes):
        return description
    return replace(description, notes="\n".join(filter(None, (description.notes, *notes))) or None)


def _join_wrapped_words(cell: MatrixCell) -> str:
    """Remove the line breaks inside brackets, and the spaces inside a letter-spaced word."""
    if " " not in cell.label:
        return cell.label
    return _BRACKETED_PATTERN.sub(lambda match: join_wrapped_texts([match[0]]), cell.text)


def _find_tokens(cell: MatrixCell, text: str, token_types: TokenTypes) -> list[Token]:
    if not token_types:
        return []
    # A space for each line break keeps the positions, and joins a time range that wraps.
    tokens = cell.analyzer.tokenize(text.replace("\n", " "))
    return [token for token in tokens if isinstance(token, token_types)]


def _split_paragraph(cell: MatrixCell, text: str, token_types: TokenTypes) -> list[str]:
    """Split where a token type repeats: two times, or two week ranges, belong to two events."""
    tokens = _find_tokens(cell, text, token_types)
    for anchor_type in (DateToken, TimeToken, WeekNumbersToken, WeekParityToken):
        anchors = [token for token in tokens if isinstance(token, anchor_type)]
        if len(anchors) <= 1:
            continue
        line_starts = [match.end() for match in re.finditer("\n", text)]
        clause_starts = [match.end() for match in _CLAUSE_SEPARATOR_PATTERN.finditer(text)]
        return _split_at_anchors(text, [0, *(line_starts or clause_starts)], anchors)
    return [text]


def _split_at_anchors(text: str, part_starts: list[int], anchors: Sequence[Token]) -> list[str]:
    """Give each event as many parts before its anchor as the first event has."""
    anchor_indexes = sorted({bisect_right(part_starts, anchor.start) - 1 for anchor in anchors})
    leading_part_count = anchor_indexes[0]
    boundaries = [
        part_starts[max(index - leading_part_count, previous_index + 1)]
        for previous_index, index in pairwise(anchor_indexes)
    ]
    return [text[start:end].strip() for start, end in pairwise([0, *boundaries, len(text)])]
