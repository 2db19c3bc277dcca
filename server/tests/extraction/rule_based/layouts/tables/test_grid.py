import pytest

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.timing import Timing
from tests.support.normalization import select_fields
from tests.support.tables import build_table, extract_table_events

FIELDS = ("title", "date", "start_time", "end_time")


@pytest.mark.parametrize(
    "text",
    [
        "Time | Mon | Tue\n9:00-10:00 | Art | Free\n10:00-11:00 | - | Music",
        "Day | 9:00-10:00 | 10:00-11:00\nMon | Art | -\nTue | Free | Music",
        "Mon | Tue | Time\nArt | | 9:00-10:00\n | Music | 10:00-11:00",
        "Mon | Tue\n9:00-10:00 | Art |\n10:00-11:00 | | Music",
        "Time | M | T\n9-10 | Art |\n10-11 | | Music",
        "时间 | 星 期 一 | 星//期//二\n9:00//10:00 | Art |\n10:00//11:00 | | Music",
        "Time | Mon | Tue\n9am | Art |\n10am | | Music",
    ],
)
def test_cells_take_their_day_and_time_from_the_axes(text):
    assert select_fields(extract_table_events(text), *FIELDS, "recurrence") == [
        ("Art", "2027-01-11", "09:00", "10:00", "FREQ=WEEKLY"),
        ("Music", "2027-01-12", "10:00", "11:00", "FREQ=WEEKLY"),
    ]


@pytest.mark.parametrize("second_cell", ["Art", "ART", ":", '"'])
def test_adjacent_periods_of_one_class_are_one_event(second_cell):
    events = extract_table_events(f"""
        Time        | Mon           | Tue
        9:00-9:45   | Art           |
        9:55-10:40  | {second_cell} |
        14:00-14:45 | Art           |
    """)

    assert select_fields(events, "start_time", "end_time") == [
        ("09:00", "10:40"),
        ("14:00", "14:45"),
    ]


def test_cell_merged_across_days_occurs_on_each():
    events = extract_table_events("Time | Mon | Tue\n9:00-9:15 | Assembly | <")

    assert select_fields(events, "date") == ["2027-01-11", "2027-01-12"]


def test_time_in_a_cell_overrides_the_axis_and_takes_its_half_of_the_day():
    events = extract_table_events("Time | Mon | Tue\n20:00-22:00 | Choir//8:15-9:30 |")

    assert select_fields(events, *FIELDS) == [("Choir", "2027-01-11", "20:15", "21:30")]


def test_ascending_axis_settles_am_and_pm():
    events = extract_table_events("""
        Day | 11:00-12:00 | 1:00-2:00 | 2:00-3:00
        Mon | Art         | Music     | Drama
        Tue |             |           |
    """)

    assert select_fields(events, "start_time", "warnings") == [
        ("11:00", ["date_inferred"]),
        ("13:00", ["date_inferred"]),
        ("14:00", ["date_inferred"]),
    ]


def test_block_may_start_in_the_unlabelled_half_of_an_hour():
    events = extract_table_events("""
        Time  | Mon | Tue
        9:00  |     |
        :     | Art |
        10:00 | :   |
        :     | :   |
    """)

    assert select_fields(events, "start_time", "end_time") == [("09:30", "11:00")]


@pytest.mark.parametrize("cells", ["Lunch | < | < | < | <", "L | U | N | C | H"])
def test_break_is_not_an_event(cells):
    events = extract_table_events(f"""
        Time        | Mon | Tue | Wed | Thu | Fri
        11:00-12:00 | Art |     |     |     |
        12:00-13:00 | {cells}
    """)

    assert select_fields(events, "title") == ["Art"]


def test_unlabelled_rows_add_the_teacher_and_room():
    events = extract_table_events("""
        Time       | Mon     | Tue
        9:00-10:00 | Maths   |
                   | Mr Hale |
                   | Room 4  |
    """)

    assert select_fields(events, "title", "location", "notes") == [("Maths", "Room 4", "Mr Hale")]


def test_periods_without_times_become_slot_codes():
    events = extract_table_events("""
        时段 | 节次 | 一   | 二 | 三 | 四 | 五
        上午 | 1    | 语文 |    |    |    |
        :    | 2    | 语文 |    |    |    | 数学
    """)

    assert select_fields(events, "title", "date", "slot_codes") == [
        ("语文", "2027-01-11", ["1", "2"]),
        ("数学", "2027-01-15", ["2"]),
    ]


def test_cell_with_two_week_ranges_holds_two_classes():
    events = extract_table_events("""
        节次    | 周一                                           | 周二
        第1-2节 | 线性代数//1-2周//教1-105//概率论//3-4周//教1-106 |
    """)

    assert select_fields(events, "title", "week_numbers", "location") == [
        ("线性代数", [1, 2], "教1-105"),
        ("概率论", [3, 4], "教1-106"),
    ]


def test_cell_with_two_times_holds_two_events():
    events = extract_table_events("Monday | Tuesday\n6-7pm//Pilates//7:15-8pm//Boxing |")

    assert select_fields(events, "title", "start_time") == [
        ("Pilates", "18:00"),
        ("Boxing", "19:15"),
    ]


def test_row_label_titles_cells_that_hold_only_times():
    events = extract_table_events("Activity | Mon | Tue\nLane swim | | 6:30-8am")

    assert select_fields(events, *FIELDS) == [("Lane swim", "2027-01-12", "06:30", "08:00")]


@pytest.mark.parametrize(
    "text",
    [
        "Week of | Monday | Wednesday\nJan 18 | | Pointers",
        "Monday | Wednesday\n- | 1/20: Pointers",
        "Time | Mon 18 Jan | Wed 20 Jan\n9:00 | | Pointers",
        "Time | Mon | Wed\n: | 18 Jan | 20 Jan\n9:00 | | Pointers",
        "节次 | 周一 01-18 | 周三 01-20\n9:00 | | Pointers",
        "Week of 18 Jan | Mon | Wed\n9:00 | | Pointers",
    ],
)
def test_dated_grid_does_not_repeat(text):
    events = extract_table_events(text)

    assert select_fields(events, "title", "date", "recurrence") == [
        ("Pointers", "2027-01-20", None)
    ]


@pytest.mark.parametrize("header", ["Mon | Tue", "Day 1 | Day 2"])
def test_date_range_in_the_heading_dates_the_columns(header):
    day_timing = Timing(date=CalendarDate(15, 2, 2027), end_date=CalendarDate(16, 2, 2027))

    events = extract_table_events(f"Time | {header}\n9:00 | | Trees", day_timing=day_timing)

    assert select_fields(events, "date", "recurrence") == [("2027-02-16", None)]


def test_timetable_below_its_issue_date_repeats():
    day_timing = Timing(date=CalendarDate(16, 12, 2026))

    events = extract_table_events("Time | Mon | Tue\n9:00 | Art |", day_timing=day_timing)

    assert select_fields(events, "date", "recurrence") == [("2027-01-11", "FREQ=WEEKLY")]


def test_timetable_below_a_monday_starts_in_that_week():
    day_timing = Timing(date=CalendarDate(18, 1, 2027))

    events = extract_table_events("Time | Mon | Tue\n9:00 | | Art", day_timing=day_timing)

    assert select_fields(events, "date") == ["2027-01-19"]


@pytest.mark.parametrize("misread_header", ["Wcdnesdav", ""])
def test_misread_day_follows_from_its_neighbors(misread_header):
    events = extract_table_events(f"Time | Mon | Tue | {misread_header} | Thu\n9:00 | | | Art |")

    assert select_fields(events, "date") == ["2027-01-13"]


def test_programme_of_one_occasion_does_not_repeat():
    events = extract_table_events("Time | Sat | Sun\n9:00 | Hacking | Closing ceremony")

    assert select_fields(events, "recurrence") == [None, None]


@pytest.mark.parametrize(
    ("previous_text", "text"),
    [
        ("Time | Mon | Tue\n9:00-10:00 | Art | Gym", "10:00-11:00 | | Music"),
        ("Day | 9:00-10:00 | 10:00-11:00\nMon | Art | Gym", "Tue | | Music\nWed | - | -"),
    ],
)
def test_grid_continues_across_pages(previous_text, text):
    events = extract_table_events(text, previous_table=build_table(previous_text))

    assert select_fields(events, *FIELDS) == [("Music", "2027-01-12", "10:00", "11:00")]
