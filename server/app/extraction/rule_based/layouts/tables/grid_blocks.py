"""Collects the text in one day of a grid into blocks, each with the slots that it covers."""

from collections import defaultdict
from dataclasses import dataclass

from app.extraction.rule_based.fields.locations import is_location
from app.extraction.rule_based.fields.people import is_person
from app.extraction.rule_based.layouts.tables.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.day_sections import Day
from app.extraction.rule_based.layouts.tables.matrix import (
    join_cells,
    list_filled_cells,
)
from app.extraction.rule_based.layouts.tables.time_axis import Slot


@dataclass(frozen=True)
class Block:
    cell: MatrixCell
    first_slot_index: int
    last_slot_index: int


def collect_blocks(day: Day, slots: list[Slot]) -> list[Block]:
    slot_indexes_by_cell: dict[MatrixCell, list[int]] = defaultdict(list)
    for slot_index, slot in enumerate(slots):
        columns = zip(*map(day.select_cells, slot.rows), strict=True)
        for cell in list_filled_cells(cell for column in columns for cell in column):
            slot_indexes_by_cell[cell].append(slot_index)

    cells_by_extent: dict[tuple[int, int], list[MatrixCell]] = defaultdict(list)
    for cell, slot_indexes in slot_indexes_by_cell.items():
        cells_by_extent[slot_indexes[0], slot_indexes[-1]].append(cell)
    return [
        Block(join_cells(group), *extent)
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
    is_detail = is_location(cell.text) or is_person(cell.text)
    return "\n" not in cell.text and bool(is_wrapped_text or is_detail or cell.has_only_tokens)
