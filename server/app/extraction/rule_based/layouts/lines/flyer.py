"""Reads a flyer or a message about one event, whose facts may be anywhere in the text."""

from functools import reduce

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.description import Description
from app.extraction.rule_based.fields.event_words import has_event_noun
from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.layouts.lines.entries import Entry, collect_entries
from app.extraction.rule_based.layouts.lines.events import build_events, is_announcement
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.stated_values.title import find_display_title, find_opening_title
from app.extraction.rule_based.timing import Timing, get_day_numbers, merge_timings
from app.extraction.rule_based.tokens.rule import compile_pattern

# A date or time beside these words is a detail of the event, not the event's own.
SECONDARY_PATTERN = compile_pattern(r"""
    \b(?: r\.?s\.?v\.?p | regist\w+ | sign[ -]?up | deadline | refunds? | early[ -]bird | tickets?
        | reply | respond | confirm[ ]by | know[ ]by | doors | gates | arrive | check-?in | refreshments
        | by[ ]\t )(?![a-z])
    | 报名 | 截止 | 签到 | 入场 | \t之?前
""")
LEAD_IN_PATTERN = compile_pattern(r"""
    (?:(?:show|music|event)[ ])?(?:starts?|begins?) | show | kick-?off | doors(?:[ ]open)? | free | see[ ]you.*
""")


def parse_flyer(segments: list[Segment]) -> list[RawEvent] | None:
    """Return None if `segments` describe more than one event."""
    entries = collect_entries(segments)
    main_entries = _select_main_entries(entries)
    if not main_entries or not _describe_one_event(main_entries):
        return None
    main_entries.sort(key=_rank_entry, reverse=True)
    combined = reduce(merge_timings, (entry.timing for entry in main_entries))
    timings = [merge_timings(timing, combined) for timing in main_entries[0].timings]

    title = _find_title(main_entries, segments)
    if not _is_event(main_entries[0], combined, title):
        return []
    anchors = [anchor for entry in main_entries for anchor in entry.anchors]
    description = Description(
        title, _find_location(segments, title), _collect_notes(segments, anchors)
    )
    return build_events(timings, description, anchors)


def _select_main_entries(entries: list[Entry]) -> list[Entry]:
    """Leave out deadlines, door times and the date of writing, where others give the same facts."""
    main_entries = [entry for entry in entries if not _is_secondary(entry)]
    if any(entry.timing.has_day and entry.timing.has_time for entry in main_entries):
        main_entries = [entry for entry in main_entries if not _is_bare_date(entry)]
    has_day = any(entry.timing.has_day for entry in main_entries)
    has_time = any(entry.timing.has_time for entry in main_entries)
    if not has_day:
        return entries
    if has_time:
        return main_entries
    return [entry for entry in entries if not (_is_secondary(entry) and entry.timing.has_day)]


def _is_secondary(entry: Entry) -> bool:
    if entry.is_prose and not entry.timing.has_time:
        if not is_announcement(entry.timing, entry.description.title):
            return True
    return SECONDARY_PATTERN.search(entry.anchors[0].remainder) is not None


def _is_bare_date(entry: Entry) -> bool:
    is_only_date = entry.timing == Timing(date=entry.timing.date)
    return is_only_date and not entry.description.title


def _describe_one_event(entries: list[Entry]) -> bool:
    timings = [entry.timing for entry in entries]
    day_numbers = [numbers for timing in timings if (numbers := get_day_numbers(timing))]
    if day_numbers and not set.intersection(*day_numbers):
        return False
    start_times = {(time.hour, time.minute) for timing in timings if (time := timing.start_time)}
    weekdays = {timing.weekdays for timing in timings if timing.weekdays}
    titled_entries = [entry for entry in entries if entry.has_own_title]
    day_titles = {entry.description.title for entry in titled_entries if entry.timing.has_day}
    time_titles = {entry.description.title for entry in titled_entries if entry.timing.has_time}
    has_one_title = len(day_titles) <= 1 and len(time_titles) <= 1
    is_restated = len(day_numbers) > 1 and any(entry.is_prose for entry in entries)
    return len(start_times) <= 1 and len(weekdays) <= 1 and (has_one_title or is_restated)


def _rank_entry(entry: Entry) -> tuple[int, bool, bool, bool]:
    timing = entry.timing
    return len(entry.timings), bool(get_day_numbers(timing)), bool(timing.end_time), timing.has_day


def _is_event(main_entry: Entry, timing: Timing, title: str | None) -> bool:
    if main_entry.has_own_title and not main_entry.is_prose:
        is_whole_source = not main_entry.preceding and not main_entry.following
        if timing.has_time or (timing.has_day and is_whole_source):
            return True
    return is_announcement(timing, title)


def _find_title(entries: list[Entry], segments: list[Segment]) -> str | None:
    labelled_titles = [segment.title for segment in segments if segment.role is Role.TITLE]
    own_titles = [
        title
        for entry in entries
        if (title := entry.description.title)
        and entry.has_own_title
        and not LEAD_IN_PATTERN.fullmatch(title)
    ]
    is_complete_line = len(entries) == 1 and not entries[0].is_prose and not entries[0].following
    candidates = [
        *labelled_titles,
        *(own_titles if is_complete_line else []),
        find_display_title(segments),
        *filter(has_event_noun, own_titles),
        find_opening_title(segments),
        *(segment.title for segment in segments if has_event_noun(segment.title or "")),
        *(entry.description.title for entry in entries),
        *(segment.title for segment in segments if segment.is_title_line),
    ]
    return next(filter(None, candidates), None)


def _find_location(segments: list[Segment], title: str | None) -> str | None:
    """Prefer a labelled location, and then the first one from the date onwards."""
    first_index = next(index for index, segment in enumerate(segments) if segment.timings)
    labelled = [segment for segment in segments if segment.role is Role.LOCATION]
    for segment in [*labelled, *segments[first_index:], *reversed(segments[:first_index])]:
        location = segment.description.location
        if location and location not in (title or ""):
            return location
    return None


def _collect_notes(segments: list[Segment], anchors: list[Segment]) -> str | None:
    anchor_ids = {id(anchor) for anchor in anchors}
    notes = []
    for segment in segments:
        is_anchor = id(segment) in anchor_ids
        if is_anchor or segment.role in (Role.PERSON, Role.NOTE):
            notes.append(segment.description.notes)
        elif segment.timings and (segment.title or segment.is_prose):
            notes.append(segment.line.text)
    return "\n".join(filter(None, notes)) or None
