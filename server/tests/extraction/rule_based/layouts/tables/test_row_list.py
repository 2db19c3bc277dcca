from dataclasses import replace

import pytest

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.document import Table
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.parsing import parse_table
from app.extraction.rule_based.timing import Timing
from tests.support.normalization import select_fields
from tests.support.tables import build_table, extract_table_events

FIELDS = ("title", "date", "start_time")
DAY_TIMING = Timing(date=CalendarDate(15, 3, 2027))


@pytest.mark.parametrize(
    "text",
    [
        "Date | Time | Exam | Room\n15 March | 9:00-10:30 | Biology | Hall 2",
        "Venue | Paper | Date | Start | End\nHall 2 | Biology | 15 March | 9:00 | 10:30",
        "End | Paper | Date | Start | Room\n10:30 | Biology | 15 March | 9:00 | Hall 2",
        "Date | Time | Length | Paper | Room\n15 March | 9am | 1:30 | Biology | Hall 2",
        "Date | Start | Duration | Paper | Room\n15 March | 0900 | 1h 30m | Biology | Hall 2",
        "科目 | 考试时间 | 考场\nBiology | 2027-03-15 09:00-10:30 | Hall 2",
        "日期 | 时间 | 内容 | 地点\n3.15 | 9:00//10:30 | Biology | Hall 2",
        "Mon | 15 March | 9:00 | 10:30 | Biology | Hall 2",
        "Subject | Biology\nDate | 15 March\nStart | 9:00\nEnd | 10:30\nRoom | Hall 2",
    ],
)
def test_columns_are_known_by_header_or_content(text):
    assert select_fields(extract_table_events(text), *FIELDS, "end_time", "location") == [
        ("Biology", "2027-03-15", "09:00", "10:30", "Hall 2")
    ]


@pytest.mark.parametrize(
    "text",
    [
        "Date | Time | Topic\n15 March | 9:00 | Soil\n: | 11:00 | Water\n16 March | 9:00 | Air",
        "Date | Time | Topic\n15 March | 9:00 | Soil\n | 11:00 | Water\n16 March | 9:00 | Air",
        "Time | Topic\n15 March | <\n9:00 | Soil\n11:00 | Water\n16 March | <\n9:00 | Air",
        "15 March | Topic\n9:00 | Soil\n11:00 | Water\n16 March | Topic\n9:00 | Air",
        "15 March | < | 16 March | <\nTime | Topic | Time | Topic\n"
        "9:00 | Soil | 9:00 | Air\n11:00 | Water | |",
    ],
)
def test_day_is_carried_down(text):
    assert select_fields(extract_table_events(text), *FIELDS) == [
        ("Soil", "2027-03-15", "09:00"),
        ("Water", "2027-03-15", "11:00"),
        ("Air", "2027-03-16", "09:00"),
    ]


def test_merged_time_applies_to_each_row():
    events = extract_table_events("Time | Exam\n9:00 | Algebra\n: | Logic", day_timing=DAY_TIMING)

    assert select_fields(events, "title", "start_time") == [
        ("Algebra", "09:00"),
        ("Logic", "09:00"),
    ]


def test_header_is_carried_across_pages():
    previous_table = build_table("Date | Speaker | Title\n8 March | Mei Tan | Attention")

    events = extract_table_events("15 March | Raj Patel | Graphs", previous_table=previous_table)

    assert select_fields(events, "title", "notes") == [("Graphs", "Speaker: Raj Patel")]


def test_date_is_carried_across_pages():
    previous_table = build_table("Date | Time | Topic\n15 March | 9:00 | Soil")
    text = "Date | Time | Topic\n | 11:00 | Water\n16 March | 9:00 | Air"

    events = extract_table_events(text, previous_table=previous_table)

    assert select_fields(events, "date") == ["2027-03-15", "2027-03-16"]


def test_row_without_day_or_time_adds_to_the_notes():
    events = extract_table_events("Date | Topic\n15 March | Cells\n | Membranes")

    assert select_fields(events, "title", "notes") == [("Cells", "Membranes")]


def test_other_columns_give_no_date_or_time():
    events = extract_table_events("""
        Date     | Credits | Topic  | Due
        15 March | 4.00    | Ethics | 19 March 11:59pm
    """)

    assert select_fields(events, *FIELDS, "notes") == [
        ("Ethics", "2027-03-15", None, "Credits: 4.00\nDue: 19 March 11:59pm")
    ]


def test_course_list_gives_bounded_series():
    events = extract_table_events("""
        Course  | Title   | Days | Time     | Start Date   | End Date
        BIO 110 | Biology | MW   | 9-9:50am | Jan 11, 2027 | Apr 30, 2027
                |         | R    | 2-5pm    | Jan 11, 2027 | Apr 30, 2027
    """)

    assert select_fields(events, *FIELDS, "recurrence") == [
        ("BIO 110 Biology", "2027-01-11", "09:00", "FREQ=WEEKLY;UNTIL=20270430"),
        ("BIO 110 Biology", "2027-01-13", "09:00", "FREQ=WEEKLY;UNTIL=20270430"),
        ("BIO 110 Biology", "2027-01-14", "14:00", "FREQ=WEEKLY;UNTIL=20270430"),
    ]


def test_headers_give_bare_numbers_their_meaning():
    events = extract_table_events("课程名 | 星期 | 节次 | 周次\n物理 | 2 | 3-4 | 1-5单")

    assert select_fields(events, "date", "slot_codes", "week_numbers") == [
        ("2027-01-12", ["3", "4"], [1, 3, 5])
    ]


def test_cell_with_several_meetings_gives_an_event_for_each():
    events = extract_table_events("Class | Hours\nJudo | Mon 2-4pm, Thu 10-11am")

    assert select_fields(events, "date", "start_time") == [
        ("2027-01-11", "14:00"),
        ("2027-01-14", "10:00"),
    ]


def test_each_track_holds_its_own_events():
    text = "Time | Room 1 | Room 2\n9:00 | Welcome | <\n10:00 | Testing | Design"

    events = extract_table_events(text, day_timing=DAY_TIMING)

    assert select_fields(events, "title", "location") == [
        ("Welcome", None),
        ("Testing", "Room 1"),
        ("Design", "Room 2"),
    ]


@pytest.mark.parametrize(
    "text",
    ["Date | Home | Away\n15 March | Rovers | United", "15 March | Rovers | v | United"],
)
def test_fixture_is_titled_with_both_teams(text):
    assert select_fields(extract_table_events(text), "title") == ["Rovers vs United"]


def test_each_labelled_date_column_gives_an_event():
    events = extract_table_events("""
        Event         | Spring | Summer
        Classes begin | Jan 18 | Jun 7
        Classes end   | May 7  | Aug 6
    """)

    assert select_fields(events, "title", "date", "notes") == [
        ("Classes begin", "2027-01-18", "Spring"),
        ("Classes end", "2027-05-07", "Spring"),
        ("Classes begin", "2027-06-07", "Summer"),
        ("Classes end", "2027-08-06", "Summer"),
    ]


def test_month_column_completes_day_numbers():
    events = extract_table_events("Month | Date | Event\nMarch | 1 | Open day\n | 8-12 | Exams")

    assert select_fields(events, "date", "end_date") == [
        ("2027-03-01", None),
        ("2027-03-08", "2027-03-12"),
    ]


def test_heading_titles_rows_without_a_title():
    events = extract_table_events("Day | Time\nMonday | 06:30-07:30", heading="Training")

    assert select_fields(events, "title", "recurrence") == [("Training", "FREQ=WEEKLY")]


def test_zone_in_a_header_applies_to_its_times():
    events = extract_table_events("Time (ET) | Talk\n9:00 | Welcome", day_timing=DAY_TIMING)

    assert select_fields(events, "time_zone") == ["America/New_York"]


@pytest.mark.parametrize(
    ("row", "expected_warning"),
    [
        ("l6 Mrach | 9:00 | Water", "low_confidence"),
        ("16 March 2027 | 1O:3O | Water", "low_confidence"),
        ("16 March 2027 | 9;O0 | Water", "ambiguous_time"),
    ],
)
def test_illegible_day_or_time_is_flagged(row, expected_warning):
    events = extract_table_events(f"Date | Time | Topic\n15 March 2027 | 9:00 | Soil\n{row}")

    assert select_fields(events, "warnings") == [[], [expected_warning]]


def test_low_recognition_confidence_is_flagged():
    cells = build_table("Date | Topic\n15 March | Soil").cells
    table = Table(tuple(replace(cell, confidence=0.5) for cell in cells))

    [event] = parse_table(table, TableContext()).events

    assert event.warnings == ("low_confidence",)
