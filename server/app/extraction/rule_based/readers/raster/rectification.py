"""Removes the skew and perspective of a photographed page.

Lines that are parallel on paper meet at a vanishing point in a photo, so their slope is a linear
function of their intercept. One such fit for the rows and one for the columns give the homography.
"""

import math
from itertools import combinations
from typing import NamedTuple

import cv2
import numpy as np

from app.extraction.rule_based.readers.raster.arrays import FloatArray, Pixels, Quads, scale_pixels

SEGMENT_DETECTION_SIDE_LENGTH = 1000
MIN_BASELINE_ASPECT_RATIO = 3.0

# Lengths and intercepts are fractions of the longer side of the image.
MIN_SEGMENT_LENGTH = 0.04
MIN_INTERCEPT_DISTANCE = 0.15
MIN_VERTICAL_SUPPORT = 0.6
OUTPUT_MARGIN = 0.07

MAX_SLOPE_DEVIATION = 0.4
MAX_CONVERGENCE = 0.7
INLIER_SLOPE_TOLERANCE = 0.012
CANDIDATE_SEGMENT_COUNT = 40
MIN_INLIER_RATIO = 0.5
ALIGNED_SLOPE_TOLERANCE = 0.002


class SlopeModel(NamedTuple):
    """A family of lines: a line's slope is `center_slope + convergence * intercept`."""

    center_slope: float
    convergence: float


def rectify_page(pixels: Pixels, quads: Quads) -> tuple[Pixels, Quads] | None:
    """Make the rows horizontal and the columns vertical. Return None if no warp is needed."""
    homography = _estimate_homography(pixels, quads)
    if homography is None:
        return None

    homography, size = _fit_output_bounds(homography, pixels, quads)
    # Replicated border pixels would form streaks that are detected as rules.
    warped_pixels = cv2.warpPerspective(pixels, homography, size, borderValue=cv2.mean(pixels))
    return warped_pixels, _transform_points(quads, homography)


def _estimate_homography(pixels: Pixels, quads: Quads) -> FloatArray | None:
    """Return None if the page is already aligned or its lines share no direction."""
    height, width = pixels.shape[:2]
    side_length = max(width, height)
    denormalization = np.array(
        [[side_length, 0, width / 2], [0, side_length, height / 2], [0, 0, 1]]
    )
    normalization = np.linalg.inv(denormalization)

    baselines = _select_baselines(quads)
    if len(baselines) == 0:
        return None
    text_slope = float(np.median(_compute_slopes(baselines)))
    segments = np.concatenate([baselines, _detect_segments(pixels)])
    segments = _transform_points(segments, normalization)

    row_segments = _select_near_slope(segments, text_slope)
    rows = None if _is_aligned(row_segments) else _fit_slope_model(row_segments)
    if rows is None:
        return None
    columns = _fit_column_model(segments, rows)

    # The first two columns are the vanishing points in homogeneous coordinates.
    page_to_photo = np.array(
        [
            [1, columns.center_slope, 0],
            [rows.center_slope, 1, 0],
            [-rows.convergence, -columns.convergence, 1],
        ]
    )
    return np.asarray(denormalization @ np.linalg.inv(page_to_photo) @ normalization)


def _fit_column_model(segments: FloatArray, rows: SlopeModel) -> SlopeModel:
    """Fit the vertical lines. Without enough of them, assume that they are normal to `rows`."""
    perpendicular_model = SlopeModel(-rows.center_slope, 0)
    transposed_segments = segments[:, :, ::-1]
    column_segments = _select_near_slope(transposed_segments, perpendicular_model.center_slope)
    if _compute_lengths(column_segments).sum() < MIN_VERTICAL_SUPPORT:
        return perpendicular_model
    return _fit_slope_model(column_segments) or perpendicular_model


def _fit_slope_model(segments: FloatArray) -> SlopeModel | None:
    """Return the model that most of the length of `segments` agrees with, if there is one."""
    lengths = _compute_lengths(segments)
    slopes = _compute_slopes(segments)
    intercepts = segments[:, 0, 1] - slopes * segments[:, 0, 0]

    longest_indices = np.argsort(-lengths)[:CANDIDATE_SEGMENT_COUNT]
    inlier_masks = [
        abs(model.center_slope + model.convergence * intercepts - slopes) < INLIER_SLOPE_TOLERANCE
        for model in _list_candidate_models(slopes[longest_indices], intercepts[longest_indices])
    ]
    is_inlier = max(inlier_masks, key=lambda mask: lengths[mask].sum())
    weights = lengths[is_inlier]
    if weights.sum() < MIN_INLIER_RATIO * lengths.sum():
        return None
    if np.ptp(intercepts[is_inlier]) < MIN_INTERCEPT_DISTANCE:
        return SlopeModel(float(np.average(slopes[is_inlier], weights=weights)), 0)
    convergence, center_slope = np.polyfit(intercepts[is_inlier], slopes[is_inlier], 1, w=weights)
    return SlopeModel(center_slope, convergence)


def _list_candidate_models(slopes: FloatArray, intercepts: FloatArray) -> list[SlopeModel]:
    models = [SlopeModel(slope, 0) for slope in slopes]
    for first, second in combinations(range(len(slopes)), 2):
        distance = intercepts[second] - intercepts[first]
        if abs(distance) >= MIN_INTERCEPT_DISTANCE:
            convergence = (slopes[second] - slopes[first]) / distance
            models.append(SlopeModel(slopes[first] - convergence * intercepts[first], convergence))
    return [model for model in models if abs(model.convergence) <= MAX_CONVERGENCE]


def _is_aligned(segments: FloatArray) -> bool:
    lengths = _compute_lengths(segments)
    is_horizontal = abs(_compute_slopes(segments)) < ALIGNED_SLOPE_TOLERANCE
    return bool(lengths[is_horizontal].sum() >= MIN_INLIER_RATIO * lengths.sum())


def _select_baselines(quads: Quads) -> FloatArray:
    bottom_edges: FloatArray = quads[:, [3, 2]]
    heights = _compute_lengths(quads[:, [0, 3]])
    return bottom_edges[_compute_lengths(bottom_edges) >= MIN_BASELINE_ASPECT_RATIO * heights]


def _detect_segments(pixels: Pixels) -> FloatArray:
    """Return the end points of straight edges, with shape (count, 2, 2)."""
    side_length: int = max(pixels.shape[:2])
    scale = SEGMENT_DETECTION_SIDE_LENGTH / side_length
    gray_pixels = scale_pixels(cv2.cvtColor(pixels, cv2.COLOR_BGR2GRAY), scale)
    end_points = cv2.createLineSegmentDetector().detect(gray_pixels)[0]
    if end_points is None:
        return np.empty((0, 2, 2))
    segments: FloatArray = end_points.reshape(-1, 2, 2).astype(np.float64) / scale
    return segments[_compute_lengths(segments) >= MIN_SEGMENT_LENGTH * side_length]


def _select_near_slope(segments: FloatArray, slope: float) -> FloatArray:
    return segments[abs(_compute_slopes(segments) - slope) < MAX_SLOPE_DEVIATION]


def _compute_slopes(segments: FloatArray) -> FloatArray:
    delta_x, delta_y = (segments[:, 1] - segments[:, 0]).T
    return np.asarray(np.tan(np.arctan2(delta_y, delta_x)))


def _compute_lengths(segments: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1))


def _fit_output_bounds(
    homography: FloatArray, pixels: Pixels, quads: Quads
) -> tuple[FloatArray, tuple[int, int]]:
    """Return `homography` moved and scaled so that the output has no more pixels than the input."""
    height, width = pixels.shape[:2]
    text_points = _transform_points(quads, homography).reshape(-1, 2)
    margin = OUTPUT_MARGIN * max(width, height)
    origin = text_points.min(axis=0) - margin
    extent = text_points.max(axis=0) + margin - origin
    scale = min(math.sqrt(width * height / extent.prod()), 1)
    left, top = origin * scale
    adjustment = np.array([[scale, 0, -left], [0, scale, -top], [0, 0, 1]])
    return adjustment @ homography, (math.ceil(extent[0] * scale), math.ceil(extent[1] * scale))


def _transform_points(points: FloatArray, homography: FloatArray) -> FloatArray:
    transformed_points = cv2.perspectiveTransform(points.reshape(-1, 1, 2), homography)
    return transformed_points.reshape(points.shape).astype(np.float64)
