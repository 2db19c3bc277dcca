"""Divides a table into sections, each with a header of days across its columns."""

from dataclasses import dataclass, replace

from app.extraction.raw_schedule import CalendarDate, RawDate
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.day_labels import assign_months, attach_weekday
from app.extraction.rule_based.layouts.tables.day_rows import (
    DayRow,
    is_date_label,
    is_weekday_label,
    read_date_row,
    read_day_number_row,
    read_weekday_row,
)
from app.extraction.rule_based.layouts.tables.matrix import (
    Matrix,
    MatrixCell,
    Row,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.timing import Timing, merge_timings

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
    sections: list[DaySection] = []
    row_index = 0
    while row_index < len(matrix):
        day_rows = _read_header(matrix, row_index, context, has_previous_section=bool(sections))
        header_rows = matrix[row_index : row_index + len(day_rows)]
        context = apply_caption(context, matrix[row_index])
        if day_rows:
            sections.append(
                DaySection(_build_days(header_rows, day_rows, context), header_rows, [])
            )
        elif sections:
            sections[-1].rows.append(matrix[row_index])
        row_index += max(len(day_rows), 1)
    return sections


def apply_caption(context: TableContext, row: Row) -> TableContext:
    """Take the month from a row that starts with one, as a heading above the table would give."""
    first_cell = next((cell for cell in row if cell.text), None)
    return replace(context, month=first_cell.month) if first_cell and first_cell.month else context


def get_covered_dates(sections: list[DaySection]) -> tuple[RawDate, RawDate] | None:
    first_date, last_date = sections[0].days[0].timing.date, sections[-1].days[-1].timing.date
    return (first_date, last_date) if first_date and last_date else None


def _read_header(
    matrix: Matrix, row_index: int, context: TableContext, *, has_previous_section: bool
) -> list[DayRow]:
    """Read one row of days, or a row of weekdays and a row of dates in either order."""
    row = matrix[row_index]
    next_row = matrix[row_index + 1] if row_index + 1 < len(matrix) else ()
    if weekdays := read_weekday_row(row):
        if _is_list_row(matrix, row_index, weekdays):
            return []
        dates = read_date_row(next_row, context) or read_day_number_row(next_row)
        return [weekdays, dates] if dates else [weekdays]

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
    is_day_label = is_date_label if has_dates else is_weekday_label
    adjacent_cells = (
        adjacent_cell
        for adjacent_row in matrix[max(row_index - 1, 0) : row_index + 2]
        for cell, adjacent_cell in zip(matrix[row_index], adjacent_row, strict=True)
        if cell in days and adjacent_cell not in days
    )
    return any(is_day_label(cell) and cell.has_only_tokens for cell in adjacent_cells)


def _build_days(header_rows: Matrix, day_rows: list[DayRow], context: TableContext) -> list[Day]:
    """Give each day its columns, including those to its right that have an empty header."""
    days: list[Day] = []
    for column_index, cells in enumerate(zip(*header_rows, strict=True)):
        timing = Timing()
        for cell, day_row in zip(cells, day_rows, strict=True):
            timing = merge_timings(timing, day_row.get(cell, timing))
        timing = attach_weekday(timing)

        is_adjacent = bool(days) and days[-1].column_indexes.stop == column_index
        if is_adjacent and (timing == days[-1].timing or not list_filled_cells(cells)):
            days[-1] = Day(days[-1].timing, range(days[-1].column_indexes.start, column_index + 1))
        elif timing.has_day:
            days.append(Day(timing, range(column_index, column_index + 1)))

    # An unlabelled column after the last day, such as a total, is not part of that day.
    max_column_count = max((len(day.column_indexes) for day in days[:-1]), default=1)
    days[-1] = Day(days[-1].timing, days[-1].column_indexes[:max_column_count])
    return _fill_months(days, context)


def _fill_months(days: list[Day], context: TableContext) -> list[Day]:
    printed_dates = [day.timing.date for day in days if isinstance(day.timing.date, CalendarDate)]
    if len(printed_dates) < len(days) or any(date.month for date in printed_dates):
        return days
    dates = assign_months([date.day for date in printed_dates], context)
    return [
        Day(Timing(date=replace(date, weekday=printed_date.weekday)), day.column_indexes)
        for day, printed_date, date in zip(days, printed_dates, dates, strict=True)
    ]
