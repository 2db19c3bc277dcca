"""Carries a day, a week or a date range from a heading down to the entries under it."""

from dataclasses import astuple, replace
from itertools import islice, product, zip_longest

from app.extraction.raw_schedule import CalendarDate, NumericDate, WeekdayDate
from app.extraction.rule_based.fields.event_words import is_class_break
from app.extraction.rule_based.layouts.lines.entries import Entry
from app.extraction.rule_based.timing import Timing, merge_timings
from app.limits import MAX_EVENT_COUNT


def apply_day_headings(entries: list[Entry]) -> list[Entry]:
    """Return the entries that are events, each with the day that applies to it."""
    entry_pairs = _pair_with_next(_apply_period_headings(_remove_mentioned_dates(entries)))
    is_calendar = _is_calendar(entry_pairs)
    events = []
    day_entry: Entry | None = None
    for entry, next_entry in entry_pairs:
        if day_entry and _takes_day_from(entry, day_entry):
            _inherit_day(entry, day_entry, next_entry)
        elif entry.timing.has_day:
            day_entry = entry
        if not _is_day_heading(entry, next_entry) or (is_calendar and entry.has_own_title):
            events.append(entry)
    return events


def _remove_mentioned_dates(entries: list[Entry]) -> list[Entry]:
    """A date in the abstract of a talk does not start a new day of the programme."""
    remaining_entries: list[Entry] = []
    for entry, next_entry in _pair_with_next(entries):
        if not (
            remaining_entries
            and next_entry
            and _is_mention(remaining_entries[-1], entry, next_entry)
        ):
            remaining_entries.append(entry)
    return remaining_entries


def _is_mention(previous_entry: Entry, entry: Entry, next_entry: Entry) -> bool:
    before, after = previous_entry.timing, next_entry.timing
    if before.has_day or after.has_day or not (before.start_time and after.start_time):
        return False
    if entry.timing.has_time or entry.anchors[0].is_heading:
        return False
    is_inside_text = not entry.anchors[0].starts_with_token and entry.has_own_title
    return (entry.is_prose or is_inside_text) and astuple(after.start_time) > astuple(
        before.start_time
    )


def _is_calendar(entry_pairs: list[tuple[Entry, Entry | None]]) -> bool:
    """Where most days have no time under them, a titled day is an event even if one follows."""
    day_pairs = [pair for pair in entry_pairs if not pair[0].timing.has_time]
    return sum(_is_day_heading(*pair) for pair in day_pairs) < len(day_pairs) / 2


def _pair_with_next(entries: list[Entry]) -> list[tuple[Entry, Entry | None]]:
    return list(zip_longest(entries, entries[1:]))


def _apply_period_headings(entries: list[Entry]) -> list[Entry]:
    """Apply "Week of 4 May", "5–7 June" or "Week 3" to the bare weekdays below it."""
    remaining_entries = []
    period_entry: Entry | None = None
    for entry, next_entry in _pair_with_next(entries):
        if next_entry and _is_period_heading(entry, next_entry):
            period_entry = entry
            continue
        if period_entry and entry.timing.has_bare_weekdays:
            entry.timings = [_apply_period(timing, period_entry.timing) for timing in entry.timings]
            entry.day_heading = period_entry
        remaining_entries.append(entry)
    return remaining_entries


def _is_period_heading(entry: Entry, next_entry: Entry) -> bool:
    timing = entry.timing
    if timing.has_time or timing.weekdays or timing.until_date:
        return False
    if entry.is_week_heading:
        return True
    if is_class_break(entry.description.title or ""):
        return False
    if timing.end_date:
        is_untitled = entry.description.title is None
        return next_entry.timing.has_bare_weekdays or (is_untitled and _is_bare_day(next_entry))
    return not timing.has_day


def _is_bare_day(entry: Entry) -> bool:
    is_single_day = entry.timing.has_day and not entry.timing.end_date
    return is_single_day and not (entry.description.title or entry.following)


def _apply_period(timing: Timing, period: Timing) -> Timing:
    if not isinstance(period.date, CalendarDate | NumericDate) or period.end_date:
        return merge_timings(timing, period)
    last_day = WeekdayDate(timing.weekdays[-1], base_date=period.date) if timing.weekdays else None
    return replace(timing, date=period.date, until_date=last_day)


def _takes_day_from(entry: Entry, day_entry: Entry) -> bool:
    if not entry.timing.has_day:
        return entry.timing.has_time
    # A date on one line, and its weekday at the start of the next.
    is_adjacent = entry.preceding is day_entry.following and not entry.preceding
    has_one_weekday = entry.timing.has_bare_weekdays and len(entry.timing.weekdays) == 1
    return is_adjacent and has_one_weekday and _is_untitled_date(day_entry)


def _is_untitled_date(entry: Entry) -> bool:
    return entry.timing.is_only_date and not entry.description.title


def _is_day_heading(entry: Entry, next_entry: Entry | None) -> bool:
    if next_entry is None or entry.timing.has_time:
        return False
    return entry.timing.has_day and _takes_day_from(next_entry, entry)


def _inherit_day(entry: Entry, day_entry: Entry, next_entry: Entry | None) -> None:
    days = [
        replace(day, start_time=None, end_time=None, duration_minutes=None, slot_codes=())
        for day in day_entry.timings
    ]
    pairs = islice(product(days, entry.timings), MAX_EVENT_COUNT)
    entry.timings = [merge_timings(timing, day) for day, timing in pairs]
    if day_entry.timing.has_time:
        return
    is_first = entry.preceding is day_entry.following
    is_last = next_entry is None or next_entry.timing.has_day
    if is_first and is_last and _is_one_event(day_entry, entry):
        entry.anchors = day_entry.anchors + entry.anchors
        entry.preceding = day_entry.preceding
    else:
        entry.day_heading = day_entry


def _is_one_event(day_entry: Entry, time_entry: Entry) -> bool:
    """Detect a date line with a time line under it, and a titled heading whose text has a time."""
    if day_entry.anchors[0].is_heading and day_entry.has_own_title:
        return not (time_entry.has_own_title and time_entry.anchors[0].starts_with_token)
    return not time_entry.preceding and not time_entry.description.title
