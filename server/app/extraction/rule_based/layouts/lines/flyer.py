"""Reads a flyer or a message about one event, whose facts may be anywhere in the text."""

from functools import reduce

from app.extraction.raw_schedule import RawEvent
from app.extraction.rule_based.layouts.lines.entries import Entry, collect_entries
from app.extraction.rule_based.layouts.lines.events import build_events, is_announcement
from app.extraction.rule_based.layouts.lines.flyer_description import describe_flyer
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.timing import Timing, get_day_numbers, merge_timings
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR

MIN_NOTICE_SENTENCE_LENGTH = 80

# A date or time beside these words is a detail of the event, not the event's own.
DETAIL_PATTERN = compile_pattern(r"""
    \b(?: r\.?s\.?v\.?p | doors | gates | refreshments | (?:office|opening|business)[ ]hours )\b
    | \b(?:by|before)[ ]\t | \t之?前
""")
# The same holds for these, except in a list, where "Registration opens" is an event.
BOOKING_PATTERN = compile_pattern(r"""
    \b(?: regist\w+ | sign[ -]?up | deadline | refunds? | early[ -]bird | tickets? | check-?in )\b
    | 报名 | 截止 | 签到 | 入场
""")


def parse_flyer(segments: list[Segment]) -> list[RawEvent] | None:
    """Return None if `segments` describe more than one event."""
    entries = _remove_letter_date(collect_entries(segments))
    main_entries = _select_main_entries(entries)
    if not main_entries or not _describe_one_event(main_entries):
        return None
    main_entries.sort(key=_rank_entry, reverse=True)
    combined = reduce(merge_timings, (entry.timing for entry in main_entries))
    timings = [merge_timings(timing, combined) for timing in main_entries[0].timings]

    anchors = [anchor for entry in main_entries for anchor in entry.anchors]
    description = describe_flyer(segments, anchors)
    if not _is_event(main_entries[0], combined, description.title):
        return []
    return build_events(timings, description, anchors)


def _remove_letter_date(entries: list[Entry]) -> list[Entry]:
    """A date that stands alone above or below a notice is the date on which it was written."""
    other_entries = [entry for entry in entries if not _is_bare_date(entry)]
    is_event_dated = any(
        entry.timing.date and (entry.timing.has_time or _is_notice_text(entry))
        for entry in other_entries
    )
    return other_entries if is_event_dated and len(other_entries) == len(entries) - 1 else entries


def _is_notice_text(entry: Entry) -> bool:
    return entry.is_prose and len(entry.anchors[0].line.text) >= MIN_NOTICE_SENTENCE_LENGTH


def _select_main_entries(entries: list[Entry]) -> list[Entry]:
    """Leave out deadlines and door times, unless no other entry gives a day or a time."""
    is_list = _is_list(entries)
    main_entries = [entry for entry in entries if not _is_secondary(entry, is_list)]
    has_day = any(entry.timing.has_day for entry in main_entries)
    has_time = any(entry.timing.has_time for entry in main_entries)
    if not has_day:
        return entries
    if has_time:
        return main_entries
    return [
        entry for entry in entries if not (_is_secondary(entry, is_list) and entry.timing.has_day)
    ]


def _is_list(entries: list[Entry]) -> bool:
    """Return whether every entry, other than a day heading at the top, is a titled line."""
    items = entries[1:] if len(entries) > 2 and not entries[0].timing.has_time else entries
    return all(entry.has_own_title and not entry.is_prose for entry in items)


def _is_secondary(entry: Entry, is_list: bool) -> bool:
    timing, title, text = entry.timing, entry.description.title, entry.anchors[0].remainder
    if entry.is_prose and not timing.has_time and not is_announcement(timing, title):
        return True
    if timing.has_day and timing.has_time:
        # In "Friday 7pm, tickets $5" the words after the time do not qualify it.
        text = text[: text.rfind(FIELD_SEPARATOR) + len("\t之前")]
    return bool(DETAIL_PATTERN.search(text) or (not is_list and BOOKING_PATTERN.search(text)))


def _is_bare_date(entry: Entry) -> bool:
    is_only_date = entry.timing == Timing(date=entry.timing.date)
    is_emphasized = entry.anchors[0].role or entry.anchors[0].is_heading
    return is_only_date and not is_emphasized and not entry.description.title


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
