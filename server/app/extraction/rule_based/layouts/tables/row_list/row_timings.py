"""Reads when each row's event happens, carrying days and times down to rows that omit them."""

import re
from dataclasses import dataclass, field, replace
from functools import reduce
from itertools import islice, product

from app.extraction.raw_schedule import CalendarDate, NumericDate
from app.extraction.rule_based.description import split_description
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.row_list.columns import Column, select_columns
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_labels import (
    attach_weekday,
    read_day_counter,
    resolve_in_week,
    resolve_weekdays,
)
from app.extraction.rule_based.layouts.tables.shared.day_parts import is_day_part
from app.extraction.rule_based.layouts.tables.shared.day_rows import is_date_label
from app.extraction.rule_based.layouts.tables.shared.entries import is_vacant
from app.extraction.rule_based.layouts.tables.shared.field_values import (
    is_illegible_timing,
    read_field_timing,
    read_field_timings,
    read_header_time_zone,
)
from app.extraction.rule_based.layouts.tables.shared.fields import TIMING_FIELDS, Field
from app.extraction.rule_based.layouts.tables.shared.matrix import Matrix, Row, list_filled_cells
from app.extraction.rule_based.layouts.tables.shared.time_arithmetic import (
    resolve_half_day,
)
from app.extraction.rule_based.segments.half_days import apply_half_day_words
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing, merge_timings
from app.extraction.rule_based.tokens.named_dates import YEAR
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import DAYS_PER_WEEK

_MAX_TIMINGS_PER_ROW = 20
_HEADER_YEAR_PATTERN = compile_pattern(rf"(?:(?:spring|summer|fall|autumn)[ ])?({YEAR})")


def read_row_timings(row: Row, columns: list[Column]) -> list[Timing]:
    """Return what the row itself states. Where two columns give a value, the first wins."""
    alternatives = [
        read_field_timings(row[column.index], column.field)
        for column in columns
        if column.field in TIMING_FIELDS and column.field is not Field.END
    ]
    combinations = islice(product(*alternatives), _MAX_TIMINGS_PER_ROW)
    timings = [reduce(merge_timings, parts) if parts else EMPTY_TIMING for parts in combinations]
    for column in select_columns(columns, *TIMING_FIELDS, Field.DURATION):
        timings = [_apply_column(timing, column, row[column.index]) for timing in timings]
    day_part = next((cell.label for cell in row if is_day_part(cell.label)), None)
    return _apply_day_part(timings, day_part) if day_part else timings


def has_illegible_timing(row: Row, columns: list[Column], timing: Timing) -> bool:
    """Detect a day that could not be read, or digits left over beside a time."""
    for column in select_columns(columns, *TIMING_FIELDS):
        cell = row[column.index]
        is_day_column = column.field in (Field.DATE, Field.WEEKDAY)
        if is_illegible_timing(cell):
            return True
        if is_day_column and not (timing.has_day or cell.tokens or is_vacant(cell.label)):
            return True
        if column.field is Field.TIME and not timing.has_time and re.search(r"\d", cell.remainder):
            return True
    return False


def _apply_column(timing: Timing, column: Column, cell: MatrixCell) -> Timing:
    """Apply an end, a duration, or what the header states, such as the zone of "Time (ET)"."""
    if column.field is Field.END:
        end = read_field_timing(cell, column.field)
        end_time = timing.end_time or (end.start_time if timing.start_time else None)
        return replace(timing, end_time=end_time, end_date=timing.end_date or end.date)
    if column.field is Field.DATE:
        return _apply_date_header(timing, column.header)
    if column.field is Field.DURATION:
        return merge_timings(timing, read_field_timing(cell, column.field))
    if column.field in (Field.TIME, Field.START) and timing.time_zone is None:
        time_zone = read_header_time_zone(column.header)
        return replace(timing, time_zone=time_zone) if time_zone else timing
    return timing


def _apply_day_part(timings: list[Timing], day_part: str) -> list[Timing]:
    """Beside a time, "Morning" tells am from pm. Without a time it is a slot code."""
    if any(timing.has_time for timing in timings):
        return apply_half_day_words(timings, day_part)
    return [replace(timing, slot_codes=(day_part,)) for timing in timings]


def _apply_date_header(timing: Timing, header: MatrixCell) -> Timing:
    """Apply the year of "Fall 2027", or the time of "Date (Tuesdays, 4-5pm)"."""
    if not isinstance(timing.date, CalendarDate | NumericDate):
        return timing
    if timing.date.year is None and (year := _HEADER_YEAR_PATTERN.fullmatch(header.label)):
        return replace(timing, date=replace(timing.date, year=int(year[1])))
    if header.timing.start_time:
        return merge_timings(timing, replace(header.timing, weekdays=(), is_recurring=False))
    return timing


def _select_day(timing: Timing) -> Timing:
    return replace(timing, start_time=None, end_time=None, slot_codes=(), week_numbers=())


@dataclass
class TimingCursor:
    """The month, day, time and venue in force while the rows are read from top to bottom."""

    context: TableContext
    day: Timing | None = None
    time: Timing = field(default_factory=Timing)
    venue: str | None = None
    day_number: int = 0

    def read_day_heading(self, cell: MatrixCell) -> None:
        self._start_day(cell.timing)
        self.venue = split_description(cell.remainder).location

    def continue_last_date(self, previous_rows: Matrix) -> None:
        cells = (cell for row in reversed(previous_rows) for cell in row)
        if date_cell := next(filter(is_date_label, cells), None):
            self._start_day(date_cell.timing)

    def read_captions(self, row: Row) -> None:
        """Apply a month, or a day counter such as "Day 2", at the start of `row`."""
        if month := list_filled_cells(row)[0].month:
            self.context, self.day_number = replace(self.context, month=month), 0
        if date := read_day_counter(row[0], self.context):
            self._start_day(Timing(date=date))

    def _start_day(self, timing: Timing) -> None:
        day = _select_day(timing)
        if day != self.day:
            self.day, self.time = day, EMPTY_TIMING

    def complete_timing(self, timing: Timing) -> Timing:
        """Fill what the row omits from the rows above it or from the heading."""
        if self.day and not timing.is_recurring and not self.day.end_date:
            timing = resolve_in_week(timing, self.day.date)
        if timing.has_day:
            self._start_day(timing)
        if timing.has_time:
            timing = resolve_half_day(timing, self.time.start_time)
            self.time = timing
        elif not timing.has_day:
            timing = merge_timings(timing, self.time)

        if self.day is None:
            timing = merge_timings(timing, _select_day(self.context.day_timing))
            return resolve_weekdays(timing, self.context)
        timing = merge_timings(timing, self.day)
        if timing.date is None:
            return resolve_weekdays(timing, self.context)
        if isinstance(timing.date, CalendarDate) and timing.date.month is None:
            timing = replace(timing, date=self._fill_month(timing.date))
        has_several_days = max(len(timing.weekdays), len(timing.week_numbers)) > 1
        is_series = timing.has_time and (timing.end_date or has_several_days)
        if timing.weekdays and (is_series or timing.is_recurring):
            return replace(timing, is_recurring=True)
        return attach_weekday(replace(timing, week_numbers=(), week_parity=None))

    def _fill_month(self, date: CalendarDate) -> CalendarDate:
        month = self.context.month
        if month is None:
            return date
        if date.day < self.day_number - DAYS_PER_WEEK:
            # The next month has begun above its label, which is centered beside its rows.
            return date
        self.day_number = date.day
        return replace(date, month=month.month, year=month.year)
