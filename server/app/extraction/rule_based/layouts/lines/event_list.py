"""Reads a list of events: one a line, under day or course headings, or in labelled blocks."""

from dataclasses import replace

from app.extraction.raw_schedule import RawEvent, RawTime
from app.extraction.rule_based.description import Description, merge_descriptions
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.fields.event_words import has_event_noun, is_day_off
from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.layouts.lines.day_headings import apply_day_headings
from app.extraction.rule_based.layouts.lines.entries import Entry, collect_entries
from app.extraction.rule_based.layouts.lines.events import build_events, is_announcement
from app.extraction.rule_based.layouts.lines.records import (
    Record,
    build_records,
)
from app.extraction.rule_based.layouts.lines.time_order import apply_time_order
from app.extraction.rule_based.layouts.lines.weekday_scope import apply_weekday_scope
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.timing import Timing, merge_timings
from app.extraction.rule_based.tokens.rule import compile_pattern

MAX_DETAIL_LINE_COUNT = 6
# Times without any day are a programme only where they make up much of the text.
MAX_SEGMENT_COUNT_PER_UNDATED_ENTRY = 6

COURSE_COMPONENT_PATTERN = compile_pattern(r"""
    (?: lec(?:ture)? | lab(?:oratory)? | tut(?:orial)? | dis(?:cussion)? | rec(?:itation)?
        | sem(?:inar)? | practical | section | classe? | midterm | final(?:[ ]exam)? | exam
    )s?(?:[ ][a-z]?\d{2,3})?
""")


def parse_event_list(segments: list[Segment], document_title: str | None) -> list[RawEvent]:
    entries = _assign_missing_days(apply_day_headings(collect_entries(segments)))
    is_sparse = len(segments) > len(entries) * MAX_SEGMENT_COUNT_PER_UNDATED_ENTRY
    if is_sparse and not any(map(_has_day, entries)):
        return []
    return _parse_entries(entries, segments, document_title)


def _parse_entries(
    entries: list[Entry], segments: list[Segment], document_title: str | None
) -> list[RawEvent]:
    apply_weekday_scope(entries, segments)
    apply_time_order(entries)
    is_mostly_untitled = 2 * sum(not entry.has_own_title for entry in entries) > len(entries)

    events: list[RawEvent] = []
    shared_title = None
    for record in build_records(entries):
        entry = record.entry
        if record.above:
            shared_title = record.above[0].title
        is_overview = entry is entries[0] and not is_mostly_untitled and _spans_programme(entries)
        description = _describe_record(record, document_title if is_overview else shared_title)
        if _is_event(entry, description, is_mostly_untitled):
            description = replace(description, title=description.title or document_title)
            events += build_events(entry.timings, description, entry.anchors)
    return events


def parse_titled_events(segments: list[Segment]) -> list[RawEvent]:
    """Read the lines beside a table, where a date without its own title is only a caption."""
    entries = apply_day_headings(collect_entries(segments))
    titled_entries = [entry for entry in entries if entry.has_own_title and _has_day(entry)]
    return _parse_entries(titled_entries, segments, document_title=None)


def _assign_missing_days(entries: list[Entry]) -> list[Entry]:
    """Handle times that no day precedes: a programme dated in its footer, or a status bar clock."""
    dated_entries = [entry for entry in entries if _has_day(entry)]
    undated_entries = [entry for entry in entries if not _has_day(entry)]
    if len(undated_entries) <= len(dated_entries):
        return [entry for entry in entries if _has_day(entry) or _names_event(entry)]
    if len(dated_entries) != 1 or dated_entries[0].timing.has_time:
        return entries
    for entry in undated_entries:
        entry.timings = [merge_timings(timing, dated_entries[0].timing) for timing in entry.timings]
    return undated_entries


def _spans_programme(entries: list[Entry]) -> bool:
    """Return whether the first entry gives the hours of the occasion that the others belong to."""
    match [entry.timing for entry in entries[:2]]:
        case [Timing(end_time=RawTime() as end_time), Timing(start_time=RawTime() as next_time)]:
            return next_time.hour < end_time.hour
    return False


def _has_day(entry: Entry) -> bool:
    return entry.timing.has_day or entry.timing.until_date is not None


def _names_event(entry: Entry) -> bool:
    return not entry.is_prose and has_event_noun(entry.description.title or "")


def _is_event(entry: Entry, description: Description, is_mostly_untitled: bool) -> bool:
    if entry.is_prose:
        return is_announcement(entry.timing, entry.description.title)
    if entry.timing.has_time:
        return entry.timing.has_day or description.title is not None
    if description.title is None or is_day_off(description.title):
        return False
    # Among titled entries, a date that stands alone is a letterhead or a signature.
    is_labelled = entry.anchors[0].role in (Role.START, Role.END)
    return bool(
        entry.description.title or (entry.timing.date and (is_mostly_untitled or is_labelled))
    )


def _describe_record(record: Record, shared_title: str | None) -> Description:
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
    locations = (description.location for description in [*details, context])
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
        return entry.course_title if title.lower() == "class" else f"{entry.course_title} {title}"
    role = entry.anchors[0].role
    if role in (Role.START, Role.END) and not (entry.timing.has_time or entry.timing.end_date):
        return f"{title} {clean_field(entry.anchors[0].remainder).lower()}"
    return title
