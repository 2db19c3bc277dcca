import pytest

from app.extraction.llm.merging import merge_schedules
from app.extraction.raw_schedule import CalendarDate, RawEvent, RawSchedule

DAY_SHIFT = RawEvent("Day")
NIGHT_SHIFT = RawEvent("Night")


def test_value_stated_once_comes_from_the_first_schedule_that_has_it():
    schedules = [RawSchedule(), RawSchedule(year=2027), RawSchedule(year=2028)]

    assert merge_schedules(schedules, None).year == 2027


def test_covered_dates_span_all_schedules():
    schedules = [
        RawSchedule(covered_dates=(CalendarDate(1, 5), CalendarDate(15, 5))),
        RawSchedule(covered_dates=(CalendarDate(16, 5), CalendarDate(31, 5))),
        RawSchedule(),
    ]

    covered_dates = merge_schedules(schedules, None).covered_dates

    assert covered_dates == (CalendarDate(1, 5), CalendarDate(31, 5))


def test_one_truncated_schedule_truncates_the_result():
    assert merge_schedules([RawSchedule(), RawSchedule(is_truncated=True)], None).is_truncated


def test_events_from_a_roster_page_without_the_participant_are_removed():
    schedules = [
        RawSchedule((DAY_SHIFT,), participant_names=("Ann Lee",)),
        RawSchedule((NIGHT_SHIFT,), participant_names=("Anna Lee",)),
    ]

    assert merge_schedules(schedules, "LEE, Anna").events == (NIGHT_SHIFT,)


@pytest.mark.parametrize(("name", "expected"), [("Ann Lee", (DAY_SHIFT,)), ("Bo Chen", ())])
def test_events_from_a_page_without_names_require_a_match_on_another_page(name, expected):
    schedules = [RawSchedule(participant_names=("Ann Lee", "Li Na")), RawSchedule((DAY_SHIFT,))]

    assert merge_schedules(schedules, name).events == expected


@pytest.mark.parametrize(
    ("listed_name", "requested_name", "expected"),
    [("王　芳", "王芳", (DAY_SHIFT,)), ("O'Neil", "ONEIL", (DAY_SHIFT,)), ("王芳", "芳王", ())],
)
def test_names_match_across_spacing_and_punctuation(listed_name, requested_name, expected):
    schedule = RawSchedule((DAY_SHIFT,), participant_names=(listed_name, "Li Na"))

    assert merge_schedules([schedule], requested_name).events == expected
