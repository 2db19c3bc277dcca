from dataclasses import replace

from app.extraction.rule_based.document import Cell, Table
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.parsing import parse_table
from tests.support.normalization import build_response


def build_table(text):
    """Build a table from one row a line, with "|" between cells and "//" for a line break.

    A cell that is "<" continues the cell on its left, and one that is ":" the cell above it.
    """
    origins = {}
    cells = {}
    for row_index, line in enumerate(text.strip().splitlines()):
        for column_index, cell_text in enumerate(map(str.strip, line.split("|"))):
            position = (row_index, column_index)
            neighbors = {"<": (row_index, column_index - 1), ":": (row_index - 1, column_index)}
            origin = origins[position] = origins.get(neighbors.get(cell_text), position)
            cell = cells.get(origin) or Cell(cell_text.replace("//", "\n"), *position)
            cells[origin] = replace(
                cell,
                row_span=row_index - cell.row_index + 1,
                column_span=column_index - cell.column_index + 1,
            )
    return Table(tuple(cells.values()))


def extract_table(text, **context_values):
    return build_response(parse_table(build_table(text), TableContext(**context_values)))


def extract_table_events(text, **context_values):
    return extract_table(text, **context_values)["events"]
