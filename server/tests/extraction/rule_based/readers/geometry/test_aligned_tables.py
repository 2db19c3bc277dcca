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
