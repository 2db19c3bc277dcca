"""A column of a table of one event a row."""

from dataclasses import dataclass

from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.fields import (
    Field,
)


@dataclass(frozen=True, eq=False)
class Column:
    """`sample_cells` are the first cells with content. `is_named` means the header gave `field`."""

    index: int
    header: MatrixCell
    field: Field
    is_named: bool
    sample_cells: list[MatrixCell]


def select_columns(columns: list[Column], *fields: Field) -> list[Column]:
    return [column for column in columns if column.field in fields]
