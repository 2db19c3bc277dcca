"""Reads the words of a PDF page's text layer."""

import math
import statistics
import unicodedata
from collections.abc import Iterator, Sequence
from typing import NamedTuple

import pypdfium2
from pypdfium2 import raw as pdfium

from app.extraction.rule_based.document import Box, Word, merge_boxes
from app.extraction.rule_based.readers.characters import normalize_characters

# In line heights.
MAX_CHARACTER_GAP = 0.25

MAX_TILT_DEGREES = 25
MAX_UNMAPPED_CHARACTER_RATIO = 0.3
REPLACEMENT_CHARACTER = "\ufffd"

# Control, private use, surrogate and unassigned code points.
UNMAPPED_CATEGORIES = ("Cc", "Co", "Cs", "Cn")


class Character(NamedTuple):
    """`box` is in PDF user space with y negated. `rotation` makes the glyph upright."""

    text: str
    box: Box
    rotation: int


class TextLayer(NamedTuple):
    """`words` are positioned on the page as rendered with the clockwise `rotation` in degrees."""

    words: tuple[Word, ...] = ()
    rotation: int = 0


def read_text_layer(page: pypdfium2.PdfPage, scale: float) -> TextLayer:
    """Return the upright words of `page`, or none if its fonts lack a mapping to Unicode."""
    characters = list(_read_characters(page.get_textpage()))
    glyphs = [character for character in characters if not character.text.isspace()]
    unmapped_count = sum(glyph.text == REPLACEMENT_CHARACTER for glyph in glyphs)
    if unmapped_count >= MAX_UNMAPPED_CHARACTER_RATIO * len(glyphs):
        return TextLayer()

    rotation = statistics.mode(glyph.rotation for glyph in glyphs)
    page_box = _convert_rectangle(page.get_bbox())
    words = [
        _build_word(group, page_box, rotation, scale)
        for group in _group_characters(characters)
        if page_box.contains_center(group[0].box)
    ]
    return TextLayer(tuple(word for word in words if word.text and word.size > 0), rotation)


def _read_characters(text_page: pypdfium2.PdfTextPage) -> Iterator[Character]:
    for index in range(text_page.count_chars()):
        angle = -math.degrees(pdfium.FPDFText_GetCharAngle(text_page, index))
        rotation = round(angle / 90) * 90
        # Diagonal text is a watermark.
        if abs(angle - rotation) <= MAX_TILT_DEGREES:
            box = _convert_rectangle(text_page.get_charbox(index, loose=True))
            yield Character(_read_character_text(text_page, index), box, rotation % 360)


def _read_character_text(text_page: pypdfium2.PdfTextPage, index: int) -> str:
    text = chr(pdfium.FPDFText_GetUnicode(text_page, index))
    if text.isspace():
        return text
    if unicodedata.category(text) in UNMAPPED_CATEGORIES:
        # PDFium reports a hyphen at the end of a line as a control character.
        return "-" if pdfium.FPDFText_IsHyphen(text_page, index) else REPLACEMENT_CHARACTER
    return REPLACEMENT_CHARACTER if pdfium.FPDFText_HasUnicodeMapError(text_page, index) else text


def _group_characters(characters: Sequence[Character]) -> Iterator[list[Character]]:
    group: list[Character] = []
    for character in characters:
        if group and (character.text.isspace() or not _is_adjacent(group[-1], character)):
            yield group
            group = []
        if not character.text.isspace():
            group.append(character)
    if group:
        yield group


def _is_adjacent(previous: Character, current: Character) -> bool:
    previous_box = _rotate_box(previous.box, current.rotation)
    box = _rotate_box(current.box, current.rotation)
    tolerance = MAX_CHARACTER_GAP * box.height
    is_same_line = previous_box.top < box.center_y < previous_box.bottom
    return is_same_line and previous_box.left <= box.left <= previous_box.right + tolerance


def _build_word(characters: list[Character], page_box: Box, rotation: int, scale: float) -> Word:
    text = "".join(character.text for character in characters).replace(REPLACEMENT_CHARACTER, "")
    unrotated_box = merge_boxes([character.box for character in characters])
    box = _rotate_box(unrotated_box, rotation)
    origin = _rotate_box(page_box, rotation)
    return Word(
        text=normalize_characters(text).strip(),
        box=Box(
            left=(box.left - origin.left) * scale,
            top=(box.top - origin.top) * scale,
            right=(box.right - origin.left) * scale,
            bottom=(box.bottom - origin.top) * scale,
        ),
        size=_rotate_box(unrotated_box, characters[0].rotation).height * scale,
    )


def _convert_rectangle(rectangle: tuple[float, float, float, float]) -> Box:
    left, bottom, right, top = rectangle
    return Box(left, -top, right, -bottom)


def _rotate_box(box: Box, rotation: int) -> Box:
    """Rotate `box` clockwise about the origin by a multiple of 90 degrees."""
    for _ in range(rotation // 90):
        box = Box(left=-box.bottom, top=box.left, right=-box.top, bottom=box.right)
    return box
