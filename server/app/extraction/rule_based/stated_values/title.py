"""Finds the title of a whole source."""

import math

from app.extraction.rule_based.description import join_wrapped_texts
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.fields.event_words import (
    has_event_noun,
    is_event_type,
    is_generic_heading,
    is_institution,
)
from app.extraction.rule_based.segments.segment import MIN_HEADING_PROMINENCE, Segment
from app.extraction.rule_based.segments.wrapping import have_similar_prominence
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.tokenizer import ADDRESS_PATTERN

MAX_TITLE_LINE_COUNT = 4
MAX_OPENING_LINE_COUNT = 3
MAX_OPENING_TITLE_LENGTH = 100
# A logo or an initial is often the largest text, so shorter texts count for less.
FULL_WEIGHT_SIZE = 12
# So do the name of a series or an institution, and a call to book.
SECONDARY_TEXT_WEIGHT = 0.65
# Less than the step between two heading levels.
EVENT_NAME_WEIGHT = 1.1
MAX_NOISE_LENGTH = 4
MIN_SHORT_TEXT_CONFIDENCE = 0.95

NOTICE_TITLE_PATTERN = compile_pattern(
    r".*?关于(?:举办|举行|召开|开展|组织)?(?P<title>.{2,}?)的?(?:通知|公告)"
)
SECONDARY_TEXT_PATTERN = compile_pattern(
    r"\b(?:series|regist\w+|rsvp|tickets?|sign[ ]up|sponsors)\b|系列|讲坛|报名"
)
PRESENTER_PATTERN = compile_pattern(
    r"\b(?:presents?|(?:presented|hosted|sponsored)[ ]by|invites?)\b"
)


def find_document_title(segments: list[Segment]) -> str | None:
    return find_display_title(segments) or find_opening_title(segments)


def find_display_title(segments: list[Segment]) -> str | None:
    """Return the most prominent heading, which may run over several lines of similar size.

    A poster's "WORKSHOP" is completed by the next most prominent heading, which is its subject.
    """
    blocks: list[list[Segment]] = [[]]
    for segment in segments:
        if not _is_display_text(segment):
            blocks.append([])
        elif blocks[-1] and _continues_block(blocks[-1], segment):
            blocks[-1].append(segment)
        else:
            blocks.append([segment] if segment.is_heading else [])
    ranked_blocks = sorted(filter(None, blocks), key=_weigh_block, reverse=True)
    headings = list(map(_join_block, ranked_blocks[:2]))
    if not headings:
        return None
    if ranked_blocks[0][0].line.box and is_event_type(headings[0]):
        return ": ".join(headings)
    return _shorten_notice_title(headings[0])


def find_opening_title(segments: list[Segment]) -> str | None:
    """Return the first line of a source without headings, if it reads as a title."""
    for segment in segments[:MAX_OPENING_LINE_COUNT]:
        if segment.timing.has_day or segment.timing.has_time:
            return None
        text = clean_field(segment.line.text)
        is_short = len(text) <= MAX_OPENING_TITLE_LENGTH and not text.endswith("?")
        is_credit = PRESENTER_PATTERN.search(text) or ADDRESS_PATTERN.search(text)
        if segment.is_title_line and is_short and not is_credit:
            return _shorten_notice_title(segment.title or text if segment.role else text)
    return None


def _is_display_text(segment: Segment) -> bool:
    timing = segment.timing
    is_enlarged = segment.is_heading or segment.line.prominence >= MIN_HEADING_PROMINENCE
    if not is_enlarged or segment.role or timing.date or timing.has_time:
        return False
    if segment.line.text.endswith(":") and not segment.line.box:
        return False
    text = clean_field(segment.remainder)
    # A drawing is often recognised as a few characters.
    is_noise = len(text) <= MAX_NOISE_LENGTH and segment.line.confidence < MIN_SHORT_TEXT_CONFIDENCE
    return len(text) > 1 and not (
        is_noise or is_generic_heading(text) or PRESENTER_PATTERN.search(text)
    )


def _continues_block(block: list[Segment], segment: Segment) -> bool:
    """Only text on a page wraps; two Markdown headings in a row are two headings."""
    if segment.line.box is None or len(block) >= MAX_TITLE_LINE_COUNT:
        return False
    is_one_word = len(block) == 1 and block[0].line.text.isascii() and " " not in block[0].line.text
    return have_similar_prominence(block[-1].line, segment.line) or (
        is_one_word and not segment.is_prose
    )


def _weigh_block(block: list[Segment]) -> float:
    text = _join_block(block)
    weight = max(segment.line.prominence for segment in block)
    if block[0].line.box:
        weight *= math.sqrt(min(len(text.encode(errors="replace")) / FULL_WEIGHT_SIZE, 1))
    if SECONDARY_TEXT_PATTERN.search(text) or is_institution(text):
        return weight * SECONDARY_TEXT_WEIGHT
    return weight * EVENT_NAME_WEIGHT if has_event_noun(text) else weight


def _join_block(block: list[Segment]) -> str:
    return clean_field(join_wrapped_texts(segment.line.text for segment in block))


def _shorten_notice_title(title: str) -> str:
    """Reduce 关于召开家长会的通知 to 家长会."""
    match = NOTICE_TITLE_PATTERN.fullmatch(title[:MAX_OPENING_TITLE_LENGTH])
    return match["title"] if match else title
