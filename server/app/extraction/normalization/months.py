"""Infers the month of dates that print only a day number, such as "Mon 11"."""

from dataclasses import replace
from datetime import date
from itertools import groupby, pairwise

from app.extraction.normalization.partial_dates import (
    DAYS_PER_WEEK,
    MAX_DAYS_PER_MONTH,
    MONTHS_PER_YEAR,
    PartialDate,
    shift_month_start,
)
from app.schemas import WarningCode

# Every combination of a day number and a weekday occurs within this range of the capture month.
_CANDIDATE_MONTH_OFFSETS = range(-2, 20)
_MAX_UNAMBIGUOUS_DISTANCE_DAYS = 62


def fill_missing_months(dates: list[PartialDate], capture_date: date) -> list[PartialDate]:
    """Give each date a month: from an adjacent date that has one, or else from `capture_date`."""
    filled_dates: list[PartialDate] = []
    for has_month, group in groupby(dates, key=lambda value: value.month is not None):
        run = list(group)
        next_index = len(filled_dates) + len(run)
        if has_month:
            filled_dates += run
        elif filled_dates:
            filled_dates += _fill_from_anchor([filled_dates[-1], *run], anchor_index=0)[1:]
        elif next_index < len(dates):
            filled_dates += _fill_from_anchor([*run, dates[next_index]], anchor_index=-1)[:-1]
        else:
            filled_dates += _fill_from_capture_date(run, capture_date)
    return filled_dates


def _compute_month_offsets(dates: list[PartialDate]) -> list[int]:
    """Count months from the first date. A step back of up to a week is not a new month."""
    month_offsets = [0]
    for previous_date, value in pairwise(dates):
        day_difference = value.day - previous_date.day
        month_offset = month_offsets[-1]
        if day_difference < -DAYS_PER_WEEK:
            month_offset += 1
        elif day_difference >= MAX_DAYS_PER_MONTH - DAYS_PER_WEEK and month_offset > 0:
            month_offset -= 1
        month_offsets.append(month_offset)
    return month_offsets


def _fill_from_anchor(dates: list[PartialDate], anchor_index: int) -> list[PartialDate]:
    month_offsets = _compute_month_offsets(dates)
    first_month = (dates[anchor_index].month or 1) - month_offsets[anchor_index]
    filled_dates = []
    for value, month_offset in zip(dates, month_offsets, strict=True):
        month = (first_month + month_offset - 1) % MONTHS_PER_YEAR + 1
        filled_dates.append(replace(value, month=month).add_warning(WarningCode.DATE_INFERRED))
    return filled_dates


def _fill_from_capture_date(dates: list[PartialDate], capture_date: date) -> list[PartialDate]:
    month_offsets = [offset % MONTHS_PER_YEAR for offset in _compute_month_offsets(dates)]
    offset_dates = list(zip(dates, month_offsets, strict=True))
    distinct_offset_dates = set(offset_dates)
    first_month_start = min(
        (shift_month_start(capture_date, offset) for offset in _CANDIDATE_MONTH_OFFSETS),
        key=lambda candidate: _rank_first_month(candidate, distinct_offset_dates, capture_date),
    )
    warnings = [WarningCode.DATE_INFERRED]
    if abs((first_month_start - capture_date).days) > _MAX_UNAMBIGUOUS_DISTANCE_DAYS:
        warnings.append(WarningCode.AMBIGUOUS_DATE)

    filled_dates = []
    for value, month_offset in offset_dates:
        filled_date = value.to_date(shift_month_start(first_month_start, month_offset))
        filled_dates.append(
            replace(value, month=filled_date.month, year=filled_date.year, warnings=tuple(warnings))
        )
    return filled_dates


def _rank_first_month(
    month_start: date, offset_dates: set[tuple[PartialDate, int]], capture_date: date
) -> tuple[int, bool, int]:
    """Prefer the month that fits the printed days and weekdays, and then the nearest one.

    Printed weekdays identify a month even if it is past; day numbers alone must not be past.
    """
    mismatch_count = 0
    last_date = date.min
    for value, month_offset in offset_dates:
        candidate = value.to_date(shift_month_start(month_start, month_offset))
        mismatch_count += candidate.day != value.day or value.has_weekday_mismatch(candidate)
        last_date = max(last_date, candidate)
    has_weekdays = any(value.weekday is not None for value, _ in offset_dates)
    is_past = last_date < capture_date and not has_weekdays
    return mismatch_count, is_past, abs((last_date - capture_date).days)
