import asyncio
import gzip

import pytest

from app.errors import ApiError
from app.limits import MAX_PDF_BYTE_COUNT
from app.links import download
from app.links.download import Download, download_url
from tests.support.loopback_server import is_loopback_address


def run_download(url, is_address_allowed=is_loopback_address):
    return asyncio.run(download_url(url, is_address_allowed))


def add_redirect_chain(site, redirect_count):
    url = site.add_response(b"Math")
    for _ in range(redirect_count):
        url = site.add_redirect(url)
    return url


def test_returns_decompressed_content_with_its_media_type_and_charset(site):
    headers = {"Content-Type": "Text/HTML; charset=gbk", "Content-Encoding": "gzip"}
    url = site.add_response(gzip.compress(b"Math"), headers=headers)

    assert run_download(f" {url}\n") == Download(b"Math", "text/html", "gbk")


@pytest.mark.parametrize("host", ["127.0.0.1", "localhost"])
def test_rejected_address_receives_no_request(site, host):
    url = site.add_response(b"Math").replace("127.0.0.1", host)

    with pytest.raises(ApiError, match="link_not_allowed"):
        run_download(url, lambda _address: False)

    assert site.requested_paths == []


def test_rule_is_applied_again_after_a_redirect(site):
    decisions = iter([True, False])

    with pytest.raises(ApiError, match="link_not_allowed"):
        run_download(add_redirect_chain(site, 1), lambda _address: next(decisions))

    assert site.requested_paths == ["/1"]


@pytest.mark.parametrize("scheme", ["ftp", "ws", "file"])
def test_rejects_other_schemes(site, scheme):
    with pytest.raises(ApiError, match="link_not_allowed"):
        run_download(site.add_response().replace("http", scheme))


@pytest.mark.parametrize("scheme", ["ftp", "ws", "file"])
def test_rejects_a_redirect_to_other_schemes(site, scheme):
    with pytest.raises(ApiError, match="link_not_allowed"):
        run_download(site.add_redirect(site.add_response().replace("http", scheme)))


@pytest.mark.parametrize("url", ["", "Math on Monday", "http://", "http://[", "http://127.0.0.1:x"])
def test_rejects_a_malformed_url(url):
    with pytest.raises(ApiError, match="link_not_allowed"):
        run_download(url, lambda _address: False)


def test_follows_redirects_up_to_the_limit(site):
    assert run_download(add_redirect_chain(site, 8)).content == b"Math"


def test_rejects_redirects_beyond_the_limit(site):
    with pytest.raises(ApiError, match="MAX_REDIRECT_COUNT=8"):
        run_download(add_redirect_chain(site, 9))


@pytest.mark.parametrize("status_code", [401, 404, 500])
def test_error_status_gives_link_unavailable(site, status_code):
    with pytest.raises(ApiError, match="link_unavailable"):
        run_download(site.add_response(b"Sign in", status_code=status_code))


def test_refused_connection_gives_link_unavailable(closed_address):
    with pytest.raises(ApiError, match="link_unavailable"):
        run_download(f"http://{closed_address}")


def test_stalled_body_gives_link_unavailable(site, monkeypatch):
    monkeypatch.setattr(download, "DOWNLOAD_TIMEOUT_SECONDS", 0.2)

    def write_stalled_body(handler):
        handler.write_response(b"Math")
        handler.wait_for_disconnect()

    with pytest.raises(ApiError, match="link_unavailable"):
        run_download(site.add_handler(write_stalled_body))


def test_size_limit_applies_to_decompressed_content(site):
    body = gzip.compress(bytes(MAX_PDF_BYTE_COUNT + 1))

    with pytest.raises(ApiError, match="file_too_large"):
        run_download(site.add_response(body, headers={"Content-Encoding": "gzip"}))
