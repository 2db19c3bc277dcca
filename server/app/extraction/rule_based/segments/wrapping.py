"""Rejoins text that a source breaks across lines."""

from dataclasses import replace

from app.extraction.rule_based.description import join_wrapped_texts
from app.extraction.rule_based.document import Line
from app.extraction.rule_based.fields.labels import is_bare_label, read_timing_label, split_label
from app.extraction.rule_based.fields.locations import is_venue
from app.extraction.rule_based.segments.prose import is_prose
from app.extraction.rule_based.tokens.clock import MERIDIEM
from app.extraction.rule_based.tokens.named_dates import DAY, MONTH_NAME
from app.extraction.rule_based.tokens.rule import compile_pattern
from app.extraction.rule_based.tokens.weekdays import CHINESE_WEEKDAY, WEEKDAY

# In UTF-8 bytes, so that Chinese lines need fewer characters.
MIN_WRAPPED_LINE_SIZE = 36
MIN_FULL_LINE_SIZE = 55
MAX_JOINED_LENGTH = 1_000
MAX_PROMINENCE_RATIO = 1.35

OPEN_END_PATTERN = compile_pattern(r"""
    (?: [ ](?:to|from|at|of|and|the|by|for|an|until|with|&) | [\dm.][ ]?[-–—~至] )$
""")
SENTENCE_END_PATTERN = compile_pattern(r"[.!?:。！？：；]$")
RANGE_END_PATTERN = compile_pattern(r"(?:to|until|[-–—~至])[ ]?\d")
TIMING_START_PATTERN = compile_pattern(rf"\d|{WEEKDAY}|{MONTH_NAME}|[上下]午|晚上")
LABEL_START_PATTERN = compile_pattern(r"\D{1,20}[:：]")
BEFORE_TIMING_PATTERN = compile_pattern(rf"(?:,|[ ]on|于|{MONTH_NAME}|{WEEKDAY})$")
# A flyer may print each part of a date on its own line.
STACKED_DATE_PATTERN = compile_pattern(rf"""
    {WEEKDAY},?[ ]{DAY} | (?:{WEEKDAY},?[ ])? (?: {MONTH_NAME}[ ]{DAY} | {DAY}[ ]{MONTH_NAME} )
    | \d\d?\.\d\d?[ ]{CHINESE_WEEKDAY}.*
""")
LIST_TIME = rf"\d\d?:\d\d{MERIDIEM}?"
# A calendar app prints the start time beside the title, and the end time beside the location.
STACKED_TIMES_PATTERN = compile_pattern(
    rf"(?P<title>\D{{1,80}})\s(?P<start>{LIST_TIME})\n(?P<location>.{{1,80}})\s(?P<end>{LIST_TIME})"
)


def join_wrapped_lines(lines: list[Line]) -> list[Line]:
    joined_lines: list[Line] = []
    for line in lines:
        text = _join_texts(joined_lines[-1], line) if joined_lines else None
        if text is None or split_label(f"{line.text}:")[0]:
            joined_lines.append(line)
        else:
            confidence = min(joined_lines[-1].confidence, line.confidence)
            joined_lines[-1] = replace(joined_lines[-1], text=text, confidence=confidence)
    return joined_lines


def have_similar_prominence(first: Line, second: Line) -> bool:
    smaller, larger = sorted((first.prominence, second.prominence))
    return larger <= smaller * MAX_PROMINENCE_RATIO


def _join_texts(first: Line, second: Line) -> str | None:
    """Return the joined text, or None if `second` does not continue `first`."""
    if len(first.text) > MAX_JOINED_LENGTH:
        return None
    if _is_label_of(first.text, second.text):
        return f"{first.text.rstrip(':：')}: {second.text}"
    if STACKED_DATE_PATTERN.fullmatch(f"{first.text} {second.text}") or _is_wrapped(first, second):
        return join_wrapped_texts([first.text, second.text])
    return _join_stacked_times(first.text, second.text) if first.box else None


def _join_stacked_times(text: str, next_text: str) -> str | None:
    match = STACKED_TIMES_PATTERN.fullmatch(f"{text}\n{next_text}")
    if match is None or not is_venue(match["location"]) or is_venue(match["title"]):
        return None
    return match.expand(r"\g<title>\t\g<start> - \g<end>\t\g<location>")


def _is_label_of(text: str, next_text: str) -> bool:
    if not is_bare_label(text):
        return False
    return read_timing_label(text) is None or TIMING_START_PATTERN.match(next_text) is not None


def _is_wrapped(first: Line, second: Line) -> bool:
    if second.starts_paragraph or not have_similar_prominence(first, second):
        return False
    has_open_bracket = first.text.count("(") > first.text.count(")") and ")" in second.text
    if has_open_bracket or RANGE_END_PATTERN.match(second.text):
        return True
    line_end = first.text[-MIN_WRAPPED_LINE_SIZE:]
    if OPEN_END_PATTERN.search(line_end):
        return True
    if first.box and second.text[:1].islower() and is_prose(first.text):
        return True
    size = len(first.text.encode(errors="replace"))
    if size < MIN_WRAPPED_LINE_SIZE or SENTENCE_END_PATTERN.match(first.text[-1]):
        return False
    if TIMING_START_PATTERN.match(second.text) or LABEL_START_PATTERN.match(second.text):
        return bool(BEFORE_TIMING_PATTERN.search(line_end)) and is_prose(first.text)
    if second.text[:1].islower() and not first.text.islower():
        return True
    return size >= MIN_FULL_LINE_SIZE and not first.text[-1].isdigit() and is_prose(first.text)
