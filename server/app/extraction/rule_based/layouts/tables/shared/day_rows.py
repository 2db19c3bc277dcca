"""Recognizes a header row of weekdays, dates or day numbers."""

from dataclasses import replace
from functools import cache
from itertools import pairwise, takewhile

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_labels import (
    DAY_COUNTER_PATTERN,
    is_next_day,
    read_day_counter,
)
from app.extraction.rule_based.layouts.tables.shared.field_values import read_day_number
from app.extraction.rule_based.layouts.tables.shared.fields import TIMING_FIELDS
from app.extraction.rule_based.layouts.tables.shared.matrix import Row, list_filled_cells
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import (
    CHINESE_SUFFIXES,
    CHINESE_WEEK,
    CHINESE_WEEKDAY,
    DAYS_PER_WEEK,
    ENGLISH_PREFIXES,
    parse_day_code,
)

# Maps column indexes to days. It is empty for a row that is not a header.
DayRow = dict[int, Timing]

# Rows above the first header hold only titles and remarks.
MAX_CAPTION_ROW_COUNT = 12

_MIN_SEQUENCE_LENGTH = 5
_MIN_CONSECUTIVE_SHARE = 0.8
_MAX_WEEKDAY_ANNOTATION_LENGTH = 24
_MAX_DATE_ANNOTATION_LENGTH = 2
_WEEKDAY_AND_DATE_PATTERN = compile_pattern(rf"({CHINESE_WEEKDAY})[ (（]*(\d\d?)[-.](\d\d?)[)）]?")
# Recognition often drops the single stroke of 一, or reads it as a dash.
_MISREAD_MONDAY_PATTERN = compile_pattern(rf"{CHINESE_WEEK}[-–—_]?")


def read_weekday_row(row: Row) -> DayRow:
    """Read names ("Mon", 周一), or a sequence of initials ("M T W T F", 一 二 三 四 五)."""
    cells = list_filled_cells(row)
    days = {cell: Timing(weekdays=cell.timing.weekdays) for cell in cells if is_weekday_label(cell)}
    for cell, next_cell in pairwise(cells):
        if next_cell.timing.weekdays == (1,) and _MISREAD_MONDAY_PATTERN.fullmatch(cell.label):
            days[cell] = Timing(weekdays=(0,))
    return _build_day_row(
        row, max(days, _read_weekday_initials(cells), _read_day_codes(row), key=len)
    )


def read_date_row(row: Row, context: TableContext) -> DayRow:
    days = {}
    for cell in list_filled_cells(row):
        date_cell = _slash_month_and_day(cell)
        if is_date_label(date_cell):
            days[cell] = Timing(date=date_cell.timing.date, weekdays=date_cell.timing.weekdays)
        elif date := read_day_counter(cell, context):
            days[cell] = Timing(date=date)
    return _build_day_row(row, days)


def read_day_number_row(row: Row) -> DayRow:
    """Read consecutive bare numbers, which are days only where the caller finds more evidence."""
    numbers = {cell: number for cell in list_filled_cells(row) if (number := read_day_number(cell))}
    steps = [is_next_day(*pair) for pair in pairwise(numbers.values())]
    if len(numbers) < _MIN_SEQUENCE_LENGTH or sum(steps) < _MIN_CONSECUTIVE_SHARE * len(steps):
        return {}
    days = {cell: Timing(date=CalendarDate(number)) for cell, number in numbers.items()}
    return _build_day_row(row, days)


def is_weekday_label(cell: MatrixCell) -> bool:
    timing = cell.timing
    if not timing.weekdays or timing.date or timing.has_time:
        return False
    return len(cell.remainder) <= _MAX_WEEKDAY_ANNOTATION_LENGTH


def is_date_label(cell: MatrixCell) -> bool:
    """Accept "3 Mar" and "Mon 3 Mar Workshops", but not the event "3/3: Visualization"."""
    timing = cell.timing
    if timing.date is None or timing.end_date or timing.has_time:
        return False
    letter_count = sum(map(str.isalpha, DAY_COUNTER_PATTERN.sub("", cell.remainder)))
    if getattr(timing.date, "weekday", None) is None:
        return letter_count <= _MAX_DATE_ANNOTATION_LENGTH
    return letter_count <= _MAX_WEEKDAY_ANNOTATION_LENGTH


def _slash_month_and_day(cell: MatrixCell) -> MatrixCell:
    """In a header, "周一 03-01" is a date, where a sentence would mean a range of hours."""
    match = _WEEKDAY_AND_DATE_PATTERN.fullmatch(cell.label)
    return replace(cell, text=f"{match[1]} {match[2]}/{match[3]}") if match else cell


def _build_day_row(row: Row, days: dict[MatrixCell, Timing]) -> DayRow:
    """Require two different days, with few other cells between the first and the last."""
    if len(set(days.values())) <= 1:
        return {}
    day_row = {index: days[cell] for index, cell in enumerate(row) if cell in days}
    other_cell_count = len(list_filled_cells(row[min(day_row) : max(day_row) + 1])) - len(days)
    return _repair_misread_days(day_row) if other_cell_count * 2 < len(days) else {}


def _repair_misread_days(day_row: DayRow) -> DayRow:
    """Where each column is one day, the column between Tuesday and Thursday is Wednesday."""
    next_days = {index + 1: _add_day(day) for index, day in day_row.items()}
    if not any(day_row.get(index) == day for index, day in next_days.items()):
        return day_row
    return day_row | {
        index: day for index, day in next_days.items() if day_row.get(index + 1) == _add_day(day)
    }


def _add_day(day: Timing) -> Timing:
    """Advance a weekday or a day number. The result for any other day equals no header."""
    if not isinstance(day.date, CalendarDate):
        return Timing(weekdays=tuple((weekday + 1) % DAYS_PER_WEEK for weekday in day.weekdays))
    weekday = None if day.date.weekday is None else (day.date.weekday + 1) % DAYS_PER_WEEK
    return Timing(date=replace(day.date, day=day.date.day + 1, weekday=weekday))


def _read_day_codes(row: Row) -> dict[MatrixCell, Timing]:
    """Read a header whose cells after the corner are all day codes, in order: "M", "W", "F"."""
    cells = list_filled_cells(row[1:])
    codes = list(takewhile(bool, (parse_day_code(cell.label) for cell in cells)))
    has_time_corner = not row[0].text or row[0].header_field in TIMING_FIELDS
    if not has_time_corner or len(codes) < len(cells) or codes != sorted(set(codes)):
        return {}
    return {cell: Timing(weekdays=weekdays) for cell, weekdays in zip(cells, codes, strict=True)}


def _read_weekday_initials(cells: list[MatrixCell]) -> dict[MatrixCell, Timing]:
    weekdays_by_initial = _index_weekday_initials()
    initial_cells = [cell for cell in cells if cell.label.lower() in weekdays_by_initial]
    if len(initial_cells) < _MIN_SEQUENCE_LENGTH:
        return {}
    for first_weekday in range(DAYS_PER_WEEK):
        weekdays = {
            cell: index % DAYS_PER_WEEK for index, cell in enumerate(initial_cells, first_weekday)
        }
        if all(day in weekdays_by_initial[cell.label.lower()] for cell, day in weekdays.items()):
            return {cell: Timing(weekdays=(weekday,)) for cell, weekday in weekdays.items()}
    return {}


@cache
def _index_weekday_initials() -> dict[str, set[int]]:
    weekdays_by_initial = {"r": {ENGLISH_PREFIXES.index("thu")}}
    for weekday, prefix in enumerate(ENGLISH_PREFIXES):
        chinese_initials = filter(str.isalpha, CHINESE_SUFFIXES[weekday])
        for initial in (prefix[:1], prefix[:2], prefix, *chinese_initials):
            weekdays_by_initial.setdefault(initial, set()).add(weekday)
    return weekdays_by_initial
