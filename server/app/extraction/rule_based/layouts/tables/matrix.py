"""A table as rows of equal length, in which a merged cell fills every position that it spans."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import TypeVar

from app.extraction.rule_based.document import Table
from app.extraction.rule_based.timing import Timing, collect_timing
from app.extraction.rule_based.tokens.token_types import MonthToken, Token
from app.extraction.rule_based.tokens.tokenizer import remove_tokens, tokenize

Item = TypeVar("Item")

# One very long row above many short ones would otherwise cost quadratic time and memory.
_MAX_POSITION_COUNT = 25_000
# Allows for a footnote mark or a recognition error beside a date or a time.
_MAX_STRAY_BYTE_COUNT = 6
_DITTO_MARKS = ('"', "〃", "↑", "^", "^^", "-do-", "ditto", "同上")


@dataclass(frozen=True, eq=False)
class MatrixCell:
    """Cells compare by identity, so two positions hold equal cells only if they are merged."""

    text: str
    confidence: float = 1.0
    tokenize_text: Callable[[str], list[Token]] = tokenize

    @cached_property
    def label(self) -> str:
        """The text on one line, with letter-spaced or vertical words ("星 期 一") closed up."""
        words = self.text.split()
        is_letter_spaced = all(len(word) == 1 and word.isalpha() for word in words)
        return "".join(words) if is_letter_spaced else " ".join(words)

    @cached_property
    def tokens(self) -> list[Token]:
        return self.tokenize_text(self.label)

    @cached_property
    def timing(self) -> Timing:
        return collect_timing(self.tokens)

    @cached_property
    def remainder(self) -> str:
        return remove_tokens(self.label, self.tokens).strip()

    @property
    def month(self) -> MonthToken | None:
        return next((token for token in self.tokens if isinstance(token, MonthToken)), None)

    @cached_property
    def has_only_tokens(self) -> bool:
        stray_text = "".join(filter(str.isalpha, self.remainder))
        return bool(self.tokens) and len(stray_text.encode()) <= _MAX_STRAY_BYTE_COUNT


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
    tokenize_text = cache(tokenize)
    rows = [[EMPTY_CELL] * column_count for _ in range(row_count)]
    for cell in cells:
        matrix_cell = MatrixCell(cell.text.strip(), cell.confidence, tokenize_text)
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
    return MatrixCell(text, confidence, filled_cells[0].tokenize_text)


def has_majority(items: Sequence[Item], predicate: Callable[[Item], object]) -> bool:
    return sum(1 for item in items if predicate(item)) * 2 > len(items)
