"""Takes the title, location and notes of a row's event from its text columns."""

from dataclasses import replace

from app.extraction.rule_based.description import Description
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.layouts.tables.row_list.columns import Column, select_columns
from app.extraction.rule_based.layouts.tables.row_list.title_columns import (
    choose_title_columns,
    is_guessed_title,
    list_text_columns,
)
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.entries import (
    Entry,
    TokenTypes,
    append_notes,
    apply_label,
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
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR

_VERSUS_PREFIX_PATTERN = compile_pattern(r"(?:vs?\.?|at)[ ]|@")


def read_row_entries(
    row: Row, columns: list[Column], token_types: TokenTypes, series_title: str | None
) -> list[Entry]:
    """Return the titled events of `row`, with the timing of `token_types` that titles contain.

    `series_title` precedes the name in a table that says only whose turn it is.
    """
    if track_columns := select_columns(columns, Field.TRACK):
        return _read_track_entries(row, track_columns, token_types)
    title_columns = choose_title_columns(row, columns)
    title_cells = {row[column.index] for column in title_columns}
    detail_columns = [column for column in columns if row[column.index] not in title_cells]
    details = read_details(row, detail_columns)
    is_doubtful = is_guessed_title(title_columns, columns)
    if is_doubtful and _is_rotation(columns):
        details = replace(details, title=series_title)
    return [
        Entry(entry.timing, _add_details(entry.description, details), entry.cell, is_doubtful)
        for entry in _read_title_entries(row, title_columns, token_types)
    ]


def _is_rotation(columns: list[Column]) -> bool:
    has_titles = bool(select_columns(columns, *TITLE_FIELDS))
    return not has_titles and bool(select_columns(columns, Field.PERSON))


def read_details(row: Row, columns: list[Column]) -> Description:
    """Return the location, and every other text as a note that is labelled with its header."""
    locations, notes = [], []
    for column in list_text_columns(row, columns):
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
    remainders = (clean_field(cell.remainder) for cell in cells if cell.tokens and cell.remainder)
    return next(filter(is_location, remainders), None)


def _read_title_entries(row: Row, columns: list[Column], token_types: TokenTypes) -> list[Entry]:
    cell = _join_title_cells(row, columns)
    if select_columns(columns, Field.HOME_TEAM, Field.AWAY_TEAM):
        return [Entry(Timing(), Description(_join_teams(row, columns)), cell)]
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


def _add_details(description: Description, details: Description) -> Description:
    if details.title and description.title:
        description = replace(description, title=f"{details.title}: {description.title}")
    if details.location is None:
        return append_notes(description, details.notes)
    located_description = replace(description, location=details.location)
    return append_notes(located_description, description.location, details.notes)


def _read_track_entries(row: Row, columns: list[Column], token_types: TokenTypes) -> list[Entry]:
    """The header of a track is its room or its name. A cell across tracks belongs to none."""
    headers_by_cell: dict[MatrixCell, set[MatrixCell]] = {}
    for column in columns:
        headers_by_cell.setdefault(row[column.index], set()).add(column.header)
    entries = []
    for cell, headers in headers_by_cell.items():
        header = headers.pop() if len(headers) == 1 else EMPTY_CELL
        for entry in read_entries(cell, token_types):
            entries.append(replace(entry, description=apply_label(entry.description, header.text)))
    return entries
