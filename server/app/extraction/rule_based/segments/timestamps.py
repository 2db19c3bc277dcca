"""Removes the timestamps of pasted emails, chats and posts, which date a message, not an event."""

from dataclasses import replace

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.tokens.rule import compile_pattern

TIMESTAMP_PATTERN = compile_pattern(r"""
    \[[\d/.,: -]{10,22}(?:[ap]m)?\][ ][^:]{1,30}:[ ]                # chat export
    | on[ ].{10,120}[ ]wrote:$                                     # quoted reply
    | [a-z]+[ ][a-z]+[ ]{2}\d\d?:\d[1-46-9][ ][ap]m$               # chat sender
    | (?:posted|published|written)[ ]by[ ].{0,60}$                 # byline
    | [a-z.]{0,6}\b(?:ref|no)\b.{0,40}/.{0,40}\bdated?\b.{0,24}$   # reference line of a letter
    | (?:.{0,80}\s)?page\s+\d+\s+of\s+\d+.{0,80}$                  # page header with the print date
""")
FRONT_MATTER_DATE_PATTERN = compile_pattern(r"date:.{8,30}\d\d:\d\d:\d\d[ ]?(?:[+-]\d\d:?\d\d|z)")
FRONT_MATTER_EVENT_KEYS = ("end", "location", "venue")
STATUS_BAR_PATTERN = compile_pattern(r"\d\d?:\d\d(?:\s+[^\s:]{1,4}){0,5}")
EMAIL_SENDER_PATTERN = compile_pattern(r"from:.*@|发件人[:：]")
EMAIL_DATE_PATTERN = compile_pattern(r"(?:date|日期|时间)[:：]")
# The fields of a header are within this many lines of its date.
MAX_HEADER_DISTANCE = 3


def remove_timestamps(lines: list[Line]) -> list[Line]:
    remaining_lines = []
    for index, line in enumerate(lines):
        if timestamp := TIMESTAMP_PATTERN.match(line.text):
            line = replace(line, text=line.text[timestamp.end() :])
        is_status_bar = index == 0 and line.box and STATUS_BAR_PATTERN.fullmatch(line.text)
        is_header_date = _is_email_date(lines, index) or _is_post_date(lines, index)
        if line.text and not is_status_bar and not is_header_date:
            remaining_lines.append(line)
    return remaining_lines


def _is_email_date(lines: list[Line], index: int) -> bool:
    if lines[index].starts_paragraph or not EMAIL_DATE_PATTERN.match(lines[index].text):
        return False
    header_lines = lines[max(0, index - MAX_HEADER_DISTANCE) : index]
    return any(EMAIL_SENDER_PATTERN.match(line.text) for line in header_lines)


def _is_post_date(lines: list[Line], index: int) -> bool:
    """The date in a page's front matter is that of an event only if an end or a venue follows."""
    if not FRONT_MATTER_DATE_PATTERN.fullmatch(lines[index].text):
        return False
    header_lines = lines[index + 1 : index + 1 + MAX_HEADER_DISTANCE]
    return not any(line.text.startswith(FRONT_MATTER_EVENT_KEYS) for line in header_lines)
