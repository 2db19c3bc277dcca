"""Joins adjacent tokens that state one value: a weekday and its date, or the ends of a range."""

from dataclasses import replace

from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawDate,
    RelativeDate,
    WeekdayDate,
)
from app.extraction.rule_based.tokens.rule import (
    CONTEXT_LENGTH,
    RANGE_SEPARATOR,
    compile_pattern,
)
from app.extraction.rule_based.tokens.token_types import (
    DateToken,
    TimeToken,
    Token,
    UntilToken,
    WeekdayToken,
)

APPOSITION_GAP_PATTERN = compile_pattern(r"[\s.,(\[/|·-]{0,6}(?:the\s)?")
RANGE_GAP_PATTERN = compile_pattern(rf"(?:\([^()]{{0,20}})?[.)\]]?起?{RANGE_SEPARATOR}")
RESCHEDULING_PATTERN = compile_pattern(
    r"""
    (?=[mrpc])\b(?:moved|moving|rescheduled|postponed|changed?|pushed)
        (?:[ ]back)?[ ](?:from|to|for|until)\b
    | (?:改|推迟|延期|提前|调整)[到至为]
"""
)
UNTIL_BEFORE_PATTERN = compile_pattern(
    r"(?:\b(?:until|till?|through|thru|ending(?:[ ]on)?)[ ]|直[到至]|持续[到至])$"
)


def merge_tokens(text: str, tokens: list[Token]) -> list[Token]:
    merged_days: list[Token] = []
    for token in tokens:
        day = _merge_same_day(text, merged_days[-1], token) if merged_days else None
        if day and not _ends_with_plain_range(text, merged_days):
            merged_days[-1] = day
        else:
            merged_days.append(token)
    if tokens and RESCHEDULING_PATTERN.search(text):
        # "Moved from 3 March to 5 March" and "moved from 2pm to 4pm" are not ranges.
        return [_keep_new_time(text, token) for token in merged_days]

    merged: list[Token] = []
    for token in merged_days:
        merged.append(token)
        if isinstance(token, DateToken):
            merged[-2:] = _merge_date_range(text, merged[-2:])
        elif isinstance(token, TimeToken):
            merged[-4:] = _merge_date_time_range(text, merged[-4:])
    return [_convert_until_date(text, token) for token in merged]


def _ends_with_plain_range(text: str, tokens: list[Token]) -> bool:
    """A weekday after a range that names none ("1 Mar - 30 Apr Tue") states a series."""
    match _merge_date_range(text, tokens[-2:])[-1]:
        case DateToken(date=CalendarDate(weekday=None) | NumericDate(weekday=None)) as token:
            return token.end_date is not None and not text[
                token.end : token.end + 2
            ].strip().startswith("(")
    return False


def _keep_new_time(text: str, token: Token) -> Token:
    if isinstance(token, TimeToken) and token.end_time and text.endswith("from ", 0, token.start):
        return replace(token, start_time=token.end_time, end_time=None)
    return token


def _is_printed_date(token: Token) -> bool:
    return isinstance(token, DateToken) and isinstance(token.date, CalendarDate | NumericDate)


def _merge_same_day(text: str, first: Token, second: Token) -> DateToken | None:
    """Merge "Mon, 3 Mar", 3月3日(周一) and "tomorrow, 3 March" into the printed date."""
    if not APPOSITION_GAP_PATTERN.fullmatch(text, first.end, second.start):
        return None
    printed, other = (first, second) if _is_printed_date(first) else (second, first)
    if not isinstance(printed, DateToken) or isinstance(printed.date, WeekdayDate | RelativeDate):
        return None
    is_parenthesized = "(" in text[first.end : second.start] and text.startswith(")", second.end)
    span = (first.start, second.end + is_parenthesized)
    accepts_weekday = printed.date.weekday is None and (printed is second or not printed.end_date)
    match other:
        case DateToken(date=RelativeDate()):
            return DateToken(*span, printed.date, printed.end_date)
        case (
            DateToken(date=WeekdayDate(weekday=weekday))
            | WeekdayToken(weekdays=[weekday], is_recurring=False)
        ) if accepts_weekday:
            return DateToken(*span, replace(printed.date, weekday=weekday), printed.end_date)
    return None


def _merge_date_range(text: str, tokens: list[Token]) -> list[Token]:
    match tokens:
        case [DateToken(end_date=None) as first, DateToken(end_date=None) as last] if (
            RANGE_GAP_PATTERN.fullmatch(text, first.end, last.start)
        ):
            return [DateToken(first.start, last.end, *_complete_range(first.date, last.date))]
    return tokens


def _merge_date_time_range(text: str, tokens: list[Token]) -> list[Token]:
    """Turn "3 Mar 22:00 - 4 Mar 06:00" into a date range and a time range."""
    match tokens:
        case [
            DateToken(end_date=None) as first_day,
            TimeToken(end_time=None) as first_time,
            DateToken(end_date=None) as last_day,
            TimeToken(end_time=None) as last_time,
        ] if RANGE_GAP_PATTERN.fullmatch(text, first_time.end, last_day.start):
            return [
                replace(first_day, end_date=last_day.date),
                replace(first_time, end=last_time.end, end_time=last_time.start_time),
            ]
    return tokens


def _complete_range(first: RawDate, last: RawDate) -> tuple[RawDate, RawDate]:
    """Copy a month or year that a range prints once ("Dec 20 - Jan 3, 2027") to its other end."""
    if not isinstance(first, CalendarDate) or not isinstance(last, CalendarDate):
        return first, last
    first = replace(first, month=first.month or last.month)
    last = replace(last, month=last.month or first.month)
    year_difference = int((first.month or 0) > (last.month or 0))
    if last.year and not first.year:
        return replace(first, year=last.year - year_difference), last
    if first.year and not last.year:
        return first, replace(last, year=first.year + year_difference)
    return first, last


def _convert_until_date(text: str, token: Token) -> Token:
    if not isinstance(token, DateToken) or token.end_date:
        return token
    keyword = UNTIL_BEFORE_PATTERN.search(text, max(0, token.start - CONTEXT_LENGTH), token.start)
    return UntilToken(keyword.start(), token.end, token.date) if keyword else token
