"""The zone and class time that a source states once for all of its events."""

from dataclasses import replace

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.fields.event_words import is_class_break
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.tokens.rule import compile_pattern

# Fewer dated rows than this are exams and deadlines rather than a list of the class meetings.
MIN_CLASS_MEETING_COUNT = 4
MIN_SERIES_MEETING_COUNT = 2

CLASS_TIME_PATTERN = compile_pattern(
    r"\b(?:classe?|lecture|seminar|session|meet|meeting|talk|rehearsal|time)s?\b|时间"
)
SERIES_PATTERN = compile_pattern(
    r"\b(?:(?:talk|seminar|meeting|rehearsal)s[ ](?:are|will|take)|we[ ]meet)\b"
)
ALL_EVENTS_PATTERN = compile_pattern(r"^(?:(?:all|each)[ ]|times?:|(?:上课)?时间[:：])")
OWN_TIME_PATTERN = compile_pattern(r"\b(?:final[ ]exam|deadline)|^[^,;(]*\bdue$")


def find_time_zone(segments: list[Segment]) -> str | None:
    """Return the zone of a note such as "All times are Eastern"."""
    zones = {segment.timing.time_zone for segment in segments if not segment.timing.has_time}
    zones.discard(None)
    return zones.pop() if len(zones) == 1 else None


def apply_class_time(events: list[RawEvent], segments: list[Segment]) -> list[RawEvent]:
    """Give the dated rows of a syllabus its class time, in place of the weekly series."""
    statements = list(filter(_states_class_time, segments))
    times = {(item.start_time, item.end_time) for segment in statements for item in segment.timings}
    if len(times) != 1:
        return events
    statement = statements[0]
    if sum(map(_is_class_meeting, events)) < _get_min_meeting_count(statement):
        return events
    return [
        _add_class_time(event, statement) if _is_class_meeting(event) else event
        for event in events
        if event.date or event.start_time != statement.timing.start_time
    ]


def _states_class_time(segment: Segment) -> bool:
    if segment.timing.start_time is None or segment.timing.date:
        return False
    if segment.timing.is_recurring and segment.line.box and not segment.title:
        # A poster lists the dates of a series, and prints "Sundays at 7pm" once.
        return True
    pattern = CLASS_TIME_PATTERN if segment.timing.weekdays else ALL_EVENTS_PATTERN
    return pattern.search(segment.remainder) is not None


def _get_min_meeting_count(statement: Segment) -> int:
    if not statement.timing.weekdays:
        return 1
    is_series = SERIES_PATTERN.search(statement.remainder)
    return MIN_SERIES_MEETING_COUNT if is_series else MIN_CLASS_MEETING_COUNT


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
