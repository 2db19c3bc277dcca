"""Removes the timestamps of pasted emails, chats and posts, which date a message, not an event."""

from dataclasses import replace

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.tokens.rule import compile_pattern

TIMESTAMP_PATTERN = compile_pattern(r"""
    \[[\d/.,: -]{10,22}(?:[ap]m)?\][ ][^:]{1,30}:[ ]     # chat export
    | on[ ].{10,120}[ ]wrote:$                           # quoted reply
    | date:.{8,30}\d\d:\d\d:\d\d[ ]?(?:[+-]\d\d:?\d\d|z)$   # front matter
    | [a-z]+[ ][a-z]+[ ]{2}\d\d?:\d[1-46-9][ ][ap]m$         # chat sender
    | (?:posted|published|written)[ ]by[ ].{0,60}$           # byline
    | [a-z.]{0,6}\b(?:ref|no)\b.{0,40}/.{0,40}\bdated?\b.{0,24}$   # reference line of a letter
    | (?:.{0,80}\s)?page\s+\d+\s+of\s+\d+.{0,80}$         # page header with the print date
""")
STATUS_BAR_PATTERN = compile_pattern(r"\d\d?:\d\d(?:\s+[^\s:]{1,4}){0,5}")
EMAIL_SENDER_PATTERN = compile_pattern(r"from:.*@|发件人[:：]")
EMAIL_DATE_PATTERN = compile_pattern(r"(?:date|日期|时间)[:：]")
# Mail clients print the date within this many lines of the sender.
MAX_HEADER_DISTANCE = 3


def remove_timestamps(lines: list[Line]) -> list[Line]:
    remaining_lines = []
    for index, line in enumerate(lines):
        if timestamp := TIMESTAMP_PATTERN.match(line.text):
            line = replace(line, text=line.text[timestamp.end() :])
        is_status_bar = index == 0 and line.box and STATUS_BAR_PATTERN.fullmatch(line.text)
        if line.text and not is_status_bar and not _is_email_date(lines, index):
            remaining_lines.append(line)
    return remaining_lines


def _is_email_date(lines: list[Line], index: int) -> bool:
    if lines[index].starts_paragraph or not EMAIL_DATE_PATTERN.match(lines[index].text):
        return False
    header_lines = lines[max(0, index - MAX_HEADER_DISTANCE) : index]
    return any(EMAIL_SENDER_PATTERN.match(line.text) for line in header_lines)
