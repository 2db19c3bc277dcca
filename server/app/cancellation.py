"""Stops the work of a request at its deadline or when its client disconnects."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request

from app.errors import ApiError, ErrorCode
from app.limits import REQUEST_TIMEOUT_SECONDS


@asynccontextmanager
async def cancel_on_timeout_or_disconnect(
    request: Request, timeout_code: ErrorCode
) -> AsyncIterator[None]:
    """Cancel the block and raise `timeout_code`. The body of `request` must have been read."""
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS) as timeout_scope:
            listener_task = asyncio.create_task(_expire_on_disconnect(request, timeout_scope))
            try:
                yield
            finally:
                listener_task.cancel()
    except TimeoutError as error:
        raise ApiError(timeout_code, "request processing timed out") from error


async def _expire_on_disconnect(request: Request, timeout_scope: asyncio.Timeout) -> None:
    # After the body, the only remaining ASGI message is `http.disconnect`.
    await request.receive()
    if not timeout_scope.expired():
        timeout_scope.reschedule(asyncio.get_running_loop().time())
