"""Reads pasted or fetched text into lines and tables."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from app.extraction.rule_based.document import Cell, Document, Line, Table
from app.extraction.rule_based.readers.characters import normalize_characters
from app.extraction.rule_based.readers.text.aligned_tables import AlignedFormat
from app.extraction.rule_based.readers.text.delimited_tables import (
    PipeFormat,
    PunctuationFormat,
    TabFormat,
)
from app.extraction.rule_based.readers.text.markup import (
    is_rule,
    read_line,
    remove_comments,
    remove_inline_markup,
)
from app.extraction.rule_based.readers.text.table_format import Rows, TableFormat, find_row_ranges
from app.extraction.rule_based.readers.text.word_tables import WordFormat
from app.extraction.rule_based.readers.text.wrapped_tables import WrappedTabFormat

# In order of precedence: each format sees only the lines that the earlier ones did not take.
_TABLE_FORMATS: tuple[TableFormat, ...] = (
    WrappedTabFormat(),
    TabFormat(),
    PipeFormat(),
    PunctuationFormat(";"),
    PunctuationFormat(","),
    PunctuationFormat("，"),
    AlignedFormat(),
    WordFormat(),
)


def read_text(text: str) -> Document:
    lines = remove_comments(normalize_characters(text)).split("\n")
    return Document(tuple(_read_blocks(lines, _TABLE_FORMATS)))


def _read_blocks(lines: list[str], table_formats: Sequence[TableFormat]) -> Iterator[Line | Table]:
    if not table_formats:
        yield from _read_lines(lines)
        return
    table_format, *remaining_formats = table_formats
    unread_index = 0
    for start_index, end_index in find_row_ranges(lines, table_format):
        rows = table_format.split_rows(lines[start_index:end_index])
        if len(rows) > 1:
            yield from _read_blocks(lines[unread_index:start_index], remaining_formats)
            yield from _read_table(rows)
            unread_index = end_index
    yield from _read_blocks(lines[unread_index:], remaining_formats)


def _read_lines(lines: list[str]) -> Iterator[Line]:
    starts_paragraph = True
    for text, next_text in pairwise([*lines, ""]):
        if not text.strip() or is_rule(text):
            starts_paragraph = True
            continue
        line = read_line(text, next_text=next_text, starts_paragraph=starts_paragraph)
        if line.text:
            yield line
            starts_paragraph = False


def _read_table(rows: Rows) -> Iterator[Line | Table]:
    """Yield the table, preceded by the title rows that a spreadsheet pads with empty cells."""
    rows = [row for row in rows if any(row)]
    header_index = next((index for index, row in enumerate(rows) if any(row[1:])), len(rows))
    yield from _read_lines([row[0] for row in rows[:header_index]])
    cells = tuple(
        Cell(remove_inline_markup(text), row_index, column_index)
        for row_index, row in enumerate(rows[header_index:])
        for column_index, text in enumerate(row)
        if text
    )
    if cells:
        yield Table(cells)
