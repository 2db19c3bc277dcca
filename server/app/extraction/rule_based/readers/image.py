"""Reads a photo, a screenshot or a scanned page with OCR."""

import math
import statistics
import time
from itertools import pairwise

import cv2
import numpy as np
from PIL import Image

from app.extraction.decoders.image import decode_image
from app.extraction.rule_based.document import Box, Document
from app.extraction.rule_based.readers.characters import normalize_characters
from app.extraction.rule_based.readers.geometry.assembly import build_document
from app.extraction.rule_based.readers.ocr import detect_text, is_upside_down, recognize_text
from app.extraction.rule_based.readers.page import Page, Rule, Word
from app.extraction.rule_based.readers.raster.arrays import (
    FloatArray,
    Pixels,
    Quads,
    crop_quad,
    is_vertical_quad,
    measure_quad,
    scale_pixels,
    slice_quad,
)
from app.extraction.rule_based.readers.raster.rectification import rectify_page
from app.extraction.rule_based.readers.raster.rules import detect_rules

# Leaves time for queueing, the page in progress and parsing within the extraction timeout.
OCR_TIME_BUDGET_SECONDS = 30

MAX_SHORT_SIDE_LENGTH = 1800
MAX_PIXEL_COUNT = 16_000_000
MIN_SIDE_LENGTH = 16
MIN_WORD_CONFIDENCE = 0.5
MIN_SPLIT_ASPECT_RATIO = 0.6

# The detector pads each side of a segment by about this fraction of the padded line height.
DETECTION_PADDING_RATIO = 0.12


def read_image(content: bytes) -> Document:
    deadline = time.monotonic() + OCR_TIME_BUDGET_SECONDS
    return build_document([recognize_page(decode_image(content), deadline)])


def recognize_page(image: Image.Image, deadline: float) -> Page:
    """Read `image` from the top, and truncate the page at the `time.monotonic` `deadline`."""
    pixels = _convert_to_pixels(image)
    if min(pixels.shape[:2]) < MIN_SIDE_LENGTH:
        return Page(height=len(pixels))
    pixels, quads = _detect_upright_text(pixels)
    if len(quads) == 0:
        return Page(height=len(pixels))

    pixels, quads = rectify_page(pixels, quads)
    text_size = statistics.median(_measure_text_size(quad) for quad in quads)
    rules = detect_rules(pixels, [_compute_text_box(quad) for quad in quads], text_size)
    cell_quads = [part for quad in quads for part in _split_at_rules(quad, rules.vertical)]

    words: list[Word] = []
    for quad in cell_quads:
        if time.monotonic() > deadline:
            return Page(len(pixels), tuple(words), rules, is_truncated=True)
        word = _recognize_word(pixels, quad)
        if word.text and word.confidence >= MIN_WORD_CONFIDENCE:
            words.append(word)
    return Page(len(pixels), tuple(words), rules)


def _convert_to_pixels(image: Image.Image) -> Pixels:
    scale = min(
        MAX_SHORT_SIDE_LENGTH / min(image.size),
        math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height)),
        1,
    )
    return cv2.cvtColor(scale_pixels(np.asarray(image), scale), cv2.COLOR_RGB2BGR)


def _detect_upright_text(pixels: Pixels) -> tuple[Pixels, Quads]:
    """Rotate `pixels` by the multiple of 90 degrees that makes the text upright."""
    quads = detect_text(pixels)
    if _is_sideways(quads):
        pixels = cv2.rotate(pixels, cv2.ROTATE_90_CLOCKWISE)
        quads = detect_text(pixels)
    if is_upside_down([crop_quad(pixels, quad) for quad in quads]):
        height, width = pixels.shape[:2]
        pixels = cv2.rotate(pixels, cv2.ROTATE_180)
        # The last segment becomes the first, and each bottom right corner the top left.
        quads = np.array([width, height]) - np.roll(quads[::-1], 2, axis=1)
    return pixels, quads


def _is_sideways(quads: Quads) -> bool:
    lengths = [max(measure_quad(quad)) for quad in quads]
    vertical_lengths = [max(measure_quad(quad)) for quad in quads if is_vertical_quad(quad)]
    return sum(vertical_lengths) > sum(lengths) / 2


def _split_at_rules(quad: FloatArray, vertical_rules: tuple[Rule, ...]) -> list[FloatArray]:
    """Split a segment that the detector extended across the border between two cells."""
    (left, top), (right, bottom) = quad.min(axis=0), quad.max(axis=0)
    min_part_width = (bottom - top) * MIN_SPLIT_ASPECT_RATIO
    crossing_rules = [rule for rule in vertical_rules if rule.start < top and rule.end > bottom]
    positions = [left]
    for position in sorted(rule.position for rule in crossing_rules):
        if positions[-1] + min_part_width < position < right - min_part_width:
            positions.append(position)

    fractions = [(position - left) / (right - left) for position in (*positions, right)]
    return [slice_quad(quad, start, end) for start, end in pairwise(fractions)]


def _recognize_word(pixels: Pixels, quad: FloatArray) -> Word:
    crop = crop_quad(pixels, quad)
    crops = [crop]
    if is_vertical_quad(quad):
        crops.append(cv2.rotate(crop, cv2.ROTATE_90_CLOCKWISE))
        crops.append(cv2.rotate(crop, cv2.ROTATE_90_COUNTERCLOCKWISE))
    text, confidence = max(map(recognize_text, crops), key=lambda result: result[1])
    return Word(
        text=normalize_characters(text).strip(),
        box=_compute_text_box(quad),
        size=_measure_text_size(quad),
        confidence=confidence,
    )


def _measure_text_size(quad: FloatArray) -> float:
    width, height = measure_quad(quad)
    return (width if is_vertical_quad(quad) else height) * (1 - 2 * DETECTION_PADDING_RATIO)


def _compute_text_box(quad: FloatArray) -> Box:
    """Return `quad` without its padding, rotated about its center to be axis-aligned."""
    width, height = measure_quad(quad)
    padding = DETECTION_PADDING_RATIO * min(width, height)
    half_width, half_height = width / 2 - padding, height / 2 - padding
    x, y = quad.mean(axis=0).tolist()
    return Box(x - half_width, y - half_height, x + half_width, y + half_height)
