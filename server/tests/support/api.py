"""Builds applications and requests for tests of the HTTP API."""

import base64

from fastapi.testclient import TestClient

from app.config import Settings
from app.main import create_app

# The longest that a test waits for another thread or process before it fails.
WAIT_TIMEOUT_SECONDS = 60

USAGE_EVENT = {
    "installId": "7b0c5f0e-3c1d-4a51-9a43-0d6f2b8e11aa",
    "name": "app_opened",
    "ts": "2027-01-09T12:00:00Z",
}


def create_test_client(**setting_values):
    """Return a client of an application that takes no setting from the environment or .env."""
    default_values = {name: field.default for name, field in Settings.model_fields.items()}
    settings = Settings(**{**default_values, "rate_limit_per_minute": 0, **setting_values})
    return TestClient(create_app(settings))


def build_extraction_body(kind, **fields):
    return {"kind": kind, "captureDate": "2027-01-09", "timeZone": "Europe/London", **fields}


def build_text_body(text, **fields):
    return build_extraction_body("text", text=text, **fields)


def build_file_body(kind, content):
    return build_extraction_body(kind, file=base64.b64encode(content).decode())


def get_error(response):
    return response.status_code, response.json()["code"]


def list_titles(response):
    return [event["title"] for event in response.json()["events"]]
