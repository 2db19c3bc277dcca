"""Decides whether the number that starts a line is a day, which only the other lines can tell."""

from dataclasses import replace
from itertools import pairwise

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.tokens.named_dates import DAY, DAY_SEPARATOR, MONTH_NAME, YEAR
from app.extraction.rule_based.tokens.rule import compile_pattern

MONTH_HEADING_PATTERN = compile_pattern(rf"(?P<month>{MONTH_NAME})[.,]?(?:[ ]{YEAR})?:?")
DAY_ITEM_PATTERN = compile_pattern(
    rf"{DAY}(?:{DAY_SEPARATOR}{DAY})?[ :|–—-]++(?!{MONTH_NAME}|noon\b)[a-z(]"
)
NUMBERED_ROW_PATTERN = compile_pattern(
    rf"(?P<row>\d\d?)[\s|]++(?={MONTH_NAME}\.?[ ](?P<day>{DAY}))"
)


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
