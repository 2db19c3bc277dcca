"""Reads the days that label a table's columns, and dates them from the text around the table."""

import calendar
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate, pairwise

from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawDate,
    RelativeDate,
    WeekdayDate,
)
from app.extraction.rule_based.layouts.lines.weekday_scope import (
    NAMED_WEEK_PATTERN,
    SINGLE_OCCASION_PATTERN,
)
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.matrix import Row, list_filled_cells
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.named_dates import MAX_MONTH
from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER, parse_number
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import DAYS_PER_WEEK

_MIN_MONTH_LENGTH = 28

DAY_COUNTER_PATTERN = compile_pattern(rf"\bday[ -]?(\d\d?)\b | 第({SMALL_NUMBER})天")


def attach_weekday(timing: Timing) -> Timing:
    """Make a weekday beside a printed date part of that date, and not a series."""
    if not timing.weekdays or not isinstance(timing.date, CalendarDate | NumericDate):
        return timing
    weekday = timing.weekdays[0] if len(timing.weekdays) == 1 else timing.date.weekday
    return replace(timing, date=replace(timing.date, weekday=weekday), weekdays=())


def resolve_weekdays(timing: Timing, context: TableContext) -> Timing:
    """Date a bare weekday from the heading, or else repeat it weekly."""
    if timing.date is not None or not timing.weekdays:
        return timing
    heading = context.day_timing
    if heading.date and heading.end_date:
        # Normalization reduces a series that ends within its first week to one event.
        return replace(timing, date=heading.date, end_date=heading.end_date, is_recurring=True)
    if timing.is_recurring or len(timing.weekdays) > 1:
        return timing
    if named_week := NAMED_WEEK_PATTERN.search(context.heading or ""):
        date = WeekdayDate(timing.weekdays[0], week_offset=1 if named_week["next"] else 0)
        return replace(timing, date=date, weekdays=())
    # Above a timetable, one date with its year is mostly the day of issue and not a week.
    has_week_date = isinstance(heading.date, CalendarDate | NumericDate) and not heading.date.year
    if has_week_date or SINGLE_OCCASION_PATTERN.search(context.heading or ""):
        return resolve_in_week(timing, heading.date)
    first_date = heading.date if _is_week_start(heading.date) else None
    return replace(timing, date=first_date, is_recurring=True)


def _is_week_start(date: RawDate | None) -> bool:
    if not isinstance(date, CalendarDate) or not (date.year and date.month):
        return False
    weekday = (calendar.weekday(date.year, date.month, 1) + date.day - 1) % DAYS_PER_WEEK
    return weekday in (calendar.SUNDAY, calendar.MONDAY)


def resolve_in_week(timing: Timing, first_date: RawDate | None) -> Timing:
    """Date one bare weekday within the seven days from `first_date`."""
    is_bare_weekday = timing.date is None and len(timing.weekdays) == 1
    if not is_bare_weekday or not isinstance(first_date, CalendarDate | NumericDate):
        return timing
    return replace(timing, date=WeekdayDate(timing.weekdays[0], base_date=first_date), weekdays=())


def apply_caption(context: TableContext, row: Row) -> TableContext:
    """Take the month that `row` prints, as from a heading above the table."""
    cells = list_filled_cells(row)
    months = (cell.month for cell in cells if cell is cells[0] or cell.has_only_tokens)
    month = next(filter(None, months), None)
    return replace(context, month=month) if month else context


def read_day_counter(cell: MatrixCell, context: TableContext) -> RelativeDate | None:
    """Date "Day 2" or 第二天 from the first date in the heading."""
    match = DAY_COUNTER_PATTERN.match(cell.label)
    first_date = context.day_timing.date
    if match is None or not isinstance(first_date, CalendarDate | NumericDate):
        return None
    return RelativeDate(parse_number(match[1] or match[2]) - 1, base_date=first_date)


def is_next_day(day_number: int, next_day_number: int) -> bool:
    is_month_end = day_number >= _MIN_MONTH_LENGTH and next_day_number == 1
    return is_month_end or next_day_number == day_number + 1


def assign_months(day_numbers: Sequence[int], context: TableContext) -> list[CalendarDate]:
    """Date ascending day numbers. The heading's month is the one with the most of them."""
    month_offsets = [0, *accumulate(int(later < day) for day, later in pairwise(day_numbers))]
    first_date = context.day_timing.date
    if isinstance(first_date, CalendarDate) and first_date.month and first_date.day in day_numbers:
        month, year = first_date.month, first_date.year
        named_offset = month_offsets[day_numbers.index(first_date.day)]
    elif context.month is not None:
        month, year = context.month.month, context.month.year
        [(named_offset, _)] = Counter(month_offsets).most_common(1)
    else:
        return [CalendarDate(day) for day in day_numbers]

    dates = []
    for day, month_offset in zip(day_numbers, month_offsets, strict=True):
        year_offset, month_index = divmod(month - 1 + month_offset - named_offset, MAX_MONTH)
        dates.append(CalendarDate(day, month_index + 1, year + year_offset if year else None))
    return dates
