"""Resolves the dates of a schedule together, since each is evidence for the others."""

from dataclasses import replace
from datetime import date, timedelta

from app.extraction.normalization.date_order import apply_date_order, detect_date_order
from app.extraction.normalization.months import fill_missing_months
from app.extraction.normalization.partial_dates import (
    DAYS_PER_WEEK,
    MONTHS_PER_YEAR,
    WEEKDAYS,
    PartialDate,
    ResolvedDate,
    create_partial_date,
    find_next_weekday,
    find_weekday_in_week,
    normalize_year,
    shift_month_start,
)
from app.extraction.normalization.years import PartialSpan, fill_missing_years
from app.extraction.raw_schedule import (
    CalendarDate,
    NumericDate,
    RawDate,
    RawSchedule,
    RelativeDate,
    WeekdayDate,
)
from app.schemas import WarningCode

RawSpan = tuple[RawDate | None, RawDate | None]

_MAX_DAY_OFFSET = 3_660
_MAX_WEEK_OFFSET = 520


class DateResolver:
    def __init__(self, schedule: RawSchedule, capture_date: date, locale: str | None) -> None:
        self.capture_date = capture_date
        self._printed_year = normalize_year(schedule.year)
        self._order = detect_date_order(
            _list_numeric_dates(schedule), locale, self._printed_year or capture_date.year
        )

    def resolve_start_dates(self, spans: list[RawSpan]) -> list[ResolvedDate | None]:
        """Resolve the start of each span, given in printed order.

        The result is None for a start that is absent, out of range, or a weekday of no given week.
        """
        partial_spans = {
            index: partial_span
            for index, span in enumerate(spans)
            if (partial_span := self._create_partial_span(span))
        }
        starts = [span.start for span in partial_spans.values()]
        starts = fill_missing_months(starts, self.capture_date)
        month_spans = [
            replace(span, start=start)
            for span, start in zip(partial_spans.values(), starts, strict=True)
        ]
        starts = fill_missing_years(month_spans, self._printed_year, self.capture_date)

        resolved_dates = [self._resolve_relative_date(start) for start, _ in spans]
        for index, start in zip(partial_spans, starts, strict=True):
            raw_start, _ = spans[index]
            resolved_dates[index] = _advance_from_base(
                raw_start, start.resolve_date(self.capture_date)
            )
        return resolved_dates

    def resolve_next_date(self, value: RawDate | None, earliest_date: date) -> ResolvedDate | None:
        """Resolve `value`, completing it to its first occurrence on or after `earliest_date`."""
        if isinstance(value, WeekdayDate) and value.week_offset is None:
            if value.weekday not in WEEKDAYS:
                return None
            return ResolvedDate(find_next_weekday(earliest_date, value.weekday))
        partial_date = self._create_partial_date(value)
        if partial_date is None:
            return self._resolve_relative_date(value)
        if partial_date.to_date(earliest_date) >= earliest_date:
            return partial_date.resolve_date(earliest_date)
        month_offset = 1 if partial_date.month is None else MONTHS_PER_YEAR
        return partial_date.resolve_date(shift_month_start(earliest_date, month_offset))

    def _create_partial_date(self, value: RawDate | None) -> PartialDate | None:
        if isinstance(value, NumericDate):
            return apply_date_order(value, self._order)
        return create_partial_date(value) if isinstance(value, CalendarDate) else None

    def _create_partial_span(self, span: RawSpan) -> PartialSpan | None:
        start, end = (self._create_partial_date(_get_printed_date(value)) for value in span)
        if start is None:
            return None
        starts_week = isinstance(span[0], WeekdayDate | RelativeDate)
        default_length = DAYS_PER_WEEK - 1 if starts_week else 0
        return PartialSpan(_inherit_from_end(start, end) if end else start, end, default_length)

    def _resolve_relative_date(self, value: RawDate | None) -> ResolvedDate | None:
        match value:
            case RelativeDate(day_offset, base_date=None) if abs(day_offset) <= _MAX_DAY_OFFSET:
                return ResolvedDate(self.capture_date + timedelta(days=day_offset))
            case WeekdayDate(weekday, int(week_offset)) if (
                weekday in WEEKDAYS and abs(week_offset) <= _MAX_WEEK_OFFSET
            ):
                return self._resolve_relative_weekday(weekday, week_offset)
        return None

    def _resolve_relative_weekday(self, weekday: int, week_offset: int) -> ResolvedDate:
        value = find_weekday_in_week(self.capture_date, weekday, week_offset)
        if week_offset == 0 and value < self.capture_date:
            # "This Monday" on a Saturday more often means the coming Monday than the past one.
            next_date = find_next_weekday(self.capture_date, weekday)
            return ResolvedDate(next_date, (WarningCode.AMBIGUOUS_DATE,))
        return ResolvedDate(value, (WarningCode.DATE_INFERRED,))


def _list_numeric_dates(schedule: RawSchedule) -> list[NumericDate]:
    dates = [schedule.term_start_date, schedule.term_end_date, *(schedule.covered_dates or ())]
    for event in schedule.events:
        dates += [event.date, event.end_date]
        if event.recurrence:
            dates.append(event.recurrence.until_date)
    printed_dates = dict.fromkeys(map(_get_printed_date, dates))
    return [value for value in printed_dates if isinstance(value, NumericDate)]


def _get_printed_date(value: RawDate | None) -> CalendarDate | NumericDate | None:
    return value.base_date if isinstance(value, WeekdayDate | RelativeDate) else value


def _advance_from_base(value: RawDate | None, printed_date: ResolvedDate) -> ResolvedDate:
    """Apply the weekday or day offset of a `value` whose `base_date` is `printed_date`."""
    match value:
        case WeekdayDate(weekday):
            return replace(printed_date, value=find_next_weekday(printed_date.value, weekday))
        case RelativeDate(day_offset) if abs(day_offset) <= _MAX_DAY_OFFSET:
            return replace(printed_date, value=printed_date.value + timedelta(days=day_offset))
    return printed_date


def _inherit_from_end(start: PartialDate, end: PartialDate) -> PartialDate:
    """Complete the start of a range that prints its month or year once: "28–3 Jan 2027"."""
    if end.month is None:
        return start
    if start.month is None:
        previous_month = (end.month - 2) % MONTHS_PER_YEAR + 1
        start = replace(start, month=end.month if start.day <= end.day else previous_month)
    if start.year is None and end.year is not None:
        start = replace(start, year=end.year if start.ordinal <= end.ordinal else end.year - 1)
    return start
