"""Turns a document into a RawSchedule by handing each part to the parser of its layout."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from itertools import filterfalse
from typing import TypeVar

from app.extraction.raw_schedule import RawDate, RawEvent, RawSchedule
from app.extraction.rule_based.document import Document
from app.extraction.rule_based.layouts.lines.event_list import (
    parse_event_list,
    parse_lines_beside_table,
)
from app.extraction.rule_based.layouts.lines.flyer import parse_flyer
from app.extraction.rule_based.layouts.sections import Section, list_section_bodies, split_sections
from app.extraction.rule_based.layouts.week_view.grid import convert_week_views
from app.extraction.rule_based.plausibility import flag_implausible_events
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.stated_values.heading_dates import find_year
from app.extraction.rule_based.stated_values.legend import apply_shift_codes
from app.extraction.rule_based.stated_values.shared_details import (
    apply_class_time,
    find_time_zone,
)
from app.extraction.rule_based.stated_values.term import find_term, read_term_statement
from app.extraction.rule_based.stated_values.title import find_document_title
from app.extraction.rule_based.stated_values.venue import apply_venue

Value = TypeVar("Value")


def parse_document(document: Document, participant_name: str | None) -> RawSchedule:
    """Transcribe `document`. `participant_name` selects the row or column of a roster."""
    sections = split_sections(convert_week_views(document), participant_name)
    segments = [segment for section in sections for segment in section.segments]
    tables = [section.table_schedule for section in sections if section.table_schedule]
    slot_definitions = [item for section in sections for item in section.slot_definitions]
    title = find_document_title(segments)
    term = find_term(segments)

    events = list(_parse_sections(_remove_term_statements(sections), title))
    events = apply_venue(apply_class_time(events, segments), segments)
    events = apply_shift_codes(events, slot_definitions)
    return RawSchedule(
        events=tuple(flag_implausible_events(events, title)),
        title=title,
        year=find_year(segments) or _get_first(table.year for table in tables),
        time_zone=find_time_zone(segments) or _get_first(table.time_zone for table in tables),
        term_start_date=term.start_date or _get_first(table.term_start_date for table in tables),
        term_end_date=term.end_date or _get_first(table.term_end_date for table in tables),
        covered_dates=_join_covered_dates(tables),
        slot_definitions=tuple(slot_definitions),
        participant_names=tuple(name for table in tables for name in table.participant_names),
        is_truncated=document.is_truncated or any(table.is_truncated for table in tables),
    )


def _parse_sections(sections: list[Section], title: str | None) -> Iterator[RawEvent]:
    tables = [section.table_schedule or RawSchedule() for section in sections]
    if not any(table.events or table.participant_names for table in tables):
        yield from _parse_lines([item for section in sections for item in section.segments], title)
        return
    for body, table in zip(list_section_bodies(sections), tables, strict=True):
        yield from parse_lines_beside_table(body)
        yield from table.events


def _parse_lines(segments: list[Segment], title: str | None) -> list[RawEvent]:
    flyer_events = parse_flyer(segments)
    return parse_event_list(segments, title) if flyer_events is None else flyer_events


def _remove_term_statements(sections: list[Section]) -> list[Section]:
    """In a timetable "Term starts 11 January" bounds the series; in a calendar it is an event."""
    if not any(section.has_series for section in sections):
        return sections
    return [
        replace(section, segments=list(filterfalse(_is_term_caption, section.segments)))
        for section in sections
    ]


def _is_term_caption(segment: Segment) -> bool:
    is_list_item = segment.starts_with_token and not segment.timing.week_numbers
    return not is_list_item and read_term_statement(segment) is not None


def _join_covered_dates(tables: list[RawSchedule]) -> tuple[RawDate, RawDate] | None:
    spans = [table.covered_dates for table in tables if table.covered_dates]
    return (spans[0][0], spans[-1][1]) if spans else None


def _get_first(values: Iterable[Value | None]) -> Value | None:
    return next(filter(None, values), None)
