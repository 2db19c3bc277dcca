"""Dates in digits alone: "2027-03-04", "3/4", "03.04.27", and the day in "Mon 11"."""

import re

from app.extraction.raw_schedule import CalendarDate, NumericDate
from app.extraction.rule_based.tokens.named_dates import (
    DAY_NUMBER,
    MAX_MONTH,
    NOT_AN_HOUR,
    ORDINAL_SUFFIX,
    YEAR,
    parse_year,
)
from app.extraction.rule_based.tokens.rule import (
    HAN,
    NUMBER_END,
    NUMBER_START,
    SPACE,
    TIME_MASK,
    WEEKDAY_MASK,
    WORD_END,
    Rule,
    compile_pattern,
)
from app.extraction.rule_based.tokens.token_types import DateToken
from app.extraction.rule_based.tokens.weekdays import CHINESE_WEEKDAY

MONTH_NUMBER = r"(?:1[0-2]|0?[1-9])"
SHORT_DATE_SEPARATOR = r"(?:\.|(?<=\d\d)-(?=\d\d))"
FRACTION_UNIT = r"(?:cups?|tsp|tbsp|price|off|of|inch|miles?|hours?|day|lbs?|stars?)\b"

YEAR_FIRST_PATTERN = compile_pattern(rf"""
    {NUMBER_START} (?P<year>{YEAR}) ([-/.]) (?P<month>{MONTH_NUMBER}) \2
    (?P<day>{DAY_NUMBER}|[0-3]\d(?=\d\d:)) (?:T(?=\d))?
""")
SLASHED_PATTERN = compile_pattern(rf"""
    {NUMBER_START} (?!24/7(?!/))
    (?P<first>{DAY_NUMBER}) / (?P<second>{DAY_NUMBER})
    (?: / (?P<year>{YEAR}|\d\d) | - (?P<last_day>{DAY_NUMBER}){NOT_AN_HOUR} )?
    {NUMBER_END} {WORD_END} (?![ ]{FRACTION_UNIT}|号线|路)
""")
# With dots or hyphens, two numbers alone are a time or a range; "03.04." is a date.
DOTTED_PATTERN = compile_pattern(rf"""
    {NUMBER_START}
    (?P<first>{DAY_NUMBER}) (\.|(?<!-\d)(?<!-\d\d)-) (?P<second>{DAY_NUMBER}) \2
    (?: (?P<year>{YEAR}|[23]\d(?!-\d\d?(?![\d.]))) | (?<=\d\d\.(?:0[1-9]|1[12])\.) )
    {NUMBER_END}
""")
SPACED_PATTERN = compile_pattern(rf"""
    {NUMBER_START} (?P<first>{DAY_NUMBER}) ([ ]?[/|.·•-][ ]?) (?P<second>{DAY_NUMBER}) \2
    (?P<year>{YEAR})
""")
BEFORE_TIME_PATTERN = compile_pattern(rf"""
    {NUMBER_START} (?<!\d-) (?P<first>{DAY_NUMBER}) {SHORT_DATE_SEPARATOR} (?P<second>{DAY_NUMBER})
    (?=[ ]{{1,2}}\d\d?:\d\d)
""")
# Chinese puts the month first: 3.4(周四), 03-04 周四.
BEFORE_CHINESE_WEEKDAY_PATTERN = compile_pattern(rf"""
    {NUMBER_START} (?P<month>{MONTH_NUMBER}) {SHORT_DATE_SEPARATOR} (?P<day>{DAY_NUMBER})
    (?: [日号] | (?=[ (]{{0,2}}(?:{CHINESE_WEEKDAY}|[上中下]午|晚上)) )
""")
DAY_OF_MONTH_PATTERN = compile_pattern(rf"""
    # "Mon 11", "Monday the 11th"
    (?<={WEEKDAY_MASK}) [.,]? {SPACE} (?:the\s)? ({DAY_NUMBER})
        (?: {ORDINAL_SUFFIX}(?!\s(?:floor|grade|period)) | [日号] )?
        {NUMBER_END} {WORD_END} (?!{HAN}|[-,]\d)
    # "11 Mon"
    | ^{SPACE} ({DAY_NUMBER})(?:{ORDINAL_SUFFIX})? (?=[\s,(]{{1,3}}{WEEKDAY_MASK})
    # "on the 11th", but not "on the 11th floor"
    | (?:(?<=\b(?:on|by|to)\s)|(?<=from\s)|(?<=until\s)) the\s ({DAY_NUMBER}){ORDINAL_SUFFIX}
        (?!\s(?!(?:at|from|in|for|to|and)\b)[a-z])
    # "11th at 7pm"
    | (?:\bthe\s)? {NUMBER_START} ({DAY_NUMBER}){ORDINAL_SUFFIX} (?=,?\s(?:at\s|from\s)?{TIME_MASK})
    # 至11日
    | (?<=至) ({DAY_NUMBER}) 日
    # 11日, 11号下午三点
    | {NUMBER_START} ({DAY_NUMBER})
        (?: 日(?!{HAN}) | [日号](?=[\s,(]{{0,2}}[{WEEKDAY_MASK}{TIME_MASK}]) )
""")


def _read_year(match: re.Match[str]) -> int | None:
    return parse_year(match.groupdict().get("year"))


def _build_year_first_date(match: re.Match[str]) -> list[DateToken]:
    date = CalendarDate(int(match["day"]), int(match["month"]), _read_year(match))
    return [DateToken(*match.span(), date)]


def _build_numeric_date(match: re.Match[str]) -> list[DateToken]:
    first, second = int(match["first"]), int(match["second"])
    if min(first, second) > MAX_MONTH:
        return []
    last_day = int(match.groupdict().get("last_day") or 0)
    if first <= MAX_MONTH and last_day > second:
        # Only the month-first order explains a range such as "3/8-12".
        return [
            DateToken(*match.span(), CalendarDate(second, first), CalendarDate(last_day, first))
        ]
    return [DateToken(*match.span(), NumericDate(first, second, _read_year(match)))]


def _build_day_of_month(match: re.Match[str]) -> list[DateToken]:
    day = next(group for group in match.groups() if group)
    return [DateToken(*match.span(), CalendarDate(int(day)))]


YEAR_FIRST_RULE = Rule(YEAR_FIRST_PATTERN, _build_year_first_date, re.compile(r"\d\d\d\d[-/.]"))
NUMERIC_DATE_RULES = (
    Rule(SPACED_PATTERN, _build_numeric_date, re.compile(r"[/|.·•-] ?20")),
    Rule(BEFORE_TIME_PATTERN, _build_numeric_date, re.compile(r"[.-]\d\d? ")),
    Rule(SLASHED_PATTERN, _build_numeric_date, re.compile(r"/\d")),
    Rule(DOTTED_PATTERN, _build_numeric_date, re.compile(r"[.-]\d\d?[.-]")),
    Rule(
        BEFORE_CHINESE_WEEKDAY_PATTERN,
        _build_year_first_date,
        re.compile(r"[.-]\d\d?[ (]{0,2}(?:[日号星礼上中下晚]|[周週][一-鿿])"),
    ),
)
DAY_OF_MONTH_TRIGGER = re.compile(
    rf"\d(?: ?[snrt][tdh]|[日号])|{WEEKDAY_MASK}[.,]?{SPACE}[t\d]|^{SPACE}\d"
)
DAY_OF_MONTH_RULE = Rule(DAY_OF_MONTH_PATTERN, _build_day_of_month, DAY_OF_MONTH_TRIGGER)
