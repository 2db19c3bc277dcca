import pytest

from app.extraction.llm import notation
from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawRecurrence,
    RawTime,
    RelativeDate,
    WeekdayDate,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Mon 1 Mar 2027", CalendarDate(1, 3, 2027, weekday=0)),
        ("29 Feb", CalendarDate(29, 2)),
        ("Mon 11", CalendarDate(11, weekday=0)),
        ("31", CalendarDate(31)),
        ("Monday, March 1, 2027", CalendarDate(1, 3, 2027, weekday=0)),
        ("2027-03-01", CalendarDate(1, 3, 2027)),
        ("3/4", NumericDate(3, 4)),
        ("Wed 03/04/2027", NumericDate(3, 4, 2027, weekday=2)),
        ("Fri", WeekdayDate(4)),
        ("this Fri", WeekdayDate(4, week_offset=0)),
        ("NEXT FRI", WeekdayDate(4, week_offset=1)),
        ("Tue from 3 May", WeekdayDate(1, base_date=CalendarDate(3, 5))),
        ("today", RelativeDate(0)),
        ("today+2", RelativeDate(2)),
        ("3/5+1", RelativeDate(1, base_date=NumericDate(3, 5))),
    ],
)
def test_parse_date_keeps_only_the_written_parts(text, expected):
    assert notation.parse_date(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("8 Mar", (CalendarDate(8, 3), None)),
        ("8 Mar..12 Mar", (CalendarDate(8, 3), CalendarDate(12, 3))),
        ("8-12 Mar", (CalendarDate(8), CalendarDate(12, 3))),
        ("2027-03-08", (CalendarDate(8, 3, 2027), None)),
        ("Fri .. Sun", (WeekdayDate(4), WeekdayDate(6))),
    ],
)
def test_parse_date_range_returns_start_and_end(text, expected):
    assert notation.parse_date_range(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9:05", (RawTime(9, 5), None)),
        ("22:00-06:00", (RawTime(22), RawTime(6))),
        ("16:00 – 24:00", (RawTime(16), RawTime(24))),
    ],
)
def test_parse_time_range_returns_start_and_end(text, expected):
    assert notation.parse_time_range(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5", (5,)),
        ("1-3, 6-7", (1, 2, 3, 6, 7)),
        ("1-7 odd", (1, 3, 5, 7)),
        ("1-4 even,9-10", (2, 4, 9, 10)),
    ],
)
def test_parse_week_numbers_expands_ranges(text, expected):
    assert notation.parse_week_numbers(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("daily", RawRecurrence("DAILY")),
        ("Weekly", RawRecurrence("WEEKLY")),
        ("Mon Wed Fri", RawRecurrence("WEEKLY", weekdays=(0, 2, 4))),
        ("Wed Sat-Mon", RawRecurrence("WEEKLY", weekdays=(2, 5, 6, 0))),
        ("Tues, Thursday", RawRecurrence("WEEKLY", weekdays=(1, 3))),
    ],
)
def test_parse_recurrence_reads_frequency_and_weekdays(text, expected):
    assert notation.parse_recurrence(text) == expected
