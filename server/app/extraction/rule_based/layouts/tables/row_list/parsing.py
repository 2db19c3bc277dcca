"""Tables of one event a row: agendas, syllabi, exam lists, fixtures and course lists."""

import re
from collections.abc import Iterator
from dataclasses import replace

from app.extraction.raw_schedule import RawSchedule
from app.extraction.rule_based.description import Description, merge_descriptions, split_description
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.row_list.column_identification import identify_columns
from app.extraction.rule_based.layouts.tables.row_list.columns import (
    Column,
    select_columns,
)
from app.extraction.rule_based.layouts.tables.row_list.row_descriptions import (
    RowDescriber,
    read_details,
)
from app.extraction.rule_based.layouts.tables.row_list.row_groups import RowGroup
from app.extraction.rule_based.layouts.tables.row_list.row_timings import (
    TimingCursor,
    has_illegible_timing,
    read_row_timings,
)
from app.extraction.rule_based.layouts.tables.row_list.timing_columns import list_occasion_columns
from app.extraction.rule_based.layouts.tables.shared.entries import (
    TIME_TOKEN_TYPES,
    Entry,
    append_notes,
    is_vacant,
)
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    TITLE_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    Matrix,
    Row,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing, merge_timings
from app.extraction.rule_based.tokens.named_dates import YEAR
from app.extraction.rule_based.tokens.rule import compile_pattern

_EVENT_HEADER_PATTERN = compile_pattern(r"events?|holidays?|事项|活动")
_SCHEDULE_SUFFIX_PATTERN = compile_pattern(r"""
    [ ]?\b(?:schedule|timetable|calendar|dates|rota|roster|rotation)$
    | (?:安排表?|(?:时间|日程)表|(?<=值班)表)$
""")


def parse_row_list(groups: list[RowGroup], context: TableContext) -> RawSchedule | None:
    cursor = TimingCursor(context)
    entries = [entry for group in groups for entry in _read_group(group, cursor)]
    has_header = any(list_filled_cells(group.header) for group in groups)
    if not entries or not (has_header or any(entry.timing.has_day for entry in entries)):
        return None
    header_year = re.search(YEAR, " ".join(cell.remainder for cell in groups[0].header))
    return RawSchedule(
        events=tuple(entry.to_event() for entry in entries),
        year=int(header_year[0]) if header_year else None,
    )


def _read_group(group: RowGroup, cursor: TimingCursor) -> Iterator[Entry]:
    columns = identify_columns(group.header, group.rows)
    if group.day_cell is not None:
        cursor.read_day_heading(group.day_cell)
    elif select_columns(columns, Field.DATE):
        cursor.continue_last_date(group.previous_rows)
    occasion_columns = list_occasion_columns(columns)
    if select_columns(columns, *TIMING_FIELDS) and not occasion_columns:
        series_title = _read_series_title(cursor.context.heading)
        yield from _RowReader(columns, cursor, series_title).read_rows(group.rows)

    shared_columns = [column for column in columns if column not in occasion_columns]
    for occasion_column in occasion_columns:
        occasion = occasion_column.header.label
        reader = _RowReader([*shared_columns, occasion_column], cursor, occasion)
        rows = [row for row in group.rows if row[occasion_column.index].tokens]
        for entry in reader.read_rows(rows):
            note = None if entry.description.title == occasion else occasion
            yield replace(entry, description=append_notes(entry.description, note))


def _read_series_title(heading: str | None) -> str | None:
    """Name one event of the table: "Rehearsal" for "Rehearsal schedule"."""
    return _SCHEDULE_SUFFIX_PATTERN.sub("", heading or "") or None


def _is_event_column(column: Column) -> bool:
    """One day may list several topics of one class, but each event or room stands alone."""
    has_event_header = _EVENT_HEADER_PATTERN.fullmatch(column.header.label) is not None
    return has_event_header or column.field is Field.LOCATION


class _RowReader:
    def __init__(
        self, columns: list[Column], cursor: TimingCursor, default_title: str | None
    ) -> None:
        self.columns = columns
        self.cursor = cursor
        self.default_title = default_title
        self.describer = RowDescriber(columns, default_title)
        self.entries: list[Entry] = []
        self.entry_indexes: dict[object, int] = {}

    def read_rows(self, rows: Matrix) -> list[Entry]:
        for row in rows:
            self._read_row(row)
        return self.entries

    def _read_row(self, row: Row) -> None:
        cells = list_filled_cells(row)
        if not cells:
            return
        self.cursor.read_captions(row)
        if self._is_day_heading(row, cells):
            self.cursor.read_day_heading(cells[0])
            return
        for timing in read_row_timings(row, self.columns):
            if timing.has_day or timing.has_time or self._is_parallel_event(row):
                self._add_entries(row, timing)
            elif self._is_untimed_event(row):
                self.cursor.time = EMPTY_TIMING
                self._add_entries(row, timing)
            else:
                self._continue_previous_entry(row)

    def _is_day_heading(self, row: Row, cells: Row) -> bool:
        timing = cells[0].timing
        is_heading_cell = cells[0].has_only_tokens or cells[0] is row[0]
        return len(cells) == 1 and timing.has_day and not timing.has_time and is_heading_cell

    def _is_parallel_event(self, row: Row) -> bool:
        """Tell a second event at the time of the row above from the rest of that row's text."""
        cells = list_filled_cells(row)
        if self._has_timing_text(row) or any(cell.text[0].islower() for cell in cells):
            return False
        if self.cursor.time.has_time:
            return len(cells) > 1
        filled_columns = [column for column in self.columns if row[column.index].text]
        return self.cursor.day is not None and any(map(_is_event_column, filled_columns))

    def _is_untimed_event(self, row: Row) -> bool:
        """Detect an event of the current day whose time is a word: "Evening", "TBA"."""
        time_columns = select_columns(self.columns, Field.TIME, Field.START)
        has_time_text = any(row[column.index].text for column in time_columns)
        has_day = self.cursor.day is not None or self.cursor.context.day_timing.has_day
        return has_day and has_time_text and len(list_filled_cells(row)) > 1

    def _has_timing_text(self, row: Row) -> bool:
        return any(cell.text for cell in self._select_timing_cells(row))

    def _select_timing_cells(self, row: Row) -> Row:
        return [row[column.index] for column in select_columns(self.columns, *TIMING_FIELDS)]

    def _add_entries(self, row: Row, row_timing: Timing) -> None:
        timing = self.cursor.complete_timing(row_timing)
        has_tracks = bool(select_columns(self.columns, Field.TRACK))
        has_time_in_title = has_tracks or not timing.has_time or len(list_filled_cells(row)) == 1
        token_types = TIME_TOKEN_TYPES if has_time_in_title else ()
        is_illegible = has_illegible_timing(row, self.columns, row_timing)
        defaults = Description(self.default_title, self.cursor.venue)
        entries = self.describer.read_entries(row, token_types)
        for entry in entries or self._read_untitled_row(row, timing):
            description = merge_descriptions([entry.description, defaults])
            entry_timing = merge_timings(entry.timing, timing)
            is_doubtful = is_illegible or entry.is_doubtful or not entries
            self._append_entry(Entry(entry_timing, description, entry.cell, is_doubtful))

    def _append_entry(self, entry: Entry) -> None:
        """A title cell that is merged across consecutive times of one day is one event."""
        timing = entry.timing
        key = (entry.cell, entry.description, timing.date, timing.weekdays, timing.week_numbers)
        index = self.entry_indexes.get(key) if entry.cell.text else None
        if index is not None and self.entries[index].is_continued_by(entry):
            self.entries[index] = self.entries[index].extend_to(entry)
        else:
            self.entry_indexes[key] = len(self.entries)
            self.entries.append(entry)

    def _read_untitled_row(self, row: Row, timing: Timing) -> list[Entry]:
        """Use text beside the time, the title of the course above, or the table's heading."""
        details = read_details(row, self.columns)
        timing_columns = select_columns(self.columns, *TIMING_FIELDS)
        timing_cell = join_cells(cell for cell in self._select_timing_cells(row) if cell.tokens)
        if timing_cell.text and not timing_cell.has_only_tokens:
            title = split_description(timing_cell.remainder).title
            return [Entry(EMPTY_TIMING, replace(details, title=title))]

        title_columns = select_columns(self.columns, *TITLE_FIELDS, Field.TRACK)
        if not title_columns:
            return [Entry(EMPTY_TIMING, details)] if timing.has_time or details.location else []
        is_grouped_by_title = title_columns[0].index < timing_columns[0].index
        if is_grouped_by_title and self.entries and not row[title_columns[0].index].text:
            return [Entry(EMPTY_TIMING, replace(details, title=self.entries[-1].description.title))]
        is_blank = not any(row[column.index].text for column in title_columns)
        return (
            [Entry(EMPTY_TIMING, details)]
            if is_blank and timing.has_time and details.location
            else []
        )

    def _continue_previous_entry(self, row: Row) -> None:
        if not self.entries or self._has_timing_text(row):
            return
        texts = [cell.label for cell in list_filled_cells(row) if not is_vacant(cell.label)]
        description = self.entries[-1].description
        if description.title and texts and texts[0][0].islower():
            description = replace(description, title=f"{description.title} {texts.pop(0)}")
        self.entries[-1] = replace(self.entries[-1], description=append_notes(description, *texts))
