"""Turns each kind of failure into an ErrorResponse."""

from collections import defaultdict
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.errors import STATUS_CODE_BY_ERROR_CODE, ApiError, ErrorCode, describe_validation_errors
from app.schemas import ErrorResponse

COMMON_ERROR_CODES = (
    ErrorCode.FILE_TOO_LARGE,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.RATE_LIMITED,
    ErrorCode.INTERNAL_ERROR,
)


def build_error_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message).model_dump()
    return JSONResponse(body, STATUS_CODE_BY_ERROR_CODE[code], headers)


def describe_error_responses(*route_codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that adds `route_codes` to the common ones."""
    codes_by_status_code = defaultdict(list)
    for code in (*COMMON_ERROR_CODES, *route_codes):
        codes_by_status_code[STATUS_CODE_BY_ERROR_CODE[code]].append(code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in sorted(codes_by_status_code.items())
    }


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return build_error_response(ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == status.HTTP_413_CONTENT_TOO_LARGE:
            return build_error_response(ErrorCode.FILE_TOO_LARGE, error.detail)

        response = build_error_response(ErrorCode.INVALID_REQUEST, error.detail, error.headers)
        if error.status_code in (status.HTTP_404_NOT_FOUND, status.HTTP_405_METHOD_NOT_ALLOWED):
            response.status_code = error.status_code
        return response
