"""Error codes of the API and the exception that carries one."""

from collections.abc import Sequence
from enum import StrEnum, auto

from pydantic_core import ErrorDetails


class ErrorCode(StrEnum):
    FILE_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    UNSUPPORTED_FILE = auto()
    TOO_MANY_PAGES = auto()
    ENCRYPTED_PDF = auto()
    MODEL_REFUSAL = auto()
    LINK_NOT_ALLOWED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    MODEL_INVALID_OUTPUT = auto()
    MODEL_UNAVAILABLE = auto()
    LINK_UNAVAILABLE = auto()
    WORKER_POOL_EXHAUSTED = auto()
    DATABASE_UNAVAILABLE = auto()
    EXTRACTION_TIMEOUT = auto()


STATUS_CODE_BY_ERROR_CODE = {
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.UNSUPPORTED_FILE: 422,
    ErrorCode.TOO_MANY_PAGES: 422,
    ErrorCode.ENCRYPTED_PDF: 422,
    ErrorCode.MODEL_REFUSAL: 422,
    ErrorCode.LINK_NOT_ALLOWED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MODEL_INVALID_OUTPUT: 502,
    ErrorCode.MODEL_UNAVAILABLE: 502,
    ErrorCode.LINK_UNAVAILABLE: 502,
    ErrorCode.WORKER_POOL_EXHAUSTED: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.EXTRACTION_TIMEOUT: 504,
}


class ApiError(Exception):
    """A failure reported to the client. `message` must not contain source content."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        # Both values go to `args` so that the exception survives pickling by a worker process.
        super().__init__(code, message)
        self.code = code
        self.message = message


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each invalid field and the violated rule, without the input value."""
    descriptions = dict.fromkeys(_describe_validation_error(error) for error in errors)
    return "; ".join(descriptions)


def _describe_validation_error(error: ErrorDetails) -> str:
    if error["type"] == "extra_forbidden":
        # The location of this error is the unknown key, which is input.
        return "unknown field"

    # Pydantic's own messages can quote the input; those of our validators do not.
    rule = str(error["ctx"]["error"]) if error["type"] == "value_error" else error["type"]
    location = ".".join(str(part) for part in error["loc"])
    return f"{location}: {rule}" if location else rule
