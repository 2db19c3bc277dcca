"""Rosters: one row a person, with a shift code or working hours under each day."""

import re
from dataclasses import replace
from itertools import islice

from app.extraction.participant_names import find_listed_name, fold_name
from app.extraction.raw_schedule import RawEvent, RawSchedule, SlotDefinition
from app.extraction.rule_based.document import Line
from app.extraction.rule_based.fields.cleaning import has_content
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.roster.people import (
    Person,
    is_name_header,
    list_people,
)
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_labels import resolve_in_week
from app.extraction.rule_based.layouts.tables.shared.day_sections import (
    Day,
    DaySection,
    find_day_sections,
    get_covered_dates,
)
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    build_matrix,
    has_majority,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.layouts.tables.shared.shifts import (
    is_shift_code,
    read_shift_entries,
    read_working_hours,
)
from app.extraction.rule_based.segments.segment import build_segments
from app.extraction.rule_based.stated_values.legend import extract_legend
from app.extraction.rule_based.timing import Timing, merge_timings
from app.extraction.rule_based.tokens.clock import count_minutes
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern

_MIN_SHIFT_MINUTES = 4 * 60
_SAMPLE_CELL_COUNT = 60
_MAX_LEGEND_ROW_COUNT = 8
_ROSTER_HEADING_PATTERN = compile_pattern(r"\b(?:roster|rota|shifts?|staff|duty)\b|排班|值班|班表")


def parse_roster(sections: list[DaySection], context: TableContext) -> RawSchedule | None:
    """Return the names, and the shifts of `context.participant_name` or of the only person."""
    people = [person for section in sections for person in list_people(section)]
    if not people or not _is_roster(sections[0], people, context):
        return None
    names = {fold_name(person.name): person.name for person in people}
    # One person below an earlier table may be the last page of a longer roster.
    has_choice = len(names) > 1 or bool(people[0].name and _follows_roster(context))
    chosen_name = find_listed_name(context.participant_name, names.values())
    events = []
    for person in people:
        if not has_choice or names[fold_name(person.name)] == chosen_name:
            events += _read_shifts(person, context)
    first_day = _resolve_day(sections[0].days[0], context)
    last_day = _resolve_day(sections[-1].days[-1], context)
    return RawSchedule(
        events=tuple(events),
        covered_dates=get_covered_dates(first_day, last_day),
        slot_definitions=_read_footer_legend(sections[-1]),
        participant_names=tuple(names.values()) if has_choice else (),
    )


def _follows_roster(context: TableContext) -> bool:
    matrix = build_matrix(context.previous_table) if context.previous_table else []
    sections = find_day_sections(matrix, context) if matrix else []
    return any(len(list_people(section)) > 1 for section in sections)


def _is_roster(section: DaySection, people: list[Person], context: TableContext) -> bool:
    """Tell a roster from a table of classes by days, whose cells also hold time ranges."""
    day_cells = (person.join_day_cells(day) for person in people for day in person.days)
    cells = list(islice((cell for cell in day_cells if has_content(cell.text)), _SAMPLE_CELL_COUNT))
    label_cells = [join_cells(section.select_labels(row)) for row in section.rows]
    if has_majority(label_cells, lambda cell: cell.timing.has_time):
        return False
    if any(map(is_name_header, section.label_headers)):
        return True
    header_fields = {header.header_field for header in section.label_headers}
    if header_fields - TIMING_FIELDS - {Field.UNKNOWN, Field.INDEX}:
        return False
    if _ROSTER_HEADING_PATTERN.search(context.heading or ""):
        return has_majority(cells, lambda cell: is_shift_code(cell) or read_working_hours(cell))
    is_weekly_hours = section.days[0].timing.date is None and not any(map(is_shift_code, cells))
    is_one_labelled_row = len(people) == 1 and bool(people[0].name)
    if is_weekly_hours or is_one_labelled_row:
        return False
    return has_majority(cells, lambda cell: is_shift_code(cell) or _has_shift_length(cell))


def _has_shift_length(cell: MatrixCell) -> bool:
    for timing in read_working_hours(cell):
        if timing.start_time and timing.end_time:
            return count_minutes(timing.start_time, timing.end_time) >= _MIN_SHIFT_MINUTES
    return False


def _read_footer_legend(section: DaySection) -> tuple[SlotDefinition, ...]:
    """Read a legend that a spreadsheet keeps in the rows below the last person."""
    rows = [list_filled_cells(row) for row in section.rows[-_MAX_LEGEND_ROW_COUNT:]]
    lines = [Line(" ".join(cell.label for cell in cells)) for cells in rows if cells]
    definitions, _ = extract_legend(build_segments(lines))
    return tuple(definitions)


def _resolve_day(day: Day, context: TableContext) -> Timing:
    """A roster changes from week to week, so its bare weekdays never repeat."""
    return resolve_in_week(day.timing, context.day_timing.date)


def _read_shifts(person: Person, context: TableContext) -> list[RawEvent]:
    default_title = "上班" if re.search(HAN, person.name) else "Shift"
    events = []
    for day in person.days:
        for entry in read_shift_entries(person.join_day_cells(day)):
            description = replace(entry.description, title=entry.description.title or default_title)
            timing = merge_timings(entry.timing, _resolve_day(day, context))
            events.append(replace(entry, timing=timing, description=description).to_event())
    return events
