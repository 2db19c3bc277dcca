"""The entry point of the date and time grammar, for English and Chinese."""

import re
from collections.abc import Iterable, Sequence

from app.extraction.rule_based.tokens.durations import DURATION_RULE
from app.extraction.rule_based.tokens.merging import merge_tokens
from app.extraction.rule_based.tokens.named_dates import NAMED_DATE_RULES
from app.extraction.rule_based.tokens.numeric_dates import (
    DAY_OF_MONTH_RULE,
    NUMERIC_DATE_RULES,
    YEAR_FIRST_RULE,
)
from app.extraction.rule_based.tokens.recurrence import RECURRENCE_RULES
from app.extraction.rule_based.tokens.relative_dates import RELATIVE_DATE_RULES
from app.extraction.rule_based.tokens.rule import (
    DATE_MASK,
    OTHER_MASK,
    TIME_MASK,
    WEEKDAY_MASK,
    Rule,
    compile_pattern,
)
from app.extraction.rule_based.tokens.term_units import PERIOD_RULE, WEEK_RULES
from app.extraction.rule_based.tokens.time_zones import EXPLICIT_ZONE_RULES, ZONE_ALIAS_RULE
from app.extraction.rule_based.tokens.times import TIME_RULES
from app.extraction.rule_based.tokens.token_types import DateToken, TimeToken, Token, WeekdayToken
from app.extraction.rule_based.tokens.weekdays import DAY_CODE_RULE, WEEKDAY_RULES

FIELD_SEPARATOR = "\t"
MASKS = {DateToken: DATE_MASK, WeekdayToken: WEEKDAY_MASK, TimeToken: TIME_MASK}
# One character for one, so that positions in the folded text are positions in the input.
PUNCTUATION_FOLDING = str.maketrans("‐‑‒–—―−－→～〜：，；（）【】／．’", "---------~~:,;()[]/.'")

ADDRESS_PATTERN = compile_pattern(
    r"\b(?:https?://|www\.)[!-~]++|(?<![\w.+-])[\w.+-]++@[a-z][\w-]*+\.[\w.]++"
)
NUMBER_LABEL = r"""(?:
    [$£€¥§\#]
    | \b(?: room|rm|section|sec|chapter|chap|ch|page|pp|version|v|age|grade|exercise|problem|figure
            |suite|unit|level|gate|platform|score|rated|won|lost )s?\.?
)"""
ITEM_LABEL = r"""\b(?:
    room|hall|lab|studio|court|block|building|group|team|section|day|session|lecture|round
    |quiz|part|assignment|homework
)"""
NAMED_WEEKDAY = r"""
    \b(?:(?<!every[ ])last|happy|good|black|ash|palm|easter|cyber|shrove|maundy|giving|mothering)
    [ ][a-z]{3,6}day\b
"""
NON_TOKEN = rf"""(?:
    {NUMBER_LABEL} [ ]? \d++ (?:[./-]\d++){{0,3}}+ (?!:\d|[ ]?[ap]m\b)      # "Room 3.15", "$12.30"
    | {ITEM_LABEL} [ ] (?: [a-h]\b | \d\d?(?=[ ]-[ ]|:[ ]) )              # "Hall F", "Lab 1 - 2pm"
    | {NAMED_WEEKDAY} (?![ ](?:of|in)[ ]) | \bsat[ ](?:prep|test|exam)
    | (?<=章)第?.节 | 下个?月\d\d?[日号] | \(农历[^()]{{1,20}}\)
)"""
# The prefix only rejects most positions early.
NON_TOKEN_PATTERN = compile_pattern(rf"(?:\b(?=[a-z])|(?=[$£€¥§\#(下])|(?<=章)){NON_TOKEN}")

# A month name or a four-digit year outranks a label: "Lab 3 March" holds a date, "Room 3/4" none.
UNMISTAKABLE_RULES = (*EXPLICIT_ZONE_RULES, YEAR_FIRST_RULE, *NAMED_DATE_RULES)
CONTEXTUAL_RULES = (
    *NUMERIC_DATE_RULES,
    *RECURRENCE_RULES,
    *WEEK_RULES,
    *RELATIVE_DATE_RULES,
    *WEEKDAY_RULES,
    PERIOD_RULE,
    DAY_CODE_RULE,
    DURATION_RULE,
    *TIME_RULES,
    DAY_OF_MONTH_RULE,
    ZONE_ALIAS_RULE,
)


def tokenize(text: str) -> list[Token]:
    """Return the date, time and recurrence tokens of `text`, in order and without overlap."""
    folded_text = text.translate(PUNCTUATION_FOLDING)
    masked_text = folded_text
    if has_address(masked_text):
        masked_text = ADDRESS_PATTERN.sub(_mask_match, masked_text)
    unmistakable_tokens, masked_text = _apply_rules(UNMISTAKABLE_RULES, masked_text)
    masked_text = NON_TOKEN_PATTERN.sub(_mask_match, masked_text)
    contextual_tokens, _ = _apply_rules(CONTEXTUAL_RULES, masked_text)
    tokens = sorted(unmistakable_tokens + contextual_tokens, key=lambda token: token.start)
    return merge_tokens(folded_text, tokens)


def has_address(text: str) -> bool:
    """Return False if ADDRESS_PATTERN cannot match, much faster than the pattern does."""
    return "@" in text or "://" in text or "www." in text.lower()


def split_around_tokens(text: str, tokens: Iterable[Token]) -> list[str]:
    """Return the text before each token, and the text after the last."""
    gaps = []
    position = 0
    for token in tokens:
        gaps.append(text[position : token.start])
        position = token.end
    return [*gaps, text[position:]]


def remove_tokens(text: str, tokens: Iterable[Token]) -> str:
    """Replace each token with FIELD_SEPARATOR, which `split_description` reads as a boundary."""
    return FIELD_SEPARATOR.join(split_around_tokens(text, tokens))


def _apply_rules(rules: Iterable[Rule], text: str) -> tuple[list[Token], str]:
    """Return the tokens that `rules` find, and `text` with those tokens masked."""
    tokens: list[Token] = []
    lower_case_text = text.lower()
    for rule in rules:
        if not rule.trigger.search(lower_case_text):
            continue
        matches = rule.pattern.finditer(text)
        if rule_tokens := [token for match in matches for token in rule.build_tokens(match)]:
            tokens += rule_tokens
            text = _mask_tokens(text, rule_tokens)
            lower_case_text = text.lower()
    return tokens, text


def _mask_match(match: re.Match[str]) -> str:
    return OTHER_MASK * len(match[0])


def _mask_tokens(text: str, tokens: Sequence[Token]) -> str:
    parts = split_around_tokens(text, tokens)
    for index, token in enumerate(tokens):
        parts[index] += MASKS.get(type(token), OTHER_MASK) * (token.end - token.start)
    return "".join(parts)
