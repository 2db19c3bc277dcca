"""Assigns the blocks of a week view to grid rows, by an axis of hours or of class periods."""

import math
from bisect import bisect
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from app.extraction.rule_based.document import Cell, merge_boxes
from app.extraction.rule_based.layouts.tables.shared.matrix import has_majority
from app.extraction.rule_based.layouts.week_view.block_times import (
    compute_block_minutes,
    find_printed_time,
    format_time_range,
)
from app.extraction.rule_based.layouts.week_view.blocks import Block
from app.extraction.rule_based.layouts.week_view.hour_axis import HourAxis
from app.extraction.rule_based.readers.geometry.merged_cells import MIN_TEXT_GAP
from app.extraction.rule_based.readers.geometry.text_rows import (
    TextRow,
    compute_confidence,
    group_text_rows,
    join_words,
    list_words,
    measure_gap,
    split_between,
)
from app.extraction.rule_based.tokens.tokenizer import split_around_tokens

# Row 0 of the grid holds the days, and column 0 the row labels.
FIRST_BODY_INDEX = 1

# The confidence of a time that is estimated from the position of text without a frame.
ESTIMATED_TIME_CONFIDENCE = 0.5

# In line heights.
MAX_ALL_DAY_HEIGHT = 2.5
MAX_LABEL_LINE_GAP = 1.0

MIN_PERIOD_COUNT = 3
MAX_CARD_WIDTH_RATIO = 0.97
MIN_OFF_GRID_RATIO = 0.2


def build_hour_rows(blocks: Sequence[Block], axis: HourAxis, column_width: float) -> list[Cell]:
    """Give each block a row. Return no cells for an ordinary table with a row for each hour."""
    if not _is_positioned_by_time(blocks, axis, column_width):
        return []
    cells = []
    sorted_blocks = sorted(blocks, key=lambda block: block.box.top)
    for row_index, block in enumerate(sorted_blocks, start=FIRST_BODY_INDEX):
        cells += _build_hour_row(block, axis, row_index)
    return cells


def build_period_rows(
    blocks: Sequence[Block], axis_rows: Sequence[TextRow], column_width: float
) -> list[Cell]:
    """Span each block over the labels beside it. Return no cells unless the blocks float."""
    labels = split_between(axis_rows, lambda *pair: measure_gap(*pair) > MAX_LABEL_LINE_GAP)
    if len(labels) < MIN_PERIOD_COUNT or not _are_floating(blocks, column_width):
        return []
    cells = [
        Cell(join_words(list_words(label)), row_index, 0)
        for row_index, label in enumerate(labels, start=FIRST_BODY_INDEX)
    ]
    centers = [merge_boxes([row.box for row in label]).center_y for label in labels]
    for block in blocks:
        start, end = bisect(centers, block.box.top), bisect(centers, block.box.bottom)
        if start == end and block.is_floating:
            # No label lies beside this card, so the labels are not the axis of the cards.
            return []
        if start < end:
            cell = _build_cell(block, FIRST_BODY_INDEX + start)
            cells.append(replace(cell, row_span=end - start))
    return cells


def _build_hour_row(block: Block, axis: HourAxis, row_index: int) -> list[Cell]:
    cell = _build_cell(block, row_index)
    printed_time = find_printed_time(block)
    if not printed_time and _is_all_day(block, axis):
        return [cell]
    if not printed_time and not block.frame:
        cell = replace(cell, confidence=ESTIMATED_TIME_CONFIDENCE)

    time_range = format_time_range(compute_block_minutes(block, axis))
    parts = split_around_tokens(cell.text, [printed_time] if printed_time else [])
    # With the time in the cell, the grid parser keeps consecutive equal titles apart.
    lines = [time_range, *(part.strip(" ,\n") for part in parts)]
    return [Cell(time_range, row_index, 0), replace(cell, text="\n".join(filter(None, lines)))]


def _build_cell(block: Block, row_index: int) -> Cell:
    confidence = compute_confidence(block.words)
    return Cell(join_words(block.words), row_index, block.column_index, confidence=confidence)


def _are_floating(blocks: Sequence[Block], column_width: float) -> bool:
    """Tell blocks from filled table cells, of which two with one color look like one block."""
    has_separate_texts = any(map(_holds_separate_texts, blocks))
    max_width = MAX_CARD_WIDTH_RATIO * column_width if has_separate_texts else math.inf
    return has_majority(blocks, lambda block: block.is_floating and block.box.width < max_width)


def _holds_separate_texts(block: Block) -> bool:
    row_pairs = pairwise(group_text_rows(block.words))
    return any(measure_gap(upper, lower) >= MIN_TEXT_GAP for upper, lower in row_pairs)


def _is_positioned_by_time(blocks: Sequence[Block], axis: HourAxis, column_width: float) -> bool:
    if not has_majority(blocks, lambda block: block.frame):
        return has_majority(blocks, find_printed_time)
    if axis.has_labels_on_gridlines or _are_floating(blocks, column_width):
        return True
    return sum(_is_off_grid(block, axis) for block in blocks) >= MIN_OFF_GRID_RATIO * len(blocks)


def _is_off_grid(block: Block, axis: HourAxis) -> bool:
    """Return whether `block` starts or ends between two labels."""
    origin = axis.labels[0].minutes
    row_minutes = math.gcd(*(label.minutes - origin for label in axis.labels)) or 1
    return any((minutes - origin) % row_minutes for minutes in compute_block_minutes(block, axis))


def _is_all_day(block: Block, axis: HourAxis) -> bool:
    """Detect a one-line banner between the header and the first hour."""
    is_one_line = block.box.height < MAX_ALL_DAY_HEIGHT * block.words[0].size
    return is_one_line and axis.convert_position(block.box.center_y) < axis.labels[0].minutes
