"""Plain-text tables whose columns are aligned with spaces."""

import re
import unicodedata
from bisect import bisect_right
from dataclasses import dataclass

from app.extraction.rule_based.readers.text.markup import is_rule
from app.extraction.rule_based.readers.text.table_format import Rows

_SEGMENT = re.compile(r"\S+(?: \S+)*")
_MIN_COLUMN_COUNT = 3
_MIN_CONTINUATION_INDENT = " " * 4


@dataclass(frozen=True)
class _Segment:
    """Words separated by single spaces. `left` and `right` are monospace display positions."""

    text: str
    left: int
    right: int


class AlignedFormat:
    def count_row_lines(self, lines: list[str], index: int) -> int:
        line = lines[index]
        continues_row = (
            index > 0 and line.startswith(_MIN_CONTINUATION_INDENT) and _has_gap(lines[index - 1])
        )
        return 1 if _has_gap(line) or continues_row else 0

    def split_rows(self, lines: list[str]) -> Rows:
        segment_rows = [
            _find_segments(line) for line in lines if line.strip() and not is_rule(line)
        ]
        segment_counts = [len(segments) for segments in segment_rows]
        if max(segment_counts) < _MIN_COLUMN_COUNT:
            return []
        column_lefts = _find_column_lefts(segment_rows)
        is_aligned = len(column_lefts) >= max(segment_counts)
        has_empty_corner = is_aligned and segment_rows[0][0].left >= column_lefts[1]
        if len(set(segment_counts)) == 1 and not has_empty_corner:
            return [[segment.text for segment in segments] for segments in segment_rows]
        if is_aligned:
            return [_assign_columns(segments, column_lefts) for segments in segment_rows]
        return []


def _has_gap(line: str) -> bool:
    return "  " in line.strip()


def _measure_display_width(text: str) -> int:
    return sum(2 if unicodedata.east_asian_width(character) in "WF" else 1 for character in text)


def _find_segments(line: str) -> list[_Segment]:
    segments = []
    previous_end_index = right = 0
    for match in _SEGMENT.finditer(line):
        left = right + match.start() - previous_end_index
        right = left + _measure_display_width(match[0])
        segments.append(_Segment(match[0], left, right))
        previous_end_index = match.end()
    return segments


def _find_column_lefts(segment_rows: list[list[_Segment]]) -> list[int]:
    """Return the left edge of each group of horizontally overlapping segments."""
    column_lefts = []
    column_right = -1
    segments = (segment for segments in segment_rows for segment in segments)
    for segment in sorted(segments, key=lambda segment: segment.left):
        if segment.left > column_right:
            column_lefts.append(segment.left)
        column_right = max(column_right, segment.right)
    return column_lefts


def _assign_columns(segments: list[_Segment], column_lefts: list[int]) -> list[str]:
    cells = [""] * bisect_right(column_lefts, segments[-1].left)
    for segment in segments:
        column_index = bisect_right(column_lefts, segment.left) - 1
        cells[column_index] = f"{cells[column_index]} {segment.text}".lstrip()
    return cells
