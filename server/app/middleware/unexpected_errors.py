"""Answers `internal_error` for an exception that has no handler."""

from starlette.types import ASGIApp, Receive, Scope, Send

from app.error_responses import build_error_response
from app.errors import ErrorCode
from app.logs import log_unexpected_error


class UnexpectedErrorMiddleware:
    """Starlette's 500 handler re-raises, and Uvicorn would then log the exception's message."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self._app(scope, receive, send)
        except Exception as error:
            if scope["type"] != "http":
                raise
            log_unexpected_error(error)
            response = build_error_response(ErrorCode.INTERNAL_ERROR, "unexpected server error")
            await response(scope, receive, send)
