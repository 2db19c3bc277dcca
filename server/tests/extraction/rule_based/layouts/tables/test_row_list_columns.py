import pytest

from tests.support.normalization import select_fields
from tests.support.tables import extract_table_events


@pytest.mark.parametrize(
    "text",
    [
        "exam_date | start_time | end_time | id | exam_name | room_no\n"
        "15 March | 900 | 1030 | ab | Biology | 12",
        "ExamDate | StartTime | EndTime | Id | ExamName | RoomNo\n"
        "15 March | 9:00 | 10:30 | ab | Biology | 12",
        "Date | Time | | Class | Branch\n15 March | 9:00 | 90 min | Biology | 12",
        "Date (Mondays, 9:00-10:30) | Name | Talk | Room\n15 March | Ann Lee | Biology | 12",
        "日期 | 時間 | 講者 | 講題 | 場地\n3月15日 | 09 : 00//10 : 30 | Ann | Biology | 12",
    ],
)
def test_variants_of_a_header_give_the_same_event(text):
    events = extract_table_events(text)

    assert select_fields(events, "title", "date", "start_time", "end_time", "location") == [
        ("Biology", "2027-03-15", "09:00", "10:30", "12")
    ]


def test_column_of_one_repeated_value_is_not_the_title():
    events = extract_table_events("""
        Autumn set | Soil  | 15 March
        Autumn set | Water | 16 March
        Autumn set | Air   | 17 March
        Autumn set | Light | 18 March
    """)

    assert select_fields(events, "title") == ["Soil", "Water", "Air", "Light"]


def test_assignments_are_dated_by_their_deadline():
    events = extract_table_events("""
        Task  | Release date | Due date
        Essay | 1 March      | 15 March
    """)

    assert select_fields(events, "date", "notes") == [("2027-03-15", "Release date: 1 March")]


def test_heading_precedes_the_name_in_a_rotation():
    events = extract_table_events("Date | Presenter\n15 March | Ann Lee", heading="Book club rota")

    assert select_fields(events, "title") == ["Book club: Ann Lee"]


def test_heading_titles_a_booked_row_whose_topic_is_blank():
    text = """
        Date     | Time | Room | Topic
        15 March | 7pm  | Loft | Act one
        22 March | 7pm  | Barn |
    """

    events = extract_table_events(text, heading="Practice schedule")

    assert select_fields(events, "title", "location") == [("Act one", "Loft"), ("Practice", "Barn")]


def test_each_department_column_holds_its_own_events():
    events = extract_table_events("Date | Time | BIO | GEO\n15 March | 9:00 | Genetics | Glaciers")

    assert select_fields(events, "title", "notes") == [("Genetics", "BIO"), ("Glaciers", "GEO")]


def test_year_in_a_header_applies_to_its_dates():
    events = extract_table_events("Event | Fall 2027 | Spring 2028\nEnrolment | 6 Sep | 10 Apr")

    assert select_fields(events, "date") == ["2027-09-06", "2028-04-10"]


def test_part_of_the_day_decides_between_am_and_pm():
    events = extract_table_events("日期 | 时段 | 时间 | 内容\n3月15日 | 晚上 | 8:00-9:00 | 观星")

    assert select_fields(events, "start_time", "end_time") == [("20:00", "21:00")]


def test_month_begins_where_day_numbers_restart_above_its_label():
    events = extract_table_events("""
        Month | Date | Event
        March | 20   | Sowing
              | 3    | Weeding
        April | 17   | Thinning
    """)

    assert select_fields(events, "date") == ["2027-03-20", "2027-04-03", "2027-04-17"]


def test_short_row_shares_the_first_cells_of_the_row_above():
    events = extract_table_events("""
        Date     | Time  | Topic | Room
        15 March | 9:00  | Soil  | A1
        11:00    | Water | A2    |
    """)

    assert select_fields(events, "title", "date", "start_time", "location") == [
        ("Soil", "2027-03-15", "09:00", "A1"),
        ("Water", "2027-03-15", "11:00", "A2"),
    ]


def test_cells_anywhere_below_a_merged_header_are_one_column():
    events = extract_table_events("""
        Event   | Date     | <
        Sowing  | 15 March |
        Weeding |          | 22 March
    """)

    assert select_fields(events, "date") == ["2027-03-15", "2027-03-22"]


def test_time_is_removed_from_a_title_that_spans_the_row():
    events = extract_table_events("Time | Topic\n9:00-10:00 | Soil\nPrize draw 10:00-10:15 | <")

    assert select_fields(events, "title") == ["Soil", "Prize draw"]


def test_course_with_a_first_date_keeps_its_weeks_and_its_room():
    events = extract_table_events("""
        课程名称 | 校区 | 开课日期   | 时间地点
        植物学   | 东区 | 2027-03-01 | 1-3周 星期一 1-2节 B204
    """)

    assert select_fields(events, "date", "week_numbers", "location") == [
        ("2027-03-01", [1, 2, 3], "东区 B204")
    ]


def test_part_of_the_day_without_a_time_is_a_slot_code():
    events = extract_table_events("Date | Session | Paper\n15 March | FN | Botany")

    assert select_fields(events, "slot_codes") == [["FN"]]


def test_programme_that_opens_with_check_in_does_not_repeat():
    events = extract_table_events("Event | Time\nCheck-in opens | Friday 5pm\nQuiz | Friday 7pm")

    assert select_fields(events, "recurrence") == [None, None]


def test_row_with_its_date_and_title_swapped_is_kept():
    events = extract_table_events("Date | Topic\n15 March | Soil\nWater | 22 March")

    assert select_fields(events, "title", "date") == [
        ("Soil", "2027-03-15"),
        ("Water", "2027-03-22"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "Month | Day | Topic\nMarch | 1 | Soil\n | 15 | Water\nApril | 5 | Air",
        "March | 1 | Soil\nMarch | 15 | Water\nApril | 5 | Air",
        "Date | Topic\n3-1 | Soil\n3-15 | Water\n4-5 | Air",
        "时间 | 内容\n3.1-3.7 | Soil\n3.15-3.21 | Water\n4.5-4.11 | Air",
    ],
)
def test_column_decides_that_its_numbers_are_dates(text):
    events = extract_table_events(text)

    assert select_fields(events, "date") == ["2027-03-01", "2027-03-15", "2027-04-05"]


@pytest.mark.parametrize("header", ["📍 Room", "会场 Room"])
def test_header_may_have_an_icon_or_two_languages(header):
    events = extract_table_events(f"Date | Topic | {header}\n15 March | Soil | 12")

    assert select_fields(events, "location") == ["12"]


def test_end_of_term_exam_is_not_the_end_of_a_range():
    events = extract_table_events("Course | Mid Term | End Term\nBotany | 15 March | 17 May")

    assert select_fields(events, "date", "end_date") == [("2027-03-15", None), ("2027-05-17", None)]


@pytest.mark.parametrize(
    "text",
    [
        "Date | Event\n15 March | Sowing\n | Weeding",
        "Date | Paper | Room\n15 March | Sowing | 12\n | Weeding | 14",
    ],
)
def test_undated_event_is_on_the_day_of_the_row_above(text):
    assert select_fields(extract_table_events(text), "date") == ["2027-03-15", "2027-03-15"]
