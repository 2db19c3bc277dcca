"""Moves the cells of a list to the columns that they belong to."""

from collections.abc import Callable

from app.extraction.rule_based.layouts.tables.row_list.title_columns import has_wording
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    Matrix,
    Row,
    join_cells,
    list_filled_cells,
    transpose_matrix,
)


def join_split_columns(matrix: Matrix, header_index: int) -> Matrix:
    """Join the columns below one header cell if no row has a different cell in each."""
    columns: list[Row] = []
    for column in transpose_matrix(matrix):
        if columns and _is_same_column(columns[-1][header_index:], column[header_index:]):
            columns[-1] = [join_cells(cells) for cells in zip(columns[-1], column, strict=True)]
        else:
            columns.append(column)
    return transpose_matrix(columns)


def _is_same_column(first_column: Row, second_column: Row) -> bool:
    header = first_column[0]
    cell_pairs = zip(first_column, second_column, strict=True)
    has_same_header = bool(header.text) and header is second_column[0]
    return has_same_header and all(len(list_filled_cells(cells)) <= 1 for cells in cell_pairs)


def align_rows(rows: Matrix) -> Matrix:
    """Move the time, or else the date, of each row below that of the first row."""
    first_row = next((row for row in rows if len(list_filled_cells(row)) > 1), ())
    is_anchor = _is_time_cell if any(map(_is_time_cell, first_row)) else _is_date_cell
    anchor_index = _find_index(first_row, is_anchor)
    if anchor_index is None:
        return rows
    aligned_rows = [rows[0]]
    for row in rows[1:]:
        index = None if is_anchor(row[anchor_index]) else _find_index(row, is_anchor)
        if index is not None and len(list_filled_cells(row)) > 1:
            row = _move_cell(row, index, anchor_index, aligned_rows[-1])
        aligned_rows.append(row)
    return aligned_rows


def _move_cell(row: Row, index: int, target_index: int, previous_row: Row) -> Row:
    missing_count = target_index - index
    if missing_count > 0 and not list_filled_cells(row[-missing_count:]):
        # Text copied from a web page omits the cells that are merged with the row above.
        return [*previous_row[:missing_count], *row[:-missing_count]]
    target_cell = row[target_index]
    is_swapped = abs(missing_count) == 1 and not previous_row[index].has_only_tokens
    if is_swapped and has_wording(target_cell) and not target_cell.tokens:
        cells = list(row)
        cells[index], cells[target_index] = target_cell, row[index]
        return cells
    return row


def _find_index(row: Row, predicate: Callable[[MatrixCell], bool]) -> int | None:
    return next((index for index, cell in enumerate(row) if predicate(cell)), None)


def _is_time_cell(cell: MatrixCell) -> bool:
    return cell.has_only_tokens and cell.timing.start_time is not None


def _is_date_cell(cell: MatrixCell) -> bool:
    return cell.has_only_tokens and cell.timing.date is not None
