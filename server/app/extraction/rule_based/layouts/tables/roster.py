"""Rosters: one row a person, with a shift code or working hours under each day."""

import re
from dataclasses import dataclass, replace

from app.extraction.raw_schedule import RawEvent, RawSchedule, SlotDefinition
from app.extraction.rule_based.document import Line
from app.extraction.rule_based.fields.cleaning import has_content
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.day_labels import resolve_in_week
from app.extraction.rule_based.layouts.tables.day_sections import (
    Day,
    DaySection,
    get_covered_dates,
)
from app.extraction.rule_based.layouts.tables.entries import has_letters
from app.extraction.rule_based.layouts.tables.fields import (
    TIMING_FIELDS,
    Field,
    classify_header,
)
from app.extraction.rule_based.layouts.tables.matrix import (
    Row,
    has_majority,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.layouts.tables.shifts import (
    is_shift_code,
    read_shift_entries,
    read_working_hours,
)
from app.extraction.rule_based.layouts.tables.time_axis import is_day_part
from app.extraction.rule_based.segments.segment import build_segments
from app.extraction.rule_based.stated_values.legend import extract_legend
from app.extraction.rule_based.timing import Timing, merge_timings
from app.extraction.rule_based.tokens.clock import count_minutes
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern

_MIN_SHIFT_MINUTES = 4 * 60
_SAMPLE_CELL_COUNT = 60
_MAX_LEGEND_ROW_COUNT = 8
_MAX_NAME_LENGTH = 40
_MAX_INITIALS_LENGTH = 2
_NAME_HEADER_PATTERN = compile_pattern(r"""
    ^(?:(?:full|first|last|sur)[ ]?)?names?\b
    | \b(?:staff|employee|nurse|doctor|resident|member|person|worker|colleague|volunteer|crew)s?\b
    | 姓名|员工|人员|护士|医生
""")
_ROSTER_HEADING_PATTERN = compile_pattern(r"\b(?:roster|rota|shifts?|staff|duty)\b|排班|值班|班表")
_SUMMARY_LABEL_PATTERN = compile_pattern(
    r"\b(?:totals?|count|hours|hrs|key|legend)\b|合计|总计|人数"
)


@dataclass(frozen=True)
class _PersonRows:
    name: str
    days: list[Day]
    rows: list[Row]

    def join_day_cells(self, day: Day) -> MatrixCell:
        return join_cells(cell for row in self.rows for cell in day.select_cells(row))


def parse_roster(sections: list[DaySection], context: TableContext) -> RawSchedule | None:
    """Return the names, and the shifts of `context.participant_name` or of the only person."""
    people = [person for section in sections for person in _list_people(section)]
    if not people or not _is_roster(sections[0], people, context):
        return None
    names: dict[str, str] = {}
    for person in people:
        names.setdefault(_fold_name(person.name), person.name)
    has_choice = len(names) > 1
    selected_name = _fold_name(context.participant_name or "") if has_choice else next(iter(names))
    selected_people = [person for person in people if _fold_name(person.name) == selected_name]
    return RawSchedule(
        events=tuple(
            event for person in selected_people for event in _read_shifts(person, context)
        ),
        covered_dates=get_covered_dates(
            _resolve_day(sections[0].days[0], context), _resolve_day(sections[-1].days[-1], context)
        ),
        slot_definitions=_read_footer_legend(sections[-1]),
        participant_names=tuple(names.values()) if has_choice else (),
    )


def _fold_name(name: str) -> str:
    return "".join(filter(str.isalnum, name.casefold()))


def _is_name(cell: MatrixCell) -> bool:
    label = cell.label
    if len(label) > _MAX_NAME_LENGTH or not has_letters(label):
        return False
    if cell.timing.has_time or cell.timing.week_numbers or is_day_part(label):
        return False
    if is_shift_code(cell) and len(label.encode(errors="replace")) > _MAX_INITIALS_LENGTH:
        return False
    is_header = classify_header(label) not in (Field.UNKNOWN, Field.PERSON, Field.WEEKDAY)
    return not is_header and not _SUMMARY_LABEL_PATTERN.search(label)


def _find_name_columns(section: DaySection) -> list[int]:
    """Use the headers, or else the label column with the most different names."""
    name_counts = {
        index: len({row[index].label for row in section.rows if _is_name(row[index])})
        for index in range(len(section.label_headers))
    }
    headed_indexes = [
        index
        for index, header in enumerate(section.label_headers)
        if name_counts[index] and _NAME_HEADER_PATTERN.search(header.label)
    ]
    return headed_indexes or sorted(name_counts, key=lambda index: -name_counts[index])[:1]


def _list_people(section: DaySection) -> list[_PersonRows]:
    """A row without a name of its own belongs to the person above it."""
    name_indexes = _find_name_columns(section)
    if not name_indexes:
        is_own_row = len(section.rows) == 1 and section.days[0].timing.date is not None
        return [_PersonRows("", section.days, section.rows)] if is_own_row else []
    people: list[_PersonRows] = []
    current_rows: list[Row] = []
    previous_cells: list[MatrixCell] = []
    for row in section.rows:
        name_cells = list_filled_cells(row[index] for index in name_indexes)
        if name_cells in ([], previous_cells):
            current_rows.append(row)
            continue
        previous_cells, current_rows = name_cells, [row]
        name_cell = join_cells(name_cells)
        has_shifts = len(list_filled_cells(row)) > len(
            list_filled_cells(section.select_labels(row))
        )
        if has_shifts and _is_name(name_cell):
            people.append(_PersonRows(name_cell.label, section.days, current_rows))
    return people


def _is_roster(section: DaySection, people: list[_PersonRows], context: TableContext) -> bool:
    """Tell a roster from a table of classes by days, whose cells also hold time ranges."""
    day_cells = (person.join_day_cells(day) for person in people for day in person.days)
    cells = [cell for cell in day_cells if has_content(cell.text)][:_SAMPLE_CELL_COUNT]
    label_cells = [join_cells(section.select_labels(row)) for row in section.rows]
    if has_majority(label_cells, lambda cell: cell.timing.has_time):
        return False
    headers = [header.label for header in section.label_headers]
    if any(map(_NAME_HEADER_PATTERN.search, headers)):
        return True
    if set(map(classify_header, headers)) - TIMING_FIELDS - {Field.UNKNOWN, Field.INDEX}:
        return False
    if _ROSTER_HEADING_PATTERN.search(context.heading or ""):
        return has_majority(cells, lambda cell: is_shift_code(cell) or read_working_hours(cell))
    return (len(people) > 1 or not people[0].name) and has_majority(
        cells, lambda cell: is_shift_code(cell) or _has_shift_length(cell)
    )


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


def _read_shifts(person: _PersonRows, context: TableContext) -> list[RawEvent]:
    default_title = "上班" if re.search(HAN, person.name) else "Shift"
    events = []
    for day in person.days:
        for entry in read_shift_entries(person.join_day_cells(day)):
            description = replace(entry.description, title=entry.description.title or default_title)
            timing = merge_timings(entry.timing, _resolve_day(day, context))
            events.append(replace(entry, timing=timing, description=description).to_event())
    return events
