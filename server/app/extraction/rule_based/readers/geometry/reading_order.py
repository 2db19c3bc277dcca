"""Orders the ruled tables of a page and the words around them."""

import math
from collections.abc import Iterator
from itertools import permutations

from app.extraction.rule_based.document import Box, Table, Word, merge_boxes
from app.extraction.rule_based.readers.geometry.ruled_tables import RuledTable
from app.extraction.rule_based.readers.geometry.text_rows import group_text_rows


def order_regions(tables: list[RuledTable], words: list[Word]) -> Iterator[Table | list[Word]]:
    """Yield each table after the words above it. Tables side by side keep their own headings."""
    areas = _split_between_tables(tables, words)
    if not areas:
        yield from _order_vertically(tables, words)
    for area in areas:
        yield from order_regions(
            [table for table in tables if area.contains_center(table.box)],
            [word for word in words if area.contains_center(word.box)],
        )


def _order_vertically(tables: list[RuledTable], words: list[Word]) -> Iterator[Table | list[Word]]:
    for table, box in sorted(tables, key=lambda table: table.box.top):
        yield [word for word in words if word.box.center_y < box.top]
        yield table
        words = [word for word in words if word.box.center_y >= box.top]
    yield words


def _split_between_tables(tables: list[RuledTable], words: list[Word]) -> list[Box]:
    """Return the areas above, left of, right of and below the gutter of two adjacent tables."""
    table_boxes = [table.box for table in tables]
    for left, right in permutations(table_boxes, 2):
        top, bottom = max(left.top, right.top), min(left.bottom, right.bottom)
        gutter_x = (left.right + right.left) / 2
        if left.right > right.left or top >= bottom:
            continue
        phrase_boxes = [phrase.box for row in group_text_rows(words) for phrase in row.phrases]
        crossing_boxes = [
            box for box in table_boxes + phrase_boxes if box.left < gutter_x < box.right
        ]
        return _build_areas(gutter_x, merge_boxes([left, right]), crossing_boxes)
    return []


def _build_areas(gutter_x: float, tables_box: Box, crossing_boxes: list[Box]) -> list[Box]:
    upper_edges = [box.bottom for box in crossing_boxes if box.bottom <= tables_box.top]
    lower_edges = [box.top for box in crossing_boxes if box.top >= tables_box.bottom]
    top, bottom = max(upper_edges, default=-math.inf), min(lower_edges, default=math.inf)
    return [
        Box(-math.inf, -math.inf, math.inf, top),
        Box(-math.inf, top, gutter_x, bottom),
        Box(gutter_x, top, math.inf, bottom),
        Box(-math.inf, bottom, math.inf, math.inf),
    ]
