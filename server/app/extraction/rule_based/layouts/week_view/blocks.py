"""Groups the words in one day of a week view into blocks, by the edges drawn around them."""

from bisect import bisect
from collections.abc import Sequence
from dataclasses import dataclass

from app.extraction.rule_based.document import Box, Page, Rule, Rules, Word, merge_boxes

# In line heights.
MAX_LINE_GAP = 1.0

MAX_FRAME_WIDTH_RATIO = 1.4

# A vertical rule that spans more of the column's height than this is a gridline.
MAX_OWN_EDGE_RATIO = 0.8


@dataclass
class Block:
    """`frame` is the rectangle drawn around the words. `is_floating` means it is no grid cell."""

    words: list[Word]
    column_index: int
    frame: Box | None = None
    is_floating: bool = False

    @property
    def box(self) -> Box:
        return self.frame or merge_boxes([word.box for word in self.words])


def find_blocks(page: Page, column: Box, column_index: int) -> list[Block]:
    blocks: list[Block] = []
    column_words = [word for word in page.words if column.contains_center(word.box)]
    for word in sorted(column_words, key=lambda word: word.box.center_y):
        new_block = Block([word], column_index, *_find_frame(word, column, page.rules))
        block = next((block for block in blocks if _is_same_block(block, new_block)), None)
        if block:
            block.words.append(word)
        else:
            blocks.append(new_block)
    return blocks


def _find_frame(word: Word, column: Box, rules: Rules) -> tuple[Box | None, bool]:
    """Return the frame around `word`, and whether it has a side edge of its own."""
    x, y = word.box.center_x, word.box.center_y
    sides = _find_enclosing_rules(rules.vertical, x, y)
    ends = _find_enclosing_rules(rules.horizontal, y, x)
    if (
        not sides
        or not ends
        or sides[1].position - sides[0].position > MAX_FRAME_WIDTH_RATIO * column.width
    ):
        return None, False

    frame = Box(sides[0].position, ends[0].position, sides[1].position, ends[1].position)
    is_floating = min(side.length for side in sides) < MAX_OWN_EDGE_RATIO * column.height
    return frame, is_floating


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


def _is_same_block(block: Block, new_block: Block) -> bool:
    [word] = new_block.words
    if block.frame:
        return block.frame.contains_center(word.box)
    return not new_block.frame and word.box.top - block.box.bottom < MAX_LINE_GAP * word.size
