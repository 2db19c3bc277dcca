"""Formats an HTML table as Markdown rows in which every cell keeps its column."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import islice

from bs4 import Tag

from app.limits import MAX_TEXT_LENGTH

# A day in columns of 15 minutes has 96.
MAX_COLUMN_COUNT = 128

# A cell with more than this holds a section of the page: the table only arranges it.
MAX_DATA_CELL_LENGTH = 1_500
MAX_NESTED_ROW_COUNT = 2

SPAN_PATTERN = re.compile(r"[1-9][0-9]{0,3}")
NESTED_MARKER_PATTERN = re.compile(r"^(?:#+|\|) | \|$")


@dataclass(frozen=True)
class Cell:
    text: str
    row_span: int
    column_span: int


EMPTY_CELL = Cell("", row_span=1, column_span=1)


def create_cell(element: Tag, text: str) -> Cell:
    return Cell(text, _read_span(element, "rowspan"), _read_span(element, "colspan"))


def list_cell_elements(table: Tag) -> list[list[Tag]]:
    """Return the cells of each row of `table`, without those of nested tables."""
    rows = _find_outermost_elements(table, ("tr",))
    return [_find_outermost_elements(row, ("td", "th")) for row in rows or [table]]


def is_data_table(rows: list[list[Cell]]) -> bool:
    has_columns = any(len(row) > 1 for row in rows)
    return has_columns and all(_is_data_cell(cell) for row in rows for cell in row)


def format_table(rows: list[list[Cell]]) -> str:
    """Return one line a row. Formatting stops once the text exceeds MAX_TEXT_LENGTH."""
    lines = []
    text_length = 0
    for cell_texts in _expand_spans(rows):
        if any(cell_texts):
            lines.append(f"| {' | '.join(cell_texts)} |")
            text_length += len(lines[-1])
        if text_length > MAX_TEXT_LENGTH:
            break
    return "\n".join(lines)


def _expand_spans(rows: list[list[Cell]]) -> Iterator[list[str]]:
    """Yield the texts of each row, with a merged cell repeated in each position that it covers."""
    cells_by_column: dict[int, Cell] = {}
    for row in rows:
        cells_by_column = {
            column_index: replace(cell, row_span=cell.row_span - 1)
            for column_index, cell in cells_by_column.items()
            if cell.row_span > 1
        }
        # A row of one cell is a heading, such as a day, and is written once.
        is_heading = len(row) == 1 and not cells_by_column
        free_indexes = (index for index in range(MAX_COLUMN_COUNT) if index not in cells_by_column)
        for cell in row:
            formatted_cell = replace(cell, text=_format_cell_text(cell.text))
            for column_index in islice(free_indexes, 1 if is_heading else cell.column_span):
                cells_by_column[column_index] = formatted_cell

        column_count = max(cells_by_column, default=-1) + 1
        yield [cells_by_column.get(index, EMPTY_CELL).text for index in range(column_count)]


def _format_cell_text(text: str) -> str:
    """Put `text` on one line, without the markers of headings and rows that are nested in it."""
    lines = [NESTED_MARKER_PATTERN.sub("", line) for line in text.splitlines()]
    return "<br>".join(line.replace("|", r"\|") for line in lines if line)


def _is_data_cell(cell: Cell) -> bool:
    nested_row_count = sum(line.startswith("| ") for line in cell.text.splitlines())
    return len(cell.text) <= MAX_DATA_CELL_LENGTH and nested_row_count <= MAX_NESTED_ROW_COUNT


def _read_span(element: Tag, attribute_name: str) -> int:
    match = SPAN_PATTERN.match(str(element.get(attribute_name, "")).strip())
    return int(match[0]) if match else 1


def _find_outermost_elements(root: Tag, tag_names: tuple[str, ...]) -> list[Tag]:
    """Search at any depth, since old pages wrap rows and cells in `form` or `font`."""
    elements = []
    stack = root.contents[::-1]
    while stack:
        node = stack.pop()
        if isinstance(node, Tag) and node.name in tag_names:
            elements.append(node)
        elif isinstance(node, Tag):
            stack.extend(reversed(node.contents))
    return elements
