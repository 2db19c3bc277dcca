"""Collects the segments that state one event's timing, with the text around them."""

from dataclasses import dataclass, field, replace

from app.extraction.raw_schedule import WeekdayDate
from app.extraction.rule_based.description import Description, merge_descriptions
from app.extraction.rule_based.fields.event_words import has_event_noun, is_course_heading
from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.timing import Timing, have_conflict, merge_timings, starts_during
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR

MAX_ANCHOR_COUNT = 8

ARRIVAL_PATTERN = compile_pattern(r"arriv(?:e|al)(?:[ ]time)?|doors(?:[ ]open)?")
SERIES_START_PATTERN = compile_pattern(r"start|begin|from|[自从]")


@dataclass
class Entry:
    """`anchors` are the segments with tokens.

    `following` is the text up to the next entry, and is the same list as that entry's `preceding`.
    """

    anchors: list[Segment]
    timings: list[Timing]
    preceding: list[Segment]
    section_heading: Segment | None
    course_title: str | None
    following: list[Segment] = field(default_factory=list)
    day_heading: "Entry | None" = None

    @property
    def timing(self) -> Timing:
        return self.timings[0]

    @property
    def is_prose(self) -> bool:
        return self.anchors[0].is_prose

    @property
    def is_week_heading(self) -> bool:
        return self.anchors[0].is_week_heading

    @property
    def has_own_title(self) -> bool:
        return any(anchor.has_own_title for anchor in self.anchors)

    @property
    def description(self) -> Description:
        return merge_descriptions(anchor.description for anchor in self.anchors)


def collect_entries(segments: list[Segment]) -> list[Entry]:
    entries: list[Entry] = []
    gap: list[Segment] = []
    section_heading = course_title = None
    for segment in segments:
        timings = _extend_timings(entries[-1], segment) if entries and segment.timings else None
        if timings:
            entries[-1].anchors.append(segment)
            entries[-1].timings = timings
        elif _starts_entry(segment, entries[-1] if entries else None):
            if gap and _heads_paragraph(gap[-1], segment):
                section_heading = gap[-1]
            entries.append(Entry([segment], segment.timings, gap, section_heading, course_title))
            gap = entries[-1].following
        else:
            gap.append(segment)
            section_heading = segment if segment.starts_section else section_heading
            course_title = segment.title if is_course_heading(segment.line.text) else course_title
    return entries


def _starts_entry(segment: Segment, previous_entry: Entry | None) -> bool:
    timing = segment.timing
    if timing.has_time:
        return not (previous_entry and _is_arrival_time(previous_entry, segment))
    return bool(timing.has_day or timing.until_date or timing.week_numbers or timing.week_parity)


def _heads_paragraph(segment: Segment, next_segment: Segment) -> bool:
    return (
        segment.line.starts_paragraph
        and segment.is_title_line
        and not next_segment.line.starts_paragraph
    )


def _extend_timings(entry: Entry, segment: Segment) -> list[Timing] | None:
    """Return the timings of `entry` extended by `segment`, or None if it starts another entry."""
    if len(entry.anchors) >= MAX_ANCHOR_COUNT:
        return None
    if _is_end(entry, segment):
        return [_add_end(timing, segment.timing) for timing in entry.timings]
    if _is_restatement(entry, segment) or _is_remark(entry, segment):
        return [merge_timings(timing, segment.timing) for timing in entry.timings]
    if segment.has_own_title:
        return None
    if _is_further_occurrence(entry, segment):
        return entry.timings + segment.timings
    if not _is_completion(entry, segment):
        return None
    if len(entry.timings) == 1:
        return [merge_timings(entry.timing, addition) for addition in segment.timings]
    return [merge_timings(timing, segment.timing) for timing in entry.timings]


def _is_end(entry: Entry, segment: Segment) -> bool:
    """Detect an "End:" label, and an end time printed directly under its start time."""
    if segment.role is Role.END:
        has_start = any(anchor.role in (Role.START, Role.WHEN) for anchor in entry.anchors)
        return has_start or not segment.timing.date
    if entry.following or len(entry.anchors) > 1 or segment.has_own_title:
        return False
    ends_with_time = entry.anchors[0].remainder.endswith(FIELD_SEPARATOR)
    return ends_with_time and _is_single_time(entry.timing) and _is_single_time(segment.timing)


def _is_single_time(timing: Timing) -> bool:
    return bool(timing.start_time) and not (timing.end_time or timing.has_day)


def _add_end(timing: Timing, end: Timing) -> Timing:
    end_weekday = WeekdayDate(end.weekdays[0]) if end.weekdays and timing.date else None
    end_date = end.date or end_weekday or timing.end_date
    return replace(timing, end_date=end_date, end_time=end.start_time or timing.end_time)


def _is_restatement(entry: Entry, segment: Segment) -> bool:
    """Detect a "When:" line that repeats the date of the sentence before it."""
    are_dated = entry.timing.has_printed_date and segment.timing.has_printed_date
    is_untitled_line = entry.is_prose and are_dated and not segment.title
    return is_untitled_line and not have_conflict(entry.timing, segment.timing)


def _is_remark(entry: Entry, segment: Segment) -> bool:
    """Detect a sentence that adds a time but no event: "We will be there from 7pm"."""
    if not segment.is_prose or segment.timing.has_day:
        return False
    if has_event_noun(segment.title or ""):
        return entry.is_prose and starts_during(segment.timing, entry.timing)
    return entry.is_prose or entry.timing.has_time


def _is_arrival_time(entry: Entry, segment: Segment) -> bool:
    is_card = entry.timing.has_time and not entry.has_own_title
    return (
        is_card
        and not segment.timing.has_day
        and bool(ARRIVAL_PATTERN.fullmatch(segment.title or ""))
    )


def _is_further_occurrence(entry: Entry, segment: Segment) -> bool:
    """Detect "Wed 7pm" directly under "Mon 6pm", but not a "When:" line under a sentence."""
    if entry.is_prose and segment.role is Role.WHEN:
        return False
    are_complete = all(
        timing.has_day and timing.has_time for timing in (entry.timing, segment.timing)
    )
    return are_complete and not entry.following and segment.description == Description()


def _is_completion(entry: Entry, segment: Segment) -> bool:
    """Detect a line with a part that `entry` lacks. `apply_day_headings` joins days to times."""
    timing, addition = entry.timing, segment.timing
    if addition.has_time:
        is_period_time = bool(timing.slot_codes) and not addition.slot_codes
        is_start_time = segment.role is Role.START or is_period_time
        return is_start_time and not timing.start_time and not addition.has_day
    if not addition.has_day:
        # A single week number heads the entries below it.
        return len(addition.week_numbers) != 1
    if not timing.has_day:
        return not entry.following and not entry.has_own_title and not timing.week_numbers
    if timing.has_time:
        is_series_bound = addition.end_date or SERIES_START_PATTERN.match(segment.line.text)
        return bool(is_series_bound) and not timing.date and not addition.weekdays
    is_complementary = bool(timing.date) != bool(addition.date)
    is_range = timing.end_date or addition.end_date or entry.is_week_heading
    return is_complementary and not is_range and not entry.following
