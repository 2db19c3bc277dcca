"""Decides whether the bare weekdays of a list repeat every week or name days of one week."""

from dataclasses import replace
from itertools import takewhile

from app.extraction.raw_schedule import WeekdayDate
from app.extraction.rule_based.fields.event_words import COURSE_CODE
from app.extraction.rule_based.layouts.lines.entries import Entry
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.rule import compile_pattern

NAMED_WEEK_PATTERN = compile_pattern(r"\bthis[ ]week\b|[本这]周|(?P<next>\bnext[ ]week\b|下周)")
TIMETABLE_WORD_PATTERN = compile_pattern(rf"""
    \b(?: timetable | weekly | term | semester | class | lecture | lesson | tutorial | lab\b
    | practice
        | training | math | physics | chem | biology | english | history | {COURSE_CODE} )
    | 课
""")
SINGLE_OCCASION_PATTERN = compile_pattern(r"""
    \b(?:agenda|conference|festival|hackathon|itinerary|retreat|summit|tournament|trip|weekend
        |shifts|rota|roster)\b | 日程 | 议程 | 行程 | 排班
""")


def apply_weekday_scope(entries: list[Entry], segments: list[Segment]) -> None:
    """Update `entries` in place. A weekday of neither kind means its next occurrence."""
    heading_text = "\n".join(segment.line.text for segment in takewhile(_has_no_day, segments))
    heading_week = NAMED_WEEK_PATTERN.search(heading_text)
    weekday_entries = [entry for entry in entries if entry.timing.has_bare_weekdays]
    is_timetable = _is_timetable(weekday_entries, heading_text)
    for entry in weekday_entries:
        named_week = NAMED_WEEK_PATTERN.search(entry.anchors[0].remainder) or heading_week
        if named_week and not entry.timing.is_recurring:
            entry.timings = _assign_week(entry.timings, week_offset=1 if named_week["next"] else 0)
        elif is_timetable and not entry.is_prose:
            entry.timings = [replace(timing, is_recurring=True) for timing in entry.timings]


def _is_timetable(entries: list[Entry], heading_text: str) -> bool:
    if SINGLE_OCCASION_PATTERN.search(heading_text):
        return False
    return bool(TIMETABLE_WORD_PATTERN.search(heading_text)) or any(map(_resembles_class, entries))


def _resembles_class(entry: Entry) -> bool:
    if entry.timing.end_time or entry.day_heading or entry.course_title:
        return True
    return TIMETABLE_WORD_PATTERN.search(entry.anchors[0].remainder) is not None


def _has_no_day(segment: Segment) -> bool:
    return not segment.timing.has_day


def _assign_week(timings: list[Timing], week_offset: int) -> list[Timing]:
    return [
        replace(timing, date=WeekdayDate(weekday, week_offset), weekdays=())
        for timing in timings
        for weekday in timing.weekdays
    ]
