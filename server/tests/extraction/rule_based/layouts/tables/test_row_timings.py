import pytest

from tests.support.line_events import summarize_events
from tests.support.tables import extract_table_events


@pytest.mark.parametrize(
    ("header", "times", "expected"),
    [
        ("Reporting time | Test time", "8:40 | 9:00-11:00", "2027-05-04 09:00-11:00 Botany"),
        ("Reporting time | Exam time", "8:40 | 9:00", "2027-05-04 09:00 Botany"),
        ("Doors | Show", "19:00 | 20:00", "2027-05-04 20:00 Botany"),
        ("Doors open | Doors close", "19:00 | 22:00", "2027-05-04 19:00-22:00 Botany"),
        ("Call time | Start time", "8:40 | 9:00", "2027-05-04 09:00 Botany"),
        ("入场时间 | 考试时间", "8:40 | 9:00-11:00", "2027-05-04 09:00-11:00 Botany"),
        ("Reporting time | Dismissal time", "8:40 | 15:00", "2027-05-04 08:40 Botany"),
        ("Reporting time", "8:40", "2027-05-04 08:40 Botany"),
    ],
)
def test_reporting_time_is_the_start_only_without_another_start(header, times, expected):
    events = extract_table_events(f"Date | {header} | Subject\n4 May | {times} | Botany")

    assert summarize_events(events) == [expected]


@pytest.mark.parametrize(
    ("date_cell", "expected"),
    [
        ("Fri, 12//Mar 27", ["2027-03-12 Soil Survey"]),
        ("Mar 12//Mar 27", ["2027-03-12 Soil", "2027-03-27 Survey"]),
    ],
)
def test_row_is_split_only_if_each_line_has_its_own_date(date_cell, expected):
    events = extract_table_events(f"Date | Topic\n{date_cell} | Soil//Survey")

    assert summarize_events(events) == expected
