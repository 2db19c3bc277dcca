"""PostgreSQL access. Connections open on first use, so the server starts without a database."""

from sqlalchemy import URL, Executable, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.errors import ApiError, ErrorCode

CONNECTION_POOL_SIZE = 10
DATABASE_TIMEOUT_SECONDS = 2

DEFAULT_CONNECTION_PARAMETERS = {
    "connect_timeout": str(DATABASE_TIMEOUT_SECONDS),
    "tcp_user_timeout": str(DATABASE_TIMEOUT_SECONDS * 1000),
}


def build_engine_url(database_url: str) -> URL:
    """Add the psycopg driver and the default timeouts to a `postgresql://` URL."""
    url = make_url(database_url)
    query = {**DEFAULT_CONNECTION_PARAMETERS, **url.query}
    return url.set(drivername="postgresql+psycopg", query=query)


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        isolation_level="AUTOCOMMIT",
        pool_size=CONNECTION_POOL_SIZE,
        max_overflow=0,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        pool_pre_ping=True,
    )


async def execute_statement(engine: AsyncEngine, statement: Executable) -> None:
    """Execute and commit `statement`, or raise `database_unavailable`."""
    try:
        async with engine.connect() as connection:
            await connection.execute(statement)
    except (exc.DBAPIError, exc.TimeoutError) as error:
        message = f"database statement failed with {type(error).__name__}"
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message) from error
