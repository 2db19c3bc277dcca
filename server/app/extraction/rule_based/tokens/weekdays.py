"""Weekday names, lists, ranges and day codes."""

import re

from app.extraction.rule_based.tokens.rule import (
    DATE_MASK,
    LETTER,
    LIST_SEPARATOR,
    RANGE_SEPARATOR,
    SPACE,
    WORD_END,
    WORD_START,
    Rule,
    compile_pattern,
    is_followed_by,
    is_preceded_by,
)
from app.extraction.rule_based.tokens.token_types import WeekdayToken

DAYS_PER_WEEK = 7
WORKING_DAYS = (0, 1, 2, 3, 4)
WEEKEND_DAYS = (5, 6)
ENGLISH_PREFIXES = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
CHINESE_SUFFIXES = ("一1", "二2", "三3", "四4", "五5", "六6", "日天7")

ENGLISH_WEEKDAY = r"""(?:
    (?:mon|tues|wednes|thurs|fri|satur|sun)day | mon | tues? | weds? | thu(?:rs?)? | fri | sat | sun
)"""
CHINESE_WEEK = r"(?:周|週|星期|礼拜)"
# 每周一次 means "once a week".
CHINESE_WEEKDAY = rf"(?:{CHINESE_WEEK}[一二三四五六日天](?!次)|星期[1-7](?![\d:]))"
WEEKDAY = rf"(?:{WORD_START}{ENGLISH_WEEKDAY}(?:(?<=day)s)?{WORD_END}|{CHINESE_WEEKDAY})"
# Later items of a Chinese list omit the prefix (周一、三、五), unlike 周一三点 and 周一三四节.
BARE_CHINESE_WEEKDAY = (
    r"(?<!\s)[一二三四五六日](?![、,]?[一二三四五六七八九十]?[点时节大教楼号月年])"
)
PART_OF_DAY = r"(?:[ ](?-i:morning|afternoon|evening|night)s?\b(?![ ]shift))"
EVERY = rf"(?:{WORD_START}(?:every|each)\s{SPACE}|每个?|每?逢)"

WEEKDAY_LIST_PATTERN = compile_pattern(rf"""
    (?=[emtwfs每逢周週星礼]) (?P<every>{EVERY})?
    (?P<items>
        {WEEKDAY}
        (?:
            \.? (?:{RANGE_SEPARATOR}|{LIST_SEPARATOR}|{SPACE}/{SPACE}|[ ]?)
            (?:{WEEKDAY}|{BARE_CHINESE_WEEKDAY})
        ){{0,6}}
    )
    {PART_OF_DAY}?
""")
PLURAL_PATTERN = compile_pattern(r"(?:day|ing|noon|night)s")
LIST_ITEM_PATTERN = compile_pattern(
    rf"(?P<range>{RANGE_SEPARATOR})?(?P<name>{WEEKDAY}|[一二三四五六日])"
)
WEEKDAY_GROUP_PATTERN = compile_pattern(rf"""
    (?P<working_days> {EVERY}(?:weekday|工作日) | {WORD_START}(?:weekdays|mo?-fr?\b) )
    | {EVERY}(?:weekend|周末) | {WORD_START}weekends
""")

HOMONYMS = {"sat", "SAT", "sun", "Sun", "SUN"}
WORD_BEFORE_PATTERN = compile_pattern(rf"{LETTER}(?<!\bon)(?<!\bby)(?<!\bdue)[ ]$")
DAY_DETAIL_PATTERN = compile_pattern(
    rf"[\s.,:@(-]*+(?:(?:at|from|the)\s)?(?:[\d{DATE_MASK}]|noon|morning|afternoon|evening|night)"
)

# One group a weekday, in weekday order, which rejects nearly every ordinary word.
DAY_CODE = r"""
    (?=[mtwrfsu])
    (?:(mo?)[/,\ ]{0,2})? (?:(tu?)[/,\ ]{0,2})? (?:(we?)[/,\ ]{0,2})? (?:(th|r)[/,\ ]{0,2})?
    (?:(fr?)[/,\ ]{0,2})? (?:(sa?)[/,\ ]{0,2})? (su|u)?
    (?<=[a-z])
"""
DAY_CODE_PATTERN = compile_pattern(rf"{WORD_START}(?<!['’.]){DAY_CODE}{WORD_END}(?!\d{{3}})")
UNAMBIGUOUS_DAY_CODES = {"mwf", "tth", "tuth", "mtwrf", "mtwthf", "mtwr", "mtwth", "mowe", "mowefr"}
TIME_AFTER_PATTERN = compile_pattern(
    rf"[\s.,:|@]*+(?:(?:at|from)\s)?\d{{1,4}}(?::\d\d|{SPACE}[ap]\.?m|(?:\.\d\d)?{SPACE}-{SPACE}\d)"
)
TIME_BEFORE_PATTERN = compile_pattern(r"(?::\d\d|\d\s?[ap]\.?m\.?)[\s,|]+$")
DATE_AFTER_PATTERN = compile_pattern(rf"\.?,?[ ]{DATE_MASK}")


def parse_weekday(name: str) -> int:
    """Return the index of a name that matches WEEKDAY."""
    if name.isascii():
        return ENGLISH_PREFIXES.index(name[:3].lower())
    return next(index for index, suffixes in enumerate(CHINESE_SUFFIXES) if name[-1] in suffixes)


def parse_day_code(text: str) -> tuple[int, ...]:
    """Read a text that is known to hold weekdays ("M", "TR", "Tu."); () if it is no day code."""
    match = DAY_CODE_PATTERN.fullmatch(text.strip(" ."))
    return _get_code_weekdays(match) if match else ()


def _get_code_weekdays(match: re.Match[str]) -> tuple[int, ...]:
    return tuple(weekday for weekday, code in enumerate(match.groups()) if code)


def _expand_weekday_list(text: str) -> tuple[int, ...]:
    weekdays: list[int] = []
    items = list(LIST_ITEM_PATTERN.finditer(text))
    is_hyphenated_list = len(items) > 2 and all(item["range"] for item in items[1:])
    for item in items:
        weekday = parse_weekday(item["name"])
        while item["range"] and not is_hyphenated_list and weekdays[-1] != weekday:
            weekdays.append((weekdays[-1] + 1) % DAYS_PER_WEEK)
        weekdays.append(weekday)
    return tuple(dict.fromkeys(weekdays))


def _is_ordinary_word(match: re.Match[str]) -> bool:
    """Detect "we sat down" and "fun in the sun"."""
    return (
        match[0] in HOMONYMS
        and is_preceded_by(match, WORD_BEFORE_PATTERN)
        and not is_followed_by(match, DAY_DETAIL_PATTERN)
    )


def _build_weekday_list(match: re.Match[str]) -> list[WeekdayToken]:
    if _is_ordinary_word(match):
        return []
    is_recurring = bool(match["every"] or PLURAL_PATTERN.search(match[0]))
    return [WeekdayToken(*match.span(), _expand_weekday_list(match["items"]), is_recurring)]


def _build_weekday_group(match: re.Match[str]) -> list[WeekdayToken]:
    weekdays = WORKING_DAYS if match["working_days"] else WEEKEND_DAYS
    return [WeekdayToken(*match.span(), weekdays, is_recurring=True)]


def _is_day_code(match: re.Match[str], weekday_count: int) -> bool:
    """A short code is also an initial or a word ("F", "Mr", "we"), so it needs a time beside it."""
    code = match[0]
    if code.lower().replace("/", "") in UNAMBIGUOUS_DAY_CODES:
        return True
    if weekday_count > 1:
        follows_time = code.isupper() and "S" not in code and code != "MR"
        return is_followed_by(match, TIME_AFTER_PATTERN) or (
            follows_time and is_preceded_by(match, TIME_BEFORE_PATTERN)
        )
    if match.start() == 0 and is_followed_by(match, DATE_AFTER_PATTERN):
        return True
    return code[0].isupper() and is_followed_by(match, TIME_AFTER_PATTERN)


def _build_day_code(match: re.Match[str]) -> list[WeekdayToken]:
    weekdays = _get_code_weekdays(match)
    if not _is_day_code(match, len(weekdays)):
        return []
    return [WeekdayToken(*match.span(), weekdays, is_recurring=len(weekdays) > 1)]


WEEKDAY_TRIGGER = re.compile("|".join([*ENGLISH_PREFIXES, CHINESE_WEEK]))
WEEKDAY_RULES = (
    Rule(WEEKDAY_LIST_PATTERN, _build_weekday_list, WEEKDAY_TRIGGER),
    Rule(WEEKDAY_GROUP_PATTERN, _build_weekday_group, re.compile(r"week|-f|工作日|周末")),
)
DAY_CODE_TRIGGER = re.compile(r"[mtwrfsu](?<![a-z].)[mtwrfsuoeha]*+(?![a-z])")
DAY_CODE_RULE = Rule(DAY_CODE_PATTERN, _build_day_code, DAY_CODE_TRIGGER)
