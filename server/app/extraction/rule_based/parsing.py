"""Turns a document into a RawSchedule by handing each block to the parser of its layout."""

from dataclasses import replace

from app.extraction.raw_schedule import RawEvent, RawSchedule
from app.extraction.rule_based.description import split_description
from app.extraction.rule_based.document import Document, Table
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.parsing import parse_table
from app.extraction.rule_based.timing import build_event, collect_timing, merge_timings
from app.extraction.rule_based.tokens.tokenizer import remove_tokens, tokenize


def parse_document(document: Document, participant_name: str | None) -> RawSchedule:
    events: list[RawEvent] = []
    context = TableContext(participant_name=participant_name)
    for block in document.blocks:
        if isinstance(block, Table):
            # None means that the layout is not recognised, and the rows are read as lines.
            table_schedule: RawSchedule | None = parse_table(block, context)
            events.extend(table_schedule.events if table_schedule else ())
            context = replace(context, previous_table=block)
            continue
        for clause in block.text.split(";"):
            tokens = tokenize(clause)
            timing = collect_timing(tokens)
            description = split_description(remove_tokens(clause, tokens))
            if timing.has_time or (timing.has_day and description.title):
                events.append(build_event(merge_timings(timing, context.day_timing), description))
            elif timing.has_day:
                context = replace(context, day_timing=timing)
            elif block.prominence > 1:
                context = replace(context, heading=description.title)
    return RawSchedule(events=tuple(events), is_truncated=document.is_truncated)
