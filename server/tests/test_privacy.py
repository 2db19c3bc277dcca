"""No source content and no client address reaches a log or an error response."""

import pytest

from tests.support.api import (
    USAGE_EVENT,
    build_extraction_body,
    build_file_body,
    build_text_body,
    get_error,
)
from tests.support.mock_provider import (
    build_output_event,
    create_error_reply,
    create_text_reply,
    format_output,
)
from tests.support.server_process import run_server_process
from tests.support.upload_files import build_text_pdf, draw_text_image, save_image

PRIVATE_TEXT = "Oncology"
PRIVATE_LINE = f"{PRIVATE_TEXT} 3 March 9:00"
# Sent as X-Forwarded-For, which the server trusts from loopback.
CLIENT_ADDRESS = "203.0.113.77"

SOURCE_BODIES = [
    build_text_body(PRIVATE_LINE, participantName=PRIVATE_TEXT),
    build_file_body("pdf", build_text_pdf([PRIVATE_LINE])),
    build_file_body("image", save_image(draw_text_image(PRIVATE_LINE))),
]
INVALID_REQUESTS = [
    ("/extract", build_text_body(PRIVATE_TEXT * 3_000)),
    ("/extract", build_text_body("Math", timeZone=PRIVATE_TEXT, captureDate=PRIVATE_TEXT)),
    ("/extract", build_text_body("Math", **{PRIVATE_TEXT: 1})),
    ("/extract", build_extraction_body("pdf", text=PRIVATE_TEXT)),
    ("/extract", build_extraction_body("pdf", file=PRIVATE_LINE)),
    ("/extract", build_file_body("pdf", PRIVATE_TEXT.encode())),
    ("/extract", build_file_body("image", PRIVATE_TEXT.encode())),
    ("/fetch-link", {"url": PRIVATE_TEXT}),
    ("/events", {**USAGE_EVENT, "installId": PRIVATE_TEXT, "name": PRIVATE_TEXT}),
]
WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
}


@pytest.mark.parametrize(("path", "body"), INVALID_REQUESTS)
def test_error_response_does_not_echo_the_request(client, path, body):
    response = client.post(path, json=body)

    assert response.status_code == 422
    assert PRIVATE_TEXT not in response.text


@pytest.mark.parametrize(
    "write_reply",
    [
        create_error_reply(400, message=PRIVATE_TEXT),
        create_text_reply(PRIVATE_TEXT),
        create_text_reply(format_output([build_output_event("Math", date=PRIVATE_TEXT)])),
    ],
)
def test_provider_output_is_neither_echoed_nor_logged(client, provider, caplog, write_reply):
    provider.set_reply(write_reply)

    response = client.post("/extract", json=build_text_body(PRIVATE_LINE))

    assert response.status_code == 502
    assert PRIVATE_TEXT not in response.text + caplog.text


def test_unexpected_exception_is_logged_without_its_message(client, monkeypatch, caplog):
    monkeypatch.setattr("app.routers.extract.decode_source", lambda body: int(body.text))

    response = client.post("/extract", json=build_text_body(PRIVATE_LINE))

    assert get_error(response) == (500, "internal_error")
    assert "Unexpected ValueError" in caplog.text
    assert PRIVATE_TEXT not in response.text + caplog.text


@pytest.mark.parametrize("extractor", ["llm", "rule_based"])
def test_server_and_workers_log_no_source_or_address_and_leave_no_file(
    setting_values, provider, tmp_path, extractor
):
    values = {**setting_values, "extractor": extractor, "tmpdir": tmp_path}
    requests = [
        *INVALID_REQUESTS,
        *(("/extract", body) for body in SOURCE_BODIES),
        ("/fetch-link", {"url": f"{provider.base_url}/{PRIVATE_TEXT}"}),
        ("/events", USAGE_EVENT),
    ]

    with run_server_process(**values) as server, server.create_client() as http_client:
        http_client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
        status_codes = {http_client.post(path, json=body).status_code for path, body in requests}
        http_client.get(f"/{PRIVATE_TEXT}", headers=WEBSOCKET_HEADERS)
        server.send_interrupt()
        output = server.read_output().replace(server.url, "")

    assert status_codes == {200, 422, 503}
    assert [text for text in (PRIVATE_TEXT, CLIENT_ADDRESS, "127.0.0.1") if text in output] == []
    assert list(tmp_path.iterdir()) == []
