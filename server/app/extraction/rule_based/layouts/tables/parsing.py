"""Recognizes the family of a table and hands it to that family's parser."""

from dataclasses import replace

from app.extraction.raw_schedule import RawEvent, RawSchedule, WeekdayDate
from app.extraction.rule_based.document import Table
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.grid.parsing import parse_grid
from app.extraction.rule_based.layouts.tables.grid.time_axis import read_slots
from app.extraction.rule_based.layouts.tables.legend_table import parse_legend_table
from app.extraction.rule_based.layouts.tables.month_calendar import (
    parse_month_calendar,
    parse_year_planner,
)
from app.extraction.rule_based.layouts.tables.roster.parsing import parse_roster
from app.extraction.rule_based.layouts.tables.row_list.column_groups import find_column_groups
from app.extraction.rule_based.layouts.tables.row_list.parsing import parse_row_list
from app.extraction.rule_based.layouts.tables.row_list.row_groups import (
    find_row_groups,
    is_list_header,
)
from app.extraction.rule_based.layouts.tables.shared.day_sections import find_day_sections
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    Matrix,
    build_matrix,
    has_majority,
    transpose_matrix,
)
from app.extraction.rule_based.tokens.rule import compile_pattern

# Rows or columns: one for each day of a year, and several times what a response can hold.
_MAX_AXIS_LENGTH = 400
# Enough rows to rule out a family without running the grammar on every cell of a long list.
_SAMPLE_ROW_COUNT = 50
# A table with such a title is the programme of one occasion, although it names only weekdays.
_ONE_OFF_TITLE_PATTERN = compile_pattern(r"""
    \b(?:keynote|banquet|(?:opening|closing)[ ](?:ceremon\w+|remarks|session))\b | [开闭]幕
    | \b(?:check[ -]?in|registration|hacking)[ ](?:opens|begins|starts)\b
""")


def parse_table(table: Table, context: TableContext) -> RawSchedule | None:
    """Return None if `table` is of no known family, so that its rows can be read as lines."""
    matrix = build_matrix(table)
    if not matrix or len(matrix[0]) == 1:
        return None
    schedule = _parse_matrix([row[:_MAX_AXIS_LENGTH] for row in matrix[:_MAX_AXIS_LENGTH]], context)
    if schedule is None:
        return None
    series_titles = {event.title or "" for event in schedule.events if event.recurrence}
    if any(map(_ONE_OFF_TITLE_PATTERN.search, series_titles)):
        schedule = replace(schedule, events=tuple(map(_remove_weekly_repeat, schedule.events)))
    return replace(schedule, is_truncated=max(len(matrix), len(matrix[0])) > _MAX_AXIS_LENGTH)


def _parse_matrix(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    """Try the families from the most to the least distinctive."""
    return (
        parse_row_list(find_column_groups(matrix), context)
        or parse_month_calendar(matrix, context)
        or parse_year_planner(matrix)
        or _parse_day_columns(matrix, context)
        or _parse_day_rows(matrix, context)
        or parse_legend_table(matrix)
        or _parse_with_previous_table(matrix, context)
    )


def _remove_weekly_repeat(event: RawEvent) -> RawEvent:
    weekdays = event.recurrence.weekdays if event.recurrence else ()
    if event.date or event.week_numbers or len(weekdays) != 1:
        return event
    return replace(event, date=WeekdayDate(weekdays[0]), recurrence=None)


def _parse_day_columns(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    """A row of days makes a roster or a grid, unless it adjoins the header of a list."""
    sections = find_day_sections(matrix, context)
    if not sections:
        return None
    if roster := parse_roster(sections, context):
        return roster
    is_list = any(map(is_list_header, [matrix[0], *sections[0].rows[:1]]))
    return None if is_list else parse_grid(sections, context)


def _parse_day_rows(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    """A column of days makes a grid or a roster only below a header of times or of names."""
    if len(matrix) > _SAMPLE_ROW_COUNT and not _parse_day_rows(matrix[:_SAMPLE_ROW_COUNT], context):
        return None
    sections = find_day_sections(transpose_matrix(matrix), context)
    if roster := parse_roster(sections, context):
        return roster
    slots = [slot for section in sections for slot in read_slots(section)]
    has_time_axis = len(slots) > 1 and has_majority(slots, lambda slot: slot.timing.has_time)
    return parse_grid(sections, context) if has_time_axis else None


def _parse_with_previous_table(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    """Read the rest of a grid whose header is on the previous page, or else one event a row."""
    previous_matrix = build_matrix(context.previous_table) if context.previous_table else []
    has_same_columns = bool(previous_matrix) and len(previous_matrix[0]) == len(matrix[0])
    if has_same_columns and any(cell.has_only_tokens for cell in matrix[0]):
        day_headers = [
            section.header_rows for section in find_day_sections(previous_matrix, context)
        ]
        header_rows = day_headers[-1] if day_headers else previous_matrix[:1]
        parse_days = _parse_day_columns if day_headers else _parse_day_rows
        if schedule := parse_days([*header_rows, *matrix], context):
            return schedule
    return parse_row_list(find_row_groups(matrix, previous_matrix), context)
