"""Joins and splits the rows of a list so that each holds one event."""

from app.extraction.rule_based.layouts.tables.cells import MatrixCell, split_cell_lines
from app.extraction.rule_based.layouts.tables.day_rows import is_weekday_label
from app.extraction.rule_based.layouts.tables.field_values import read_day_number
from app.extraction.rule_based.layouts.tables.matrix import (
    Matrix,
    Row,
    join_cells,
    list_filled_cells,
    transpose_matrix,
)


def normalize_rows(matrix: Matrix) -> Matrix:
    return [line_row for row in _join_stacked_dates(matrix) for line_row in _split_listed_row(row)]


def _join_stacked_dates(matrix: Matrix) -> Matrix:
    """Join the two rows of a date that shows its weekday above its number, as apps do."""
    rows = [matrix[0]]
    for row in matrix[1:]:
        if is_weekday_label(rows[-1][0]) and read_day_number(row[0]) and len(row) == 2:
            rows[-1] = [join_cells(cells) for cells in zip(rows[-1], row, strict=True)]
        else:
            rows.append(row)
    return rows


def _split_listed_row(row: Row) -> Matrix:
    """Split a row that lists several times or dates beside as many titles, one on each line."""
    if sum("\n" in cell.text for cell in list_filled_cells(row)) <= 1:
        return [row]
    cell_lines = [split_cell_lines(cell) for cell in row]
    line_count = next((len(lines) for lines in cell_lines if _is_timing_list(lines)), 0)
    if sum(len(lines) == line_count for lines in cell_lines) <= 1:
        return [row]
    columns = [
        lines if len(lines) == line_count else [cell] * line_count
        for cell, lines in zip(row, cell_lines, strict=True)
    ]
    return transpose_matrix(columns)


def _is_timing_list(lines: list[MatrixCell]) -> bool:
    """Two lone times are the start and the end of one event."""
    if len(lines) == 1 or any(line.remainder for line in lines):
        return False
    if all(line.timing.date for line in lines):
        return True
    is_range = len(lines) == 2 and lines[0].timing.end_time is None
    return all(line.timing.start_time for line in lines) and not is_range
