"""Builds the events of a list entry or a flyer, with the warnings that its segments call for."""

from dataclasses import replace

from app.extraction.raw_schedule import CalendarDate, RawEvent
from app.extraction.rule_based.description import Description, split_description
from app.extraction.rule_based.fields.event_words import has_event_noun
from app.extraction.rule_based.plausibility import flag_low_confidence
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.timing import Timing, build_event
from app.extraction.rule_based.tokens.rule import compile_pattern

MIN_CONFIDENCE = 0.8

# The event may not happen as extracted: it is called off, has skipped dates, or offers a choice.
CAVEAT_PATTERN = compile_pattern(r"\b(?:cancell?ed|postponed|except)\b|\t[ ]or[ ]\t|取消")


def is_announcement(timing: Timing, title: str | None) -> bool:
    """Return whether a sentence plans something, rather than only mentioning a day or an hour."""
    if timing.has_day and timing.has_time:
        return True
    if title is None:
        return False
    return timing.has_printed_date or (
        (timing.has_day or timing.has_time) and has_event_noun(title)
    )


def build_events(
    timings: list[Timing], description: Description, anchors: list[Segment], *, is_doubtful: bool
) -> list[RawEvent]:
    """`is_doubtful` flags the events for a reason that lies outside `anchors`."""
    if sentences := [anchor for anchor in anchors if anchor.is_prose]:
        notes = [*(sentence.line.text for sentence in sentences), description.notes or ""]
        description = replace(description, notes="\n".join(notes).strip())
        if description.title is None:
            is_doubtful = True
            description = replace(
                description, title=split_description(sentences[0].remainder).title
            )
    events = [build_event(timing, description) for timing in _join_consecutive_days(timings)]
    if is_doubtful or any(map(_is_doubtful, anchors)):
        return list(map(flag_low_confidence, events))
    return events


def _join_consecutive_days(timings: list[Timing]) -> list[Timing]:
    """Read "12 and 13 March", with no time, as one event of two days."""
    match timings:
        case [Timing(date=CalendarDate() as first_date) as timing, Timing(date=last_date)]:
            if not timing.has_time and last_date == replace(first_date, day=first_date.day + 1):
                return [replace(timing, end_date=last_date)]
    return timings


def _is_doubtful(anchor: Segment) -> bool:
    return anchor.line.confidence < MIN_CONFIDENCE or bool(CAVEAT_PATTERN.search(anchor.remainder))
