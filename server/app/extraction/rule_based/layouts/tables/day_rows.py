"""Recognizes a header row of weekdays, dates or day numbers."""

from itertools import pairwise

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.day_labels import (
    DAY_COUNTER_PATTERN,
    is_next_day,
    read_day_counter,
)
from app.extraction.rule_based.layouts.tables.field_values import read_day_number
from app.extraction.rule_based.layouts.tables.matrix import MatrixCell, Row, list_filled_cells
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.weekdays import (
    CHINESE_SUFFIXES,
    DAYS_PER_WEEK,
    ENGLISH_PREFIXES,
)

DayRow = dict[MatrixCell, Timing]

_MIN_SEQUENCE_LENGTH = 5
_MAX_WEEKDAY_ANNOTATION_LENGTH = 24
_MAX_DATE_ANNOTATION_LENGTH = 2


def read_weekday_row(row: Row) -> DayRow:
    """Read names ("Mon", 周一), or a sequence of initials ("M T W T F", 一 二 三 四 五)."""
    cells = list_filled_cells(row)
    days = {cell: Timing(weekdays=cell.timing.weekdays) for cell in cells if is_weekday_label(cell)}
    initial_days = _read_weekday_initials(cells)
    if len(initial_days) > len(days):
        return initial_days
    return _add_misread_weekdays(cells, days) if _is_day_row(cells, days) else {}


def read_date_row(row: Row, context: TableContext) -> DayRow:
    cells = list_filled_cells(row)
    days = {}
    for cell in cells:
        if is_date_label(cell):
            days[cell] = Timing(date=cell.timing.date, weekdays=cell.timing.weekdays)
        elif date := read_day_counter(cell, context):
            days[cell] = Timing(date=date)
    return days if _is_day_row(cells, days) else {}


def read_day_number_row(row: Row) -> DayRow:
    """Read consecutive bare numbers, which are days only where the caller finds more evidence."""
    numbers = {cell: number for cell in list_filled_cells(row) if (number := read_day_number(cell))}
    is_consecutive = all(is_next_day(*pair) for pair in pairwise(numbers.values()))
    if len(numbers) < _MIN_SEQUENCE_LENGTH or not is_consecutive:
        return {}
    return {cell: Timing(date=CalendarDate(number)) for cell, number in numbers.items()}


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


def _is_day_row(cells: list[MatrixCell], days: DayRow) -> bool:
    """Require two different days, with few other cells between the first and the last."""
    if len(set(days.values())) <= 1:
        return False
    indexes = [index for index, cell in enumerate(cells) if cell in days]
    other_cell_count = indexes[-1] - indexes[0] + 1 - len(indexes)
    return other_cell_count * 2 < len(indexes)


def _add_misread_weekdays(cells: list[MatrixCell], days: DayRow) -> DayRow:
    """Read an illegible cell between Tuesday and Thursday as Wednesday."""
    completed_days = dict(days)
    for previous_cell, cell, next_cell in zip(cells, cells[1:], cells[2:], strict=False):
        if cell in days or previous_cell not in days or next_cell not in days:
            continue
        weekday = days[previous_cell].weekdays[-1] + 1
        if days[next_cell].weekdays[0] == weekday + 1:
            completed_days[cell] = Timing(weekdays=(weekday,))
    return completed_days


def _read_weekday_initials(cells: list[MatrixCell]) -> DayRow:
    initial_cells = [cell for cell in cells if cell.label.lower() in _WEEKDAYS_BY_INITIAL]
    if len(initial_cells) < _MIN_SEQUENCE_LENGTH:
        return {}
    for first_weekday in range(DAYS_PER_WEEK):
        weekdays = {
            cell: index % DAYS_PER_WEEK for index, cell in enumerate(initial_cells, first_weekday)
        }
        if all(day in _WEEKDAYS_BY_INITIAL[cell.label.lower()] for cell, day in weekdays.items()):
            return {cell: Timing(weekdays=(weekday,)) for cell, weekday in weekdays.items()}
    return {}


def _index_weekday_initials() -> dict[str, set[int]]:
    weekdays_by_initial = {"r": {ENGLISH_PREFIXES.index("thu")}}
    for weekday, prefix in enumerate(ENGLISH_PREFIXES):
        chinese_initials = filter(str.isalpha, CHINESE_SUFFIXES[weekday])
        for initial in (prefix[:1], prefix[:2], prefix, *chinese_initials):
            weekdays_by_initial.setdefault(initial, set()).add(weekday)
    return weekdays_by_initial


_WEEKDAYS_BY_INITIAL = _index_weekday_initials()
