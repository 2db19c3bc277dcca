"""Converts what an extractor transcribed into the API response."""

from datetime import date

from app.extraction.normalization.dates import DateResolver, RawSpan
from app.extraction.normalization.duplicates import remove_duplicate_events
from app.extraction.normalization.events import ResolvedEvent, resolve_events
from app.extraction.normalization.partial_dates import SUPPORTED_YEARS, ResolvedDate
from app.extraction.normalization.series import SeriesBuilder
from app.extraction.normalization.texts import clean_single_line
from app.extraction.normalization.times import (
    build_slot_legend,
)
from app.extraction.raw_schedule import RawDate, RawEvent, RawSchedule
from app.limits import MAX_EVENT_COUNT
from app.schemas import DateRange, ExtractionResponse

# Date arithmetic near date.min and date.max overflows.
_MIN_CAPTURE_DATE = date(SUPPORTED_YEARS[0], 1, 1)
_MAX_CAPTURE_DATE = date(SUPPORTED_YEARS[-1], 12, 31)


def normalize_schedule(
    schedule: RawSchedule, *, capture_date: date, locale: str | None, model_used: str
) -> ExtractionResponse:
    """Compute dates, series and warnings. An out-of-range value gives a warning, not an error."""
    capture_date = min(max(capture_date, _MIN_CAPTURE_DATE), _MAX_CAPTURE_DATE)
    resolver = DateResolver(schedule, capture_date, locale)
    term_span = (schedule.term_start_date, schedule.term_end_date)
    covered_span = schedule.covered_dates or (None, None)
    term_start, covered_start, *event_starts = resolver.resolve_start_dates(
        [term_span, covered_span, *map(_get_event_span, schedule.events)]
    )
    term_start_date = term_start.value if term_start else None

    series_builder = SeriesBuilder(resolver, term_start_date)
    legend = build_slot_legend(schedule.slot_definitions)
    events: list[ResolvedEvent] = []
    for raw_event, start in dict.fromkeys(zip(schedule.events, event_starts, strict=True)):
        series_list = series_builder.build_series(raw_event, start)
        events += resolve_events(raw_event, series_list, legend, schedule.time_zone)
    events = remove_duplicate_events(events)

    participant_names = dict.fromkeys(map(clean_single_line, schedule.participant_names))
    return ExtractionResponse(
        events=[event.to_response() for event in events[:MAX_EVENT_COUNT]],
        model_used=model_used,
        title=clean_single_line(schedule.title),
        dropped_event_count=max(len(events) - MAX_EVENT_COUNT, 0),
        is_truncated=schedule.is_truncated,
        participant_names=[name for name in participant_names if name],
        term_start_date=term_start_date,
        term_end_date=_resolve_range_end(resolver, term_start, schedule.term_end_date),
        covered_date_range=_build_date_range(resolver, covered_start, covered_span[1]),
    )


def _get_event_span(event: RawEvent) -> RawSpan:
    until_date = event.recurrence.until_date if event.recurrence else None
    return event.date, until_date or event.end_date


def _resolve_range_end(
    resolver: DateResolver, start: ResolvedDate | None, raw_end: RawDate | None
) -> date | None:
    end = resolver.resolve_next_date(raw_end, start.value if start else resolver.capture_date)
    if end is None or (start is not None and end.value < start.value):
        return None
    return end.value


def _build_date_range(
    resolver: DateResolver, start: ResolvedDate | None, raw_end: RawDate | None
) -> DateRange | None:
    end_date = _resolve_range_end(resolver, start, raw_end)
    if start is None or end_date is None:
        return None
    return DateRange(start_date=start.value, end_date=end_date)
