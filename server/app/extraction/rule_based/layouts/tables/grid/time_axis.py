"""Reads the row labels of a grid as times, class periods or weeks."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median_low

from app.extraction.rule_based.layouts.tables.grid.breaks import is_break
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_parts import is_day_part
from app.extraction.rule_based.layouts.tables.shared.day_sections import DaySection
from app.extraction.rule_based.layouts.tables.shared.entries import is_vacant
from app.extraction.rule_based.layouts.tables.shared.field_values import (
    format_duration,
    is_illegible_timing,
    read_field_timing,
)
from app.extraction.rule_based.layouts.tables.shared.fields import Field
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    EMPTY_CELL,
    Row,
    has_majority,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.layouts.tables.shared.time_arithmetic import (
    resolve_half_day,
    shift_time,
    subtract_times,
)
from app.extraction.rule_based.segments.half_days import apply_half_day_words
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing, merge_timings
from app.extraction.rule_based.tokens.numbers import SMALL_NUMBER, parse_number_list
from app.extraction.rule_based.tokens.rule import compile_pattern

_MIN_FIRST_HOUR = 6
_MAX_SLOT_MINUTES = 120
_SUBDIVISION_ROW_COUNTS = (2, 4)
_ROMAN_NUMERALS = ("I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X")
_FIRST_NUMBER_PATTERN = re.compile(r"\d{1,4}")
_PERIOD_LABEL_PATTERN = compile_pattern(rf"""
    (?:(?:p|pd|per|lesson|block|hour|slot)\.?[ ]?)?
    (?P<numbers>{SMALL_NUMBER}(?:[ ]?[-–~,、][ ]?{SMALL_NUMBER}){{0,3}}) (?:st|nd|rd|th)?
""")


@dataclass(frozen=True)
class Slot:
    """Consecutive rows under one label. `name` is the label's text other than its timing."""

    timing: Timing
    name: str
    rows: list[Row]
    is_illegible: bool = False


def read_slots(section: DaySection) -> list[Slot]:
    rows = [row for row in section.rows if not is_break(join_cells(row).text)]
    label_rows = [section.select_labels(row) for row in rows]
    fields = [
        _choose_label_field(header, [labels[index] for labels in label_rows])
        for index, header in enumerate(section.label_headers)
    ]
    slots: list[Slot] = []
    previous_labels: Row = ()
    for row, labels in zip(rows, label_rows, strict=True):
        new_labels = [cell for cell in list_filled_cells(labels) if cell not in previous_labels]
        if slots and labels and all(map(_is_attribute_label, new_labels)):
            slots[-1].rows.append(_label_cells(row, new_labels[-1]) if new_labels else row)
        else:
            slots.append(_read_slot(row, labels, fields))
        previous_labels = labels

    if not any(slot.timing.has_time for slot in slots):
        return [_read_day_part(slot) for slot in slots]
    return _subdivide_slots(_fill_end_times(_resolve_half_days(slots)))


def _is_attribute_label(cell: MatrixCell) -> bool:
    """Detect the label of a row that holds the rooms, teachers or lengths of the row above."""
    return cell.header_field in (Field.LOCATION, Field.PERSON, Field.DURATION)


def _label_cells(row: Row, label_cell: MatrixCell) -> Row:
    """Put the row's label before each value, so that "12" is read as "Room: 12"."""
    is_duration = label_cell.header_field is Field.DURATION
    labelled_cells = {}
    for cell in list_filled_cells(row):
        text = format_duration(cell) if is_duration else f"{label_cell.label}: {cell.label}"
        labelled_cells[cell] = EMPTY_CELL if is_vacant(cell.label) else replace(cell, text=text)
    return [labelled_cells.get(cell, cell) for cell in row]


def _choose_label_field(header: MatrixCell, labels: Row) -> Field:
    """Decide what bare numbers in a label column count: weeks, hours or class periods."""
    field = header.header_field
    if field is Field.WEEKS:
        return field
    first_number = next(filter(None, (_FIRST_NUMBER_PATTERN.match(c.text) for c in labels)), None)
    return Field.TIME if first_number and int(first_number[0]) >= _MIN_FIRST_HOUR else Field.UNKNOWN


def _read_slot(row: Row, labels: Row, fields: list[Field]) -> Slot:
    timing = EMPTY_TIMING
    names = []
    for cell, field in dict(zip(labels, fields, strict=True)).items():
        cell_timing = read_field_timing(cell, field)
        if timing.start_time and cell_timing.start_time and not timing.end_time:
            timing = replace(timing, end_time=cell_timing.start_time)
        timing = merge_timings(timing, cell_timing)
        if (field is Field.WEEKS and cell.label.isdecimal()) or (
            cell_timing != EMPTY_TIMING and not cell.tokens
        ):
            continue
        name = cell.remainder.strip("()（）:：-–\t ")
        if period_codes := _read_period_codes(name):
            timing = merge_timings(timing, Timing(slot_codes=period_codes))
        elif name:
            names.append(name)
    if timing.has_time:
        # Beside a time, a date or a labelled value belongs to a caption above the header.
        timing = replace(timing, date=None)
        names = [name for name in names if ":" not in name]
    [timing] = apply_half_day_words([timing], " ".join(names))
    return Slot(timing, " ".join(names), [row], any(map(is_illegible_timing, labels)))


def _read_period_codes(label: str) -> tuple[str, ...]:
    if label in _ROMAN_NUMERALS:
        return (str(_ROMAN_NUMERALS.index(label) + 1),)
    match = _PERIOD_LABEL_PATTERN.fullmatch(label)
    return tuple(map(str, parse_number_list(match["numbers"]))) if match else ()


def _read_day_part(slot: Slot) -> Slot:
    """Make "Morning" a slot code, so that the user is asked for its times."""
    if not is_day_part(slot.name):
        return slot
    return replace(slot, timing=replace(slot.timing, slot_codes=(slot.name,)))


def _resolve_half_days(slots: list[Slot]) -> list[Slot]:
    resolved_slots = []
    previous_start = None
    for slot in slots:
        timing = resolve_half_day(slot.timing, previous_start)
        previous_start = timing.start_time or previous_start
        resolved_slots.append(replace(slot, timing=timing))
    return resolved_slots


def _fill_end_times(slots: list[Slot]) -> list[Slot]:
    """End a slot that prints only its start where the next begins, unless a break lies between."""
    starts = [slot.timing.start_time for slot in slots]
    gaps = [subtract_times(end, start) if start and end else 0 for start, end in pairwise(starts)]
    usual_gap = median_low([gap for gap in gaps if gap > 0] or [0])
    is_regular = has_majority(gaps, lambda gap: gap == usual_gap)
    filled_slots = []
    for slot, start, gap in zip(slots, starts, [*gaps, 0], strict=True):
        precedes_break = gap > _MAX_SLOT_MINUTES or (is_regular and gap >= 2 * usual_gap)
        length = usual_gap if gap <= 0 or precedes_break else gap
        if start and slot.timing.end_time is None and 0 < length <= _MAX_SLOT_MINUTES:
            slot = replace(slot, timing=replace(slot.timing, end_time=shift_time(start, length)))
        filled_slots.append(slot)
    return filled_slots


def _subdivide_slots(slots: list[Slot]) -> list[Slot]:
    """Give each row an equal part of its slot, if a cell runs from mid-slot into the next slot."""
    has_partial_cell = any(
        set(list_filled_cells(slot.rows[-1])).intersection(next_slot.rows[0])
        - set(slot.rows[0]).intersection(next_slot.rows[-1])
        for slot, next_slot in pairwise(slots)
    )
    return [part for slot in slots for part in _split_slot(slot)] if has_partial_cell else slots


def _split_slot(slot: Slot) -> list[Slot]:
    start, end = slot.timing.start_time, slot.timing.end_time
    if start is None or end is None or len(slot.rows) not in _SUBDIVISION_ROW_COUNTS:
        return [slot]
    row_minutes = subtract_times(end, start) // len(slot.rows)
    times = [shift_time(start, index * row_minutes) for index in range(len(slot.rows))]
    return [
        Slot(Timing(start_time=row_start, end_time=row_end), slot.name, [row])
        for row, (row_start, row_end) in zip(slot.rows, pairwise([*times, end]), strict=True)
    ]
