import pytest

from app.extraction.rule_based.document import Page
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks
from tests.support.pages import build_word, list_contents, read_drawing


def test_wrapped_line_joins_the_cell_above():
    assert read_drawing("""
        09:00    Maps for people
                 who walk
        10:00    Panel
    """) == [[["09:00", "Maps for people\nwho walk"], ["10:00", "Panel"]]]


def test_line_with_its_own_time_starts_a_row_under_an_empty_date():
    assert read_drawing("""
        3 March    09:00    Art
                   10:00    Music
        4 March    09:00    Math
    """) == [[["3 March", "09:00", "Art"], ["", "10:00", "Music"], ["4 March", "09:00", "Math"]]]


def test_aligned_spaces_do_not_divide_a_column():
    assert read_drawing("""
        10:00 PM    Film
        11:00 PM    Quiz
    """) == [[["10:00 PM", "Film"], ["11:00 PM", "Quiz"]]]


def test_day_heading_ends_a_table():
    assert read_drawing("""
        09:00-10:00    Art
        10:00-11:00    Law

        Tuesday
        09:00-10:00    Math
        10:00-11:00    Yoga
    """) == [
        [["09:00-10:00", "Art"], ["10:00-11:00", "Law"]],
        "Tuesday",
        [["09:00-10:00", "Math"], ["10:00-11:00", "Yoga"]],
    ]


def test_end_time_below_start_time_stays_in_its_row():
    assert read_drawing("""
        09:00    Art
        09:45
        ================
        10:00    Law
        10:45
        ================
        11:00    Math
        11:45
    """) == [[["09:00\n09:45", "Art"], ["10:00\n10:45", "Law"], ["11:00\n11:45", "Math"]]]


def test_weekday_above_day_number_stays_in_its_row():
    assert read_drawing("""
        Mon
        1      Off
        ==================
        Tue    09:00-17:00
        2      Cashier
        ==================
        Wed
        3      Off
    """) == [[["Mon\n1", "Off"], ["Tue\n2", "09:00-17:00\nCashier"], ["Wed\n3", "Off"]]]


def test_time_centered_beside_two_lines_labels_both():
    words = (
        build_word("Keynote", 60, 0),
        build_word("09:00", 0, 6),
        build_word("Hall A", 60, 12),
        build_word("Panel", 60, 36),
        build_word("10:00", 0, 42),
        build_word("Hall B", 60, 48),
    )

    blocks = build_page_blocks(Page(height=100, words=words))

    assert list_contents(blocks) == [[["09:00", "Keynote\nHall A"], ["10:00", "Panel\nHall B"]]]


def test_numbered_caption_across_several_columns_is_a_line():
    [caption, table] = read_drawing("""
        A    Evening cover in March
        1    3 March    Ana     Desk    17:00    21:00
        2    4 March    Ben     Desk    17:00    21:00
    """)

    assert (caption, len(table)) == ("A\tEvening cover in March", 2)


def test_header_that_aligns_with_the_page_heading_stays_with_its_rows():
    [*_, table] = read_drawing("""
        Page       Club     Games of the spring season     Draft
        Date       Time     Home team    Away team    Site     League
        3 March    09:00    1   Lions    2   Hawks    North Hall A
        4 March    10:00    3   Bears    1   Lions    South Hall A
    """)

    assert [row[0] for row in table] == ["Date", "3 March", "4 March"]


def test_aligned_spaces_below_a_wide_header_are_no_column_border():
    rows = [f"{day + 90} Sat {day} Mar    Ana" for day in range(10, 18)]

    [table] = read_drawing("\n".join(["No  SATURDAYS     Name", *rows]))

    assert table[1] == ["100", "Sat 10 Mar", "Ana"]


def test_small_subtitle_joins_the_large_title_above():
    words = []
    for top, date, title in [(0, "3 Mar", "Maps"), (60, "4 Mar", "Birds")]:
        words.append(build_word(date, 0, top + 5))
        words.append(build_word(title, 60, top, size=20))
        words.append(build_word("Ana Ruiz", 60, top + 22))

    assert list_contents(build_page_blocks(Page(200, tuple(words)))) == [
        [["3 Mar", "Maps\nAna Ruiz"], ["4 Mar", "Birds\nAna Ruiz"]]
    ]


def test_date_that_wraps_after_its_day_stays_in_one_row():
    [table] = read_drawing("""
        Date       Opponent

        Sun, 7     Lions
        Mar 27

        Sun, 14    Hawks
        Mar 27
    """)

    assert [row[0] for row in table] == ["Date", "Sun, 7\nMar 27", "Sun, 14\nMar 27"]


def test_first_half_of_a_time_range_above_its_title_is_no_heading():
    assert read_drawing("""
        Time      Talk

        09:00-
        09:30     Maps

        09:30-
        10:00     Birds
    """) == [[["Time", "Talk"], ["09:00-\n09:30", "Maps"], ["09:30-\n10:00", "Birds"]]]


@pytest.mark.parametrize("bullet", ["•", "*"])
def test_bullets_form_no_column(bullet):
    assert read_drawing(f"""
        {bullet}   09:00 Maps
        {bullet}   10:00 Birds
    """) == [f"{bullet} 09:00 Maps", f"{bullet} 10:00 Birds"]
