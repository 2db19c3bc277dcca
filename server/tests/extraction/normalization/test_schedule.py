import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.extraction.normalization.schedule import normalize_schedule
from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawEvent,
    RawRecurrence,
    RawSchedule,
    RawTime,
    RelativeDate,
    SlotDefinition,
    WeekdayDate,
)
from app.schemas import ExtractionResponse
from tests.support.normalization import MONDAY, build_response, normalize_events, select_fields

DATE = CalendarDate(1, 3, 2027)


def test_events_beyond_100_are_dropped_and_counted():
    events = tuple(RawEvent(f"Talk {index}", DATE) for index in range(103))

    response = build_response(RawSchedule(events=events))

    assert response["events"][-1]["title"] == "Talk 99"
    assert response["dropped_event_count"] == 3


def test_only_exact_duplicates_are_removed():
    events = normalize_events(*(RawEvent("Lab", DATE, location=room) for room in ("A", "B", "A")))

    assert select_fields(events, "location") == ["A", "B"]


def test_class_with_week_numbers_replaces_its_copy_without_them():
    weekly_values = {"recurrence": RawRecurrence("WEEKLY", 1, (MONDAY,)), "start_time": RawTime(8)}

    events = normalize_events(
        RawEvent("物理_01", **weekly_values), RawEvent("物理", week_numbers=(1, 3), **weekly_values)
    )

    assert select_fields(events, "title", "week_numbers") == [("物理", [1, 3])]


@pytest.mark.parametrize("title", [None, " \n"])
def test_missing_title_is_flagged(title):
    events = normalize_events(RawEvent(title, DATE))

    assert select_fields(events, "title", "warnings") == [("", ["title_missing"])]


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        (" Team\n lunch\x00", "Team lunch"),
        ("a" * 200, "a" * 200),
        ("a" * 201, "a" * 199 + "…"),
        ("😀" * 101, "😀" * 99 + "…"),
    ],
)
def test_title_is_one_line_of_at_most_200_code_units(title, expected_title):
    assert select_fields(normalize_events(RawEvent(title, DATE)), "title") == [expected_title]


def test_notes_are_limited_to_4000_characters():
    [event] = normalize_events(RawEvent("Talk", DATE, notes="a" * 5000))

    assert len(event["notes"]) == 4000


def test_term_end_follows_the_term_start():
    schedule = RawSchedule(
        term_start_date=CalendarDate(6, 9, 2027), term_end_date=CalendarDate(14, 1)
    )

    response = build_response(schedule)

    assert (response["term_start_date"], response["term_end_date"]) == ("2027-09-06", "2028-01-14")


def test_covered_dates_keep_past_events_in_their_year():
    schedule = RawSchedule(
        events=(RawEvent("Shift", CalendarDate(2, 1)),),
        covered_dates=(CalendarDate(1, 1), CalendarDate(31, 1)),
    )

    response = build_response(schedule)

    assert response["covered_date_range"] == {"start_date": "2027-01-01", "end_date": "2027-01-31"}
    assert select_fields(response["events"], "date") == ["2027-01-02"]


def build_tuples(elements):
    return st.lists(elements, max_size=4).map(tuple)


numbers = st.integers(0, 13) | st.integers(-1, 32) | st.integers(1890, 2210) | st.integers()
optional_numbers = st.none() | numbers
texts = st.text(st.characters(), max_size=4) | st.sampled_from(["1", "2", "N", "UTC", "²"])
printed_dates = st.builds(
    CalendarDate, numbers, optional_numbers, optional_numbers, optional_numbers
) | st.builds(NumericDate, numbers, numbers, optional_numbers, optional_numbers)
raw_dates = (
    printed_dates
    | st.builds(WeekdayDate, numbers, optional_numbers, st.none() | printed_dates)
    | st.builds(RelativeDate, numbers, st.none() | printed_dates)
)
optional_dates = st.none() | raw_dates
raw_times = st.builds(RawTime, numbers, numbers)
recurrences = st.builds(
    RawRecurrence, interval=numbers, weekdays=build_tuples(numbers), until_date=optional_dates
)
raw_events = st.builds(
    RawEvent,
    title=st.none() | texts,
    date=optional_dates,
    end_date=optional_dates,
    start_time=st.none() | raw_times,
    end_time=st.none() | raw_times,
    time_zone=st.none() | texts,
    notes=st.none() | texts,
    recurrence=st.none() | recurrences,
    week_numbers=build_tuples(numbers),
    slot_codes=build_tuples(texts),
)
raw_schedules = st.builds(
    RawSchedule,
    events=build_tuples(raw_events),
    year=optional_numbers,
    term_start_date=optional_dates,
    term_end_date=optional_dates,
    covered_dates=st.none() | st.tuples(raw_dates, raw_dates),
    slot_definitions=build_tuples(st.builds(SlotDefinition, texts, raw_times, raw_times)),
    participant_names=build_tuples(texts),
)


@settings(derandomize=True, deadline=None, max_examples=150)
@given(raw_schedules, st.dates(), st.none() | texts)
def test_any_schedule_gives_a_valid_response(schedule, capture_date, locale):
    response = normalize_schedule(schedule, capture_date=capture_date, locale=locale, model_used="")

    assert ExtractionResponse.model_validate_json(response.model_dump_json()) == response
