"""The model's output: `OutputSchedule` is both its JSON schema and its validator.

Output tokens determine latency, and a strict schema requires every property. Dates and times are
therefore short strings, and an event's rarely used fields are the items of one `details` list.
"""

from collections.abc import Callable
from typing import Annotated, Any, Literal, Self, TypeVar

from pydantic import (
    BaseModel,
    ConfigDict,
    PlainValidator,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    WithJsonSchema,
    WrapValidator,
    model_validator,
)
from pydantic_core import PydanticOmit, PydanticUseDefault

from app.extraction.llm import notation
from app.extraction.raw_schedule import RawDate, RawRecurrence, RawTime

MAIN_EVENT_FIELD_NAMES = ("title", "date", "time", "location")


def _parse_with(parse_text: Callable[[str], object]) -> PlainValidator:
    return PlainValidator(lambda value: parse_text(str(value)), json_schema_input_type=str)


def _discard_invalid_value(signal: type[Exception]) -> WrapValidator:
    """Append an invalid value's error to the context, a list, and raise `signal` to Pydantic."""

    def validate_value(
        value: object, handler: ValidatorFunctionWrapHandler, info: ValidationInfo[list[Exception]]
    ) -> object:
        try:
            return handler(value)
        except ValidationError as error:
            info.context.append(error)
            raise signal from error

    return WrapValidator(validate_value)


OMIT_IF_INVALID = _discard_invalid_value(PydanticOmit)
DEFAULT_IF_INVALID = _discard_invalid_value(PydanticUseDefault)

Item = TypeVar("Item")
ValidItems = tuple[Annotated[Item, OMIT_IF_INVALID], ...]
Text = Annotated[str | None, WithJsonSchema({"type": "string"})]
Date = Annotated[RawDate | None, _parse_with(notation.parse_date)]
DateRange = Annotated[tuple[RawDate | None, RawDate | None], _parse_with(notation.parse_date_range)]
TimeRange = Annotated[tuple[RawTime | None, RawTime | None], _parse_with(notation.parse_time_range)]
Recurrence = Annotated[RawRecurrence | None, _parse_with(notation.parse_recurrence)]
WeekNumbers = Annotated[tuple[int, ...], _parse_with(notation.parse_week_numbers)]


def _build_strict_object_schema(properties: dict[str, Any]) -> dict[str, Any]:
    for property_schema in properties.values():
        property_schema.pop("default", None)
        property_schema.pop("title", None)
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def _make_schema_strict(schema: dict[str, Any]) -> None:
    schema.update(_build_strict_object_schema(schema["properties"]))


def _move_optional_fields_to_details(schema: dict[str, Any]) -> None:
    properties = schema["properties"]
    detail_names = [name for name in properties if name not in MAIN_EVENT_FIELD_NAMES]
    detail_schemas = [
        _build_strict_object_schema({name: properties.pop(name)}) for name in detail_names
    ]
    properties["details"] = {"type": "array", "items": {"anyOf": detail_schemas}}
    _make_schema_strict(schema)


def _remove_empty_values(data: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in data.items() if value not in ("", None)}


class OutputEvent(BaseModel):
    model_config = ConfigDict(
        extra="forbid",
        coerce_numbers_to_str=True,
        json_schema_extra=_move_optional_fields_to_details,
    )

    title: Text = None
    date: DateRange = (None, None)
    time: TimeRange = (None, None)
    location: Text = None
    notes: Text = None
    repeat: Recurrence = None
    interval: int = 1
    until: Date = None
    other_repeat: Text = None
    weeks: WeekNumbers = ()
    codes: tuple[str, ...] = ()
    zone: Text = None
    uncertain: tuple[Literal["date", "time", "text"], ...] = ()

    @model_validator(mode="before")
    @classmethod
    def flatten_details(cls, data: object) -> object:
        if not isinstance(data, dict):
            return data
        fields = dict(data)
        details = fields.pop("details", None) or []
        if not isinstance(details, list) or not all(isinstance(item, dict) for item in details):
            raise ValueError("details is not a list of objects")
        notes = [str(item["notes"]) for item in (fields, *details) if item.get("notes")]
        for item in details:
            fields.update(item)
        return _remove_empty_values({**fields, "notes": "\n".join(notes)})

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.model_fields_set & {"title", "date", "time"}:
            raise ValueError("event has no title, date or time")
        return self


class OutputLegendEntry(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, json_schema_extra=_make_schema_strict)

    code: str
    time: TimeRange


class OutputSchedule(BaseModel):
    model_config = ConfigDict(json_schema_extra=_make_schema_strict)

    title: Annotated[Text, DEFAULT_IF_INVALID] = None
    year: Annotated[int | None, DEFAULT_IF_INVALID] = None
    zone: Annotated[Text, DEFAULT_IF_INVALID] = None
    term_start: Annotated[Date, DEFAULT_IF_INVALID] = None
    term_end: Annotated[Date, DEFAULT_IF_INVALID] = None
    covered_dates: Annotated[DateRange, DEFAULT_IF_INVALID] = (None, None)
    legend: Annotated[ValidItems[OutputLegendEntry], DEFAULT_IF_INVALID] = ()
    participants: Annotated[ValidItems[str], DEFAULT_IF_INVALID] = ()
    # Last, so that output that is cut off still holds the fields above.
    events: ValidItems[OutputEvent]

    @model_validator(mode="before")
    @classmethod
    def remove_empty_values(cls, data: object) -> object:
        return _remove_empty_values(data) if isinstance(data, dict) else data
