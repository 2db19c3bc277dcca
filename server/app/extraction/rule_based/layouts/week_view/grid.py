"""Week views: days as columns, and blocks whose position and height give their times.

A week view is rewritten as a grid that states each block's times, which the grid parser then reads.
"""

import math
import statistics
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from app.extraction.rule_based.document import Box, Cell, Document, Line, Page, Table, merge_boxes
from app.extraction.rule_based.layouts.week_view.blocks import find_blocks
from app.extraction.rule_based.layouts.week_view.day_columns import (
    DayHeader,
    find_column_edges,
    find_day_headers,
)
from app.extraction.rule_based.layouts.week_view.hour_axis import fit_hour_axis
from app.extraction.rule_based.layouts.week_view.rows import (
    FIRST_BODY_INDEX,
    build_hour_rows,
    build_period_rows,
)
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks
from app.extraction.rule_based.readers.geometry.text_rows import TextRow, group_text_rows

MIN_AXIS_ROW_COUNT = 3

# The distance from the center of the first day's label to the axis, in column widths.
MAX_AXIS_DISTANCE = 1.3

# The grid continues below the last label by up to this many times the distance between labels.
MAX_TRAILING_ROW_COUNT = 1.2


def convert_week_views(document: Document) -> Document:
    """Replace the blocks of each page that holds a week view."""
    blocks = list(document.blocks)
    for page in reversed(document.pages):
        if page_blocks := _convert_page(page):
            blocks[page.block_indexes[0] : page.block_indexes[-1] + 1] = page_blocks
    return Document(tuple(blocks), document.is_truncated)


def _convert_page(page: Page) -> list[Line | Table]:
    """Keep the text above and below the week, and drop the sidebar beside it."""
    headers = list(find_day_headers(group_text_rows(page.words)))
    for header in headers:
        next_week_top = _find_next_week_top(header, headers)
        axis_rows = [row for row in _find_axis_rows(page, header) if row.box.bottom < next_week_top]
        if len(axis_rows) < MIN_AXIS_ROW_COUNT:
            continue
        bottom = min(_estimate_grid_bottom(axis_rows), next_week_top)
        if table := _build_grid(page, header, axis_rows, bottom):
            upper_words = [word for word in page.words if word.box.center_y < header.box.top]
            lower_words = [word for word in page.words if word.box.center_y >= bottom]
            lower_page = replace(page, words=tuple(lower_words))
            return [
                *build_page_blocks(replace(page, words=tuple(upper_words))),
                table,
                *(_convert_page(lower_page) or build_page_blocks(lower_page)),
            ]
    return []


def _find_next_week_top(header: DayHeader, headers: Sequence[DayHeader]) -> float:
    lower_area = replace(header.box, top=header.box.bottom, bottom=math.inf)
    tops = [other.box.top for other in headers if lower_area.contains_center(other.box)]
    return min(tops, default=math.inf)


def _find_axis_rows(page: Page, header: DayHeader) -> list[TextRow]:
    """Return the column of numeric labels to the left of the first day."""
    first_box = header.labels[0].box
    left = first_box.center_x - MAX_AXIS_DISTANCE * header.column_width
    words = [
        word
        for word in page.words
        if word.box.center_y > header.box.bottom and left < word.box.right < first_box.left
    ]
    phrases = [phrase for row in group_text_rows(words) for phrase in row.phrases]
    labels = [phrase for phrase in phrases if _is_axis_label(phrase)]
    columns = (
        [other for other in labels if other.box.left < label.box.center_x < other.box.right]
        for label in labels
    )
    column = max(columns, key=len, default=[])
    if not column:
        return []
    box = merge_boxes([label.box for label in column])
    return [label for label in labels if box.left < label.box.center_x < box.right]


def _is_axis_label(phrase: TextRow) -> bool:
    has_value = bool(phrase.tokens) or any(map(str.isdecimal, phrase.text))
    return has_value and not phrase.has_description


def _estimate_grid_bottom(axis_rows: Sequence[TextRow]) -> float:
    pitches = [lower.box.top - upper.box.top for upper, lower in pairwise(axis_rows)]
    return axis_rows[-1].box.bottom + MAX_TRAILING_ROW_COUNT * statistics.median(pitches)


def _build_grid(
    page: Page, header: DayHeader, axis_rows: Sequence[TextRow], bottom: float
) -> Table | None:
    axis_right = statistics.median_high(row.box.right for row in axis_rows)
    edges = find_column_edges(header, axis_right, page.rules.vertical)
    blocks = []
    for column_index, (left, right) in enumerate(pairwise(edges), start=FIRST_BODY_INDEX):
        blocks += find_blocks(page, Box(left, header.box.bottom, right, bottom), column_index)

    hour_axis = fit_hour_axis(axis_rows, page.rules.horizontal)
    if hour_axis:
        cells = build_hour_rows(blocks, hour_axis, header.column_width)
    else:
        cells = build_period_rows(blocks, axis_rows, header.column_width)
    header_cells = [
        Cell(f"{label.name} {label.date}", 0, column_index)
        for column_index, label in enumerate(header.labels, start=FIRST_BODY_INDEX)
    ]
    return Table((*header_cells, *cells)) if cells else None
