"""Days named relative to the capture date: "tomorrow", "next Friday", 后天, 下周三."""

import re

from app.extraction.raw_schedule import RelativeDate, WeekdayDate
from app.extraction.rule_based.tokens.clock import DAY_PART
from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER, parse_number
from app.extraction.rule_based.tokens.rule import WORD_END, WORD_START, Rule, compile_pattern
from app.extraction.rule_based.tokens.token_types import DateToken
from app.extraction.rule_based.tokens.weekdays import (
    CHINESE_WEEKDAY,
    ENGLISH_WEEKDAY,
    PART_OF_DAY,
    parse_weekday,
)

WEEK_OFFSETS = {"this": 0, "next": 1, "本": 0, "这": 0, "下": 1, "下下": 2}
DAY_COUNT_BY_UNIT = {"day": 1, "week": 7, "天": 1, "周": 7}

# Group n holds the words for n - 1 days after the capture date.
# The 晚 of 今晚7点 stays with the time.
RELATIVE_DAY_PATTERN = compile_pattern(rf"""
    ( \b(?:today|tonight|this\s(?:morning|afternoon|evening))\b | 今[天日] | 今(?=[晚早]) )
    | ( \b(?:tomorrow|tmrw?)\b{PART_OF_DAY}? | 明[天日] | (?<![说证文聪])明(?=[晚早]) )
    | ( \b(?:the\s)?day\safter\stomorrow{WORD_END} | 后天 )
    | ( 大后天 )
""")
# A time must follow, because "Learn Python in 3 days" states a duration.
ENGLISH_OFFSET_PATTERN = compile_pattern(
    r"\bin\s(?P<count>\d\d?)\s(?P<unit>day|week)s?(?=,?\sat\s\d)"
)
CHINESE_OFFSET_PATTERN = compile_pattern(
    rf"(?<![\d第])(?P<count>{SMALL_NUMBER})(?P<unit>[天周])后(?=[的\s]?(?:{DAY_PART}|\d))"
)
ENGLISH_WEEKDAY_PATTERN = compile_pattern(rf"""
    {WORD_START} (?P<week>this\scoming|this|next|coming) \s
    (?P<weekday>{ENGLISH_WEEKDAY}) {WORD_END}
""")
WEEK_AFTER_WEEKDAY_PATTERN = compile_pattern(
    rf"{WORD_START}(?P<weekday>{ENGLISH_WEEKDAY}),?\s(?:of\s)?(?P<week>this|next)\sweek\b"
)
WEEK_BEFORE_WEEKDAY_PATTERN = compile_pattern(rf"""
    (?P<week>\bthis|\bnext|下下|(?<![线以如一])下|本|这) (?:\sweek,?\s(?:on\s)?|个)?
    (?P<weekday>{WORD_START}{ENGLISH_WEEKDAY}{WORD_END}|{CHINESE_WEEKDAY})
""")


def _build_relative_day(match: re.Match[str]) -> list[DateToken]:
    day_offset = next(index for index, words in enumerate(match.groups()) if words)
    return [DateToken(*match.span(), RelativeDate(day_offset))]


def _build_day_offset(match: re.Match[str]) -> list[DateToken]:
    day_offset = parse_number(match["count"]) * DAY_COUNT_BY_UNIT[match["unit"].lower()]
    return [DateToken(*match.span(), RelativeDate(day_offset))]


def _build_relative_weekday(match: re.Match[str]) -> list[DateToken]:
    week_offset = WEEK_OFFSETS.get(match["week"].lower())
    return [DateToken(*match.span(), WeekdayDate(parse_weekday(match["weekday"]), week_offset))]


RELATIVE_DATE_RULES = (
    Rule(RELATIVE_DAY_PATTERN, _build_relative_day, re.compile(r"to[dnm]|tmr|this|[今明后]")),
    Rule(ENGLISH_OFFSET_PATTERN, _build_day_offset, re.compile(r"in \d")),
    Rule(CHINESE_OFFSET_PATTERN, _build_day_offset, re.compile(r"[天周]后")),
    Rule(ENGLISH_WEEKDAY_PATTERN, _build_relative_weekday, re.compile(r"this|next|coming")),
    Rule(WEEK_AFTER_WEEKDAY_PATTERN, _build_relative_weekday, re.compile(r"week")),
    Rule(WEEK_BEFORE_WEEKDAY_PATTERN, _build_relative_weekday, re.compile(r"week|[下本这]")),
)
