"""Stated time zones, mapped to IANA names."""

import re
from zoneinfo import available_timezones

from app.extraction.rule_based.tokens.rule import (
    TIME_MASK,
    WORD_END,
    WORD_START,
    Rule,
    compile_pattern,
    is_preceded_by,
)
from app.extraction.rule_based.tokens.token_types import TimeZoneToken

IANA_NAMES = available_timezones()
# CST and IST each name several zones. The normalizer flags a name that is not an IANA name.
ALIASES_BY_ZONE = {
    "CST": "cst",
    "IST": "ist",
    "UTC": "utc gmt",
    "America/New_York": "et est edt eastern 美东 美国东部 纽约",
    "America/Chicago": "ct cdt central",
    "America/Denver": "mt mst mdt mountain",
    "America/Los_Angeles": "pt pst pdt pacific 美西 太平洋",
    "America/Anchorage": "akst akdt alaska",
    "Pacific/Honolulu": "hst hawaii",
    "Europe/London": "bst uk london 英国 伦敦",
    "Europe/Paris": "cet cest paris 中欧",
    "Europe/Athens": "eet eest",
    "Asia/Kolkata": "india",
    "Asia/Shanghai": "beijing china 北京",
    "Asia/Hong_Kong": "hkt 香港",
    "Asia/Singapore": "sgt singapore 新加坡",
    "Asia/Tokyo": "jst japan tokyo 日本 东京",
    "Asia/Seoul": "kst korea",
    "Australia/Perth": "awst",
    "Australia/Sydney": "aest aedt sydney",
    "Pacific/Auckland": "nzst nzdt",
}
ZONE_BY_ALIAS = {
    alias: zone for zone, aliases in ALIASES_BY_ZONE.items() for alias in aliases.split()
}

IANA_NAME_PATTERN = compile_pattern(r"\b(?-i:[A-Z][a-z]{3,9}(?:/[A-Z][A-Za-z_]{2,20}){1,2})")
# "UTC+8", and the end of "2027-03-04T10:00:00+08:00".
OFFSET_PATTERN = compile_pattern(r"""
    (?: \b(?:utc|gmt)[ ]? | (?<=\dT\d\d:\d\d:\d\d) )
    (?P<sign>[+-]) (?P<hours>\d\d?) (?::?(?P<minutes>\d\d))? (?!:?\d)
""")
ALIAS_PATTERN = compile_pattern(rf"""
    {WORD_START} (?P<alias>{"|".join(ZONE_BY_ALIAS)})
    (?P<suffix>(?:[ ](?:standard|daylight))?[ ]time|时间)? {WORD_END} (?![+-]\d)
""")
ZONE_CUE_PATTERN = compile_pattern(
    rf"(?:{TIME_MASK}[ ,]*|\b(?:times?|zone|are|shown|listed)(?:[ ]in)?:?[ ]*)[(\[]?$"
)
# "10:00 Central Park" and "3pm PT session" name no zone.
NAME_CONTINUATION_PATTERN = compile_pattern(r"\.?[ ](?!(?:on|at|in|via|for|to|and|with)\b)[a-z]")
ABBREVIATION_PATTERN = compile_pattern(r"utc|et|[a-z]{2,3}t")


def _build_iana_name(match: re.Match[str]) -> list[TimeZoneToken]:
    return [TimeZoneToken(*match.span(), match[0])] if match[0] in IANA_NAMES else []


def _build_offset(match: re.Match[str]) -> list[TimeZoneToken]:
    hours, minutes = int(match["sign"] + match["hours"]), int(match["minutes"] or 0)
    if (hours, minutes) == (5, 30):
        return [TimeZoneToken(*match.span(), "Asia/Kolkata")]
    # The sign of an Etc/GMT name is the inverse of its UTC offset.
    name = f"Etc/GMT{-hours:+d}" if hours else "UTC"
    return [TimeZoneToken(*match.span(), match[0] if minutes else name)]


def _is_zone_alias(match: re.Match[str]) -> bool:
    if match["suffix"] or match[0] in ("UTC", "GMT"):
        return True
    if not match[0].isascii() or not is_preceded_by(match, ZONE_CUE_PATTERN):
        return False
    if ABBREVIATION_PATTERN.fullmatch(match[0]):
        return True
    is_american = ZONE_BY_ALIAS[match[0].lower()].startswith("America/")
    return is_american and not NAME_CONTINUATION_PATTERN.match(match.string, match.end())


def _build_alias(match: re.Match[str]) -> list[TimeZoneToken]:
    if not _is_zone_alias(match):
        return []
    return [TimeZoneToken(*match.span(), ZONE_BY_ALIAS[match["alias"].lower()])]


EXPLICIT_ZONE_RULES = (
    Rule(IANA_NAME_PATTERN, _build_iana_name, re.compile(r"/[a-z]")),
    Rule(OFFSET_PATTERN, _build_offset, re.compile(r"utc|gmt|t\d")),
)
ZONE_ALIAS_TRIGGER = re.compile(rf"(?:{'|'.join(ZONE_BY_ALIAS)})(?![a-z])")
ZONE_ALIAS_RULE = Rule(ALIAS_PATTERN, _build_alias, ZONE_ALIAS_TRIGGER)
