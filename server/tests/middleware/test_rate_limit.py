"""Addresses in these tests are header values and dictionary keys: none is connected to."""

import pytest
from fastapi.testclient import TestClient

from app.middleware.rate_limit import RateLimiter
from tests.support.api import create_test_client, get_error

CLIENT_HOST = "203.0.113.1"
OTHER_CLIENT_HOST = "203.0.113.2"
PROXY_HOST = "198.51.100.1"


@pytest.fixture
def post_request(setting_values):
    """Post invalid JSON, which gives 422 unless the limit of one request applies."""
    limit_values = {"rate_limit_per_minute": 1, "forwarded_allow_ips": "198.51.100.0/24"}
    app = create_test_client(**setting_values, **limit_values).app

    def send_request(peer_host, path="/extract", forwarded_for=None):
        headers = {"Content-Type": "application/json"}
        if forwarded_for:
            headers["X-Forwarded-For"] = forwarded_for
        return TestClient(app, client=(peer_host, 1)).post(path, content="{", headers=headers)

    return send_request


def test_limiter_returns_the_seconds_until_the_oldest_request_expires():
    limiter = RateLimiter(2)

    results = [
        limiter.record_request(CLIENT_HOST, time_ms) for time_ms in (0, 10_000, 20_500, 60_500)
    ]

    assert results == [None, None, 40, None]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_is_limited"),
    [
        (CLIENT_HOST, OTHER_CLIENT_HOST, False),
        (CLIENT_HOST, f"::ffff:{CLIENT_HOST}", True),
        (f"::ffff:{CLIENT_HOST}", f"::ffff:{OTHER_CLIENT_HOST}", False),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(first_host, second_host, expected_is_limited):
    limiter = RateLimiter(1)
    limiter.record_request(first_host, 0)

    assert (limiter.record_request(second_host, 0) is not None) == expected_is_limited


def test_limited_request_gives_429_with_retry_after(post_request):
    post_request(CLIENT_HOST)

    response = post_request(CLIENT_HOST)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 61


@pytest.mark.parametrize(("path", "expected_status_code"), [("/events", 422), ("/fetch-link", 429)])
def test_only_usage_events_are_counted_apart(post_request, path, expected_status_code):
    post_request(CLIENT_HOST)

    assert post_request(CLIENT_HOST, path).status_code == expected_status_code


def test_clients_behind_a_trusted_proxy_are_counted_apart(post_request):
    post_request(PROXY_HOST, forwarded_for=CLIENT_HOST)

    assert post_request(PROXY_HOST, forwarded_for=OTHER_CLIENT_HOST).status_code == 422


@pytest.mark.parametrize(
    ("peer_host", "forwarded_for"),
    [(CLIENT_HOST, OTHER_CLIENT_HOST), (PROXY_HOST, f"{OTHER_CLIENT_HOST}, {CLIENT_HOST}")],
)
def test_forwarded_address_that_the_client_wrote_is_ignored(post_request, peer_host, forwarded_for):
    post_request(CLIENT_HOST)

    assert post_request(peer_host, forwarded_for=forwarded_for).status_code == 429
