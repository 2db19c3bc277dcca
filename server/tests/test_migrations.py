from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from app.models import Base
from tests.support.database import connect_database, count_usage_events, execute_sql, run_alembic


def test_models_and_migrations_agree(database_url):
    with connect_database(database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_database_has_no_column_for_a_source_or_an_address(database_url):
    columns = execute_sql(
        database_url,
        "SELECT table_name, column_name FROM information_schema.columns "
        "WHERE table_schema = 'public' ORDER BY table_name, ordinal_position",
    )

    assert columns == [
        ("alembic_version", "version_num"),
        ("usage_events", "id"),
        ("usage_events", "install_id"),
        ("usage_events", "name"),
        ("usage_events", "ts"),
    ]


def test_migrations_apply_again_after_a_downgrade(database_url):
    run_alembic(database_url, command.downgrade, "base")
    run_alembic(database_url, command.upgrade, "head")

    assert count_usage_events(database_url) == 0
