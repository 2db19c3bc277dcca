"""Reads a cell whose header names its field, which gives a meaning to "9-5", "8.27" and "TR"."""

import re
from dataclasses import replace

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.layouts.lines.events import MIN_CONFIDENCE
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.fields import Field
from app.extraction.rule_based.segments.token_groups import collect_group_timings, group_tokens
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing
from app.extraction.rule_based.tokens.named_dates import DAY_NUMBER, ORDINAL_SUFFIX
from app.extraction.rule_based.tokens.rule import RANGE_SEPARATOR, compile_pattern
from app.extraction.rule_based.tokens.term_units import parse_week_numbers
from app.extraction.rule_based.tokens.token_types import TimeToken
from app.extraction.rule_based.tokens.weekdays import parse_day_code

_DAY_SUFFIX = rf"(?:{ORDINAL_SUFFIX}|[日号])?"
_DAY_NUMBERS_PATTERN = compile_pattern(
    rf"({DAY_NUMBER}){_DAY_SUFFIX}(?:{RANGE_SEPARATOR}({DAY_NUMBER}){_DAY_SUFFIX})?"
)
_DATE_SEPARATOR_PATTERN = re.compile(r"(?<=\d)\.(?=\d)|(?<=^\d\d)-(?=\d\d$)")
# A line break, with or without a dash that is rotated like the range.
_VERTICAL_RANGE_PATTERN = re.compile(r" (?:[|｜│︱丨] )?")
_UNPADDED_TIME_PATTERN = re.compile(r"^(?=[6-9][0-5][05]\b)")
_CLOCK_DIGITS_PATTERN = re.compile(r"^\W*\d+[:.]\d|^[-–~] ?\d|\d ?[-–~]$")
_BARE_MINUTES_PATTERN = re.compile(r"(?<=\d\d) ?[m'’]?$")


def read_field_timing(cell: MatrixCell, field: Field) -> Timing:
    return read_field_timings(cell, field)[0]


def read_field_timings(cell: MatrixCell, field: Field) -> list[Timing]:
    """Return one timing, or several for a cell such as "Mon 9:00, Wed 14:00"."""
    timing = cell.timing
    if not cell.text:
        return [timing]
    if field is Field.DATE and timing.date is None and (date_timing := _read_bare_date(cell)):
        return [date_timing]
    if field is Field.WEEKS and not timing.has_day and not timing.week_parity:
        return [Timing(week_numbers=parse_week_numbers(cell.label))]
    if field is Field.DURATION:
        return [Timing(duration_minutes=_read_as(cell, format_duration(cell)).duration_minutes)]
    if cell.tokens:
        return _split_timings(cell)
    return [_read_bare_value(cell, field)]


def read_day_number(cell: MatrixCell) -> int | None:
    match = _DAY_NUMBERS_PATTERN.fullmatch(cell.label)
    return int(match[1]) if match and not match[2] else None


def is_day_number_or_range(cell: MatrixCell) -> bool:
    return _DAY_NUMBERS_PATTERN.fullmatch(cell.label) is not None


def is_illegible_timing(cell: MatrixCell) -> bool:
    """Detect a poorly recognized cell, or the digits of a second time that was not read."""
    has_unread_digits = cell.timing.start_time and _CLOCK_DIGITS_PATTERN.search(cell.remainder)
    return cell.confidence < MIN_CONFIDENCE or bool(has_unread_digits)


def format_duration(cell: MatrixCell) -> str:
    """Rewrite "1h 30m", "1:30" or "90" as a statement of a duration that the grammar reads."""
    return f"Duration: {_BARE_MINUTES_PATTERN.sub(' min', cell.label, 1).replace(':', 'h ')}"


def read_header_time_zone(header: MatrixCell) -> str | None:
    """Read the zone of "Time (ET)", or of a header that is only "ET"."""
    return header.timing.time_zone or _read_as(header, f"time {header.label}").time_zone


def _read_bare_date(cell: MatrixCell) -> Timing | None:
    slashed_timing = _read_as(cell, _DATE_SEPARATOR_PATTERN.sub("/", cell.label))
    if slashed_timing.date is not None:
        return slashed_timing
    if match := _DAY_NUMBERS_PATTERN.fullmatch(cell.label):
        end_date = CalendarDate(int(match[2])) if match[2] else None
        return Timing(date=CalendarDate(int(match[1])), end_date=end_date)
    return None


def _read_bare_value(cell: MatrixCell, field: Field) -> Timing:
    """Give the grammar the cue word that the header stands for."""
    match field:
        case Field.TIME | Field.START | Field.END:
            return _read_as(cell, f"at {_UNPADDED_TIME_PATTERN.sub('0', cell.label)}")
        case Field.PERIOD:
            return _read_as(cell, f"第{cell.label}节")
        case Field.WEEKDAY | Field.DATE if weekdays := parse_day_code(cell.label):
            return Timing(weekdays=weekdays)
        case Field.WEEKDAY:
            return _read_as(cell, f"星期{cell.label}")
    return EMPTY_TIMING


def _read_as(cell: MatrixCell, text: str) -> Timing:
    return cell.analyzer.analyze_label(text).timing


def _split_timings(cell: MatrixCell) -> list[Timing]:
    """Two times on consecutive lines are a range, and "9am ET / 6am PT" is one time."""
    if len(cell.tokens) == 1:
        return [cell.timing]
    match [token for token in cell.tokens if isinstance(token, TimeToken)]:
        case [TimeToken(end_time=None) as start, TimeToken(end_time=None) as end]:
            if _VERTICAL_RANGE_PATTERN.fullmatch(cell.label, start.end, end.start):
                return [replace(cell.timing, end_time=end.start_time)]
    if cell.timing.time_zone:
        return [cell.timing]
    return collect_group_timings(cell.label, group_tokens(cell.label, cell.tokens)) or [cell.timing]
