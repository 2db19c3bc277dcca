from textwrap import dedent

import pytest

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.layouts.tables.shared.matrix import build_matrix
from app.extraction.rule_based.readers.text.reader import read_text


def read_blocks(text):
    """Return each line as its text, and each table as rows of cell texts."""
    return [
        block.text
        if isinstance(block, Line)
        else [[cell.text for cell in row] for row in build_matrix(block)]
        for block in read_text(text).blocks
    ]


@pytest.mark.parametrize(
    "text",
    [
        "| Day | Time | Class |\n|:-|--|-:|\n| Mon | | **Art club** |",
        "Day | Time | Class\n--- | --- | ---\nMon | | Art club",
        "│ Day │ Time │ Class │\n├──┼──┼──┤\n│ Mon │ │ Art club │",
        "| Day | Time | Class |\n|--|--|--|\nMon | | Art club |",
        "Day\t|\tTime\t|\tClass\nMon\t|\t|\tArt club",
        "Day\tTime\tClass\n\nMon\t\tArt club",
        'Day,Time,Class\r\nMon,,"Art club"',
        "sep=,\nDay,Time,Class\nMon,,Art club",
        "Day; Time; Class\nMon; ; Art club",
        "Day，Time，Class\nMon，，Art club",
        "Day   Time   Class\nMon          Art club",
    ],
)
def test_every_format_gives_the_same_table(text):
    assert read_blocks(text) == [[["Day", "Time", "Class"], ["Mon", "", "Art club"]]]


@pytest.mark.parametrize(
    "text",
    [
        "| Time | Class |\n| 9:00 | Art<br>Room 2 |",
        'Time\tClass\n9:00\t"Art\nRoom 2"',
    ],
)
def test_cell_keeps_its_line_break(text):
    assert read_blocks(text) == [[["Time", "Class"], ["9:00", "Art\nRoom 2"]]]


def test_lines_between_rules_are_one_row():
    text = dedent("""
        +-------+---------+
        | Time  | Class   |
        +=======+=========+
        | 9:00  | Life    |
        |       | drawing |
        +-------+---------+
        | 11:00 | Music   |
        +-------+---------+
    """)

    assert read_blocks(text) == [[["Time", "Class"], ["9:00", "Life\ndrawing"], ["11:00", "Music"]]]


def test_alignment_counts_chinese_characters_as_two_columns():
    text = "      周一      周二\n8:00  高等数学  英语\n9:00            物理"

    assert read_blocks(text) == [
        [["", "周一", "周二"], ["8:00", "高等数学", "英语"], ["9:00", "", "物理"]]
    ]


def test_single_spaces_separate_cells_below_a_header_of_days():
    assert read_blocks("Name Mon Tue Wed\nAnn Lee D OFF N") == [
        [["Name", "Mon", "Tue", "Wed"], ["Ann Lee", "D", "OFF", "N"]]
    ]


def test_header_of_dates_may_have_spaces_after_its_commas():
    assert read_blocks("Name, 1/2, 2/2\nAmy, D, N") == [[["Name", "1/2", "2/2"], ["Amy", "D", "N"]]]


def test_padded_title_row_is_a_line():
    assert read_blocks("Spring term,\n,\nDay,Class\nMon,Art") == [
        "Spring term",
        [["Day", "Class"], ["Mon", "Art"]],
    ]


def test_header_after_a_blank_line_starts_another_table():
    assert read_blocks("Day\tShift\nMon\tN\n\nCode\tFrom\tTo\nN\t19:00\t07:00") == [
        [["Day", "Shift"], ["Mon", "N"]],
        [["Code", "From", "To"], ["N", "19:00", "07:00"]],
    ]


def test_ditto_mark_does_not_open_a_quoted_cell():
    assert read_blocks('9:00\tArt\tGym\n10:00\t"\tMusic') == [
        [["9:00", "Art", "Gym"], ["10:00", "Art", "Music"]]
    ]


@pytest.mark.parametrize(
    "lines",
    [
        ["Monday, March 1, 2027: Art", "Tuesday, March 2, 2027: Gym"],
        ["Math Mon 9:00; Chem Tue 14:00", "Art Wed 9:00; Gym Thu 14:00"],
        ["明天下午3点开会，请准时参加，谢谢", "后天上午9点培训，地点不变，谢谢"],
        ["Date:   3 March", "Time:   9am"],
        ["Friday | 8pm | The Blue Room"],
    ],
)
def test_prose_with_separators_stays_lines(lines):
    assert read_blocks("\n".join(lines)) == lines


def test_indentation_with_tabs_is_no_table():
    assert read_blocks("\t9:00 Art\n\t10:00 Gym") == ["9:00 Art", "10:00 Gym"]


@pytest.mark.parametrize(
    "lines",
    [
        ["The fair opens on Friday, March", "19, at the village green."],
        ["Save the date, March", "19, for our fair."],
        ["As ever, on Friday, March", "19, from noon, we hold a fair."],
        ["We sold 1,200 of 2,000 tickets", "for 3,500 of 4,000 seats"],
    ],
)
def test_wrapped_prose_with_commas_stays_lines(lines):
    assert read_blocks("\n".join(lines)) == lines


def test_rule_between_markdown_rows_does_not_join_them():
    text = "| Day | Class |\n|--|--|\n| Mon | Art |\n| Tue | Gym |\n| - | - |\n| Wed | Music |"

    assert read_blocks(text) == [
        [["Day", "Class"], ["Mon", "Art"], ["Tue", "Gym"], ["Wed", "Music"]]
    ]


def test_timetable_cells_may_have_unquoted_line_breaks():
    text = "Time\tMon\tTue\n9:00\tArt\nRoom 2\tGym\nHall\n10:00\t\tMusic"

    assert read_blocks(text) == [
        [["Time", "Mon", "Tue"], ["9:00", "Art\nRoom 2", "Gym\nHall"], ["10:00", "", "Music"]]
    ]


def test_empty_rows_give_no_lines():
    assert read_blocks("|\n|\n| |") == []


def test_tabs_that_only_align_give_no_empty_cells():
    assert read_blocks("Class\t\tDay\nMathematics\tMon\nArt\t\tTue") == [
        [["Class", "Day"], ["Mathematics", "Mon"], ["Art", "Tue"]]
    ]


def test_month_between_rows_does_not_end_the_table():
    assert read_blocks("Date\tEvent\nMarch 2027\n15\tSowing") == [
        [["Date", "Event"], ["March 2027", ""], ["15", "Sowing"]]
    ]
