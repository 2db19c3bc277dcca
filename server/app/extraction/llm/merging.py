"""Combines the schedules of concurrent calls into the schedule of the whole source."""

from collections.abc import Iterable
from dataclasses import replace
from itertools import chain
from typing import TypeVar

from app.extraction.participant_names import find_listed_name
from app.extraction.raw_schedule import RawSchedule

Value = TypeVar("Value")


def merge_schedules(schedules: list[RawSchedule], participant_name: str | None) -> RawSchedule:
    """Concatenate `schedules`, given in source order. A value stated once comes from the first."""
    parts = [_remove_other_participants_events(part, participant_name) for part in schedules]
    covered_ranges = [part.covered_dates for part in parts if part.covered_dates]
    merged_schedule = RawSchedule(
        events=_concatenate_values(part.events for part in parts),
        title=_find_first_value(part.title for part in parts),
        year=_find_first_value(part.year for part in parts),
        time_zone=_find_first_value(part.time_zone for part in parts),
        term_start_date=_find_first_value(part.term_start_date for part in parts),
        term_end_date=_find_first_value(part.term_end_date for part in parts),
        covered_dates=(covered_ranges[0][0], covered_ranges[-1][1]) if covered_ranges else None,
        slot_definitions=_concatenate_values(part.slot_definitions for part in parts),
        participant_names=_concatenate_values(part.participant_names for part in parts),
        is_truncated=any(part.is_truncated for part in parts),
    )
    return _remove_other_participants_events(merged_schedule, participant_name)


def _find_first_value(values: Iterable[Value | None]) -> Value | None:
    return next((value for value in values if value is not None), None)


def _concatenate_values(groups: Iterable[tuple[Value, ...]]) -> tuple[Value, ...]:
    return tuple(chain.from_iterable(groups))


def _remove_other_participants_events(
    schedule: RawSchedule, participant_name: str | None
) -> RawSchedule:
    """If a roster does not list `participant_name`, any events in it are another person's."""
    names = schedule.participant_names
    if not names or find_listed_name(participant_name, names):
        return schedule
    return replace(schedule, events=())
