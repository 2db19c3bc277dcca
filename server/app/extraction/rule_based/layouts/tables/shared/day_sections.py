"""Divides a table into sections, each with a header of days across its columns."""

from dataclasses import dataclass, replace
from functools import reduce

from app.extraction.raw_schedule import CalendarDate, RawDate
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_labels import (
    apply_caption,
    assign_months,
    attach_weekday,
    resolve_in_week,
)
from app.extraction.rule_based.layouts.tables.shared.day_rows import (
    MAX_CAPTION_ROW_COUNT,
    DayRow,
    read_date_row,
    read_day_number_row,
    read_weekday_row,
)
from app.extraction.rule_based.layouts.tables.shared.fields import Field
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    EMPTY_CELL,
    Matrix,
    Row,
    has_majority,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing, merge_timings

# A school day has fewer periods than this, so a longer run of numbers is a run of days.
_MIN_UNLABELLED_DAY_COUNT = 17


@dataclass(frozen=True)
class Day:
    timing: Timing
    column_indexes: range

    def select_cells(self, row: Row) -> Row:
        return row[self.column_indexes.start : self.column_indexes.stop]


@dataclass(frozen=True)
class DaySection:
    """The columns left of the first day hold the labels of `rows`."""

    days: list[Day]
    header_rows: Matrix
    rows: list[Row]

    def select_labels(self, row: Row) -> Row:
        return row[: self.days[0].column_indexes.start]

    @property
    def label_headers(self) -> list[MatrixCell]:
        label_rows = map(self.select_labels, self.header_rows)
        return [join_cells(cells) for cells in zip(*label_rows, strict=True)]


def find_day_sections(matrix: Matrix, context: TableContext) -> list[DaySection]:
    matrix = _move_time_column_first(_restore_corner(matrix))
    sections: list[DaySection] = []
    row_index = 0
    while row_index < len(matrix) and (sections or row_index <= MAX_CAPTION_ROW_COUNT):
        context = apply_caption(context, matrix[row_index])
        day_rows = _read_header(matrix, row_index, context, has_previous_section=bool(sections))
        header_rows = matrix[row_index : row_index + len(day_rows)]
        if day_rows:
            caption_row = matrix[max(row_index - 1, 0)]
            days = _fill_months(_build_days(header_rows, day_rows), caption_row, context)
            sections.append(DaySection(days, header_rows, []))
        elif sections:
            sections[-1].rows.append(matrix[row_index])
        row_index += max(len(day_rows), 1)
    return sections


def get_covered_dates(first_day: Timing, last_day: Timing) -> tuple[RawDate, RawDate] | None:
    return (first_day.date, last_day.date) if first_day.date and last_day.date else None


def _restore_corner(matrix: Matrix) -> Matrix:
    """Shift a header to the right if its empty first cell was lost when the text was copied."""
    header, *rows = matrix
    if header[-1].text or not (header[0].timing.has_day or header[0].label.isdecimal()):
        return matrix
    filled_count = len(list_filled_cells(header))
    has_labels = has_majority(rows, lambda row: row[0].text and not row[0].timing.has_day)
    is_shifted = filled_count == len(header) - 1 and has_labels
    return [[EMPTY_CELL, *header[:-1]], *rows] if is_shifted else matrix


def _move_time_column_first(matrix: Matrix) -> Matrix:
    """Move a time axis that is between or after the days."""
    header = matrix[0]
    if not header[0].timing.has_day:
        return matrix
    for index, cell in enumerate(header):
        if not cell.tokens and cell.header_field in (Field.TIME, Field.PERIOD):
            return [[row[index], *row[:index], *row[index + 1 :]] for row in matrix]
    return matrix


def _read_header(
    matrix: Matrix, row_index: int, context: TableContext, *, has_previous_section: bool
) -> list[DayRow]:
    """Read one row of days, or a row of weekdays and a row of dates in either order."""
    row = matrix[row_index]
    next_row = matrix[row_index + 1] if row_index + 1 < len(matrix) else [EMPTY_CELL]
    if weekdays := read_weekday_row(row):
        if _is_list_row(matrix, row_index, weekdays):
            return []
        dates = read_date_row(next_row, context) or read_day_number_row(next_row)
        has_dates = dates and not _is_list_row(matrix, row_index + 1, dates)
        return [weekdays, dates] if has_dates else [weekdays]

    dates = read_date_row(row, context)
    day_numbers = {} if dates else read_day_number_row(row)
    if (dates or day_numbers) and (weekdays := read_weekday_row(next_row)):
        return [dates or day_numbers, weekdays]
    if dates and not _is_list_row(matrix, row_index, dates):
        return [dates]
    has_month = context.month is not None or has_previous_section
    if day_numbers and (has_month or len(day_numbers) >= _MIN_UNLABELLED_DAY_COUNT):
        return [day_numbers]
    return []


def _is_list_row(matrix: Matrix, row_index: int, days: DayRow) -> bool:
    """Detect a row of a table that has several date columns, by the days above or below it."""
    has_dates = any(timing.date for timing in days.values())
    adjacent_rows = matrix[max(row_index - 1, 0) : row_index + 2]
    cells = {row[index] for row in adjacent_rows for index in days} - set(matrix[row_index])
    day_cells = [cell for cell in cells if cell.has_only_tokens and not cell.timing.end_date]
    return any(cell.timing.date if has_dates else cell.timing.weekdays for cell in day_cells)


def _build_days(header_rows: Matrix, day_rows: list[DayRow]) -> list[Day]:
    """Give each day its columns, including those to its right that have an empty header."""
    corner_date = header_rows[0][0].timing.date
    days: list[Day] = []
    for column_index, cells in enumerate(zip(*header_rows, strict=True)):
        timing = reduce(merge_timings, [row.get(column_index, EMPTY_TIMING) for row in day_rows])
        timing = resolve_in_week(attach_weekday(timing), corner_date)

        is_adjacent = bool(days) and days[-1].column_indexes.stop == column_index
        is_unlabelled = not timing.has_day and not list_filled_cells(cells)
        if is_adjacent and (is_unlabelled or timing == days[-1].timing):
            days[-1] = Day(days[-1].timing, range(days[-1].column_indexes.start, column_index + 1))
        elif timing.has_day:
            days.append(Day(timing, range(column_index, column_index + 1)))

    # An unlabelled column after the last day, such as a total, is not part of that day.
    max_column_count = max((len(day.column_indexes) for day in days[:-1]), default=1)
    days[-1] = Day(days[-1].timing, days[-1].column_indexes[:max_column_count])
    return days


def _fill_months(days: list[Day], caption_row: Row, context: TableContext) -> list[Day]:
    printed_dates = [day.timing.date for day in days if isinstance(day.timing.date, CalendarDate)]
    if len(printed_dates) < len(days) or any(date.month for date in printed_dates):
        return days
    months = [cell.month for cell in list_filled_cells(caption_row) if cell.month]
    if len(months) > 1:
        first_date = CalendarDate(printed_dates[0].day, months[0].month, months[0].year)
        context = replace(context, day_timing=Timing(date=first_date))
    dates = assign_months([date.day for date in printed_dates], context)
    return [
        Day(Timing(date=replace(date, weekday=printed_date.weekday)), day.column_indexes)
        for day, printed_date, date in zip(days, printed_dates, dates, strict=True)
    ]
