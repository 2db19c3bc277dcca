"""The unit that the line parsers work on: one clause, with its timings and its description."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import cache, cached_property

from app.extraction.rule_based.description import Description, read_location, split_description
from app.extraction.rule_based.document import Line
from app.extraction.rule_based.fields.cleaning import clean_field, has_content
from app.extraction.rule_based.fields.event_words import is_course_heading, is_generic_heading
from app.extraction.rule_based.fields.labels import Role, read_timing_label, split_label
from app.extraction.rule_based.fields.locations import is_placeholder
from app.extraction.rule_based.fields.people import is_person
from app.extraction.rule_based.segments.clauses import Clause, split_clauses
from app.extraction.rule_based.segments.date_badges import join_date_badges
from app.extraction.rule_based.segments.leading_numbers import (
    prefix_month_names,
    punctuate_compact_times,
    remove_row_numbers,
)
from app.extraction.rule_based.segments.prose import describes_no_event
from app.extraction.rule_based.segments.sentences import describe_sentence
from app.extraction.rule_based.segments.timestamps import remove_timestamps
from app.extraction.rule_based.segments.token_groups import collect_group_timings
from app.extraction.rule_based.segments.wrapping import join_wrapped_lines
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing
from app.extraction.rule_based.tokens.rule import HAN, LETTER, compile_pattern
from app.extraction.rule_based.tokens.token_types import MonthToken, Token
from app.extraction.rule_based.tokens.tokenizer import FIELD_SEPARATOR, remove_tokens

MIN_HEADING_PROMINENCE = 1.1
# Text sizes measured on a page vary by about a fifth within one font size.
MIN_MEASURED_HEADING_PROMINENCE = 1.25

# A letter of any script, but no punctuation or symbol.
WORD_PATTERN = compile_pattern(rf"{LETTER}|{HAN}|[^\x00-\u036f\u2000-\u2bff]")
FILLER_PATTERN = compile_pattern(r"""
    day[ ]?(?:\d\d?|one|two|three) | 第.天 | week | meets | (?:lec|tut)[ ]\d+ | all[ -]day | 全天
    | due | available | [一二三四五六日] | morning | afternoon | evening | [上下]午 | 晚上
    | [\d.]+[ ]?(?:hours?|hrs?|h|min(?:ute)?s?)
""")
WEEK_HEADING_PATTERN = compile_pattern(
    r"\b(?:week[ ](?:of|commencing|beginning|starting)|w/[cb])\b"
)


@dataclass(frozen=True, eq=False)
class Segment:
    """`line` holds the clause's text, and `remainder` is that text without its tokens.

    `describe_text` is `split_description`, with a cache that the segments of a source share.
    """

    line: Line
    role: Role | None
    tokens: list[Token]
    timings: list[Timing]
    remainder: str
    is_prose: bool
    describe_text: Callable[[str], Description]

    @property
    def timing(self) -> Timing:
        return self.timings[0] if self.timings else EMPTY_TIMING

    @property
    def title(self) -> str | None:
        return self.description.title

    @property
    def is_title_line(self) -> bool:
        return not self.is_prose and self.title is not None

    @property
    def is_only_location(self) -> bool:
        location = self.description.location
        return location is not None and self.title in (None, location)

    @cached_property
    def has_own_title(self) -> bool:
        return self.title is not None and not self.is_only_location

    @property
    def starts_with_token(self) -> bool:
        return not has_content(self.remainder.partition(FIELD_SEPARATOR)[0])

    @property
    def starts_section(self) -> bool:
        return self.is_heading or self.line.text.endswith((":", "："))

    @property
    def is_week_heading(self) -> bool:
        return WEEK_HEADING_PATTERN.search(self.remainder) is not None

    @property
    def month(self) -> MonthToken | None:
        return next((token for token in self.tokens if isinstance(token, MonthToken)), None)

    @cached_property
    def is_heading(self) -> bool:
        threshold = MIN_MEASURED_HEADING_PROMINENCE if self.line.box else MIN_HEADING_PROMINENCE
        return self.line.prominence >= threshold or is_course_heading(self.line.text)

    @cached_property
    def description(self) -> Description:
        """The title is None where the text names only a location, a person or nothing."""
        if self.role is Role.METADATA or not has_content(self.remainder):
            return Description()
        if self.is_prose:
            return describe_sentence(self.remainder)
        description = self.describe_text(self.remainder)
        if self.role is Role.TITLE or description.title is None:
            return description
        if self.role is Role.WHEN and description.location is None:
            return replace(description, title=None, location=read_location(description.title))
        if self.role is not None or not _is_title(description.title):
            return replace(description, title=None)
        if not self.timings and is_person(description.title):
            return Description(notes=clean_field(self.remainder))
        if self.timings and (description.location or not self.starts_with_token):
            return description
        return self._read_as_location() or description

    def _read_as_location(self) -> Description | None:
        """Text such as "Gym" stays a title too, where its position allows one."""
        text = clean_field(self.remainder)
        location = read_location(text)
        if location is None:
            return None
        may_be_title = self.timings or self.line.starts_paragraph or self.is_heading
        return Description(text if may_be_title and location == text else None, location)


def build_segments(lines: list[Line]) -> list[Segment]:
    """Repair the lines, split them into clauses, and tokenize each."""
    for prepare_lines in (
        remove_timestamps,
        join_date_badges,
        join_wrapped_lines,
        remove_row_numbers,
        prefix_month_names,
        punctuate_compact_times,
    ):
        lines = prepare_lines(lines)
    split_text, describe_text = cache(split_clauses), cache(split_description)
    return [
        _build_segment(clause, line, describe_text, starts_line=index == 0)
        for line in lines
        for index, clause in enumerate(split_text(line.text))
    ]


def _build_segment(
    clause: Clause, line: Line, describe_text: Callable[[str], Description], *, starts_line: bool
) -> Segment:
    text = clause.text.strip()
    groups = clause.token_groups
    tokens = [token for group in groups for token in group]
    remainder = remove_tokens(clause.text, tokens).strip(" ")
    role = split_label(text)[0] or (read_timing_label(remainder) if tokens else None)
    is_sentence = role is None and clause.is_prose
    is_ignored = role in (Role.METADATA, Role.BACKGROUND) or (
        is_sentence and describes_no_event(remainder)
    )
    if text != line.text:
        line = replace(line, text=text, starts_paragraph=line.starts_paragraph and starts_line)
    return Segment(
        line=line,
        role=role,
        tokens=tokens,
        timings=[] if is_ignored else collect_group_timings(clause.text, groups),
        remainder=remainder,
        is_prose=is_sentence,
        describe_text=describe_text,
    )


def _is_title(text: str) -> bool:
    if is_generic_heading(text) or is_placeholder(text) or FILLER_PATTERN.fullmatch(text):
        return False
    return WORD_PATTERN.search(text) is not None
