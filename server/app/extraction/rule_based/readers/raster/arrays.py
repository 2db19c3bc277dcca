"""Array types for pixels and text corners, with their basic operations."""

import cv2
import numpy as np
from numpy.typing import NDArray

from app.extraction.rule_based.document import Box

# Shape (height, width, 3) in BGR order, or (height, width) for a mask.
Pixels = cv2.typing.MatLike

FloatArray = NDArray[np.float64]

# Shape (count, 4, 2): the x and y of each corner, clockwise from the top left.
Quads = FloatArray

MIN_VERTICAL_TEXT_ASPECT_RATIO = 1.6


def scale_pixels(pixels: Pixels, scale: float) -> Pixels:
    height, width = pixels.shape[:2]
    size = (max(round(width * scale), 1), max(round(height * scale), 1))
    return cv2.resize(pixels, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def measure_quad(quad: FloatArray) -> tuple[float, float]:
    """Return the lengths of the top and left edges of `quad`, each at least 1."""
    top_left, top_right, _, bottom_left = quad
    width = float(np.linalg.norm(top_right - top_left))
    height = float(np.linalg.norm(bottom_left - top_left))
    return max(width, 1), max(height, 1)


def is_vertical_quad(quad: FloatArray) -> bool:
    width, height = measure_quad(quad)
    return height >= MIN_VERTICAL_TEXT_ASPECT_RATIO * width


def crop_quad(pixels: Pixels, quad: FloatArray) -> Pixels:
    """Return the pixels inside `quad` as an axis-aligned image."""
    width, height = measure_quad(quad)
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], dtype=np.float32)
    transform = cv2.getPerspectiveTransform(quad.astype(np.float32), corners)
    size = (round(width), round(height))
    return cv2.warpPerspective(
        pixels, transform, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )


def slice_box(pixels: Pixels, box: Box) -> Pixels:
    """Return a view of the part of `box` that lies inside `pixels`."""
    left, top, right, bottom = (
        max(round(edge), 0) for edge in (box.left, box.top, box.right, box.bottom)
    )
    return pixels[top:bottom, left:right]


def slice_quad(quad: FloatArray, start_fraction: float, end_fraction: float) -> FloatArray:
    """Return the part of `quad` between two fractions of its width."""
    top_left, top_right, bottom_right, bottom_left = quad
    top_edge, bottom_edge = top_right - top_left, bottom_right - bottom_left
    return np.array(
        [
            top_left + start_fraction * top_edge,
            top_left + end_fraction * top_edge,
            bottom_left + end_fraction * bottom_edge,
            bottom_left + start_fraction * bottom_edge,
        ]
    )
