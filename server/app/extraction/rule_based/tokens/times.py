"""Times and time ranges."""

import re
from dataclasses import replace

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.tokens.clock import (
    CLOCK,
    DAY_PART,
    HOUR_UNIT,
    MERIDIEM,
    NOON_HOUR,
    parse_clock_reading,
    resolve_time,
    resolve_time_range,
)
from app.extraction.rule_based.tokens.rule import (
    DATE_MASK,
    NUMBER_START,
    RANGE_SEPARATOR,
    WEEKDAY_MASK,
    Rule,
    compile_pattern,
    is_followed_by,
    is_preceded_by,
)
from app.extraction.rule_based.tokens.token_types import TimeToken

MAX_LISTED_HOUR_COUNT = 4
END_OF_DAY = RawTime(23, 59)

DAY_MASK = rf"[{DATE_MASK}{WEEKDAY_MASK}]"
CLOCK_START = (
    rf"(?:(?=[\dnmhqap]){NUMBER_START}|(?=[次上中下早凌清傍晚夜零一二两三四五六七八九十]))"
)
ITEM_NUMBER = rf"""
    \d\d?:[ ]\d\d?[:.]\d                                           # the 1 of "1: 08:00"
    | (?<=[a-z][ ]) \d\d?:[ ]1[0-2]                                # "Heat 1: 10am"
    | \d\d?[ ]-[ ] \d\d?(?::\d\d)?{MERIDIEM}? {RANGE_SEPARATOR}\d  # "Heat 1 - 2:00-3:00"
"""
TIME_RANGE_PATTERN = compile_pattern(rf"""
    (?=[b\dnmhqap一-鿿]) (?P<between>\bbetween\s)?
    {CLOCK_START} (?!{ITEM_NUMBER}) (?P<start>{CLOCK})
    (?(between) (?:\sand\s|{RANGE_SEPARATOR}) | {RANGE_SEPARATOR} ) (?P<end>{CLOCK})
""")
SINGLE_TIME_PATTERN = compile_pattern(rf"{CLOCK_START}(?!{ITEM_NUMBER}){CLOCK}")

MILITARY_CLOCK = r"(?:[01]\d|2[0-4])[0-5][05](?!\d)"
YEAR_RANGE = r"20[12]\d\D{1,4}20[1-3]\d"
MILITARY_RANGE_PATTERN = compile_pattern(rf"""
    {NUMBER_START} (?<!\d-) (?!{YEAR_RANGE})
    (?P<start>{MILITARY_CLOCK}) (?:{HOUR_UNIT})? {RANGE_SEPARATOR}
    (?P<end>{MILITARY_CLOCK}) (?:{HOUR_UNIT})? (?!-\d)
""")
MILITARY_TIME_PATTERN = compile_pattern(rf"""
    {NUMBER_START} {MILITARY_CLOCK} [ ]?h(?:rs)?\b
    # "at 0900" and "Friday 1400", but not "at 1400 Main Street"
    | (?:(?<=\bat[ ])|(?<={DAY_MASK}[ ])) (?=0|\d{{4}}\W*$) {MILITARY_CLOCK}
""")

# CLOCK also matches bare numbers. These patterns tell which of its matches are times.
EXPLICIT_TIME_PATTERN = compile_pattern(rf"\d:\d|[a-z]|{DAY_PART}|\d[ ]?[点點时]|[点點].")
DOTTED_TIME_PATTERN = compile_pattern(r"(?!0\.)\d\d?(?:\.|[ ]?:[ ]?)[0-5][05]")
TIME_CUE_BEFORE_PATTERN = compile_pattern(
    rf"(?:{DAY_MASK}[\s.,:)|-]*|\b(?:at|by|from|until|around|time:?|between)\s+|@\s*|时间:\s*)$"
)
TIME_CUE_AFTER_PATTERN = compile_pattern(rf",?[ ](?:on[ ])?{DAY_MASK}")
SHIFT_BEFORE_PATTERN = compile_pattern(r"\b(?:early|late|nights?|shift|work(?:ing)?):?[ ]$")
HOUR_CUE_BEFORE_PATTERN = compile_pattern(r"(?:\b(?:at|around)[ ]|@[ ]?)$")
CAPITALIZED_WORD_AFTER_PATTERN = compile_pattern(r":?[ ](?-i:[A-Z])")
ITEM_END_PATTERN = compile_pattern(r"[,;]|$")
LINE_START_PATTERN = compile_pattern(r"^[\s(•·*-]*$")
UNIT_AFTER_PATTERN = compile_pattern(r"""
    [ ]? (?:
        (?: (?:year|yr|month|week|day|hour|hr|minute|min)s? | people | players | students | pages
            | points | percent | dollars | euros | pounds | km | miles | each | per )\b
        | [%元人岁个名天号楼] | -\d
    )
""")
# "at 12 Elm Street" and "10:00 - 3 ways to save", but not "at 12 with Sam".
NOUN_AFTER_PATTERN = compile_pattern(r"""
    [ ](?!(?:at|in|on|for|with|to|by|near|outside|and|or|if|so|then|but|sharp|please|instead)\b)
    [a-z]
""")


def _has_time_cue(match: re.Match[str]) -> bool:
    has_cue_before = is_preceded_by(match, TIME_CUE_BEFORE_PATTERN)
    return has_cue_before or is_followed_by(match, TIME_CUE_AFTER_PATTERN)


def _is_time_range(match: re.Match[str]) -> bool:
    start_text, end_text = match.group("start", "end")
    if EXPLICIT_TIME_PATTERN.search(end_text):
        return True
    if _is_quantity(match):
        return False
    if EXPLICIT_TIME_PATTERN.search(start_text):
        is_spaced_number = end_text.isdigit() and " - " in match[0]
        return not (is_spaced_number and is_followed_by(match, NOUN_AFTER_PATTERN))
    is_dotted = any(DOTTED_TIME_PATTERN.fullmatch(text) for text in (start_text, end_text))
    is_shift = is_preceded_by(match, SHIFT_BEFORE_PATTERN)
    return is_dotted or is_shift or _has_time_cue(match) or _is_listed_hours(match)


def _is_listed_hours(match: re.Match[str]) -> bool:
    """Detect the bare ranges of "9-10 Maths" and "Monday: Maths 9-10, Art 10-11"."""
    if not (match["start"].isdigit() and match["end"].isdigit()):
        return False
    if not 0 < (int(match["end"]) - int(match["start"])) % NOON_HOUR <= MAX_LISTED_HOUR_COUNT:
        return False
    if match.start() == 0:
        return is_followed_by(match, CAPITALIZED_WORD_AFTER_PATTERN)
    return match.string.startswith(WEEKDAY_MASK) and is_followed_by(match, ITEM_END_PATTERN)


def _is_single_time(match: re.Match[str]) -> bool:
    if EXPLICIT_TIME_PATTERN.search(match[0]):
        return True
    if _is_quantity(match):
        return False
    if match[0].isdigit():
        has_cue = is_preceded_by(match, HOUR_CUE_BEFORE_PATTERN)
        return has_cue and not is_followed_by(match, NOUN_AFTER_PATTERN)
    if DOTTED_TIME_PATTERN.fullmatch(match[0]) and is_preceded_by(match, LINE_START_PATTERN):
        return True
    return _has_time_cue(match)


def _is_quantity(match: re.Match[str]) -> bool:
    return is_followed_by(match, UNIT_AFTER_PATTERN)


def _build_time_range(match: re.Match[str]) -> list[TimeToken]:
    return _build_unchecked_time_range(match) if _is_time_range(match) else []


def _build_unchecked_time_range(match: re.Match[str]) -> list[TimeToken]:
    start, end = parse_clock_reading(match["start"]), parse_clock_reading(match["end"])
    if start is None or end is None:
        return []
    is_half_day_assumed = not (start.is_definite or end.is_definite)
    return [TimeToken(*match.span(), *resolve_time_range(start, end), is_half_day_assumed)]


def _build_single_time(match: re.Match[str]) -> list[TimeToken]:
    if match[0].lower() == "midnight":
        # "Friday at midnight" is the end of Friday, which 00:00 would move to its start.
        return [TimeToken(*match.span(), END_OF_DAY)] if _has_time_cue(match) else []
    return _build_unchecked_time(match) if _is_single_time(match) else []


def _build_unchecked_time(match: re.Match[str]) -> list[TimeToken]:
    reading = parse_clock_reading(match[0])
    if reading is None:
        return []
    time = resolve_time(reading)
    if match[0] == str(reading.hour) and reading.hour < NOON_HOUR:
        time = replace(time, is_ambiguous=True)
    return [TimeToken(*match.span(), time, is_half_day_assumed=not reading.is_definite)]


# The digits of "B12" and of "101" start no time.
TIME_TRIGGER = re.compile(r"[0-9](?<![a-z0-9].)(?!\d\d++(?! ?[ap]m))|[点點时]|noon|mid")
TIME_RULES = (
    Rule(MILITARY_RANGE_PATTERN, _build_unchecked_time_range, re.compile(r"\d\d\d[05]")),
    Rule(TIME_RANGE_PATTERN, _build_time_range, TIME_TRIGGER),
    Rule(MILITARY_TIME_PATTERN, _build_unchecked_time, re.compile(r"\d\d\d[05]")),
    Rule(SINGLE_TIME_PATTERN, _build_single_time, TIME_TRIGGER),
)
