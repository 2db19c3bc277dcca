"""Reads the hour labels of a week view as a linear scale from position to time of day."""

import statistics
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import combinations, pairwise
from typing import NamedTuple

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.document import Box, Rule
from app.extraction.rule_based.readers.geometry.text_rows import TextRow
from app.extraction.rule_based.timing import collect_timing
from app.extraction.rule_based.tokens.clock import MINUTES_PER_HOUR, NOON_HOUR

HALF_DAY_MINUTES = NOON_HOUR * MINUTES_PER_HOUR

MIN_LABEL_COUNT = 4
MIN_INLIER_RATIO = 0.75
MAX_LABEL_ERROR_MINUTES = 6

# In line heights: the horizontal gap between a label and its gridline.
MAX_GRIDLINE_GAP = 3

# Bare numbers that start here count class periods, not hours.
FIRST_PERIOD_LABELS = ("1", "2", "3")


class HourLabel(NamedTuple):
    minutes: int
    box: Box


@dataclass(frozen=True)
class HourAxis:
    labels: list[HourLabel]
    minutes_per_unit: float
    midnight_y: float
    has_labels_on_gridlines: bool = False

    def convert_position(self, y: float) -> float:
        """Return the minutes after midnight at `y`."""
        return (y - self.midnight_y) * self.minutes_per_unit


def fit_hour_axis(rows: Sequence[TextRow], horizontal_rules: Sequence[Rule]) -> HourAxis | None:
    """Return None unless most times in `rows` are spaced in proportion to their values."""
    labels = _read_labels(rows)
    axis = _fit_labels(labels)
    if axis is None:
        return None
    inliers = [
        label
        for label in labels
        if abs(axis.convert_position(label.box.center_y) - label.minutes) <= MAX_LABEL_ERROR_MINUTES
    ]
    if len(inliers) < max(MIN_INLIER_RATIO * len(labels), MIN_LABEL_COUNT):
        return None
    offset = _measure_gridline_offset(inliers, horizontal_rules)
    is_on_gridline = abs(offset) < inliers[0].box.height / 2
    return HourAxis(inliers, axis.minutes_per_unit, axis.midnight_y + offset, is_on_gridline)


def convert_to_minutes(time: RawTime) -> int:
    return time.hour * MINUTES_PER_HOUR + time.minute


def _read_labels(rows: Sequence[TextRow]) -> list[HourLabel]:
    timed_labels = []
    for row in rows:
        timing = collect_timing(row.tokens)
        if timing.start_time and not timing.end_time and not row.has_description:
            timed_labels.append(HourLabel(convert_to_minutes(timing.start_time), row.box))

    numbers = [row for row in rows if row.text.isdecimal() and len(row.text) <= 2]
    if len(numbers) > len(timed_labels) and numbers[0].text not in FIRST_PERIOD_LABELS:
        return _order_labels(
            [HourLabel(int(row.text) * MINUTES_PER_HOUR, row.box) for row in numbers]
        )
    return _order_labels(timed_labels)


def _order_labels(labels: list[HourLabel]) -> list[HourLabel]:
    """Move a label to the afternoon where a 12-hour axis wraps: 11, 12, 1."""
    ordered_labels = labels[:1]
    for minutes, box in labels[1:]:
        is_wrapped = ordered_labels[-1].minutes - minutes > HALF_DAY_MINUTES / 2
        ordered_labels.append(HourLabel(minutes + HALF_DAY_MINUTES if is_wrapped else minutes, box))
    return ordered_labels


def _fit_labels(labels: list[HourLabel]) -> HourAxis | None:
    """Fit by medians (Theil-Sen), so that a misread label has no effect."""
    if len(labels) < MIN_LABEL_COUNT:
        return None
    slope = statistics.median(
        (lower.minutes - upper.minutes) / max(lower.box.center_y - upper.box.center_y, 1)
        for upper, lower in combinations(labels, 2)
    )
    if slope <= 0:
        return None
    midnight_y = statistics.median(label.box.center_y - label.minutes / slope for label in labels)
    return HourAxis(labels, slope, midnight_y)


def _measure_gridline_offset(labels: list[HourLabel], rules: Sequence[Rule]) -> float:
    """Return the distance from the center of a label to the gridline that it names."""
    boxes = [label.box for label in labels]
    pitch = statistics.median(lower.center_y - upper.center_y for upper, lower in pairwise(boxes))
    offsets = [offset for box in boxes if (offset := _find_gridline(box, pitch, rules)) is not None]
    return statistics.median(offsets) if len(offsets) * 2 > len(labels) else 0


def _find_gridline(box: Box, pitch: float, rules: Sequence[Rule]) -> float | None:
    """A label lies beside its gridline, or below it where gridlines cross the label column."""
    crossing_offsets, adjacent_offsets = [], []
    for rule in rules:
        offset = rule.position - box.center_y
        if rule.start < box.center_x < box.right < rule.end and -pitch < offset < 0:
            crossing_offsets.append(offset)
        elif (
            rule.start < box.right + MAX_GRIDLINE_GAP * box.height < rule.end
            and abs(offset) < pitch / 2
        ):
            adjacent_offsets.append(offset)
    return min(crossing_offsets or adjacent_offsets, key=abs, default=None)
