"""Divides a document at its recognised tables, and reads every other table as lines."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import groupby

from app.extraction.raw_schedule import CalendarDate, RawSchedule, SlotDefinition
from app.extraction.rule_based.description import join_wrapped_texts
from app.extraction.rule_based.document import Cell, Document, Line, Table
from app.extraction.rule_based.fields.labels import is_bare_label
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.parsing import parse_table
from app.extraction.rule_based.segments.segment import Segment, build_segments
from app.extraction.rule_based.stated_values.heading_dates import HeadingDates
from app.extraction.rule_based.stated_values.legend import extract_legend
from app.extraction.rule_based.stated_values.term import read_term_statement
from app.extraction.rule_based.stated_values.title import find_display_title
from app.extraction.rule_based.timing import Timing, collect_timing
from app.extraction.rule_based.tokens.tokenizer import tokenize
from app.extraction.rule_based.tokens.weekdays import DAYS_PER_WEEK

# A cell with more lines than this holds a list or a paragraph rather than one wrapped value.
MAX_WRAPPED_CELL_LINE_COUNT = 3


@dataclass(frozen=True)
class Section:
    """A run of lines and the table after it. Only the last section has no table."""

    segments: list[Segment]
    slot_definitions: list[SlotDefinition]
    table_schedule: RawSchedule | None = None

    @property
    def has_series(self) -> bool:
        table_events = self.table_schedule.events if self.table_schedule else ()
        return any(event.recurrence or event.week_numbers for event in table_events) or any(
            segment.timing.has_bare_weekdays for segment in self.segments
        )


def split_sections(document: Document, participant_name: str | None) -> list[Section]:
    sections = []
    context = TableContext(participant_name=participant_name)
    heading_dates = HeadingDates()
    segments: list[Segment] = []
    lines: list[Line] = []
    for block in document.blocks:
        if isinstance(block, Line):
            lines.append(block)
            continue
        new_segments = heading_dates.complete_segments(build_segments(lines))
        segments += new_segments
        context = _update_context(context, new_segments)
        table_schedule = parse_table(block, context)
        if table_schedule is None or _has_unread_days(block, table_schedule):
            lines = _convert_to_lines(block)
            continue
        sections.append(_build_section(segments, table_schedule))
        context = replace(context, previous_table=block)
        segments, lines = [], []
    segments += heading_dates.complete_segments(build_segments(lines))
    return [*sections, _build_section(segments, None)]


def list_section_bodies(sections: list[Section]) -> list[list[Segment]]:
    """Return the segments of each section that may state events of their own."""
    bodies = []
    day_heading = None
    for section in sections:
        body = section.segments
        timed_segments = [segment for segment in body if segment.timings]
        if day_heading and timed_segments and not timed_segments[0].timing.has_day:
            # The day's programme continues below its table.
            body = [replace(day_heading, remainder=""), *body]
        day_heading = _find_day_heading(section.segments) or day_heading
        if section.table_schedule and _ends_with_caption(timed_segments):
            body = [segment for segment in body if segment is not timed_segments[-1]]
        bodies.append(body)
    return bodies


def _ends_with_caption(timed_segments: list[Segment]) -> bool:
    """The last dated line above a table is its caption, unless it has a time or ends a list."""
    if not timed_segments or timed_segments[-1].timing.has_time:
        return False
    return (
        sum(segment.has_own_title and segment.starts_with_token for segment in timed_segments[-2:])
        < 2
    )


def _has_unread_days(table: Table, schedule: RawSchedule) -> bool:
    """Lines that only resemble a table give undated events, although they print days."""
    if not schedule.events or any(event.date or event.recurrence for event in schedule.events):
        return False
    return any(collect_timing(tokenize(cell.text)).has_day for cell in table.cells)


def _build_section(segments: list[Segment], table_schedule: RawSchedule | None) -> Section:
    slot_definitions, other_segments = extract_legend(segments)
    slot_definitions += table_schedule.slot_definitions if table_schedule else ()
    return Section(other_segments, slot_definitions, table_schedule)


def _update_context(context: TableContext, segments: list[Segment]) -> TableContext:
    titles = [segment for segment in segments if segment.is_title_line and not segment.timings]
    headings = [segment for segment in titles if segment.is_heading] or titles[:1]
    # On a page one heading may run over several lines.
    page_heading = find_display_title(segments) if headings and headings[-1].line.box else None
    months = [segment.month for segment in segments if segment.month]
    day_heading = _find_day_heading(segments)
    return replace(
        context,
        heading=page_heading or (headings[-1].title if headings else context.heading),
        day_timing=_read_day_timing(day_heading) if day_heading else context.day_timing,
        month=months[-1] if months else context.month,
    )


def _read_day_timing(heading: Segment) -> Timing:
    """Extend "Week of 18 January 2027" to its seven days, so that it is not a date of issue."""
    match heading.timing:
        case Timing(date=CalendarDate(day, int(month), int(year)), end_date=None) if (
            heading.is_week_heading
        ):
            # `day` may exceed the length of the month.
            first_date = date(year, month, 1) + timedelta(days=day - 1)
            last_date = first_date + timedelta(days=DAYS_PER_WEEK - 1)
            end_date = CalendarDate(last_date.day, last_date.month, last_date.year)
            return replace(heading.timing, end_date=end_date)
    return heading.timing


def _find_day_heading(segments: list[Segment]) -> Segment | None:
    return next(filter(_may_head_table, reversed(segments)), None)


def _may_head_table(segment: Segment) -> bool:
    timing = segment.timing
    is_class_time = timing.has_time and timing.date is None
    return timing.has_day and not is_class_time and not read_term_statement(segment)


def _convert_to_lines(table: Table) -> list[Line]:
    cells = sorted(table.cells, key=lambda cell: (cell.row_index, cell.column_index))
    lines = []
    for _, row in groupby(cells, key=lambda cell: cell.row_index):
        row_cells = list(row)
        confidence = min(cell.confidence for cell in row_cells)
        lines += [Line(text, confidence=confidence) for text in _read_row(row_cells) if text]
    return lines


def _read_row(cells: list[Cell]) -> list[str]:
    cell_lines = [cell.text.split("\n") for cell in cells]
    if len(cells) == 1 or max(map(len, cell_lines)) > MAX_WRAPPED_CELL_LINE_COUNT:
        return [text for texts in cell_lines for text in texts]
    values = [join_wrapped_texts(texts) for texts in cell_lines]
    fields = [f"{value}:" if is_bare_label(value) else f"{value} |" for value in values[:-1]]
    return [" ".join([*fields, values[-1]])]
