"""Reads one person's day in a roster: a shift code, working hours, or both."""

from app.extraction.rule_based.description import Description, split_description
from app.extraction.rule_based.fields.cleaning import has_content
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.entries import Entry
from app.extraction.rule_based.layouts.tables.shared.field_values import read_field_timings
from app.extraction.rule_based.layouts.tables.shared.fields import Field
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern

_SHIFT_CODE_PATTERN = compile_pattern(rf"""
    [a-z]{{1,2}}\d{{0,2}}\*? | [a-z]/[a-z]
    | (?:early|late|mid|day|night|morning|afternoon|evening|long[ ]day|twilight)s?(?:[ ]shift)?
    | (?:day[ ])?off | rest | on[ -]?call | (?:annual[ ])?leave | sick | vac | pto | hol | rdo
    | {HAN} | {HAN}{{1,2}}[班休假夜] | 休息
""")


def is_shift_code(cell: MatrixCell) -> bool:
    return _SHIFT_CODE_PATTERN.fullmatch(cell.label) is not None


def read_working_hours(cell: MatrixCell) -> list[Timing]:
    """Return each time range in `cell`; a split shift has two."""
    timings = read_field_timings(cell, Field.TIME)
    return [Timing(start_time=t.start_time, end_time=t.end_time) for t in timings if t.start_time]


def read_shift_entries(cell: MatrixCell) -> list[Entry]:
    """Any text without hours becomes a slot code, whose times a legend or the user supplies."""
    if working_hours := read_working_hours(cell):
        description = split_description(cell.remainder) if cell.tokens else Description()
        return [Entry(timing, description, cell) for timing in working_hours]
    if not has_content(cell.label):
        return []
    return [Entry(Timing(slot_codes=(cell.label,)), Description(cell.label), cell)]
