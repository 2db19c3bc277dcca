"""Builds tables from the words inside grids of rules."""

from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from app.extraction.rule_based.document import Box, Cell, Rules, Table, Word, merge_boxes
from app.extraction.rule_based.readers.geometry.merged_cells import WordsByCell, split_merged_cells
from app.extraction.rule_based.readers.geometry.outer_labels import add_label_cells
from app.extraction.rule_based.readers.geometry.rule_grids import find_grids
from app.extraction.rule_based.readers.geometry.text_rows import (
    compute_confidence,
    group_text_rows,
    join_words,
)

MIN_ROW_COUNT = 2
MIN_COLUMN_COUNT = 2
MIN_UNRULED_ROW_COUNT = 4
MIN_SINGLE_ROW_SIZE = 3


class RuledTable(NamedTuple):
    table: Table
    box: Box


def find_ruled_tables(
    words: Sequence[Word], rules: Rules, text_size: float
) -> tuple[list[RuledTable], list[Word]]:
    """Return the tables that `rules` draw, and the words outside them."""
    grids = sorted(find_grids(rules, text_size), key=len, reverse=True)
    grids = [grid for grid in grids if _is_table(_assign_words(words, grid))]
    grid_boxes = [merge_boxes(grid) for grid in grids]
    outside_rows = group_text_rows(
        word for word in words if not any(box.contains_center(word.box) for box in grid_boxes)
    )

    tables = []
    remaining_words = list(words)
    for grid in grids:
        for cells in _read_grid(add_label_cells(grid, outside_rows), remaining_words):
            tables.append(RuledTable(_build_table(cells), merge_boxes(list(cells))))
            table_words = {word for cell_words in cells.values() for word in cell_words}
            remaining_words = [word for word in remaining_words if word not in table_words]
    return tables, remaining_words


def _read_grid(cell_boxes: list[Box], words: list[Word]) -> list[WordsByCell]:
    """Return the filled cells of each table in the grid."""
    cells = _drop_unruled_rows(split_merged_cells(_assign_words(words, cell_boxes)))
    return list(filter(_is_table, _split_stacked_tables(cells)))


def _assign_words(words: Sequence[Word], cell_boxes: list[Box]) -> WordsByCell:
    sorted_words = sorted(words, key=lambda word: word.box.center_y)
    y_values = [word.box.center_y for word in sorted_words]
    cells: WordsByCell = defaultdict(list)
    for box in cell_boxes:
        start, end = bisect_left(y_values, box.top), bisect_left(y_values, box.bottom)
        for word in sorted_words[start:end]:
            if box.contains_center(word.box):
                cells[box].append(word)
    return cells


def _drop_unruled_rows(cells: WordsByCell) -> WordsByCell:
    """Leave to alignment each grid row that holds a list of dates or times without rules."""
    has_list_by_top: dict[float, bool] = {}
    list_tops = {box.top for box, words in cells.items() if _is_unruled_list(words)}
    for box in sorted(cells, key=lambda box: box.left):
        # A date or time in a cell further left applies to the whole list, so that row stays.
        if box.top in list_tops and any(row.tokens for row in group_text_rows(cells[box])):
            has_list_by_top.setdefault(box.top, _is_unruled_list(cells[box]))
    return {
        box: words
        for box, words in cells.items()
        if not has_list_by_top.get(box.top) or _is_row_heading(box, cells)
    }


def _is_row_heading(box: Box, cells: WordsByCell) -> bool:
    return box.left == min(other.left for other in cells) and len(group_text_rows(cells[box])) == 1


def _is_unruled_list(words: list[Word]) -> bool:
    labels = [row.phrases[0] for row in group_text_rows(words)]
    if len(labels) < MIN_UNRULED_ROW_COUNT:
        return False
    type_counts = Counter(label.leading_token_type for label in labels if label.is_day_or_time)
    return max(type_counts.values(), default=0) >= MIN_UNRULED_ROW_COUNT


def _split_stacked_tables(cells: WordsByCell) -> list[WordsByCell]:
    """Separate two tables that touch, at the row where no column continues."""
    for top in sorted({box.top for box in cells}):
        parts = [box for box in cells if box.top < top], [box for box in cells if box.top >= top]
        upper_columns, lower_columns = ({(box.left, box.right) for box in part} for part in parts)
        if upper_columns.isdisjoint(lower_columns) and all(map(_has_several_rows, parts)):
            return [{box: cells[box] for box in part} for part in parts]
    return [cells]


def _is_table(cells: WordsByCell) -> bool:
    """Accept several rows of cells, or one row of cells that each hold several lines."""
    line_counts = (len(group_text_rows(words)) for words in cells.values())
    return (
        _has_several_rows(cells)
        or sum(count >= MIN_SINGLE_ROW_SIZE for count in line_counts) >= MIN_SINGLE_ROW_SIZE
    )


def _has_several_rows(cells: Iterable[Box]) -> bool:
    cell_counts = Counter(box.top for box in cells).values()
    return sum(cell_count >= MIN_COLUMN_COUNT for cell_count in cell_counts) >= MIN_ROW_COUNT


def _build_table(cells: WordsByCell) -> Table:
    """Index the rows and columns in which some text starts, which omits empty spacers."""
    tops = sorted({box.top for box in cells})
    lefts = sorted({box.left for box in cells})
    table_cells = []
    for box in sorted(cells, key=lambda box: (box.top, box.left)):
        row_index, column_index = tops.index(box.top), lefts.index(box.left)
        table_cells.append(
            Cell(
                text=join_words(cells[box]),
                row_index=row_index,
                column_index=column_index,
                row_span=bisect_left(tops, box.bottom) - row_index,
                column_span=bisect_left(lefts, box.right) - column_index,
                confidence=compute_confidence(cells[box]),
                box=box,
            )
        )
    return Table(tuple(table_cells))
