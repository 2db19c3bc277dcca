import pytest

from tests.support.line_events import extract_text, extract_text_events, summarize_events
from tests.support.normalization import select_fields


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("Term: 11 January to 30 April 2027", ("2027-01-11", "2027-04-30")),
        ("Classes begin Jan 18\nLast day of classes April 30", ("2027-01-18", "2027-04-30")),
        ("Week 1 starts 1 March", ("2027-03-01", None)),
        ("开学日期：2027年3月1日", ("2027-03-01", None)),
        ("Half term: 15-19 February", (None, None)),
    ],
)
def test_term_dates_are_read(statement, expected):
    response = extract_text(f"{statement}\nCS 101 Mondays 10:00-10:50")

    assert (response["term_start_date"], response["term_end_date"]) == expected


def test_term_caption_of_timetable_is_not_an_event():
    events = extract_text_events("Term: 18 January to 30 April", "CS 101 Mondays 10:00")

    assert summarize_events(events) == ["2027-01-18 10:00 CS 101"]


def test_break_does_not_bound_series_below_it():
    events = extract_text_events("Spring break: 8-12 March", "CS 101 Mondays 10:00")

    assert summarize_events(events) == [
        "2027-03-08..2027-03-12 Spring break",
        "2027-01-11 10:00 CS 101",
    ]


@pytest.mark.parametrize(
    "legend",
    [
        "第1节 08:00-08:45\n第2节 08:55-09:40",
        "1: 08:00-08:45 2: 08:55-09:40",
        "Period 1 8:00-8:45, Period 2 8:55-9:40",
        "第1-2节 08:00-09:40",
    ],
)
def test_period_legend_gives_times(legend):
    events = extract_text_events(legend, "物理 周一 第1-2节")

    assert summarize_events(events) == ["2027-01-11 08:00-09:40 物理"]


def test_shift_legend_gives_times():
    events = extract_text_events(
        "Key: D = Day 07:00-19:00, N = Night 19:00-07:00", "Jan 11 D", "Jan 12 N"
    )

    assert summarize_events(events) == [
        "2027-01-11 07:00-19:00 Day",
        "2027-01-12 19:00-07:00 Night",
    ]


def test_shift_without_legend_keeps_its_code():
    events = extract_text_events("Jan 11 Early", "Jan 12 N")

    assert select_fields(events, "slot_codes") == [["Early"], ["N"]]


def test_year_of_each_heading_applies_to_its_dates():
    events = extract_text_events(
        "Fall 2028", "Sep 5 Welcome", "Jan 4 Grades", "Spring 2030", "Mar 4 Fair"
    )

    assert select_fields(events, "date") == ["2028-09-05", "2029-01-04", "2030-03-04"]


@pytest.mark.parametrize(
    "heading", ["# Class of 2031", "# Room 2019", "# © 2020 Acme", "# Windows 2000 retrospective"]
)
def test_other_number_in_heading_is_not_year(heading):
    assert select_fields(extract_text_events(heading, "Fair 4 March"), "date") == ["2027-03-04"]


def test_month_in_citation_does_not_give_year():
    events = extract_text_events(
        "Reading list", "Lee, Rivers, Acme Press, May 2011", "Fair 4 March"
    )

    assert select_fields(events, "date") == ["2027-03-04"]


def test_month_heading_applies_to_day_numbers():
    events = extract_text_events("January", "18 Open day", "February", "15-19 Winter break")

    assert summarize_events(events) == [
        "2027-01-18 Open day",
        "2027-02-15..2027-02-19 Winter break",
    ]


def test_half_day_heading_applies_to_times():
    events = extract_text_events("3月20日 上午", "8:30 开幕式", "晚上", "8:00 交流")

    assert select_fields(events, "start_time") == ["08:30", "20:00"]


def test_zone_note_applies_to_all_events():
    events = extract_text_events(
        "4 March", "9am Keynote", "10am Panel", "All times are Pacific Time"
    )

    assert select_fields(events, "time_zone") == ["America/Los_Angeles", "America/Los_Angeles"]


def test_venue_applies_to_events_without_location():
    events = extract_text_events(
        "Venue: The Old Mill", "4 March", "9am Keynote", "10am Panel, Room 2"
    )

    assert select_fields(events, "location") == ["The Old Mill", "Room 2"]


def test_venue_is_found_among_other_labels_of_header_line():
    events = extract_text_events("Year: 2, Room No: D12", "Maths Mon 9-10am", "Art Tue 9-10am")

    assert select_fields(events, "location") == ["D12", "D12"]


def test_class_time_applies_to_dated_topics_in_place_of_series():
    events = extract_text_events(
        "Class time: Tuesdays 2-4pm",
        "Jan 12 Sets",
        "Jan 19 Maps",
        "Jan 26 No class",
        "Feb 2 Trees",
        "Feb 9 Heaps",
    )

    assert select_fields(events, "start_time") == ["14:00", "14:00", None, "14:00", "14:00"]


@pytest.mark.parametrize(
    "statement", ["Talks are Fridays at 3:30pm.", "We meet Fridays at 3:30pm."]
)
def test_series_time_applies_to_rows_below(statement):
    events = extract_text_events(
        statement, "", "Jan 22", "Title: Knots", "", "Jan 29", "Title: Maps"
    )

    assert summarize_events(events) == ["2027-01-22 15:30 Knots", "2027-01-29 15:30 Maps"]
