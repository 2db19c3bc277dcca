"""Turns intersecting rules into grids of cells, with spans where a border is missing."""

import statistics
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from itertools import product

import cv2
import numpy as np
from numpy.typing import NDArray

from app.extraction.rule_based.document import Box, Rule, Rules
from app.extraction.rule_based.readers.geometry.text_rows import split_between

# In line heights: rules this close are one border, or intersect.
SNAP_TOLERANCE = 0.45

# In line heights: rules that pass the outer border by this much bound one more row or column.
MIN_OPEN_CELL_SIZE = 1.0

# In line heights.
MAX_HIGHLIGHT_HEIGHT = 1.8
MAX_HIGHLIGHT_WIDTH = 12

MIN_BORDER_COVERAGE = 0.6
MIN_INTERSECTION_COUNT = 2

# Bounds the work on a textured photo. The longest rules of each direction are kept.
MAX_RULE_COUNT = 1000


@dataclass(frozen=True)
class GridLine:
    position: float
    rules: Sequence[Rule] = ()


def find_grids(rules: Rules, text_size: float) -> list[list[Box]]:
    """Return the cell boxes of each connected set of `rules`."""
    tolerance = SNAP_TOLERANCE * text_size
    horizontal = _merge_collinear_rules(rules.horizontal, tolerance)
    vertical = _merge_collinear_rules(rules.vertical, tolerance)
    horizontal = _remove_highlight_edges(horizontal, vertical, text_size)
    components = _find_connected_rules(horizontal, vertical, tolerance)
    grids = [_build_cell_boxes(component, text_size) for component in components]
    return [cell_boxes for cell_boxes in grids if len(cell_boxes) > 1]


def list_borders(cell_boxes: Collection[Box]) -> tuple[list[float], list[float]]:
    """Return the x of every column border and the y of every row border, in ascending order."""
    x_values = sorted({x for box in cell_boxes for x in (box.left, box.right)})
    y_values = sorted({y for box in cell_boxes for y in (box.top, box.bottom)})
    return x_values, y_values


def _merge_collinear_rules(rules: Sequence[Rule], tolerance: float) -> list[Rule]:
    """Join the two edges of a drawn line, and the pieces that crossing lines cut it into."""
    merged_rules: list[Rule] = []
    for cluster in _cluster_by_position(rules, tolerance):
        pieces: list[Rule] = []
        for rule in sorted(cluster, key=lambda rule: rule.start):
            touching_piece = next((p for p in pieces if _is_touching(p, rule, tolerance)), None)
            if touching_piece:
                pieces.remove(touching_piece)
            pieces.append(_merge_rules([touching_piece, rule]) if touching_piece else rule)
        merged_rules.extend(pieces)
    return sorted(merged_rules, key=lambda rule: -rule.length)[:MAX_RULE_COUNT]


def _is_touching(previous: Rule, rule: Rule, tolerance: float) -> bool:
    return max(abs(rule.position - previous.position), rule.start - previous.end) <= tolerance


def _merge_rules(rules: Sequence[Rule]) -> Rule:
    lengths = [rule.length + 1 for rule in rules]
    position = statistics.fmean([rule.position for rule in rules], weights=lengths)
    return Rule(position, min(rule.start for rule in rules), max(rule.end for rule in rules))


def _cluster_by_position(rules: Sequence[Rule], tolerance: float) -> list[list[Rule]]:
    return split_between(
        sorted(rules, key=lambda rule: rule.position),
        lambda previous, rule: rule.position - previous.position > tolerance,
    )


def _remove_highlight_edges(
    horizontal: list[Rule], vertical: list[Rule], text_size: float
) -> list[Rule]:
    """Drop the top and bottom of highlighted words, which can touch the border of their cell."""
    tall_rules = [rule for rule in vertical if rule.length > MAX_HIGHLIGHT_HEIGHT * text_size]
    intersects = _compute_intersections(horizontal, tall_rules, SNAP_TOLERANCE * text_size)
    return [
        rule
        for index, rule in enumerate(horizontal)
        if intersects[index].any() or rule.length > MAX_HIGHLIGHT_WIDTH * text_size
    ]


def _find_connected_rules(
    horizontal: list[Rule], vertical: list[Rule], tolerance: float
) -> Iterator[Rules]:
    intersects = _compute_intersections(horizontal, vertical, tolerance)
    # An underline or an arrow that touches one border encloses no cell.
    intersects[intersects.sum(axis=1) < MIN_INTERSECTION_COUNT, :] = False
    intersects[:, intersects.sum(axis=0) < MIN_INTERSECTION_COUNT] = False

    while intersects.any():
        row_indices = np.flatnonzero(intersects.any(axis=1))[:1]
        previous_count = 0
        while len(row_indices) > previous_count:
            previous_count = len(row_indices)
            column_indices = np.flatnonzero(intersects[row_indices].any(axis=0))
            row_indices = np.flatnonzero(intersects[:, column_indices].any(axis=1))
        intersects[row_indices] = False
        yield Rules(
            tuple(horizontal[index] for index in row_indices),
            tuple(vertical[index] for index in column_indices),
        )


def _compute_intersections(
    horizontal: list[Rule], vertical: list[Rule], tolerance: float
) -> NDArray[np.bool_]:
    """Return a matrix that is True at [i, j] where `horizontal[i]` meets `vertical[j]`."""
    vertical_reach = _compute_reach(vertical, horizontal, tolerance)
    return _compute_reach(horizontal, vertical, tolerance) & vertical_reach.T


def _compute_reach(
    rules: list[Rule], crossing_rules: list[Rule], tolerance: float
) -> NDArray[np.bool_]:
    """Return a matrix that is True where a rule extends to the position of a crossing rule."""
    starts = np.array([rule.start for rule in rules]).reshape(-1, 1)
    ends = np.array([rule.end for rule in rules]).reshape(-1, 1)
    positions = np.array([rule.position for rule in crossing_rules])
    return np.asarray((starts - tolerance <= positions) & (positions <= ends + tolerance))


def _build_cell_boxes(rules: Rules, text_size: float) -> list[Box]:
    row_lines = _build_grid_lines(rules.horizontal, rules.vertical, text_size)
    column_lines = _build_grid_lines(rules.vertical, rules.horizontal, text_size)
    if min(len(row_lines), len(column_lines)) < 2:
        return []
    y_values = [line.position for line in row_lines]
    x_values = [line.position for line in column_lines]

    # Even indices are grid positions and odd indices are the borders between them.
    is_open = np.zeros((2 * len(row_lines) - 3, 2 * len(column_lines) - 3), dtype=np.uint8)
    is_open[::2, ::2] = 1
    for index, line in enumerate(row_lines[1:-1]):
        is_open[2 * index + 1, ::2] = _find_missing_borders(line, x_values)
    for index, line in enumerate(column_lines[1:-1]):
        is_open[::2, 2 * index + 1] = _find_missing_borders(line, y_values)
    _, labels = cv2.connectedComponents(is_open, connectivity=4)

    return [
        Box(x_values[left], y_values[top], x_values[right], y_values[bottom])
        for left, top, right, bottom in _split_into_rectangles(labels[::2, ::2])
    ]


def _build_grid_lines(
    rules: Sequence[Rule], crossing_rules: Sequence[Rule], text_size: float
) -> list[GridLine]:
    lines = [
        GridLine(_merge_rules(cluster).position, cluster)
        for cluster in _cluster_by_position(rules, SNAP_TOLERANCE * text_size)
    ]
    extent = _merge_rules(crossing_rules)
    if lines[0].position - extent.start >= MIN_OPEN_CELL_SIZE * text_size:
        lines.insert(0, GridLine(extent.start))
    if extent.end - lines[-1].position >= MIN_OPEN_CELL_SIZE * text_size:
        lines.append(GridLine(extent.end))
    return lines


def _find_missing_borders(line: GridLine, boundaries: list[float]) -> NDArray[np.bool_]:
    """Return, for each interval between `boundaries`, whether `line` leaves it open."""
    starts, ends = np.array(boundaries[:-1]), np.array(boundaries[1:])
    covered_lengths = np.zeros(len(starts))
    for rule in line.rules:
        covered_lengths += (np.minimum(ends, rule.end) - np.maximum(starts, rule.start)).clip(0)
    return np.asarray(covered_lengths < MIN_BORDER_COVERAGE * (ends - starts))


def _split_into_rectangles(labels: cv2.typing.MatLike) -> Iterator[tuple[int, int, int, int]]:
    """Cover each region of equal positive `labels` with (left, top, right, bottom) rectangles."""
    row_count, column_count = labels.shape
    remaining_labels = labels.copy()
    for top, left in product(range(row_count), range(column_count)):
        label = remaining_labels[top, left]
        if label == 0:
            continue
        right, bottom = left + 1, top + 1
        while right < column_count and remaining_labels[top, right] == label:
            right += 1
        while bottom < row_count and (remaining_labels[bottom, left:right] == label).all():
            bottom += 1
        remaining_labels[top:bottom, left:right] = 0
        yield left, top, right, bottom
