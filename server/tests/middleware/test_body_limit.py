import pytest

from tests.support.api import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("path", "content_length"),
    [("/extract", 31_000_000), ("/events", 65_537), ("/fetch-link", 65_537)],
)
def test_declared_length_above_the_limit_is_rejected_unread(client, path, content_length):
    headers = {**JSON_HEADERS, "Content-Length": str(content_length)}

    assert get_error(client.post(path, content=b"{}", headers=headers)) == (413, "file_too_large")


def test_chunked_body_above_the_limit_is_rejected(client):
    response = client.post("/events", content=iter([b" " * 40_000] * 2), headers=JSON_HEADERS)

    assert get_error(response) == (413, "file_too_large")


def test_body_with_too_many_json_values_is_rejected(client):
    assert get_error(client.post("/extract", json=[[]] * 50_000)) == (413, "file_too_large")
