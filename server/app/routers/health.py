from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from app.database import execute_statement
from app.errors import ApiError
from app.models import UsageEvent
from app.schemas import HealthResponse
from app.services import ServicesDependency

router = APIRouter()


@router.get("/health")
async def get_health(services: ServicesDependency) -> HealthResponse:
    """Report the extractor and the database. The status is 200 while the database is down."""
    is_database_available = await _check_database(services.database_engine)
    return HealthResponse(
        extractor=services.extractor_name,
        model=services.extractor.model_name,
        database="available" if is_database_available else "unavailable",
    )


async def _check_database(engine: AsyncEngine) -> bool:
    try:
        # Selecting from the table also detects a database without migrations.
        await execute_statement(engine, select(UsageEvent).limit(0))
    except ApiError:
        return False
    return True
