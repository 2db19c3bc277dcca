"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

from app.config import DatabaseSettings
from app.database import build_engine_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


@contextmanager
def create_migrated_database():
    """Yield the URL of a new database, and drop the database afterwards."""
    database_name = f"dateglean_test_{uuid4().hex}"
    maintenance_url = build_database_url("postgres")
    execute_sql(maintenance_url, f"CREATE DATABASE {database_name}")
    try:
        database_url = build_database_url(database_name)
        run_alembic(database_url, command.upgrade, "head")
        yield database_url
    finally:
        execute_sql(maintenance_url, f"DROP DATABASE {database_name} WITH (FORCE)")


def build_database_url(database_name):
    url = make_url(DatabaseSettings().database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


def connect_database(database_url):
    return create_engine(build_engine_url(database_url), poolclass=NullPool).connect()


def execute_sql(database_url, sql):
    with connect_database(database_url) as connection:
        result = connection.execution_options(isolation_level="AUTOCOMMIT").execute(text(sql))
        return result.all() if result.returns_rows else None


def count_usage_events(database_url):
    return execute_sql(database_url, "SELECT count(*) FROM usage_events")[0][0]


def run_alembic(database_url, run_command, *arguments):
    with patch.dict(os.environ, DATABASE_URL=database_url):
        run_command(Config(ALEMBIC_CONFIG_PATH), *arguments)
