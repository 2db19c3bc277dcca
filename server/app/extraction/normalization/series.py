"""Expands one raw event into the first day, last day and repeat rule of each API event."""

from dataclasses import dataclass, field, replace
from datetime import date, timedelta

from app.extraction.normalization.dates import DateResolver
from app.extraction.normalization.partial_dates import (
    DAYS_PER_WEEK,
    WEEKDAYS,
    ResolvedDate,
    find_next_weekday,
    find_weekday_in_week,
)
from app.extraction.raw_schedule import RawEvent, RawRecurrence, WeekdayDate
from app.schemas import WarningCode

_TERM_WEEK_NUMBERS = range(1, 54)
_INTERVALS = range(1, 366)
# A range that appears to last longer has its ends reversed or misread.
_MAX_UNAMBIGUOUS_DURATION = timedelta(days=300)


@dataclass(frozen=True)
class Series:
    """The dates of one API event. Without `rule` and `week_numbers` it occurs once."""

    start_date: date
    duration: timedelta = timedelta()
    rule: str | None = None
    week_numbers: tuple[int, ...] = ()
    warnings: tuple[WarningCode, ...] = field(default=(), compare=False)

    @property
    def end_date(self) -> date | None:
        return self.start_date + self.duration if self.duration else None


@dataclass(frozen=True)
class SeriesBuilder:
    resolver: DateResolver
    term_start_date: date | None

    def build_series(self, event: RawEvent, printed_start: ResolvedDate | None) -> list[Series]:
        """Return one series for each weekday of `event`. `printed_start` is its resolved date."""
        weekdays = _list_weekdays(event)
        start = printed_start or self._infer_start(event, weekdays)
        start_dates = [find_next_weekday(start.value, weekday) for weekday in weekdays]
        start_dates = start_dates or [start.value]
        first_series = self._apply_end_date(
            Series(min(start_dates), warnings=start.warnings), event
        )
        series_list = [replace(first_series, start_date=value) for value in start_dates]

        week_numbers = tuple(sorted(set(event.week_numbers).intersection(_TERM_WEEK_NUMBERS)))
        is_week_label = printed_start is not None and len(week_numbers) == 1
        if week_numbers and not is_week_label:
            return [self._apply_week_numbers(series, week_numbers) for series in series_list]
        if event.recurrence and not week_numbers and not event.unsupported_recurrence_text:
            return self._apply_recurrence(series_list, event.recurrence, start.value)
        return series_list

    def _infer_start(self, event: RawEvent, weekdays: list[int]) -> ResolvedDate:
        warnings = [WarningCode.DATE_INFERRED]
        if event.date is not None and not isinstance(event.date, WeekdayDate):
            warnings.append(WarningCode.AMBIGUOUS_DATE)
        is_daily = event.recurrence is not None and event.recurrence.frequency == "DAILY"
        if weekdays or is_daily:
            return ResolvedDate(self.term_start_date or self.resolver.capture_date, tuple(warnings))
        return ResolvedDate(self.resolver.capture_date, (*warnings, WarningCode.LOW_CONFIDENCE))

    def _apply_end_date(self, series: Series, event: RawEvent) -> Series:
        if event.end_date is None:
            return series
        end = self.resolver.resolve_next_date(event.end_date, series.start_date)
        if end is None or end.value < series.start_date:
            return _add_warnings(series, WarningCode.AMBIGUOUS_DATE)
        series = replace(series, duration=end.value - series.start_date)
        if series.duration > _MAX_UNAMBIGUOUS_DURATION:
            return _add_warnings(series, *end.warnings, WarningCode.AMBIGUOUS_DATE)
        return _add_warnings(series, *end.warnings)

    def _apply_week_numbers(self, series: Series, week_numbers: tuple[int, ...]) -> Series:
        start_date = series.start_date
        if self.term_start_date is not None:
            week_offset = week_numbers[0] - 1
            start_date = find_weekday_in_week(
                self.term_start_date, start_date.weekday(), week_offset
            )
        return Series(start_date, week_numbers=week_numbers, warnings=series.warnings)

    def _apply_recurrence(
        self, series_list: list[Series], recurrence: RawRecurrence, earliest_date: date
    ) -> list[Series]:
        """Add the rule, and drop each weekday that does not occur before the series ends."""
        frequency = "WEEKLY" if recurrence.weekdays else recurrence.frequency
        interval = recurrence.interval if recurrence.interval in _INTERVALS else 1
        rule = _Rule(frequency, interval)
        until = self.resolver.resolve_next_date(recurrence.until_date, earliest_date)

        first_series = min(series_list, key=lambda series: series.start_date)
        if first_series.end_date and first_series.duration >= rule.period:
            # An occurrence cannot outlast the period, so the end date bounds the series.
            until = until or ResolvedDate(first_series.end_date)
            series_list = [replace(series, duration=timedelta()) for series in series_list]

        if until is None:
            warnings = [WarningCode.AMBIGUOUS_DATE] if recurrence.until_date else []
            return [
                _add_warnings(rule.apply_to_series(series, None), *warnings)
                for series in series_list
            ]
        if until.value < first_series.start_date:
            return [_add_warnings(series, WarningCode.AMBIGUOUS_DATE) for series in series_list]
        return [
            _add_warnings(rule.apply_to_series(series, until.value), *until.warnings)
            for series in series_list
            if series.start_date <= until.value
        ]


@dataclass(frozen=True)
class _Rule:
    frequency: str
    interval: int

    @property
    def period(self) -> timedelta:
        return timedelta(days=self.interval * (1 if self.frequency == "DAILY" else DAYS_PER_WEEK))

    def apply_to_series(self, series: Series, until_date: date | None) -> Series:
        """Set the RRULE of `series`, unless it ends before its second occurrence."""
        if until_date is not None and until_date < series.start_date + self.period:
            return series
        parts = [f"FREQ={self.frequency}"]
        if self.interval > 1:
            parts.append(f"INTERVAL={self.interval}")
        if until_date is not None:
            parts.append(f"UNTIL={until_date:%Y%m%d}")
        return replace(series, rule=";".join(parts))


def _list_weekdays(event: RawEvent) -> list[int]:
    weekdays = event.recurrence.weekdays if event.recurrence else ()
    if not weekdays and isinstance(event.date, WeekdayDate):
        weekdays = (event.date.weekday,)
    return [weekday for weekday in dict.fromkeys(weekdays) if weekday in WEEKDAYS]


def _add_warnings(series: Series, *warnings: WarningCode) -> Series:
    return replace(series, warnings=(*series.warnings, *warnings))
