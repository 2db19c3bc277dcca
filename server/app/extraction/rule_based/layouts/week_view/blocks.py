"""Groups the words in one day of a week view into blocks, by the edges drawn around them."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.extraction.rule_based.document import Box, Page, Rule, Rules, Word, merge_boxes

# In line heights.
MAX_LINE_GAP = 1.0
MIN_BLOCK_PADDING = 0.1
GRIDLINE_TOLERANCE = 0.2
MIN_HEADER_OVERLAP = 0.5
MAX_CORNER_RADIUS = 0.8

# From the center of the column, in column widths.
MAX_SIDE_DISTANCE_RATIO = 0.8

MIN_GRIDLINE_HEIGHT_RATIO = 0.8
MIN_GRIDLINE_WIDTH_RATIO = 2.5

# A shorter edge between the sides of a block is unrecognized text or noise.
MIN_END_WIDTH_RATIO = 0.45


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
        matches = (block for block in blocks if _belongs_to_block(word, frame, block, page.rules))
        if block := next(matches, None):
            block.words.append(word)
        else:
            blocks.append(Block([word], column_index, frame, own_side))
    return [_extend_along_side(block, blocks) for block in blocks]


def _find_frame(word: Word, column: Box, rules: Rules) -> tuple[Box | None, Rule | None]:
    """One side may be missing, at the edge of the image or beside a block of a similar color."""
    x, y = word.box.center_x, word.box.center_y
    max_distance = MAX_SIDE_DISTANCE_RATIO * column.width
    near_rules = [
        rule for rule in rules.vertical if abs(rule.position - column.center_x) < max_distance
    ]
    left_side, right_side = _find_enclosing_rules(near_rules, x, y)
    left = left_side.position if left_side else column.left
    right = right_side.position if right_side else column.right

    min_length = MIN_END_WIDTH_RATIO * (right - left)
    long_rules = [rule for rule in rules.horizontal if rule.length >= min_length]
    top_end, bottom_end = _find_enclosing_rules(long_rules, y, x)
    sides = [side for side in (left_side, right_side) if side]
    if not (sides and top_end and bottom_end):
        return None, None
    own_sides = [side for side in sides if not _is_gridline(side, column, rules, word.size)]
    frame = Box(left, top_end.position, right, bottom_end.position)
    return frame, min(own_sides, key=lambda side: side.end, default=None)


def _find_enclosing_rules(
    rules: Sequence[Rule], position: float, cross_position: float
) -> tuple[Rule | None, Rule | None]:
    """Return the nearest rules before and after `position` that span `cross_position`."""
    spanning_rules = [rule for rule in rules if rule.start <= cross_position <= rule.end]
    spanning_rules.sort(key=lambda rule: abs(rule.position - position))
    return (
        next((rule for rule in spanning_rules if rule.position <= position), None),
        next((rule for rule in spanning_rules if rule.position > position), None),
    )


def _is_gridline(side: Rule, column: Box, rules: Rules, text_size: float) -> bool:
    """A gridline spans the column, or is in line with a border between the cells of the header."""
    header_y = column.top - MIN_HEADER_OVERLAP * text_size
    return side.length >= MIN_GRIDLINE_HEIGHT_RATIO * column.height or any(
        abs(rule.position - side.position) <= GRIDLINE_TOLERANCE * text_size
        for rule in rules.vertical
        if rule.start < header_y < rule.end
    )


def _belongs_to_block(word: Word, frame: Box | None, block: Block, rules: Rules) -> bool:
    gap = (word.box.top - block.words[-1].box.bottom) / word.size
    if not block.frame:
        return not frame and gap < MAX_LINE_GAP
    if not block.frame.left < word.box.center_x < block.frame.right:
        return False
    # A gridline that shows through a block runs across a line of its text, or between two lines.
    starts_in_frame = word.box.top + GRIDLINE_TOLERANCE * word.size < block.frame.bottom
    return starts_in_frame or (gap < MIN_BLOCK_PADDING and _ends_at_gridline(block.frame, rules))


def _ends_at_gridline(frame: Box, rules: Rules) -> bool:
    min_length = MIN_GRIDLINE_WIDTH_RATIO * frame.width
    return any(
        rule.position == frame.bottom and rule.length > min_length for rule in rules.horizontal
    )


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
