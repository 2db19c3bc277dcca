"""Reads the row labels of a grid as times, class periods or weeks."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise

from app.extraction.raw_schedule import RawTime
from app.extraction.rule_based.layouts.tables.day_sections import DaySection
from app.extraction.rule_based.layouts.tables.field_values import (
    add_minutes,
    convert_to_minutes,
    read_field_timing,
)
from app.extraction.rule_based.layouts.tables.fields import Field, classify_header
from app.extraction.rule_based.layouts.tables.matrix import MatrixCell, Row, list_filled_cells
from app.extraction.rule_based.timing import Timing, merge_timings
from app.extraction.rule_based.tokens.clock import NOON_HOUR
from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER, parse_number_list
from app.extraction.rule_based.tokens.rule import compile_pattern

_MIN_FIRST_HOUR = 6
_MAX_SLOT_MINUTES = 120
_ROMAN_NUMERALS = ("I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X")
_FIRST_NUMBER_PATTERN = re.compile(r"\d{1,4}")
_PERIOD_LABEL_PATTERN = compile_pattern(rf"""
    (?:(?:p|pd|per|lesson|block|hour|slot)\.?[ ]?)?
    (?P<numbers>{SMALL_NUMBER}(?:[ ]?[-–~,、][ ]?{SMALL_NUMBER}){{0,3}}) (?:st|nd|rd|th)?
""")
_DAY_PART_PATTERN = compile_pattern(r"morning|forenoon|afternoon|evening|[ap]\.?m\.?|[上下]午|晚上")


@dataclass(frozen=True)
class Slot:
    """Consecutive rows under one label. `name` is the label's text other than its timing."""

    timing: Timing
    name: str
    rows: list[Row]


def read_slots(section: DaySection) -> list[Slot]:
    label_rows = [section.select_labels(row) for row in section.rows]
    fields = [
        _choose_label_field(header, [labels[index] for labels in label_rows])
        for index, header in enumerate(section.label_headers)
    ]
    slots: list[Slot] = []
    previous_labels: Row = ()
    for row, labels in zip(section.rows, label_rows, strict=True):
        new_labels = [cell for cell in list_filled_cells(labels) if cell not in previous_labels]
        if slots and labels and all(map(_is_attribute_label, new_labels)):
            slots[-1].rows.append(row)
        else:
            slots.append(_read_slot(row, labels, fields))
        previous_labels = labels

    if not any(slot.timing.has_time for slot in slots):
        return [_read_day_part(slot) for slot in slots]
    timings = _fill_end_times(order_times([slot.timing for slot in slots]))
    return [replace(slot, timing=timing) for slot, timing in zip(slots, timings, strict=True)]


def order_times(timings: list[Timing]) -> list[Timing]:
    """Settle am and pm along an axis that ascends: 8:00 after 6:00 pm is 20:00."""
    ordered_timings = []
    previous_start = None
    for timing in timings:
        start = timing.start_time
        if start and previous_start:
            is_afternoon = start.hour < NOON_HOUR <= previous_start.hour <= start.hour + NOON_HOUR
            timing = replace(
                timing,
                start_time=_settle_time(start, previous_start, is_afternoon),
                end_time=_settle_time(timing.end_time, previous_start, is_afternoon),
            )
        previous_start = timing.start_time or previous_start
        ordered_timings.append(timing)
    return ordered_timings


def _settle_time(time: RawTime | None, previous: RawTime, is_afternoon: bool) -> RawTime | None:
    if time is None:
        return None
    hour = time.hour + NOON_HOUR if is_afternoon and time.hour < NOON_HOUR else time.hour
    return RawTime(hour, time.minute, is_ambiguous=time.is_ambiguous and previous.is_ambiguous)


def _is_attribute_label(cell: MatrixCell) -> bool:
    """Detect the label of a row that holds the rooms or teachers of the row above."""
    return classify_header(cell.label) in (Field.LOCATION, Field.PERSON)


def _choose_label_field(header: MatrixCell, labels: Row) -> Field:
    """Decide what bare numbers in a label column count: weeks, hours or class periods."""
    field = classify_header(header.label)
    if field is Field.WEEKS:
        return field
    first_number = next(filter(None, (_FIRST_NUMBER_PATTERN.match(c.text) for c in labels)), None)
    return Field.TIME if first_number and int(first_number[0]) >= _MIN_FIRST_HOUR else Field.UNKNOWN


def _read_slot(row: Row, labels: Row, fields: list[Field]) -> Slot:
    timing = Timing()
    names = []
    for cell, field in dict(zip(labels, fields, strict=True)).items():
        cell_timing = read_field_timing(cell, field)
        if timing.start_time and cell_timing.start_time and not timing.end_time:
            timing = replace(timing, end_time=cell_timing.start_time)
        timing = merge_timings(timing, cell_timing)
        if cell_timing != Timing() and not cell.tokens:
            continue
        name = cell.remainder.strip("()（）:：-–\t ")
        if period_codes := _read_period_codes(name):
            timing = merge_timings(timing, Timing(slot_codes=period_codes))
        elif name:
            names.append(name)
    return Slot(timing, " ".join(names), [row])


def _read_period_codes(label: str) -> tuple[str, ...]:
    if label in _ROMAN_NUMERALS:
        return (str(_ROMAN_NUMERALS.index(label) + 1),)
    match = _PERIOD_LABEL_PATTERN.fullmatch(label)
    return tuple(map(str, parse_number_list(match["numbers"]))) if match else ()


def is_day_part(name: str) -> bool:
    return _DAY_PART_PATTERN.fullmatch(name) is not None


def _read_day_part(slot: Slot) -> Slot:
    """Make "Morning" a slot code, so that the user is asked for its times."""
    if not is_day_part(slot.name):
        return slot
    return replace(slot, timing=replace(slot.timing, slot_codes=(slot.name,)))


def _fill_end_times(timings: list[Timing]) -> list[Timing]:
    """End a slot that prints only its start where the next begins; the last keeps that length."""
    filled_timings = []
    length = 0
    for timing, next_timing in pairwise([*timings, Timing()]):
        start, next_start = timing.start_time, next_timing.start_time
        if start and next_start:
            length = convert_to_minutes(next_start) - convert_to_minutes(start)
        if start and timing.end_time is None and 0 < length <= _MAX_SLOT_MINUTES:
            timing = replace(timing, end_time=add_minutes(start, length))
        filled_timings.append(timing)
    return filled_timings
