"""Times a block by its position on the hour axis, unless it prints its own time."""

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.layouts.week_view.blocks import Block
from app.extraction.rule_based.layouts.week_view.hour_axis import (
    HALF_DAY_MINUTES,
    HourAxis,
    convert_to_minutes,
)
from app.extraction.rule_based.readers.geometry.text_rows import join_words
from app.extraction.rule_based.tokens.clock import MINUTES_PER_HOUR, NOON_HOUR
from app.extraction.rule_based.tokens.token_types import TimeToken
from app.extraction.rule_based.tokens.tokenizer import tokenize

ROUNDING_MINUTES = 5
QUARTER_HOUR_MINUTES = 15

# Calendars draw a block slightly shorter than its duration, to leave a gap before the next.
QUARTER_HOUR_TOLERANCE_MINUTES = 3.5
END_GAP_MINUTES = 1


def find_printed_time(block: Block) -> TimeToken | None:
    """Return the first time in `join_words(block.words)`. A range may wrap across lines."""
    tokens = tokenize(join_words(block.words).replace("\n", " "))
    return next((token for token in tokens if isinstance(token, TimeToken)), None)


def compute_block_minutes(block: Block, axis: HourAxis) -> list[int]:
    """Return the start and, where it is known, the end, in minutes after midnight."""
    start = _round_minutes(axis.convert_position(block.box.top))
    end = _round_minutes(axis.convert_position(block.box.bottom) + END_GAP_MINUTES)
    if printed_time := find_printed_time(block):
        start = _resolve_half_day(printed_time.start_time, start)
        if printed_time.end_time:
            return [start, _resolve_half_day(printed_time.end_time, end)]
    return [start, end] if block.frame and end > start else [start]


def format_time_range(minute_values: list[int]) -> str:
    """Format with am and pm, which the token grammar reads without ambiguity."""
    texts = []
    for minutes in minute_values:
        half_day_index, half_day_minutes = divmod(minutes, HALF_DAY_MINUTES)
        hour, minute = divmod(half_day_minutes, MINUTES_PER_HOUR)
        texts.append(f"{hour or NOON_HOUR}:{minute:02}{'pm' if half_day_index % 2 else 'am'}")
    return "-".join(texts)


def _round_minutes(minutes: float) -> int:
    quarter_hour = round(minutes / QUARTER_HOUR_MINUTES) * QUARTER_HOUR_MINUTES
    if abs(minutes - quarter_hour) <= QUARTER_HOUR_TOLERANCE_MINUTES:
        return quarter_hour
    return round(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES


def _resolve_half_day(time: RawTime, axis_minutes: int) -> int:
    """Choose am or pm for a printed `time` by the block's position."""
    minutes = convert_to_minutes(time)
    return minutes + round((axis_minutes - minutes) / HALF_DAY_MINUTES) * HALF_DAY_MINUTES
