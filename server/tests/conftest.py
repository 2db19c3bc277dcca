import socket

import pytest

from tests.support.api import create_test_client
from tests.support.database import create_migrated_database
from tests.support.loopback_server import LOOPBACK_HOST
from tests.support.mock_provider import create_text_reply, format_output, run_mock_provider


@pytest.fixture(scope="session")
def closed_address():
    """A host and port that refuse connections: the socket is bound but does not listen."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield f"{LOOPBACK_HOST}:{bound_socket.getsockname()[1]}"


@pytest.fixture(scope="session")
def session_provider():
    with run_mock_provider() as mock_provider:
        yield mock_provider


@pytest.fixture
def provider(session_provider):
    """The mock provider, with no recorded request and a reply of no events."""
    session_provider.set_reply(create_text_reply(format_output([])))
    return session_provider


@pytest.fixture(scope="session")
def setting_values(session_provider, closed_address):
    """Settings for the mock provider, one file worker and an unreachable database."""
    return {
        **session_provider.get_settings(),
        "file_worker_count": 1,
        "database_url": f"postgresql://{closed_address}/dateglean",
    }


@pytest.fixture(scope="session")
def session_client(setting_values):
    with create_test_client(**setting_values) as test_client:
        yield test_client


@pytest.fixture
def client(session_client, provider):
    return session_client


@pytest.fixture(scope="module")
def database_url():
    with create_migrated_database() as url:
        yield url
