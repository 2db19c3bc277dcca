"""Removes page numbers and repeated headers and footers."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from app.extraction.rule_based.document import Page
from app.extraction.rule_based.readers.geometry.text_rows import (
    TextRow,
    group_text_rows,
    list_words,
)

# The fraction of the page height, from the top or bottom edge.
MARGIN_RATIO = 0.1

MIN_TABLE_HEADER_PHRASE_COUNT = 3


def remove_margin_text(pages: Sequence[Page]) -> Iterator[Page]:
    """Yield `pages` with a running header or footer only where it first appears."""
    earlier_texts: set[tuple[str, ...]] = set()
    for page_number, page in enumerate(pages, start=1):
        number_pattern = _compile_page_number_pattern(page_number, len(pages))
        rows = group_text_rows(page.words)
        removed_rows = []
        page_texts = set()
        for row in (row for row in rows if _is_in_margin(row, page)):
            texts = tuple(filter(None, (number_pattern.sub("", item.text) for item in row.phrases)))
            page_texts.add(texts)
            if not texts or (texts in earlier_texts and len(texts) < MIN_TABLE_HEADER_PHRASE_COUNT):
                removed_rows.append(row)
        earlier_texts |= page_texts
        yield replace(page, words=tuple(list_words(row for row in rows if row not in removed_rows)))


def _compile_page_number_pattern(page_number: int, page_count: int) -> re.Pattern[str]:
    number = rf"{page_number}( ?(of|/) ?{page_count})?"
    return re.compile(rf"\bpage {number}|^[-–— ]*{number}[-–— ]*$|[第共] ?\d+ ?页", re.IGNORECASE)


def _is_in_margin(row: TextRow, page: Page) -> bool:
    margin = MARGIN_RATIO * page.height
    return not margin < row.box.center_y < page.height - margin
