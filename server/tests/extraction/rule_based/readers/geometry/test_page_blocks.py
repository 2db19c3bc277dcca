import pytest

from app.extraction.rule_based.document import Page
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks
from tests.support.pages import build_page, build_word, read_drawing


def read_words(*words):
    return build_page_blocks(Page(height=200, words=words))


def test_prominence_is_relative_to_the_body_size():
    lines = read_words(build_word("Fair", 0, 0, size=30), build_word("Everyone is welcome", 0, 50))

    assert [line.prominence for line in lines] == [3.0, 1.0]


def test_line_has_the_confidence_of_its_least_certain_word():
    [line] = read_words(build_word("Book", 0, 0, confidence=0.6), build_word("fair", 25, 0))

    assert line.confidence == 0.6


@pytest.mark.parametrize(("left", "expected"), [(10, "3月5日"), (15, "3月 5日")])
def test_chinese_words_get_a_space_only_at_a_gap(left, expected):
    [line] = read_words(build_word("3月", 0, 0), build_word("5日", left, 0))

    assert line.text == expected


def test_extra_spacing_starts_a_paragraph():
    lines = build_page_blocks(build_page("Book fair\nin the library\n\nQuiz night"))

    assert [line.starts_paragraph for line in lines] == [True, False, True]


def test_two_column_agenda_reads_column_by_column():
    assert read_drawing("""
        Monday          Tuesday
        09:00 Art       09:00 Math
        10:00 Law       10:00 Yoga
        11:00 Drama     11:00 Music
    """) == [
        *("Monday", "09:00 Art", "10:00 Law", "11:00 Drama"),
        *("Tuesday", "09:00 Math", "10:00 Yoga", "11:00 Music"),
    ]


def test_two_column_prose_reads_column_by_column():
    lines = read_drawing("""
        The midterm examination takes     Homework is collected at the
        place in the lecture theatre      start of every class, and is
        of the mathematics building.      returned in the next tutorial.
    """)

    assert [line.split()[0] for line in lines] == [
        "The",
        "place",
        "of",
        "Homework",
        "start",
        "returned",
    ]


def test_labels_stay_on_the_lines_of_their_values():
    assert read_drawing("""
        Date:     3 March
        Time:     7 pm
    """) == ["Date:\t3 March", "Time:\t7 pm"]


def test_text_boxes_side_by_side_read_one_by_one():
    assert read_drawing("""
        3 March       Town Hall
        7 pm          Free entry
    """) == ["3 March", "7 pm", "Town Hall", "Free entry"]


def test_labels_above_their_values_are_read_by_column():
    assert read_drawing("""
        VENUE         DATE
        Main Hall     3 March
    """) == ["VENUE", "Main Hall", "DATE", "3 March"]


def test_short_text_that_starts_below_the_top_of_its_neighbor_is_a_separate_box():
    assert read_drawing("""
                      Book fair
        Free          in the
        entry         Main Hall
    """) == ["Free", "entry", "Book fair", "in the", "Main Hall"]
