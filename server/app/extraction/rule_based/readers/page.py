"""The positioned words and rules that the PDF and image readers pass to `geometry`."""

import statistics
from collections.abc import Sequence
from dataclasses import dataclass

from app.extraction.rule_based.document import Box


@dataclass(frozen=True)
class Word:
    """Text on one baseline that is never split: a PDF word, or a segment detected by OCR.

    `size` is the line height, which differs from `box.height` for rotated text.
    """

    text: str
    box: Box
    size: float
    confidence: float = 1.0


@dataclass(frozen=True)
class Rule:
    """A drawn line or a color boundary. For a horizontal rule, `position` is y and the rest x."""

    position: float
    start: float
    end: float


@dataclass(frozen=True)
class Rules:
    horizontal: tuple[Rule, ...] = ()
    vertical: tuple[Rule, ...] = ()


@dataclass(frozen=True)
class Page:
    height: float
    words: tuple[Word, ...] = ()
    rules: Rules = Rules()
    is_truncated: bool = False


def compute_body_size(words: Sequence[Word]) -> float:
    """Return the median line height over the characters of `words`, which must not be empty."""
    return statistics.median(word.size for word in words for _ in word.text)
