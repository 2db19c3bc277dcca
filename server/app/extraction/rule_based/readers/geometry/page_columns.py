"""Splits a multi-column page into parts that each read from top to bottom."""

from collections import Counter
from collections.abc import Sequence
from itertools import groupby

from app.extraction.rule_based.document import merge_boxes
from app.extraction.rule_based.readers.geometry.text_rows import (
    TextRow,
    group_text_rows,
    list_words,
    split_between,
)
from app.extraction.rule_based.tokens.token_types import Token

MIN_COLUMN_WIDTH_RATIO = 0.18
MIN_COLUMN_ROW_COUNT = 3
MIN_ENTRY_ROW_RATIO = 0.2
MIN_PROSE_ROW_RATIO = 0.6

# In line heights.
MIN_PROSE_ROW_WIDTH = 11

# The phrases of each row that lie on one side of a gutter.
Column = list[list[TextRow]]


def split_page_columns(rows: list[TextRow]) -> list[list[TextRow]]:
    """Return the parts of `rows` in reading order. The columns of one table stay together."""
    for gutter_x in _list_gutter_candidates(rows):
        start, end = _find_longest_open_range(rows, gutter_x)
        left_column, right_column = _split_rows(rows[start:end], gutter_x)
        if _are_independent(left_column, right_column):
            parts = [
                rows[:start],
                _regroup_rows(left_column),
                _regroup_rows(right_column),
                rows[end:],
            ]
            return [column for part in parts for column in split_page_columns(part)]
    return [rows] if rows else []


def _list_gutter_candidates(rows: Sequence[TextRow]) -> list[float]:
    """Return each x away from the margins at which several phrases start."""
    if not rows:
        return []
    box = merge_boxes([row.box for row in rows])
    margin = MIN_COLUMN_WIDTH_RATIO * box.width
    lefts = sorted(phrase.box.left for row in rows for phrase in row.phrases)
    inner_lefts = [left for left in lefts if box.left + margin < left < box.right - margin]
    clusters = split_between(inner_lefts, lambda previous, left: left - previous > rows[-1].size)
    return [cluster[0] for cluster in clusters if len(cluster) >= MIN_COLUMN_ROW_COUNT]


def _find_longest_open_range(rows: Sequence[TextRow], gutter_x: float) -> tuple[int, int]:
    def is_crossing(index: int) -> bool:
        return any(phrase.box.left < gutter_x < phrase.box.right for phrase in rows[index].phrases)

    groups = groupby(range(len(rows)), key=is_crossing)
    open_ranges = [list(indices) for is_crossed, indices in groups if not is_crossed]
    indices = max(open_ranges, key=len, default=[0])
    return indices[0], indices[-1] + 1


def _split_rows(rows: Sequence[TextRow], gutter_x: float) -> tuple[Column, Column]:
    left_column, right_column = [], []
    for row in rows:
        left_count = sum(phrase.box.left < gutter_x for phrase in row.phrases)
        left_column.append(row.phrases[:left_count])
        right_column.append(row.phrases[left_count:])
    return list(filter(None, left_column)), list(filter(None, right_column))


def _are_independent(left_column: Column, right_column: Column) -> bool:
    """Return whether both sides are prose, or both are lists with their own dates or times."""
    if min(len(left_column), len(right_column)) < MIN_COLUMN_ROW_COUNT:
        return False
    entry_type = _find_entry_type(left_column)
    if entry_type:
        return entry_type == _find_entry_type(right_column)
    return _is_prose(left_column) and _is_prose(right_column)


def _find_entry_type(column: Column) -> type[Token] | None:
    """Return the token type that starts the entries of `column`, if it is a list with titles."""
    min_count = max(MIN_ENTRY_ROW_RATIO * len(column), MIN_COLUMN_ROW_COUNT)
    type_counts = Counter(phrases[0].leading_token_type for phrases in column)
    del type_counts[None]
    title_count = sum(any(phrase.has_description for phrase in phrases) for phrases in column)
    for token_type, entry_count in type_counts.most_common(1):
        if min(entry_count, title_count) >= min_count:
            return token_type
    return None


def _is_prose(column: Column) -> bool:
    unbroken_rows = [phrases[0] for phrases in column if len(phrases) == 1]
    long_rows = [row for row in unbroken_rows if row.box.width >= MIN_PROSE_ROW_WIDTH * row.size]
    return sum(row.has_description for row in long_rows) >= MIN_PROSE_ROW_RATIO * len(column)


def _regroup_rows(column: Column) -> list[TextRow]:
    return group_text_rows(list_words(phrase for phrases in column for phrase in phrases))
