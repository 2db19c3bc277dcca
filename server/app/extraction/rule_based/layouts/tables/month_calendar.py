"""Month calendars: weekday columns whose cells start with, or lie below, a day number."""

from dataclasses import dataclass, replace
from itertools import groupby, pairwise

from app.extraction.raw_schedule import CalendarDate, RawSchedule
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.shared.cell_groups import group_event_cells
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_labels import (
    apply_caption,
    assign_months,
    is_next_day,
)
from app.extraction.rule_based.layouts.tables.shared.day_rows import (
    MAX_CAPTION_ROW_COUNT,
    read_weekday_row,
)
from app.extraction.rule_based.layouts.tables.shared.entries import (
    DATED_TOKEN_TYPES,
    TIME_TOKEN_TYPES,
    Entry,
    read_entries,
)
from app.extraction.rule_based.layouts.tables.shared.field_values import read_day_number
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    Matrix,
    Row,
    has_majority,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.layouts.tables.shared.shifts import is_shift_code, read_shift_entries
from app.extraction.rule_based.tokens.named_dates import DAY, MAX_DAY, MONTH_NAME
from app.extraction.rule_based.tokens.rule import compile_pattern

_MIN_DAY_COUNT = 10
_LEADING_DAY_PATTERN = compile_pattern(rf"""
    (?:{MONTH_NAME}\.?[ ])? (?=(?P<number>\d\d?)){DAY}
    (?:[日号]|[ -]{MONTH_NAME}(?=\n|$))? (?![-/]\d)
""")


@dataclass(frozen=True)
class _CalendarDay:
    number: int
    weekday: int
    cells: list[MatrixCell]
    label_cell: MatrixCell


def parse_month_calendar(matrix: Matrix, context: TableContext) -> RawSchedule | None:
    for row_index, row in enumerate(matrix[: MAX_CAPTION_ROW_COUNT + 1]):
        context = apply_caption(context, row)
        if header := read_weekday_row(row):
            weekdays = {index: header[index].weekdays[0] for index in sorted(header)}
            days = _collect_days(matrix[row_index + 1 :], weekdays)
            return _build_schedule(days, context) if _is_calendar(days) else None
    return None


def parse_year_planner(matrix: Matrix) -> RawSchedule | None:
    """Read a term or year of bare day numbers, whose only events are its dated remarks."""
    cells = list_filled_cells(cell for row in matrix for cell in row)
    remark_cells = [cell for cell in cells if not cell.text.isdecimal()]
    if len(remark_cells) * 2 > len(cells) or len(set(map(read_day_number, cells))) < MAX_DAY:
        return None
    if any(cell.timing.date and not cell.remainder for cell in remark_cells):
        return None
    entries = [entry for cell in remark_cells for entry in read_entries(cell, DATED_TOKEN_TYPES)]
    remarks = [entry for entry in entries if entry.timing.date and entry.description.title]
    return RawSchedule(events=tuple(entry.to_event() for entry in remarks))


def _collect_days(rows: Matrix, weekdays: dict[int, int]) -> list[_CalendarDay]:
    """`weekdays` maps column indexes. A labelled row below the numbers ends the calendar."""
    days: list[_CalendarDay] = []
    week: dict[int, _CalendarDay] = {}
    for row in rows:
        cells = _join_weekday_cells(row, weekdays)
        numbered_days = {
            weekday: day for weekday, cell in cells.items() if (day := _read_day(cell, weekday))
        }
        if len(numbered_days) * 2 > len(cells):
            week = numbered_days
            days += week.values()
        elif list_filled_cells(row[: min(weekdays)]):
            break
        elif len(list_filled_cells(cells.values())) > 1 or not all(row[i].text for i in weekdays):
            for weekday in cells.keys() & week.keys():
                week[weekday].cells.append(cells[weekday])
    return days


def _join_weekday_cells(row: Row, weekdays: dict[int, int]) -> dict[int, MatrixCell]:
    column_groups = groupby(weekdays, key=lambda index: weekdays[index])
    cells = {weekday: join_cells(row[i] for i in indexes) for weekday, indexes in column_groups}
    return {weekday: cell for weekday, cell in cells.items() if cell.text}


def _read_day(cell: MatrixCell, weekday: int) -> _CalendarDay | None:
    match = _LEADING_DAY_PATTERN.match(cell.text)
    if match is None:
        return None
    content_cell = replace(cell, text=cell.text[match.end() :].strip())
    return _CalendarDay(int(match["number"]), weekday, [content_cell], replace(cell, text=match[0]))


def _is_calendar(days: list[_CalendarDay]) -> bool:
    pairs = list(pairwise(day.number for day in days))
    return len(days) >= _MIN_DAY_COUNT and has_majority(pairs, lambda pair: is_next_day(*pair))


def _build_schedule(days: list[_CalendarDay], context: TableContext) -> RawSchedule:
    if dated_cell := next((day.label_cell for day in days if day.label_cell.timing.date), None):
        context = replace(context, day_timing=dated_cell.timing)
    dates = assign_months([day.number for day in days], context)
    cells = [join_cells(day.cells) for day in days]
    has_shifts = has_majority(list_filled_cells(cells), is_shift_code)
    events = []
    for day, date, cell in zip(days, dates, cells, strict=True):
        entries = read_shift_entries(cell) if has_shifts else _read_day_entries(day)
        dated_entries = (_set_date(entry, replace(date, weekday=day.weekday)) for entry in entries)
        events += [entry.to_event() for entry in dated_entries]
    return RawSchedule(events=tuple(events), covered_dates=(dates[0], dates[-1]))


def _read_day_entries(day: _CalendarDay) -> list[Entry]:
    cells = map(join_cells, group_event_cells(list_filled_cells(day.cells)))
    return [entry for cell in cells for entry in read_entries(cell, TIME_TOKEN_TYPES)]


def _set_date(entry: Entry, date: CalendarDate) -> Entry:
    return replace(entry, timing=replace(entry.timing, date=date))
