"""Decides whether the number that starts a line is a day or a time, from the other lines."""

from dataclasses import replace
from itertools import pairwise

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.tokens.named_dates import DAY, DAY_SEPARATOR, MONTH_NAME, YEAR
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.times import MILITARY_CLOCK

MIN_COMPACT_TIME_COUNT = 3

MONTH_HEADING_PATTERN = compile_pattern(rf"(?P<month>{MONTH_NAME})[.,]?(?:[ ]{YEAR})?:?")
DAY_ITEM_PATTERN = compile_pattern(
    rf"{DAY}(?:{DAY_SEPARATOR}{DAY})?[ :|–—-]++(?!{MONTH_NAME}|noon\b)[a-z(]"
)
NUMBERED_ROW_PATTERN = compile_pattern(
    rf"(?P<row>\d\d?)[\s|]++(?={MONTH_NAME}\.?[ ](?P<day>{DAY}))"
)
COMPACT_TIME_PATTERN = compile_pattern(rf"{MILITARY_CLOCK}(?=[\s|:–—-]++[a-z])")


def prefix_month_names(lines: list[Line]) -> list[Line]:
    """Turn "15-19 Winter break" under "February" into "February 15-19 Winter break"."""
    month_name = None
    completed_lines = []
    for line in lines:
        if heading := MONTH_HEADING_PATTERN.fullmatch(line.text):
            month_name = heading["month"]
        elif month_name and DAY_ITEM_PATTERN.match(line.text):
            line = replace(line, text=f"{month_name} {line.text}")
        completed_lines.append(line)
    return completed_lines


def remove_row_numbers(lines: list[Line]) -> list[Line]:
    """Read "1 Jan 12" above "2 Jan 19" as numbered rows, and not as 1 and 2 January."""
    matches = [NUMBERED_ROW_PATTERN.match(line.text) for line in lines]
    row_numbers = [int(match["row"]) for match in matches if match]
    is_counting = all(second == first + 1 for first, second in pairwise(row_numbers))
    if not is_counting or len({match["day"] for match in matches if match}) < 2:
        return lines
    return [
        replace(line, text=line.text[match.end() :]) if match else line
        for line, match in zip(lines, matches, strict=True)
    ]


def punctuate_compact_times(lines: list[Line]) -> list[Line]:
    """Turn "1030 Posters" into "10:30 Posters" where "0930 Welcome" shows it to be no year."""
    times = [line.text for line in lines if COMPACT_TIME_PATTERN.match(line.text)]
    if len(times) < MIN_COMPACT_TIME_COUNT or not any(time.startswith("0") for time in times):
        return lines
    return [
        replace(line, text=f"{line.text[:2]}:{line.text[2:]}")
        if COMPACT_TIME_PATTERN.match(line.text)
        else line
        for line in lines
    ]
