import datetime

from fastapi import APIRouter, status

from app.error_responses import describe_error_responses
from app.errors import ErrorCode
from app.schemas import UsageEventRequest
from app.services import ServicesDependency

router = APIRouter()


@router.post(
    "/events",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_error_responses(ErrorCode.DATABASE_UNAVAILABLE),
)
async def record_usage_event(body: UsageEventRequest, services: ServicesDependency) -> None:
    """Store one anonymous usage event."""
    await services.usage_event_writer.write_row(
        install_id=body.install_id,
        name=body.name.value,
        # PostgreSQL rejects UTC offsets of 16 hours or more, which ISO 8601 allows.
        ts=body.ts.astimezone(datetime.UTC),
    )
