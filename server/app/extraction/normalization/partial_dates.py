"""Dates between transcription and resolution, with the warnings that each inference adds."""

from calendar import monthrange
from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Self

from app.extraction.raw_schedule import CalendarDate
from app.schemas import WarningCode

DAYS_PER_WEEK = 7
MONTHS_PER_YEAR = 12
MAX_DAYS_PER_MONTH = 31
ORDINALS_PER_YEAR = MONTHS_PER_YEAR * MAX_DAYS_PER_MONTH
WEEKDAYS = range(DAYS_PER_WEEK)
SUPPORTED_YEARS = range(1900, 2200)

_TWO_DIGIT_YEARS = range(1, 100)
_CENTURY_START_YEAR = 2000


@dataclass(frozen=True)
class ResolvedDate:
    value: date
    warnings: tuple[WarningCode, ...] = ()


@dataclass(frozen=True)
class PartialDate:
    """A date whose parts are in range, and whose month and year may be unknown."""

    day: int
    month: int | None
    year: int | None
    weekday: int | None
    warnings: tuple[WarningCode, ...] = ()

    @property
    def ordinal(self) -> int:
        return compute_ordinal(self.month or 1, self.day)

    def add_warning(self, warning: WarningCode) -> Self:
        return replace(self, warnings=(*self.warnings, warning))

    def has_weekday_mismatch(self, value: date) -> bool:
        return self.weekday not in (None, value.weekday())

    def to_date(self, default_date: date) -> date:
        """Take unknown parts from `default_date`, and limit the day to the month's length."""
        year = self.year or default_date.year
        month = self.month or default_date.month
        _, day_count = monthrange(year, month)
        return date(year, month, min(self.day, day_count))

    def resolve_date(self, default_date: date) -> ResolvedDate:
        """Convert like `to_date`, and flag a day or weekday that differs from the printed one."""
        value = self.to_date(default_date)
        if value.day != self.day:
            return ResolvedDate(value, (*self.warnings, WarningCode.AMBIGUOUS_DATE))
        if self.has_weekday_mismatch(value):
            return ResolvedDate(value, (*self.warnings, WarningCode.WEEKDAY_MISMATCH))
        return ResolvedDate(value, self.warnings)


def create_partial_date(value: CalendarDate) -> PartialDate | None:
    """Validate `value`. Return None if its day or month is out of range."""
    is_month_valid = value.month is None or 1 <= value.month <= MONTHS_PER_YEAR
    if not is_month_valid or not 1 <= value.day <= MAX_DAYS_PER_MONTH:
        return None
    weekday = value.weekday if value.weekday in WEEKDAYS else None
    return PartialDate(value.day, value.month, normalize_year(value.year), weekday)


def normalize_year(year: int | None) -> int | None:
    """Expand a two-digit `year`. Return None for a year outside SUPPORTED_YEARS."""
    if year is None:
        return None
    if year in _TWO_DIGIT_YEARS:
        return _CENTURY_START_YEAR + year
    return year if year in SUPPORTED_YEARS else None


def compute_ordinal(month: int, day: int) -> int:
    """Return a zero-based day index in a year of 31-day months, which needs no year."""
    return (month - 1) * MAX_DAYS_PER_MONTH + day - 1


def shift_month_start(value: date, month_offset: int) -> date:
    """Return the first day of the month that is `month_offset` months after `value`."""
    year_offset, month_index = divmod(value.month - 1 + month_offset, MONTHS_PER_YEAR)
    return date(value.year + year_offset, month_index + 1, 1)


def find_next_weekday(earliest_date: date, weekday: int) -> date:
    """Return the first date on or after `earliest_date` that falls on `weekday`."""
    return earliest_date + timedelta(days=(weekday - earliest_date.weekday()) % DAYS_PER_WEEK)


def find_weekday_in_week(reference_date: date, weekday: int, week_offset: int) -> date:
    """Return `weekday` of the Monday-based week `week_offset` weeks after `reference_date`."""
    return reference_date + timedelta(days=weekday - reference_date.weekday(), weeks=week_offset)
