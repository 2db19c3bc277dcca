"""Corrects the entries of a programme by the rule that each follows the one before it."""

from dataclasses import replace
from itertools import pairwise

from app.extraction.raw_schedule import CalendarDate, NumericDate, RelativeDate
from app.extraction.rule_based.layouts.lines.entries import Entry
from app.extraction.rule_based.segments.half_days import apply_previous_time
from app.extraction.rule_based.timing import Timing

EVENING_START_HOUR = 18
NIGHT_END_HOUR = 5


def apply_time_order(entries: list[Entry]) -> None:
    """Update `entries` in place."""
    for previous_entry, entry in pairwise(entries):
        if not any(anchor.timing.has_day for anchor in entry.anchors):
            timings = [
                apply_previous_time(timing, previous_entry.timing) for timing in entry.timings
            ]
            entry.timings = [
                _continue_past_midnight(timing, previous_entry.timing) for timing in timings
            ]


def _continue_past_midnight(timing: Timing, previous: Timing) -> Timing:
    """Move "1am" after "10pm" under one day heading to the next day."""
    if not (timing.start_time and previous.start_time) or timing.start_time.hour >= NIGHT_END_HOUR:
        return timing
    if not isinstance(timing.date, CalendarDate | NumericDate):
        return timing
    next_date = RelativeDate(1, base_date=timing.date)
    follows_evening = (
        previous.date == timing.date and previous.start_time.hour >= EVENING_START_HOUR
    )
    return (
        replace(timing, date=next_date) if follows_evening or previous.date == next_date else timing
    )
