import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.extraction.raw_schedule import CalendarDate, RawSchedule, RawTime, SlotDefinition
from app.extraction.rule_based.document import Cell, Table
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.parsing import parse_table
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.token_types import MonthToken
from tests.support.normalization import build_response
from tests.support.tables import build_table


@pytest.mark.parametrize(
    "text",
    [
        "Item | Price\nLatte | 4.50\nMocha | 5.25",
        "Team | P | W\nRovers | 10 | 7",
        "Course | Teacher\nBiology | Dr Shah",
        "15 March\n16 March",
    ],
)
def test_table_without_a_schedule_layout_is_not_recognized(text):
    assert parse_table(build_table(text), TableContext()) is None


def test_legend_table_defines_slots_and_no_events():
    table = build_table("Code | Shift | Hours\nE | Early | 07:00-15:00\nN | Night | 21:00-07:00")

    assert parse_table(table, TableContext()) == RawSchedule(
        slot_definitions=(
            SlotDefinition("E", RawTime(7), RawTime(15), name="Early"),
            SlotDefinition("N", RawTime(21), RawTime(7), name="Night"),
        )
    )


HEADERS = [
    "Time | Mon | Tue | Wed | Thu | Fri",
    "Mon | Tue | Wed | Thu | Fri |",
    "Name | 1 | 2 | 3 | 4 | 5",
    "| 3 Mar | | 4 Mar | Day 2 | March",
    "Date | Start | End | Title | Room | Weeks",
    "Day | 9:00 | 10:00 | 第3节 | Morning | IV",
    "Time | Room A | Room B | Time | vs | Home",
]
VALUES = [
    "",
    "",
    "D",
    '"',
    "9-5",
    "0",
    "Art\n1-8周\n9-16周",
    "9am Yoga; 6pm Spin",
    "MWF",
    "3-5 May",
]
HEADER_ROWS = [[text.strip() for text in header.split("|")] for header in HEADERS]
CELL_TEXTS = VALUES + [text for row in HEADER_ROWS for text in row]


@st.composite
def generate_tables(draw):
    random_rows = st.lists(st.sampled_from(CELL_TEXTS) | st.text(max_size=3), max_size=6)
    rows = draw(st.lists(st.sampled_from(HEADER_ROWS) | random_rows, max_size=6))
    spans = st.sampled_from([(1, 1)] * 8 + [(1, 2), (2, 1)])
    is_transposed = draw(st.booleans())
    cells = []
    for row_index, row in enumerate(rows):
        for column_index, text in enumerate(row):
            position = (column_index, row_index) if is_transposed else (row_index, column_index)
            cells.append(Cell(text, *position, *draw(spans)))
    return Table(tuple(cells))


contexts = st.builds(
    TableContext,
    day_timing=st.sampled_from([Timing(), Timing(date=CalendarDate(1, 3)), Timing(weekdays=(4,))]),
    month=st.sampled_from([None, MonthToken(0, 0, month=12, year=2027)]),
    previous_table=st.none() | generate_tables(),
    participant_name=st.sampled_from([None, "D"]),
)


@settings(derandomize=True, deadline=None, max_examples=150)
@given(generate_tables(), contexts)
def test_any_table_gives_titled_or_flagged_events(table, context):
    events = build_response(parse_table(table, context) or RawSchedule())["events"]

    assert all(event["title"] or "title_missing" in event["warnings"] for event in events)
