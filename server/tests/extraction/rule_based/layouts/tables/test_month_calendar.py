import pytest

from app.extraction.rule_based.tokens.token_types import MonthToken
from tests.support.normalization import select_fields
from tests.support.tables import extract_table, extract_table_events

APRIL = MonthToken(0, 0, month=4, year=2027)
NUMBERS_IN_CELLS = """
    Mon | Tue           | Wed | Thu | Fri
    29  | 30//Book fair | 31  | 1   | 2
    5   | 6             | 7   | 8   | 9//Quiz 7pm
"""
NUMBERS_ABOVE_CELLS = """
    Mon | Tue       | Wed | Thu | Fri
    29  | 30        | 31  | 1   | 2
        | Book fair |     |     |
    5   | 6         | 7   | 8   | 9
        |           |     |     | Quiz 7pm
"""


@pytest.mark.parametrize("text", [NUMBERS_IN_CELLS, NUMBERS_ABOVE_CELLS])
def test_days_are_dated_from_the_month_of_the_heading(text):
    events = extract_table_events(text, month=APRIL)

    assert select_fields(events, "title", "date", "start_time", "warnings") == [
        ("Book fair", "2027-03-30", None, []),
        ("Quiz", "2027-04-09", "19:00", []),
    ]


def test_month_may_be_in_the_first_row():
    events = extract_table_events(f"April 2021 | < | < | < | <{NUMBERS_IN_CELLS}")

    assert select_fields(events, "date") == ["2021-03-30", "2021-04-09"]


def test_row_of_events_that_start_with_times_is_not_a_week():
    text = NUMBERS_ABOVE_CELLS.replace("Book fair", "10 am Book fair")

    events = extract_table_events(text, month=APRIL)

    assert select_fields(events, "date", "start_time")[0] == ("2027-03-30", "10:00")


def test_calendar_of_shift_codes_gives_slot_codes():
    text = NUMBERS_IN_CELLS.replace("Book fair", "N").replace("Quiz 7pm", "OFF")

    events = extract_table_events(text, month=APRIL)

    assert select_fields(events, "slot_codes") == [["N"], ["OFF"]]


def test_year_planner_gives_only_its_dated_remarks():
    rows = [
        " | ".join([f"星期{name}", *map(str, range(first_day, 32, 7))])
        for first_day, name in enumerate("一二三四五六日", 1)
    ]

    events = extract_table_events("\n".join([*rows, "备注 | 3月1日 开学//3月26日 运动会"]))

    assert select_fields(events, "title", "date") == [
        ("开学", "2027-03-01"),
        ("运动会", "2027-03-26"),
    ]


TWO_MONTHS = """
    Mon   | Tue     | Wed | Thu | Fri
    22    | 23      | 24  | 25  | 26
          | Sowing  |     |     |
          | Weeding |     |     |
    1-Mar | 2       | 3   | 4   | 5
"""


def test_each_row_below_a_day_number_is_an_event():
    assert select_fields(extract_table_events(TWO_MONTHS), "title") == ["Sowing", "Weeding"]


def test_month_beside_a_day_number_dates_the_calendar():
    response = extract_table(TWO_MONTHS)

    assert response["covered_date_range"] == {"start_date": "2027-02-22", "end_date": "2027-03-05"}
