"""PostgreSQL access. Connections open on first use, so the server starts without a database."""

import asyncio

from sqlalchemy import URL, Executable, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.errors import ApiError, ErrorCode

CONNECTION_POOL_SIZE = 10
DATABASE_TIMEOUT_SECONDS = 2

Row = dict[str, object]


def build_engine_url(database_url: str) -> URL:
    """Add the psycopg driver and a default connection timeout to a `postgresql://` URL."""
    url = make_url(database_url)
    query = {"connect_timeout": str(DATABASE_TIMEOUT_SECONDS), **url.query}
    return url.set(drivername="postgresql+psycopg", query=query)


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        isolation_level="AUTOCOMMIT",
        pool_size=CONNECTION_POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
    )


async def execute_statement(
    engine: AsyncEngine, statement: Executable, rows: list[Row] | None = None
) -> None:
    """Execute and commit `statement`, or raise `database_unavailable` within the timeout."""
    task = asyncio.create_task(_execute_on_connection(engine, statement, rows))
    try:
        # When cancelled, psycopg waits 10 s for an unresponsive server. `shield` skips that wait.
        await asyncio.wait_for(asyncio.shield(task), DATABASE_TIMEOUT_SECONDS)
    except (DBAPIError, TimeoutError) as error:
        message = f"database statement failed with {type(error).__name__}"
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message) from error
    finally:
        task.cancel()


async def _execute_on_connection(
    engine: AsyncEngine, statement: Executable, rows: list[Row] | None
) -> None:
    async with engine.connect() as connection:
        await connection.execute(statement, rows)
