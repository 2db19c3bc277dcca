"""What a source prints, before `normalization` computes any date from it."""

from dataclasses import dataclass
from typing import Literal

from app.schemas import WarningCode


@dataclass(frozen=True)
class CalendarDate:
    """A date whose parts are identified: "3 Mar", "2027-03-03", "3月3日", "Mon 11".

    `weekday` is 0 for Monday to 6 for Sunday, here and in the other date types.
    """

    day: int
    month: int | None = None
    year: int | None = None
    weekday: int | None = None


@dataclass(frozen=True)
class NumericDate:
    """A date whose day and month order is not printed: "3/4", "03.04.2027"."""

    first_number: int
    second_number: int
    year: int | None = None
    weekday: int | None = None


@dataclass(frozen=True)
class WeekdayDate:
    """A weekday alone. `week_offset` is 0 for "this Friday", 1 for "next Friday" and 下周三.

    With `base_date` ("Week of 4 May"), it is the first such weekday on or after that date.
    """

    weekday: int
    week_offset: int | None = None
    base_date: CalendarDate | NumericDate | None = None


@dataclass(frozen=True)
class RelativeDate:
    """A number of days after the capture date: 0 for "today", 1 for "tomorrow".

    With `base_date`, the days count from that date: 1 for "Day 2" of a conference.
    """

    day_offset: int
    base_date: CalendarDate | NumericDate | None = None


RawDate = CalendarDate | NumericDate | WeekdayDate | RelativeDate


@dataclass(frozen=True)
class RawTime:
    """A time of day on the 24-hour clock. `is_ambiguous` means that am or pm was guessed."""

    hour: int
    minute: int = 0
    is_ambiguous: bool = False


@dataclass(frozen=True)
class RawRecurrence:
    """A series. Each of `weekdays` becomes one weekly event, from `RawEvent.date` onwards."""

    frequency: Literal["DAILY", "WEEKLY"]
    interval: int = 1
    weekdays: tuple[int, ...] = ()
    until_date: RawDate | None = None


@dataclass(frozen=True)
class RawEvent:
    """One event. `date` is None where only a time or a recurrence is printed."""

    title: str | None
    date: RawDate | None = None
    end_date: RawDate | None = None
    start_time: RawTime | None = None
    end_time: RawTime | None = None
    time_zone: str | None = None
    location: str | None = None
    notes: str | None = None
    recurrence: RawRecurrence | None = None
    unsupported_recurrence_text: str | None = None
    week_numbers: tuple[int, ...] = ()
    slot_codes: tuple[str, ...] = ()
    warnings: tuple[WarningCode, ...] = ()


@dataclass(frozen=True)
class SlotDefinition:
    """One entry of a legend: the times of a period number or a shift code.

    `name` ("Night") replaces the title of an event that is titled with `code` ("N").
    """

    code: str
    start_time: RawTime
    end_time: RawTime
    name: str | None = None


@dataclass(frozen=True)
class RawSchedule:
    """The events of a source, in printed order, with the values that it states once."""

    events: tuple[RawEvent, ...] = ()
    title: str | None = None
    year: int | None = None
    time_zone: str | None = None
    term_start_date: RawDate | None = None
    term_end_date: RawDate | None = None
    covered_dates: tuple[RawDate, RawDate] | None = None
    slot_definitions: tuple[SlotDefinition, ...] = ()
    participant_names: tuple[str, ...] = ()
    is_truncated: bool = False
