"""Builds tables from the words inside grids of rules."""

import statistics
from bisect import bisect, bisect_left
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import replace
from itertools import product
from typing import NamedTuple

from app.extraction.rule_based.document import Box, Cell, Rules, Table, Word, merge_boxes
from app.extraction.rule_based.readers.geometry.merged_cells import WordsByCell, split_merged_cells
from app.extraction.rule_based.readers.geometry.outer_labels import add_label_cells
from app.extraction.rule_based.readers.geometry.rule_grids import find_grids, list_borders
from app.extraction.rule_based.readers.geometry.text_rows import (
    compute_confidence,
    group_text_rows,
    join_words,
)

# In line heights.
MIN_ROW_HEIGHT = 0.9
MAX_TEXT_OVERFLOW = 1.0

MIN_ROW_COUNT = 2
MIN_COLUMN_COUNT = 2
MIN_UNRULED_ROW_COUNT = 4
MIN_SINGLE_ROW_SIZE = 3
MIN_ALIGNED_CELL_RATIO = 0.6
MAX_OVERFLOWING_CELL_RATIO = 1 / 3

# Less than half, because a cell that fills half of a time column starts on the half hour.
MAX_CLIPPED_WIDTH_RATIO = 0.45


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
            tables.append(RuledTable(_build_table(cells, text_size), merge_boxes(list(cells))))
            table_words = {word for cell_words in cells.values() for word in cell_words}
            remaining_words = [word for word in remaining_words if word not in table_words]
    return tables, remaining_words


def _read_grid(cell_boxes: list[Box], words: list[Word]) -> list[WordsByCell]:
    """Return the filled cells of each table in the grid."""
    cells = split_merged_cells(_widen_clipped_cells(_assign_words(words, cell_boxes)))
    cells = _drop_unruled_rows(cells)
    return list(filter(_is_table, _split_stacked_tables(cells)))


def _assign_words(words: Sequence[Word], cell_boxes: list[Box]) -> WordsByCell:
    x_values, y_values = list_borders(cell_boxes)
    boxes_by_position: dict[tuple[int, int], Box] = {}
    for box in cell_boxes:
        columns = range(bisect(x_values, box.left), bisect(x_values, box.right))
        rows = range(bisect(y_values, box.top), bisect(y_values, box.bottom))
        boxes_by_position |= dict.fromkeys(product(columns, rows), box)

    cells: WordsByCell = defaultdict(list)
    for word in words:
        position = bisect(x_values, word.box.center_x), bisect(y_values, word.box.center_y)
        if position in boxes_by_position:
            cells[boxes_by_position[position]].append(word)
    return cells


def _widen_clipped_cells(cells: WordsByCell) -> WordsByCell:
    """Restore the width of a cell from which a stray rule cuts an empty part on the left."""
    lefts_by_right = defaultdict(list)
    for box in cells:
        lefts_by_right[box.right].append(box.left)
    column_lefts = {right: statistics.mode(lefts) for right, lefts in lefts_by_right.items()}

    def widen_box(box: Box) -> Box:
        left = column_lefts[box.right]
        if not 0 < box.left - left < MAX_CLIPPED_WIDTH_RATIO * (box.right - left):
            return box
        has_other_column = any(left < right <= box.left for right in column_lefts)
        return box if has_other_column else replace(box, left=left)

    return {widen_box(box): words for box, words in cells.items()}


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
    rows = group_text_rows(words) if len(words) >= MIN_UNRULED_ROW_COUNT else []
    if len(rows) < MIN_UNRULED_ROW_COUNT:
        return False
    labels = [row.phrases[0] for row in rows]
    type_counts = Counter(label.leading_token_type for label in labels if label.is_day_or_time)
    return max(type_counts.values(), default=0) >= MIN_UNRULED_ROW_COUNT


def _split_stacked_tables(cells: WordsByCell) -> list[WordsByCell]:
    """Separate two tables that touch, at the row where no column continues."""
    tops_by_column = defaultdict(list)
    for box in cells:
        tops_by_column[box.left, box.right].append(box.top)
    column_extents = [(min(tops), max(tops)) for tops in tops_by_column.values()]
    for top in sorted({box.top for box in cells}):
        if any(first_top < top <= last_top for first_top, last_top in column_extents):
            continue
        parts = [box for box in cells if box.top < top], [box for box in cells if box.top >= top]
        if all(map(_has_several_rows, parts)):
            return [{box: cells[box] for box in part} for part in parts]
    return [cells]


def _is_table(cells: WordsByCell) -> bool:
    if _has_text_across_rules(cells):
        return False
    return _are_aligned_in_rows(cells) and (_has_several_rows(cells) or _has_tall_row(cells))


def _has_text_across_rules(cells: WordsByCell) -> bool:
    """The edges in a poster's photograph may form a grid, but its text ignores their columns."""
    overflowing_cell_count = sum(
        any(word.box.width > box.width + MAX_TEXT_OVERFLOW * word.size for word in words)
        for box, words in cells.items()
    )
    return overflowing_cell_count > MAX_OVERFLOWING_CELL_RATIO * len(cells)


def _has_tall_row(cells: WordsByCell) -> bool:
    """Detect a row of several cells that each hold several lines."""
    tall_cell_counts = Counter(
        box.top
        for box, words in cells.items()
        if len(group_text_rows(words)) >= MIN_SINGLE_ROW_SIZE
    )
    return any(count >= MIN_SINGLE_ROW_SIZE for count in tall_cell_counts.values())


def _are_aligned_in_rows(cells: Collection[Box]) -> bool:
    """The panels and pictures of a poster also enclose text, but seldom share a top or bottom."""
    top_counts = Counter(box.top for box in cells)
    bottom_counts = Counter(box.bottom for box in cells)
    aligned_count = sum(top_counts[box.top] > 1 or bottom_counts[box.bottom] > 1 for box in cells)
    return aligned_count >= MIN_ALIGNED_CELL_RATIO * len(cells)


def _has_several_rows(cells: Iterable[Box]) -> bool:
    cell_counts = Counter(box.top for box in cells).values()
    return sum(cell_count >= MIN_COLUMN_COUNT for cell_count in cell_counts) >= MIN_ROW_COUNT


def _build_table(cells: WordsByCell, text_size: float) -> Table:
    """Index the rows and columns in which some text starts, which omits empty spacers."""
    tops = _list_row_tops(cells, text_size)
    lefts = sorted({box.left for box in cells})
    table_cells = []
    for box in sorted(cells, key=lambda box: (bisect(tops, box.top), box.left)):
        row_index, column_index = bisect(tops, box.top) - 1, bisect_left(lefts, box.left)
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


def _list_row_tops(cells: Collection[Box], text_size: float) -> list[float]:
    """Omit a top that is only the second edge of a blurred border."""
    bottoms = {box.bottom for box in cells}
    row_tops: list[float] = []
    for top in sorted({box.top for box in cells}):
        is_near_previous = row_tops and top - row_tops[-1] < MIN_ROW_HEIGHT * text_size
        if not is_near_previous or any(row_tops[-1] < bottom <= top for bottom in bottoms):
            row_tops.append(top)
    return row_tops
