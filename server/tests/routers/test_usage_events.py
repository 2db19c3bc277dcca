import datetime
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from app import database
from tests.support.api import USAGE_EVENT, create_test_client, get_error
from tests.support.database import connect_database, count_usage_events, execute_sql
from tests.support.server_process import wait_until

WAITING_LOCKS_SQL = (
    "SELECT pid FROM pg_locks WHERE NOT granted AND relation = 'usage_events'::regclass"
)


@pytest.fixture(scope="module")
def module_client(setting_values, database_url):
    with create_test_client(**{**setting_values, "database_url": database_url}) as test_client:
        yield test_client


@pytest.fixture
def database_client(module_client, database_url):
    execute_sql(database_url, "DELETE FROM usage_events")
    return module_client


@pytest.mark.parametrize("timestamp", ["2027-01-09T12:00:00.000Z", "2027-01-10T08:00:00+20:00"])
def test_event_is_stored(database_client, database_url, timestamp):
    response = database_client.post("/events", json={**USAGE_EVENT, "ts": timestamp})

    assert response.status_code == 204
    assert execute_sql(database_url, "SELECT install_id, name, ts FROM usage_events") == [
        (
            UUID("7b0c5f0e-3c1d-4a51-9a43-0d6f2b8e11aa"),
            "app_opened",
            datetime.datetime(2027, 1, 9, 12, tzinfo=datetime.UTC),
        )
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "screen_viewed"},
        {"installId": "ana@example.com"},
        {"ts": "2027-01-09T12:00:00"},
        {"ts": "0001-01-01T00:00:00+10:00"},
        {"title": "Math"},
    ],
)
def test_invalid_event_is_rejected_and_not_stored(database_client, database_url, fields):
    response = database_client.post("/events", json={**USAGE_EVENT, **fields})

    assert get_error(response) == (422, "invalid_request")
    assert count_usage_events(database_url) == 0


def test_concurrent_events_are_each_stored_once(database_client, database_url):
    with ThreadPoolExecutor(max_workers=10) as executor:
        for _ in range(30):
            executor.submit(database_client.post, "/events", json=USAGE_EVENT)

    assert count_usage_events(database_url) == 30


def test_unreachable_database_gives_503(client):
    assert get_error(client.post("/events", json=USAGE_EVENT)) == (503, "database_unavailable")


def test_unresponsive_database_gives_503(database_client, database_url, monkeypatch):
    monkeypatch.setattr(database, "DATABASE_TIMEOUT_SECONDS", 1)

    with connect_database(database_url) as connection:
        connection.execute(text("LOCK TABLE usage_events"))
        response = database_client.post("/events", json=USAGE_EVENT)
        # The cancelled INSERT must leave the lock queue before the lock is released.
        wait_until(lambda: not connection.execute(text(WAITING_LOCKS_SQL)).all())

    assert get_error(response) == (503, "database_unavailable")
    assert count_usage_events(database_url) == 0


def test_event_is_stored_once_after_the_database_drops_connections(database_client, database_url):
    database_client.get("/health")
    execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()",
    )

    response = database_client.post("/events", json=USAGE_EVENT)

    assert (response.status_code, count_usage_events(database_url)) == (204, 1)


def test_health_reports_the_extractor_and_the_database(database_client):
    body = database_client.get("/health").json()

    assert body == {"extractor": "llm", "model": "mock-model", "database": "available"}


def test_health_is_200_while_the_database_is_down(client):
    response = client.get("/health")

    assert (response.status_code, response.json()["database"]) == (200, "unavailable")
