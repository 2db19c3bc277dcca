"""Groups the tokens of a text so that each group states one occurrence or series."""

from dataclasses import replace
from itertools import groupby

from app.extraction.raw_schedule import RelativeDate
from app.extraction.rule_based.segments.half_days import apply_half_day_words
from app.extraction.rule_based.timing import EMPTY_TIMING, Timing, collect_timing, merge_timings
from app.extraction.rule_based.tokens.merging import RESCHEDULING_PATTERN
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.token_types import (
    DateToken,
    PeriodToken,
    TimeToken,
    Token,
    WeekdayToken,
)

DAY_TYPES = {DateToken, WeekdayToken}
MAIN_TYPES = {*DAY_TYPES, TimeToken, PeriodToken}
MAX_GROUP_SIZE = 12
MAX_ASIDE_LENGTH = 80

CONNECTING_TEXT_PATTERN = compile_pattern(
    r"(?:[^\w一-鿿]|\b(?:and|or|on|at|from|also)\b|[和及与或])*+"
)
SEPARATOR_PATTERN = compile_pattern(r"[,;，；。]|\.[ ]|\band\b")
OPEN_BRACKET_PATTERN = compile_pattern(r"[(（][^()（）]*$")
SERIES_BOUND_CUE_PATTERN = compile_pattern(r"(?:start\w*|begin\w*|from|[,，自从])(?:[ ]on)?\s*$")
END_TIME_CUE_PATTERN = compile_pattern(
    r"\b(?:until|till?|to|(?:end|finish)(?:s|es|ing)?(?:[ ](?:at|by))?):?[ ]$"
)


def is_connecting_text(text: str) -> bool:
    """Return whether `text` holds no word that could describe an event."""
    return CONNECTING_TEXT_PATTERN.fullmatch(text) is not None


def group_tokens(text: str, tokens: list[Token]) -> list[list[Token]]:
    """Start a group at each repeated kind of token. Tokens inside a title are left out."""
    groups: list[list[Token]] = []
    for token in tokens:
        if not groups or len(groups[-1]) >= MAX_GROUP_SIZE:
            groups.append([token])
        elif _is_title_word(text, groups[-1], token):
            continue
        elif not _is_repeat(text, groups[-1], token):
            groups[-1].append(token)
        elif not _is_aside(text[groups[-1][-1].end : token.start]):
            split_index = _find_split_index(text, groups[-1], token)
            groups[-1:] = [groups[-1][:split_index], [*groups[-1][split_index:], token]]
    return groups


def collect_group_timings(text: str, groups: list[list[Token]]) -> list[Timing]:
    """Return the timings, without repeats. In "3 and 10 March, 7pm" the days share the time."""
    timings = [timing for timing, _ in groupby(map(_collect_group_timing, groups))]
    if timings and timings[0].time_zone:
        # "9am PT / 12pm ET" is one time.
        timings = [timing for timing in timings if timing.time_zone in (None, timings[0].time_zone)]
    for index in range(1, len(timings)):
        timings[index] = _complete_timing(timings[index], timings[index - 1])
    if len(timings) > 1 and RESCHEDULING_PATTERN.search(text):
        return timings[-1:]
    for index in reversed(range(len(timings) - 1)):
        timings[index] = _complete_timing(timings[index], timings[index + 1])
    return apply_half_day_words([timing for timing in timings if timing != EMPTY_TIMING], text)


def _collect_group_timing(group: list[Token]) -> Timing:
    timing = collect_timing(group)
    times = [token.start_time for token in group if isinstance(token, TimeToken)]
    return replace(timing, end_time=times[1]) if len(times) > 1 else timing


def _complete_timing(timing: Timing, sibling: Timing) -> Timing:
    if timing.has_day and not (timing.weekdays and sibling.weekdays):
        sibling = replace(sibling, date=None, end_date=None, weekdays=(), is_recurring=False)
    return merge_timings(timing, sibling)


def _is_title_word(text: str, group: list[Token], token: Token) -> bool:
    """Detect the last word of "10:00-10:30 The cities of tomorrow"."""
    if not (isinstance(token, DateToken) and isinstance(token.date, RelativeDate)):
        return False
    is_programme_item = (
        isinstance(group[0], TimeToken) and group[0].start == 0 and group[0].end_time
    )
    return bool(is_programme_item) and not is_connecting_text(text[group[-1].end : token.start])


def _is_repeat(text: str, group: list[Token], token: Token) -> bool:
    gap = text[group[-1].end : token.start]
    group_types = {type(member) for member in group}
    if type(token) not in MAIN_TYPES:
        return False
    if type(token) in group_types:
        return not (isinstance(token, TimeToken) and END_TIME_CUE_PATTERN.search(gap))
    # "Tuesdays 6pm, starting 3 March" is one series; "Gym Tue 6pm; Dentist 3 March" is not.
    is_second_day = type(token) in DAY_TYPES and bool(group_types & DAY_TYPES)
    if not is_second_day or is_connecting_text(gap) or SERIES_BOUND_CUE_PATTERN.search(gap):
        return False
    is_range = isinstance(token, DateToken) and token.end_date is not None
    return not is_range and (TimeToken in group_types or _is_boundary(gap))


def _is_boundary(gap: str) -> bool:
    return bool(SEPARATOR_PATTERN.search(gap)) and not is_connecting_text(gap)


def _is_aside(gap: str) -> bool:
    """Return whether the token after `gap` is part of the title: "(due 9 May)", "for 5 June"."""
    gap = gap[-MAX_ASIDE_LENGTH:].lower()
    if gap.endswith(("except ", "except on ")) or OPEN_BRACKET_PATTERN.search(gap):
        return True
    return (
        gap.endswith((" for ", " of "))
        and not _is_boundary(gap)
        and not RESCHEDULING_PATTERN.search(gap)
    )


def _find_split_index(text: str, group: list[Token], token: Token) -> int:
    """In "9am gym; Tue 10am dentist" the weekday belongs to the second time."""
    members = [*group, token]
    for index in range(len(group), 0, -1):
        if _is_boundary(text[members[index - 1].end : members[index].start]):
            is_complete = any(type(member) is type(token) for member in group[:index])
            return index if is_complete else len(group)
    return len(group)
