"""Joins pages into a document."""

from collections.abc import Sequence
from dataclasses import replace

from app.extraction.rule_based.document import Document, Line, Page, Table
from app.extraction.rule_based.readers.geometry.margins import remove_margin_text
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks


def build_document(pages: Sequence[Page]) -> Document:
    blocks: list[Line | Table] = []
    indexed_pages = []
    for page in remove_margin_text(pages):
        start_index = len(blocks)
        blocks.extend(build_page_blocks(page))
        indexed_pages.append(replace(page, block_indexes=range(start_index, len(blocks))))
    return Document(
        blocks=tuple(blocks),
        is_truncated=any(page.is_truncated for page in pages),
        pages=tuple(indexed_pages),
    )
