"""Rearranges a table into groups of one header and the rows below it, one event a row."""

from dataclasses import dataclass, replace
from itertools import pairwise

from app.extraction.rule_based.layouts.tables.row_list.row_alignment import (
    align_rows,
    join_split_columns,
)
from app.extraction.rule_based.layouts.tables.row_list.row_shapes import normalize_rows
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell, has_timing
from app.extraction.rule_based.layouts.tables.shared.field_values import is_day_number_or_range
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    TITLE_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    EMPTY_CELL,
    Matrix,
    Row,
    list_filled_cells,
)


@dataclass(frozen=True)
class RowGroup:
    """`header` is empty cells where the table has none. `day_cell` names the day of `rows`.

    `previous_rows` are the rows on the previous page, whose last date may still apply.
    """

    header: Row
    rows: list[Row]
    day_cell: MatrixCell | None = None
    previous_rows: Matrix = ()


def find_row_groups(matrix: Matrix, previous_matrix: Matrix) -> list[RowGroup]:
    """`previous_matrix` supplies the header and the date of a table that continues across pages."""
    matrix = normalize_rows(matrix)
    header_index = _find_first_header(matrix)
    if header_index is None:
        matrix, header_index = [_find_continued_header(matrix, previous_matrix), *matrix], 0
    matrix = join_split_columns(matrix, header_index)
    matrix = [*matrix[: header_index + 1], *align_rows(matrix[header_index + 1 :])]
    parts = _split_side_by_side(matrix, matrix[header_index])
    groups = [group for part in parts for group in _split_at_headers(part, header_index)]
    groups[0] = replace(groups[0], previous_rows=previous_matrix)
    return groups


def is_list_header(row: Row) -> bool:
    """Return whether `row` names a title field as well as a timing field."""
    return _is_named_header(row) and any(cell.header_field in TITLE_FIELDS for cell in row)


def _is_named_header(row: Row) -> bool:
    """Require the names of a timing field and of another field, and no value."""
    cells = list_filled_cells(row)
    if len(cells) <= 1 or any(map(_is_value, cells)):
        return False
    fields = [cell.header_field for cell in cells]
    is_labelled = sum(field is not Field.UNKNOWN for field in fields) > 1
    return is_labelled and not TIMING_FIELDS.isdisjoint(fields)


def _is_value(cell: MatrixCell) -> bool:
    """The time in "Date (Tuesdays, 4-5pm)" annotates a header."""
    if cell.label.isdecimal() or cell.timing.date:
        return True
    return has_timing(cell) and cell.header_field is not Field.DATE


def _find_first_header(matrix: Matrix) -> int | None:
    """Return the first named header, or else the last row of several cells above the values."""
    header_index = None
    for row_index, row in enumerate(matrix):
        cells = list_filled_cells(row)
        if _is_named_header(row):
            return row_index
        if len(cells) <= 1 or any(map(_is_named_header, matrix[row_index + 1 : row_index + 2])):
            continue
        has_split_date = cells[0].month and is_day_number_or_range(cells[1])
        if has_split_date or any(cell.timing.has_time for cell in cells):
            break
        if any(cell.has_only_tokens and cell.timing.has_day for cell in cells):
            return row_index if _is_above_times(matrix, row_index) else header_index
        if not any(map(has_timing, cells)):
            header_index = row_index
    return header_index


def _is_above_times(matrix: Matrix, row_index: int) -> bool:
    """Detect a header that has the day in place of "Time": "Mon 3 March | Room A | Room B"."""
    day_timing = matrix[row_index][0].timing
    if row_index + 1 == len(matrix) or day_timing.has_time or day_timing.end_date:
        return False
    next_timing = matrix[row_index + 1][0].timing
    return day_timing.has_day and next_timing.has_time and not next_timing.has_day


def _find_continued_header(matrix: Matrix, previous_matrix: Matrix) -> Row:
    header_index = _find_first_header(previous_matrix)
    if header_index is not None:
        header = previous_matrix[header_index]
        if len(header) == len(matrix[0]) and _is_named_header(header):
            return header
    return [EMPTY_CELL] * len(matrix[0])


def _split_side_by_side(matrix: Matrix, header: Row) -> list[Matrix]:
    """Split "Date | Event | Date | Event" where the first header repeats."""
    cells = list_filled_cells(header)
    repeated_cells = {cell for cell in cells[2:] if cell.text == cells[0].text}
    boundaries = [
        index
        for index, (previous_cell, cell) in enumerate(pairwise(header), 1)
        if cell in repeated_cells and cell is not previous_cell
    ]
    column_ranges = pairwise([0, *boundaries, len(header)])
    return [[row[start:end] for row in matrix] for start, end in column_ranges]


def _split_at_headers(matrix: Matrix, header_index: int) -> list[RowGroup]:
    header = matrix[header_index]
    caption_cells = list_filled_cells(matrix[header_index - 1]) if header_index else []
    groups = [RowGroup(header, [], find_day_cell(header) or find_day_cell(caption_cells))]
    for row_index in range(header_index + 1, len(matrix)):
        row = matrix[row_index]
        if row[0].text and row[0] is header[0]:
            continue
        if _is_named_header(row):
            header = row
            groups.append(RowGroup(header, []))
        elif len(list_filled_cells(row)) > 1 and _is_above_times(matrix, row_index):
            header = header if _is_named_header(header) else row
            groups.append(RowGroup(header, [], day_cell=row[0]))
        else:
            groups[-1].rows.append(row)
    return groups


def find_day_cell(row: Row) -> MatrixCell | None:
    return next((cell for cell in row if cell.timing.has_day), None)
