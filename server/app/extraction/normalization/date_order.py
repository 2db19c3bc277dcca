"""Decides whether the numeric dates of a source put the day or the month first."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import pairwise

from babel import Locale, UnknownLocaleError

from app.extraction.normalization.partial_dates import (
    ORDINALS_PER_YEAR,
    PartialDate,
    create_partial_date,
)
from app.extraction.raw_schedule import CalendarDate, NumericDate
from app.schemas import WarningCode

_MIN_SEQUENCE_DATE_COUNT = 3
_MIN_SEQUENCE_LENGTH_RATIO = 2
_REGION_SUBTAG_LENGTH = 2


@dataclass(frozen=True)
class DateOrder:
    is_day_first: bool
    is_ambiguous: bool = False


def detect_date_order(dates: Sequence[NumericDate], locale: str | None, year: int) -> DateOrder:
    """Use numbers above 12, then printed weekdays, then the spacing of `dates`, then `locale`.

    `year` is the year in which the weekday of a date without a year is checked.
    """
    day_first_dates = _convert_valid_dates(dates, is_day_first=True)
    month_first_dates = _convert_valid_dates(dates, is_day_first=False)
    if len(day_first_dates) != len(month_first_dates):
        has_conflict = max(len(day_first_dates), len(month_first_dates)) < len(dates)
        return DateOrder(len(day_first_dates) > len(month_first_dates), has_conflict)

    is_day_first = _has_matching_weekdays(day_first_dates, year)
    if is_day_first != _has_matching_weekdays(month_first_dates, year):
        return DateOrder(is_day_first)

    is_locale_day_first = _is_locale_day_first(locale or "")
    if len({value.ordinal for value in day_first_dates}) >= _MIN_SEQUENCE_DATE_COUNT:
        day_first_length = _measure_sequence_length(day_first_dates)
        month_first_length = _measure_sequence_length(month_first_dates)
        shorter_length, longer_length = sorted((day_first_length, month_first_length))
        if longer_length >= shorter_length * _MIN_SEQUENCE_LENGTH_RATIO:
            is_day_first = day_first_length < month_first_length
            return DateOrder(is_day_first, is_ambiguous=is_day_first != is_locale_day_first)
    return DateOrder(is_locale_day_first, is_ambiguous=True)


def apply_date_order(value: NumericDate, order: DateOrder) -> PartialDate | None:
    """Identify the day and month of `value`. Return None if neither order gives a date."""
    preferred_date = _convert_date(value, is_day_first=order.is_day_first)
    swapped_date = _convert_date(value, is_day_first=not order.is_day_first)
    if preferred_date is None or swapped_date is None:
        return preferred_date or swapped_date
    if order.is_ambiguous and preferred_date != swapped_date:
        return preferred_date.add_warning(WarningCode.AMBIGUOUS_DATE)
    return preferred_date


def _convert_date(value: NumericDate, *, is_day_first: bool) -> PartialDate | None:
    day, month = value.first_number, value.second_number
    if not is_day_first:
        day, month = month, day
    return create_partial_date(CalendarDate(day, month, value.year, value.weekday))


def _convert_valid_dates(dates: Sequence[NumericDate], *, is_day_first: bool) -> list[PartialDate]:
    converted_dates = (_convert_date(value, is_day_first=is_day_first) for value in dates)
    return [value for value in converted_dates if value is not None]


def _has_matching_weekdays(dates: list[PartialDate], year: int) -> bool:
    default_date = date(year, 1, 1)
    return not any(value.has_weekday_mismatch(value.to_date(default_date)) for value in dates)


def _measure_sequence_length(dates: list[PartialDate]) -> int:
    """Return the approximate day count that `dates` cover if each follows the previous one."""
    return sum(
        (later.ordinal - earlier.ordinal) % ORDINALS_PER_YEAR for earlier, later in pairwise(dates)
    )


def _is_locale_day_first(language_tag: str) -> bool:
    """Look up the language and region of a BCP 47 tag. An unknown tag is day first.

    Phones combine any language with any region ("en-CN"); CLDR then knows only one of the two.
    """
    language, *subtags = language_tag.replace("_", "-").split("-u-")[0].split("-")
    regions = [subtag for subtag in subtags if len(subtag) == _REGION_SUBTAG_LENGTH]
    identifiers = [f"{prefix}_{region}" for region in regions for prefix in (language, "und")]
    for identifier in (*identifiers, language):
        try:
            pattern = Locale.parse(identifier).datetime_skeletons["Md"].pattern
        except (UnknownLocaleError, ValueError):
            continue
        return bool(pattern.find("d") < pattern.find("M"))
    return True
