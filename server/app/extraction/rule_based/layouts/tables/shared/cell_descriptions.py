"""Splits the lines of a cell into title, location and notes."""

from app.extraction.rule_based.description import (
    Description,
    merge_descriptions,
    split_description,
)
from app.extraction.rule_based.fields.event_words import COURSE_CODE
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR

# A line break before one of these ends the title, where any other may only wrap it.
_DETAIL_LINE_BREAK_PATTERN = compile_pattern(rf"""
    (?<![:：]) \n (?=
        [-•*·][ ]                                   # bullet
        | (?:[a-z]{{3,12}}|{HAN}{{2,4}})[:：]        # label
        | \((?!lab|[ivx]+\b)(?-i:[A-Z]{{2,3}})\)(?:\n|$)   # initials of a teacher
        | {HAN}{{2,4}}[(（]{HAN}{{0,4}}(?:师|教授|助教)[)）]    # name and rank
    )
""")
_COURSE_SECTION_PATTERN = compile_pattern(rf"{COURSE_CODE}-\w{{1,4}}")


def split_cell_description(text: str) -> Description:
    """A first line such as "MATH 210-002" is the title, although a room code looks the same."""
    first_line, _, other_lines = text.strip().partition("\n")
    if not _COURSE_SECTION_PATTERN.fullmatch(first_line):
        return split_description(_DETAIL_LINE_BREAK_PATTERN.sub(FIELD_SEPARATOR, text))
    details = split_description(other_lines)
    return merge_descriptions([Description(first_line, notes=details.title), details])
