"""Finds the title, location and notes of a list entry in its own text and the text around it."""

from dataclasses import replace

from app.extraction.rule_based.description import Description, merge_descriptions
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.layouts.lines.entries import Entry
from app.extraction.rule_based.layouts.lines.records import Record
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.tokens.rule import compile_pattern

MAX_DETAIL_LINE_COUNT = 6

COURSE_COMPONENT_PATTERN = compile_pattern(r"""
    (?: lec(?:ture)? | lab(?:oratory)? | tut(?:orial)? | dis(?:cussion)? | rec(?:itation)?
        | sem(?:inar)? | practical | section | classe? | meeting | midterm | final(?:[ ]exam)?
        | exam
    )s?(?:[ ][a-z]?\d{2,3})?
""")


def describe_record(record: Record, shared_title: str | None) -> Description:
    """`shared_title` is the latest title above an entry, which may head several entries."""
    entry = record.entry
    headings = (entry.day_heading, entry.section_heading)
    context = merge_descriptions(heading.description for heading in headings if heading)
    title = entry.description.title
    if not entry.has_own_title:
        titles_below = (segment.title for segment in record.below if segment.is_title_line)
        candidates = (entry.course_title, shared_title, *titles_below, context.title, title)
        title = next(filter(None, candidates), None)

    detail_segments = [*record.above, *record.below[:MAX_DETAIL_LINE_COUNT]]
    details = [
        entry.description,
        *(_describe_detail(segment, title) for segment in detail_segments),
    ]
    labelled = [segment.description for segment in detail_segments if segment.role is Role.LOCATION]
    locations = (description.location for description in [*labelled, *details, context])
    return Description(
        title=_qualify_title(title, entry) if title else None,
        location=next((location for location in locations if location not in (None, title)), None),
        notes=merge_descriptions(details).notes,
    )


def _describe_detail(segment: Segment, title: str | None) -> Description:
    is_other_text = segment.title not in (None, title) and not segment.is_only_location
    if segment.is_prose or is_other_text:
        return replace(segment.description, notes=segment.line.text)
    return segment.description


def _qualify_title(title: str, entry: Entry) -> str:
    """Build "CS 341 - Algorithms Lab" and "Spring term ends" from a heading and a label."""
    if entry.course_title and COURSE_COMPONENT_PATTERN.fullmatch(title):
        is_plain_class = title.lower() in ("class", "meeting")
        return entry.course_title if is_plain_class else f"{entry.course_title} {title}"
    role = entry.anchors[0].role
    if role in (Role.START, Role.END) and not (entry.timing.has_time or entry.timing.end_date):
        return f"{title} {clean_field(entry.anchors[0].remainder).lower()}"
    return title
