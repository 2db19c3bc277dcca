"""Groups the cells that share one day and time, so that each group describes one event."""

from app.extraction.rule_based.fields.labels import split_label
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.fields.people import is_person
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.tokens.rule import compile_pattern

# The pupils of a lesson in a teacher's timetable: "7B", "Year 9", 高一(3)班.
_CLASS_NAME_PATTERN = compile_pattern(
    r"\d\d?[ ]?[a-z甲乙丙丁戊己] | (?:year|grade)[ ]\d\d?[a-z]? | .{0,6}[\d)）]班"
)


def group_event_cells(cells: list[MatrixCell]) -> list[list[MatrixCell]]:
    """Each cell is an event of its own, unless it only adds a detail to the cells before it."""
    groups: list[list[MatrixCell]] = []
    for cell in cells:
        if groups and _is_continuation(cell, groups[-1]):
            groups[-1].append(cell)
        else:
            groups.append([cell])
    return groups


def _is_continuation(cell: MatrixCell, group: list[MatrixCell]) -> bool:
    if cell.timing.has_time:
        return cell.has_only_tokens and not any(member.timing.has_time for member in group)
    if group[0] is group[-1] and group[0].has_only_tokens:
        return True
    is_wrapped_text = cell.text[0].islower() or cell.text[0] in "(（&"
    return "\n" not in cell.text and (
        is_wrapped_text or cell.has_only_tokens or _is_detail(cell.text)
    )


def _is_detail(text: str) -> bool:
    has_label = split_label(text)[0] is not None
    return (
        has_label
        or is_location(text)
        or is_person(text)
        or bool(_CLASS_NAME_PATTERN.fullmatch(text))
    )
