"""Tables that give the times of shift codes or class periods, and hold no events."""

from dataclasses import replace

from app.extraction.raw_schedule import RawSchedule, SlotDefinition
from app.extraction.rule_based.layouts.tables.shared.matrix import Matrix, Row, list_filled_cells
from app.extraction.rule_based.layouts.tables.shared.shifts import is_shift_code


def parse_legend_table(matrix: Matrix) -> RawSchedule | None:
    """Require that no row has a day, and that every row with a time is a definition."""
    definitions = []
    for row in map(list_filled_cells, matrix):
        if any(cell.timing.has_day for cell in row):
            return None
        if any(cell.timing.start_time for cell in row):
            definition = _read_definition(row)
            if definition is None:
                return None
            definitions.append(definition)
    return RawSchedule(slot_definitions=tuple(definitions)) if len(definitions) > 1 else None


def _read_definition(row: Row) -> SlotDefinition | None:
    code_cell, *cells = row
    timings = [cell.timing for cell in cells if cell.has_only_tokens]
    times = [time for timing in timings for time in (timing.start_time, timing.end_time) if time]
    names = [cell.label for cell in cells if not cell.has_only_tokens and cell.label[0].isalpha()]
    if len(times) <= 1:
        return None
    definition = SlotDefinition(code_cell.label, times[0], times[1])
    if is_shift_code(code_cell):
        return replace(definition, name=names[0] if names else None)
    if names:
        return None
    if code_cell.timing.slot_codes:
        return replace(definition, code=code_cell.timing.slot_codes[0])
    return definition if code_cell.label.isdecimal() else None
