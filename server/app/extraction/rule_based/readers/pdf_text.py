"""Reads the words of a PDF page's text layer."""

import statistics
from typing import NamedTuple

import pypdfium2

from app.extraction.rule_based.document import Box, Word
from app.extraction.rule_based.readers.characters import normalize_characters
from app.extraction.rule_based.readers.pdf_glyphs import (
    REPLACEMENT_CHARACTER,
    GlyphRun,
    read_glyph_runs,
)

MAX_UNMAPPED_CHARACTER_RATIO = 0.3


class TextLayer(NamedTuple):
    """`words` are positioned on the page as rendered with the clockwise `rotation` in degrees."""

    words: tuple[Word, ...] = ()
    rotation: int = 0


def read_text_layer(page: pypdfium2.PdfPage, scale: float) -> TextLayer:
    """Return the upright words of `page`, or none if its fonts lack a mapping to Unicode."""
    left, bottom, right, top = page.get_bbox()
    page_box = Box(left, -top, right, -bottom)
    runs = [
        run for run in read_glyph_runs(page.get_textpage()) if page_box.contains_center(run.box)
    ]
    text = "".join(run.text for run in runs)
    if text.count(REPLACEMENT_CHARACTER) >= MAX_UNMAPPED_CHARACTER_RATIO * len(text):
        return TextLayer()

    rotation = statistics.mode(run.upright_rotation for run in runs)
    origin = _rotate_box(page_box, rotation)
    words = [_build_word(run, origin, rotation, scale) for run in runs]
    return TextLayer(tuple(word for word in words if word.text and word.size > 0), rotation)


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


def _rotate_box(box: Box, rotation: int) -> Box:
    """Rotate `box` clockwise about the origin by a multiple of 90 degrees."""
    for _ in range(rotation // 90):
        box = Box(left=-box.bottom, top=box.left, right=-box.top, bottom=box.right)
    return box
