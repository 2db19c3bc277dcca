import pytest

from app.extraction.raw_schedule import CalendarDate, RawEvent, RawRecurrence
from tests.support.normalization import FRIDAY, MONDAY, WEDNESDAY, normalize_events, select_fields

FIRST_OF_MARCH = CalendarDate(1, 3, 2027)
EVERY_MONDAY = RawRecurrence("WEEKLY", weekdays=(MONDAY,))


def test_each_weekday_becomes_a_weekly_event():
    recurrence = RawRecurrence("WEEKLY", weekdays=(MONDAY, WEDNESDAY, FRIDAY))

    events = normalize_events(RawEvent("CS 101", recurrence=recurrence))

    assert select_fields(events, "date", "recurrence") == [
        ("2027-01-11", "FREQ=WEEKLY"),
        ("2027-01-13", "FREQ=WEEKLY"),
        ("2027-01-15", "FREQ=WEEKLY"),
    ]


@pytest.mark.parametrize(
    ("recurrence", "expected_rule"),
    [
        (RawRecurrence("DAILY"), "FREQ=DAILY"),
        (RawRecurrence("WEEKLY", interval=2), "FREQ=WEEKLY;INTERVAL=2"),
        (RawRecurrence("WEEKLY", interval=0), "FREQ=WEEKLY"),
        (RawRecurrence("WEEKLY", until_date=CalendarDate(30, 4)), "FREQ=WEEKLY;UNTIL=20270430"),
        (RawRecurrence("WEEKLY", until_date=CalendarDate(7, 1)), "FREQ=WEEKLY;UNTIL=20280107"),
        (RawRecurrence("WEEKLY", until_date=CalendarDate(7, 3)), None),
    ],
)
def test_rule_is_formatted(recurrence, expected_rule):
    events = normalize_events(RawEvent("Yoga", FIRST_OF_MARCH, recurrence=recurrence))

    assert select_fields(events, "recurrence") == [expected_rule]


def test_end_date_beyond_one_period_bounds_the_series():
    event = RawEvent("Yoga", FIRST_OF_MARCH, CalendarDate(30, 4), recurrence=EVERY_MONDAY)

    events = normalize_events(event)

    assert select_fields(events, "recurrence", "end_date") == [("FREQ=WEEKLY;UNTIL=20270430", None)]


def test_weekday_after_the_last_day_is_dropped():
    recurrence = RawRecurrence("WEEKLY", weekdays=(MONDAY, FRIDAY), until_date=CalendarDate(3, 3))

    events = normalize_events(RawEvent("Yoga", FIRST_OF_MARCH, recurrence=recurrence))

    assert select_fields(events, "date") == ["2027-03-01"]


def test_term_end_is_left_out_of_the_rule():
    events = normalize_events(
        RawEvent("Yoga", recurrence=EVERY_MONDAY),
        term_start_date=FIRST_OF_MARCH,
        term_end_date=CalendarDate(30, 4),
    )

    assert select_fields(events, "date", "recurrence") == [("2027-03-01", "FREQ=WEEKLY")]


def test_unsupported_recurrence_keeps_one_occurrence_and_its_wording():
    event = RawEvent(
        "Board", FIRST_OF_MARCH, notes="Bring minutes", unsupported_recurrence_text="every month"
    )

    events = normalize_events(event)

    assert select_fields(events, "recurrence", "notes", "warnings") == [
        (None, "Bring minutes\nevery month", ["unsupported_recurrence"])
    ]


@pytest.mark.parametrize(
    ("term_start_date", "expected_date"),
    [
        (FIRST_OF_MARCH, "2027-03-15"),
        (CalendarDate(3, 3, 2027), "2027-03-15"),
        (None, "2027-01-11"),
    ],
)
def test_week_numbers_replace_the_rule(term_start_date, expected_date):
    event = RawEvent("物理", recurrence=EVERY_MONDAY, week_numbers=(5, 3, 5, 0))

    events = normalize_events(event, term_start_date=term_start_date)

    assert select_fields(events, "date", "week_numbers", "recurrence") == [
        (expected_date, [3, 5], None)
    ]


def test_printed_date_outranks_its_week_number():
    events = normalize_events(RawEvent("Quiz", FIRST_OF_MARCH, week_numbers=(3,)))

    assert select_fields(events, "date", "week_numbers") == [("2027-03-01", [])]
