import base64

import pytest

from app.limits import MAX_IMAGE_BYTE_COUNT
from app.routers.fetch_link import get_address_rule
from tests.support.api import get_error
from tests.support.loopback_server import is_loopback_address
from tests.support.upload_files import build_text_pdf, draw_text_image, save_image

PNG = save_image(draw_text_image("Math"))


@pytest.fixture
def fetch_content(client, site, monkeypatch):
    overrides = client.app.dependency_overrides
    monkeypatch.setitem(overrides, get_address_rule, lambda: is_loopback_address)

    def fetch_link(content, content_type="text/html"):
        url = site.add_response(content, headers={"Content-Type": content_type})
        return client.post("/fetch-link", json={"url": url})

    return fetch_link


def test_server_applies_the_public_address_rule(client, site):
    response = client.post("/fetch-link", json={"url": site.add_response(b"Math")})

    assert get_error(response) == (422, "link_not_allowed")
    assert site.requested_paths == []


def test_page_gives_its_text_and_title(fetch_content):
    response = fetch_content(b"<title> Spring\nterm </title><p>Math 3 Mar</p>")

    assert response.json() == {"text": "Math 3 Mar", "isTruncated": False, "title": "Spring term"}


def test_plain_text_is_returned_unchanged(fetch_content):
    assert fetch_content(b"Mon\t<Math>\n", "text/plain").json()["text"] == "Mon\t<Math>\n"


@pytest.mark.parametrize(
    ("content", "content_type", "expected"),
    [
        ("物理 9–10".encode(), "text/html", "物理 9–10"),
        ("物理 王堃".encode("gbk"), "text/html; charset=gb2312", "物理 王堃"),
        ("<meta charset=gb2312>物理 王堃".encode("gbk"), "text/html", "物理 王堃"),
        ("<meta charset=gbk>物理".encode(), "text/html; charset=utf-8", "物理"),
        ("Café 9–10".encode("cp1252"), "text/html; charset=iso-8859-1", "Café 9–10"),
        ("Café".encode("utf-16"), "text/html", "Café"),
        ("Café".encode(), "text/html; charset=unknown", "Café"),
    ],
)
def test_charset_is_read_as_a_browser_reads_it(fetch_content, content, content_type, expected):
    assert fetch_content(content, content_type).json()["text"] == expected


@pytest.mark.parametrize(
    ("content", "expected_length", "expected_is_truncated"),
    [
        pytest.param(b"x" * 20_000, 20_000, False, id="at the limit"),
        pytest.param(b"x" * 20_001, 20_000, True, id="one long line"),
        pytest.param(b"Math 13 Mar 10:30<br>" * 2_000, 19_997, True, id="complete lines"),
        pytest.param(b"Math" + b"<i></i>" * 50_001 + b"Chem", 4, True, id="tag limit"),
    ],
)
def test_long_page_is_truncated(fetch_content, content, expected_length, expected_is_truncated):
    body = fetch_content(content).json()

    assert (len(body["text"]), body["isTruncated"]) == (expected_length, expected_is_truncated)


@pytest.mark.parametrize("content_type", ["application/octet-stream", "text/html"])
@pytest.mark.parametrize("kind", ["pdf", "image"])
def test_file_kind_is_detected_by_content(fetch_content, kind, content_type):
    content = build_text_pdf(["Math"]) if kind == "pdf" else PNG

    body = fetch_content(content, content_type).json()

    assert (body["kind"], base64.b64decode(body["file"])) == (kind, content)


def test_image_above_the_size_limit_gives_file_too_large(fetch_content):
    response = fetch_content(PNG.ljust(MAX_IMAGE_BYTE_COUNT + 1), "image/png")

    assert get_error(response) == (413, "file_too_large")


def test_other_file_type_gives_unsupported_file(fetch_content):
    assert get_error(fetch_content(b"PK\x03\x04", "application/zip")) == (422, "unsupported_file")


def test_page_without_text_gives_link_unavailable(fetch_content):
    response = fetch_content(b'<div id="root"></div><script>render()</script>')

    assert get_error(response) == (502, "link_unavailable")
