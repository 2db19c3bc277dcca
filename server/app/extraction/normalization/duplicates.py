"""Removes the events that a source states twice."""

from collections import defaultdict

from app.extraction.normalization.events import ResolvedEvent
from app.extraction.normalization.times import Timing

_WeeklySlot = tuple[int, Timing]


def remove_duplicate_events(events: list[ResolvedEvent]) -> list[ResolvedEvent]:
    """Keep the first of the events that are equal in every field other than `warnings`."""
    return _remove_restated_series(list(dict.fromkeys(events)))


def _remove_restated_series(events: list[ResolvedEvent]) -> list[ResolvedEvent]:
    """Student portals show a class in a weekly grid, and again in a list that gives its weeks."""
    listed_titles: dict[_WeeklySlot, set[str]] = defaultdict(set)
    for event in events:
        if event.series.week_numbers and event.title:
            listed_titles[_get_weekly_slot(event)].add(event.title)

    def is_restated(event: ResolvedEvent) -> bool:
        return event.title.startswith(tuple(listed_titles[_get_weekly_slot(event)]))

    return [event for event in events if not (event.series.rule and is_restated(event))]


def _get_weekly_slot(event: ResolvedEvent) -> _WeeklySlot:
    return event.series.start_date.weekday(), event.timing
