"""Transposes a table of one event a column into groups of one event a row."""

from itertools import chain

from app.extraction.rule_based.layouts.tables.row_list.row_groups import RowGroup, find_day_cell
from app.extraction.rule_based.layouts.tables.shared.cells import (
    MatrixCell,
    has_timing,
    split_cell_lines,
)
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    EMPTY_CELL,
    Matrix,
    Row,
    has_majority,
    list_filled_cells,
    transpose_matrix,
)
from app.extraction.rule_based.tokens.rule import compile_pattern

_FIELD_NAME_PATTERN = compile_pattern(r"\S+(?:[ ](?:time|date|name):?)?")


def find_column_groups(matrix: Matrix) -> list[RowGroup]:
    """Return no groups unless the first column holds field names or rooms."""
    if _has_field_column(matrix):
        return _split_field_blocks(matrix)
    if _has_room_column(matrix):
        header, *rows = transpose_matrix(matrix)
        return [RowGroup([EMPTY_CELL, *header[1:]], rows)]
    return []


def _has_field_column(matrix: Matrix) -> bool:
    """Detect a table of one event a column, whose first column names the fields."""
    cells = list_filled_cells(row[0] for row in matrix)
    labels = [line for cell in cells for line in split_cell_lines(cell)]
    fields = [_classify_label(label) for label in labels]
    is_labelled = has_majority(fields, lambda field: field is not Field.UNKNOWN)
    return is_labelled and len(set(fields)) > 1 and not TIMING_FIELDS.isdisjoint(fields[1:])


def _has_room_column(matrix: Matrix) -> bool:
    """Detect the programme of one day, with times across the top and a room on each row."""
    header, *rows = matrix
    labels = list_filled_cells(row[0] for row in rows)
    has_time_header = has_majority(
        header, lambda cell: cell.has_only_tokens and cell.timing.start_time
    )
    return has_time_header and not any(map(has_timing, [header[0], *labels]))


def _split_field_blocks(matrix: Matrix) -> list[RowGroup]:
    """Transpose each block of field rows. A label that repeats, or a day, starts another block."""
    blocks: list[dict[str, Row]] = [{}]
    for row in chain.from_iterable(map(_split_row_lines, matrix)):
        label = row[0]
        if label.text and (label.text in blocks[-1] or label.timing.has_day):
            blocks.append({})
        blocks[-1].setdefault(label.text, row)
    groups = []
    for block in filter(None, blocks):
        header, *rows = transpose_matrix(list(block.values()))
        groups.append(RowGroup(header, rows, find_day_cell(header)))
    return groups


def _split_row_lines(row: Row) -> Matrix:
    """Give each line of a label a row. Shorter cells are aligned with the label's last line."""
    line_count = len(split_cell_lines(row[0]))
    if line_count == 1:
        return [row]
    padding = [EMPTY_CELL] * line_count
    return transpose_matrix([[*padding, *split_cell_lines(cell)][-line_count:] for cell in row])


def _classify_label(cell: MatrixCell) -> Field:
    """Accept "Day" and "Start time", but not the titles "Labor Day" and "Classes begin"."""
    is_field_name = _FIELD_NAME_PATTERN.fullmatch(cell.label) and not has_timing(cell)
    return cell.header_field if is_field_name else Field.UNKNOWN
