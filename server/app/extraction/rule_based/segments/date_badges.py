"""Rejoins the date badges of app screens, which stack "Mon" or "MAR" above the day number."""

from dataclasses import replace

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.tokens.named_dates import DAY_NUMBER, MONTH_NAME
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import ENGLISH_WEEKDAY

# Text beside the badge may be read between its two parts, or on the same line as either.
MAX_LINE_DISTANCE = 2
TEXT_BESIDE = r"(?P<text>(?:\t|[ ]\|).*)?"
BADGE_TOP_PATTERN = compile_pattern(
    rf"(?=[a-z]{{3}}\b)(?P<name>{ENGLISH_WEEKDAY}|{MONTH_NAME}){TEXT_BESIDE}"
)
BADGE_BOTTOM_PATTERN = compile_pattern(rf"(?P<day>{DAY_NUMBER}){TEXT_BESIDE}")


def join_date_badges(lines: list[Line]) -> list[Line]:
    lines = list(lines)
    for top_index, top_line in enumerate(lines):
        if top := BADGE_TOP_PATTERN.fullmatch(top_line.text):
            for index in range(top_index + 1, min(top_index + 1 + MAX_LINE_DISTANCE, len(lines))):
                if bottom := BADGE_BOTTOM_PATTERN.fullmatch(lines[index].text):
                    text = f"{top['name']} {bottom['day']}{top['text'] or ''}"
                    lines[top_index] = replace(top_line, text=text)
                    lines[index] = replace(lines[index], text=(bottom["text"] or "").lstrip("\t |"))
                    break
    return [line for line in lines if line.text]
