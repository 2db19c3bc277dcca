"""The venue that a source states once, above all of its events."""

from dataclasses import replace
from itertools import takewhile

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.fields.labels import Role, split_at_labels, split_label
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.stated_values.term import read_term_statement
from app.extraction.rule_based.tokens.rule import compile_pattern

MAX_INTRODUCTION_LENGTH = 15

GATHERING_PATTERN = compile_pattern(
    r"\b(?:held|hosted|takes?[ ]place|we[ ](?:meet|train|practi[cs]e))\b|举[办行]|召开"
)
HOST_PATTERN = compile_pattern(r"(?:university[ ]of[ ]\w+|\w+[ ]university)(?:,[ ][^,]{2,30}){0,2}")


def apply_venue(events: list[RawEvent], segments: list[Segment]) -> list[RawEvent]:
    """Fill in missing locations. A venue without a label applies only to events with a time."""
    if venue := _find_labelled_venue(segments):
        return [replace(event, location=event.location or venue) for event in events]
    if venue := _find_introduced_venue(segments[:MAX_INTRODUCTION_LENGTH]):
        return [
            replace(event, location=event.location or venue) if event.start_time else event
            for event in events
        ]
    return events


def _find_labelled_venue(segments: list[Segment]) -> str | None:
    """Return the only labelled location, if it is above all listed events."""
    header = takewhile(lambda segment: not _is_listed_event(segment), segments)
    labelled_segment = next(filter(_has_location_label, header), None)
    has_labelled_blocks = sum(segment.role is Role.TITLE for segment in segments) > 1
    if labelled_segment is None or has_labelled_blocks:
        return None
    is_unique = sum(map(_has_location_label, segments)) == 1
    return labelled_segment.description.location if is_unique else None


def _find_introduced_venue(segments: list[Segment]) -> str | None:
    """Return the only location that the text above the first time gives for the occasion."""
    introduction = list(takewhile(lambda segment: not segment.timing.has_time, segments))
    date_indexes = [index for index, segment in enumerate(introduction) if segment.timing.date]
    venues = {segment.description.location for segment in introduction if _states_venue(segment)}
    for index in date_indexes[:1]:
        venues.update(map(_read_venue_line, introduction[max(index - 1, 0) : index + 2]))
    venues.discard(None)
    return venues.pop() if len(venues) == 1 else None


def _states_venue(segment: Segment) -> bool:
    return segment.is_prose and GATHERING_PATTERN.search(segment.remainder) is not None


def _read_venue_line(segment: Segment) -> str | None:
    if segment.is_only_location or (segment.timing.date and not _is_listed_event(segment)):
        return segment.description.location
    is_host = not (segment.is_heading or segment.timings) and HOST_PATTERN.fullmatch(
        segment.line.text
    )
    return segment.line.text if is_host else None


def _has_location_label(segment: Segment) -> bool:
    if segment.timing.has_time and segment.title:
        return False
    return any(split_label(part)[0] is Role.LOCATION for part in split_at_labels(segment.remainder))


def _is_listed_event(segment: Segment) -> bool:
    return bool(segment.timing.date) and segment.is_title_line and not read_term_statement(segment)
