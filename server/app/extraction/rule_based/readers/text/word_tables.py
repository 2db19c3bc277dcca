"""Timetables and rosters with one word a cell, as text copied from a PDF has them."""

from itertools import takewhile

from app.extraction.rule_based.readers.text.table_format import Rows
from app.extraction.rule_based.tokens.named_dates import DAY_NUMBER
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import WEEKDAY

_DAY_WORD = compile_pattern(rf"{WEEKDAY}|{DAY_NUMBER}(?:/{DAY_NUMBER})?")
_MIN_DAY_COUNT = 3
_MAX_NAME_WORD_COUNT = 3
_MAX_CODE_LENGTH = 3


class WordFormat:
    """A header of days makes the table, so all its lines count as the header's row."""

    def count_row_lines(self, lines: list[str], index: int) -> int:
        day_count = _count_header_days(lines[index].split())
        end_index = index + 1
        while day_count and end_index < len(lines) and _is_row(lines[end_index].split(), day_count):
            end_index += 1
        return end_index - index if end_index > index + 1 else 0

    def split_rows(self, lines: list[str]) -> Rows:
        rows = []
        day_count = 0
        for words in map(str.split, lines):
            day_count = _count_header_days(words) or day_count
            rows.append([" ".join(words[:-day_count]), *words[-day_count:]])
        return rows


def _count_header_days(words: list[str]) -> int:
    day_count = len(list(takewhile(_DAY_WORD.fullmatch, reversed(words))))
    is_header = day_count >= _MIN_DAY_COUNT and len(words) - day_count <= _MAX_NAME_WORD_COUNT
    return day_count if is_header else 0


def _is_row(words: list[str], day_count: int) -> bool:
    """Only before codes or hours may a label have several words; elsewhere a cell might."""
    label_word_count = len(words) - day_count
    has_only_codes = all(
        len(word) <= _MAX_CODE_LENGTH or word[0].isdigit() for word in words[-day_count:]
    )
    return label_word_count == 1 or (
        has_only_codes and 0 <= label_word_count <= _MAX_NAME_WORD_COUNT
    )
