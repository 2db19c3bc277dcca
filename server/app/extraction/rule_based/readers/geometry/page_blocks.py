"""Arranges the words of one page as lines and tables in reading order."""

import math
import statistics
from collections.abc import Iterator, Sequence
from itertools import pairwise

from app.extraction.rule_based.document import Line, Page, Rule, Table
from app.extraction.rule_based.fields.labels import is_bare_label
from app.extraction.rule_based.readers.geometry.aligned_columns import (
    find_column_borders,
    split_aligned_ranges,
)
from app.extraction.rule_based.readers.geometry.aligned_tables import (
    build_aligned_table,
    group_words_by_column,
    split_into_cells,
)
from app.extraction.rule_based.readers.geometry.page_columns import split_page_columns
from app.extraction.rule_based.readers.geometry.reading_order import order_regions
from app.extraction.rule_based.readers.geometry.ruled_tables import find_ruled_tables
from app.extraction.rule_based.readers.geometry.text_rows import (
    TextRow,
    compute_body_size,
    compute_confidence,
    group_text_rows,
    list_stacked_phrases,
    measure_gap,
)

# Sizes within this fraction of the body size are body text.
BODY_SIZE_TOLERANCE = 0.12

# In line heights.
MIN_PARAGRAPH_SPACING = 0.35
MAX_LINE_GAP = 1.0
MAX_LABEL_WIDTH = 9

MIN_DISPLAY_PROMINENCE = 1.5


def build_page_blocks(page: Page) -> list[Line | Table]:
    if not page.words:
        return []
    body_size = compute_body_size(page.words)
    items = list(_arrange_page(page, body_size))
    gaps = [math.inf, *(_measure_spacing(*pair) for pair in pairwise(items))]
    body_gap = _estimate_line_gap(gaps) + MIN_PARAGRAPH_SPACING

    blocks: list[Line | Table] = []
    for item, gap in zip(items, gaps, strict=True):
        if isinstance(item, Table):
            blocks.append(item)
            continue
        # The lines of a poster's title are often set wider apart than those of its body.
        max_gap = MAX_LINE_GAP if item.size >= MIN_DISPLAY_PROMINENCE * body_size else body_gap
        blocks.append(_build_line(item, body_size, starts_paragraph=gap > max_gap))
    return blocks


def _arrange_page(page: Page, body_size: float) -> Iterator[TextRow | Table]:
    tables, words = find_ruled_tables(page.words, page.rules, body_size)
    for region in order_regions(tables, words):
        if isinstance(region, Table):
            yield region
            continue
        for rows in split_page_columns(group_text_rows(region)):
            yield from _arrange_rows(rows, page.rules.horizontal)


def _arrange_rows(rows: list[TextRow], rules: Sequence[Rule]) -> Iterator[TextRow | Table]:
    for aligned_rows in split_aligned_ranges(rows):
        borders = find_column_borders(aligned_rows)
        if table := build_aligned_table(aligned_rows, borders, rules):
            yield table
        elif text_boxes := _split_side_by_side_text(aligned_rows, borders):
            for box_rows in text_boxes:
                yield from _arrange_rows(box_rows, rules)
        else:
            yield from aligned_rows


def _split_side_by_side_text(rows: list[TextRow], borders: list[float]) -> list[list[TextRow]]:
    """Return the rows of each separate text box, or none where each row reads as one line."""
    lines = [split_into_cells(row, borders) for row in rows]
    words_by_column = group_words_by_column(lines)
    if len(rows) == 1 or len(words_by_column) == 1:
        return []
    columns = [group_text_rows(words) for _, words in sorted(words_by_column.items())]
    has_labels_on_left = (
        min(words_by_column) in lines[0]
        and (len(columns[0]) == 1 or all(map(_is_label, columns[0])))
        and not all(is_bare_label(cell.text) for cell in lines[0].values())
    )
    return [] if has_labels_on_left else columns


def _is_label(row: TextRow) -> bool:
    return row.box.width <= MAX_LABEL_WIDTH * row.size and not row.tokens


def _measure_spacing(previous: TextRow | Table, item: TextRow | Table) -> float:
    """Return the gap in line heights, or infinity at a table, a new size or a new column."""
    if isinstance(previous, Table) or isinstance(item, Table):
        return math.inf
    if max(previous.size, item.size) >= MIN_DISPLAY_PROMINENCE * min(previous.size, item.size):
        return math.inf
    is_below = item.box.center_y > previous.box.bottom and list_stacked_phrases(previous, item)
    return measure_gap(previous, item) if is_below else math.inf


def _estimate_line_gap(gaps: Sequence[float]) -> float:
    """Return the usual gap between the lines of one paragraph."""
    line_gaps = [max(gap, 0) for gap in gaps if gap < MAX_LINE_GAP]
    return statistics.median_low(line_gaps) if line_gaps else 0


def _build_line(row: TextRow, body_size: float, starts_paragraph: bool) -> Line:
    prominence = row.size / body_size
    return Line(
        text=row.separated_text,
        prominence=1.0 if abs(prominence - 1) < BODY_SIZE_TOLERANCE else round(prominence, 2),
        confidence=compute_confidence(row.words),
        starts_paragraph=starts_paragraph,
        box=row.box,
    )
