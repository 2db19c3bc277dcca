"""Recognizes the breaks of a timetable, which are no events."""

from app.extraction.rule_based.tokens.rule import compile_pattern

# Matched without spaces, since a break is often lettered across the days: L, U, N, C, H.
_BREAK_PATTERN = compile_pattern(r"""
    (?: (?:short|long|tea|coffee|morning|afternoon|lunch)?break | lunch(?:time)? | recess | interval
        | 午休 | [午晚][饭餐] | 大?课间操?(?:休息)? | 休息 )+
""")


def is_break(text: str) -> bool:
    """Also match backwards, which is how a word rotated to run upwards is read."""
    letters = "".join(filter(str.isalnum, text))
    return bool(_BREAK_PATTERN.fullmatch(letters) or _BREAK_PATTERN.fullmatch(letters[::-1]))
