"""The rule type of the grammar, and the pattern parts that several rules share.

Rules run in priority order. Each match is overwritten with a mask character, so a later rule
cannot match it again but can test what kind of token is next to its own match.

A lookahead at the start of a pattern lists its possible first characters, for speed alone.
"""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from app.extraction.rule_based.tokens.token_types import Token

DATE_MASK = "\x01"
WEEKDAY_MASK = "\x02"
TIME_MASK = "\x03"
OTHER_MASK = "\x04"

# Possessive, so that a long run of spaces is scanned once.
SPACE = r"\s*+"
LETTER = r"[A-Za-zÀ-ɏ]"
HAN = r"[一-鿿]"
WORD_START = r"(?<![0-9A-Za-zÀ-ɏ])"
WORD_END = rf"(?!{LETTER})"
NUMBER_START = rf"{WORD_START}(?<!\d[.:/])"
NUMBER_END = r"(?![.:/]?\d)"
RANGE_SEPARATOR = rf"{SPACE}(?:-{{1,2}}>?|~|to|until|till?|through|thru|至|到){SPACE}"
LIST_SEPARATOR = rf"{SPACE}(?:,{SPACE}(?:and|&)|[,&+、和及与]|and){SPACE}"

CONTEXT_LENGTH = 24


@dataclass(frozen=True)
class Rule:
    """`build_tokens` returns no tokens to reject a match, which later rules may then claim.

    `trigger` is a fast pattern that finds a part of every match in the masked, lower-case text.
    The tokenizer skips the rule if the trigger is absent.
    """

    pattern: re.Pattern[str]
    build_tokens: Callable[[re.Match[str]], Sequence[Token]]
    trigger: re.Pattern[str]


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile a verbose, case-insensitive pattern in which Chinese text is not a word character."""
    return re.compile(pattern, re.VERBOSE | re.IGNORECASE | re.ASCII)


def is_preceded_by(match: re.Match[str], pattern: re.Pattern[str]) -> bool:
    """Test `pattern`, which must end in `$`, on the CONTEXT_LENGTH characters before `match`."""
    context_start = max(0, match.start() - CONTEXT_LENGTH)
    return pattern.search(match.string, context_start, match.start()) is not None


def is_followed_by(match: re.Match[str], pattern: re.Pattern[str]) -> bool:
    return pattern.match(match.string, match.end()) is not None
