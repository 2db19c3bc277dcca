"""The interface of a plain-text table format, and the search for lines that may form a table."""

from collections.abc import Iterator
from typing import Protocol

from app.extraction.rule_based.readers.text_markup import is_rule

Rows = list[list[str]]


class TableFormat(Protocol):
    def count_row_lines(self, lines: list[str], index: int) -> int:
        """Return the line count of the row that starts at `lines[index]`, or 0 if none does."""
        ...

    def split_rows(self, lines: list[str]) -> Rows:
        """Return the stripped cell texts of each row, or no rows if `lines` are not a table."""
        ...


def find_row_ranges(lines: list[str], table_format: TableFormat) -> Iterator[tuple[int, int]]:
    """Yield the start and exclusive end index of each run of rows, blank lines and rules."""
    start_index = None
    end_index = index = 0
    while index < len(lines):
        if not lines[index].strip() or is_rule(lines[index]):
            index += 1
            continue
        line_count = table_format.count_row_lines(lines, index)
        if start_index is not None and (line_count == 0 or _is_underlined_header(lines, index)):
            yield start_index, end_index
            start_index = None
        if line_count > 0:
            start_index = index if start_index is None else start_index
            end_index = index + line_count
        index += max(line_count, 1)
    if start_index is not None:
        yield start_index, end_index


def _is_underlined_header(lines: list[str], index: int) -> bool:
    follows_blank_line = not lines[index - 1].strip()
    return follows_blank_line and index + 1 < len(lines) and is_rule(lines[index + 1])
