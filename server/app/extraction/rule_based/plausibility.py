"""Flags the events whose form suggests a misreading, whichever layout they were read from."""

from collections import Counter
from collections.abc import Callable, Hashable
from dataclasses import replace

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.fields.event_words import is_generic_heading
from app.extraction.rule_based.tokens.clock import MINUTES_PER_HOUR, count_minutes
from app.extraction.rule_based.tokens.named_dates import MONTH_NAME
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.schemas import WarningCode

Predicate = Callable[[RawEvent], bool]

# In UTF-8 bytes, so that Chinese titles need fewer characters.
MAX_TITLE_SIZE = 110
MAX_DURATION_MINUTES = 12 * MINUTES_PER_HOUR
MIN_MAJORITY_RATIO = 2 / 3

# A title that holds a time, is a month or one character, or starts in the middle of a phrase.
TITLE_FRAGMENT_PATTERN = compile_pattern(
    rf"\d[:：]\d\d | ^(?:{MONTH_NAME}|.)$ | ^(?-i:of|in|on|at|to|and|for|the)\b"
)


def flag_implausible_events(events: list[RawEvent], document_title: str | None) -> list[RawEvent]:
    """Flag an event that is malformed, shares a weekly slot, or lacks what most others have."""
    usual_properties = _find_usual_properties(events, document_title)
    # Normalization merges equal events, so they count once.
    slot_counts = Counter(_get_weekly_slot(event) for event in set(events) if event.recurrence)

    def is_plausible(event: RawEvent) -> bool:
        is_usual = all(has_property(event) for has_property in usual_properties)
        return is_usual and _is_well_formed(event) and slot_counts[_get_weekly_slot(event)] <= 1

    return [event if is_plausible(event) else flag_low_confidence(event) for event in events]


def flag_low_confidence(event: RawEvent) -> RawEvent:
    return replace(event, warnings=(*event.warnings, WarningCode.LOW_CONFIDENCE))


def _find_usual_properties(events: list[RawEvent], document_title: str | None) -> list[Predicate]:
    properties: list[Predicate] = [
        _has_time,
        lambda event: event.end_time is not None,
        lambda event: event.recurrence is None,
        lambda event: event.recurrence is not None,
        lambda event: event.title != document_title,
    ]
    min_count = len(events) * MIN_MAJORITY_RATIO
    return [predicate for predicate in properties if sum(map(predicate, events)) > min_count]


def _get_weekly_slot(event: RawEvent) -> Hashable:
    return event.recurrence, event.date, event.week_numbers, event.start_time, event.slot_codes


def _has_time(event: RawEvent) -> bool:
    return bool(event.start_time or event.slot_codes)


def _is_well_formed(event: RawEvent) -> bool:
    is_untimed_series = event.recurrence is not None and not _has_time(event)
    return not is_untimed_series and _has_plausible_title(event) and _has_plausible_length(event)


def _has_plausible_title(event: RawEvent) -> bool:
    title = event.title
    if title is None or title in event.slot_codes:
        return True
    if title == event.location or len(title.encode(errors="replace")) > MAX_TITLE_SIZE:
        return False
    return not (TITLE_FRAGMENT_PATTERN.search(title) or is_generic_heading(title))


def _has_plausible_length(event: RawEvent) -> bool:
    if event.end_date or not (event.start_time and event.end_time):
        return True
    return count_minutes(event.start_time, event.end_time) <= MAX_DURATION_MINUTES
