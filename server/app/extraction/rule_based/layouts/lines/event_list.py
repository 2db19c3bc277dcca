"""Reads a list of events: one a line, under day or course headings, or in labelled blocks."""

from dataclasses import replace

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.description import Description
from app.extraction.rule_based.fields.event_words import has_event_noun, is_day_off
from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.layouts.lines.day_headings import apply_day_headings
from app.extraction.rule_based.layouts.lines.entries import Entry, collect_entries
from app.extraction.rule_based.layouts.lines.events import build_events, is_announcement
from app.extraction.rule_based.layouts.lines.matchups import expand_matchups
from app.extraction.rule_based.layouts.lines.record_description import describe_record
from app.extraction.rule_based.layouts.lines.records import Record, build_records, has_guessed_title
from app.extraction.rule_based.layouts.lines.time_order import apply_time_order
from app.extraction.rule_based.layouts.lines.weekday_scope import apply_weekday_scope
from app.extraction.rule_based.plausibility import flag_low_confidence
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.segments.sentences import names_event
from app.extraction.rule_based.timing import have_same_day, merge_timings, starts_during

# Times without any day are a programme only where they make up much of the text.
MAX_SEGMENT_COUNT_PER_UNDATED_ENTRY = 6


def parse_event_list(segments: list[Segment], document_title: str | None) -> list[RawEvent]:
    entries = _assign_missing_days(apply_day_headings(collect_entries(segments)))
    is_sparse = len(segments) > len(entries) * MAX_SEGMENT_COUNT_PER_UNDATED_ENTRY
    if is_sparse and not any(map(_has_day, entries)):
        return []
    return _parse_entries(expand_matchups(entries), segments, document_title)


def parse_lines_beside_table(segments: list[Segment]) -> list[RawEvent]:
    """Beside a table, a date or a single time without its own title is only a caption."""
    entries = list(filter(_has_day, apply_day_headings(collect_entries(segments))))
    is_programme = sum(entry.timing.has_time for entry in entries) > 1
    event_entries = [
        entry
        for entry in entries
        if entry.has_own_title or (is_programme and entry.timing.has_time)
    ]
    events = _parse_entries(event_entries, segments, document_title=None)
    # Text that names no event is often a footnote, or a row that was cut off from the table.
    return [
        event if names_event(event.title or "") else flag_low_confidence(event) for event in events
    ]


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
        description = describe_record(record, document_title if is_overview else shared_title)
        is_caption = is_overview and description.title is None
        if not is_caption and _is_event(entry, description, is_mostly_untitled):
            events += _build_record_events(record, description, document_title)
    return events


def _build_record_events(
    record: Record, description: Description, document_title: str | None
) -> list[RawEvent]:
    entry = record.entry
    if description.title is None:
        description = replace(description, title=document_title)
    is_doubtful = _may_be_mention(entry) or has_guessed_title(record)
    return build_events(entry.timings, description, entry.anchors, is_doubtful=is_doubtful)


def _may_be_mention(entry: Entry) -> bool:
    """Among other events, a sentence often refers to a day or an hour without planning anything."""
    is_complete = entry.timing.has_day and entry.timing.has_time
    return entry.is_prose and not (is_complete and names_event(entry.description.title or ""))


def _assign_missing_days(entries: list[Entry]) -> list[Entry]:
    """Handle times that no day precedes: a programme dated in its footer, or a stray time."""
    dated_entries = [entry for entry in entries if _has_day(entry)]
    undated_entries = [entry for entry in entries if not _has_day(entry)]
    if len(undated_entries) <= len(dated_entries):
        return [entry for entry in entries if _has_day(entry) or _is_event_line(entry)]
    if len(dated_entries) != 1 or _is_appointment(dated_entries[0]):
        return entries
    for entry in undated_entries:
        entry.timings = [merge_timings(timing, dated_entries[0].timing) for timing in entry.timings]
    return undated_entries


def _is_appointment(entry: Entry) -> bool:
    return entry.timing.has_time and entry.has_own_title


def _spans_programme(entries: list[Entry]) -> bool:
    """Return whether the first entry gives the hours of the occasion that the others belong to."""
    match [entry.timing for entry in entries[:2]]:
        case [first, second]:
            return have_same_day(first, second) and starts_during(second, first)
    return False


def _has_day(entry: Entry) -> bool:
    return entry.timing.has_day or entry.timing.until_date is not None


def _is_event_line(entry: Entry) -> bool:
    return not entry.is_prose and has_event_noun(entry.description.title or "")


def _is_event(entry: Entry, description: Description, is_mostly_untitled: bool) -> bool:
    if entry.is_prose:
        return is_announcement(entry.timing, entry.description.title)
    if entry.timing.has_time:
        return entry.timing.has_day or description.title is not None
    if not _has_day(entry) or description.title is None or is_day_off(description.title):
        return False
    # Among titled entries, a date that stands alone is a letterhead or a signature.
    is_period = entry.timing.end_date or entry.anchors[0].role in (Role.START, Role.END)
    return bool(
        entry.description.title or (entry.timing.date and (is_mostly_untitled or is_period))
    )
