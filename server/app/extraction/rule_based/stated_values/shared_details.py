"""The zone, venue and class time that a source states once for all of its events."""

from dataclasses import replace
from itertools import takewhile

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.fields.event_words import is_class_break
from app.extraction.rule_based.fields.labels import Role, split_at_labels, split_label
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.stated_values.term import read_term_statement
from app.extraction.rule_based.tokens.rule import compile_pattern

# Fewer dated rows than this are exams and deadlines rather than a list of the class meetings.
MIN_CLASS_MEETING_COUNT = 4

CLASS_TIME_PATTERN = compile_pattern(
    r"\b(?:classe?|lecture|seminar|session|meet|meeting|time)s?\b|时间"
)
ALL_EVENTS_PATTERN = compile_pattern(r"^(?:(?:all|each)[ ]|times?:|(?:上课)?时间[:：])")
OWN_TIME_PATTERN = compile_pattern(r"\b(?:final[ ]exam|deadline)|^[^,;(]*\bdue$")


def find_time_zone(segments: list[Segment]) -> str | None:
    """Return the zone of a note such as "All times are Eastern"."""
    zones = {segment.timing.time_zone for segment in segments if not segment.timing.has_time}
    zones.discard(None)
    return zones.pop() if len(zones) == 1 else None


def apply_venue(events: list[RawEvent], segments: list[Segment]) -> list[RawEvent]:
    """Give events without a location the only labelled one, if it is above all listed events."""
    has_labelled_blocks = sum(segment.role is Role.TITLE for segment in segments) > 1
    if has_labelled_blocks or sum(map(_has_location_label, segments)) != 1:
        return events
    header = takewhile(lambda segment: not _is_listed_event(segment), segments)
    venue = next((item.description.location for item in header if _has_location_label(item)), None)
    return [replace(event, location=event.location or venue) for event in events]


def apply_class_time(events: list[RawEvent], segments: list[Segment]) -> list[RawEvent]:
    """Give the dated rows of a syllabus its class time, in place of the weekly series."""
    statements = list(filter(_states_class_time, segments))
    times = {(item.start_time, item.end_time) for segment in statements for item in segment.timings}
    if len(times) != 1:
        return events
    statement = statements[0]
    min_meeting_count = MIN_CLASS_MEETING_COUNT if statement.timing.weekdays else 1
    if sum(map(_is_class_meeting, events)) < min_meeting_count:
        return events
    return [
        _add_class_time(event, statement) if _is_class_meeting(event) else event
        for event in events
        if event.date or event.start_time != statement.timing.start_time
    ]


def _has_location_label(segment: Segment) -> bool:
    if segment.timing.has_time and segment.title:
        return False
    return any(split_label(part)[0] is Role.LOCATION for part in split_at_labels(segment.remainder))


def _is_listed_event(segment: Segment) -> bool:
    return bool(segment.timing.date) and segment.is_title_line and not read_term_statement(segment)


def _states_class_time(segment: Segment) -> bool:
    if segment.timing.start_time is None or segment.timing.date:
        return False
    pattern = CLASS_TIME_PATTERN if segment.timing.weekdays else ALL_EVENTS_PATTERN
    return pattern.search(segment.remainder) is not None


def _is_class_meeting(event: RawEvent) -> bool:
    if event.start_time or event.slot_codes or event.end_date or event.recurrence:
        return False
    title = event.title or ""
    return not (is_class_break(title) or OWN_TIME_PATTERN.search(title))


def _add_class_time(event: RawEvent, statement: Segment) -> RawEvent:
    return replace(
        event,
        start_time=statement.timing.start_time,
        end_time=statement.timing.end_time,
        time_zone=event.time_zone or statement.timing.time_zone,
        location=event.location or statement.description.location,
    )
