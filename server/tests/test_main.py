import json
from http.client import HTTPConnection

import pytest

from app.extraction.llm.extractor import MODEL_TIMEOUT_SECONDS
from tests.support.api import build_text_body, create_test_client, get_error
from tests.support.loopback_server import LOOPBACK_HOST
from tests.support.mock_provider import create_stalled_reply
from tests.support.server_process import run_server_process, wait_until

ALLOWED_ORIGIN = "https://preview.example"


@pytest.mark.parametrize(("path", "expected_status_code"), [("/unknown", 404), ("/extract", 405)])
def test_routing_errors_have_the_error_shape(client, path, expected_status_code):
    assert get_error(client.get(path)) == (expected_status_code, "invalid_request")


@pytest.mark.parametrize(
    ("origin", "expected"), [(ALLOWED_ORIGIN, ALLOWED_ORIGIN), ("https://other.example", None)]
)
def test_preflight_allows_only_listed_origins(setting_values, origin, expected):
    client = create_test_client(**setting_values, cors_allowed_origins=ALLOWED_ORIGIN)
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    response = client.options("/extract", headers=headers)

    assert response.headers.get("Access-Control-Allow-Origin") == expected


def test_request_deadline_gives_extraction_timeout(client, provider, monkeypatch):
    monkeypatch.setattr("app.cancellation.REQUEST_TIMEOUT_SECONDS", 0.5)
    provider.set_reply(create_stalled_reply(""))

    response = client.post("/extract", json=build_text_body("Math 3 Mar"))

    assert get_error(response) == (504, "extraction_timeout")


def test_client_disconnect_cancels_the_model_call(setting_values, provider):
    provider.set_reply(create_stalled_reply(""))
    body = json.dumps(build_text_body("Math 3 Mar"))

    with run_server_process(**setting_values) as server:
        connection = HTTPConnection(LOOPBACK_HOST, server.port)
        connection.request("POST", "/extract", body, {"Content-Type": "application/json"})
        wait_until(lambda: provider.exchanges)
        connection.close()

        # The call would also end at its own deadline, so the wait is shorter than that.
        assert provider.exchanges[0].disconnection.wait(MODEL_TIMEOUT_SECONDS / 2)


def test_interrupt_while_workers_start_stops_the_server_without_an_error(setting_values):
    with run_server_process(**{**setting_values, "extractor": "rule_based"}) as server:
        server.send_interrupt()
        output_lines = server.read_output().splitlines()

    assert [line for line in output_lines if not line.startswith("INFO:")] == []
    assert server.process.returncode == 0
