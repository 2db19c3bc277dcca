"""Limits the POST requests of each client, before their bodies are read."""

import hmac
import ipaddress
import math
import secrets
from collections import OrderedDict
from typing import cast

from pyrate_limiter import Duration, InMemoryBucket, MonotonicClock, Rate, RateItem
from starlette.types import ASGIApp, Receive, Scope, Send

from app.error_responses import build_error_response
from app.errors import ErrorCode

# An IPv6 subscriber controls at least one whole /64 network.
IPV6_CLIENT_PREFIX_LENGTH = 64


class RateLimiter:
    """One sliding window a client, in memory, under a keyed hash of the client's address."""

    def __init__(self, requests_per_minute: int) -> None:
        self._rate = Rate(requests_per_minute, Duration.MINUTE)
        self._hash_key = secrets.token_bytes()
        self._buckets: OrderedDict[bytes, InMemoryBucket] = OrderedDict()

    def record_request(self, client_host: str, timestamp_ms: int) -> int | None:
        """Return None if the request is allowed, or else the seconds until one will be."""
        self._evict_expired_buckets(timestamp_ms)
        client_key = hmac.digest(self._hash_key, _get_network(client_host).encode(), "sha256")
        if client_key not in self._buckets:
            self._buckets[client_key] = InMemoryBucket([self._rate])
        self._buckets.move_to_end(client_key)

        bucket = self._buckets[client_key]
        bucket.leak(timestamp_ms)
        item = RateItem("request", timestamp_ms)
        if bucket.put(item):
            return None
        retry_after_ms = cast(int, bucket.waiting(item))
        return math.ceil(retry_after_ms / Duration.SECOND.value)

    def _evict_expired_buckets(self, timestamp_ms: int) -> None:
        while self._buckets:
            least_recent_bucket = next(iter(self._buckets.values()))
            least_recent_bucket.leak(timestamp_ms)
            if least_recent_bucket.count():
                return
            self._buckets.popitem(last=False)


class RateLimitMiddleware:
    """/events is counted apart, so that usage statistics never use up a client's extractions."""

    def __init__(self, app: ASGIApp, requests_per_minute: int) -> None:
        self._app = app
        self._clock = MonotonicClock()
        self._default_limiter = RateLimiter(requests_per_minute)
        self._limiter_by_path = {"/events": RateLimiter(requests_per_minute)}
        self._message = f"client exceeds RATE_LIMIT_PER_MINUTE={requests_per_minute}"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        retry_after_seconds = self._record_request(scope) if scope.get("method") == "POST" else None
        if retry_after_seconds is None:
            await self._app(scope, receive, send)
            return

        headers = {"Retry-After": str(retry_after_seconds)}
        response = build_error_response(ErrorCode.RATE_LIMITED, self._message, headers)
        await response(scope, receive, send)

    def _record_request(self, scope: Scope) -> int | None:
        limiter = self._limiter_by_path.get(scope["path"], self._default_limiter)
        client_host = scope["client"][0] if scope.get("client") else ""
        return limiter.record_request(client_host, self._clock.now())


def _get_network(client_host: str) -> str:
    try:
        address = ipaddress.IPv6Address(client_host)
    except ValueError:
        return client_host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False))
