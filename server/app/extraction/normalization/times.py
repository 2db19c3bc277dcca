"""Resolves the clock times, slot codes and time zone of an event."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from functools import cache
from zoneinfo import available_timezones

from app.extraction.normalization.texts import clean_single_line
from app.extraction.raw_schedule import RawEvent, RawTime, SlotDefinition
from app.schemas import WarningCode

_HOURS_PER_DAY = 24
_MINUTES_PER_HOUR = 60

SlotLegend = Mapping[str, SlotDefinition]


@dataclass(frozen=True)
class Timing:
    """Times as "HH:mm", or else the slot codes whose times the source does not give."""

    start_time: str | None = None
    end_time: str | None = None
    slot_codes: tuple[str, ...] = ()
    warnings: tuple[WarningCode, ...] = field(default=(), compare=False)


def build_slot_legend(definitions: Iterable[SlotDefinition]) -> SlotLegend:
    return {definition.code.strip().casefold(): definition for definition in definitions}


def resolve_timings(event: RawEvent, legend: SlotLegend) -> list[Timing]:
    """Return one timing, or one for each run of adjacent periods, as in periods 1, 2, 5 and 6."""
    slot_codes = [code for code in dict.fromkeys(map(clean_single_line, event.slot_codes)) if code]
    if event.start_time is not None or not slot_codes:
        return [_format_timing(event.start_time, event.end_time)]
    return [_resolve_slot_codes(codes, legend) for codes in _group_adjacent_codes(slot_codes)]


def expand_slot_title(event: RawEvent, legend: SlotLegend) -> str | None:
    """Return the title of `event`, or the legend's name for it if the title is its slot code."""
    if event.title is None or event.slot_codes != (event.title,):
        return event.title
    definition = legend.get(event.title.strip().casefold())
    return definition.name if definition and definition.name else event.title


def find_time_zone(name: str | None) -> str | None:
    """Return the IANA spelling of `name`, or None if the zone database does not list it."""
    return _load_time_zone_names().get(name.strip().casefold()) if name else None


@cache
def _load_time_zone_names() -> dict[str, str]:
    # The two excluded names are files of the zone database that identify no region.
    return {name.casefold(): name for name in available_timezones() - {"localtime", "Factory"}}


def _group_adjacent_codes(slot_codes: list[str]) -> list[list[str]]:
    if not all(code.isdecimal() for code in slot_codes):
        return [slot_codes]
    groups: list[list[str]] = []
    for code in sorted(slot_codes, key=int):
        if groups and int(code) == int(groups[-1][-1]) + 1:
            groups[-1].append(code)
        else:
            groups.append([code])
    return groups


def _resolve_slot_codes(slot_codes: list[str], legend: SlotLegend) -> Timing:
    first_slot = legend.get(slot_codes[0].casefold())
    last_slot = legend.get(slot_codes[-1].casefold())
    if first_slot is None or last_slot is None or _format_time(first_slot.start_time) is None:
        return Timing(slot_codes=tuple(slot_codes))
    return _format_timing(first_slot.start_time, last_slot.end_time)


def _format_timing(start: RawTime | None, end: RawTime | None) -> Timing:
    start_time, end_time = _format_time(start), _format_time(end)
    if start_time is None and end_time is not None:
        # An all-day event cannot hold the only printed time, so that time becomes the start.
        return Timing(end_time, warnings=(WarningCode.AMBIGUOUS_TIME,))
    starts_at_day_end = start is not None and start.hour == _HOURS_PER_DAY
    is_ambiguous = starts_at_day_end or any(
        time.is_ambiguous or _format_time(time) is None for time in (start, end) if time
    )
    warnings = (WarningCode.AMBIGUOUS_TIME,) if is_ambiguous else ()
    return Timing(start_time, end_time, warnings=warnings)


def _format_time(time: RawTime | None) -> str | None:
    """Format `time`, with hour 24 as hour 0. Return None if it is absent or out of range."""
    if time is None:
        return None
    if not (0 <= time.hour <= _HOURS_PER_DAY and 0 <= time.minute < _MINUTES_PER_HOUR):
        return None
    return f"{time.hour % _HOURS_PER_DAY:02}:{time.minute:02}"
