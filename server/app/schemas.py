"""Request and response bodies. openapi.json and the app's validators are generated from them."""

import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from app.errors import ErrorCode
from app.limits import MAX_EVENT_COUNT, MAX_TEXT_LENGTH

MIN_TIMESTAMP = datetime.datetime(1970, 1, 1, tzinfo=datetime.UTC)
MAX_TIMESTAMP = datetime.datetime(3000, 1, 1, tzinfo=datetime.UTC)

ClockTime = Annotated[str, Field(pattern=r"^([01]\d|2[0-3]):[0-5]\d$")]


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


class SourceKind(StrEnum):
    IMAGE = auto()
    PDF = auto()
    TEXT = auto()
    LINK = auto()


class ExtractorName(StrEnum):
    LLM = auto()
    RULE_BASED = auto()


class WarningCode(StrEnum):
    YEAR_INFERRED = auto()
    DATE_INFERRED = auto()
    WEEKDAY_MISMATCH = auto()
    AMBIGUOUS_DATE = auto()
    AMBIGUOUS_TIME = auto()
    TITLE_MISSING = auto()
    UNSUPPORTED_RECURRENCE = auto()
    LOW_CONFIDENCE = auto()


class UsageEventName(StrEnum):
    APP_OPENED = auto()
    CAPTURE_CREATED = auto()
    EXTRACTION_SUCCEEDED = auto()
    EXTRACTION_FAILED = auto()
    EVENTS_SAVED = auto()
    ICS_EXPORTED = auto()
    GOOGLE_CALENDAR_OPENED = auto()


class ExtractionRequest(RequestModel):
    kind: SourceKind
    text: str | None = Field(None, max_length=MAX_TEXT_LENGTH, description="For text and link.")
    file: str | None = Field(None, description="Base64 content, for image and pdf.")
    capture_date: datetime.date
    time_zone: ZoneInfo
    locale: str | None = Field(None, max_length=100, description="BCP 47 language tag.")
    participant_name: str | None = Field(None, max_length=200)

    @model_validator(mode="after")
    def validate_content_field(self) -> Self:
        has_file_kind = self.kind in (SourceKind.IMAGE, SourceKind.PDF)
        expected_field, other_field = ("file", "text") if has_file_kind else ("text", "file")
        if getattr(self, expected_field) is None or getattr(self, other_field) is not None:
            raise ValueError(f"kind={self.kind} requires {expected_field} and no {other_field}")
        return self


class ExtractedEvent(ResponseModel):
    title: str = Field(description="Empty only with the title_missing warning.")
    date: datetime.date
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None
    location: str | None = None
    notes: str | None = None
    recurrence: str | None = Field(None, description="RRULE of FREQ, INTERVAL and UNTIL.")
    end_date: datetime.date | None = Field(None, description="Inclusive last day.")
    time_zone: str | None = Field(None, description="IANA name, where the source states a zone.")
    week_numbers: list[int] = Field([], description="Term weeks in which the event occurs.")
    slot_codes: list[str] = Field([], description="Periods or a shift code without times.")
    warnings: list[WarningCode] = []


class DateRange(ResponseModel):
    start_date: datetime.date
    end_date: datetime.date


class ExtractionResponse(ResponseModel):
    events: list[ExtractedEvent] = Field(max_length=MAX_EVENT_COUNT)
    model_used: str
    title: str | None = Field(None, description="Heading of the schedule, where it prints one.")
    dropped_event_count: int = 0
    is_truncated: bool = False
    participant_names: list[str] = []
    term_start_date: datetime.date | None = None
    term_end_date: datetime.date | None = None
    covered_date_range: DateRange | None = None


class LinkRequest(RequestModel):
    url: str = Field(max_length=8_000)


class LinkTextResponse(ResponseModel):
    text: str
    is_truncated: bool
    title: str | None = None


class LinkFileResponse(ResponseModel):
    kind: Literal["image", "pdf"]
    file: str = Field(description="Base64 content.")


class UsageEventRequest(RequestModel):
    install_id: UUID
    name: UsageEventName
    ts: AwareDatetime = Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP)


class HealthResponse(ResponseModel):
    extractor: ExtractorName
    model: str
    database: Literal["available", "unavailable"]


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
