"""The interface of a plain-text table format, and the search for lines that may form a table."""

import re
from collections.abc import Iterator
from typing import Protocol

from app.extraction.rule_based.readers.text.markup import is_rule

Rows = list[list[str]]

_SEPARATOR = re.compile(r"[\t|]")


class TableFormat(Protocol):
    def count_row_lines(self, lines: list[str], index: int) -> int:
        """Return the line count of the row that starts at `lines[index]`, or 0 if none does."""
        ...

    def split_rows(self, lines: list[str]) -> Rows:
        """Return the stripped cell texts of each row, or no rows if `lines` are not a table."""
        ...


def find_row_ranges(lines: list[str], table_format: TableFormat) -> Iterator[tuple[int, int]]:
    """Yield the start and exclusive end index of each run of rows, blank lines and rules."""
    separator_lines = {line for line in set(lines) if not line.strip() or is_rule(line)}
    start_index = None
    end_index = index = 0
    while index < len(lines):
        if lines[index] in separator_lines:
            index += 1
            continue
        line_count = table_format.count_row_lines(lines, index)
        if start_index is not None and (
            line_count == 0 or _starts_table(lines, index, end_index - 1)
        ):
            yield start_index, end_index
            start_index = None
        if line_count > 0:
            start_index = index if start_index is None else start_index
            end_index = index + line_count
        index += max(line_count, 1)
    if start_index is not None:
        yield start_index, end_index


def _starts_table(lines: list[str], index: int, previous_row_index: int) -> bool:
    """After a blank line, detect a header: underlined, or all words in other columns."""
    if lines[index - 1].strip():
        return False
    if index + 1 < len(lines) and is_rule(lines[index + 1]):
        return True
    separator_counts = {len(_SEPARATOR.findall(lines[i])) for i in (previous_row_index, index)}
    return len(separator_counts) > 1 and not any(map(str.isdigit, lines[index]))
