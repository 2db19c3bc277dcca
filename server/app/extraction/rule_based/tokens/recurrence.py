"""Repeat rules in words."""

import re

from app.extraction.raw_schedule import CalendarDate, RawDate, WeekdayDate
from app.extraction.rule_based.tokens.numbers import parse_number
from app.extraction.rule_based.tokens.rule import Rule, compile_pattern
from app.extraction.rule_based.tokens.token_types import FrequencyToken, UnsupportedRecurrenceToken
from app.extraction.rule_based.tokens.weekdays import (
    CHINESE_WEEKDAY,
    DAYS_PER_WEEK,
    ENGLISH_WEEKDAY,
    WEEKDAY,
    parse_weekday,
)

INTERVAL_WORDS = {"other": 2, "second": 2, "two": 2, "three": 3, "four": 4}
ORDINAL_WORDS = {"first": 1, "second": 2, "third": 3, "fourth": 4}
FORTNIGHT_INTERVAL = 2

ORDINAL = r"(?:first|second|third|fourth|last|\d\d?(?:st|nd|rd|th))"
ORDINAL_WEEKDAY = rf"{ORDINAL}(?:[ ](?:and|&)[ ]{ORDINAL})?[ ]{ENGLISH_WEEKDAY}s?"
# "Weekly review" and "Daily Mail" are names. The adverb precedes a day, a time or a preposition.
ADVERB_END = (
    rf"\b(?![ ](?!(?:on|at|from|in|until|till|through|starting|every)\b|{ENGLISH_WEEKDAY})[a-z])"
)

UNSUPPORTED_PATTERN = compile_pattern(rf"""
    \b(?:
        (?:every[ ]|the[ ])? (?:{ORDINAL_WEEKDAY}|{ORDINAL}(?:[ ]day)?)
            [ ](?:of|in)[ ](?:each|every|the)[ ]month\b
        | every[ ](?!second[ ]{ENGLISH_WEEKDAY}){ORDINAL_WEEKDAY}\b
        | (?:every|each|once[ ]a|twice[ ]a)[ ](?:\w{{1,5}}[ ])?(?:month|year|quarter)s?\b
        | (?:monthly|yearly|annually|quarterly){ADVERB_END}
    )
    | 每个?(?:月|年|季度) (?:的?(?:第.|最后一)个?{CHINESE_WEEKDAY}|(?<=月)\d\d?[日号])?
""")
MONTHLY_DAY_PATTERN = compile_pattern(rf"""
    (?P<number> {"|".join(ORDINAL_WORDS)} | \d++(?![ ]) | (?<=第)[一二三四] )
    (?: .*? (?P<weekday>{WEEKDAY}) )?
""")
FORTNIGHTLY_PATTERN = compile_pattern(rf"""
    \b(?:
        fortnightly\b | bi-?weekly\b | every[ ]fortnight\b | alternate[ ]weeks\b
        | (?:every[ ](?:other|second)|alternate|alternating)(?=[ ]{ENGLISH_WEEKDAY})
    )
    | 每?隔一?(?:(?={CHINESE_WEEKDAY})|周)
""")
FREQUENCY_PATTERN = compile_pattern(rf"""
    \b(?:every|each)[ ](?:(?P<interval>[1-9]|{"|".join(INTERVAL_WORDS)})[ ])?(?:day|week)s?\b
    | \b(?:daily|nightly|weekly){ADVERB_END}
    | 每(?P<chinese_interval>[2-4两二三四])?
        (?:[天日]|(?=[晚早])|(?!{CHINESE_WEEKDAY}|周末)周(?:一次)?)
""")


def _build_unsupported(match: re.Match[str]) -> list[UnsupportedRecurrenceToken]:
    return [UnsupportedRecurrenceToken(*match.span(), match[0], _read_monthly_day(match[0]))]


def _read_monthly_day(text: str) -> RawDate | None:
    """The third Friday is the first Friday on or after day 15."""
    match = MONTHLY_DAY_PATTERN.search(text)
    if match is None:
        return None
    number = ORDINAL_WORDS.get(match["number"].lower()) or parse_number(match["number"])
    if match["weekday"] is None:
        return CalendarDate(number)
    earliest_date = CalendarDate((number - 1) * DAYS_PER_WEEK + 1)
    return WeekdayDate(parse_weekday(match["weekday"]), base_date=earliest_date)


def _build_fortnightly(match: re.Match[str]) -> list[FrequencyToken]:
    return [FrequencyToken(*match.span(), "WEEKLY", FORTNIGHT_INTERVAL)]


def _build_frequency(match: re.Match[str]) -> list[FrequencyToken]:
    interval_text = (match["interval"] or match["chinese_interval"] or "1").lower()
    interval = INTERVAL_WORDS.get(interval_text) or parse_number(interval_text)
    is_weekly = "week" in match[0].lower() or "周" in match[0]
    return [FrequencyToken(*match.span(), "WEEKLY" if is_weekly else "DAILY", interval)]


RECURRENCE_RULES = (
    Rule(
        UNSUPPORTED_PATTERN, _build_unsupported, re.compile(r"every|month|year|annual|quarter|每")
    ),
    Rule(FORTNIGHTLY_PATTERN, _build_fortnightly, re.compile(r"every|week|fortnight|alternat|隔")),
    Rule(FREQUENCY_PATTERN, _build_frequency, re.compile(r"every|each|ly|每")),
)
