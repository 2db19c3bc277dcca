"""A table cell, with what the token grammar finds in its text."""

import re
from dataclasses import dataclass, field, replace
from functools import cache, cached_property

from app.extraction.rule_based.layouts.tables.shared.cell_descriptions import split_cell_description
from app.extraction.rule_based.layouts.tables.shared.fields import Field, classify_header
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing, collect_timing
from app.extraction.rule_based.tokens.token_types import MonthToken, Token
from app.extraction.rule_based.tokens.tokenizer import remove_tokens, tokenize

# Allows for a footnote mark or a recognition error beside a date or a time.
_MAX_STRAY_BYTE_COUNT = 6
_SPACED_COLON_PATTERN = re.compile(r"(?<=\d) : (?=\d\d)")


@dataclass(frozen=True)
class _Analysis:
    tokens: list[Token]
    timing: Timing
    month: MonthToken | None
    remainder: str
    has_only_tokens: bool


class TextAnalyzer:
    """Caches the grammar's results for one table, so that no text outlives its request."""

    def __init__(self) -> None:
        self.tokenize = cache(tokenize)
        self.split_description = cache(split_cell_description)
        self.format_label = cache(_format_label)
        self.classify_header = cache(classify_header)
        self._analyses: dict[str, _Analysis] = {}

    def analyze_label(self, label: str) -> _Analysis:
        if label not in self._analyses:
            self._analyses[label] = self._build_analysis(label)
        return self._analyses[label]

    def _build_analysis(self, label: str) -> _Analysis:
        tokens = self.tokenize(label)
        if not tokens:
            return _Analysis([], EMPTY_TIMING, None, label, has_only_tokens=False)
        month = next((token for token in tokens if isinstance(token, MonthToken)), None)
        remainder = remove_tokens(label, tokens).strip()
        stray_byte_count = len("".join(filter(str.isalpha, remainder)).encode())
        has_only_tokens = stray_byte_count <= _MAX_STRAY_BYTE_COUNT
        return _Analysis(tokens, collect_timing(tokens), month, remainder, has_only_tokens)


@dataclass(frozen=True, eq=False)
class MatrixCell:
    """Cells compare by identity, so two positions hold equal cells only if they are merged."""

    text: str
    analyzer: TextAnalyzer = field(default_factory=TextAnalyzer)
    confidence: float = 1.0

    @cached_property
    def label(self) -> str:
        return self.analyzer.format_label(self.text)

    @property
    def header_field(self) -> Field:
        """The field that `label` would name in a header."""
        return self.analyzer.classify_header(self.label)

    @property
    def tokens(self) -> list[Token]:
        """The tokens of `label`."""
        return self._analysis.tokens

    @property
    def timing(self) -> Timing:
        return self._analysis.timing

    @property
    def month(self) -> MonthToken | None:
        return self._analysis.month

    @property
    def remainder(self) -> str:
        """`label` without its tokens."""
        return self._analysis.remainder

    @property
    def has_only_tokens(self) -> bool:
        return self._analysis.has_only_tokens

    @cached_property
    def _analysis(self) -> _Analysis:
        return self.analyzer.analyze_label(self.label)


def has_timing(cell: MatrixCell) -> bool:
    return cell.timing.has_day or cell.timing.has_time


def split_cell_lines(cell: MatrixCell) -> list[MatrixCell]:
    return [replace(cell, text=line.strip()) for line in cell.text.split("\n")]


def _format_label(text: str) -> str:
    """Put `text` on one line, and close up a letter-spaced word or time: "星 期 一", "9 : 30"."""
    words = text.split()
    is_letter_spaced = all(len(word) == 1 and word.isalpha() for word in words)
    return "".join(words) if is_letter_spaced else _SPACED_COLON_PATTERN.sub(":", " ".join(words))
