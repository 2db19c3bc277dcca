"""Arithmetic on times of day."""

from dataclasses import replace

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.segments.half_days import apply_previous_time
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.clock import MINUTES_PER_HOUR, add_minutes


def subtract_times(time: RawTime, earlier_time: RawTime) -> int:
    """Return the minutes between two times of one day, negative if `earlier_time` is later."""
    return (time.hour - earlier_time.hour) * MINUTES_PER_HOUR + time.minute - earlier_time.minute


def shift_time(time: RawTime, minute_count: int) -> RawTime:
    """Add minutes. The result is as ambiguous as `time`."""
    return replace(add_minutes(time, minute_count), is_ambiguous=time.is_ambiguous)


def resolve_half_day(timing: Timing, earliest_time: RawTime | None) -> Timing:
    """Choose am or pm so that `timing` starts at or soon after `earliest_time`."""
    if earliest_time is None or not timing.is_half_day_assumed:
        return timing
    return apply_previous_time(timing, replace(timing, start_time=shift_time(earliest_time, -1)))
