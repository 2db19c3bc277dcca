"""Reads a legend of period or shift times: 第1节 08:00-08:45, "N = Night 19:00-07:00"."""

from dataclasses import replace
from itertools import groupby

from app.extraction.raw_schedule import RawEvent, SlotDefinition
from app.extraction.rule_based.fields.cleaning import clean_field
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.tokens.rule import compile_pattern

LEGEND_LABEL = r"""(?:
    (?:key|legend|codes|shifts|(?:shift|period)[ ](?:times|codes)|作息时间|节次时间|班次|注)
    [:：]?[ ]?
)"""
SHIFT_NAME = (
    r"(?:(?:long[ ])?day|night|early|late|morning|afternoon|evening|mid|twilight)s?(?:[ ]shift)?"
)
SHIFT_CODE_PATTERN = compile_pattern(rf"{SHIFT_NAME}|[den]|ld?|[早中晚白夜]班")
LEGEND_TEXT_PATTERN = compile_pattern(rf"""
    {LEGEND_LABEL}?
    (?:
        p?(?P<number>\d\d?)
        | (?P<code>{SHIFT_NAME}|[a-z]{{1,2}}\d?|[早中晚白夜]班?)
            (?:[ =:(–-]+(?P<name>{SHIFT_NAME})\)?)?
    )?
""")


def extract_legend(segments: list[Segment]) -> tuple[list[SlotDefinition], list[Segment]]:
    """Return the definitions, and the segments that are not part of a legend."""
    definitions: list[SlotDefinition] = []
    other_segments: list[Segment] = []
    for has_legend_form, group in groupby(segments, key=lambda item: bool(_read_definitions(item))):
        run = list(group)
        run_definitions = [item for segment in run for item in _read_definitions(segment)]
        if has_legend_form and (len(run_definitions) > 1 or "=" in run[0].line.text):
            definitions += run_definitions
        else:
            other_segments += run
    return definitions, other_segments


def apply_shift_codes(events: list[RawEvent], definitions: list[SlotDefinition]) -> list[RawEvent]:
    """Mark "11 Jan N" as a shift, so that it does not become an all-day event."""
    defined_codes = {item.code.lower() for item in definitions if not item.code.isdigit()}
    marked_events = []
    for event in events:
        title = event.title or ""
        is_code = title.lower() in defined_codes or SHIFT_CODE_PATTERN.fullmatch(title)
        is_shift = is_code and not (event.start_time or event.slot_codes)
        marked_events.append(replace(event, slot_codes=(title,)) if is_shift else event)
    return marked_events


def _read_definitions(segment: Segment) -> list[SlotDefinition]:
    if segment.timing.has_day or segment.timing.end_time is None:
        return []
    match = LEGEND_TEXT_PATTERN.fullmatch(clean_field(segment.remainder))
    if match is None:
        return []
    printed_codes = tuple(filter(None, match.group("number", "code")))
    return [
        SlotDefinition(code, timing.start_time, timing.end_time, match["name"])
        for timing in segment.timings
        if timing.start_time and timing.end_time
        for code in timing.slot_codes or printed_codes
    ]
