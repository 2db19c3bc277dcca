"""Collects the text in one day of a grid into blocks, each with the slots that it covers."""

from collections import defaultdict
from dataclasses import dataclass

from app.extraction.rule_based.fields.labels import split_label
from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.fields.people import is_person
from app.extraction.rule_based.layouts.tables.grid.time_axis import Slot
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_sections import Day
from app.extraction.rule_based.layouts.tables.shared.matrix import (
    join_cells,
    list_filled_cells,
)


@dataclass(frozen=True)
class Block:
    """A day may be divided into lanes, such as one for each group of students."""

    cell: MatrixCell
    first_slot_index: int
    last_slot_index: int
    lane_index: int


def collect_blocks(day: Day, slots: list[Slot]) -> list[Block]:
    slot_indexes: dict[MatrixCell, list[int]] = defaultdict(list)
    lane_indexes: dict[MatrixCell, int] = {}
    for slot_index, slot in enumerate(slots):
        lanes = zip(*map(day.select_cells, slot.rows), strict=True)
        for lane_index, lane in enumerate(lanes):
            for cell in list_filled_cells(lane):
                slot_indexes[cell].append(slot_index)
                lane_indexes.setdefault(cell, lane_index)

    cells_by_extent: dict[tuple[int, int], list[MatrixCell]] = defaultdict(list)
    for cell, indexes in slot_indexes.items():
        cells_by_extent[indexes[0], indexes[-1]].append(cell)
    return [
        Block(join_cells(group), *extent, lane_indexes[group[0]])
        for extent, cells in cells_by_extent.items()
        for group in _group_cells(cells)
    ]


def _group_cells(cells: list[MatrixCell]) -> list[list[MatrixCell]]:
    """Cells that share a slot are parallel events, unless one only adds a detail to another."""
    groups = [cells[:1]]
    for cell in cells[1:]:
        if _is_continuation(cell, groups[-1]):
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
    is_detail = is_location(cell.text) or is_person(cell.text) or split_label(cell.text)[0]
    return "\n" not in cell.text and bool(is_wrapped_text or is_detail or cell.has_only_tokens)
