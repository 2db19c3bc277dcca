"""Joins pages into a document."""

from collections.abc import Sequence
from dataclasses import replace

from app.extraction.rule_based.document import Cell, Document, Line, Page, Table
from app.extraction.rule_based.readers.geometry.margins import remove_margin_text
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks
from app.extraction.rule_based.readers.geometry.text_rows import PHRASE_SEPARATOR


def build_document(pages: Sequence[Page]) -> Document:
    blocks: list[Line | Table] = []
    indexed_pages = []
    for page in remove_margin_text(pages):
        start_index = len(blocks)
        page_blocks = build_page_blocks(page)
        if blocks and page_blocks:
            page_blocks[0] = _continue_table(blocks[-1], page_blocks[0])
        blocks.extend(page_blocks)
        indexed_pages.append(replace(page, block_indexes=range(start_index, len(blocks))))
    return Document(
        blocks=tuple(blocks),
        is_truncated=any(page.is_truncated for page in pages),
        pages=tuple(indexed_pages),
    )


def _continue_table(previous_block: Line | Table, block: Line | Table) -> Line | Table:
    """Read the last row of a table as cells where it stands alone at the top of the next page."""
    if isinstance(previous_block, Line) or isinstance(block, Table):
        return block
    texts = block.text.split(PHRASE_SEPARATOR)
    if len(texts) == 1 or len(texts) != len({cell.column_index for cell in previous_block.cells}):
        return block
    cells = (Cell(text, 0, index, confidence=block.confidence) for index, text in enumerate(texts))
    return Table(tuple(cells))
