"""An event with its computed values, before it becomes a response model."""

from dataclasses import dataclass, field
from itertools import product

from app.extraction.normalization.series import Series
from app.extraction.normalization.texts import clean_single_line, join_notes
from app.extraction.normalization.times import (
    SlotLegend,
    Timing,
    expand_slot_title,
    find_time_zone,
    resolve_timings,
)
from app.extraction.raw_schedule import RawEvent
from app.schemas import ExtractedEvent, WarningCode


@dataclass(frozen=True)
class ResolvedEvent:
    """Two events that differ only in their warnings compare equal."""

    title: str
    location: str | None
    notes: str | None
    time_zone: str | None
    series: Series
    timing: Timing
    warnings: set[WarningCode] = field(compare=False)

    def to_response(self) -> ExtractedEvent:
        return ExtractedEvent(
            title=self.title,
            date=self.series.start_date,
            start_time=self.timing.start_time,
            end_time=self.timing.end_time,
            location=self.location,
            notes=self.notes,
            recurrence=self.series.rule,
            end_date=self.series.end_date,
            time_zone=self.time_zone,
            week_numbers=list(self.series.week_numbers),
            slot_codes=list(self.timing.slot_codes),
            warnings=sorted(self.warnings.union(self.series.warnings, self.timing.warnings)),
        )


def resolve_events(
    event: RawEvent, series_list: list[Series], legend: SlotLegend, schedule_time_zone: str | None
) -> list[ResolvedEvent]:
    """Return one event for each combination of a series and a timing of `event`."""
    title = clean_single_line(expand_slot_title(event, legend))
    location = clean_single_line(event.location)
    notes = join_notes(event.notes, event.unsupported_recurrence_text)
    stated_time_zone = clean_single_line(event.time_zone) or clean_single_line(schedule_time_zone)
    time_zone = find_time_zone(stated_time_zone)

    warnings = set(event.warnings)
    if title is None:
        warnings.add(WarningCode.TITLE_MISSING)
    if event.unsupported_recurrence_text:
        warnings.add(WarningCode.UNSUPPORTED_RECURRENCE)
    if stated_time_zone and time_zone is None and event.start_time:
        warnings.add(WarningCode.AMBIGUOUS_TIME)

    return [
        ResolvedEvent(title or "", location, notes, time_zone, series, timing, warnings)
        for series, timing in product(series_list, resolve_timings(event, legend))
    ]
