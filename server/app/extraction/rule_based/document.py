"""The document model that readers produce and layout parsers consume."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class Box:
    """A rectangle in page units, with the origin at the top left."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def contains_center(self, other: "Box") -> bool:
        return self.left <= other.center_x < self.right and self.top <= other.center_y < self.bottom


def merge_boxes(boxes: Sequence[Box]) -> Box:
    """Return the bounding box of `boxes`, which must not be empty."""
    return Box(
        left=min(box.left for box in boxes),
        top=min(box.top for box in boxes),
        right=max(box.right for box in boxes),
        bottom=max(box.bottom for box in boxes),
    )


@dataclass(frozen=True)
class Line:
    """A line of text outside any table.

    `prominence` is the text size relative to body text (1.0); headings are above 1.
    `confidence` is the recognition score in [0, 1], and 1 for digital text.
    """

    text: str
    prominence: float = 1.0
    confidence: float = 1.0
    starts_paragraph: bool = False
    box: Box | None = None


@dataclass(frozen=True)
class Cell:
    """A table cell, listed once at its top left position. `text` keeps its line breaks."""

    text: str
    row_index: int
    column_index: int
    row_span: int = 1
    column_span: int = 1
    confidence: float = 1.0
    box: Box | None = None


@dataclass(frozen=True)
class Table:
    cells: tuple[Cell, ...]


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

    @property
    def length(self) -> float:
        return self.end - self.start


@dataclass(frozen=True)
class Rules:
    horizontal: tuple[Rule, ...] = ()
    vertical: tuple[Rule, ...] = ()


@dataclass(frozen=True)
class Page:
    """Positioned content. `block_indexes` are the blocks of the document that it was read as."""

    height: float
    words: tuple[Word, ...] = ()
    rules: Rules = Rules()
    is_truncated: bool = False
    block_indexes: Sequence[int] = ()


@dataclass(frozen=True)
class Document:
    """The lines and tables of all pages, in reading order.

    `pages` serves layouts in which a position is a value. Plain text has no pages.
    """

    blocks: tuple[Line | Table, ...]
    is_truncated: bool = False
    pages: tuple[Page, ...] = ()
