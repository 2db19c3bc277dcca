"""Parses the short date, time and week strings that prompt.md asks the model to write.

Each parser raises ValueError for a string outside its notation.
"""

import datetime
import re

from app.extraction.normalization.partial_dates import DAYS_PER_WEEK
from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawDate,
    RawRecurrence,
    RawTime,
    RelativeDate,
    WeekdayDate,
)

WEEKDAY_NAMES = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
WEEK_OFFSET_BY_PREFIX = {None: None, "this": 0, "next": 1}
REMAINDERS_BY_PARITY = {None: (0, 1), "odd": (1,), "even": (0,)}
LEAP_YEAR = 2000

_WEEKDAY = rf"(?P<weekday>{'|'.join(WEEKDAY_NAMES)})(?:[a-z]*day|r?s?)"
_MONTH = rf"(?P<month>{'|'.join(MONTH_NAMES)})[a-z]*"
_DAY = r"(?P<day>\d\d?)"
_YEAR = r"(?P<year>\d{4})"

WEEKDAY_PATTERN = re.compile(_WEEKDAY)
RELATIVE_DATE_PATTERN = re.compile(r"today(?:\+(?P<offset>\d{1,3}))?")
WEEKDAY_DATE_PATTERN = re.compile(rf"(?:(?P<prefix>this|next) )?{_WEEKDAY}")
DAY_AFTER_DATE_PATTERN = re.compile(r"(?P<base>.+)\+(?P<offset>\d{1,3})")
WEEKDAY_AFTER_DATE_PATTERN = re.compile(rf"{_WEEKDAY} from (?P<base>.+)")
NUMERIC_DATE_PATTERN = re.compile(
    rf"(?:{_WEEKDAY} )?(?P<first>\d\d?)/(?P<second>\d\d?)(?:/(?P<year>\d{{4}}|\d\d))?"
)
# The prompt asks for the first form. The others are equally unambiguous.
CALENDAR_DATE_PATTERNS = (
    re.compile(rf"(?:{_WEEKDAY} )?{_DAY}(?: {_MONTH}(?: {_YEAR})?)?"),
    re.compile(rf"(?:{_WEEKDAY} )?{_MONTH} {_DAY}(?: {_YEAR})?"),
    re.compile(rf"(?:{_WEEKDAY} )?{_YEAR}-(?P<month>\d\d)-{_DAY}"),
)
TIME_PATTERN = re.compile(r"(?P<hour>[01]?\d|2[0-4]):(?P<minute>[0-5]\d)")
WEEK_RANGE_PATTERN = re.compile(r"(?P<first>\d\d?)(?:-(?P<last>\d\d?))?(?: (?P<parity>odd|even))?")


def parse_date(text: str) -> RawDate:
    """Parse "Mon 3 Mar 2027", "3/4", "next Fri", "today+1", "4 May+1" or "Tue from 4 May"."""
    text = " ".join(_split_words(text))
    if match := RELATIVE_DATE_PATTERN.fullmatch(text):
        return RelativeDate(int(match["offset"] or 0))
    if match := WEEKDAY_DATE_PATTERN.fullmatch(text):
        week_offset = WEEK_OFFSET_BY_PREFIX[match["prefix"]]
        return WeekdayDate(WEEKDAY_NAMES.index(match["weekday"]), week_offset)
    if match := DAY_AFTER_DATE_PATTERN.fullmatch(text):
        return RelativeDate(int(match["offset"]), _parse_absolute_date(match["base"]))
    if match := WEEKDAY_AFTER_DATE_PATTERN.fullmatch(text):
        base_date = _parse_absolute_date(match["base"])
        return WeekdayDate(WEEKDAY_NAMES.index(match["weekday"]), base_date=base_date)
    return _parse_absolute_date(text)


def parse_date_range(text: str) -> tuple[RawDate, RawDate | None]:
    """Parse "3 Mar..5 Mar", or one date."""
    start_text, end_text = _split_range(text)
    return parse_date(start_text), parse_date(end_text) if end_text else None


def parse_time_range(text: str) -> tuple[RawTime, RawTime | None]:
    """Parse "09:00-10:30", or one time."""
    start_text, end_text = _split_range(text)
    return _parse_time(start_text), _parse_time(end_text) if end_text else None


def parse_week_numbers(text: str) -> tuple[int, ...]:
    """Expand "1-7 odd,10-16"."""
    week_numbers: set[int] = set()
    for range_text in text.lower().split(","):
        match = _match_notation(range_text, WEEK_RANGE_PATTERN)
        first_week, last_week = int(match["first"]), int(match["last"] or match["first"])
        remainders = REMAINDERS_BY_PARITY[match["parity"]]
        weeks = [week for week in range(first_week, last_week + 1) if week % 2 in remainders]
        if not weeks:
            raise ValueError("week range is empty")
        week_numbers.update(weeks)
    return tuple(sorted(week_numbers))


def parse_recurrence(text: str) -> RawRecurrence:
    """Parse "daily", "weekly", "Mon Wed Fri" or "Mon-Fri"."""
    words = _split_words(text)
    if words == ["daily"]:
        return RawRecurrence("DAILY")
    if words == ["weekly"]:
        return RawRecurrence("WEEKLY")
    weekdays = tuple(weekday for word in words for weekday in _parse_weekday_range(word))
    return RawRecurrence("WEEKLY", weekdays=weekdays)


def _split_words(text: str) -> list[str]:
    return text.lower().replace(",", " ").split()


def _match_notation(text: str, *patterns: re.Pattern[str]) -> re.Match[str]:
    for pattern in patterns:
        if match := pattern.fullmatch(text.strip()):
            return match
    raise ValueError("text does not match the notation")


def _split_range(text: str) -> tuple[str, str]:
    """Split at ".." or at a single dash, which an ISO date cannot supply. The end may be empty."""
    text = text.replace("–", "-")
    start_text, _, end_text = text.partition("-" if text.count("-") == 1 else "..")
    return start_text, end_text


def _parse_weekday_range(text: str) -> list[int]:
    start_text, end_text = _split_range(text)
    first_weekday, last_weekday = _parse_weekday(start_text), _parse_weekday(end_text or start_text)
    day_count = (last_weekday - first_weekday) % DAYS_PER_WEEK + 1
    return [(first_weekday + offset) % DAYS_PER_WEEK for offset in range(day_count)]


def _parse_weekday(text: str) -> int:
    return WEEKDAY_NAMES.index(_match_notation(text, WEEKDAY_PATTERN)["weekday"])


def _parse_time(text: str) -> RawTime:
    match = _match_notation(text, TIME_PATTERN)
    return RawTime(int(match["hour"]), int(match["minute"]))


def _parse_absolute_date(text: str) -> CalendarDate | NumericDate:
    if match := NUMERIC_DATE_PATTERN.fullmatch(text):
        return NumericDate(
            int(match["first"]), int(match["second"]), _get_year(match), _get_weekday(match)
        )
    return _build_calendar_date(_match_notation(text, *CALENDAR_DATE_PATTERNS))


def _build_calendar_date(match: re.Match[str]) -> CalendarDate:
    day, month = int(match["day"]), _get_month(match)
    # Raises ValueError for a day and month that no year has.
    datetime.date(LEAP_YEAR, 1 if month is None else month, day)
    return CalendarDate(day, month, _get_year(match), _get_weekday(match))


def _get_month(match: re.Match[str]) -> int | None:
    month = match["month"]
    if month in MONTH_NAMES:
        return MONTH_NAMES.index(month) + 1
    return int(month) if month else None


def _get_year(match: re.Match[str]) -> int | None:
    return int(match["year"]) if match["year"] else None


def _get_weekday(match: re.Match[str]) -> int | None:
    return WEEKDAY_NAMES.index(match["weekday"]) if match["weekday"] else None
