from dataclasses import replace

from app.extraction.rule_based.document import Rule, Rules
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks
from tests.support.pages import build_page, build_word, list_contents, read_drawing

MERGED_CELLS_DRAWING = """
    +=======+=======+=======+
    | Time  | Mon   | Tue   |
    +=======+=======+=======+
    | 9:00  | Art   | Math  |
    +=======+       +=======+
    | 10:00 |       | Music |
    +=======+=======+=======+
    | 11:00 | Assembly      |
    +=======+===============+
"""


def test_missing_borders_become_spans():
    [table] = build_page_blocks(build_page(MERGED_CELLS_DRAWING))

    spans = {cell.text: (cell.row_span, cell.column_span) for cell in table.cells}

    assert (spans["Art"], spans["Assembly"], spans["Math"]) == ((2, 1), (1, 2), (1, 1))


def test_table_without_outer_border_keeps_its_outer_cells():
    assert read_drawing("""
              |      |
        Time  | Mon  | Tue
        ======+======+======
        9:00  | Art  | Math
        ======+======+======
        10:00 | Law  | Music
              |      |
    """) == [[["Time", "Mon", "Tue"], ["9:00", "Art", "Math"], ["10:00", "Law", "Music"]]]


def test_separate_texts_without_a_border_between_them_are_separate_cells():
    assert read_drawing("""
        +=======+=======+
        | 9:00  | Art   |
        |       |       |
        +=======+       |
        | 10:00 | Music |
        |       |       |
        +=======+=======+
        | 11:00 | Math  |
        +=======+=======+
    """) == [[["9:00", "Art"], ["10:00", "Music"], ["11:00", "Math"]]]


def test_table_with_only_column_rules_has_a_row_for_each_time():
    [rows] = read_drawing("""
        +=======+=======+
        | Time  | Class |
        +=======+=======+
        | 09:00 | Art   |
        | 10:00 | Music |
        | 11:00 | Math  |
        | 12:00 | Law   |
        +=======+=======+
    """)

    assert rows[:3] == [["Time", "Class"], ["09:00", "Art"], ["10:00", "Music"]]


def test_frame_around_text_is_no_table():
    assert read_drawing("""
        +=============+
        | Book fair   |
        | 3 March     |
        +=============+
    """) == ["Book fair", "3 March"]


def test_tables_side_by_side_each_follow_their_heading():
    assert read_drawing("""
        Monday              Tuesday
        +=======+=====+     +=======+======+
        | 09:00 | Art |     | 09:00 | Math |
        +=======+=====+     +=======+======+
        | 10:00 | Law |     | 10:00 | Yoga |
        +=======+=====+     +=======+======+
    """) == [
        "Monday",
        [["09:00", "Art"], ["10:00", "Law"]],
        "Tuesday",
        [["09:00", "Math"], ["10:00", "Yoga"]],
    ]


def test_touching_tables_with_different_columns_are_separate():
    assert read_drawing("""
        +===========+=====+
        | 09:00     | AR  |
        +===========+=====+
        | 10:00     | MU  |
        +=====+=====+=====+
        | AR  | Art       |
        +=====+===========+
        | MU  | Music     |
        +=====+===========+
    """) == [[["09:00", "AR"], ["10:00", "MU"]], [["AR", "Art"], ["MU", "Music"]]]


def test_days_and_times_outside_the_rules_join_the_table():
    [rows] = read_drawing("""
                 Mon   Tue   Wed
               +=====+=====+=====+
        09:00  | Art | Law | Gym |
               +=====+=====+=====+
        10:00  | Law | Gym | Art |
               +=====+=====+=====+
        11:00  | Gym | Art | Law |
               +=====+=====+=====+
    """)

    assert rows[:2] == [["", "Mon", "Tue", "Wed"], ["09:00", "Art", "Law", "Gym"]]


def test_staggered_panels_of_a_poster_are_no_table():
    assert read_drawing("""
        +=========+=========+
        | Book    |         |
        | fair    |         |
        | 2027    |         |
        |         +=========+
        |         | Free    |
        |         | entry   |
        |         | for all |
        +=========+         |
        | Main    +=========+
        | school  |         |
        | hall    |         |
        +=========+=========+
    """) == ["Book", "fair", "2027", "Free", "entry", "for all", "Main", "school", "hall"]


def test_grid_that_the_text_overflows_is_no_table():
    grid_page = build_page("""
        +===+===+===+===+===+===+===+
        |   |   |   |   |   |   |   |
        +===+===+===+===+===+===+===+
        |   |   |   |   |   |   |   |
        +===+===+===+===+===+===+===+
    """)
    words = (
        build_word("Neighbourhood", left=5, top=13),
        build_word("Celebration", left=75, top=13),
        build_word("International", left=5, top=37),
        build_word("Storytellers", left=75, top=37),
    )

    blocks = build_page_blocks(replace(grid_page, words=words))

    assert list_contents(blocks) == ["Neighbourhood Celebration", "International Storytellers"]


def test_stray_rule_in_the_empty_part_of_a_cell_adds_no_column():
    assert read_drawing("""
        +=======+===+==========+
        | Name  |   | Monday   |
        +=======+===+==========+
        | Ana   |     9-5      |
        +=======+==============+
        | Ben   |     8-4      |
        +=======+==============+
    """) == [[["Name", "Monday"], ["Ana", "9-5"], ["Ben", "8-4"]]]


def test_highlight_that_touches_a_border_does_not_split_its_cell():
    page = build_page("""
        +=======+=================+
        | 9:00  | Art NEW for all |
        |       | ages            |
        +=======+=================+
        | 10:00 | Law             |
        +=======+=================+
    """)
    rules = Rules(
        horizontal=(*page.rules.horizontal, Rule(23, 69, 86)),
        vertical=(*page.rules.vertical, Rule(69, 9, 23), Rule(86, 9, 23)),
    )

    blocks = build_page_blocks(replace(page, rules=rules))

    assert list_contents(blocks) == [[["9:00", "Art NEW for all\nages"], ["10:00", "Law"]]]


def test_header_without_borders_is_split_although_a_label_slightly_overflows():
    assert read_drawing("""
        +==================+
        | Period    Monday |
        +======+===========+
        | 1    |    Art    |
        +======+===========+
        | 2    |    Law    |
        +======+===========+
    """) == [[["Period", "Monday"], ["1", "Art"], ["2", "Law"]]]


def test_second_edge_below_the_top_border_of_a_cell_adds_no_row():
    page = build_page(MERGED_CELLS_DRAWING)
    rules = replace(page.rules, horizontal=(*page.rules.horizontal, Rule(35, 82, 123)))

    [table] = list_contents(build_page_blocks(replace(page, rules=rules)))

    assert table[1] == ["9:00", "Art", "Math"]


def test_two_text_panels_above_a_third_are_no_table():
    blocks = read_drawing("""
        +=========+=========+
        | Book    | Free    |
        | fair    | entry   |
        | 2027    | for all |
        +=========+=========+
        | Main              |
        | school            |
        | hall              |
        +===================+
    """)

    assert blocks[-3:] == ["Main", "school", "hall"]
