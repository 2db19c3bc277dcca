"""Removes the events that a source states twice."""

from collections import defaultdict

from app.schemas import ExtractedEvent

_WeeklySlot = tuple[int, str | None, str | None, tuple[str, ...]]


def remove_duplicate_events(events: list[ExtractedEvent]) -> list[ExtractedEvent]:
    """Keep the first of the events that are equal in every field other than `warnings`."""
    events_by_content: dict[str, ExtractedEvent] = {}
    for event in events:
        events_by_content.setdefault(event.model_dump_json(exclude={"warnings"}), event)
    return _remove_restated_series(list(events_by_content.values()))


def _remove_restated_series(events: list[ExtractedEvent]) -> list[ExtractedEvent]:
    """Student portals show a class in a weekly grid, and again in a list that gives its weeks."""
    listed_titles: dict[_WeeklySlot, set[str]] = defaultdict(set)
    for event in events:
        if event.week_numbers and event.title:
            listed_titles[_get_weekly_slot(event)].add(event.title)

    def is_restated(event: ExtractedEvent) -> bool:
        return event.title.startswith(tuple(listed_titles[_get_weekly_slot(event)]))

    return [event for event in events if not (event.recurrence and is_restated(event))]


def _get_weekly_slot(event: ExtractedEvent) -> _WeeklySlot:
    return event.date.weekday(), event.start_time, event.end_time, tuple(event.slot_codes)
