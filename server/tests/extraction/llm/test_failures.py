"""How provider failures reach the client, through the real SDK and a mock provider."""

from threading import Barrier

import pytest

from app.extraction.llm import extractor
from tests.support.api import (
    WAIT_TIMEOUT_SECONDS,
    build_text_body,
    create_test_client,
    get_error,
    list_titles,
)
from tests.support.mock_provider import (
    build_output_event,
    create_error_reply,
    create_stalled_reply,
    create_text_reply,
    format_output,
)

OUTPUT = format_output([build_output_event("Math"), build_output_event("Chem")])
PARTIAL_OUTPUT = OUTPUT[: OUTPUT.index("Chem")]


@pytest.fixture
def extract_with_reply(client, provider, monkeypatch):
    monkeypatch.setattr("app.extraction.llm.client.RETRY_DELAY_SECONDS", 0)

    def extract_text(write_reply, text="Math 3 Mar"):
        provider.set_reply(write_reply)
        return client.post("/extract", json=build_text_body(text))

    return extract_text


def create_stream_reply(*data_lines):
    def write_reply(exchange):
        exchange.start_stream()
        for data in data_lines:
            exchange.write_data(data)

    return write_reply


@pytest.mark.parametrize("status_code", [400, 401, 403, 404, 429, 500, 503])
def test_provider_error_status_gives_model_unavailable(extract_with_reply, status_code):
    response = extract_with_reply(create_error_reply(status_code))

    assert get_error(response) == (502, "model_unavailable")


@pytest.mark.parametrize(("status_code", "expected_count"), [(401, 1), (429, 2), (503, 2)])
def test_only_transient_errors_are_retried(
    extract_with_reply, provider, status_code, expected_count
):
    extract_with_reply(create_error_reply(status_code))

    assert len(provider.exchanges) == expected_count


def test_successful_retry_gives_the_events(extract_with_reply):
    replies = iter([create_error_reply(503), create_text_reply(OUTPUT)])

    response = extract_with_reply(lambda exchange: next(replies)(exchange))

    assert list_titles(response) == ["Math", "Chem"]


def test_unreachable_provider_gives_model_unavailable(setting_values, closed_address):
    values = {**setting_values, "llm_base_url": f"http://{closed_address}/v1"}

    with create_test_client(**values) as client:
        response = client.post("/extract", json=build_text_body("Math 3 Mar"))

    assert get_error(response) == (502, "model_unavailable")


def test_error_event_in_the_stream_gives_model_unavailable(extract_with_reply):
    response = extract_with_reply(create_stream_reply('{"error": {"message": "overloaded"}}'))

    assert get_error(response) == (502, "model_unavailable")


@pytest.mark.parametrize(
    "write_reply",
    [
        create_stream_reply('{"choices": [{"index": 0, "delta": {"refusal": "No."}}]}'),
        create_text_reply(PARTIAL_OUTPUT, finish_reason="content_filter"),
        create_error_reply(400, code="content_filter"),
    ],
    ids=["refusal", "filtered output", "filtered input"],
)
def test_refusal_gives_model_refusal(extract_with_reply, write_reply):
    assert get_error(extract_with_reply(write_reply)) == (422, "model_refusal")


@pytest.mark.parametrize(
    "write_reply",
    [
        create_text_reply("Math is on 3 March."),
        create_text_reply(format_output([build_output_event("Math", date="soon")])),
        create_text_reply('{"title":"', finish_reason="length"),
        create_stream_reply("<html>"),
        create_stream_reply(),
    ],
    ids=["prose", "no valid event", "no complete event", "invalid stream", "empty stream"],
)
def test_unusable_output_gives_model_invalid_output(extract_with_reply, write_reply):
    assert get_error(extract_with_reply(write_reply)) == (502, "model_invalid_output")


def test_chunks_without_choices_or_delta_are_skipped(extract_with_reply):
    def write_reply(exchange):
        create_stream_reply('{"choices": []}', "{}", '{"choices": [{"index": 0}]}')(exchange)
        exchange.write_content(OUTPUT)
        exchange.finish_stream()

    assert list_titles(extract_with_reply(write_reply)) == ["Math", "Chem"]


def write_unfinished_stream(exchange):
    exchange.start_stream()
    exchange.write_content(PARTIAL_OUTPUT)


def write_incomplete_body(exchange):
    exchange.handler.write_response(headers={"Content-Length": "100000"})
    exchange.write_content(PARTIAL_OUTPUT)


def write_endless_stream(exchange):
    write_unfinished_stream(exchange)
    while True:
        exchange.write_delta(content="e" * 10_000)


@pytest.mark.parametrize(
    "write_reply",
    [
        create_text_reply(PARTIAL_OUTPUT, finish_reason="length"),
        write_unfinished_stream,
        write_incomplete_body,
        write_endless_stream,
    ],
)
def test_output_that_is_cut_off_keeps_its_complete_events(extract_with_reply, write_reply):
    response = extract_with_reply(write_reply)

    assert (list_titles(response), response.json()["isTruncated"]) == (["Math"], True)


def test_output_at_the_deadline_keeps_its_complete_events(extract_with_reply, monkeypatch):
    monkeypatch.setattr(extractor, "MODEL_TIMEOUT_SECONDS", 2)

    response = extract_with_reply(create_stalled_reply(PARTIAL_OUTPUT))

    assert (list_titles(response), response.json()["isTruncated"]) == (["Math"], True)


def test_deadline_without_a_complete_event_gives_timeout(extract_with_reply, monkeypatch):
    monkeypatch.setattr(extractor, "MODEL_TIMEOUT_SECONDS", 0.5)

    assert get_error(extract_with_reply(create_stalled_reply(""))) == (504, "extraction_timeout")


def test_one_failed_call_fails_the_request_and_cancels_the_other(extract_with_reply, provider):
    concurrent_calls = Barrier(2)

    def write_reply(exchange):
        concurrent_calls.wait(WAIT_TIMEOUT_SECONDS)
        if exchange.read_section("before"):
            create_error_reply(401)(exchange)
        else:
            create_stalled_reply("")(exchange)

    response = extract_with_reply(write_reply, text="Math 3 Mar\n" * 50)

    stalled_exchange = next(item for item in provider.exchanges if item.read_section("after"))
    assert get_error(response) == (502, "model_unavailable")
    assert stalled_exchange.disconnection.wait(WAIT_TIMEOUT_SECONDS)
