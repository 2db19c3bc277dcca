"""Week numbers and class periods of a term timetable."""

import re
from typing import Literal

from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER, parse_number_list
from app.extraction.rule_based.tokens.rule import (
    NUMBER_END,
    NUMBER_START,
    SPACE,
    WORD_END,
    Rule,
    compile_pattern,
)
from app.extraction.rule_based.tokens.token_types import (
    PeriodToken,
    WeekNumbersToken,
    WeekParityToken,
)

MAX_WEEK_NUMBER = 53
MAX_PERIOD_NUMBER = 16

DASH = r"[ ]?(?:--?|[~至到])[ ]?"
NUMBER_RANGE = rf"{SMALL_NUMBER}(?:{DASH}{SMALL_NUMBER})?"
NUMBER_LIST = rf"{NUMBER_RANGE}(?:[,、][ ]?{NUMBER_RANGE}){{0,19}}"
ENGLISH_NUMBER = rf"\d\d?{NUMBER_END}{WORD_END}(?![ ]?[ap]m\b)"
ENGLISH_NUMBER_LIST = (
    rf"{ENGLISH_NUMBER}(?:(?:{DASH}|,[ ]?|[ ](?:to|and|&)[ ]){ENGLISH_NUMBER}){{0,19}}"
)
PARITY = r"(?:[ ]?[(\[][单双]周?[)\]]|[ ]?[单双]周|[单双](?![一-鿿]))"
# The 周 of "3-4 周一" starts a weekday, and 20周年 is an anniversary.
WEEK_UNIT = r"(?:[ ]?周(?![一二三四五六日天](?![教楼])|[年岁末])|\(周\))"
WEEK_GROUP = rf"""
    (?:第[ ]?)? (?:{SMALL_NUMBER}周{DASH}第?)? {NUMBER_LIST}
    (?:{WEEK_UNIT}{PARITY}?|(?<=\d){PARITY}周?)
"""

WEEK_GROUP_PATTERN = compile_pattern(WEEK_GROUP)
# 共16周 and 两周 are durations.
CHINESE_WEEKS_PATTERN = compile_pattern(rf"""
    (?:(?=第)|(?=\d){NUMBER_START}(?<![共期续每前])(?<!\d-)(?<!\b\d,)(?<!\b\d\d,))
    {WEEK_GROUP} (?:[,、][ ]?{WEEK_GROUP}){{0,9}}
""")
LABELLED_WEEKS_PATTERN = compile_pattern(rf"""
    (?:\b(?:(?:odd|even)[ ])?(?:weeks?|wks?\.?)|周次) :?[ ]? {ENGLISH_NUMBER_LIST}
    (?:{PARITY}|[ ]\((?:odd|even)\))?
""")
WEEK_PARITY_PATTERN = compile_pattern(r"(?<!单)[单双]周|\b(?:odd|even)[ ]weeks?(?:[ ]only)?\b")
PERIODS_PATTERN = compile_pattern(rf"""
    (?:第[ ]?|(?=[\d零一二两三四五六七八九十]){NUMBER_START}(?<![共每这那上下])(?<!\d[-,])(?!.节))
        {SMALL_NUMBER} (?:(?:节?{DASH}第?|[,、]|(?=[二四六八十])){SMALL_NUMBER}){{0,5}}
        {SPACE} (?:[大小]?节课?|\(节\))
    | \bperiods?[ ]{ENGLISH_NUMBER_LIST}
    | \b\d(?:st|nd|rd|th)[ ]period\b
    | 节次:[ ]?{ENGLISH_NUMBER_LIST}节?
""")


def select_weeks(
    week_numbers: tuple[int, ...], parity: Literal["odd", "even"] | None
) -> tuple[int, ...]:
    if parity is None:
        return week_numbers
    remainder = 1 if parity == "odd" else 0
    return tuple(number for number in week_numbers if number % 2 == remainder)


def parse_week_numbers(text: str) -> tuple[int, ...]:
    """Read a text that is known to hold week numbers, with or without 周: "1-8,10-16", 1-16单."""
    week_numbers: set[int] = set()
    for group in WEEK_GROUP_PATTERN.findall(text) or [text]:
        week_numbers.update(select_weeks(parse_number_list(group), _read_parity(group)))
    return tuple(sorted(number for number in week_numbers if 1 <= number <= MAX_WEEK_NUMBER))


def _read_parity(text: str) -> Literal["odd", "even"] | None:
    if "单" in text or "odd" in text.lower():
        return "odd"
    return "even" if "双" in text or "even" in text.lower() else None


def _build_week_numbers(match: re.Match[str]) -> list[WeekNumbersToken]:
    week_numbers = parse_week_numbers(match[0])
    return [WeekNumbersToken(*match.span(), week_numbers)] if week_numbers else []


def _build_week_parity(match: re.Match[str]) -> list[WeekParityToken]:
    parity = _read_parity(match[0])
    return [WeekParityToken(*match.span(), parity)] if parity else []


def _build_periods(match: re.Match[str]) -> list[PeriodToken]:
    numbers = parse_number_list(match[0])
    if not numbers or numbers[-1] > MAX_PERIOD_NUMBER:
        return []
    return [PeriodToken(*match.span(), tuple(str(number) for number in numbers))]


WEEK_RULES = (
    Rule(CHINESE_WEEKS_PATTERN, _build_week_numbers, re.compile(r"[周单双]")),
    Rule(LABELLED_WEEKS_PATTERN, _build_week_numbers, re.compile(r"week|wk|周次")),
    Rule(WEEK_PARITY_PATTERN, _build_week_parity, re.compile(r"week|[单双]周")),
)
PERIOD_RULE = Rule(PERIODS_PATTERN, _build_periods, re.compile(r"节|period"))
