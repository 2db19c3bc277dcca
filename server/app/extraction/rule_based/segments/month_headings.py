"""Completes the bare day numbers of a calendar that is divided by month headings."""

from dataclasses import replace

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.tokens.named_dates import DAY, DAY_SEPARATOR, MONTH_NAME, YEAR
from app.extraction.rule_based.tokens.rule import compile_pattern

MONTH_HEADING_PATTERN = compile_pattern(rf"(?P<month>{MONTH_NAME})[.,]?(?:[ ]{YEAR})?:?")
DAY_ITEM_PATTERN = compile_pattern(
    rf"{DAY}(?:{DAY_SEPARATOR}{DAY})?[ :|–—-]++(?!{MONTH_NAME}|noon\b)[a-z(]"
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
