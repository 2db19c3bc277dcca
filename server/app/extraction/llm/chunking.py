"""Divides a source among concurrent model calls, so that each has few events to write."""

import math
import re
from dataclasses import dataclass
from itertools import accumulate, pairwise

from app.extraction.llm.pages import EncodedImage, Page

MAX_CHUNK_COUNT = 10
LINES_PER_CHUNK = 25
CHARACTERS_PER_CHUNK = 2_000

# A longer line is a paragraph or a list, not a table row, and may be divided between clauses.
MAX_INDIVISIBLE_LINE_LENGTH = 1_000
CLAUSE_END_PATTERN = re.compile(r"(?<=[;；。])|(?<=\. )")

MAX_CONTEXT_TEXT_LENGTH = 24_000
# A scanned page can have this much text from a page number or a scanner's watermark.
MAX_SCANNED_PAGE_TEXT_LENGTH = 60

Part = str | EncodedImage


@dataclass(frozen=True, repr=False)
class Chunk:
    """The input of one call, which transcribes `target` and reads the rest as context."""

    target: tuple[Part, ...]
    preceding_context: tuple[Part, ...] = ()
    following_context: tuple[Part, ...] = ()


def split_text(text: str) -> list[Chunk]:
    """Return chunks of about equal length whose targets concatenate to `text`."""
    segments = _split_segments(text)
    segment_count = sum(1 for segment in segments if segment.strip())
    chunk_count = math.ceil(max(segment_count / LINES_PER_CHUNK, len(text) / CHARACTERS_PER_CHUNK))

    segment_offsets = list(accumulate(map(len, segments), initial=0))
    chunk_offsets = [
        _find_nearest_offset(segment_offsets, offset)
        for offset in _divide_evenly(len(text), chunk_count)
    ]
    return [
        Chunk((text[start:end],), (text[:start],), (text[end:],))
        for start, end in pairwise(chunk_offsets)
        if text[start:end].strip()
    ]


def split_pages(pages: list[Page]) -> list[Chunk]:
    page_offsets = _divide_evenly(len(pages), chunk_count=len(pages))
    return [_build_page_chunk(pages, range(start, end)) for start, end in pairwise(page_offsets)]


def _divide_evenly(length: int, chunk_count: int) -> list[int]:
    """Return the offsets, from 0 to `length`, of at most MAX_CHUNK_COUNT equal ranges."""
    chunk_count = max(1, min(chunk_count, MAX_CHUNK_COUNT))
    return [length * index // chunk_count for index in range(chunk_count + 1)]


def _find_nearest_offset(offsets: list[int], target_offset: int) -> int:
    return min(offsets, key=lambda offset: abs(offset - target_offset))


def _split_segments(text: str) -> list[str]:
    segments = []
    for line in text.splitlines(keepends=True):
        if len(line) > MAX_INDIVISIBLE_LINE_LENGTH:
            segments.extend(CLAUSE_END_PATTERN.split(line))
        else:
            segments.append(line)
    return segments


def _build_page_chunk(pages: list[Page], target_indexes: range) -> Chunk:
    target: list[Part] = []
    for index in target_indexes:
        target += [_format_page_label(index), pages[index].image, pages[index].text]

    preceding_context: list[Part] = []
    following_context: list[Part] = []
    for index, part in sorted(_select_context_parts(pages, target_indexes).items()):
        context = preceding_context if index < target_indexes.start else following_context
        context += [_format_page_label(index), part]
    return Chunk(tuple(target), tuple(preceding_context), tuple(following_context))


def _select_context_parts(pages: list[Page], target_indexes: range) -> dict[int, Part]:
    """Select the first and the adjacent pages, then the text of the nearest other pages."""
    essential_indexes = {0, target_indexes.start - 1, target_indexes.stop}
    context_indexes = sorted(
        (index for index in range(len(pages)) if index not in target_indexes),
        key=lambda index: (index not in essential_indexes, abs(index - target_indexes.start)),
    )

    parts: dict[int, Part] = {}
    remaining_length = MAX_CONTEXT_TEXT_LENGTH
    for index in context_indexes:
        page = pages[index]
        if index in essential_indexes and len(page.text) <= MAX_SCANNED_PAGE_TEXT_LENGTH:
            parts[index] = page.image
        elif 0 < len(page.text) <= remaining_length:
            parts[index] = page.text
            remaining_length -= len(page.text)
    return parts


def _format_page_label(index: int) -> str:
    return f"[page {index + 1}]"
