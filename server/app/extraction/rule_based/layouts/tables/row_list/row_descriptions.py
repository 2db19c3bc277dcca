"""Takes the title, location and notes of a row's event from its text columns."""

from dataclasses import replace

from app.extraction.rule_based.description import Description
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.fields.event_words import COURSE_CODE
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.layouts.tables.row_list.columns import Column, select_columns
from app.extraction.rule_based.layouts.tables.row_list.title_columns import (
    has_wording,
    rank_title_columns,
)
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.entries import (
    Entry,
    TokenTypes,
    append_notes,
    apply_label,
    is_vacant,
    read_entries,
)
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    TITLE_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    EMPTY_CELL,
    Row,
    list_filled_cells,
)
from app.extraction.rule_based.layouts.tables.shared.shifts import is_shift_code, read_shift_entries
from app.extraction.rule_based.timing import EMPTY_TIMING
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR

_NON_TEXT_FIELDS = TIMING_FIELDS | {Field.DURATION, Field.INDEX}
_TEAM_FIELDS = (Field.HOME_TEAM, Field.AWAY_TEAM)
_COURSE_CODE_PATTERN = compile_pattern(COURSE_CODE)
_VERSUS_PREFIX_PATTERN = compile_pattern(r"(?:vs?\.?|at)[ ]|@")


class RowDescriber:
    """`series_title` precedes the name in a table that says only whose turn it is."""

    def __init__(self, columns: list[Column], series_title: str | None) -> None:
        self._columns = columns
        self._titles = rank_title_columns(columns)
        self._named_title_columns = select_columns(columns, *TITLE_FIELDS)
        is_rotation = select_columns(columns, Field.PERSON) and not self._named_title_columns
        self._title_prefix = series_title if is_rotation else None

    def read_entries(self, row: Row, token_types: TokenTypes) -> list[Entry]:
        """Return the titled events of `row`, with the timing of `token_types` in their titles."""
        if track_columns := select_columns(self._columns, Field.TRACK):
            return _read_track_entries(row, track_columns, token_types)
        title_columns = self._choose_title_columns(row)
        title_cells = {row[column.index] for column in title_columns}
        other_columns = [column for column in self._columns if row[column.index] not in title_cells]
        details = read_details(row, other_columns)
        is_doubtful = self._is_guessed(title_columns)
        entries = []
        for entry in _read_title_entries(row, title_columns, token_types):
            description = self._add_details(entry.description, details)
            entries.append(Entry(entry.timing, description, entry.cell, is_doubtful))
        return entries

    def _choose_title_columns(self, row: Row) -> list[Column]:
        text_columns = _list_text_columns(row, self._columns)
        if team_columns := select_columns(text_columns, *_TEAM_FIELDS):
            return team_columns
        worded_columns = [column for column in text_columns if has_wording(row[column.index])]
        column = next((column for column in self._titles.columns if column in worded_columns), None)
        if column is None:
            return self._list_fallback_columns(row, worded_columns)[:1]
        if not column.header.text:
            return select_columns(self._columns[self._columns.index(column) :], Field.UNKNOWN)
        return _prepend_course_code(row, worded_columns, column)

    def _list_fallback_columns(self, row: Row, worded_columns: list[Column]) -> list[Column]:
        if not self._named_title_columns:
            return select_columns(worded_columns, Field.UNKNOWN, Field.PERSON, Field.NOTES)
        first_timing_column = select_columns(self._columns, *TIMING_FIELDS)[0]
        is_programme = first_timing_column.index < self._named_title_columns[0].index
        return _select_speaker_columns(row, worded_columns) if is_programme else []

    def _is_guessed(self, title_columns: list[Column]) -> bool:
        if select_columns(title_columns, Field.PERSON, Field.NOTES):
            return self._title_prefix is None
        return self._titles.is_guessed and not select_columns(title_columns, *_TEAM_FIELDS)

    def _add_details(self, description: Description, details: Description) -> Description:
        if self._title_prefix and description.title:
            description = replace(description, title=f"{self._title_prefix}: {description.title}")
        if details.location is None:
            return append_notes(description, details.notes)
        located_description = replace(description, location=details.location)
        return append_notes(located_description, description.location, details.notes)


def read_details(row: Row, columns: list[Column]) -> Description:
    """Return the location, and every other text as a note that is labelled with its header."""
    locations, notes = [], []
    for column in _list_text_columns(row, columns):
        text = row[column.index].label
        if column.field is Field.LOCATION:
            locations.append(text.removeprefix("@").lstrip())
        else:
            notes.append(f"{column.header.label}: {text}" if column.header.text else text)
    if room := _find_location_beside_time(row, columns):
        locations.append(room)
    return Description(None, " ".join(locations) or None, "\n".join(notes) or None)


def _find_location_beside_time(row: Row, columns: list[Column]) -> str | None:
    """Read the room of a cell such as "Mon Wed 9:30-10:45, Olin 155"."""
    timing_columns = select_columns(columns, *TIMING_FIELDS)
    cells = (row[column.index] for column in timing_columns)
    texts = (
        text for cell in cells if cell.tokens for text in cell.remainder.split(FIELD_SEPARATOR)
    )
    return next(filter(is_location, map(clean_field, filter(None, texts))), None)


def _list_text_columns(row: Row, columns: list[Column]) -> list[Column]:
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


def _select_speaker_columns(row: Row, columns: list[Column]) -> list[Column]:
    """A talk without a title is known by its speaker, but not by an audience that rows share."""
    return [
        column
        for column in select_columns(columns, Field.PERSON)
        if sum(cell.text == row[column.index].text for cell in column.sample_cells) <= 1
    ]


def _prepend_course_code(row: Row, columns: list[Column], title_column: Column) -> list[Column]:
    for column in select_columns(columns, Field.CODE, Field.SUBJECT):
        is_course_code = _COURSE_CODE_PATTERN.fullmatch(row[column.index].label)
        if is_course_code and column.index < title_column.index:
            return [column, title_column]
    return [title_column]


def _read_title_entries(row: Row, columns: list[Column], token_types: TokenTypes) -> list[Entry]:
    cell = _join_title_cells(row, columns)
    if select_columns(columns, *_TEAM_FIELDS):
        return [Entry(EMPTY_TIMING, Description(_join_teams(row, columns)), cell)]
    if select_columns(columns, Field.SHIFT) and is_shift_code(cell):
        return read_shift_entries(cell)
    return read_entries(cell, token_types)


def _join_title_cells(row: Row, title_columns: list[Column]) -> MatrixCell:
    """Join a code and its name, or leave unlabelled cells for `split_description` to sort."""
    cells = list_filled_cells(row[column.index] for column in title_columns)
    if len(cells) <= 1:
        return cells[0] if cells else EMPTY_CELL
    separator = FIELD_SEPARATOR if title_columns[0].field is Field.UNKNOWN else " "
    return replace(cells[0], text=separator.join(cell.text for cell in cells))


def _join_teams(row: Row, team_columns: list[Column]) -> str:
    teams = [row[column.index].label for column in team_columns]
    is_opponent_only = [column.field for column in team_columns] == [Field.AWAY_TEAM]
    if is_opponent_only and not _VERSUS_PREFIX_PATTERN.match(teams[0]):
        return f"vs {teams[0]}"
    return " vs ".join(teams)


def _read_track_entries(row: Row, columns: list[Column], token_types: TokenTypes) -> list[Entry]:
    """The header of a track is its room or its name. A cell across tracks belongs to none."""
    headers_by_cell: dict[MatrixCell, set[MatrixCell]] = {}
    for column in columns:
        headers_by_cell.setdefault(row[column.index], set()).add(column.header)
    # Tracks without headers may be the days of a grid whose header was not recognized.
    has_headers = any(column.header.text for column in columns)
    entries = []
    for cell, headers in headers_by_cell.items():
        header = headers.pop() if len(headers) == 1 else EMPTY_CELL
        for entry in read_entries(cell, token_types):
            description = apply_label(entry.description, header.text)
            entries.append(Entry(entry.timing, description, cell, is_doubtful=not has_headers))
    return entries
