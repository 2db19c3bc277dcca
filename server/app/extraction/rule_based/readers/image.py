"""Reads a photo, a screenshot or a scanned page with OCR."""

import re
import statistics
import time
from itertools import takewhile

from PIL import Image

from app.extraction.decoders.image import decode_image
from app.extraction.rule_based.document import Document, Page, Word
from app.extraction.rule_based.readers.geometry.assembly import build_document
from app.extraction.rule_based.readers.geometry.text_rows import (
    DESCRIPTION_PATTERN,
    group_text_rows,
    list_words,
)
from app.extraction.rule_based.readers.image_preparation import prepare_image
from app.extraction.rule_based.readers.image_words import (
    compute_text_box,
    measure_text_size,
    recognize_word,
    split_at_rules,
)
from app.extraction.rule_based.readers.raster.arrays import Pixels
from app.extraction.rule_based.readers.raster.rules import detect_rules

# Leaves time for queueing, the page in progress and parsing within the extraction timeout.
OCR_TIME_BUDGET_SECONDS = 30

MIN_PHONE_ASPECT_RATIO = 1.7
STATUS_BAR_HEIGHT_TO_WIDTH_RATIO = 0.1
STATUS_BAR_CLOCK_PATTERN = re.compile(r"\D{0,3}\d\d?:\d\d[^:]{0,4}")
BATTERY_LEVEL_PATTERN = re.compile(r"\d ?%")
STATUS_BAR_LABEL_PATTERN = re.compile(r"(Vo)?LTE|VPN|中国(移动|联通|电信)|[上下]午")


def read_image(content: bytes) -> Document:
    deadline = time.monotonic() + OCR_TIME_BUDGET_SECONDS
    return build_document([recognize_page(decode_image(content), deadline)])


def recognize_page(image: Image.Image, deadline: float) -> Page:
    """Read `image` from the top, and truncate the page at the `time.monotonic` `deadline`."""
    pixels, quads = prepare_image(image)
    if len(quads) == 0:
        return Page(height=len(pixels))

    text_size = statistics.median(measure_text_size(quad) for quad in quads)
    rules = detect_rules(pixels, [compute_text_box(quad) for quad in quads], text_size)
    cell_quads = [part for quad in quads for part in split_at_rules(pixels, quad, rules.vertical)]

    timely_quads = takewhile(lambda _quad: time.monotonic() < deadline, cell_quads)
    results = [recognize_word(pixels, quad) for quad in timely_quads]
    words = _remove_status_bar([word for word in results if word], pixels)
    return Page(len(pixels), tuple(words), rules, is_truncated=len(results) < len(cell_quads))


def _remove_status_bar(words: list[Word], pixels: Pixels) -> list[Word]:
    """Drop the top row of a phone screenshot, whose clock would be read as an event's time."""
    if not words:
        return words
    height, width = pixels.shape[:2]
    top_row, *other_rows = group_text_rows(words)
    has_battery_level = BATTERY_LEVEL_PATTERN.search(top_row.phrases[-1].text)
    has_description = DESCRIPTION_PATTERN.search(STATUS_BAR_LABEL_PATTERN.sub("", top_row.text))
    is_status_bar = (
        height >= MIN_PHONE_ASPECT_RATIO * width
        and top_row.box.center_y < STATUS_BAR_HEIGHT_TO_WIDTH_RATIO * width
        and any(STATUS_BAR_CLOCK_PATTERN.fullmatch(word.text) for word in top_row.words)
        and (has_battery_level or not has_description)
    )
    return list_words(other_rows) if is_status_bar else words
