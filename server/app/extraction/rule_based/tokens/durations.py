"""The length of an event, stated in place of its end time."""

import re

from app.extraction.rule_based.tokens.clock import MINUTES_PER_HOUR
from app.extraction.rule_based.tokens.rule import Rule, compile_pattern
from app.extraction.rule_based.tokens.token_types import DurationToken

# An end time cannot express a length of a day or more.
MAX_DURATION_MINUTES = 12 * MINUTES_PER_HOUR

DURATION_PATTERN = compile_pattern(r"""
    (?: \bfor[ ] | \b(?:duration|length):?[ ] | 时长:?[ ]? | (?P<bracket>\() ) (?=\d)
    (?: (?P<hours>\d\d?(?:\.\d\d?)?) [ ]? (?:(?:hours?|hrs?|h)(?![a-z])|个?小时) )?
    (?: [ ]? (?P<minutes>\d{1,3}) [ ]? (?:min(?:ute)?s?\b|分钟) )?
    (?(bracket)\))
""")


def _build_duration(match: re.Match[str]) -> list[DurationToken]:
    minutes = round(float(match["hours"] or 0) * MINUTES_PER_HOUR) + int(match["minutes"] or 0)
    return [DurationToken(*match.span(), minutes)] if 0 < minutes <= MAX_DURATION_MINUTES else []


DURATION_RULE = Rule(DURATION_PATTERN, _build_duration, re.compile(r"\d ?(?:h|min|个?小时|分钟)"))
