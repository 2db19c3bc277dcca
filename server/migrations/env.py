"""Runs migrations on the database that DATABASE_URL names."""

from alembic import context
from alembic.util import CommandError
from sqlalchemy import URL, NullPool, create_engine
from sqlalchemy.exc import OperationalError

from app.config import DatabaseSettings
from app.database import build_engine_url
from app.models import Base


def print_migrations(engine_url: URL) -> None:
    context.configure(url=engine_url, target_metadata=Base.metadata, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()


def apply_migrations(engine_url: URL) -> None:
    try:
        connection = create_engine(engine_url, poolclass=NullPool).connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise CommandError(f"PostgreSQL is unreachable: {reason}") from error

    with connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


run_migrations = print_migrations if context.is_offline_mode() else apply_migrations
run_migrations(build_engine_url(DatabaseSettings().database_url))
