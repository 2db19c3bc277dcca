"""Finds the people of a roster, and the rows that belong to each."""

from collections import Counter
from dataclasses import dataclass

from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_parts import is_day_part
from app.extraction.rule_based.layouts.tables.shared.day_sections import Day, DaySection
from app.extraction.rule_based.layouts.tables.shared.entries import has_letters
from app.extraction.rule_based.layouts.tables.shared.field_values import read_day_number
from app.extraction.rule_based.layouts.tables.shared.fields import Field
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    Row,
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.layouts.tables.shared.shifts import is_shift_code
from app.extraction.rule_based.tokens.rule import compile_pattern

_NAME_HEADER_PATTERN = compile_pattern(r"""
    (?:^|[/\\][ ]?|\n)
    (?: (?:(?:full|first|last|sur|staff|employee)[ ]?)?name | (?:(?:team|staff)[ ])?member
        | staff | employee | nurse | doctor | resident | person | worker | colleague | volunteer
        | crew | (?:员工)?姓名 | 员工 | 人员 | 护士 | 医生 )
    s? (?::?$|[ ]?[/\\(]|\n)
""")
_SUMMARY_LABEL_PATTERN = compile_pattern(
    r"\b(?:totals?|count|hours|hrs|key|legend)\b|合计|总计|人数"
)
_MAX_NAME_LENGTH = 40
_INITIALS_PATTERN = compile_pattern(r"[a-z]{1,2}")


@dataclass(frozen=True)
class Person:
    """`name` is empty in a table of the user's own shifts."""

    name: str
    days: list[Day]
    rows: list[Row]

    def join_day_cells(self, day: Day) -> MatrixCell:
        return join_cells(cell for row in self.rows for cell in day.select_cells(row))


def is_name_header(cell: MatrixCell) -> bool:
    """The name may be letter-spaced, or one line of a corner that also labels the days."""
    return any(map(_NAME_HEADER_PATTERN.search, (cell.label, cell.text)))


def list_people(section: DaySection) -> list[Person]:
    if not section.label_headers:
        is_own_row = len(section.rows) == 1 and section.days[0].timing.date is not None
        return [Person("", section.days, section.rows)] if is_own_row else []

    headers = enumerate(section.label_headers)
    name_indexes = [index for index, header in headers if is_name_header(header)]
    is_name = _may_be_name if name_indexes else _resembles_name
    people = []
    name_counts: Counter[str] = Counter()
    for name_cell, rows in _group_rows(section, name_indexes or [_guess_name_index(section)]):
        day_cells = (cell for row in rows for cell in row[len(section.select_labels(row)) :])
        if is_name(name_cell) and any(cell.text and cell is not name_cell for cell in day_cells):
            name_counts[name_cell.label] += 1
            count = name_counts[name_cell.label]
            suffix = f" ({count})" if count > 1 else ""
            people.append(Person(name_cell.label + suffix, section.days, rows))
    return people


def _group_rows(section: DaySection, name_indexes: list[int]) -> list[tuple[MatrixCell, list[Row]]]:
    """A row without a name of its own belongs to the name above it, unless it holds totals."""
    groups: list[tuple[MatrixCell, list[Row]]] = []
    previous_cells: list[MatrixCell] = []
    for row in section.rows:
        name_cells = list_filled_cells(row[index] for index in name_indexes)
        if name_cells not in ([], previous_cells):
            groups.append((join_cells(name_cells), [row]))
            previous_cells = name_cells
        elif groups and not all(map(read_day_number, list_filled_cells(row))):
            groups[-1][1].append(row)
    return groups


def _guess_name_index(section: DaySection) -> int:
    """Return the label column with the most different names."""

    def count_names(index: int) -> int:
        return len({row[index].label for row in section.rows if _resembles_name(row[index])})

    return max(range(len(section.label_headers)), key=count_names)


def _may_be_name(cell: MatrixCell) -> bool:
    if len(cell.label) > _MAX_NAME_LENGTH or not has_letters(cell.label):
        return False
    return not cell.timing.has_time and not _SUMMARY_LABEL_PATTERN.search(cell.label)


def _resembles_name(cell: MatrixCell) -> bool:
    """Reject the other labels that a table of days has: "Night", "Week 2", "Start"."""
    if not _may_be_name(cell) or cell.timing.week_numbers or is_day_part(cell.label):
        return False
    if is_shift_code(cell) and not _INITIALS_PATTERN.fullmatch(cell.label):
        return False
    return cell.header_field in (Field.UNKNOWN, Field.PERSON, Field.WEEKDAY)
