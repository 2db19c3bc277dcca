"""Collects the text in one day of a grid into blocks, each with the slots that it covers."""

from collections import defaultdict
from dataclasses import dataclass

from app.extraction.rule_based.layouts.tables.grid.time_axis import Slot
from app.extraction.rule_based.layouts.tables.shared.cell_groups import group_event_cells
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
        for group in group_event_cells(cells)
    ]
