"""Finds the horizontal and vertical rules of a rendered or photographed page.

A rule is a long straight edge in any color channel. Edges are local, so the same test covers drawn
lines, boundaries between fills, dark mode and uneven lighting.
"""

from collections.abc import Sequence

import cv2
import numpy as np

from app.extraction.rule_based.document import Box, Rule, Rules
from app.extraction.rule_based.readers.raster.arrays import Pixels, slice_box

MIN_EDGE_CONTRAST = 8
MAX_EDGE_RADIUS_PIXELS = 2
MAX_TEXT_COVERAGE = 0.7

# In line heights.
MIN_HORIZONTAL_LENGTH = 1.5
MIN_VERTICAL_LENGTH = 0.9
MAX_STEM_OVERSHOOT = 0.3
MAX_BASELINE_OVERSHOOT = 0.15
MIN_ISOLATED_BORDER_LENGTH = 2.5
MAX_COLLINEAR_OFFSET = 0.15
EDGE_RADIUS = 0.07


def detect_rules(pixels: Pixels, text_boxes: Sequence[Box], text_size: float) -> Rules:
    """Return the rules in `pixels`. An edge mostly inside `text_boxes` is a glyph stroke."""
    text_mask = np.zeros(pixels.shape[:2], dtype=np.uint8)
    for box in text_boxes:
        slice_box(text_mask, box).fill(1)

    radius = min(max(round(EDGE_RADIUS * text_size), 1), MAX_EDGE_RADIUS_PIXELS)
    horizontal_rules = _detect_horizontal_rules(
        pixels, text_mask, radius, MIN_HORIZONTAL_LENGTH * text_size
    )
    vertical_rules = _detect_horizontal_rules(
        cv2.transpose(pixels), text_mask.T, radius, MIN_VERTICAL_LENGTH * text_size
    )
    return Rules(
        horizontal=_remove_baselines(horizontal_rules, text_boxes),
        vertical=_remove_stems(vertical_rules, text_boxes, text_size),
    )


def _remove_baselines(rules: Sequence[Rule], text_boxes: Sequence[Box]) -> tuple[Rule, ...]:
    return tuple(rule for rule in rules if not any(_is_baseline(rule, box) for box in text_boxes))


def _is_baseline(rule: Rule, box: Box) -> bool:
    """Detect the edge that adjacent glyphs form along the top or bottom of their text `box`."""
    margin = MAX_BASELINE_OVERSHOOT * box.height
    return (
        box.top - margin < rule.position < box.bottom + margin
        and max(box.left - rule.start, rule.end - box.right) < margin
    )


def _remove_stems(
    rules: Sequence[Rule], text_boxes: Sequence[Box], text_size: float
) -> tuple[Rule, ...]:
    """Drop the vertical strokes of glyphs, which can reach from one row's border to the next."""
    candidates = [rule for rule in rules if not any(_is_inside(rule, box) for box in text_boxes)]
    border_positions = [
        rule.position
        for rule in candidates
        if not any(_is_short_crossing(rule, box) for box in text_boxes)
    ]
    # A text box can cover two cells. The border between them is in line with another border.
    max_offset = MAX_COLLINEAR_OFFSET * text_size
    return tuple(
        rule
        for rule in candidates
        if any(abs(position - rule.position) <= max_offset for position in border_positions)
    )


def _is_inside(rule: Rule, box: Box) -> bool:
    return (
        box.left <= rule.position <= box.right
        and max(box.top - rule.start, rule.end - box.bottom) < MAX_STEM_OVERSHOOT * box.height
    )


def _is_short_crossing(rule: Rule, box: Box) -> bool:
    is_crossing = box.left <= rule.position <= box.right and rule.start < box.center_y < rule.end
    return is_crossing and rule.length < MIN_ISOLATED_BORDER_LENGTH * box.height


def _detect_horizontal_rules(
    pixels: Pixels, text_mask: Pixels, radius: int, min_length: float
) -> tuple[Rule, ...]:
    # Averaging along the rule suppresses noise.
    smooth_pixels = cv2.blur(pixels, (4 * radius - 1, 1))
    padded_pixels = cv2.copyMakeBorder(smooth_pixels, radius, radius, 0, 0, cv2.BORDER_DEFAULT)
    upper_pixels, lower_pixels = padded_pixels[: -2 * radius], padded_pixels[2 * radius :]
    edge_mask = cv2.bitwise_or(
        _mask_long_edges(cv2.subtract(upper_pixels, lower_pixels), min_length),
        _mask_long_edges(cv2.subtract(lower_pixels, upper_pixels), min_length),
    )
    contours, _ = cv2.findContours(edge_mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)

    rules = []
    for contour in contours:
        x_values, y_values = contour.reshape(-1, 2).astype(np.intp).T
        rule = Rule(float(y_values.mean()), int(x_values.min()), int(x_values.max()))
        text_coverage = text_mask[y_values, x_values].mean()
        if text_coverage <= MAX_TEXT_COVERAGE or (1 - text_coverage) * rule.length >= min_length:
            rules.append(rule)
    return tuple(rules)


def _mask_long_edges(contrast: Pixels, min_length: float) -> Pixels:
    """Mask the horizontal runs of `min_length` pixels with enough `contrast` in any channel."""
    flat_mask = cv2.inRange(contrast, np.zeros(3), np.full(3, MIN_EDGE_CONTRAST - 1.0))
    # An even kernel length would shift the result by one pixel.
    run_kernel = np.ones((1, round(min_length) | 1), dtype=np.uint8)
    return cv2.morphologyEx(cv2.bitwise_not(flat_mask), cv2.MORPH_OPEN, run_kernel)
