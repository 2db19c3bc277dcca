"""Reads a flyer or a message about one event, whose facts may be anywhere in the text."""

from functools import reduce
from itertools import combinations, filterfalse

from app.extraction.raw_schedule import RawEvent, RelativeDate
from app.extraction.rule_based.fields.cleaning import has_content
from app.extraction.rule_based.fields.labels import split_label
from app.extraction.rule_based.layouts.lines.entries import Entry, collect_entries
from app.extraction.rule_based.layouts.lines.events import build_events, is_announcement
from app.extraction.rule_based.layouts.lines.flyer_description import (
    describe_flyer,
    is_guessed_title,
)
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.segments.sentences import names_event
from app.extraction.rule_based.timing import Timing, have_conflict, merge_timings
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR

MAX_TIMED_SEGMENT_COUNT = 20
MAX_DETAIL_COUNT = 2
MIN_NOTICE_SENTENCE_LENGTH = 80

# A date or time beside these words is a detail of the event, not the event's own.
DETAIL_PATTERN = compile_pattern(r"""
    \b(?: r\.?s\.?v\.?p | doors | gates | refreshments | rain[ ]date )\b
    | \b(?:by|before|later[ ]than)[ ]\t | \t之?前
""")
# The same holds for these, except in a list, where "Registration opens" is an event.
BOOKING_PATTERN = compile_pattern(r"""
    \b(?: regist\w+ | sign[ -]?up | deadline | refunds? | early[ -]bird | tickets? | check-?in
        | (?:office|opening|business)[ ]hours )\b
    | [报報]名 | 截止 | 签到 | 入场
""")


def parse_flyer(segments: list[Segment]) -> list[RawEvent] | None:
    """Return None if `segments` describe more than one event."""
    if sum(bool(segment.timings) for segment in segments) > MAX_TIMED_SEGMENT_COUNT:
        return None
    main_entries = _select_main_entries(collect_entries(segments))
    if not main_entries or not _describe_one_event(main_entries):
        return None
    main_entries.sort(key=_rank_entry, reverse=True)
    combined = reduce(merge_timings, (entry.timing for entry in main_entries))
    timings = [merge_timings(timing, combined) for timing in main_entries[0].timings]

    anchors = [anchor for entry in main_entries for anchor in entry.anchors]
    description = describe_flyer(segments, anchors)
    if not _is_event(main_entries[0], combined, description.title):
        return []
    is_doubtful = is_guessed_title(description.title, segments)
    return build_events(timings, description, anchors, is_doubtful=is_doubtful)


def _select_main_entries(entries: list[Entry]) -> list[Entry]:
    """Leave out deadlines and door times, unless no other entry gives a day or a time."""
    entries = _remove_letter_date(entries)
    if headline_entries := _find_headline_entries(entries):
        return headline_entries
    is_list = _is_list(entries)
    main_entries = [entry for entry in entries if not _is_secondary(entry, is_list)]
    if not any(entry.timing.has_day for entry in main_entries):
        main_entries += [entry for entry in entries if entry.timing.has_day]
    if not any(entry.timing.has_time for entry in main_entries):
        main_entries += [entry for entry in entries if not entry.timing.has_day]
    return _remove_mentioned_dates(main_entries)


def _remove_mentioned_dates(entries: list[Entry]) -> list[Entry]:
    """After the day and time of an event, a sentence with only a day must name another event."""
    if not (entries and entries[0].timing.has_day and entries[0].timing.has_time):
        return entries
    return [
        entry
        for entry in entries
        if entry.timing.has_time or not entry.is_prose or names_event(entry.description.title or "")
    ]


def _remove_letter_date(entries: list[Entry]) -> list[Entry]:
    """A date that stands alone above or below a notice is the date on which it was written."""
    other_entries = [entry for entry in entries if not _is_bare_date(entry, entries[-1])]
    has_one_bare_date = len(other_entries) == len(entries) - 1
    return other_entries if has_one_bare_date and any(map(_dates_event, other_entries)) else entries


def _dates_event(entry: Entry) -> bool:
    is_notice = entry.is_prose and len(entry.anchors[0].line.text) >= MIN_NOTICE_SENTENCE_LENGTH
    return entry.timing.date is not None and (entry.timing.has_time or is_notice)


def _find_headline_entries(entries: list[Entry]) -> list[Entry]:
    """A date and a time without words of their own belong to the title, and outrank the rest."""
    headline_entries = list(filter(_is_untitled_line, entries))
    other_entries = list(filterfalse(_is_untitled_line, entries))
    if _has_further_events(other_entries):
        return []
    is_labelled = any(entry.anchors[0].role for entry in headline_entries)
    if is_labelled and not any(entry.timing.has_day for entry in headline_entries):
        headline_entries += [entry for entry in other_entries if entry.timing.date]
    has_date = any(entry.timing.date for entry in headline_entries)
    has_time = any(entry.timing.has_time for entry in headline_entries)
    return headline_entries if has_date and has_time else []


def _is_untitled_line(entry: Entry) -> bool:
    return not (entry.is_prose or entry.has_own_title)


def _has_further_events(entries: list[Entry]) -> bool:
    """Return whether the entries beside a headline are events or a programme, and not details."""
    listed_timings = [
        entry.timing for entry in entries if not (entry.is_prose or _is_slogan(entry))
    ]
    return (
        any(entry.timing.date and entry.timing.has_time for entry in entries)
        or len(listed_timings) > MAX_DETAIL_COUNT
        or sum(timing.end_time is not None for timing in listed_timings) > 1
    )


def _is_slogan(entry: Entry) -> bool:
    """Detect "Plant Today, Harvest Tomorrow": a relative day with no time and no event noun."""
    is_relative_day = isinstance(entry.timing.date, RelativeDate) and entry.timing.is_only_date
    is_on_page = entry.anchors[0].line.box is not None
    return is_relative_day and is_on_page and not names_event(entry.description.title or "")


def _is_list(entries: list[Entry]) -> bool:
    """Return whether every entry, other than a day heading in typed text, is a titled line."""
    has_day_heading = len(entries) > 2 and not (
        entries[0].timing.has_time or entries[0].anchors[0].line.box
    )
    items = entries[1:] if has_day_heading else entries
    has_one_size = len({entry.anchors[0].is_heading for entry in items}) == 1
    return has_one_size and all(entry.has_own_title and not entry.is_prose for entry in items)


def _is_secondary(entry: Entry, is_list: bool) -> bool:
    timing, text = entry.timing, entry.anchors[0].remainder
    if (
        entry.is_prose
        and not timing.has_time
        and not is_announcement(timing, entry.description.title)
    ):
        return True
    if timing.has_day and timing.has_time:
        # In "Friday 7pm, tickets $5" the words after the time do not qualify it.
        text = text[: text.rfind(FIELD_SEPARATOR) + len("\t之前")]
    return bool(DETAIL_PATTERN.search(text) or (not is_list and BOOKING_PATTERN.search(text)))


def _is_bare_date(entry: Entry, last_entry: Entry) -> bool:
    """A date in large text is a heading, unless it is the last line."""
    anchor = entry.anchors[0]
    _, text = split_label(anchor.remainder)
    is_last_line = entry is last_entry and not entry.following
    is_heading = anchor.is_heading and not is_last_line
    return entry.timing.is_only_date and not is_heading and not has_content(text)


def _describe_one_event(entries: list[Entry]) -> bool:
    if any(map(_is_timetable_entry, entries)):
        return False
    return not any(_are_different_events(*pair) for pair in combinations(entries, 2))


def _is_timetable_entry(entry: Entry) -> bool:
    return entry.timing.has_bare_weekdays and (len(entry.timings) > 1 or bool(entry.course_title))


def _are_different_events(first: Entry, second: Entry) -> bool:
    if have_conflict(first.timing, second.timing):
        return True
    are_titled = first.has_own_title and second.has_own_title
    if not are_titled or first.description.title == second.description.title:
        return False
    if first.timing.date and second.timing.date:
        # A sentence may restate the date under another name.
        return not (first.is_prose or second.is_prose)
    have_times = first.timing.has_time and second.timing.has_time
    return have_times or (first.timing.has_day and second.timing.has_day)


def _rank_entry(entry: Entry) -> tuple[int, ...]:
    timing = entry.timing
    return len(entry.timings), timing.has_printed_date, bool(timing.end_time), timing.has_day


def _is_event(main_entry: Entry, timing: Timing, title: str | None) -> bool:
    is_whole_source = not main_entry.preceding and not main_entry.following
    if is_whole_source and main_entry.has_own_title and not main_entry.is_prose:
        return timing.has_day or timing.has_time
    return is_announcement(timing, title)
