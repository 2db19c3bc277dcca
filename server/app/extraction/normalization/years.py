"""Infers the year of dates that print none, keeping each run of ascending dates together."""

from calendar import isleap
from dataclasses import dataclass, field, replace
from datetime import date

from app.extraction.normalization.partial_dates import (
    ORDINALS_PER_YEAR,
    PartialDate,
    compute_ordinal,
)
from app.schemas import WarningCode

# December to February continues a run into the next year; March to January starts another run.
_MAX_YEAR_END_GAP = ORDINALS_PER_YEAR // 2
_MAX_RUN_LENGTH = 10 * ORDINALS_PER_YEAR
# Two dates in descending order may be unrelated.
_MIN_DESCENDING_DATE_COUNT = 3
_LEAP_DAY_ORDINAL = compute_ordinal(month=2, day=29)


@dataclass(frozen=True)
class PartialSpan:
    """A start date that has a month, and the last day of its event or series.

    `default_length` is the day count from `start` to the last day where `end` is None.
    """

    start: PartialDate
    end: PartialDate | None
    default_length: int

    @property
    def length(self) -> int:
        if self.end is None:
            return self.default_length
        if self.end.month is None:
            return max(self.end.day - self.start.day, 0)
        return (self.end.ordinal - self.start.ordinal) % ORDINALS_PER_YEAR


@dataclass
class _Run:
    """Dates of one schedule. `ordinals` count from 1 January of the run's base year."""

    first_ordinal: int
    last_ordinal: int
    spans: list[PartialSpan] = field(default_factory=list)
    ordinals: list[int] = field(default_factory=list)

    def append_span(self, span: PartialSpan, ordinal: int) -> None:
        self.spans.append(span)
        self.ordinals.append(ordinal)
        self.first_ordinal = min(self.first_ordinal, ordinal)
        self.last_ordinal = max(self.last_ordinal, ordinal + span.length)


def fill_missing_years(
    spans: list[PartialSpan], printed_year: int | None, capture_date: date
) -> list[PartialDate]:
    """Return the start of each span with a year. `printed_year` is stated once by the source."""
    if _is_newest_first(spans):
        return fill_missing_years(spans[::-1], printed_year, capture_date)[::-1]

    nearest_year = next((span.start.year for span in spans if span.start.year), None)
    filled_dates: list[PartialDate] = []
    for run in _merge_overlapping_runs(_split_ascending_runs(spans)):
        source_year = printed_year or nearest_year
        if source_year is None:
            base_year = _find_future_base_year(run, capture_date)
        else:
            base_year = _find_base_year(run, source_year, capture_date)
        run_dates = _assign_years(run, base_year)
        run_years = [span.start.year for span in run.spans if span.start.year]
        if not run_years and base_year != source_year:
            run_dates = [value.add_warning(WarningCode.YEAR_INFERRED) for value in run_dates]
        filled_dates += run_dates
        nearest_year = run_years[-1] if run_years else nearest_year
    return filled_dates


def _is_newest_first(spans: list[PartialSpan]) -> bool:
    return (
        len(spans) >= _MIN_DESCENDING_DATE_COUNT
        and len(_split_ascending_runs(spans)) > 1
        and len(_split_ascending_runs(spans[::-1])) == 1
    )


def _split_ascending_runs(spans: list[PartialSpan]) -> list[_Run]:
    runs: list[_Run] = []
    for span in spans:
        ordinal = _find_next_ordinal(runs[-1].ordinals[-1], span.start) if runs else None
        if ordinal is None:
            ordinal = span.start.ordinal
            runs.append(_Run(first_ordinal=ordinal, last_ordinal=ordinal))
        runs[-1].append_span(span, ordinal)
    return runs


def _find_next_ordinal(previous_ordinal: int, value: PartialDate) -> int | None:
    """Return the ordinal at which `value` continues a run, or None if it does not ascend."""
    gap = (value.ordinal - previous_ordinal) % ORDINALS_PER_YEAR
    ordinal = previous_ordinal + gap
    is_ascending = ordinal < ORDINALS_PER_YEAR or gap <= _MAX_YEAR_END_GAP
    return ordinal if is_ascending and ordinal < _MAX_RUN_LENGTH else None


def _merge_overlapping_runs(runs: list[_Run]) -> list[_Run]:
    """Join runs that cover the same weeks, such as the groups of one tournament."""
    merged_runs: list[_Run] = []
    for run in runs:
        shift = _find_overlapping_shift(merged_runs[-1], run) if merged_runs else None
        if shift is None:
            merged_runs.append(run)
            continue
        for span, ordinal in zip(run.spans, run.ordinals, strict=True):
            merged_runs[-1].append_span(span, ordinal + shift)
    return merged_runs


def _find_overlapping_shift(previous_run: _Run, run: _Run) -> int | None:
    for shift in (0, ORDINALS_PER_YEAR, -ORDINALS_PER_YEAR):
        starts_before_end = run.first_ordinal + shift <= previous_run.last_ordinal
        if starts_before_end and run.last_ordinal + shift >= previous_run.first_ordinal:
            return shift
    return None


def _find_future_base_year(run: _Run, capture_date: date) -> int:
    """Return the earliest base year in which the last date of `run` is not past."""
    year_offset, last_ordinal = divmod(run.last_ordinal, ORDINALS_PER_YEAR)
    base_year = capture_date.year - year_offset
    if last_ordinal < compute_ordinal(capture_date.month, capture_date.day):
        base_year += 1
    is_leap_day = run.first_ordinal == run.last_ordinal == _LEAP_DAY_ORDINAL
    while is_leap_day and not isleap(base_year):
        base_year += 1
    return base_year


def _find_base_year(run: _Run, source_year: int, capture_date: date) -> int:
    """Return the base year given by a date of `run`, or else by `source_year`.

    In a run across New Year, `source_year` may name either side. Printed weekdays decide, and
    then the distance from `capture_date`.
    """
    for span, ordinal in zip(run.spans, run.ordinals, strict=True):
        if span.start.year is not None:
            return span.start.year - ordinal // ORDINALS_PER_YEAR

    def rank_base_year(base_year: int) -> tuple[int, int]:
        dates = [value.resolve_date(capture_date) for value in _assign_years(run, base_year)]
        mismatch_count = sum(WarningCode.WEEKDAY_MISMATCH in value.warnings for value in dates)
        return mismatch_count, min(abs((value.value - capture_date).days) for value in dates)

    base_years = {source_year - ordinal // ORDINALS_PER_YEAR for ordinal in run.ordinals}
    return min(sorted(base_years), key=rank_base_year)


def _assign_years(run: _Run, base_year: int) -> list[PartialDate]:
    """Count years from `base_year`, or from the nearest earlier date that prints its year."""
    dates = []
    for span, ordinal in zip(run.spans, run.ordinals, strict=True):
        year_offset = ordinal // ORDINALS_PER_YEAR
        if span.start.year is not None:
            base_year = span.start.year - year_offset
        dates.append(replace(span.start, year=base_year + year_offset))
    return dates
