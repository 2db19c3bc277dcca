"""A mock of the streaming chat completions protocol. A reply is a function of an `Exchange`."""

import json
import re
from contextlib import contextmanager
from threading import Event

from tests.support.loopback_server import run_loopback_server

DELTA_LENGTH = 50


class Exchange:
    """One request to the provider, and the means to answer it."""

    def __init__(self, handler):
        self.handler = handler
        self.body = json.loads(handler.rfile.read(int(handler.headers["Content-Length"])))
        self.disconnection = Event()

    def list_parts(self, part_type):
        parts = self.body["messages"][-1]["content"]
        return [part[part_type] for part in parts if part["type"] == part_type]

    def read_section(self, name):
        text = "\n".join(self.list_parts("text"))
        tag = f"{name}-{text.splitlines()[0].removeprefix('Tag suffix: ')}"
        match = re.search(f"<{tag}>\n(.*)\n</{tag}>", text, re.DOTALL)
        return match[1] if match else None

    def start_stream(self):
        self.handler.write_response(headers={"Content-Type": "text/event-stream"})

    def write_data(self, data):
        self.handler.wfile.write(f"data: {data}\n\n".encode())

    def write_delta(self, finish_reason=None, **delta):
        choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
        chunk = {"id": "1", "object": "chat.completion.chunk", "created": 0, "choices": [choice]}
        self.write_data(json.dumps({**chunk, "model": self.body["model"]}))

    def write_content(self, text):
        for index in range(0, len(text), DELTA_LENGTH):
            self.write_delta(content=text[index : index + DELTA_LENGTH])

    def finish_stream(self, finish_reason="stop"):
        self.write_delta(finish_reason)
        self.write_data("[DONE]")


class MockProvider:
    def __init__(self):
        self.base_url = None
        self.set_reply(create_text_reply(format_output([])))

    def set_reply(self, write_reply):
        self.write_reply = write_reply
        self.exchanges = []

    def handle_exchange(self, handler):
        exchange = Exchange(handler)
        self.exchanges.append(exchange)
        self.write_reply(exchange)

    def get_settings(self):
        return {
            "extractor": "llm",
            "llm_base_url": self.base_url,
            "llm_model": "mock-model",
            "llm_api_key": "mock-key",
        }


@contextmanager
def run_mock_provider():
    provider = MockProvider()
    with run_loopback_server(provider.handle_exchange) as url:
        provider.base_url = f"{url}/v1"
        yield provider


def build_output_event(title, date="3 Mar 2027", time="09:00", location="", **details):
    detail_items = [{name: value} for name, value in details.items()]
    return {
        "title": title,
        "date": date,
        "time": time,
        "location": location,
        "details": detail_items,
    }


def format_output(events, **fields):
    empty_texts = dict.fromkeys(("title", "zone", "term_start", "term_end", "covered_dates"), "")
    output = {**empty_texts, "year": None, "legend": [], "participants": [], **fields}
    return json.dumps({**output, "events": events}, separators=(",", ":"))


def create_text_reply(text, finish_reason="stop"):
    def write_reply(exchange):
        exchange.start_stream()
        exchange.write_content(text)
        exchange.finish_stream(finish_reason)

    return write_reply


def create_stalled_reply(text):
    def write_reply(exchange):
        exchange.start_stream()
        exchange.write_content(text)
        exchange.handler.wait_for_disconnect()
        exchange.disconnection.set()

    return write_reply


def create_error_reply(status_code, *, code=None, message="failure"):
    def write_reply(exchange):
        body = json.dumps({"error": {"code": code, "message": message}}).encode()
        headers = {"Content-Type": "application/json", "Retry-After": "100"}
        exchange.handler.write_response(body, status_code=status_code, headers=headers)

    return write_reply
