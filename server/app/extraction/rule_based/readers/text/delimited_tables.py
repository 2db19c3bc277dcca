"""Plain-text tables whose cells are separated by pipes, tabs, commas or semicolons."""

import csv
import re
from dataclasses import dataclass
from itertools import groupby, zip_longest

from app.extraction.rule_based.layouts.tables.shared.fields import Field, classify_header
from app.extraction.rule_based.layouts.tables.shared.matrix import has_majority
from app.extraction.rule_based.readers.text.markup import is_rule
from app.extraction.rule_based.readers.text.table_format import Rows
from app.extraction.rule_based.tokens.named_dates import MONTH_NAME, YEAR
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import WEEKDAY

_PIPE = re.compile(r"(?<!\\)[|｜│┃║]")
_PADDED_PIPE = re.compile(r"\t *\||\| *\t|^\|")
_WEEKDAY = compile_pattern(WEEKDAY)
_MONTH_CAPTION = compile_pattern(rf"{MONTH_NAME}(?:[ ]{YEAR})?")
_TAB_RUN = re.compile(r"\t+")
_NUMBER = re.compile(r"\d+")
_HEADER_AND_BODY_SECTION_COUNT = 2
_MAX_QUOTED_ROW_LINE_COUNT = 40
_MAX_HEADER_WORD_COUNT = 4
_MAX_HEADER_BYTE_COUNT = 20
_MIN_HEADERLESS_COLUMN_COUNT = 3


class PipeFormat:
    """Markdown, reStructuredText and box-drawn tables."""

    def count_row_lines(self, lines: list[str], index: int) -> int:
        return 1 if _PIPE.search(lines[index]) else 0

    def split_rows(self, lines: list[str]) -> Rows:
        content_lines = [line.strip() for line in lines if _PIPE.sub("", line).strip()]
        has_markdown_rule = any(line[0] == "|" and is_rule(line) for line in content_lines)
        has_left_border = has_markdown_rule or all(
            _PIPE.match(line) or is_rule(line) for line in content_lines
        )
        sections = [
            [_split_at_pipes(line, has_left_border=has_left_border) for line in section_lines]
            for is_separator, section_lines in groupby(content_lines, key=is_rule)
            if not is_separator
        ]
        if len(sections) > _HEADER_AND_BODY_SECTION_COUNT and not has_markdown_rule:
            return [_join_wrapped_row(section) for section in sections]
        return [row for section in sections for row in section]


class TabFormat:
    """Cells copied from a spreadsheet or a web page."""

    def count_row_lines(self, lines: list[str], index: int) -> int:
        if _is_month_between_rows(lines, index):
            return 1
        return 0 if _PADDED_PIPE.search(lines[index]) else _count_record_lines(lines, index, "\t")

    def split_rows(self, lines: list[str]) -> Rows:
        rows = _split_records(_collapse_alignment_tabs(lines), "\t")
        is_only_indented = all(_count_filled_cells(row) <= 1 for row in rows)
        return [] if is_only_indented else rows


@dataclass(frozen=True)
class PunctuationFormat:
    """CSV. Its `delimiter` also occurs in prose, so a table needs a header or unspaced cells."""

    delimiter: str

    def count_row_lines(self, lines: list[str], index: int) -> int:
        return _count_record_lines(lines, index, self.delimiter)

    def split_rows(self, lines: list[str]) -> Rows:
        rows = _split_records(lines, self.delimiter)
        first_row = next((row for row in rows if _count_filled_cells(row) > 1), None)
        if first_row is None:
            return []
        overflowing_row_count = sum(any(row[len(first_row) :]) for row in rows)
        if overflowing_row_count * 2 >= len(rows):
            return []
        if _is_header(first_row):
            return rows
        if len(first_row) < _MIN_HEADERLESS_COLUMN_COUNT and not _is_column_name(first_row[0]):
            return []
        return rows if self._is_machine_written(lines) else []

    def _is_machine_written(self, lines: list[str]) -> bool:
        """In prose a space follows the delimiter, except within a number such as "1,000"."""
        unspaced_pattern = re.compile(rf"{self.delimiter}(?!\s|$|\d{{3}}\b)")
        content_lines = [line for line in lines if line.strip(f" {self.delimiter}")]
        return self.delimiter.isascii() and has_majority(content_lines, unspaced_pattern.search)


def _is_month_between_rows(lines: list[str], index: int) -> bool:
    if not 0 < index < len(lines) - 1 or not _MONTH_CAPTION.fullmatch(lines[index]):
        return False
    return "\t" in lines[index - 1] and "\t" in lines[index + 1] and lines[index + 1][0].isdigit()


def _collapse_alignment_tabs(lines: list[str]) -> list[str]:
    """In a table typed by hand, every row is full once each run of tabs counts as one."""
    collapsed_lines = [_TAB_RUN.sub("\t", line.rstrip()) for line in lines]
    tab_counts = {line.count("\t") for line in lines if line}
    collapsed_counts = {line.count("\t") for line in collapsed_lines if line}
    return collapsed_lines if len(collapsed_counts) == 1 and len(tab_counts) > 1 else lines


def _split_at_pipes(line: str, *, has_left_border: bool) -> list[str]:
    """Markdown lets any row omit the border."""
    cells = _strip_cells(_PIPE.split(line))
    return cells[1:] if has_left_border and not cells[0] else cells


def _strip_cells(cells: list[str]) -> list[str]:
    return [cell.strip() for cell in cells]


def _count_filled_cells(row: list[str]) -> int:
    """Count the cells with a letter or digit, which excludes a bullet before a tab."""
    return sum(any(character.isalnum() for character in cell) for cell in row)


def _join_wrapped_row(line_rows: Rows) -> list[str]:
    """Join the lines between two rules, in a table that has a rule after every row."""
    return ["\n".join(filter(None, column)) for column in zip_longest(*line_rows, fillvalue="")]


def _is_header(row: list[str]) -> bool:
    """Accept the names of fields or weekdays, or a name followed by dates of one form."""
    later_cell_forms = {_NUMBER.sub("0", cell) for cell in row[1:]}
    if len(row) >= _MIN_HEADERLESS_COLUMN_COUNT and len(later_cell_forms) == 1:
        return True
    return has_majority([cell for cell in row if cell], _is_column_name)


def _is_column_name(text: str) -> bool:
    # The byte count admits fewer Chinese characters than Latin letters.
    byte_count = len(text.encode(errors="replace"))
    if byte_count > _MAX_HEADER_BYTE_COUNT or len(text.split()) > _MAX_HEADER_WORD_COUNT:
        return False
    is_field_name = classify_header(text) is not Field.UNKNOWN and not _NUMBER.search(text)
    return is_field_name or _WEEKDAY.fullmatch(text) is not None


def _has_quoted_cell(line: str, delimiter: str) -> bool:
    """A quotation mark alone in a cell is a ditto mark."""
    if '"' not in line:
        return False
    return any(cell.startswith('"') and cell != '"' for cell in _strip_cells(line.split(delimiter)))


def _count_record_lines(lines: list[str], index: int, delimiter: str) -> int:
    """Return the line count of a CSV record, whose quoted cells may contain line breaks."""
    first_line = lines[index]
    if _has_quoted_cell(first_line, delimiter):
        record = ""
        for line_count, line in enumerate(lines[index : index + _MAX_QUOTED_ROW_LINE_COUNT], 1):
            record += line
            if record.count('"') % 2 == 0:
                return line_count if delimiter in record else 0
    return 1 if delimiter in first_line else 0


def _split_records(lines: list[str], delimiter: str) -> Rows:
    """Parse record by record, so that an unclosed quote cannot consume the following rows."""
    rows = []
    index = 0
    while index < len(lines):
        end_index = index + max(_count_record_lines(lines, index, delimiter), 1)
        record_lines = [f"{line}\n" for line in lines[index:end_index] if not is_rule(line)]
        is_quoted = _has_quoted_cell(lines[index], delimiter)
        records = csv.reader(
            record_lines,
            delimiter=delimiter,
            quoting=csv.QUOTE_MINIMAL if is_quoted else csv.QUOTE_NONE,
            skipinitialspace=True,
        )
        rows += [_strip_cells(record) for record in records]
        index = end_index
    return [row for row in rows if any(row)]
