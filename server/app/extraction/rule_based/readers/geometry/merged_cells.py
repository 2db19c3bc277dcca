"""Splits a merged cell whose text shows that it is several cells without a visible border.

Adjacent cells with the same fill have no edge between them, and a photo can lose a faint rule.
"""

from bisect import bisect
from collections import defaultdict
from collections.abc import Sequence
from itertools import combinations

from app.extraction.rule_based.document import Box, Word, merge_boxes
from app.extraction.rule_based.readers.geometry.rule_grids import list_borders
from app.extraction.rule_based.readers.geometry.text_rows import compute_body_size

# In line heights. The gap is wider than one blank line.
MIN_TEXT_GAP = 1.5
ALIGNMENT_TOLERANCE = 0.5

WordsByCell = dict[Box, list[Word]]


def split_merged_cells(cells: WordsByCell) -> WordsByCell:
    x_values, y_values = list_borders(cells)
    split_cells: WordsByCell = {}
    for box, words in cells.items():
        parts = _group_by_grid_position(words, x_values, y_values)
        is_split = len(parts) > 1 and _are_separate_cells(parts, compute_body_size(words))
        split_cells |= parts if is_split else {box: words}
    return split_cells


def _group_by_grid_position(
    words: list[Word], x_values: Sequence[float], y_values: Sequence[float]
) -> WordsByCell:
    parts: WordsByCell = defaultdict(list)
    for word in words:
        column = bisect(x_values, word.box.center_x)
        row = bisect(y_values, word.box.center_y)
        box = Box(x_values[column - 1], y_values[row - 1], x_values[column], y_values[row])
        parts[box].append(word)
    return parts


def _are_separate_cells(parts: WordsByCell, text_size: float) -> bool:
    """Return whether the texts are far apart, and all aligned alike within their positions."""
    text_boxes = {box: merge_boxes([word.box for word in words]) for box, words in parts.items()}
    overflows = (
        max(box.left - text.left, text.right - box.right) for box, text in text_boxes.items()
    )
    if max(overflows) > ALIGNMENT_TOLERANCE * text_size:
        return False
    gaps = (_measure_distance(*pair) for pair in combinations(text_boxes.values(), 2))
    top_offsets = [text.top - box.top for box, text in text_boxes.items()]
    center_offsets = [text.center_y - box.center_y for box, text in text_boxes.items()]
    return min(gaps) >= MIN_TEXT_GAP * text_size and any(
        max(offsets) - min(offsets) <= ALIGNMENT_TOLERANCE * text_size
        for offsets in (top_offsets, center_offsets)
    )


def _measure_distance(first: Box, second: Box) -> float:
    horizontal_gap = max(first.left, second.left) - min(first.right, second.right)
    vertical_gap = max(first.top, second.top) - min(first.bottom, second.bottom)
    return max(horizontal_gap, vertical_gap)
