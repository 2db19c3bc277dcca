"""Groups the characters of a PDF text page into runs that have no space or gap inside."""

import math
import re
import statistics
import unicodedata
from collections.abc import Iterator
from ctypes import c_double
from functools import cache, partial
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import pypdfium2
from pypdfium2 import raw as pdfium

from app.extraction.rule_based.document import Box
from app.extraction.rule_based.readers.geometry.text_rows import is_wide_character
from app.extraction.rule_based.readers.raster.arrays import FloatArray

# In line heights.
MAX_CHARACTER_GAP = 0.25
MIN_LETTER_SPACING = 0.05
MAX_LETTER_SPACING = 0.4
LETTER_SPACING_TOLERANCE = 0.12

MIN_LETTER_SPACED_LENGTH = 4

# In font sizes.
TYPICAL_ASCENT = 0.85
TYPICAL_DESCENT = 0.2
MIN_BOX_HEIGHT = 0.88

# Text at a steeper angle to both axes is a watermark.
MAX_TILT_DEGREES = 25

REPLACEMENT_CHARACTER = "\ufffd"

# Control, private use, surrogate and unassigned code points.
UNMAPPED_CATEGORIES = ("Cc", "Co", "Cs", "Cn")


class GlyphRun(NamedTuple):
    """Adjacent characters. `box` is in PDF user space with y negated."""

    text: str
    box: Box
    upright_rotation: int


def read_glyph_runs(text_page: pypdfium2.PdfTextPage) -> Iterator[GlyphRun]:
    text, indexes = _read_text(text_page.raw)
    edges = _read_edges(text_page.raw, indexes)
    lefts, tops, rights, bottoms = edges.tolist()
    measure_gaps = cache(partial(_measure_gaps, edges))
    for match in re.finditer(r"\S+", text):
        rotation = _read_rotation(text_page.raw, indexes[match.start()])
        if rotation is None:
            continue
        for span in _split_at_gaps(match, measure_gaps(rotation), indexes):
            box = Box(min(lefts[span]), min(tops[span]), max(rights[span]), max(bottoms[span]))
            yield GlyphRun(text[span], box, rotation)


def _read_text(handle: pdfium.FPDF_TEXTPAGE) -> tuple[str, list[int]]:
    """Return the text without inferred spaces, and PDFium's index for each of its characters."""
    characters, indexes = [], []
    for index in range(pdfium.FPDFText_CountChars(handle)):
        character = _read_character(handle, index)
        if character != " " or not _is_inferred_space(handle, index):
            characters.append(character)
            indexes.append(index)
    return "".join(characters), indexes


def _read_character(handle: pdfium.FPDF_TEXTPAGE, index: int) -> str:
    if pdfium.FPDFText_HasUnicodeMapError(handle, index):
        return REPLACEMENT_CHARACTER
    character = chr(pdfium.FPDFText_GetUnicode(handle, index))
    if character.isspace() or unicodedata.category(character) not in UNMAPPED_CATEGORIES:
        return character
    # PDFium reports a hyphen at the end of a line as a control character.
    return "-" if pdfium.FPDFText_IsHyphen(handle, index) else REPLACEMENT_CHARACTER


def _is_inferred_space(handle: pdfium.FPDF_TEXTPAGE, index: int) -> bool:
    """Detect a space that PDFium generates for a gap between characters of one direction."""
    if not pdfium.FPDFText_IsGenerated(handle, index):
        return False
    previous_angle = pdfium.FPDFText_GetCharAngle(handle, index - 1)
    return bool(previous_angle == pdfium.FPDFText_GetCharAngle(handle, index + 1))


def _read_edges(handle: pdfium.FPDF_TEXTPAGE, indexes: list[int]) -> FloatArray:
    """Return the left, top, right and bottom edges of the characters, with shape (4, count)."""
    rectangle = pdfium.FS_RECTF()
    values: list[float] = []
    for index in indexes:
        pdfium.FPDFText_GetLooseCharBox(handle, index, rectangle)
        values += rectangle.left, -rectangle.top, rectangle.right, -rectangle.bottom
    edges = np.array(values).reshape(-1, 4).T
    _extend_to_font_size(handle, indexes, tops=edges[1], bottoms=edges[3])
    return edges


def _extend_to_font_size(
    handle: pdfium.FPDF_TEXTPAGE, indexes: list[int], tops: FloatArray, bottoms: FloatArray
) -> None:
    """In a font without metrics, the box of "-" or "一" is only as tall as its stroke."""
    differs_from_previous = np.diff([tops, bottoms], prepend=math.inf).any(axis=0)
    matrix, origin_x, origin_y = pdfium.FS_MATRIX(), c_double(), c_double()
    for start, end in pairwise([*np.flatnonzero(differs_from_previous), len(indexes)]):
        pdfium.FPDFText_GetMatrix(handle, indexes[start], matrix)
        font_size = pdfium.FPDFText_GetFontSize(handle, indexes[start]) * matrix.d
        if bottoms[start] - tops[start] < MIN_BOX_HEIGHT * font_size:
            pdfium.FPDFText_GetCharOrigin(handle, indexes[start], origin_x, origin_y)
            tops[start:end] = -origin_y.value - TYPICAL_ASCENT * font_size
            bottoms[start:end] = -origin_y.value + TYPICAL_DESCENT * font_size


def _read_rotation(handle: pdfium.FPDF_TEXTPAGE, index: int) -> int | None:
    """Return the clockwise rotation that makes a character upright, or None if it is diagonal."""
    angle = -math.degrees(pdfium.FPDFText_GetCharAngle(handle, index))
    rotation = round(angle / 90) * 90
    return rotation % 360 if abs(angle - rotation) <= MAX_TILT_DEGREES else None


def _measure_gaps(edges: FloatArray, rotation: int) -> list[float]:
    """Return the gap after each character in line heights, or infinity at the end of a line."""
    lefts, tops, rights, bottoms = edges
    for _ in range(rotation // 90):
        lefts, tops, rights, bottoms = -bottoms, lefts, -tops, rights
    next_lefts, next_centers = np.roll(lefts, -1), np.roll((tops + bottoms) / 2, -1)
    continues_line = (tops < next_centers) & (next_centers < bottoms) & (lefts <= next_lefts)
    gaps = np.full(len(lefts), math.inf)
    np.divide(next_lefts - rights, bottoms - tops, out=gaps, where=continues_line)
    return list(gaps.tolist())


def _split_at_gaps(match: re.Match[str], gaps: list[float], indexes: list[int]) -> list[slice]:
    """PDFium infers no space between some cells or lines, and too many in letter-spaced text."""
    start, end = match.span()
    spacing = _measure_letter_spacing(match[0], gaps[start : end - 1])
    max_gap = spacing + LETTER_SPACING_TOLERANCE if spacing else MAX_CHARACTER_GAP
    boundaries = [start]
    for position in range(start + 1, end):
        follows_inferred_space = indexes[position] > indexes[position - 1] + 1
        if gaps[position - 1] > max_gap or (follows_inferred_space and not spacing):
            boundaries.append(position)
    return [slice(*pair) for pair in pairwise([*boundaries, end])]


def _measure_letter_spacing(characters: str, gaps: list[float]) -> float:
    """Return 0 for ordinary text, and for the characters in a row of narrow table cells."""
    if len(characters) < MIN_LETTER_SPACED_LENGTH:
        return 0
    spacing = statistics.median_low(gaps)
    is_spaced = MIN_LETTER_SPACING < spacing < MAX_LETTER_SPACING
    return spacing if is_spaced and not any(map(is_wide_character, characters)) else 0
