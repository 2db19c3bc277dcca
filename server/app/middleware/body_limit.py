"""Rejects an oversized request body while it is received, before it is parsed."""

import math

from fastapi import HTTPException, status
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.limits import MAX_PDF_BYTE_COUNT, MAX_TEXT_LENGTH

# Base64 takes 4 characters for 3 bytes; the rest allows for line breaks and JSON escapes.
BASE64_SIZE_RATIO = 1.45
MAX_BYTE_COUNT_BY_PATH = {"/extract": math.ceil(MAX_PDF_BYTE_COUNT * BASE64_SIZE_RATIO)}
DEFAULT_MAX_BYTE_COUNT = 64 * 1024

# Bounds the number of JSON values: parsing millions of them would block the event loop.
MAX_COMMA_COUNT = 2 * MAX_TEXT_LENGTH


class BodyLimitMiddleware:
    """Starlette's RequestBodyLimitMiddleware answers in plain text, not with an ErrorResponse."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = _limit_receive(scope, receive)
        await self._app(scope, receive, send)


def _limit_receive(scope: Scope, receive: Receive) -> Receive:
    max_byte_count = MAX_BYTE_COUNT_BY_PATH.get(scope["path"], DEFAULT_MAX_BYTE_COUNT)
    content_length = int(Headers(scope=scope).get("content-length", 0))
    byte_count = 0
    comma_count = 0

    async def receive_within_limits() -> Message:
        nonlocal byte_count, comma_count
        _validate_count("byte_count", content_length, max_byte_count)
        message = await receive()
        body = message.get("body", b"")
        byte_count += len(body)
        comma_count += body.count(b",")
        _validate_count("byte_count", byte_count, max_byte_count)
        _validate_count("comma_count", comma_count, MAX_COMMA_COUNT)
        return message

    return receive_within_limits


def _validate_count(name: str, count: int, max_count: int) -> None:
    if count > max_count:
        # FastAPI reports any other exception type from `receive` as a parsing error.
        message = f"request body exceeds max_{name}={max_count}"
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, message)
