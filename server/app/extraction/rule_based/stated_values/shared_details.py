"""The zone, venue and class time that a source states once for all of its events."""

from dataclasses import replace
from itertools import takewhile

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.rule import compile_pattern

# Fewer dated rows than this are exams and deadlines rather than a list of the class meetings.
MIN_CLASS_MEETING_COUNT = 4

CLASS_TIME_PATTERN = compile_pattern(r"\b(?:class(?:es)?|lectures?|meets?|meetings?|times?)\b|时间")
NOT_A_MEETING_PATTERN = compile_pattern(
    r"\b(?:no[ ](?:class|lecture)|holiday|break|recess|final[ ]exam|deadline)|^[^,;(]*\bdue$|放假|停课"
)


def find_time_zone(segments: list[Segment]) -> str | None:
    """Return the zone of a note such as "All times are Eastern"."""
    zones = {segment.timing.time_zone for segment in segments if not segment.timing.has_time}
    zones.discard(None)
    return zones.pop() if len(zones) == 1 else None


def apply_venue(events: list[RawEvent], segments: list[Segment]) -> list[RawEvent]:
    """Give events without a location the only labelled one, if it is above all listed events."""
    location_count = sum(segment.role is Role.LOCATION for segment in segments)
    header = takewhile(
        lambda segment: not (segment.timing.date and segment.is_title_line), segments
    )
    has_labelled_blocks = sum(segment.role is Role.TITLE for segment in segments) > 1
    venue = next((item.description.location for item in header if item.role is Role.LOCATION), None)
    if venue is None or location_count > 1 or has_labelled_blocks:
        return events
    return [replace(event, location=event.location or venue) for event in events]


def apply_class_time(events: list[RawEvent], segments: list[Segment]) -> list[RawEvent]:
    """Give the dated rows of a syllabus its class time, in place of the weekly series."""
    class_times = [
        timing for segment in segments if _states_class_time(segment) for timing in segment.timings
    ]
    is_unique = len({(timing.start_time, timing.end_time) for timing in class_times}) == 1
    if not is_unique or sum(map(_is_class_meeting, events)) < MIN_CLASS_MEETING_COUNT:
        return events
    class_time = class_times[0]
    return [
        _add_class_time(event, class_time)
        for event in events
        if not (event.recurrence and event.start_time == class_time.start_time)
    ]


def _states_class_time(segment: Segment) -> bool:
    timing = segment.timing
    is_weekly_time = bool(timing.weekdays and timing.start_time) and timing.date is None
    return is_weekly_time and CLASS_TIME_PATTERN.search(segment.remainder) is not None


def _is_class_meeting(event: RawEvent) -> bool:
    if event.start_time or event.slot_codes or event.end_date or event.recurrence:
        return False
    return not NOT_A_MEETING_PATTERN.search(event.title or "")


def _add_class_time(event: RawEvent, class_time: Timing) -> RawEvent:
    if not _is_class_meeting(event):
        return event
    return replace(event, start_time=class_time.start_time, end_time=class_time.end_time)
