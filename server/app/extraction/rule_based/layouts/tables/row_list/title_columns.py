"""Ranks the columns of a list as the source of its titles, by their headers and their content."""

from dataclasses import dataclass

from app.extraction.rule_based.fields.locations import is_placeholder
from app.extraction.rule_based.layouts.tables.row_list.columns import Column, select_columns
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_parts import is_day_part
from app.extraction.rule_based.layouts.tables.shared.entries import has_letters
from app.extraction.rule_based.layouts.tables.shared.fields import TITLE_FIELDS, Field
from app.extraction.rule_based.layouts.tables.shared.matrix import has_majority
from app.extraction.rule_based.tokens.rule import compile_pattern

_MAX_CANDIDATE_COUNT = 10
_MIN_SENTENCE_LENGTH = 40
# With fewer rows, one value may fill a column by chance.
_MIN_CONSTANT_CELL_COUNT = 4
_LABEL_PATTERN = compile_pattern(r"""
    (?: lecture|lec|lab|class|session|lesson|module|unit|discussion|tutorial|seminar|talk|workshop
        |chapter|round|[a-z]|课程 )
    (?:[ ]?\#?\d\d?)?
    | 第.{1,3}[讲章课次轮期]
""")


@dataclass(frozen=True)
class TitleColumns:
    """A row takes its title from the first of `columns` in which it has wording.

    `is_guessed` means that the headers alone do not decide which column is first.
    """

    columns: list[Column]
    is_guessed: bool


def rank_title_columns(columns: list[Column]) -> TitleColumns:
    named_columns = [column for field in TITLE_FIELDS for column in select_columns(columns, field)]
    unknown_columns = [
        column
        for column in select_columns(columns, Field.UNKNOWN)
        if any(map(has_wording, column.sample_cells))
    ]
    unknown_columns.sort(key=lambda column: _holds_labels(column) or _is_constant(column))
    if not named_columns:
        rivals = [*unknown_columns, *select_columns(columns, Field.PERSON)]
        is_guessed = any(not _is_sparse(rival, rivals[0]) for rival in rivals[1:])
        return TitleColumns(unknown_columns, is_guessed)

    candidates = [*named_columns[:_MAX_CANDIDATE_COUNT], *filter(_is_varied, unknown_columns[:1])]
    first_column = min(candidates, key=lambda column: _is_unlikely_title(column, candidates))
    other_columns = [column for column in named_columns if column is not first_column]
    has_rival = any(
        column.header is not first_column.header and not _holds_labels(column)
        for column in select_columns(other_columns, first_column.field)
    )
    is_guessed = has_rival or first_column.field is Field.UNKNOWN
    return TitleColumns([first_column, *other_columns], is_guessed)


def has_wording(cell: MatrixCell) -> bool:
    return has_letters(cell.label) and not is_placeholder(cell.label)


def _is_unlikely_title(column: Column, candidates: list[Column]) -> bool:
    if _holds_labels(column) or has_majority(column.sample_cells, _is_sentence):
        return True
    return any(_is_outranked(column, rival) for rival in candidates)


def _is_outranked(column: Column, rival: Column) -> bool:
    """A module or a type groups many lectures, and few have an assignment to their right."""
    may_group_rival = column.field in (rival.field, Field.CATEGORY)
    if may_group_rival and _count_values(column) * 2 <= _count_values(rival):
        return True
    return (
        _is_sparse(column, rival) and column.field is not Field.TITLE and rival.index < column.index
    )


def _is_sparse(column: Column, rival: Column) -> bool:
    return len(column.sample_cells) * 2 < len(rival.sample_cells)


def _holds_labels(column: Column) -> bool:
    """Detect a column that numbers or classifies its rows: "Lecture 3", "L03", "AM"."""
    return not has_majority(column.sample_cells, _is_name)


def _is_name(cell: MatrixCell) -> bool:
    return has_wording(cell) and not (
        _LABEL_PATTERN.fullmatch(cell.label) or is_day_part(cell.label)
    )


def _is_sentence(cell: MatrixCell) -> bool:
    return len(cell.text) >= _MIN_SENTENCE_LENGTH and cell.text.endswith((".", "。"))


def _is_constant(column: Column) -> bool:
    return _count_values(column) == 1 and len(column.sample_cells) >= _MIN_CONSTANT_CELL_COUNT


def _is_varied(column: Column) -> bool:
    return _count_values(column) * 2 > len(column.sample_cells) + 1


def _count_values(column: Column) -> int:
    return len({cell.text for cell in column.sample_cells})
