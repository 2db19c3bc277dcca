"""A table as rows of equal length, in which a merged cell fills every position that it spans."""

from collections.abc import Callable, Iterable, Sequence
from typing import TypeVar

from app.extraction.rule_based.document import Table
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell, TextAnalyzer

Item = TypeVar("Item")

# One very long row above many short ones would otherwise cost quadratic time and memory.
_MAX_POSITION_COUNT = 25_000
_DITTO_MARKS = ('"', "〃", "↑", "^", "^^", "-do-", "ditto", "同上")


Row = Sequence[MatrixCell]
Matrix = Sequence[Row]

EMPTY_CELL = MatrixCell("")


def build_matrix(table: Table) -> Matrix:
    """Return no rows for a table without text, or with more than _MAX_POSITION_COUNT positions."""
    cells = [cell for cell in table.cells if cell.text.strip()]
    row_count = max((cell.row_index + cell.row_span for cell in cells), default=0)
    column_count = max((cell.column_index + cell.column_span for cell in cells), default=0)
    if row_count * column_count > _MAX_POSITION_COUNT:
        return []
    analyzer = TextAnalyzer()
    rows = [[EMPTY_CELL] * column_count for _ in range(row_count)]
    for cell in cells:
        matrix_cell = MatrixCell(cell.text.strip(), analyzer, cell.confidence)
        if matrix_cell.text.lower() in _DITTO_MARKS and cell.row_index > 0:
            matrix_cell = rows[cell.row_index - 1][cell.column_index]
        for row in rows[cell.row_index : cell.row_index + cell.row_span]:
            for column_index in range(cell.column_index, cell.column_index + cell.column_span):
                row[column_index] = matrix_cell
    return rows


def transpose_matrix(matrix: Matrix) -> Matrix:
    return list(zip(*matrix, strict=True))


def list_filled_cells(cells: Iterable[MatrixCell]) -> list[MatrixCell]:
    """Return the cells that have text, with each merged cell once."""
    return [cell for cell in dict.fromkeys(cells) if cell.text]


def join_cells(cells: Iterable[MatrixCell]) -> MatrixCell:
    """Return one cell whose lines are those of `cells`."""
    filled_cells = list_filled_cells(cells)
    if len(filled_cells) <= 1:
        return filled_cells[0] if filled_cells else EMPTY_CELL
    text = "\n".join(cell.text for cell in filled_cells)
    confidence = min(cell.confidence for cell in filled_cells)
    return MatrixCell(text, filled_cells[0].analyzer, confidence)


def has_majority(items: Sequence[Item], predicate: Callable[[Item], object]) -> bool:
    return sum(1 for item in items if predicate(item)) * 2 > len(items)
