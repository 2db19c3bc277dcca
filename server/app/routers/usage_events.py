import datetime

from fastapi import APIRouter, status
from sqlalchemy import insert

from app.database import execute_statement
from app.error_responses import describe_error_responses
from app.errors import ErrorCode
from app.models import UsageEvent
from app.schemas import UsageEventRequest
from app.services import ServicesDependency

# `inline` omits the RETURNING clause for the generated id.
INSERT_STATEMENT = insert(UsageEvent).inline()

router = APIRouter()


@router.post(
    "/events",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_error_responses(ErrorCode.DATABASE_UNAVAILABLE),
)
async def record_usage_event(body: UsageEventRequest, services: ServicesDependency) -> None:
    """Store one anonymous usage event."""
    await execute_statement(
        services.database_engine,
        INSERT_STATEMENT,
        install_id=body.install_id,
        name=body.name.value,
        # PostgreSQL rejects UTC offsets of 16 hours or more, which ISO 8601 allows.
        ts=body.ts.astimezone(datetime.UTC),
    )
