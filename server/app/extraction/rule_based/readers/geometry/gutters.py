"""Finds the vertical strips of white space between boxes."""

from collections.abc import Sequence
from itertools import accumulate, groupby, pairwise
from typing import NamedTuple

from app.extraction.rule_based.document import Box


class Gutter(NamedTuple):
    """A horizontal interval, and the number of boxes that cover it."""

    left: float
    right: float
    box_count: int

    @property
    def width(self) -> float:
        return self.right - self.left


def find_gutters(boxes: Sequence[Box], min_width: float, max_overflow_count: int) -> list[Gutter]:
    """Return the gutters between `boxes`, each crossed by at most `max_overflow_count` of them."""
    intervals = _split_at_edges(boxes)
    gutters = []
    for is_sparse, group in groupby(intervals, lambda item: item.box_count <= max_overflow_count):
        run = list(group)
        is_margin = run[0] is intervals[0] or run[-1] is intervals[-1]
        if empty_intervals := [interval for interval in run if interval.box_count == 0]:
            gutters.extend(empty_intervals)
        elif is_sparse and not is_margin:
            gutters.append(Gutter(run[0].left, run[-1].right, max_overflow_count))
    return [gutter for gutter in gutters if gutter.width >= min_width]


def _split_at_edges(boxes: Sequence[Box]) -> list[Gutter]:
    edges = sorted([(box.left, 1) for box in boxes] + [(box.right, -1) for box in boxes])
    box_counts = accumulate(count_change for _, count_change in edges)
    return [
        Gutter(left, right, box_count)
        for (left, right), box_count in zip(pairwise(x for x, _ in edges), box_counts, strict=False)
    ]
