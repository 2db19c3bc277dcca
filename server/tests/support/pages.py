"""Builds pages of positioned words and rules from character drawings."""

import re
from itertools import zip_longest
from textwrap import dedent

from app.extraction.rule_based.document import Box, Line, Page, Rule, Rules, Word
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks

CHARACTER_WIDTH = 5
TEXT_SIZE = 10
LINE_HEIGHT = 12

WORD_PATTERN = re.compile(r"[^\s|+=]+")
HORIZONTAL_RULE_PATTERN = re.compile(r"[+=]{2,}")
VERTICAL_RULE_PATTERN = re.compile(r"[+|]{2,}")


def build_word(text, left, top, size=TEXT_SIZE, confidence=1.0):
    width = len(text) * CHARACTER_WIDTH * size / TEXT_SIZE
    return Word(text, Box(left, top, left + width, top + size), size, confidence)


def build_page(drawing):
    """Read `=` as a horizontal rule, `|` as a vertical rule and `+` as part of both."""
    lines = dedent(drawing).strip("\n").split("\n")
    columns = ["".join(characters) for characters in zip_longest(*lines, fillvalue=" ")]
    words = [
        build_word(match[0], match.start() * CHARACTER_WIDTH, index * LINE_HEIGHT + 1)
        for index, line in enumerate(lines)
        for match in WORD_PATTERN.finditer(line)
    ]
    rules = Rules(
        horizontal=_find_rules(lines, HORIZONTAL_RULE_PATTERN, LINE_HEIGHT, CHARACTER_WIDTH),
        vertical=_find_rules(columns, VERTICAL_RULE_PATTERN, CHARACTER_WIDTH, LINE_HEIGHT),
    )
    return Page(len(lines) * LINE_HEIGHT, tuple(words), rules)


def read_drawing(drawing):
    return list_contents(build_page_blocks(build_page(drawing)))


def list_contents(blocks):
    """Return the text of each line, and the cell texts of each table by row."""
    return [block.text if isinstance(block, Line) else _list_rows(block) for block in blocks]


def _list_rows(table):
    row_count = max(cell.row_index for cell in table.cells) + 1
    column_count = max(cell.column_index for cell in table.cells) + 1
    rows = [[""] * column_count for _ in range(row_count)]
    for cell in table.cells:
        rows[cell.row_index][cell.column_index] = cell.text
    return rows


def _find_rules(texts, pattern, text_pitch, character_pitch):
    return tuple(
        Rule(
            position=(index + 0.5) * text_pitch,
            start=(match.start() + 0.5) * character_pitch,
            end=(match.end() - 0.5) * character_pitch,
        )
        for index, text in enumerate(texts)
        for match in pattern.finditer(text)
    )
