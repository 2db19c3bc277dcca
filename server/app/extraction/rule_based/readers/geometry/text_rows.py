"""Groups words into rows of text, and the words of a row into phrases."""

import re
import statistics
import unicodedata
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise, product
from typing import TypeVar

from app.extraction.rule_based.document import Box, Word, merge_boxes
from app.extraction.rule_based.tokens.token_types import Token
from app.extraction.rule_based.tokens.tokenizer import remove_tokens, tokenize

Item = TypeVar("Item")

# In line heights.
MIN_ROW_OVERLAP = 0.55
MIN_PHRASE_GAP = 0.8
MIN_WIDE_CHARACTER_SPACE = 0.3

PHRASE_SEPARATOR = "\t"
BULLETS = frozenset("•●○◦▪■➢➤*")
RANGE_CONNECTORS = ("-", "–", "—", "~", " to", "至")
WRAPPED_DATE_PATTERN = re.compile(r"(?<![\d:.])\d{1,4}([-/])\n?(\d\d?|[A-Za-z]{3})\1\n?\d")
DESCRIPTION_PATTERN = re.compile(r"[^\W\d]{3}|[\u4e00-\u9fff]{2}")


@dataclass(frozen=True)
class TextRow:
    """Words that share a baseline, from left to right."""

    words: tuple[Word, ...]

    @cached_property
    def box(self) -> Box:
        return merge_boxes([word.box for word in self.words])

    @cached_property
    def text(self) -> str:
        parts = [self.words[0].text]
        for previous, word in pairwise(self.words):
            parts.append(f" {word.text}" if _has_space_between(previous, word) else word.text)
        return "".join(parts)

    @cached_property
    def phrases(self) -> list["TextRow"]:
        """The parts of the row between gaps that are wider than a space, except after a bullet."""
        groups = split_between(self.words, _is_phrase_gap)
        if len(groups) > 1 and len(groups[0]) == 1 and self.words[0].text in BULLETS:
            groups[:2] = [groups[0] + groups[1]]
        return [TextRow(tuple(words)) for words in groups]

    @property
    def separated_text(self) -> str:
        return PHRASE_SEPARATOR.join(phrase.text for phrase in self.phrases)

    @cached_property
    def size(self) -> float:
        return compute_body_size(self.words)

    @cached_property
    def tokens(self) -> list[Token]:
        return tokenize(self.text)

    @property
    def leading_token_type(self) -> type[Token] | None:
        """The type of the date, weekday or time that the row starts with."""
        return type(self.tokens[0]) if self.tokens and self.tokens[0].start == 0 else None

    @property
    def has_description(self) -> bool:
        """Whether the row holds words besides its dates and times."""
        return DESCRIPTION_PATTERN.search(remove_tokens(self.text, self.tokens)) is not None

    @property
    def has_open_range(self) -> bool:
        """Whether the row ends like "9:00 -", so that the line below completes it."""
        return self.text.endswith(RANGE_CONNECTORS)

    @property
    def is_day_or_time(self) -> bool:
        return bool(self.tokens) and not self.has_description


def group_text_rows(words: Iterable[Word]) -> list[TextRow]:
    """Return the rows that `words` form, from top to bottom."""
    groups: list[list[Word]] = []
    for word in sorted(words, key=lambda word: word.box.center_y):
        if groups and _is_same_row(groups[-1][0], word):
            groups[-1].append(word)
        else:
            groups.append([word])
    return [build_text_row(group) for group in groups]


def build_text_row(words: Iterable[Word]) -> TextRow:
    return TextRow(tuple(sorted(words, key=lambda word: word.box.left)))


def list_words(rows: Iterable[TextRow]) -> list[Word]:
    return [word for row in rows for word in row.words]


def join_words(words: Sequence[Word]) -> str:
    """Return the text of `words`, with a line break between rows except inside a date."""
    if len(words) == 1:
        return words[0].text
    text = "\n".join(row.text for row in group_text_rows(words))
    return WRAPPED_DATE_PATTERN.sub(lambda match: match[0].replace("\n", ""), text)


def compute_body_size(words: Iterable[Word]) -> float:
    """Return the median line height over the characters of `words`, which must not be empty."""
    return statistics.median(word.size for word in words for _ in word.text)


def measure_gap(upper: TextRow, lower: TextRow) -> float:
    """Return the vertical gap in line heights, which is negative for rows that overlap."""
    return (lower.box.top - upper.box.bottom) / min(upper.size, lower.size)


def list_stacked_phrases(upper: TextRow, lower: TextRow) -> list[tuple[TextRow, TextRow]]:
    """Pair each phrase of `upper` with the phrases of `lower` directly below it."""
    return [
        (first, second)
        for first, second in product(upper.phrases, lower.phrases)
        if first.box.left < second.box.right and second.box.left < first.box.right
    ]


def compute_confidence(words: Iterable[Word]) -> float:
    return min((word.confidence for word in words), default=1.0)


def split_between(
    items: Sequence[Item], is_boundary: Callable[[Item, Item], bool]
) -> list[list[Item]]:
    """Split `items` between each adjacent pair for which `is_boundary` holds."""
    groups = [[item] for item in items[:1]]
    for previous, item in pairwise(items):
        if is_boundary(previous, item):
            groups.append([])
        groups[-1].append(item)
    return groups


def is_wide_character(character: str) -> bool:
    return unicodedata.east_asian_width(character) == "W"


def _is_same_row(first: Word, second: Word) -> bool:
    distance = abs(first.box.center_y - second.box.center_y)
    overlap = (first.size + second.size) / 2 - distance
    return overlap >= MIN_ROW_OVERLAP * min(first.size, second.size)


def _is_phrase_gap(previous: Word, word: Word) -> bool:
    return word.box.left - previous.box.right >= MIN_PHRASE_GAP * min(previous.size, word.size)


def _has_space_between(previous: Word, word: Word) -> bool:
    """Return False for Chinese text that a font change or the detector split without a gap."""
    if not is_wide_character(previous.text[-1]) and not is_wide_character(word.text[0]):
        return True
    return word.box.left - previous.box.right >= MIN_WIDE_CHARACTER_SPACE * word.size
