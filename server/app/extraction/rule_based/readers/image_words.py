"""Turns detected text segments into words."""

import math
import re
import unicodedata
from collections.abc import Sequence
from itertools import pairwise

import cv2
import numpy as np

from app.extraction.rule_based.document import Box, Rule, Word
from app.extraction.rule_based.readers.characters import normalize_characters
from app.extraction.rule_based.readers.ocr import recognize_text
from app.extraction.rule_based.readers.ocr_corrections import correct_ocr_text
from app.extraction.rule_based.readers.raster.arrays import (
    FloatArray,
    Pixels,
    crop_quad,
    is_vertical_quad,
    measure_quad,
    slice_quad,
)

MIN_WORD_CONFIDENCE = 0.5

# An icon or an arrowhead is recognized as one character with a lower confidence than this.
MIN_SINGLE_CHARACTER_CONFIDENCE = 0.85

# Fractions of the height of a detected segment.
DETECTION_PADDING = 0.12
MIN_PART_WIDTH = 0.6
MIN_BORDER_LENGTH = 1.5
MIN_CELL_GAP = 0.22

MAX_BLANK_CONTRAST_RATIO = 0.3

# Typical character widths in line heights, by Unicode category.
CHARACTER_WIDTHS = {"Lo": 0.9, "Lu": 0.62, "Nd": 0.5, "Ll": 0.45}
PUNCTUATION_WIDTH = 0.27

DECORATION_PATTERN = re.compile(r"^[←→●○■□◆◇▶► ]+|[←→ ]+$")


def split_at_rules(
    pixels: Pixels, quad: FloatArray, vertical_rules: Sequence[Rule]
) -> list[FloatArray]:
    """Split a segment that the detector extended across the border between two cells."""
    (left, top), (right, bottom) = quad.min(axis=0), quad.max(axis=0)
    min_part_width = MIN_PART_WIDTH * (bottom - top)
    min_length = MIN_BORDER_LENGTH * (bottom - top)
    center_y = (top + bottom) / 2
    crossing_rules = [rule for rule in vertical_rules if rule.start < center_y < rule.end]
    positions = [left]
    for position in sorted(rule.position for rule in crossing_rules if rule.length > min_length):
        is_inside = positions[-1] + min_part_width < position < right - min_part_width
        if is_inside and _is_gap(crop_quad(pixels, quad), (position - left) / (right - left)):
            positions.append(position)

    fractions = [(position - left) / (right - left) for position in (*positions, right)]
    return [slice_quad(quad, start, end) for start, end in pairwise(fractions)]


def recognize_word(pixels: Pixels, quad: FloatArray) -> Word | None:
    """Return None for a segment that is illegible or holds only decoration."""
    text, confidence = _recognize_in_any_direction(pixels, quad)
    text = DECORATION_PATTERN.sub("", correct_ocr_text(normalize_characters(text))).strip()
    min_confidence = MIN_WORD_CONFIDENCE if len(text) > 1 else MIN_SINGLE_CHARACTER_CONFIDENCE
    if not text or confidence < min_confidence:
        return None
    return Word(text, compute_text_box(quad), _estimate_size(text, quad), confidence)


def measure_text_size(quad: FloatArray) -> float:
    width, height = measure_quad(quad)
    return (width if is_vertical_quad(quad) else height) * (1 - 2 * DETECTION_PADDING)


def compute_text_box(quad: FloatArray) -> Box:
    """Return `quad` without its padding, rotated about its center to be axis-aligned."""
    width, height = measure_quad(quad)
    padding = DETECTION_PADDING * min(width, height)
    half_width, half_height = width / 2 - padding, height / 2 - padding
    x, y = quad.mean(axis=0).tolist()
    return Box(x - half_width, y - half_height, x + half_width, y + half_height)


def _estimate_size(text: str, quad: FloatArray) -> float:
    """Average the size by height, which varies with descenders, and the size by width."""
    if is_vertical_quad(quad):
        return measure_text_size(quad)
    categories = map(unicodedata.category, text)
    relative_width = sum(
        CHARACTER_WIDTHS.get(category, PUNCTUATION_WIDTH) for category in categories
    )
    return math.sqrt(measure_text_size(quad) * compute_text_box(quad).width / relative_width)


def _recognize_in_any_direction(pixels: Pixels, quad: FloatArray) -> tuple[str, float]:
    crop = crop_quad(pixels, quad)
    crops = [crop]
    if is_vertical_quad(quad):
        crops.append(cv2.rotate(crop, cv2.ROTATE_90_CLOCKWISE))
        crops.append(cv2.rotate(crop, cv2.ROTATE_90_COUNTERCLOCKWISE))
    return max(map(recognize_text, crops), key=lambda result: result[1])


def _is_gap(crop: Pixels, width_fraction: float) -> bool:
    """Return whether `crop` has no glyph around `width_fraction`, unlike text over artwork."""
    height, width = crop.shape[:2]
    padding = round(2 * DETECTION_PADDING * height)
    gray_pixels = cv2.cvtColor(crop, cv2.COLOR_BGR2GRAY)[padding : height - padding]
    # A pixel column on a vertical rule is as uniform as one on the background.
    contrasts = np.ptp(gray_pixels, axis=0)
    glyph_columns = np.flatnonzero(contrasts > MAX_BLANK_CONTRAST_RATIO * contrasts.max())
    x = width_fraction * width
    gap_start = glyph_columns[glyph_columns < x - 1].max(initial=0)
    gap_end = glyph_columns[glyph_columns > x + 1].min(initial=width)
    return bool(gap_end - gap_start > MIN_CELL_GAP * height + 1)
