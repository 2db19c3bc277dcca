import pytest

from tests.support.normalization import select_fields
from tests.support.tables import extract_table_events

SENTENCE = "We meet by the gate and walk to the far meadow."


@pytest.mark.parametrize(
    ("header", "first_row", "second_row"),
    [
        ("Event | Description", "Lecture 1 | Soil", "Lecture 2 | Water"),
        ("Class | Focus", "L01 | Soil", "L02 | Water"),
        ("Session | Paper", "AM | Soil", "PM | Water"),
        ("Module | Lecture", "Basics | Soil", "Basics | Water"),
        ("Step | Description", f"Soil | {SENTENCE}", f"Water | {SENTENCE}"),
        ("Plan | Assignment", "Soil |", "Water |"),
    ],
)
def test_title_is_the_column_that_names_each_row(header, first_row, second_row):
    events = extract_table_events(f"Date | {header}\n1 May | {first_row}\n8 May | {second_row}")

    assert select_fields(events, "title") == ["Soil", "Water"]


def test_teams_are_on_both_sides_of_a_score():
    events = extract_table_events("1 May | Rovers | 2 - 1 | City\n8 May | Town | v | Rovers")

    assert select_fields(events, "title") == ["Rovers vs City", "Town vs Rovers"]


@pytest.mark.parametrize("header", ["Unit code and title", "Course name / code", "课程代码及名称"])
def test_header_that_names_code_and_title_is_the_title(header):
    events = extract_table_events(f"Date | {header} | Details\n1 May | BI2 Soil | Outdoors")

    assert select_fields(events, "title") == ["BI2 Soil"]


def test_varied_column_outranks_repeated_types_with_a_warning():
    events = extract_table_events("""
        Date        | Side    | Type
        1 May 2027  | Otters  | Cup
        8 May 2027  | Herons  | Friendly
        15 May 2027 | Badgers | Cup
        22 May 2027 | Foxes   | Cup
    """)

    assert select_fields(events, "title") == ["Otters", "Herons", "Badgers", "Foxes"]
    assert events[0]["warnings"] == ["low_confidence"]
