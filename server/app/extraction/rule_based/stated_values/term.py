"""Reads the first and last day of the term that a timetable applies to."""

from dataclasses import dataclass

from app.extraction.raw_schedule import RawDate
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.tokens.rule import compile_pattern

MAX_STATEMENT_LENGTH = 60

TERM = r"(?:term|semester|quarter|trimester|classes|instruction|teaching|lectures)"
SEASON = r"(?:spring|summer|fall|autumn|winter)"
TERM_START_PATTERN = compile_pattern(rf"""
    \b{TERM}(?:[ ]\d)?[ ](?:start|begin|commence|run)
    | \b(?:first[ ]day|start)[ ]of[ ](?:the[ ])?{TERM}
    | ^(?:effective|valid)\b | \bw\.?e\.?f\b | 学期开始 | 开学(?!典礼) | 开始上课 | 正式上课
""")
TERM_END_PATTERN = compile_pattern(rf"""
    \b{TERM}(?:[ ]\d)?[ ](?:end|finish) | \b(?:last[ ]day|end)[ ]of[ ](?:the[ ])?{TERM} | 学期结束
""")
FIRST_WEEK_PATTERN = compile_pattern(
    r"(?:(?:starts?|begins?|from|on|is)[ ]?|[的从自为是起: ：]|开始)+"
)
TERM_NAME_PATTERN = compile_pattern(
    rf"(?:(?<!half.)(?<!mid.)(?<!no[ ])\b(?:{TERM}|{SEASON})(?:[ ](?:dates|\d+))*|学期(?:时间)?)$"
)


@dataclass(frozen=True)
class Term:
    start_date: RawDate | None = None
    end_date: RawDate | None = None


def read_term_statement(segment: Segment) -> Term | None:
    timing = segment.timing
    if timing.date is None or timing.has_time or len(segment.remainder) > MAX_STATEMENT_LENGTH:
        return None
    text = clean_field(segment.remainder)
    if timing.week_numbers == (1,) and FIRST_WEEK_PATTERN.fullmatch(text):
        return Term(start_date=timing.date)
    if TERM_START_PATTERN.search(text) or (timing.end_date and TERM_NAME_PATTERN.search(text)):
        return Term(timing.date, timing.end_date or timing.until_date)
    return Term(end_date=timing.date) if TERM_END_PATTERN.search(text) else None


def find_term(segments: list[Segment]) -> Term:
    """Return an empty term if the source states several, as an academic calendar does."""
    statements = list(filter(None, map(read_term_statement, segments)))
    start_dates = {statement.start_date for statement in statements} - {None}
    end_dates = {statement.end_date for statement in statements} - {None}
    if len(start_dates) > 1 or len(end_dates) > 1:
        return Term()
    return Term(next(iter(start_dates), None), next(iter(end_dates), None))
