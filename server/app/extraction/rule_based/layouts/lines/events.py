"""Builds the events of a list entry or a flyer, with the warnings that its segments call for."""

from dataclasses import replace

from app.extraction.raw_schedule import CalendarDate, NumericDate, RawEvent
from app.extraction.rule_based.description import Description, split_description
from app.extraction.rule_based.fields.event_words import has_event_noun
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.timing import Timing, build_event
from app.schemas import WarningCode

MIN_CONFIDENCE = 0.8


def is_announcement(timing: Timing, title: str | None) -> bool:
    """Return whether a sentence plans something, rather than only mentioning a day or an hour."""
    if timing.has_day and timing.has_time:
        return True
    has_printed_date = isinstance(timing.date or timing.until_date, CalendarDate | NumericDate)
    return title is not None and (has_printed_date or has_event_noun(title))


def build_events(
    timings: list[Timing], description: Description, anchors: list[Segment]
) -> list[RawEvent]:
    is_doubtful = any(anchor.line.confidence < MIN_CONFIDENCE for anchor in anchors)
    if sentences := [anchor for anchor in anchors if anchor.is_prose]:
        notes = [*(sentence.line.text for sentence in sentences), description.notes or ""]
        description = replace(description, notes="\n".join(notes).strip())
        if description.title is None:
            is_doubtful = True
            description = replace(
                description, title=split_description(sentences[0].remainder).title
            )
    events = [build_event(timing, description) for timing in timings]
    if is_doubtful:
        return [replace(event, warnings=(WarningCode.LOW_CONFIDENCE,)) for event in events]
    return events
