"""Joins and splits the rows of a list so that each holds one event."""

from dataclasses import replace

from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell, split_cell_lines
from app.extraction.rule_based.layouts.tables.shared.day_rows import is_weekday_label
from app.extraction.rule_based.layouts.tables.shared.field_values import read_day_number
from app.extraction.rule_based.layouts.tables.shared.fields import Field
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    Matrix,
    Row,
    join_cells,
    list_filled_cells,
    transpose_matrix,
)
from app.extraction.rule_based.tokens.named_dates import DAY_NUMBER
from app.extraction.rule_based.tokens.numeric_dates import MONTH_NUMBER
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import ENGLISH_PREFIXES, WORKING_DAYS, parse_day_code

_RANGE_LINE_COUNT = 2
_MIN_DASHED_DATE_COUNT = 3
_DASHED_DATE_PATTERN = compile_pattern(rf"{MONTH_NUMBER}-{DAY_NUMBER}")
_MARKS = ("", "x", "X", "Y", "✓", "✔", "√", "●", "•")


def normalize_rows(matrix: Matrix) -> Matrix:
    matrix = transpose_matrix([_slash_dashed_dates(column) for column in transpose_matrix(matrix)])
    rows = _join_stacked_dates(_join_weekday_marks(matrix))
    return [line_row for row in rows for line_row in _split_listed_row(row)]


def _slash_dashed_dates(column: Row) -> Row:
    """One "2-9" is a range of days, but a date column with nothing else holds months and days."""
    header, *cells = column
    filled_cells = list_filled_cells(cells)
    if header.header_field is not Field.DATE or len(filled_cells) < _MIN_DASHED_DATE_COUNT:
        return column
    if not all(_DASHED_DATE_PATTERN.fullmatch(cell.text) for cell in filled_cells):
        return column
    slashed_cells = {cell: replace(cell, text=cell.text.replace("-", "/")) for cell in filled_cells}
    return [slashed_cells.get(cell, cell) for cell in column]


def _join_weekday_marks(matrix: Matrix) -> Matrix:
    """Replace the columns of ticks under "M", "T", "W" with one column that names the days."""
    header, *rows = matrix
    day_names = {}
    for index, cell in enumerate(header):
        weekdays = cell.timing.weekdays or parse_day_code(cell.label)
        if weekdays and all(row[index].text in (*_MARKS, cell.text) for row in rows):
            day_names[index] = ENGLISH_PREFIXES[weekdays[0]].title()
    if len(day_names) < len(WORKING_DAYS):
        return matrix
    texts = [
        ", ".join(name for index, name in day_names.items() if row[index].text) for row in rows
    ]
    return [
        [*(cell for index, cell in enumerate(row) if index not in day_names), MatrixCell(text)]
        for row, text in zip(matrix, ["Days", *texts], strict=True)
    ]


def _join_stacked_dates(matrix: Matrix) -> Matrix:
    """Join the two rows of a date that shows its weekday above its number, as apps do."""
    rows = [matrix[0]]
    for row in matrix[1:]:
        if is_weekday_label(rows[-1][0]) and read_day_number(row[0]) and len(row) == 2:
            rows[-1] = [join_cells(cells) for cells in zip(rows[-1], row, strict=True)]
        else:
            rows.append(row)
    return rows


def _split_listed_row(row: Row) -> Matrix:
    """Split a row that lists several times or dates beside as many titles, one on each line."""
    if sum("\n" in cell.text for cell in list_filled_cells(row)) <= 1:
        return [row]
    cell_lines = [split_cell_lines(cell) for cell in row]
    timing_lines = next(map(split_cell_lines, filter(_is_timing_list, row)), [])
    line_count = len(timing_lines)
    listed_text_count = sum(len(lines) == line_count for lines in cell_lines) - 1
    # Two lone times beside one wrapped title are the start and the end of one event.
    may_be_range = line_count == _RANGE_LINE_COUNT and not any(
        line.timing.date or line.timing.end_time for line in timing_lines
    )
    if listed_text_count <= (1 if may_be_range else 0):
        return [row]
    columns = [
        lines if len(lines) == line_count else [cell] * line_count
        for cell, lines in zip(row, cell_lines, strict=True)
    ]
    return transpose_matrix(columns)


def _is_timing_list(cell: MatrixCell) -> bool:
    """Lines that form one token are a wrapped value, such as "Fri, 12" above "Mar 27"."""
    lines = split_cell_lines(cell)
    if len(lines) == 1 or len(cell.tokens) == 1 or any(line.remainder for line in lines):
        return False
    return all(line.timing.date for line in lines) or all(line.timing.start_time for line in lines)
