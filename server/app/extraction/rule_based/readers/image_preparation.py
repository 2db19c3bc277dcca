"""Brings an image into the form that recognition expects, and locates its text."""

import math
import statistics

import cv2
import numpy as np
from PIL import Image

from app.extraction.rule_based.readers.ocr import (
    compute_detection_scale,
    detect_text,
    is_upside_down,
    recognize_text,
)
from app.extraction.rule_based.readers.raster.arrays import (
    Pixels,
    Quads,
    crop_quad,
    is_vertical_quad,
    measure_quad,
    scale_pixels,
)
from app.extraction.rule_based.readers.raster.lighting import flatten_lighting
from app.extraction.rule_based.readers.raster.rectification import rectify_page

MAX_PIXEL_COUNT = 16_000_000
MIN_REDUCED_PIXEL_COUNT = 2_500_000

# OpenCV cannot warp an image with a longer side.
MAX_SIDE_LENGTH = 32_000

# The detector's time and memory grow with its input, so only small print gets the larger one.
DETECTION_PIXEL_COUNT = 1_500_000
SMALL_PRINT_DETECTION_PIXEL_COUNT = 3_000_000

# Heights of a detected segment in pixels.
SUFFICIENT_SEGMENT_HEIGHT = 36
MIN_DETECTED_SEGMENT_HEIGHT = 15

LEGIBILITY_SAMPLE_COUNT = 3
MIN_LEGIBLE_CONFIDENCE = 0.8


def prepare_image(image: Image.Image) -> tuple[Pixels, Quads]:
    """Return `image` upright, rectified and evenly lit, with the corners of its text segments."""
    pixels, quads = _detect_upright_text(_convert_to_pixels(image))
    if len(quads) == 0:
        return pixels, quads

    has_small_print = _has_small_print(pixels, quads)
    pixels, quads = _reduce_resolution(pixels, quads)
    if rectified_page := rectify_page(pixels, quads):
        pixels, quads = rectified_page
        pixels = flatten_lighting(pixels)
    if has_small_print:
        quads = detect_text(pixels, SMALL_PRINT_DETECTION_PIXEL_COUNT)
    return pixels, quads


def _convert_to_pixels(image: Image.Image) -> Pixels:
    area_factor = math.sqrt(image.width * image.height / MAX_PIXEL_COUNT)
    factor = math.ceil(max(area_factor, max(image.size) / MAX_SIDE_LENGTH))
    return cv2.cvtColor(np.asarray(image.reduce(factor)), cv2.COLOR_RGB2BGR)


def _detect_upright_text(pixels: Pixels) -> tuple[Pixels, Quads]:
    """Rotate `pixels` by the multiple of 90 degrees that makes the text upright."""
    quads = detect_text(pixels, DETECTION_PIXEL_COUNT)
    if _is_mostly_vertical(quads) or _is_illegible(pixels, quads):
        turned_pixels = cv2.rotate(pixels, cv2.ROTATE_90_CLOCKWISE)
        turned_quads = detect_text(turned_pixels, DETECTION_PIXEL_COUNT)
        if _measure_horizontal_text(turned_quads) > _measure_horizontal_text(quads):
            pixels, quads = turned_pixels, turned_quads
    if is_upside_down([crop_quad(pixels, quad) for quad in quads]):
        height, width = pixels.shape[:2]
        pixels = cv2.rotate(pixels, cv2.ROTATE_180)
        # The last segment becomes the first, and each bottom right corner the top left.
        quads = np.array([width, height]) - np.roll(quads[::-1], 2, axis=1)
    return pixels, quads


def _is_mostly_vertical(quads: Quads) -> bool:
    lengths = [max(measure_quad(quad)) for quad in quads]
    vertical_lengths = [max(measure_quad(quad)) for quad in quads if is_vertical_quad(quad)]
    return sum(vertical_lengths) > sum(lengths) / 2


def _is_illegible(pixels: Pixels, quads: Quads) -> bool:
    """Test the largest segments: the detector can join sideways lines into horizontal blocks."""
    sorted_quads = sorted(quads, key=lambda quad: min(measure_quad(quad)), reverse=True)
    crops = [crop_quad(pixels, quad) for quad in sorted_quads[:LEGIBILITY_SAMPLE_COUNT]]
    confidences = (confidence for _, confidence in map(recognize_text, crops))
    return bool(crops) and all(confidence < MIN_LEGIBLE_CONFIDENCE for confidence in confidences)


def _measure_horizontal_text(quads: Quads) -> float:
    """Return the total width of the segments in line heights."""
    return sum(width / height for width, height in map(measure_quad, quads))


def _has_small_print(pixels: Pixels, quads: Quads) -> bool:
    scale = compute_detection_scale(pixels, DETECTION_PIXEL_COUNT)
    return scale < 1 and _measure_segment_height(quads) * scale < MIN_DETECTED_SEGMENT_HEIGHT


def _reduce_resolution(pixels: Pixels, quads: Quads) -> tuple[Pixels, Quads]:
    height, width = pixels.shape[:2]
    scale = max(
        SUFFICIENT_SEGMENT_HEIGHT / _measure_segment_height(quads),
        math.sqrt(MIN_REDUCED_PIXEL_COUNT / (width * height)),
    )
    return (scale_pixels(pixels, scale), quads * scale) if scale < 1 else (pixels, quads)


def _measure_segment_height(quads: Quads) -> float:
    return statistics.median(min(measure_quad(quad)) for quad in quads)
