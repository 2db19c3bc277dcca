import pytest

from app.extraction.raw_schedule import CalendarDate, RawEvent
from tests.support.normalization import (
    MONDAY,
    WEDNESDAY,
    normalize_dates,
    normalize_events,
    select_fields,
)


@pytest.mark.parametrize(
    ("raw_date", "expected_date"),
    [
        (CalendarDate(3, 3), "2027-03-03"),
        (CalendarDate(9, 1), "2027-01-09"),
        (CalendarDate(8, 1), "2028-01-08"),
        (CalendarDate(29, 2), "2028-02-29"),
    ],
)
def test_missing_year_takes_the_nearest_future_occurrence(raw_date, expected_date):
    events = normalize_dates(raw_date)

    assert select_fields(events, "date", "warnings") == [(expected_date, ["year_inferred"])]


@pytest.mark.parametrize(
    ("days_and_months", "expected_dates"),
    [
        ([(1, 1), (31, 1)], ["2027-01-01", "2027-01-31"]),
        ([(28, 12), (10, 1)], ["2026-12-28", "2027-01-10"]),
        ([(28, 12), (3, 1)], ["2027-12-28", "2028-01-03"]),
        ([(5, 1), (20, 12)], ["2027-01-05", "2027-12-20"]),
    ],
)
def test_ascending_run_takes_the_earliest_year_that_is_not_over(days_and_months, expected_dates):
    events = normalize_dates(*(CalendarDate(*parts) for parts in days_and_months))

    assert select_fields(events, "date") == expected_dates


def test_overlapping_runs_share_a_year():
    events = normalize_dates(*(CalendarDate(day, 1) for day in (4, 8, 5, 12)))

    assert select_fields(events, "date") == ["2027-01-04", "2027-01-08", "2027-01-05", "2027-01-12"]


def test_unrelated_descending_dates_are_resolved_separately():
    events = normalize_dates(CalendarDate(5, 3), CalendarDate(3, 1))

    assert select_fields(events, "date") == ["2027-03-05", "2028-01-03"]


def test_newest_first_list_across_new_year_stays_together():
    events = normalize_dates(CalendarDate(2, 2), CalendarDate(5, 1), CalendarDate(20, 12))

    assert select_fields(events, "date") == ["2027-02-02", "2027-01-05", "2026-12-20"]


def test_range_that_includes_the_capture_date_is_not_past():
    events = normalize_events(RawEvent("Sale", CalendarDate(5, 1), end_date=CalendarDate(15, 1)))

    assert select_fields(events, "date", "end_date") == [("2027-01-05", "2027-01-15")]


def test_year_stated_once_is_not_flagged():
    events = normalize_dates(CalendarDate(3, 3), year=2026)

    assert select_fields(events, "date", "warnings") == [("2026-03-03", [])]


def test_year_of_one_date_continues_across_new_year():
    events = normalize_dates(CalendarDate(20, 12, 2024), CalendarDate(6, 1))

    assert select_fields(events, "date", "warnings") == [("2024-12-20", []), ("2025-01-06", [])]


@pytest.mark.parametrize("stated_year", [2026, 2027])
def test_stated_year_may_name_either_side_of_new_year(stated_year):
    events = normalize_dates(CalendarDate(28, 12), CalendarDate(24, 1), year=stated_year)

    assert select_fields(events, "date") == ["2026-12-28", "2027-01-24"]


def test_start_of_a_range_takes_its_month_and_year_from_the_end():
    events = normalize_events(RawEvent("Break", CalendarDate(28), CalendarDate(3, 1, 2029)))

    assert select_fields(events, "date", "end_date") == [("2028-12-28", "2029-01-03")]


def test_two_digit_year_is_in_this_century():
    assert select_fields(normalize_dates(CalendarDate(3, 3, 28)), "date") == ["2028-03-03"]


@pytest.mark.parametrize(
    ("weekday", "expected_warnings"), [(MONDAY, ["weekday_mismatch"]), (WEDNESDAY, [])]
)
def test_printed_weekday_is_checked(weekday, expected_warnings):
    events = normalize_dates(CalendarDate(3, 3, 2027, weekday))

    assert select_fields(events, "date", "warnings") == [("2027-03-03", expected_warnings)]
