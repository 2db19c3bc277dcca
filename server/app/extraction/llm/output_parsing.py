"""Converts the text of one completion into a RawSchedule."""

import json
import re
from dataclasses import replace

from pydantic import ValidationError

from app.errors import ApiError, ErrorCode
from app.extraction.llm.client import Completion
from app.extraction.llm.output_schema import OutputEvent, OutputSchedule
from app.extraction.raw_schedule import RawEvent, RawRecurrence, RawSchedule, SlotDefinition
from app.schemas import WarningCode

# Self-hosted reasoning models can write their reasoning into the content.
REASONING_PATTERN = re.compile(r"\A\s*<think>.*?</think>", re.DOTALL)
JSON_DECODER = json.JSONDecoder(strict=False)

# Exceeds the number of closing braces in one event.
MAX_REPAIR_ATTEMPT_COUNT = 30

WARNING_BY_UNCERTAIN_FIELD = {
    "date": WarningCode.AMBIGUOUS_DATE,
    "time": WarningCode.AMBIGUOUS_TIME,
    "text": WarningCode.LOW_CONFIDENCE,
}


def parse_completion(completion: Completion) -> RawSchedule:
    """Keep the valid, complete events, and set `is_truncated` if anything else was discarded."""
    text = REASONING_PATTERN.sub("", completion.text)
    data = _decode_json_object(text)
    if data is not None:
        return _validate_schedule(data)
    if completion.interruption is None:
        raise ApiError(ErrorCode.MODEL_INVALID_OUTPUT, "model output is not a JSON object")

    data = _decode_complete_events(text)
    if data is None or "events" not in data:
        raise completion.interruption
    return replace(_validate_schedule(data), is_truncated=True)


def _decode_json_object(text: str) -> dict[str, object] | None:
    """Decode the object at the first brace, ignoring a code fence or prose around it."""
    try:
        data: dict[str, object] = JSON_DECODER.raw_decode(text, text.index("{"))[0]
    except (ValueError, RecursionError):
        return None
    return data


def _decode_complete_events(text: str) -> dict[str, object] | None:
    """Close the `events` array after the last closing brace that ends one of its items."""
    end_indexes = [match.end() for match in re.finditer("}", text)]
    for end_index in reversed(end_indexes[-MAX_REPAIR_ATTEMPT_COUNT:]):
        if data := _decode_json_object(text[:end_index] + "]}"):
            return data
    return None


def _validate_schedule(data: dict[str, object]) -> RawSchedule:
    discarded_value_errors: list[Exception] = []
    try:
        output = OutputSchedule.model_validate(data, context=discarded_value_errors)
    except ValidationError as error:
        message = "model output does not match the schema"
        raise ApiError(ErrorCode.MODEL_INVALID_OUTPUT, message) from error

    first_date, last_date = output.covered_dates
    return RawSchedule(
        events=tuple(_convert_event(event) for event in output.events),
        title=output.title,
        year=output.year,
        time_zone=output.zone,
        term_start_date=output.term_start,
        term_end_date=output.term_end,
        covered_dates=(first_date, last_date or first_date) if first_date else None,
        slot_definitions=_convert_legend(output),
        participant_names=output.participants,
        is_truncated=bool(discarded_value_errors),
    )


def _convert_legend(output: OutputSchedule) -> tuple[SlotDefinition, ...]:
    definitions = []
    for entry in output.legend:
        start_time, end_time = entry.time
        if start_time and end_time:
            definitions.append(SlotDefinition(entry.code, start_time, end_time))
    return tuple(definitions)


def _convert_event(event: OutputEvent) -> RawEvent:
    start_date, end_date = event.date
    start_time, end_time = event.time
    return RawEvent(
        title=event.title,
        date=start_date,
        end_date=end_date,
        start_time=start_time,
        end_time=end_time,
        time_zone=event.zone,
        location=event.location,
        notes=event.notes,
        recurrence=_convert_recurrence(event),
        unsupported_recurrence_text=event.other_repeat,
        week_numbers=event.weeks,
        slot_codes=event.codes,
        warnings=_list_warnings(event),
    )


def _list_warnings(event: OutputEvent) -> tuple[WarningCode, ...]:
    warnings = [WARNING_BY_UNCERTAIN_FIELD[name] for name in event.uncertain]
    is_frequency_missing = event.repeat is None and (event.until or event.interval != 1)
    if is_frequency_missing:
        warnings.append(WarningCode.UNSUPPORTED_RECURRENCE)
    return tuple(warnings)


def _convert_recurrence(event: OutputEvent) -> RawRecurrence | None:
    if event.repeat is None:
        return None
    return replace(event.repeat, interval=event.interval, until_date=event.until)
