"""Splits the lines of a cell into title, location and notes."""

from itertools import pairwise

from app.extraction.rule_based.description import (
    Description,
    merge_descriptions,
    split_description,
)
from app.extraction.rule_based.fields.event_words import COURSE_CODE
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR

_MAX_UNSPLIT_LENGTH = 100
_MAX_WORD_LENGTH = 12
# A shorter line, such as "Keynote", only introduces the title.
_MIN_TITLE_LINE_LENGTH = 16
_MIN_WRAPPED_WIDTH_SHARE = 0.8
# A line break before one of these ends the title, where any other may only wrap it.
_DETAIL_LINE_BREAK_PATTERN = compile_pattern(rf"""
    (?<![:：]) \n (?=
        (?:[-•*·]|\d\d?[.)])[ ]                     # bullet or list number
        | (?:[a-z]{{3,12}}|{HAN}{{2,4}})[:：]        # label
        | \((?!lab|[ivx]+\b)(?-i:[A-Z]{{2,3}})\)(?:\n|$)   # initials of a teacher
        | {HAN}{{2,4}}[(（]{HAN}{{0,4}}(?:师|教授|助教)[)）]    # name and rank
    )
""")
_COURSE_SECTION_PATTERN = compile_pattern(rf"{COURSE_CODE}[-.]\w{{1,4}}")


def split_cell_description(text: str) -> Description:
    """A first line such as "MATH 210-002" is the title, although a room code looks the same."""
    title_text, _, detail_text = text.strip().partition("\n")
    if _COURSE_SECTION_PATTERN.fullmatch(title_text):
        description = Description(title_text)
    else:
        title_text, detail_text = _split_at_details(text)
        description = split_description(_DETAIL_LINE_BREAK_PATTERN.sub(FIELD_SEPARATOR, title_text))
    if not detail_text:
        return description
    details = split_description(detail_text)
    return merge_descriptions([description, Description(notes=details.title), details])


def _split_at_details(text: str) -> tuple[str, str]:
    """In a long text, the title ends at the first line that the next word would have fitted."""
    if len(text) <= _MAX_UNSPLIT_LENGTH:
        return text, ""
    lines = text.split("\n")
    min_wrapped_length = _MIN_WRAPPED_WIDTH_SHARE * max(map(len, lines))
    for index, (line, next_line) in enumerate(pairwise(lines), 1):
        next_word, _, _ = next_line[:_MAX_WORD_LENGTH].partition(" ")
        is_wrapped = len(line) + len(next_word) >= min_wrapped_length
        if not is_wrapped and len(line) >= _MIN_TITLE_LINE_LENGTH and line[-1] not in ":：":
            return "\n".join(lines[:index]), "\n".join(lines[index:])
    return text, ""
