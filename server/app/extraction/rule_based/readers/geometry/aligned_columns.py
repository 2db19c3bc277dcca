"""Finds the ranges of rows whose phrases align in columns, and the borders of those columns."""

from bisect import bisect
from collections.abc import Iterable, Sequence
from itertools import pairwise, zip_longest

from app.extraction.rule_based.readers.geometry.gutters import Gutter, find_gutters
from app.extraction.rule_based.readers.geometry.text_rows import (
    MIN_PHRASE_GAP,
    TextRow,
    build_text_row,
    list_stacked_phrases,
    list_words,
    measure_gap,
)

# In line heights.
MIN_GUTTER_WIDTH = 0.15
ALIGNMENT_TOLERANCE = 0.02
MAX_BADGE_GAP = 1.0
MAX_ROW_GAP = 7.0
MAX_WRAPPED_LINE_GAP = 0.6

MAX_SIZE_RATIO = 1.7
MIN_OPEN_GUTTER_RATIO = 0.6
MIN_HEADER_COLUMN_COUNT = 3

# The fraction of rows whose text may overflow into the next column.
MAX_OVERFLOW_RATIO = 0.15

# A new row is compared with this many of the rows before it.
COMPARED_ROW_COUNT = 4


def split_aligned_ranges(rows: Sequence[TextRow]) -> list[list[TextRow]]:
    """Return each range of aligned rows, and every other row as a range of its own."""
    ranges: list[list[TextRow]] = []
    merged_rows = _merge_staggered_rows(rows)
    for row, next_row in zip_longest(merged_rows, merged_rows[1:]):
        if ranges and _continues_range(ranges[-1], row, next_row):
            ranges[-1].append(row)
            continue
        new_range = [row]
        if ranges and _is_header_of(ranges[-1], row):
            new_range.insert(0, ranges[-1].pop())
        while ranges and _is_leading_cell_line(ranges[-1], new_range):
            new_range = ranges.pop() + new_range
        ranges.append(new_range)
    return [part for aligned_rows in ranges for part in _split_off_caption(aligned_rows)]


def find_column_borders(rows: Sequence[TextRow]) -> list[float]:
    """Return the x of each border between the columns of `rows`."""
    split_rows = [row for row in rows if len(row.phrases) > 1]
    gutters = find_gutters(
        boxes=[word.box for word in list_words(split_rows)],
        min_width=MIN_GUTTER_WIDTH * rows[0].size,
        max_overflow_count=int(MAX_OVERFLOW_RATIO * len(split_rows)),
    )
    borders = [(gutter.left + gutter.right) / 2 for gutter in gutters]

    # Spaces also align, as in "10:00 PM" above "11:00 PM". A narrow gutter therefore counts only
    # if it is the last or the only one in a gap between two phrases.
    min_wide_width = MIN_PHRASE_GAP * rows[0].size
    indexes = {index for index, gutter in enumerate(gutters) if gutter.width >= min_wide_width}
    for row in sorted(split_rows, key=lambda row: len(row.phrases), reverse=True):
        for phrase, next_phrase in pairwise(row.phrases):
            start = bisect(borders, phrase.words[-1].box.center_x)
            end = bisect(gutters, next_phrase.box.left, key=lambda gutter: gutter.left)
            if start < end and indexes.isdisjoint(range(start, end)):
                indexes.add(end - 1)
    return [borders[index] for index in sorted(indexes)]


def _merge_staggered_rows(rows: Sequence[TextRow]) -> list[TextRow]:
    """Put a label that is centered beside two lines on the row of the first."""
    merged_rows = list(rows[:1])
    for row in rows[1:]:
        previous = merged_rows[-1]
        if measure_gap(previous, row) < 0 and not list_stacked_phrases(previous, row):
            merged_rows[-1] = build_text_row(list_words([previous, row]))
        else:
            merged_rows.append(row)
    return merged_rows


def _is_header_of(previous_range: list[TextRow], row: TextRow) -> bool:
    """Detect a header that also aligns with the page heading above it."""
    last_row = previous_range[-1]
    column_count = min(len(last_row.phrases), len(row.phrases))
    if len(previous_range) == 1 or column_count < MIN_HEADER_COLUMN_COUNT:
        return False
    return not last_row.tokens and _continues_range([last_row], row, next_row=None)


def _split_off_caption(rows: list[TextRow]) -> list[list[TextRow]]:
    """Separate a first row whose text runs across several columns of the rows below it."""
    first_row, *other_rows = rows
    gutters = _find_phrase_gutters(other_rows[:COMPARED_ROW_COUNT], first_row.size)
    is_caption = len(first_row.phrases) < MIN_HEADER_COLUMN_COUNT and any(
        len(gutters) - _count_open_gutters(gutters, [phrase]) > 1 and phrase.has_description
        for phrase in first_row.phrases
    )
    return [[first_row], other_rows] if is_caption else [rows]


def _is_leading_cell_line(previous_range: list[TextRow], aligned_rows: list[TextRow]) -> bool:
    """Detect a line of a tall cell that starts above the vertically centered first column."""
    line, phrases = previous_range[0], aligned_rows[-1].phrases
    if len(previous_range) > 1 or len(phrases) == 1:
        return False
    if _is_date_badge(line, aligned_rows[0]):
        return True
    is_adjacent = measure_gap(line, aligned_rows[0]) < MAX_WRAPPED_LINE_GAP
    is_in_one_column = len(list_stacked_phrases(line, aligned_rows[-1])) == 1
    return is_adjacent and is_in_one_column and line.box.left > phrases[0].box.right


def _continues_range(aligned_rows: list[TextRow], row: TextRow, next_row: TextRow | None) -> bool:
    split_rows = [row for row in aligned_rows if len(row.phrases) > 1][-COMPARED_ROW_COUNT:]
    gutters = _find_phrase_gutters(split_rows, row.size)
    gap = measure_gap(aligned_rows[-1], row)
    if not gutters or gap > MAX_ROW_GAP or not _have_similar_size(split_rows, row):
        return False

    open_count = _count_open_gutters(gutters, [row])
    if len(row.phrases) > 1:
        row_gutters = _find_phrase_gutters([row], row.size)
        open_count += _count_open_gutters(row_gutters, split_rows)
        return open_count > MIN_OPEN_GUTTER_RATIO * (len(gutters) + len(row_gutters))

    first_column_end = gutters[0].left
    is_row_label = next_row is not None and (
        next_row.box.left > first_column_end or row.has_open_range or _is_date_badge(row, next_row)
    )
    is_heading = row.box.left < first_column_end and gap > MAX_WRAPPED_LINE_GAP and not is_row_label
    return open_count == len(gutters) and not is_heading


def _have_similar_size(rows: Sequence[TextRow], row: TextRow) -> bool:
    size = max(phrase.size for phrase in row.phrases)
    other_sizes = (phrase.size for other in rows for phrase in other.phrases)
    return any(1 / MAX_SIZE_RATIO < size / other < MAX_SIZE_RATIO for other in other_sizes)


def _is_date_badge(upper: TextRow, lower: TextRow) -> bool:
    """Detect a weekday or month stacked on a day number, in either order."""
    first, second = upper.phrases[0], lower.phrases[0]
    if not list_stacked_phrases(first, second) or measure_gap(first, second) > MAX_BADGE_GAP:
        return False
    has_day_number = first.text.isdecimal() != second.text.isdecimal()
    return has_day_number and bool(first.tokens or second.tokens)


def _find_phrase_gutters(rows: Sequence[TextRow], text_size: float) -> list[Gutter]:
    boxes = [phrase.box for row in rows for phrase in row.phrases]
    return find_gutters(boxes, MIN_GUTTER_WIDTH * text_size, max_overflow_count=0)


def _count_open_gutters(gutters: Iterable[Gutter], rows: Sequence[TextRow]) -> int:
    phrases = [phrase for row in rows for phrase in row.phrases]
    return sum(not any(_covers_gutter(phrase, gutter) for phrase in phrases) for gutter in gutters)


def _covers_gutter(phrase: TextRow, gutter: Gutter) -> bool:
    """Two cells that nearly touch form one phrase, with a word that starts at the column's edge."""
    if gutter.left < phrase.box.left or phrase.box.right < gutter.right:
        return False
    tolerance = ALIGNMENT_TOLERANCE * phrase.size
    return all(abs(word.box.left - gutter.right) > tolerance for word in phrase.words)
