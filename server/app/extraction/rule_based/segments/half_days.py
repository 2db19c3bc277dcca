"""Chooses am or pm for a time that prints neither, from its words or from the time before it."""

from dataclasses import replace

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.timing import Timing, have_same_day
from app.extraction.rule_based.tokens.clock import (
    MINUTES_PER_HOUR,
    NOON_HOUR,
    add_minutes,
    count_minutes,
)
from app.extraction.rule_based.tokens.rule import compile_pattern

MAX_PROGRAMME_GAP_MINUTES = 210

AM_WORD_PATTERN = compile_pattern(r"\b(?:morning|breakfast|sunrise|wake)\b|上午|早[餐饭操读]|起床")
PM_WORD_PATTERN = compile_pattern(r"""
    \b(?:afternoon|evening|tonight|night(?![ ]shift)|dinner|supper|drinks)\b
    | 下午 | 晚[上餐饭会宴自]
""")


def apply_half_day_words(timings: list[Timing], text: str) -> list[Timing]:
    """Read "dinner at 7" as 19:00 and "breakfast at 6" as 06:00."""
    if not any(timing.is_half_day_assumed for timing in timings):
        return timings
    is_am, is_pm = bool(AM_WORD_PATTERN.search(text)), bool(PM_WORD_PATTERN.search(text))
    return timings if is_am == is_pm else [_set_half_day(timing, is_pm) for timing in timings]


def apply_previous_time(timing: Timing, previous: Timing) -> Timing:
    """Read "8:00" as 20:00 after "6:30", and confirm "1:00" as 13:00 after "12:00"."""
    is_same_day = have_same_day(timing, previous)
    if not (
        timing.start_time and previous.start_time and timing.is_half_day_assumed and is_same_day
    ):
        return timing
    if _follows_closely(previous.start_time, timing.start_time):
        is_confirmed = timing.start_time.is_ambiguous and not previous.start_time.is_ambiguous
        return _shift_timing(timing, 0, is_ambiguous=False) if is_confirmed else timing
    evening_time = _shift_time(timing.start_time, NOON_HOUR, is_ambiguous=True)
    if _follows_closely(previous.start_time, evening_time):
        return _shift_timing(timing, NOON_HOUR, is_ambiguous=True)
    return timing


def _set_half_day(timing: Timing, is_pm: bool) -> Timing:
    start_time = timing.start_time
    if start_time is None or start_time.hour == NOON_HOUR or not timing.is_half_day_assumed:
        return timing
    hour_shift = 0 if is_pm == (start_time.hour > NOON_HOUR) else NOON_HOUR
    return replace(_shift_timing(timing, hour_shift, is_ambiguous=False), is_half_day_assumed=False)


def _follows_closely(previous: RawTime, time: RawTime) -> bool:
    is_same_time = (previous.hour, previous.minute) == (time.hour, time.minute)
    return is_same_time or count_minutes(previous, time) <= MAX_PROGRAMME_GAP_MINUTES


def _shift_timing(timing: Timing, hour_shift: int, *, is_ambiguous: bool) -> Timing:
    start_time, end_time = (
        time and _shift_time(time, hour_shift, is_ambiguous=is_ambiguous)
        for time in (timing.start_time, timing.end_time)
    )
    return replace(timing, start_time=start_time, end_time=end_time)


def _shift_time(time: RawTime, hour_shift: int, *, is_ambiguous: bool) -> RawTime:
    return replace(add_minutes(time, hour_shift * MINUTES_PER_HOUR), is_ambiguous=is_ambiguous)
