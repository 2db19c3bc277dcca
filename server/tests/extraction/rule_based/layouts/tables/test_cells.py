import pytest

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.timing import Timing
from tests.support.normalization import select_fields
from tests.support.tables import extract_table, extract_table_events

DAY_TIMING = Timing(date=CalendarDate(15, 3, 2027))


@pytest.mark.parametrize(
    ("cell_text", "expected_title"),
    [
        ("History of//modern science", "History of modern science"),
        ("The Old Regime//Read: Doyle", "The Old Regime"),
        ("Mechanics//(RK)", "Mechanics"),
        ("数据结构//李明(讲师)", "数据结构"),
        ("MATH 210-002//Lecture", "MATH 210-002"),
        ("语 文", "语文"),
        ("Black Friday briefing", "Black Friday briefing"),
    ],
)
def test_title_ends_where_the_details_start(cell_text, expected_title):
    events = extract_table_events(f"Time | Mon | Tue\n9:00-10:00 | {cell_text} |")

    assert select_fields(events, "title") == [expected_title]


@pytest.mark.parametrize(
    "text",
    [
        "Time | Hall A | Hall B\n10:00-10:50 | Bees | Bread\n11:00-11:50 | Seeds | :",
        "Room | 10:00-10:50 | 11:00-11:50\nHall A | Bees | Seeds\nHall B | Bread | <",
    ],
)
def test_session_merged_across_times_is_one_event(text):
    events = extract_table_events(text, day_timing=DAY_TIMING)

    assert select_fields(events, "title", "start_time", "end_time", "location") == [
        ("Bees", "10:00", "10:50", "Hall A"),
        ("Bread", "10:00", "11:50", "Hall B"),
        ("Seeds", "11:00", "11:50", "Hall A"),
    ]


def test_equal_classes_of_different_groups_stay_apart():
    events = extract_table_events("""
        Day | Group | 9:00-10:00 | 10:00-11:00
        Mon | A     | Maths      |
        :   | B     |            | Maths
        Tue | A     |            |
    """)

    assert select_fields(events, "start_time", "end_time") == [
        ("09:00", "10:00"),
        ("10:00", "11:00"),
    ]


def test_length_beside_a_subject_gives_its_end():
    events = extract_table_events("""
        Date  | 9.00am  | <      | 1.30pm  | <
        :     | Subject | Length | Subject | Length
        8 Feb | English | 1h 45m |         |
        9 Feb |         |        | French  | 45m
    """)

    assert select_fields(events, "title", "start_time", "end_time") == [
        ("English", "09:00", "10:45"),
        ("French", "13:30", "14:15"),
    ]


def test_lines_of_times_pair_with_lines_of_titles():
    events = extract_table_events(
        "Date | Time | Event\nFeb 6 | 9:00-10:00//11:00-12:00 | Heats//Finals"
    )

    assert select_fields(events, "title", "start_time") == [("Heats", "09:00"), ("Finals", "11:00")]


def test_weekday_above_its_day_number_is_one_date():
    events = extract_table_events("Mon | 9am - 5pm\n18 | Cashier\nTue//19 | 1pm - 9pm//Stocking")

    assert select_fields(events, "title", "date", "start_time") == [
        ("Cashier", "2027-01-18", "09:00"),
        ("Stocking", "2027-01-19", "13:00"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "Event | Date | Description\nLecture 1 | 16 March | Trees",
        "Activity | Date | Module\nCOM1001/L1 | 16 March | Trees",
        "时间 | 内容\n3.16 | Trees",
    ],
)
def test_content_corrects_a_misleading_header(text):
    assert select_fields(extract_table_events(text), "title", "date") == [("Trees", "2027-03-16")]


def test_code_in_a_shift_column_is_a_slot_code():
    events = extract_table_events("Date | Shift\n18 January | P2")

    assert select_fields(events, "title", "slot_codes") == [("P2", ["P2"])]


def test_rows_beyond_400_are_reported_as_unread():
    rows = [f"15 March | Talk about topic {index}" for index in range(400)]

    assert extract_table("\n".join(["Date | Title", *rows]))["is_truncated"] is True


def test_ticks_under_day_codes_give_the_weekdays():
    events = extract_table_events("Course | Time | M | T | W | R | F\nAlgebra | 8:00 | | X | | X |")

    assert select_fields(events, "date") == ["2027-01-12", "2027-01-14"]
