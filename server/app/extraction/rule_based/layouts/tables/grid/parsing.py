"""Grids with days along one axis, and times, periods, weeks or activities along the other."""

from collections.abc import Iterator
from dataclasses import replace

from app.extraction.raw_schedule import RawSchedule, SlotDefinition
from app.extraction.rule_based.description import Description
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.grid.blocks import Block, collect_blocks
from app.extraction.rule_based.layouts.tables.grid.breaks import is_break
from app.extraction.rule_based.layouts.tables.grid.time_axis import Slot, read_slots
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_labels import (
    attach_weekday,
    resolve_in_week,
    resolve_weekdays,
)
from app.extraction.rule_based.layouts.tables.shared.day_parts import is_day_part
from app.extraction.rule_based.layouts.tables.shared.day_sections import (
    Day,
    DaySection,
    get_covered_dates,
)
from app.extraction.rule_based.layouts.tables.shared.entries import (
    DATED_TOKEN_TYPES,
    TERM_TOKEN_TYPES,
    TIME_TOKEN_TYPES,
    Entry,
    TokenTypes,
    apply_label,
    read_entries,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import list_filled_cells
from app.extraction.rule_based.layouts.tables.shared.time_arithmetic import (
    resolve_half_day,
    shift_time,
    subtract_times,
)
from app.extraction.rule_based.timing import Timing, merge_timings
from app.extraction.rule_based.tokens.rule import compile_pattern

_ALL_DAY_PATTERN = compile_pattern(r"(?:all[ -]day|全天)?")
_MAX_AXIS_DEVIATION_MINUTES = 60


def parse_grid(sections: list[DaySection], context: TableContext) -> RawSchedule | None:
    entries: list[Entry] = []
    slot_definitions: list[SlotDefinition] = []
    for section in sections:
        slots = [_remove_break(slot, section.days) for slot in read_slots(section)]
        slot_definitions += _list_slot_definitions(slots)
        for day in section.days:
            day_entries = _read_day_entries(day, slots, context)
            if any(map(_is_day_mention, day.select_cells(section.header_rows[0]))):
                day_entries = [replace(entry, is_doubtful=True) for entry in day_entries]
            entries += day_entries
    if not entries:
        return None
    return RawSchedule(
        events=tuple(entry.to_event() for entry in entries),
        covered_dates=get_covered_dates(sections[0].days[0].timing, sections[-1].days[-1].timing),
        slot_definitions=tuple(slot_definitions),
    )


def _is_day_mention(header: MatrixCell) -> bool:
    """A header such as "Reading for Tuesday" may name a field of a list rather than a day."""
    if not header.timing.weekdays or header.has_only_tokens:
        return False
    return header.tokens[0].start > 0


def _remove_break(slot: Slot, days: list[Day]) -> Slot:
    cells = list_filled_cells(
        cell for row in slot.rows for day in days for cell in day.select_cells(row)
    )
    return replace(slot, rows=[]) if is_break("".join(cell.remainder for cell in cells)) else slot


def _list_slot_definitions(slots: list[Slot]) -> Iterator[SlotDefinition]:
    for slot in slots:
        timing = slot.timing
        if len(timing.slot_codes) == 1 and timing.start_time and timing.end_time:
            yield SlotDefinition(timing.slot_codes[0], timing.start_time, timing.end_time)


def _read_day_entries(day: Day, slots: list[Slot], context: TableContext) -> list[Entry]:
    """Read one day from top to bottom. Equal entries in adjacent slots become one."""
    is_timed = any(slot.timing.has_time for slot in slots)
    token_types = _choose_token_types(day, is_timed=is_timed)
    entries: list[Entry] = []
    entry_indexes: dict[tuple[Timing, str, int, int], int] = {}
    for block in collect_blocks(day, slots):
        for cell_entry in read_entries(block.cell, token_types):
            entry = _apply_axes(cell_entry, block, day, slots, context)
            if not _is_event(entry, slots[block.first_slot_index], is_timed=is_timed):
                continue
            content = (
                cell_entry.timing,
                _fold_description(cell_entry.description),
                block.lane_index,
            )
            index = entry_indexes.get((*content, block.first_slot_index - 1))
            if index is not None and entries[index].is_continued_by(entry):
                entries[index] = entries[index].extend_to(entry)
            else:
                index = len(entries)
                entries.append(entry)
            entry_indexes[*content, block.last_slot_index] = index
    return entries


def _choose_token_types(day: Day, *, is_timed: bool) -> TokenTypes:
    """In a weekly timetable, a date in a cell is a remark ("from 3 March") and not the day."""
    if day.timing.date is not None:
        return TIME_TOKEN_TYPES
    return TERM_TOKEN_TYPES if is_timed else DATED_TOKEN_TYPES


def _apply_axes(
    entry: Entry, block: Block, day: Day, slots: list[Slot], context: TableContext
) -> Entry:
    block_slots = slots[block.first_slot_index : block.last_slot_index + 1]
    first_slot = block_slots[0]
    slot_timing = Timing(
        start_time=first_slot.timing.start_time,
        end_time=block_slots[-1].timing.end_time if first_slot.timing.start_time else None,
        slot_codes=tuple(code for slot in block_slots for code in slot.timing.slot_codes),
    )
    timing = merge_timings(_merge_times(entry.timing, slot_timing), day.timing)
    timing = resolve_in_week(attach_weekday(timing), first_slot.timing.date)
    if timing.date is None:
        if first_slot.timing.week_numbers and not timing.week_numbers:
            timing = replace(timing, week_numbers=first_slot.timing.week_numbers)
        timing = resolve_weekdays(timing, context)
    description = _apply_slot_name(entry.description, first_slot, context)
    is_doubtful = not entry.timing.has_time and any(slot.is_illegible for slot in block_slots)
    return Entry(timing, description, entry.cell, is_doubtful)


def _merge_times(cell_timing: Timing, slot_timing: Timing) -> Timing:
    """A time in a cell overrides the axis, which in turn tells whether that time is am or pm."""
    if cell_timing.duration_minutes:
        slot_timing = replace(slot_timing, end_time=None)
    slot_start = slot_timing.start_time
    if slot_start and cell_timing.is_half_day_assumed:
        earliest_time = shift_time(slot_start, -_MAX_AXIS_DEVIATION_MINUTES)
        cell_timing = resolve_half_day(cell_timing, earliest_time)
        deviation = abs(subtract_times(cell_timing.start_time or slot_start, slot_start))
        if deviation > _MAX_AXIS_DEVIATION_MINUTES and cell_timing.end_time is None:
            # Far from its slot, a lone "2.15" is a room or a code.
            cell_timing = replace(cell_timing, start_time=None)
    return merge_timings(cell_timing, slot_timing)


def _apply_slot_name(description: Description, slot: Slot, context: TableContext) -> Description:
    """In the row of an activity, a cell such as "6-8pm (Main Pool)" has no title of its own."""
    name = "" if is_day_part(slot.name) else slot.name
    is_activity_row = bool(name) and not slot.timing.has_time and not is_location(name)
    if is_activity_row and description.location is None and is_location(description.title or ""):
        description = Description(None, description.title, description.notes)
    description = apply_label(description, name)
    return description if description.title else replace(description, title=context.heading)


def _is_event(entry: Entry, slot: Slot, *, is_timed: bool) -> bool:
    """Reject breaks, and the remarks in rows that lie outside the time axis."""
    if entry.timing.has_time:
        return not is_break(entry.description.title or "")
    is_all_day_row = is_day_part(slot.name) or _ALL_DAY_PATTERN.fullmatch(slot.name) is not None
    return not is_timed or (is_all_day_row and not entry.timing.is_recurring)


def _fold_description(description: Description) -> str:
    """Drop case, spaces and punctuation, in which two readings of the same text may differ."""
    return "".join(filter(str.isalnum, f"{description.title}{description.location}".casefold()))
