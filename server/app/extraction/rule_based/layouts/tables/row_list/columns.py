"""Identifies the columns of a table of one event a row, by their headers and their content."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise

from app.extraction.rule_based.description import read_location
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.layouts.tables.row_list.column_fields import (
    classify_column,
    classify_timing_cells,
)
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.entries import is_vacant
from app.extraction.rule_based.layouts.tables.shared.field_values import (
    read_header_time_zone,
)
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
_DEADLINE_PATTERN = re.compile(r"\b(?:due|deadline|ddl)\b|截止", re.IGNORECASE)
_VERSUS_PATTERN = re.compile(r"vs?\.?|[-–]|[0-5] [-–] [0-5]", re.IGNORECASE)


@dataclass(frozen=True, eq=False)
class Column:
    """`sample_cells` are the first cells with content. `is_named` means the header gave `field`."""

    index: int
    header: MatrixCell
    field: Field
    is_named: bool
    sample_cells: list[MatrixCell]


def identify_columns(header: Row, rows: Matrix) -> list[Column]:
    sample_rows = [row for row in rows if len(list_filled_cells(row)) > 1][:_SAMPLE_ROW_COUNT]
    columns = []
    for index, header_cell in enumerate(header):
        cells = list_filled_cells(row[index] for row in sample_rows)
        sample_cells = [cell for cell in cells if not is_vacant(cell.label)]
        field = classify_column(header_cell, sample_cells)
        is_named = field is header_cell.header_field
        columns.append(Column(index, header_cell, field, is_named, sample_cells))
    columns = _demote_secondary_timings(_mark_range_ends(columns))
    columns = _mark_tracks(_mark_teams(columns, sample_rows), sample_rows)
    return _mark_unlabelled_location(columns)


def select_columns(columns: list[Column], *fields: Field) -> list[Column]:
    return [column for column in columns if column.field in fields]


def list_occasion_columns(columns: list[Column]) -> list[Column]:
    """Return the date or time columns that each give a row's event once: "Fall", "Spring"."""
    for field in (Field.DATE, Field.TIME):
        candidates = select_columns(columns, field)
        is_labelled = all(column.header.text and not column.is_named for column in candidates)
        has_zones = any(read_header_time_zone(column.header) for column in candidates)
        if len(candidates) > 1 and is_labelled and not has_zones:
            return candidates
    return []


def _mark_range_ends(columns: list[Column]) -> list[Column]:
    marked_columns = list(columns)
    filled_columns = [column for column in columns if column.sample_cells]
    has_titles = bool(select_columns(filled_columns, Field.UNKNOWN, *TITLE_FIELDS))
    for previous_column, column in pairwise(filled_columns):
        if _is_range_end(previous_column, column, has_titles=has_titles):
            marked_columns[column.index] = replace(column, field=Field.END)
    return marked_columns


def _is_range_end(previous_column: Column, column: Column, *, has_titles: bool) -> bool:
    """Detect the second of two adjacent date or time columns that no header calls "End"."""
    if column.field not in (Field.DATE, Field.TIME) or previous_column.field not in TIMING_FIELDS:
        return False
    if _classify_values(column) is not _classify_values(previous_column):
        return False
    if column.header.text in ("", previous_column.header.text):
        return True
    has_ranges = any(cell.timing.end_time for cell in column.sample_cells)
    is_other_zone = read_header_time_zone(column.header) is not None
    return (
        column.field is Field.TIME
        and has_titles
        and not (has_ranges or is_other_zone or column.is_named)
    )


def _demote_secondary_timings(columns: list[Column]) -> list[Column]:
    """Make notes of a second column of one field, such as "Due" beside "Date".

    Rows that each have a deadline and no topic are assignments, which are dated by the deadline.
    """
    occasion_columns = list_occasion_columns(columns)
    timing_columns = select_columns(columns, *TIMING_FIELDS)
    has_start_column = bool(select_columns(columns, Field.START))
    has_topics = bool(select_columns(columns, Field.TITLE))
    max_cell_count = max((len(column.sample_cells) for column in timing_columns), default=0)

    def rank_column(column: Column) -> tuple[bool, bool]:
        is_full = len(column.sample_cells) == max_cell_count
        is_deadline = is_full and not has_topics and _has_deadlines(column)
        return not is_deadline, not column.is_named

    primary_columns: dict[tuple[Field, Field], Column] = {}
    marked_columns = list(columns)
    for column in sorted(timing_columns, key=rank_column):
        role = Field.END if column.field is Field.END else Field.START
        is_primary = primary_columns.setdefault((role, _classify_values(column)), column) is column
        has_no_start = role is Field.END and column is timing_columns[0] and not has_start_column
        if has_no_start or not (is_primary or column in occasion_columns):
            marked_columns[column.index] = replace(column, field=Field.NOTES)
    return marked_columns


def _has_deadlines(column: Column) -> bool:
    has_dates = has_majority(column.sample_cells, lambda cell: cell.has_only_tokens)
    return has_dates and _DEADLINE_PATTERN.search(column.header.label) is not None


def _classify_values(column: Column) -> Field:
    """Return what a timing column holds, since "Start" and 时间 may head dates or times."""
    if column.field in (Field.START, Field.END, Field.TIME, Field.WEEKDAY, Field.WEEKS):
        return classify_timing_cells(column.sample_cells) or column.field
    return column.field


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
    has_department_headers = all(_ACRONYM_PATTERN.fullmatch(c.header.text) for c in candidates)
    return track_count > 0 or has_plenary_row or has_department_headers


def _is_track_like(column: Column) -> bool:
    return (
        column.field is Field.TRACK
        or is_location(column.header.label)
        or has_majority(column.sample_cells, lambda cell: cell.timing.start_time)
    )
