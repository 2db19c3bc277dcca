"""The typed, positioned tokens that `tokenize` returns."""

from dataclasses import dataclass
from typing import Literal

from app.extraction.raw_schedule import RawDate, RawTime


@dataclass(frozen=True)
class Token:
    """The span `text[start:end]` of the tokenized text."""

    start: int
    end: int


@dataclass(frozen=True)
class DateToken(Token):
    """A date or a date range: "Mon 3 Mar", "3/4", "Dec 24–25", "tomorrow", 下周三."""

    date: RawDate
    end_date: RawDate | None = None


@dataclass(frozen=True)
class UntilToken(Token):
    """The last day of a series: "until 30 April"."""

    until_date: RawDate


@dataclass(frozen=True)
class MonthToken(Token):
    """A month without a day: "March 2027", 2027年3月, or a text that is only a month name."""

    month: int
    year: int | None = None


@dataclass(frozen=True)
class WeekdayToken(Token):
    """Weekdays without a date, 0 for Monday: "Tue", "MWF", "Mon–Fri", 周一、三.

    `is_recurring` means that the wording states a series: "Tuesdays", "every Tuesday", 每周二.
    """

    weekdays: tuple[int, ...]
    is_recurring: bool = False


@dataclass(frozen=True)
class TimeToken(Token):
    """A time or a time range: "6.30 pm", "9-10:30am", "0700-1500", 下午2点到4点.

    `is_half_day_assumed` means that nothing printed decides between am and pm, as in "9:30".
    """

    start_time: RawTime
    end_time: RawTime | None = None
    is_half_day_assumed: bool = False


@dataclass(frozen=True)
class DurationToken(Token):
    """The length of an event: "for 45 minutes", "Duration: 2 hours", "(90 min)"."""

    duration_minutes: int


@dataclass(frozen=True)
class TimeZoneToken(Token):
    """A stated zone, as its IANA name where it has exactly one: "ET", "UTC+8", 北京时间."""

    time_zone: str


@dataclass(frozen=True)
class FrequencyToken(Token):
    """A repeat rule that the API supports: "daily", "fortnightly", 隔周."""

    frequency: Literal["DAILY", "WEEKLY"]
    interval: int = 1


@dataclass(frozen=True)
class UnsupportedRecurrenceToken(Token):
    """Any other repeat rule: "first Monday of every month", 每月."""

    unsupported_recurrence_text: str
    next_occurrence: RawDate | None = None


@dataclass(frozen=True)
class WeekNumbersToken(Token):
    """Term weeks: 1-16周, 1-7周(单), "weeks 1-8, 10-12"."""

    week_numbers: tuple[int, ...]


@dataclass(frozen=True)
class WeekParityToken(Token):
    """Odd or even term weeks without a range: 单周, "even weeks"."""

    week_parity: Literal["odd", "even"]


@dataclass(frozen=True)
class PeriodToken(Token):
    """Class periods: 第3-4节 and "periods 3-4" are ("3", "4")."""

    slot_codes: tuple[str, ...]
