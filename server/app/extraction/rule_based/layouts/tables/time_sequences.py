"""Arithmetic on times of day, and the am or pm that a time takes from the one before it."""

from dataclasses import dataclass, replace

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.clock import HOURS_PER_DAY, MINUTES_PER_HOUR, NOON_HOUR

_HALF_DAY_MINUTES = NOON_HOUR * MINUTES_PER_HOUR
_MAX_EVENING_GAP_MINUTES = 180


@dataclass
class TimeSequence:
    """Times that ascend. After 11:00, 1:00 is certainly pm; after that 6:00 and 8:00 are too."""

    previous_start: RawTime | None = None
    was_guessed: bool = False

    def resolve_timing(self, timing: Timing) -> Timing:
        start, previous_start = timing.start_time, self.previous_start
        if start is None:
            return timing
        is_evening = self.was_guessed and is_evening_after(previous_start, start)
        if previous_start and (is_evening or count_minutes(previous_start, start) >= 0):
            is_ambiguous = previous_start.is_ambiguous and (start.is_ambiguous or is_evening)
            timing = adjust_times(timing, adds_half_day=is_evening, is_ambiguous=is_ambiguous)
        self.previous_start = timing.start_time
        self.was_guessed = start.is_ambiguous or is_evening
        return timing


def count_minutes(start: RawTime, end: RawTime) -> int:
    """Return the signed difference within one day, which is negative if `end` is earlier."""
    return (end.hour - start.hour) * MINUTES_PER_HOUR + end.minute - start.minute


def add_minutes(time: RawTime, minute_count: int) -> RawTime:
    hour_count, minute = divmod(time.minute + minute_count, MINUTES_PER_HOUR)
    return replace(time, hour=(time.hour + hour_count) % HOURS_PER_DAY, minute=minute)


def is_evening_after(reference: RawTime | None, time: RawTime) -> bool:
    """Return whether the morning `time`, read as pm, is at or shortly after `reference`."""
    if reference is None or time.hour >= NOON_HOUR:
        return False
    return 0 <= count_minutes(reference, time) + _HALF_DAY_MINUTES <= _MAX_EVENING_GAP_MINUTES


def adjust_times(timing: Timing, *, adds_half_day: bool, is_ambiguous: bool) -> Timing:
    minute_count = _HALF_DAY_MINUTES if adds_half_day else 0
    start_time, end_time = (
        replace(add_minutes(time, minute_count), is_ambiguous=is_ambiguous) if time else None
        for time in (timing.start_time, timing.end_time)
    )
    return replace(timing, start_time=start_time, end_time=end_time)
