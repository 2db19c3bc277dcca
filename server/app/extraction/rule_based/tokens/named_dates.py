"""Dates that name their month: "3rd of March", "Dec 24–25, 2025", 2027年3月3日."""

import re

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER, parse_number
from app.extraction.rule_based.tokens.rule import (
    LIST_SEPARATOR,
    NUMBER_START,
    RANGE_SEPARATOR,
    SPACE,
    WORD_END,
    WORD_START,
    Rule,
    compile_pattern,
    is_preceded_by,
)
from app.extraction.rule_based.tokens.token_types import DateToken, MonthToken
from app.extraction.rule_based.tokens.weekdays import ENGLISH_WEEKDAY

MAX_MONTH = 12
MAX_DAY = 31
CENTURY_START_YEAR = 2000
MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split()  # noqa: SIM905

MONTH_NAME = rf"""(?=[jfmasond])(?:
    jan(?:uary)? | feb(?:ruary)? | mar(?:ch)? | apr(?:il)? | may(?!\s(?:be|have|not|also)\b)
    | june? | july? | aug(?:ust)? | sep(?:t(?:ember)?)? | oct(?:ober)? | (?:nov|dec)(?:ember)?
){WORD_END}"""
ORDINAL_SUFFIX = rf"(?:st|nd|rd|th|[ ](?-i:th|nd)){WORD_END}"
DAY_NUMBER = r"(?:3[01]|[12]\d|0?[1-9])(?!\d)"
NOT_AN_HOUR = rf"(?![:.]\d\d(?!\d)|[ ]?[ap]\.?m{WORD_END}|[ap]{WORD_END}|[点时])"
DAY = rf"{DAY_NUMBER}{NOT_AN_HOUR}(?:{ORDINAL_SUFFIX})?"
YEAR = r"(?:19[89]\d|20[0-4]\d)(?!\d)"
# "2000-2200" after a date is a time range.
TRAILING_YEAR = (
    rf"(?:\.?{SPACE}[,/-]?{SPACE}(?P<year>{YEAR}(?!-\d{{4}}(?!-)|[ ]?h(?:rs)?\b)|'\d\d\b))?"
)
DAY_SEPARATOR = rf"(?:{RANGE_SEPARATOR}|{LIST_SEPARATOR})"
# The second number is not a day in "March 3, 9-11am", "March 3 - 5 April" and "March 3, 12 Elm St".
LATER_DAY = rf"""(?:
    (?:
        {SPACE},{SPACE} {DAY} (?![ ](?!and|at|from|in\b)[a-z])
        | (?!{SPACE},{SPACE}\d) (?:{DAY_SEPARATOR}|(?<![/-]\d)(?<![/-]\d\d)/) {DAY}
    )
    {WORD_END} (?! {RANGE_SEPARATOR}(?:\d|noon) | {SPACE}{MONTH_NAME} | /\d )
)"""

HYPHENATED_PATTERN = compile_pattern(
    rf"{NUMBER_START}(?P<days>{DAY})([-/])(?P<month>{MONTH_NAME})\2(?P<year>{YEAR}|\d\d(?![\d:/-]))"
)
# "Fri, 12 Mar 27" has a two-digit year only where it is the whole text.
SHORT_YEAR_PATTERN = compile_pattern(
    rf"{NUMBER_START}(?P<days>{DAY})[ ](?P<month>{MONTH_NAME})[ ](?P<year>[23]\d)$"
)
TEXT_START_PATTERN = compile_pattern(rf"^(?:{ENGLISH_WEEKDAY}\.?,?[ ])?$")
MONTH_FIRST_PATTERN = compile_pattern(rf"""
    (?:{WORD_START}|(?<=day)) (?P<month>{MONTH_NAME}) [./-]? {SPACE} (?:the\s)?
    (?P<days>{DAY}{WORD_END}{LATER_DAY}{{0,9}}) {TRAILING_YEAR}
""")
DAY_FIRST_PATTERN = compile_pattern(rf"""
    {NUMBER_START}
    (?P<days>{DAY}(?:{DAY_SEPARATOR}(?:{ENGLISH_WEEKDAY},?\s)?{DAY}){{0,9}})
    [./-]? {SPACE} (?:of\s)? (?P<month>{MONTH_NAME}) {TRAILING_YEAR}
""")
# In "Mon 3 Mar 9-10" the month belongs to the 3; in "Lecture 3 Mar 9" it belongs to the 9.
DAY_BEFORE_PATTERN = compile_pattern(rf"""
    (?:
        \d{ORDINAL_SUFFIX}(?:\sof)?
        | (?:^|[,;:(-]|\bon|\bto|{ENGLISH_WEEKDAY}\.?) {SPACE} {DAY_NUMBER}
    )[ -]?$
""")
# In "Week 1 - 5 March" and "Room 2, 5 March" the first number is not a day.
LABEL_NUMBER_PATTERN = compile_pattern(r"\d\d?(?:[ ]+-|,)[ ]+(?=\D*\d+\D*$)")
LABEL_BEFORE_PATTERN = compile_pattern(
    r"\b(?:week|wk|day|room|lab|lecture|session|class|round|part|unit|term|year|exam|quiz|test)\s$"
)

CHINESE_YEAR = (
    rf"(?:(?P<year>{YEAR}|二[〇零][〇零一二三四五六七八九]{{2}}|(?<!\d)[23]\d){SPACE}年{SPACE})"
)
CHINESE_MONTH = rf"(?<!\d)(?P<month>{SMALL_NUMBER}){SPACE}月"
CHINESE_DATE_PATTERN = compile_pattern(rf"""
    {CHINESE_YEAR}? {CHINESE_MONTH} {SPACE}
    (?P<days>
        (?:{SMALL_NUMBER}{SPACE}[日号號]?{DAY_SEPARATOR}){{0,9}}
            {SMALL_NUMBER}{SPACE}[日号號](?![楼馆厅线])
        | {DAY}
    )
""")
DAY_RANGE_PATTERN = compile_pattern(rf"""
    (?P<first>{SMALL_NUMBER}) (?:{ORDINAL_SUFFIX}|{SPACE}[日号號])?
    (?: {RANGE_SEPARATOR} (?:{ENGLISH_WEEKDAY},?\s)? (?P<last>{SMALL_NUMBER}) )?
""")

ENGLISH_MONTH_PATTERN = compile_pattern(
    rf"{WORD_START}(?P<month>{MONTH_NAME})[.,]?{SPACE}(?:(?P<year>{YEAR})|:?$)"
)
CHINESE_MONTH_PATTERN = compile_pattern(rf"{CHINESE_YEAR}?{CHINESE_MONTH}份?")


def parse_year(text: str | None) -> int | None:
    """Parse "2027", "27", "'27" or 二〇二七."""
    if not text:
        return None
    year = parse_number(text.lstrip("'"))
    return year if year >= 100 else CENTURY_START_YEAR + year


def _parse_month(text: str) -> int:
    prefix = text[:3].lower()
    return MONTH_PREFIXES.index(prefix) + 1 if prefix in MONTH_PREFIXES else parse_number(text)


def _build_dates(match: re.Match[str]) -> list[DateToken]:
    """Return one token for each day or day range of a list such as "March 3, 10 and 17-18"."""
    month, year = _parse_month(match["month"]), parse_year(match["year"])
    items = list(DAY_RANGE_PATTERN.finditer(match.string, *match.span("days")))
    tokens = []
    for item in items:
        days = [parse_number(day) for day in item.group("first", "last") if day]
        if not 1 <= month <= MAX_MONTH or not all(1 <= day <= MAX_DAY for day in days):
            return []
        start = match.start() if item is items[0] else item.start()
        end = match.end() if item is items[-1] else item.end()
        end_date = CalendarDate(days[-1], month, year) if days[-1] > days[0] else None
        tokens.append(DateToken(start, end, CalendarDate(days[0], month, year), end_date))
    return tokens


def _build_short_year_dates(match: re.Match[str]) -> list[DateToken]:
    return _build_dates(match) if is_preceded_by(match, TEXT_START_PATTERN) else []


def _build_month_first_dates(match: re.Match[str]) -> list[DateToken]:
    if not match["year"] and is_preceded_by(match, DAY_BEFORE_PATTERN):
        return []
    return _build_dates(match)


def _build_day_first_dates(match: re.Match[str]) -> list[DateToken]:
    label_number = LABEL_NUMBER_PATTERN.match(match["days"])
    if label_number and is_preceded_by(match, LABEL_BEFORE_PATTERN):
        match = DAY_FIRST_PATTERN.search(match.string, match.start() + label_number.end()) or match
    return _build_dates(match)


def _build_month(match: re.Match[str]) -> list[MonthToken]:
    month = _parse_month(match["month"])
    is_whole_text = match.span() == (0, len(match.string))
    if not 1 <= month <= MAX_MONTH or not (match["year"] or is_whole_text):
        return []
    return [MonthToken(*match.span(), month, parse_year(match["year"]))]


MONTH_TRIGGER = re.compile("|".join(MONTH_PREFIXES))
NAMED_DATE_RULES = (
    Rule(HYPHENATED_PATTERN, _build_dates, re.compile(r"\d[-/][a-z]")),
    Rule(SHORT_YEAR_PATTERN, _build_short_year_dates, re.compile(r" \d\d$")),
    Rule(MONTH_FIRST_PATTERN, _build_month_first_dates, MONTH_TRIGGER),
    Rule(DAY_FIRST_PATTERN, _build_day_first_dates, MONTH_TRIGGER),
    Rule(CHINESE_DATE_PATTERN, _build_dates, re.compile(r"月")),
    Rule(ENGLISH_MONTH_PATTERN, _build_month, MONTH_TRIGGER),
    Rule(CHINESE_MONTH_PATTERN, _build_month, re.compile(r"月")),
)
