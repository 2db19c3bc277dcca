import pytest

from tests.support.line_events import extract_text_events, summarize_events
from tests.support.normalization import select_fields


def test_day_code_gives_one_weekly_event_for_each_weekday():
    events = extract_text_events("CS 101 MWF 10:00-10:50 Hall A")

    assert select_fields(events, "date", "recurrence", "title", "location") == [
        ("2027-01-11", "FREQ=WEEKLY", "CS 101", "Hall A"),
        ("2027-01-13", "FREQ=WEEKLY", "CS 101", "Hall A"),
        ("2027-01-15", "FREQ=WEEKLY", "CS 101", "Hall A"),
    ]


def test_periods_and_week_numbers_are_returned_for_the_app_to_resolve():
    events = extract_text_events("物理 周一 第1-2节 1-7周(单)")

    assert select_fields(events, "title", "slot_codes", "week_numbers") == [
        ("物理", ["1", "2"], [1, 3, 5, 7])
    ]


@pytest.mark.parametrize(
    ("text", "date", "recurrence"),
    [
        ("Pottery every Tuesday 7pm until 30 March", "2027-01-12", "FREQ=WEEKLY;UNTIL=20270330"),
        ("Pottery Tue 7pm, 2 Feb - 30 Mar", "2027-02-02", "FREQ=WEEKLY;UNTIL=20270330"),
        ("Pottery 2 Feb - 30 Mar Tue 7pm", "2027-02-02", "FREQ=WEEKLY;UNTIL=20270330"),
        (
            "Choir fortnightly on Thursdays 7pm, starting 21 Jan",
            "2027-01-21",
            "FREQ=WEEKLY;INTERVAL=2",
        ),
        ("Medicine daily at 8am until Jan 20", "2027-01-09", "FREQ=DAILY;UNTIL=20270120"),
        ("Test Tue 7pm 2 Feb - 2 Feb", "2027-02-02", None),
        ("Dentist Tuesday 3pm", "2027-01-12", None),
        ("Book club first Monday of every month 7pm", "2027-02-01", None),
    ],
)
def test_wording_decides_first_date_and_recurrence(text, date, recurrence):
    assert select_fields(extract_text_events(text), "date", "recurrence") == [(date, recurrence)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Piano 20 Jan 4:30pm for 45 minutes", "2027-01-20 16:30-17:15 Piano"),
        ("Piano 20 Jan 4pm (1.5 hours)", "2027-01-20 16:00-17:30 Piano"),
        ("Workshop 12 & 13 March", "2027-03-12..2027-03-13 Workshop"),
        ("Recess Nov 24-26, Wed-Fri", "2027-11-24..2027-11-26 Recess"),
        ("Summit 3 Mar 9:00 - 5 Mar 17:00", "2027-03-03..2027-03-05 09:00-17:00 Summit"),
    ],
)
def test_event_end_follows_from_duration_or_range(text, expected):
    assert summarize_events(extract_text_events(text)) == [expected]
