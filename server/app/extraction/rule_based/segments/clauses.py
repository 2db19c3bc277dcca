"""Splits a line that holds several events into one clause for each."""

import re
from bisect import bisect_left
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import filterfalse, pairwise

from app.extraction.rule_based.segments.prose import is_prose
from app.extraction.rule_based.segments.token_groups import group_tokens, is_connecting_text
from app.extraction.rule_based.tokens.merging import RESCHEDULING_PATTERN
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern
from app.extraction.rule_based.tokens.token_types import Token
from app.extraction.rule_based.tokens.tokenizer import split_around_tokens, tokenize

MAX_TITLE_LENGTH = 90
SENTENCE_PUNCTUATION = tuple(".!,:。！，：")

NOT_AN_ABBREVIATION = r"(?<!\b(?:dr|mr|ms|st|vs|rm)\.)(?<!\bmrs\.)(?<!\bprof\.)(?<![ ][a-z]\.)"
SENTENCE_END_PATTERN = compile_pattern(
    rf"[.!?](?<!\.\.){NOT_AN_ABBREVIATION}\s++(?-i:(?=[A-Z]))|[。！？]"
)
# In order of strength.
CLAUSE_END_PATTERNS = (
    compile_pattern(r"[;；]"),
    SENTENCE_END_PATTERN,
    compile_pattern(r"(?<=\d)[ ](?=(?:[a-z][a-z ]{2,20}|\w{1,2}[ ]?)[:=]\s*$)"),
    compile_pattern(
        r"(?:[,，、]|[ ](?:and|then|but|[/|])(?=[ ]))(?:[ ](?:and|then|but|followed[ ]by)\b)*"
    ),
)
RUN_ON_PATTERN = compile_pattern(rf"，?{HAN}|,?[ ](?-i:[a-z])")
ITEM_PREFIX_PATTERN = compile_pattern(r"[^a-z一-鿿]*")


@dataclass(frozen=True)
class Clause:
    """`tokens` are positioned in `text`."""

    text: str
    tokens: list[Token]
    is_prose: bool = False

    @cached_property
    def token_groups(self) -> list[list[Token]]:
        return group_tokens(self.text, self.tokens)

    @property
    def starts_with_token(self) -> bool:
        first_start = self.tokens[0].start if self.tokens else len(self.text)
        return ITEM_PREFIX_PATTERN.fullmatch(self.text, 0, first_start) is not None


def split_clauses(text: str) -> list[Clause]:
    line = Clause(text, tokenize(text))
    sentences = [line]
    if _is_running_text(line):
        sentences = _split_at_positions(replace(line, is_prose=True), _find_sentence_ends(line))
    return [
        clause
        for part in sentences
        for clause in _split_at_positions(part, _find_clause_ends(part))
    ]


def _is_running_text(line: Clause) -> bool:
    """A title may read like a sentence: "Why we test" alone, or "10:00 Why we test"."""
    if not is_prose(line.text):
        return False
    if not line.tokens:
        return len(line.text) > MAX_TITLE_LENGTH or line.text.endswith(SENTENCE_PUNCTUATION)
    if not line.starts_with_token:
        return True
    gaps = split_around_tokens(line.text, line.tokens)
    return bool(RUN_ON_PATTERN.match(next(filterfalse(is_connecting_text, gaps[1:]), "")))


def _find_sentence_ends(line: Clause) -> list[int]:
    token_interiors = {
        index for token in line.tokens for index in range(token.start + 1, token.end)
    }
    ends = (match.end() for match in SENTENCE_END_PATTERN.finditer(line.text))
    return [end for end in ends if end not in token_interiors and end < len(line.text)]


def _find_clause_ends(sentence: Clause) -> list[int]:
    if len(sentence.token_groups) < 2 or RESCHEDULING_PATTERN.search(sentence.text):
        return []
    ends = []
    for group, next_group in pairwise(sentence.token_groups):
        gap_start, gap_end = group[-1].end, next_group[0].start
        if is_connecting_text(sentence.text[gap_start:gap_end]):
            continue
        separator = _find_separator(sentence.text, gap_start, gap_end)
        if separator:
            ends.append(separator.end())
        else:
            ends.append(gap_end if sentence.starts_with_token else gap_start)
    return ends


def _find_separator(text: str, start: int, end: int) -> re.Match[str] | None:
    for pattern in CLAUSE_END_PATTERNS:
        if matches := list(pattern.finditer(text, start, end)):
            return matches[-1]
    return None


def _split_at_positions(clause: Clause, positions: list[int]) -> list[Clause]:
    if not positions:
        return [clause]
    token_starts = [token.start for token in clause.tokens]
    parts = []
    for start, end in pairwise([0, *positions, len(clause.text)]):
        tokens = clause.tokens[bisect_left(token_starts, start) : bisect_left(token_starts, end)]
        shifted = [
            replace(token, start=token.start - start, end=token.end - start) for token in tokens
        ]
        parts.append(Clause(clause.text[start:end], shifted, clause.is_prose))
    return parts
