"""Chooses the columns that hold the title of a row's event."""

from app.extraction.rule_based.fields.event_words import COURSE_CODE
from app.extraction.rule_based.fields.locations import is_placeholder
from app.extraction.rule_based.layouts.tables.row_list.columns import Column, select_columns
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.entries import has_letters, is_vacant
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    TITLE_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import Row
from app.extraction.rule_based.tokens.rule import compile_pattern

_NON_TEXT_FIELDS = TIMING_FIELDS | {Field.DURATION, Field.INDEX}
_COURSE_CODE_PATTERN = compile_pattern(COURSE_CODE)


def list_text_columns(row: Row, columns: list[Column]) -> list[Column]:
    """Return the columns with content in `row`. A merged cell belongs to its first column."""
    first_columns: dict[MatrixCell, Column] = {}
    for column in columns:
        cell = row[column.index]
        if column.field not in _NON_TEXT_FIELDS or cell.has_only_tokens:
            first_columns.setdefault(cell, column)
    return [
        column
        for cell, column in first_columns.items()
        if column.field not in _NON_TEXT_FIELDS and not is_vacant(cell.label)
    ]


def choose_title_columns(row: Row, columns: list[Column]) -> list[Column]:
    text_columns = list_text_columns(row, columns)
    if team_columns := select_columns(text_columns, Field.HOME_TEAM, Field.AWAY_TEAM):
        return team_columns
    worded_columns = [column for column in text_columns if _is_wording(row[column.index])]
    for field in TITLE_FIELDS:
        if title_columns := select_columns(worded_columns, field):
            return _prepend_course_code(row, worded_columns, title_columns[0])
    if title_columns := select_columns(columns, *TITLE_FIELDS):
        is_programme = select_columns(columns, *TIMING_FIELDS)[0].index < title_columns[0].index
        return _select_speaker_columns(row, worded_columns)[:1] if is_programme else []
    unknown_columns = select_columns(worded_columns, Field.UNKNOWN)
    if unknown_columns and not unknown_columns[0].header.text:
        return select_columns(columns[unknown_columns[0].index :], Field.UNKNOWN)
    return (unknown_columns or select_columns(worded_columns, Field.PERSON, Field.NOTES))[:1]


def is_guessed_title(title_columns: list[Column], columns: list[Column]) -> bool:
    """Return whether no header names `title_columns` and another column could be the title."""
    if not select_columns(title_columns, Field.UNKNOWN):
        return bool(select_columns(title_columns, Field.PERSON, Field.NOTES))
    candidates = select_columns(columns, Field.UNKNOWN, Field.PERSON)
    return sum(any(map(_is_wording, column.sample_cells)) for column in candidates) > 1


def _select_speaker_columns(row: Row, columns: list[Column]) -> list[Column]:
    """A talk without a title is known by its speaker, but not by an audience that rows share."""
    return [
        column
        for column in select_columns(columns, Field.PERSON)
        if sum(cell.text == row[column.index].text for cell in column.sample_cells) <= 1
    ]


def _is_wording(cell: MatrixCell) -> bool:
    return has_letters(cell.label) and not is_placeholder(cell.label)


def _prepend_course_code(row: Row, columns: list[Column], title_column: Column) -> list[Column]:
    for column in select_columns(columns, Field.CODE, Field.SUBJECT):
        is_course_code = _COURSE_CODE_PATTERN.fullmatch(row[column.index].label)
        if is_course_code and column.index < title_column.index:
            return [column, title_column]
    return [title_column]
