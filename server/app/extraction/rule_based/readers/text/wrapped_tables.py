"""Timetables copied from a web page, whose tab-separated cells contain unquoted line breaks."""

from itertools import takewhile

from app.extraction.rule_based.readers.text.table_format import Rows
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import WEEKDAY

_DAY_HEADER = compile_pattern(rf"\t(?:{WEEKDAY})[^\t]*\t(?:{WEEKDAY})")
_ROW_LABEL = compile_pattern(r"\d\d?(?:[:.]\d\d|[ ]?[ap]m|\t|-\d)|第.{1,5}节")


class WrappedTabFormat:
    """A header of weekdays makes the table, so all its lines count as the header's row."""

    def count_row_lines(self, lines: list[str], index: int) -> int:
        if not _DAY_HEADER.search(lines[index]):
            return 0
        body_indexes = takewhile(lambda i: _is_body(lines[i]), range(index + 1, len(lines)))
        return 1 + len(list(body_indexes))

    def split_rows(self, lines: list[str]) -> Rows:
        """Start a row at each time or period, and require that all rows match the header."""
        header, *body_lines = lines
        tab_count = header.count("\t")
        if all(line.count("\t") in (0, tab_count) for line in body_lines):
            return []
        records = [[header]]
        for line in body_lines:
            if "\t" in line and _ROW_LABEL.match(line):
                records.append([])
            records[-1].append(line)
        rows = [[cell.strip() for cell in "\n".join(record).split("\t")] for record in records]
        return rows if all(len(row) == tab_count + 1 for row in rows) else []


def _is_body(line: str) -> bool:
    return bool(line) and not _DAY_HEADER.search(line)
