"""Finds the ranges of rows whose phrases align in columns, and the borders of those columns."""

from bisect import bisect
from collections.abc import Iterable, Iterator, Sequence
from itertools import pairwise
from typing import NamedTuple

from app.extraction.rule_based.document import Box
from app.extraction.rule_based.readers.geometry.text_rows import TextRow, list_words

# In line heights.
MIN_GUTTER_WIDTH = 0.15
MAX_ROW_GAP = 7.0
MAX_WRAPPED_LINE_GAP = 0.6

MAX_SIZE_RATIO = 1.5
MIN_OPEN_GUTTER_RATIO = 0.6

# The fraction of rows whose text may overflow into the next column.
MAX_OVERFLOW_RATIO = 0.15

# A new row is compared with this many of the rows before it.
COMPARED_ROW_COUNT = 4


class Gutter(NamedTuple):
    left: float
    right: float


def split_aligned_ranges(rows: Sequence[TextRow]) -> Iterator[list[TextRow]]:
    """Yield each range of aligned rows, and every other row as a range of its own."""
    aligned_rows: list[TextRow] = []
    for row in rows:
        if aligned_rows and not _continues_range(aligned_rows, row):
            yield aligned_rows
            aligned_rows = []
        if aligned_rows or len(row.phrases) > 1:
            aligned_rows.append(row)
        else:
            yield [row]
    if aligned_rows:
        yield aligned_rows


def find_column_borders(rows: Sequence[TextRow]) -> list[float]:
    """Return the x of each border between the columns of `rows`."""
    split_rows = [row for row in rows if len(row.phrases) > 1]
    gutters = _find_gutters(
        boxes=[word.box for word in list_words(split_rows)],
        min_width=MIN_GUTTER_WIDTH * rows[0].size,
        max_overflow_count=int(MAX_OVERFLOW_RATIO * len(split_rows)),
    )
    borders = [(gutter.left + gutter.right) / 2 for gutter in gutters]
    # Spaces also align, as in "10:00 PM" above "11:00 PM", but no phrase starts after them.
    first_words = [phrase.words[0] for row in split_rows for phrase in row.phrases]
    start_columns = {bisect(borders, word.box.center_x) for word in first_words}
    return [border for index, border in enumerate(borders) if index + 1 in start_columns]


def _continues_range(aligned_rows: list[TextRow], row: TextRow) -> bool:
    previous_row = aligned_rows[-1]
    gap = (row.box.top - previous_row.box.bottom) / row.size
    if gap > MAX_ROW_GAP:
        return False

    compared_rows = [row for row in aligned_rows if len(row.phrases) > 1][-COMPARED_ROW_COUNT:]
    gutters = _find_phrase_gutters(compared_rows)
    open_count = _count_open_gutters(gutters, [row])
    if len(row.phrases) > 1:
        row_gutters = _find_phrase_gutters([row])
        open_count += _count_open_gutters(row_gutters, compared_rows)
        return open_count > MIN_OPEN_GUTTER_RATIO * (len(gutters) + len(row_gutters))

    if not gutters or open_count < len(gutters):
        return False
    is_in_first_column = row.box.left < gutters[0].left
    is_heading = is_in_first_column and gap > MAX_WRAPPED_LINE_GAP
    return not is_heading and row.size < MAX_SIZE_RATIO * compared_rows[-1].size


def _find_phrase_gutters(rows: Sequence[TextRow]) -> list[Gutter]:
    boxes = [phrase.box for row in rows for phrase in row.phrases]
    return _find_gutters(boxes, MIN_GUTTER_WIDTH * rows[0].size, max_overflow_count=0)


def _count_open_gutters(gutters: Iterable[Gutter], rows: Sequence[TextRow]) -> int:
    """Count the `gutters` that no phrase of `rows` covers completely."""
    boxes = [phrase.box for row in rows for phrase in row.phrases]
    return sum(
        not any(box.left <= gutter.left and gutter.right <= box.right for box in boxes)
        for gutter in gutters
    )


def _find_gutters(boxes: Sequence[Box], min_width: float, max_overflow_count: int) -> list[Gutter]:
    """Return the horizontal intervals between `boxes`, ignoring a few boxes that cross them."""
    edges = sorted([(box.left, 1) for box in boxes] + [(box.right, -1) for box in boxes])
    gutters: list[Gutter] = []
    candidates: list[tuple[int, Gutter]] = []
    overlap_count = 0
    for (left, count_change), (right, _) in pairwise(edges):
        overlap_count += count_change
        if overlap_count <= max_overflow_count:
            candidates.append((overlap_count, Gutter(left, right)))
        elif candidates:
            is_margin = candidates[0][1].left == edges[0][0]
            gutters.extend(_select_gutters(candidates, is_margin))
            candidates = []
    gutters.extend(_select_gutters(candidates, is_margin=True))
    return [gutter for gutter in gutters if gutter.right - gutter.left >= min_width]


def _select_gutters(candidates: list[tuple[int, Gutter]], is_margin: bool) -> list[Gutter]:
    """Of adjacent sparse intervals, keep the empty ones, or else the last one before a column."""
    empty_gutters = [gutter for overlap_count, gutter in candidates if overlap_count == 0]
    if empty_gutters or is_margin:
        return empty_gutters
    return [Gutter(candidates[0][1].left, candidates[-1][1].right)]
