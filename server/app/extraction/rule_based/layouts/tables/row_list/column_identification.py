"""Identifies the columns of a table of one event a row, by their headers and their content."""

import re
from dataclasses import replace

from app.extraction.rule_based.description import read_location
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.layouts.tables.row_list.column_fields import (
    classify_column,
)
from app.extraction.rule_based.layouts.tables.row_list.columns import Column, select_columns
from app.extraction.rule_based.layouts.tables.row_list.timing_columns import mark_timing_columns
from app.extraction.rule_based.layouts.tables.shared.entries import is_vacant
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    TITLE_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    Matrix,
    Row,
    has_majority,
    list_filled_cells,
)

_SAMPLE_ROW_COUNT = 40
_ACRONYM_PATTERN = re.compile(r"[A-Z]{2,4}")
_VERSUS_PATTERN = re.compile(r"vs?\.?|[-–]|[0-5] [-–] [0-5]", re.IGNORECASE)


def identify_columns(header: Row, rows: Matrix) -> list[Column]:
    sample_rows = [row for row in rows if len(list_filled_cells(row)) > 1][:_SAMPLE_ROW_COUNT]
    columns = []
    for index, header_cell in enumerate(header):
        cells = list_filled_cells(row[index] for row in sample_rows)
        sample_cells = [cell for cell in cells if not is_vacant(cell.label)]
        field = classify_column(header_cell, sample_cells)
        is_named = field is header_cell.header_field
        columns.append(Column(index, header_cell, field, is_named, sample_cells))
    columns = mark_timing_columns(columns)
    columns = _mark_tracks(_mark_teams(columns, sample_rows), sample_rows)
    return _mark_unlabelled_location(columns)


def _mark_teams(columns: list[Column], sample_rows: Matrix) -> list[Column]:
    """The teams of a fixture are on both sides of a column of "vs" or of scores."""
    marked_columns = list(columns)
    for home_column, column, away_column in zip(columns, columns[1:], columns[2:], strict=False):
        labels = [row[column.index].label for row in sample_rows]
        if (
            has_majority(labels, _VERSUS_PATTERN.fullmatch)
            and away_column.field is Field.UNKNOWN
            and home_column.field not in TIMING_FIELDS
        ):
            marked_columns[home_column.index : away_column.index + 1] = [
                replace(home_column, field=Field.HOME_TEAM),
                replace(column, field=Field.INDEX),
                replace(away_column, field=Field.AWAY_TEAM),
            ]
    return marked_columns


def _mark_unlabelled_location(columns: list[Column]) -> list[Column]:
    """Find the location by content, among columns other than the one that holds the titles."""
    if select_columns(columns, Field.LOCATION):
        return columns
    unknown_columns = select_columns(columns, Field.UNKNOWN)
    candidates = [column for column in unknown_columns if column.sample_cells]
    if not select_columns(columns, *TITLE_FIELDS, Field.HOME_TEAM):
        candidates = candidates[1:]
    marked_columns = list(columns)
    for column in candidates:
        has_locations = has_majority(column.sample_cells, lambda cell: read_location(cell.label))
        if has_locations and not column.header.text:
            marked_columns[column.index] = replace(column, field=Field.LOCATION)
    return marked_columns


def _mark_tracks(columns: list[Column], sample_rows: Matrix) -> list[Column]:
    """Mark the columns of parallel sessions, each of which holds events of its own."""
    candidates = select_columns(columns, Field.TRACK, Field.UNKNOWN, Field.SUBJECT)
    candidates = [column for column in candidates if column.sample_cells]
    has_tracks = len(candidates) > 1 and _has_track_evidence(columns, candidates, sample_rows)
    track_indexes = {column.index for column in candidates} if has_tracks else set()
    marked_columns = []
    for column in columns:
        if column.index in track_indexes:
            column = replace(column, field=Field.TRACK)
        elif column.field is Field.TRACK:
            column = replace(column, field=Field.UNKNOWN)
        marked_columns.append(column)
    return marked_columns


def _has_track_evidence(columns: list[Column], candidates: list[Column], rows: Matrix) -> bool:
    track_count = sum(map(_is_track_like, candidates))
    if select_columns(columns, *TITLE_FIELDS, Field.LOCATION, Field.PERSON):
        return track_count > 1
    first_index, second_index = candidates[0].index, candidates[1].index
    has_plenary_row = any(
        row[first_index] is not row[second_index]
        and row[first_index].text == row[second_index].text
        and not is_vacant(row[first_index].label)
        for row in rows
    )
    has_departments = all(_ACRONYM_PATTERN.fullmatch(column.header.text) for column in candidates)
    return track_count > 0 or has_plenary_row or has_departments


def _is_track_like(column: Column) -> bool:
    return (
        column.field is Field.TRACK
        or is_location(column.header.label)
        or has_majority(column.sample_cells, lambda cell: cell.timing.start_time)
    )
