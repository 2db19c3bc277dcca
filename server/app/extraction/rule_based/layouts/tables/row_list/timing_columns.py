"""Decides the role of each date or time column from the columns beside it."""

import re
from dataclasses import replace
from itertools import pairwise

from app.extraction.rule_based.layouts.tables.row_list.column_fields import (
    classify_timing_cells,
)
from app.extraction.rule_based.layouts.tables.row_list.columns import Column, select_columns
from app.extraction.rule_based.layouts.tables.shared.field_values import (
    is_day_number_or_range,
    read_header_time_zone,
)
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    TITLE_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    has_majority,
)
from app.extraction.rule_based.tokens.rule import compile_pattern

_DEADLINE_PATTERN = re.compile(r"\b(?:due|deadline|ddl)\b|截止", re.IGNORECASE)
_REPORTING_TIME_PATTERN = compile_pattern(r"""
    \b(?: report(?:ing)? | check-?in | entry | call | warm-?up ) [ ]? time
    | \b(?: doors | gates )\b (?![ ]clos) | (?: 报到 | 签到 | 集合 | 入场 ) 时间
""")
_CLOSING_TIME_PATTERN = compile_pattern(r"\b(?:dismiss|return|pick|clos|curfew) | 解散|返回|散场")


def mark_timing_columns(columns: list[Column]) -> list[Column]:
    marked_columns = _demote_reporting_times(_mark_day_numbers(columns))
    return _demote_secondary_timings(_mark_range_ends(marked_columns))


def list_occasion_columns(columns: list[Column]) -> list[Column]:
    """Return the date or time columns that each give a row's event once: "Fall", "Spring"."""
    for field in (Field.DATE, Field.TIME):
        candidates = select_columns(columns, field)
        is_labelled = all(column.header.text and not column.is_named for column in candidates)
        has_zones = any(read_header_time_zone(column.header) for column in candidates)
        if len(candidates) > 1 and is_labelled and not has_zones:
            return candidates
    return []


def _mark_day_numbers(columns: list[Column]) -> list[Column]:
    """Numbers after a column of months are the days of those months."""
    marked_columns = list(columns)
    for month_column, column in pairwise(columns):
        may_hold_days = column.header.header_field in (Field.WEEKDAY, Field.UNKNOWN)
        if (
            month_column.field is Field.MONTH
            and may_hold_days
            and has_majority(column.sample_cells, is_day_number_or_range)
        ):
            marked_columns[column.index] = replace(column, field=Field.DATE)
    return marked_columns


def _demote_reporting_times(columns: list[Column]) -> list[Column]:
    timing_columns = select_columns(columns, *TIMING_FIELDS)
    return [
        replace(column, field=Field.NOTES)
        if column in timing_columns and _precedes_start(column, timing_columns)
        else column
        for column in columns
    ]


def _mark_range_ends(columns: list[Column]) -> list[Column]:
    marked_columns = list(columns)
    filled_columns = [column for column in columns if column.sample_cells]
    has_titles = bool(select_columns(filled_columns, Field.UNKNOWN, *TITLE_FIELDS))
    for previous_column, column in pairwise(filled_columns):
        if _is_range_end(previous_column, column, has_titles=has_titles):
            marked_columns[column.index] = replace(column, field=Field.END)
    return marked_columns


def _is_range_end(previous_column: Column, column: Column, *, has_titles: bool) -> bool:
    """Detect the second of two adjacent date or time columns that no header calls "End"."""
    if column.field not in (Field.DATE, Field.TIME) or previous_column.field not in TIMING_FIELDS:
        return False
    if _classify_values(column) is not _classify_values(previous_column):
        return False
    if column.header.text in ("", previous_column.header.text):
        return True
    has_ranges = any(cell.timing.end_time for cell in column.sample_cells)
    is_other_zone = read_header_time_zone(column.header) is not None
    return (
        column.field is Field.TIME
        and has_titles
        and not (has_ranges or is_other_zone or column.is_named)
    )


def _demote_secondary_timings(columns: list[Column]) -> list[Column]:
    """Make notes of a second column of one field, such as "Due" beside "Date".

    Rows that each have a deadline and no topic are assignments, which are dated by the deadline.
    """
    occasion_columns = list_occasion_columns(columns)
    timing_columns = select_columns(columns, *TIMING_FIELDS)
    has_start_column = bool(select_columns(columns, Field.START))
    has_topics = bool(select_columns(columns, Field.TITLE))
    max_cell_count = max((len(column.sample_cells) for column in timing_columns), default=0)

    def rank_column(column: Column) -> tuple[bool, bool]:
        is_full = len(column.sample_cells) == max_cell_count
        is_deadline = is_full and not has_topics and _has_deadlines(column)
        return not is_deadline, not column.is_named

    primary_columns: dict[tuple[Field, Field], Column] = {}
    marked_columns = list(columns)
    for column in sorted(timing_columns, key=rank_column):
        role = Field.END if column.field is Field.END else Field.START
        is_primary = primary_columns.setdefault((role, _classify_values(column)), column) is column
        has_no_start = role is Field.END and column is timing_columns[0] and not has_start_column
        if has_no_start or not (is_primary or column in occasion_columns):
            marked_columns[column.index] = replace(column, field=Field.NOTES)
    return marked_columns


def _precedes_start(column: Column, timing_columns: list[Column]) -> bool:
    """Detect a "Reporting time" column beside another column that states the event's start."""
    if not _REPORTING_TIME_PATTERN.search(column.header.label):
        return False
    return any(_states_start(other) for other in timing_columns if other is not column)


def _states_start(column: Column) -> bool:
    is_end = column.field is Field.END or _CLOSING_TIME_PATTERN.search(column.header.label)
    return not is_end and has_majority(column.sample_cells, lambda cell: cell.timing.start_time)


def _has_deadlines(column: Column) -> bool:
    has_dates = has_majority(column.sample_cells, lambda cell: cell.has_only_tokens)
    return has_dates and _DEADLINE_PATTERN.search(column.header.label) is not None


def _classify_values(column: Column) -> Field:
    """Return what a timing column holds, since "Start" and 时间 may head dates or times."""
    if column.field in (Field.START, Field.END, Field.TIME, Field.WEEKDAY, Field.WEEKS):
        return classify_timing_cells(column.sample_cells) or column.field
    return column.field
