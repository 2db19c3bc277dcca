from dataclasses import replace

import pytest

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.document import Page, Rule, Rules
from app.extraction.rule_based.layouts.week_view.grid import convert_week_views
from app.extraction.rule_based.parsing import parse_document
from app.extraction.rule_based.readers.geometry.assembly import build_document
from tests.support.pages import LINE_HEIGHT, build_page, build_word

# One page unit is one minute.
ROW_HEIGHT = 60
COLUMN_WIDTH = 120
GRID_LEFT = 50
GRID_TOP = 120

HOURS = ("10 AM", "11 AM", "12 PM", "1 PM", "2 PM")
DAYS = ("Mon", "Tue", "Wed")


def build_lines(text, left, top):
    lines = text.split("\n")
    return [
        build_word(line, left, top + index * LINE_HEIGHT)
        for index, line in enumerate(lines)
        if line
    ]


def build_week_page(
    blocks, days=DAYS, labels=HOURS, has_labels_below_gridlines=False, stray_rules=()
):
    """Each block is (text, day position, top, bottom), measured from the first gridline."""
    words = [build_word("March 2027", GRID_LEFT, 20)]
    horizontal_rules, vertical_rules = list(stray_rules), []
    for index, day in enumerate(days):
        words += build_lines(day, GRID_LEFT + index * COLUMN_WIDTH + 50, 60)

    label_offset, gridline_start = (4, 0) if has_labels_below_gridlines else (-5, GRID_LEFT)
    for index, label in enumerate(labels):
        y = GRID_TOP + index * ROW_HEIGHT
        words += build_lines(label, 20, y + label_offset)
        horizontal_rules.append(Rule(y, gridline_start, GRID_LEFT + len(days) * COLUMN_WIDTH))

    for text, day_position, start, end in blocks:
        left = GRID_LEFT + day_position * COLUMN_WIDTH
        right, top, bottom = left + 58, GRID_TOP + start, GRID_TOP + end
        words += build_lines(text, left + 2, top + 2)
        horizontal_rules += [Rule(top, left, right), Rule(bottom, left, right)]
        vertical_rules += [Rule(left, top, bottom), Rule(right, top, bottom)]

    return Page(600, tuple(words), Rules(tuple(horizontal_rules), tuple(vertical_rules)))


def read_week(blocks, **options):
    return parse_page(build_week_page(blocks, **options))


def parse_page(page):
    return parse_document(build_document([page]), participant_name=None).events


def format_events(events):
    return [
        f"{format_time(event.start_time)}-{format_time(event.end_time)} {event.title}"
        for event in events
    ]


def format_time(time):
    return f"{time.hour}:{time.minute:02}" if time else ""


@pytest.mark.parametrize(
    ("top", "bottom", "expected"),
    [(0, 60, "10:00-11:00 Art"), (31, 117, "10:30-12:00 Art"), (189, 229, "13:10-13:50 Art")],
)
def test_block_is_timed_by_its_edges_to_five_minutes(top, bottom, expected):
    assert format_events(read_week([("Art", 0, top, bottom)])) == [expected]


@pytest.mark.parametrize(
    "labels",
    [
        ("10:00", "11:00", "12:00", "13:00", "14:00"),
        ("10", "11", "12", "1", "2"),
        ("10 AM", "11 AM", "12 PM", "7 PM", "2 PM"),
    ],
    ids=["24_hour", "bare_hours", "misread_label"],
)
def test_axis_labels_in_other_forms_give_the_same_times(labels):
    assert format_events(read_week([("Art", 0, 180, 225)], labels=labels)) == ["13:00-13:45 Art"]


def test_label_below_a_gridline_names_that_gridline():
    events = read_week([("Art", 0, 60, 90)], has_labels_below_gridlines=True)

    assert format_events(events) == ["11:00-11:30 Art"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Art\n1:05-1:55", "13:05-13:55 Art"), ("Art, 1:05pm", "13:05-14:00 Art")],
)
def test_printed_time_overrides_the_axis(text, expected):
    assert format_events(read_week([(text, 0, 180, 240)])) == [expected]


def test_consecutive_blocks_with_one_title_stay_separate():
    events = read_week([("Call", 0, 0, 29), ("Call", 0, 30, 59)])

    assert format_events(events) == ["10:00-10:30 Call", "10:30-11:00 Call"]


def test_overlapping_blocks_side_by_side_stay_separate():
    events = read_week([("Art", 0, 0, 90), ("Law", 0.5, 15, 45)])

    assert format_events(events) == ["10:00-11:30 Art", "10:15-10:45 Law"]


def test_banner_above_the_first_hour_has_no_time():
    events = read_week([("Birthday", 1, -30, -16)], days=("Mon 1", "Tue 2", "Wed 3"))

    assert format_events(events) == ["- Birthday"]


@pytest.mark.parametrize(
    "days",
    [
        ("Mon 1", "Tue 2", "Wed 3"),
        ("MON\n1", "TUE\n2", "WED\n3"),
        ("01\nMonday", "02\nTuesday", "03\nWednesday"),
        ("MON\n1", "TUE", "WED\n3"),
    ],
    ids=["one_line", "number_below", "number_above", "number_not_recognized"],
)
def test_block_takes_the_date_of_its_column(days):
    [event] = read_week([("Art", 1, 0, 60)], days=days)

    assert event.date == CalendarDate(day=2, month=3, year=2027, weekday=1)


def test_column_without_a_date_repeats_weekly():
    [event] = read_week([("Art\nRoom 12", 2, 0, 60)])

    assert (event.recurrence.weekdays, event.location) == ((2,), "Room 12")


def test_block_spans_the_class_periods_beside_it():
    labels = ("1\n08:00\n08:45", "2\n08:55\n09:40", "3\n10:00\n10:45", "4\n10:55\n11:40")

    events = read_week([("Art", 0, 120, 238)], labels=labels, has_labels_below_gridlines=True)

    assert format_events(events) == ["10:00-11:40 Art"]


def test_text_without_frame_or_printed_time_gets_a_warning():
    page = build_page("""
                Mon            Tue            Wed

        9am     Art            Law
                9am-10am       9am-11am

        10am                                  Yoga


        11am


        12pm
    """)

    warnings = {event.title: event.warnings for event in parse_page(page)}

    assert warnings == {"Art": (), "Law": (), "Yoga": ("low_confidence",)}


def test_table_with_a_row_for_each_hour_is_left_unchanged():
    page = build_page("""
        +=======+=====+=====+=====+
        |       | Mon | Tue | Wed |
        +=======+=====+=====+=====+
        | 09:00 | Art |     | Law |
        +=======+=====+=====+=====+
        | 10:00 | Art | Gym |     |
        +=======+=====+=====+=====+
        | 11:00 | Break           |
        +=======+=====+=====+=====+
        | 12:00 |     | Law |     |
        +=======+=====+=====+=====+
    """)
    document = build_document([page])

    assert convert_week_views(document).blocks == document.blocks


def test_table_cell_that_ends_between_two_hours_is_timed_by_its_position():
    page = build_page("""
        +=======+=====+=====+=====+
        |       | Mon | Tue | Wed |
        +=======+=====+=====+=====+
        | 09:00 | Art |     |     |
        +=======+     +=====+=====+
        | 10:00 +=====+     |     |
        +=======+=====+=====+=====+
        | 11:00 |     |     |     |
        +=======+=====+=====+=====+
        | 12:00 |     |     |     |
        +=======+=====+=====+=====+
    """)

    assert format_events(parse_page(page)) == ["9:00-10:30 Art"]


def test_gridline_between_the_text_lines_of_a_translucent_block_does_not_split_it():
    page = build_week_page([("Art", 0, 47, 150)])
    second_line = build_word("Room 2", GRID_LEFT + 2, GRID_TOP + 59)

    events = parse_page(replace(page, words=(*page.words, second_line)))

    assert format_events(events) == ["10:45-12:30 Art"]


def test_short_edge_above_the_text_is_not_the_top_of_its_block():
    stray_rule = Rule(GRID_TOP + 12, GRID_LEFT + 2, GRID_LEFT + 20)

    events = read_week([("\nArt", 0, 0, 45)], stray_rules=[stray_rule])

    assert format_events(events) == ["10:00-10:45 Art"]


def test_chinese_initials_without_the_undetected_monday_are_a_header():
    events = read_week([("Art", 0, 0, 45), ("Law", 2, 0, 45)], days=("", "二", "三", "四", "五"))

    assert format_events(events) == ["10:00-10:45 Art", "10:00-10:45 Law"]


def test_block_with_one_undetected_side_is_timed_by_its_edges():
    page = build_week_page([("Art", 0, 0, 45), ("Law", 2, 60, 105)])
    rules = replace(page.rules, vertical=page.rules.vertical[:-1])

    events = parse_page(replace(page, rules=rules))

    assert format_events(events) == ["10:00-10:45 Art", "11:00-11:45 Law"]
