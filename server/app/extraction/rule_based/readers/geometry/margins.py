"""Removes page numbers and repeated headers and footers."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace

from app.extraction.rule_based.document import Page, Word
from app.extraction.rule_based.readers.geometry.text_rows import (
    PHRASE_SEPARATOR,
    TextRow,
    group_text_rows,
    measure_gap,
    split_between,
)

# The fraction of the page height, from the top or bottom edge.
MARGIN_RATIO = 0.1

# In line heights.
MIN_BODY_GAP = 0.5

MIN_TABLE_ROW_PHRASE_COUNT = 3


def remove_margin_text(pages: Sequence[Page]) -> Iterator[Page]:
    """Yield `pages` without running footers, and with a running header only on its first page."""
    margin_texts = [
        _read_margin_texts(page, _compile_page_number_pattern(page_number, len(pages)))
        for page_number, page in enumerate(pages, start=1)
    ]
    page_counts = Counter(text for texts in margin_texts for text in set(texts.values()))
    earlier_texts: set[str] = set()
    for page, texts in zip(pages, margin_texts, strict=True):
        removed_words: set[Word] = set()
        for row, text in texts.items():
            is_footer = row.box.top > page.height / 2 and page_counts[text] > 1
            if not text or is_footer or text in earlier_texts:
                removed_words.update(row.words)
        earlier_texts.update(texts.values())
        yield replace(page, words=tuple(word for word in page.words if word not in removed_words))


def _read_margin_texts(page: Page, number_pattern: re.Pattern[str]) -> dict[TextRow, str]:
    """Return the text of each margin row without its page number. Omit the rows of a table."""
    texts = {}
    for row in _list_margin_rows(page):
        text = number_pattern.sub("", row.separated_text).strip()
        if len(text.split(PHRASE_SEPARATOR)) < MIN_TABLE_ROW_PHRASE_COUNT:
            texts[row] = text
    return texts


def _compile_page_number_pattern(page_number: int, page_count: int) -> re.Pattern[str]:
    number = rf"{page_number}(\s?(of|/)\s?{page_count})?"
    return re.compile(rf"\bpage\s{number}|^[-–— ]*{number}[-–— ]*$|[第共] ?\d+ ?页", re.IGNORECASE)


def _list_margin_rows(page: Page) -> list[TextRow]:
    """Return the rows in the margins that white space separates from the body."""
    margin = MARGIN_RATIO * page.height
    groups = split_between(
        group_text_rows(page.words), lambda *pair: measure_gap(*pair) > MIN_BODY_GAP
    )
    return [
        row
        for rows in groups
        if rows[-1].box.center_y < margin or rows[0].box.center_y > page.height - margin
        for row in rows
    ]
