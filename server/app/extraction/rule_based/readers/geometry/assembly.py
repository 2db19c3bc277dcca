"""Joins pages into a document, without page numbers and repeated headers and footers."""

import re
from collections.abc import Sequence

from app.extraction.rule_based.document import Document, Line, Table
from app.extraction.rule_based.readers.geometry.page_blocks import build_page_blocks
from app.extraction.rule_based.readers.page import Page

# Headers and footers lie within this fraction of the page height from the top or bottom edge.
MARGIN_RATIO = 0.09

PAGE_NUMBER_PATTERN = re.compile(
    r"\bpage\s+\d+(\s*(of|/)\s*\d+)?|[第共]\s*\d+\s*页|(^|\t)[-–— ]*\d{1,2}( of \d+)?[-–— ]*$",
    re.IGNORECASE,
)


def build_document(pages: Sequence[Page]) -> Document:
    blocks: list[Line | Table] = []
    earlier_margin_texts: set[str] = set()
    for page_number, page in enumerate(pages, start=1):
        margin_texts = set()
        for block in build_page_blocks(page):
            if len(pages) > 1 and isinstance(block, Line) and _is_in_margin(block, page):
                text = _remove_page_number(block.text, page_number, len(pages))
                margin_texts.add(text)
                if not text or text in earlier_margin_texts:
                    continue
            blocks.append(block)
        earlier_margin_texts |= margin_texts
    return Document(tuple(blocks), is_truncated=any(page.is_truncated for page in pages))


def _is_in_margin(line: Line, page: Page) -> bool:
    margin = MARGIN_RATIO * page.height
    return line.box is not None and not margin < line.box.center_y < page.height - margin


def _remove_page_number(text: str, page_number: int, page_count: int) -> str:
    fraction_pattern = rf"(^|\t){page_number} ?/ ?{page_count}$"
    return PAGE_NUMBER_PATTERN.sub("", re.sub(fraction_pattern, "", text)).strip()
