"""Groups the words in one day of a week view into blocks, by the edges drawn around them."""

import math
from bisect import bisect
from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.extraction.rule_based.document import Box, Page, Rule, Rules, Word, merge_boxes

# In line heights.
MAX_LINE_GAP = 1.0
GRIDLINE_TOLERANCE = 0.2
MIN_HEADER_OVERLAP = 0.5
MAX_CORNER_RADIUS = 0.8

MAX_FRAME_WIDTH_RATIO = 1.4
MIN_GRIDLINE_HEIGHT_RATIO = 0.8


@dataclass
class Block:
    """`frame` is the rectangle drawn around the words. `own_side` is a side that is no gridline."""

    words: list[Word]
    column_index: int
    frame: Box | None = None
    own_side: Rule | None = None

    @property
    def box(self) -> Box:
        return self.frame or merge_boxes([word.box for word in self.words])

    @property
    def is_floating(self) -> bool:
        """Whether the block is drawn over the grid, and is not one of its cells."""
        return self.own_side is not None


def find_blocks(page: Page, column: Box, column_index: int) -> list[Block]:
    blocks: list[Block] = []
    column_words = [word for word in page.words if column.contains_center(word.box)]
    for word in sorted(column_words, key=lambda word: word.box.center_y):
        frame, own_side = _find_frame(word, column, page.rules)
        block = next((block for block in blocks if _belongs_to_block(word, frame, block)), None)
        if block:
            block.words.append(word)
        else:
            blocks.append(Block([word], column_index, frame, own_side))
    return [_extend_along_side(block, blocks) for block in blocks]


def _find_frame(word: Word, column: Box, rules: Rules) -> tuple[Box | None, Rule | None]:
    x, y = word.box.center_x, word.box.center_y
    sides = _find_enclosing_rules(rules.vertical, x, y)
    ends = _find_enclosing_rules(rules.horizontal, y, x)
    if not sides or not ends:
        return None, None
    frame = Box(sides[0].position, ends[0].position, sides[1].position, ends[1].position)
    if frame.width > MAX_FRAME_WIDTH_RATIO * column.width:
        return None, None
    own_sides = [side for side in sides if not _is_gridline(side, column, rules, word.size)]
    return frame, min(own_sides, key=lambda side: side.end, default=None)


def _find_enclosing_rules(
    rules: Sequence[Rule], position: float, cross_position: float
) -> tuple[Rule, Rule] | None:
    """Return the nearest rules before and after `position` that span `cross_position`."""
    spanning_rules = [rule for rule in rules if rule.start <= cross_position <= rule.end]
    spanning_rules.sort(key=lambda rule: rule.position)
    index = bisect(spanning_rules, position, key=lambda rule: rule.position)
    if 0 < index < len(spanning_rules):
        return spanning_rules[index - 1], spanning_rules[index]
    return None


def _is_gridline(side: Rule, column: Box, rules: Rules, text_size: float) -> bool:
    """A gridline spans the column, or is in line with a border between the cells of the header."""
    header_y = column.top - MIN_HEADER_OVERLAP * text_size
    return side.length >= MIN_GRIDLINE_HEIGHT_RATIO * column.height or any(
        abs(rule.position - side.position) <= GRIDLINE_TOLERANCE * text_size
        for rule in rules.vertical
        if rule.start < header_y < rule.end
    )


def _belongs_to_block(word: Word, frame: Box | None, block: Block) -> bool:
    gap = (word.box.top - block.words[-1].box.bottom) / word.size
    if not block.frame:
        return not frame and gap < MAX_LINE_GAP
    return block.frame.contains_center(word.box) or _is_cut_by_gridline(word, block.frame)


def _is_cut_by_gridline(word: Word, frame: Box) -> bool:
    is_in_frame_column = frame.left < word.box.center_x < frame.right
    return is_in_frame_column and word.box.top + GRIDLINE_TOLERANCE * word.size < frame.bottom


def _extend_along_side(block: Block, blocks: Sequence[Block]) -> Block:
    """Follow the block's side past a line that shows through it, down to the next block."""
    if not block.frame or not block.own_side:
        return block
    lower_area = replace(block.frame, top=block.frame.bottom, bottom=math.inf)
    lower_tops = [other.box.top for other in blocks if lower_area.contains_center(other.box)]
    bottom = min([block.own_side.end, *lower_tops])
    if bottom - block.frame.bottom < MAX_CORNER_RADIUS * block.words[0].size:
        return block
    return replace(block, frame=replace(block.frame, bottom=bottom))
