"""Extends a grid over the row and column labels that are printed outside its rules."""

from collections.abc import Sequence
from itertools import pairwise

from app.extraction.rule_based.document import Box, merge_boxes
from app.extraction.rule_based.readers.geometry.rule_grids import list_borders
from app.extraction.rule_based.readers.geometry.text_rows import TextRow

MIN_LABEL_COUNT = 3

# In line heights: the gap between a label and the grid.
MAX_ROW_LABEL_GAP = 5
MAX_COLUMN_LABEL_GAP = 2.5


def add_label_cells(cell_boxes: list[Box], outside_rows: Sequence[TextRow]) -> list[Box]:
    """Add a column to the left and a row above, where `outside_rows` have days or times there."""
    grid_box = merge_boxes(cell_boxes)
    phrases = [phrase for row in outside_rows for phrase in row.phrases]
    x_values, y_values = list_borders(cell_boxes)
    label_boxes = []

    row_labels = [phrase.box for phrase in phrases if _is_row_label(phrase, grid_box)]
    if len(row_labels) >= MIN_LABEL_COUNT:
        left = merge_boxes(row_labels).left
        label_boxes += [Box(left, top, grid_box.left, bottom) for top, bottom in pairwise(y_values)]

    column_labels = [phrase.box for phrase in phrases if _is_column_label(phrase, grid_box)]
    if len(column_labels) >= MIN_LABEL_COUNT:
        top = merge_boxes(column_labels).top
        label_boxes += [Box(left, top, right, grid_box.top) for left, right in pairwise(x_values)]
    return cell_boxes + label_boxes


def _is_row_label(phrase: TextRow, grid_box: Box) -> bool:
    gap = (grid_box.left - phrase.box.right) / phrase.size
    is_beside = grid_box.top < phrase.box.center_y < grid_box.bottom
    return is_beside and 0 < gap < MAX_ROW_LABEL_GAP and phrase.is_day_or_time


def _is_column_label(phrase: TextRow, grid_box: Box) -> bool:
    gap = (grid_box.top - phrase.box.center_y) / phrase.size
    is_above = grid_box.left < phrase.box.center_x < grid_box.right
    return is_above and 0 < gap < MAX_COLUMN_LABEL_GAP and phrase.is_day_or_time
