"""When an event happens, collected from tokens, and the RawEvent that follows from it."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Literal

from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawDate,
    RawEvent,
    RawRecurrence,
    RawTime,
    WeekdayDate,
)
from app.extraction.rule_based.description import Description
from app.extraction.rule_based.tokens.clock import add_minutes, count_minutes
from app.extraction.rule_based.tokens.term_units import select_weeks
from app.extraction.rule_based.tokens.token_types import MonthToken, Token
from app.schemas import WarningCode

# The weeks that "odd weeks" selects from where the source prints no range.
ASSUMED_TERM_WEEKS = tuple(range(1, 17))


@dataclass(frozen=True)
class Timing:
    """The union of the tokens' fields, under the same names. All are optional."""

    date: RawDate | None = None
    end_date: RawDate | None = None
    until_date: RawDate | None = None
    weekdays: tuple[int, ...] = ()
    is_recurring: bool = False
    start_time: RawTime | None = None
    end_time: RawTime | None = None
    is_half_day_assumed: bool = False
    duration_minutes: int | None = None
    time_zone: str | None = None
    frequency: Literal["DAILY", "WEEKLY"] | None = None
    interval: int | None = None
    unsupported_recurrence_text: str | None = None
    next_occurrence: RawDate | None = None
    week_numbers: tuple[int, ...] = ()
    week_parity: Literal["odd", "even"] | None = None
    slot_codes: tuple[str, ...] = ()

    @property
    def has_day(self) -> bool:
        return bool(self.date or self.weekdays or self.next_occurrence or self.frequency == "DAILY")

    @property
    def has_printed_date(self) -> bool:
        return isinstance(self.date or self.until_date, CalendarDate | NumericDate)

    @property
    def has_bare_weekdays(self) -> bool:
        return bool(self.weekdays) and self.date is None

    @property
    def is_only_date(self) -> bool:
        return self == Timing(date=self.date)

    @property
    def has_time(self) -> bool:
        return bool(self.start_time or self.slot_codes)


EMPTY_TIMING = Timing()


def collect_timing(tokens: Iterable[Token]) -> Timing:
    """Combine tokens that describe one event. The first token of each type wins."""
    values: dict[str, Any] = {}
    for token in tokens:
        if not isinstance(token, MonthToken):
            values = vars(token) | values
    return Timing(**{name: value for name, value in values.items() if name not in ("start", "end")})


def merge_timings(timing: Timing, fallback: Timing) -> Timing:
    """Fill what `timing` leaves unstated from `fallback`, such as a heading or a table axis."""
    values = vars(fallback) | {name: value for name, value in vars(timing).items() if value}
    if timing.date:
        values["end_date"] = timing.end_date
    if timing.start_time:
        values["end_time"] = timing.end_time
        values["is_half_day_assumed"] = timing.is_half_day_assumed
    return Timing(**values)


def have_conflict(first: Timing, second: Timing) -> bool:
    """Return whether two timings state different days or different start times."""
    timings = (first, second)
    start_times = {(time.hour, time.minute) for item in timings if (time := item.start_time)}
    weekdays = {item.weekdays for item in timings if item.weekdays}
    if len(start_times) > 1 or len(weekdays) > 1:
        return True
    if first.date is None or second.date is None:
        return False
    if not (first.has_printed_date or second.has_printed_date):
        return first.date != second.date
    first_numbers, second_numbers = _get_date_numbers(first.date), _get_date_numbers(second.date)
    return not (first_numbers <= second_numbers or second_numbers <= first_numbers)


def have_same_day(first: Timing, second: Timing) -> bool:
    return (first.date, first.weekdays) == (second.date, second.weekdays)


def starts_during(timing: Timing, other: Timing) -> bool:
    """Return whether `timing` starts within the hours of `other`, whatever their days."""
    if not (timing.start_time and other.start_time and other.end_time):
        return False
    remaining_minutes = count_minutes(timing.start_time, other.end_time)
    return remaining_minutes <= count_minutes(other.start_time, other.end_time)


def build_event(timing: Timing, description: Description) -> RawEvent:
    """Build the event. One weekday without a date repeats only if `timing.is_recurring`."""
    recurrence = _build_recurrence(timing) if _is_series(timing) else None
    date, end_date = (timing.date, None) if recurrence else _find_date_span(timing)
    is_range_assumed = bool(recurrence and timing.week_parity) and not timing.week_numbers
    week_numbers = ASSUMED_TERM_WEEKS if is_range_assumed else timing.week_numbers
    return RawEvent(
        title=description.title,
        date=date,
        end_date=end_date,
        start_time=timing.start_time,
        end_time=_find_end_time(timing),
        time_zone=timing.time_zone,
        location=description.location,
        notes=description.notes,
        recurrence=recurrence,
        unsupported_recurrence_text=timing.unsupported_recurrence_text,
        week_numbers=select_weeks(week_numbers, timing.week_parity) if recurrence else (),
        slot_codes=() if timing.start_time else timing.slot_codes,
        warnings=(WarningCode.LOW_CONFIDENCE,) if is_range_assumed else (),
    )


def _find_date_span(timing: Timing) -> tuple[RawDate | None, RawDate | None]:
    if timing.has_bare_weekdays:
        return WeekdayDate(timing.weekdays[0]), None
    date = timing.date or timing.next_occurrence or timing.until_date
    end_date = None if timing.next_occurrence else timing.end_date or timing.until_date
    return date, None if end_date == date else end_date


def _get_date_numbers(date: RawDate) -> set[int]:
    """Return the day and month in no order, so that "4/3" compares equal to "4 March"."""
    if isinstance(date, NumericDate):
        return {date.first_number, date.second_number}
    return {date.day, date.month or date.day} if isinstance(date, CalendarDate) else set()


def _find_end_time(timing: Timing) -> RawTime | None:
    if timing.end_time is None and timing.start_time and timing.duration_minutes:
        return add_minutes(timing.start_time, timing.duration_minutes)
    return timing.end_time


def _is_series(timing: Timing) -> bool:
    if timing.unsupported_recurrence_text or (timing.date and timing.date == timing.end_date):
        return False
    if timing.frequency:
        return True
    if not timing.weekdays or _are_weekdays_of_range(timing):
        return False
    if timing.is_recurring or timing.end_date or timing.until_date:
        return True
    has_term_units = timing.week_numbers or timing.week_parity or timing.slot_codes
    return timing.date is None and bool(has_term_units or len(timing.weekdays) > 1)


def _are_weekdays_of_range(timing: Timing) -> bool:
    """Detect "Nov 24-26, Wed-Fri", which is one all-day event."""
    match timing:
        case Timing(date=CalendarDate() as first, end_date=CalendarDate() as last, start_time=None):
            return first.month == last.month and last.day - first.day + 1 == len(timing.weekdays)
    return False


def _build_recurrence(timing: Timing) -> RawRecurrence:
    return RawRecurrence(
        frequency="WEEKLY" if timing.weekdays else timing.frequency or "WEEKLY",
        interval=timing.interval or 1,
        weekdays=timing.weekdays,
        until_date=timing.until_date or timing.end_date,
    )
