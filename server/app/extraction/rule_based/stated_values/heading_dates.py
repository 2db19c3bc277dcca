"""Applies what headings say of dates ("Fall 2025", "Day 2", "Evening") to the segments below."""

from dataclasses import dataclass, replace
from itertools import zip_longest

from app.extraction.raw_schedule import CalendarDate, NumericDate, RawDate, RelativeDate
from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.segments.half_days import apply_half_day_words
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER, parse_number
from app.extraction.rule_based.tokens.rule import compile_pattern

MAX_HEADING_LENGTH = 120
MAX_HEADING_WORD_COUNT = 5
MAX_WORD_LENGTH = 12
FIRST_AUTUMN_MONTH = 8

# "2025-26" names two years, and "Room 2017" or "Class of 2029" none.
YEAR_PATTERN = compile_pattern(
    r"(?<![\w/.:$\#–—-])(?<!\d[ ][-–][ ])20[1-4]\d(?!\d|[ ]?[-–—/~][ ]?\d|[a-z级届])"
)
UNRELATED_YEAR_PATTERN = compile_pattern(r"""
    © | \b(?:copyright|since|est|established|founded|class[ ]of|batch|room|hall|suite|box|edition)\b
""")
SEASON_PATTERN = compile_pattern(
    r"\b(?:(?P<first_half>spring|winter)|summer|fall|autumn|term|semester)\b"
)
HALF_DAY_HEADING_PATTERN = compile_pattern(
    r"\s*(?:(?:morning|afternoon|evening)(?:[ ]session)?|[上下]午|晚上)[:：]?"
)
DAY_NUMBER_PATTERN = compile_pattern(rf"(?:day[ ]?|第(?=.天))(?P<number>{SMALL_NUMBER})")


@dataclass
class HeadingDates:
    """The values in force at the current position. One instance reads one document, in order."""

    month: int | None = None
    year: int | None = None
    is_first_half_year: bool = False
    half_day_heading: str = ""
    first_date: CalendarDate | NumericDate | None = None

    def complete_segments(self, segments: list[Segment]) -> list[Segment]:
        completed_segments: list[Segment] = []
        for segment, next_segment in zip_longest(segments, segments[1:]):
            self._read_heading(segment)
            if segment.timing.date:
                segment = self._complete_dates(segment)
            elif not segment.timing.has_day and not (next_segment and next_segment.timing.has_day):
                segment = self._convert_day_number(segment, completed_segments[-1:])
            completed_segments.append(self._apply_half_day(segment))
        return completed_segments

    def _read_heading(self, segment: Segment) -> None:
        year = _read_year(segment)
        month = None if segment.timings else segment.month
        if (month or year) and _heads_section(segment):
            season = SEASON_PATTERN.search(segment.line.text)
            self.month = month.month if month else None
            self.year = year
            self.is_first_half_year = bool(season and season["first_half"])

    def _apply_half_day(self, segment: Segment) -> Segment:
        heading = HALF_DAY_HEADING_PATTERN.fullmatch(segment.remainder)
        if heading or segment.timing.has_day:
            self.half_day_heading = heading[0] if heading else ""
        if not self.half_day_heading:
            return segment
        return replace(
            segment, timings=apply_half_day_words(segment.timings, self.half_day_heading)
        )

    def _complete_dates(self, segment: Segment) -> Segment:
        if self.month or self.year:
            timings = [
                replace(item, date=self._complete_date(item.date)) for item in segment.timings
            ]
            segment = replace(segment, timings=timings)
        if self.first_date is None and isinstance(segment.timing.date, CalendarDate | NumericDate):
            self.first_date = segment.timing.date
        return segment

    def _complete_date(self, date: RawDate | None) -> RawDate | None:
        """Give the year to the first date only: the normalizer carries it on, across New Year."""
        if not isinstance(date, CalendarDate):
            return date
        month = date.month or self.month
        # "Spring 2027" may open with a registration date in November 2026.
        if month is None or (self.is_first_half_year and month >= FIRST_AUTUMN_MONTH):
            return replace(date, month=month)
        year, self.year = date.year or self.year, None
        return replace(date, month=month, year=year)

    def _convert_day_number(self, segment: Segment, previous_segments: list[Segment]) -> Segment:
        match = DAY_NUMBER_PATTERN.match(segment.line.text)
        if match is None or self.first_date is None:
            return segment
        if any(_is_single_day(previous) for previous in previous_segments):
            return segment
        date = RelativeDate(parse_number(match["number"]) - 1, self.first_date)
        return replace(segment, timings=[replace(segment.timing, date=date)])


def find_year(segments: list[Segment]) -> int | None:
    """Return the year of the source, if its title and headings name exactly one."""
    years = {
        year
        for index, segment in enumerate(segments)
        if (year := _read_year(segment)) and (index == 0 or _heads_section(segment))
    }
    return years.pop() if len(years) == 1 else None


def _is_single_day(segment: Segment) -> bool:
    return segment.timing.has_day and not (segment.timing.has_time or segment.timing.end_date)


def _heads_section(segment: Segment) -> bool:
    """Body text may also name a month or a season, in a citation or a biography."""
    if segment.is_heading:
        return True
    if segment.month:
        return len(segment.remainder.split()) <= 1 and len(segment.remainder) <= MAX_WORD_LENGTH
    is_short = len(segment.remainder.split()) <= MAX_HEADING_WORD_COUNT
    return is_short and SEASON_PATTERN.search(segment.remainder) is not None


def _read_year(segment: Segment) -> int | None:
    text = segment.line.text
    if segment.timing.date or segment.is_prose or segment.role not in (None, Role.TITLE, Role.WHEN):
        return None
    match = YEAR_PATTERN.search(text) if len(text) <= MAX_HEADING_LENGTH else None
    return int(match[0]) if match and not UNRELATED_YEAR_PATTERN.search(text) else None
