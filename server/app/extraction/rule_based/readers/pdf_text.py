"""Reads the words of a PDF page's text layer."""

import math
import re
import statistics
import unicodedata
from collections.abc import Iterator
from functools import partial
from typing import NamedTuple

import pypdfium2
from pypdfium2 import raw as pdfium

from app.extraction.rule_based.document import Box, Word, merge_boxes
from app.extraction.rule_based.readers.characters import normalize_characters
from app.extraction.rule_based.readers.geometry.text_rows import split_between

# In line heights.
MAX_CHARACTER_GAP = 0.25

# Text at a steeper angle to both axes is a watermark.
MAX_TILT_DEGREES = 25

MAX_UNMAPPED_CHARACTER_RATIO = 0.3
REPLACEMENT_CHARACTER = "\ufffd"

# Control, private use, surrogate and unassigned code points.
UNMAPPED_CATEGORIES = ("Cc", "Co", "Cs", "Cn")


class GlyphRun(NamedTuple):
    """Adjacent characters. `box` is in PDF user space with y negated."""

    text: str
    box: Box
    upright_rotation: int


class TextLayer(NamedTuple):
    """`words` are positioned on the page as rendered with the clockwise `rotation` in degrees."""

    words: tuple[Word, ...] = ()
    rotation: int = 0


def read_text_layer(page: pypdfium2.PdfPage, scale: float) -> TextLayer:
    """Return the upright words of `page`, or none if its fonts lack a mapping to Unicode."""
    page_box = _convert_rectangle(page.get_bbox())
    runs = [run for run in _read_runs(page.get_textpage()) if page_box.contains_center(run.box)]
    text = "".join(run.text for run in runs)
    if text.count(REPLACEMENT_CHARACTER) >= MAX_UNMAPPED_CHARACTER_RATIO * len(text):
        return TextLayer()

    rotation = statistics.mode(run.upright_rotation for run in runs)
    origin = _rotate_box(page_box, rotation)
    words = [_build_word(run, origin, rotation, scale) for run in runs]
    return TextLayer(tuple(word for word in words if word.text and word.size > 0), rotation)


def _read_runs(text_page: pypdfium2.PdfTextPage) -> Iterator[GlyphRun]:
    text = "".join(_read_character(text_page, index) for index in range(text_page.count_chars()))
    for match in re.finditer(r"\S+", text):
        angle = -math.degrees(pdfium.FPDFText_GetCharAngle(text_page, match.start()))
        rotation = round(angle / 90) * 90
        if abs(angle - rotation) <= MAX_TILT_DEGREES:
            rectangles = (
                text_page.get_charbox(index, loose=True) for index in range(*match.span())
            )
            yield from _split_at_gaps(
                match[0], list(map(_convert_rectangle, rectangles)), rotation % 360
            )


def _read_character(text_page: pypdfium2.PdfTextPage, index: int) -> str:
    if pdfium.FPDFText_HasUnicodeMapError(text_page, index):
        return REPLACEMENT_CHARACTER
    character = chr(pdfium.FPDFText_GetUnicode(text_page, index))
    if character.isspace() or unicodedata.category(character) not in UNMAPPED_CATEGORIES:
        return character
    # PDFium reports a hyphen at the end of a line as a control character.
    return "-" if pdfium.FPDFText_IsHyphen(text_page, index) else REPLACEMENT_CHARACTER


def _split_at_gaps(text: str, boxes: list[Box], rotation: int) -> Iterator[GlyphRun]:
    """PDFium does not put a space between every two cells or lines."""
    for run_boxes in split_between(boxes, partial(_is_gap, rotation)):
        yield GlyphRun(text[: len(run_boxes)], merge_boxes(run_boxes), rotation)
        text = text[len(run_boxes) :]


def _is_gap(rotation: int, previous: Box, current: Box) -> bool:
    if rotation:
        previous, current = _rotate_box(previous, rotation), _rotate_box(current, rotation)
    max_left = previous.right + MAX_CHARACTER_GAP * current.height
    is_same_line = previous.top < current.center_y < previous.bottom
    return not (is_same_line and previous.left <= current.left <= max_left)


def _build_word(run: GlyphRun, origin: Box, rotation: int, scale: float) -> Word:
    box = _rotate_box(run.box, rotation)
    return Word(
        text=normalize_characters(run.text.replace(REPLACEMENT_CHARACTER, "")),
        box=Box(
            left=(box.left - origin.left) * scale,
            top=(box.top - origin.top) * scale,
            right=(box.right - origin.left) * scale,
            bottom=(box.bottom - origin.top) * scale,
        ),
        size=_rotate_box(run.box, run.upright_rotation).height * scale,
    )


def _convert_rectangle(rectangle: tuple[float, float, float, float]) -> Box:
    left, bottom, right, top = rectangle
    return Box(left, -top, right, -bottom)


def _rotate_box(box: Box, rotation: int) -> Box:
    """Rotate `box` clockwise about the origin by a multiple of 90 degrees."""
    for _ in range(rotation // 90):
        box = Box(left=-box.bottom, top=box.left, right=-box.top, bottom=box.right)
    return box
