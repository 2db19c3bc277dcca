"""One printed clock reading, and its conversion to the 24-hour clock."""

from dataclasses import dataclass, replace
from functools import lru_cache

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.tokens.numbers import CHINESE_NUMBER, SMALL_NUMBER, parse_number
from app.extraction.rule_based.tokens.rule import NUMBER_END, SPACE, WORD_END, compile_pattern

NOON_HOUR = 12
HOURS_PER_DAY = 24
MINUTES_PER_HOUR = 60
# Without am or pm, 1:00 to 6:59 is read as afternoon, and 7:00 as a doubtful morning.
LAST_AFTERNOON_HOUR = 6
LAST_AMBIGUOUS_HOUR = 7
# 中午 covers 11:00 to 14:59, and 晚上 runs on to 03:59.
LAST_MIDDAY_HOUR = 2
LAST_NIGHT_HOUR = 3
# A schedule prints the same few times again and again.
CLOCK_CACHE_SIZE = 512
MINUTE_WORDS = {"half": 30, "quarter": 15, "半": 30, "一刻": 15, "三刻": 45}

DAY_PART = r"""(?:
    [上中下]午 | 早[上晨]? | [凌清]晨 | 傍晚 | 晚[上间]? | 夜[里间]
    | (?<!\d[ ])(?-i:[AP]M)(?=[ ]?\d\d?:\d)
)"""
MERIDIEM = rf"""(?:
    [ ]{{0,2}} (?:[ap]\.[ ]?m\.?|[ap]m|noon|midnight|in\sthe\s(?:morning|afternoon|evening))
    {WORD_END}
    | (?:(?-i:[ap])|(?<=:\d\d)[ap]){WORD_END}
)"""
# "8.25 hours" is a duration.
HOUR_UNIT = rf"[ ]?(?:hrs|h|(?<!\.\d\d[ ])hours){WORD_END}"
# "14H30" is a time, and "6H34" a room.
MINUTES = r"(?:[ ]?:[ ]?[0-5]\d(?::00)?|(?-i:[.h])[0-5]\d|h[0-5][05])(?![\d%]|[./]\d)"
CHINESE_CLOCK = rf"""
    (?<![下第这]) {SMALL_NUMBER} [ ]? (?:[点點](?!要求|建议|意见|说明)钟?|时(?![间期代]))
    (?: 半 | 整 | [一三]刻 | [ ]?{SMALL_NUMBER}[ ]?分 | [0-5]\d(?!\d) | (?=.?十){CHINESE_NUMBER} )?
"""
CLOCK = rf"""(?:
    (?:次日)? (?:{DAY_PART}{SPACE})?
    (?:
        {CHINESE_CLOCK}
        | (?:half|quarter)[ ]past[ ]\d\d?\b
        | \d\d? {MINUTES} (?:{MERIDIEM}|{HOUR_UNIT})?
        | \d\d? (?:[0-5]\d(?=[ ]?[ap]m))? (?:[ ]o'?clock)? {MERIDIEM}
        | \d\d? (?:[ ]o'?clock)? {NUMBER_END} {WORD_END}
    )
    | (?:noon|midday|midnight){WORD_END}
)"""

CLOCK_PARTS_PATTERN = compile_pattern(rf"""
    (?P<hour>\d\d?(?=(?:\d\d)?(?!\d))|{CHINESE_NUMBER})
    (?: \D{{0,3}}? (?P<minute>\d\d?|{CHINESE_NUMBER}) )?
""")
MIDDAY_PATTERN = compile_pattern(r"(?<!after)noon|midday|中午")
NIGHT_PATTERN = compile_pattern(r"night|晚|夜")
PM_PATTERN = compile_pattern(r"\d\s*p|pm|afternoon|evening|下午")
AM_PATTERN = compile_pattern(r"\d\s*a|am|morning|上午|早|晨")


@dataclass(frozen=True)
class ClockReading:
    """`is_definite` means that `hour` is on the 24-hour clock: "2pm", "14:00", "02:00"."""

    hour: int
    minute: int
    is_definite: bool
    is_24_hour_format: bool = False


@lru_cache(maxsize=CLOCK_CACHE_SIZE)
def parse_clock_reading(text: str) -> ClockReading | None:
    """Parse a match of CLOCK; None if the hour or the minute is out of range."""
    parts = CLOCK_PARTS_PATTERN.search(text)
    hour_text, minute_text = parts.group("hour", "minute") if parts else (str(NOON_HOUR), None)
    hour = parse_number(hour_text)
    spoken_minutes = (minute for word, minute in MINUTE_WORDS.items() if word in text.lower())
    minute = next(spoken_minutes, None) or parse_number(minute_text or "0")
    if hour > HOURS_PER_DAY or minute >= MINUTES_PER_HOUR:
        return None
    if hour > NOON_HOUR:
        return ClockReading(hour % HOURS_PER_DAY, minute, is_definite=True, is_24_hour_format=True)
    is_pm = _read_is_pm(text, hour % NOON_HOUR)
    if is_pm is None:
        return ClockReading(hour, minute, is_definite=hour_text[0] in "0零")
    return ClockReading(hour % NOON_HOUR + NOON_HOUR * is_pm, minute, is_definite=True)


def resolve_time(reading: ClockReading) -> RawTime:
    if reading.is_definite:
        return RawTime(reading.hour, reading.minute)
    hour = reading.hour + NOON_HOUR if reading.hour <= LAST_AFTERNOON_HOUR else reading.hour
    return RawTime(hour, reading.minute, is_ambiguous=reading.hour <= LAST_AMBIGUOUS_HOUR)


@lru_cache(maxsize=CLOCK_CACHE_SIZE)
def resolve_time_range(start: ClockReading, end: ClockReading) -> tuple[RawTime, RawTime]:
    """Give an indefinite end of the range the half of the day that makes the range shortest."""
    if end.is_24_hour_format:
        start = replace(start, is_definite=True)
    if end.is_definite and not start.is_definite:
        end_time = resolve_time(end)
        start_time = min(_list_candidates(start), key=lambda time: count_minutes(time, end_time))
        return start_time, end_time
    start_time = resolve_time(start)
    end_time = min(_list_candidates(end), key=lambda time: count_minutes(start_time, time))
    return start_time, replace(end_time, is_ambiguous=start_time.is_ambiguous)


def add_minutes(time: RawTime, minute_count: int) -> RawTime:
    hour_count, minute = divmod(time.minute + minute_count, MINUTES_PER_HOUR)
    return RawTime((time.hour + hour_count) % HOURS_PER_DAY, minute)


def _read_is_pm(text: str, hour: int) -> bool | None:
    """`hour` is in [0, 11]. Return None where `text` names no half of the day."""
    if MIDDAY_PATTERN.search(text):
        return hour <= LAST_MIDDAY_HOUR
    if NIGHT_PATTERN.search(text):
        return hour > LAST_NIGHT_HOUR
    if PM_PATTERN.search(text):
        return True
    return False if AM_PATTERN.search(text) else None


def _list_candidates(reading: ClockReading) -> list[RawTime]:
    if reading.is_definite:
        return [RawTime(reading.hour, reading.minute)]
    morning_hour = reading.hour % NOON_HOUR
    return [RawTime(hour, reading.minute) for hour in (morning_hour, morning_hour + NOON_HOUR)]


def count_minutes(start: RawTime, end: RawTime) -> int:
    """Return the minutes from `start` to the next `end`, in [1, 1440]."""
    minutes_per_day = HOURS_PER_DAY * MINUTES_PER_HOUR
    difference = (end.hour - start.hour) * MINUTES_PER_HOUR + end.minute - start.minute
    return difference % minutes_per_day or minutes_per_day
