"""Recognizes the family of a table and hands it to that family's parser."""

from app.extraction.raw_schedule import RawSchedule
from app.extraction.rule_based.document import Table
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.day_sections import find_day_sections
from app.extraction.rule_based.layouts.tables.grid import parse_grid
from app.extraction.rule_based.layouts.tables.legend_table import parse_legend_table
from app.extraction.rule_based.layouts.tables.matrix import (
    Matrix,
    build_matrix,
    has_majority,
    transpose_matrix,
)
from app.extraction.rule_based.layouts.tables.month_calendar import parse_month_calendar
from app.extraction.rule_based.layouts.tables.roster import parse_roster
from app.extraction.rule_based.layouts.tables.row_groups import (
    find_column_groups,
    find_row_groups,
    has_field_column,
)
from app.extraction.rule_based.layouts.tables.row_list import parse_row_list
from app.extraction.rule_based.layouts.tables.time_axis import read_slots


def parse_table(table: Table, context: TableContext) -> RawSchedule | None:
    """Return None if `table` is of no known family, so that its rows can be read as lines."""
    matrix = build_matrix(table)
    if not matrix or len(matrix[0]) == 1:
        return None
    return (
        _parse_event_columns(matrix, context)
        or parse_month_calendar(matrix, context)
        or _parse_day_columns(matrix, context)
        or _parse_day_rows(matrix, context)
        or parse_legend_table(matrix)
        or _parse_event_rows(matrix, context)
    )


def _parse_event_columns(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    return parse_row_list(find_column_groups(matrix), context) if has_field_column(matrix) else None


def _parse_day_columns(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    sections = find_day_sections(matrix, context)
    return parse_roster(sections, context) or parse_grid(sections, context)


def _parse_day_rows(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    """A column of days makes a grid or a roster only below a header of times or of names."""
    sections = find_day_sections(transpose_matrix(matrix), context)
    if roster := parse_roster(sections, context):
        return roster
    slots = [slot for section in sections for slot in read_slots(section)]
    has_time_axis = len(slots) > 1 and has_majority(slots, lambda slot: slot.timing.has_time)
    return parse_grid(sections, context) if has_time_axis else None


def _parse_event_rows(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    previous_matrix = build_matrix(context.previous_table) if context.previous_table else []
    return parse_row_list(find_row_groups(matrix, previous_matrix), context)
