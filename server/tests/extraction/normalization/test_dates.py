import pytest

from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawEvent,
    RelativeDate,
    WeekdayDate,
)
from tests.support.normalization import (
    FRIDAY,
    MONDAY,
    SATURDAY,
    WEDNESDAY,
    normalize_dates,
    normalize_events,
    select_fields,
)


@pytest.mark.parametrize(
    ("raw_date", "expected"),
    [
        (RelativeDate(1), ("2027-01-10", [])),
        (RelativeDate(2, base_date=CalendarDate(30, 4, 2027)), ("2027-05-02", [])),
        (WeekdayDate(SATURDAY), ("2027-01-09", ["date_inferred"])),
        (WeekdayDate(FRIDAY), ("2027-01-15", ["date_inferred"])),
        (WeekdayDate(SATURDAY, week_offset=1), ("2027-01-16", ["date_inferred"])),
        (WeekdayDate(MONDAY, week_offset=0), ("2027-01-11", ["ambiguous_date"])),
        (WeekdayDate(FRIDAY, base_date=CalendarDate(3, 5, 2027)), ("2027-05-07", [])),
        (None, ("2027-01-09", ["date_inferred", "low_confidence"])),
    ],
)
def test_unprinted_date_is_computed(raw_date, expected):
    assert select_fields(normalize_dates(raw_date), "date", "warnings") == [expected]


def test_weekday_follows_the_term_start():
    events = normalize_dates(WeekdayDate(MONDAY), term_start_date=CalendarDate(3, 3, 2027))

    assert select_fields(events, "date") == ["2027-03-08"]


def test_week_that_includes_the_capture_date_is_not_past():
    events = normalize_dates(WeekdayDate(SATURDAY, base_date=CalendarDate(4, 1)))

    assert select_fields(events, "date") == ["2027-01-09"]


@pytest.mark.parametrize(
    ("raw_dates", "expected_dates"),
    [
        ([CalendarDate(20)], ["2027-01-20"]),
        ([CalendarDate(5)], ["2027-02-05"]),
        ([CalendarDate(4, weekday=MONDAY)], ["2027-01-04"]),
        ([CalendarDate(15, weekday=MONDAY)], ["2027-02-15"]),
        ([CalendarDate(31), CalendarDate(1)], ["2027-01-31", "2027-02-01"]),
        ([CalendarDate(30, 4), CalendarDate(1)], ["2027-04-30", "2027-05-01"]),
        ([CalendarDate(30), CalendarDate(1, 5)], ["2027-04-30", "2027-05-01"]),
    ],
)
def test_missing_month_is_inferred(raw_dates, expected_dates):
    assert select_fields(normalize_dates(*raw_dates), "date") == expected_dates


def test_distant_month_that_fits_the_weekday_is_flagged():
    events = normalize_dates(CalendarDate(12, weekday=WEDNESDAY))

    assert select_fields(events, "date", "warnings") == [
        ("2027-05-12", ["ambiguous_date", "date_inferred"])
    ]


@pytest.mark.parametrize(
    ("raw_date", "expected_date"),
    [
        (CalendarDate(30, 2, 2027), "2027-02-28"),
        (CalendarDate(3, 13, 2027), "2027-01-09"),
        (NumericDate(40, 40), "2027-01-09"),
    ],
)
def test_impossible_date_is_flagged(raw_date, expected_date):
    [event] = normalize_dates(raw_date)

    assert event["date"] == expected_date
    assert "ambiguous_date" in event["warnings"]


def test_end_date_before_the_start_is_dropped_and_flagged():
    events = normalize_events(RawEvent("Fair", CalendarDate(5, 3, 2027), CalendarDate(3, 3, 2027)))

    assert select_fields(events, "end_date", "warnings") == [(None, ["ambiguous_date"])]


@pytest.mark.parametrize(
    ("locale", "expected_date"),
    [
        ("en-US", "2027-03-04"),
        ("en-GB", "2027-04-03"),
        ("en_AU", "2027-04-03"),
        ("zh-Hans-CN", "2027-03-04"),
        ("en-CN", "2027-03-04"),
        ("en-US-u-ca-gregory", "2027-03-04"),
        ("not a locale", "2027-04-03"),
        (None, "2027-04-03"),
    ],
)
def test_locale_decides_an_unknown_date_order_with_a_warning(locale, expected_date):
    events = normalize_dates(NumericDate(3, 4, 2027), locale=locale)

    assert select_fields(events, "date", "warnings") == [(expected_date, ["ambiguous_date"])]


def test_number_above_12_decides_the_order_of_all_dates():
    events = normalize_dates(NumericDate(3, 4, 2027), NumericDate(25, 4, 2027), locale="en-US")

    assert select_fields(events, "date", "warnings") == [("2027-04-03", []), ("2027-04-25", [])]


def test_weekday_decides_the_date_order():
    events = normalize_dates(NumericDate(3, 4, 2027, SATURDAY), locale="en-US")

    assert select_fields(events, "date", "warnings") == [("2027-04-03", [])]


@pytest.mark.parametrize(
    ("locale", "expected_warnings"), [("en-GB", []), ("en-US", ["ambiguous_date"])]
)
def test_consecutive_days_decide_the_date_order(locale, expected_warnings):
    events = normalize_dates(*(NumericDate(day, 6, 2027) for day in (1, 2, 3)), locale=locale)

    assert select_fields(events, "date", "warnings")[0] == ("2027-06-01", expected_warnings)


def test_equal_day_and_month_are_not_ambiguous():
    assert select_fields(normalize_dates(NumericDate(4, 4, 2027)), "warnings") == [[]]
