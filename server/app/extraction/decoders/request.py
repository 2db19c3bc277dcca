"""Turns the content fields of a request into a source."""

import base64

from app.errors import ApiError, ErrorCode
from app.extraction.sources import ImageSource, PdfSource, Source, TextSource
from app.limits import MAX_IMAGE_BYTE_COUNT, MAX_PDF_BYTE_COUNT
from app.schemas import ExtractionRequest, SourceKind


def decode_source(request: ExtractionRequest) -> Source:
    if request.file is None:
        return TextSource(request.text or "")

    content = _decode_base64(request.file)
    if request.kind is SourceKind.PDF:
        validate_byte_count(content, MAX_PDF_BYTE_COUNT)
        return PdfSource(content)
    validate_byte_count(content, MAX_IMAGE_BYTE_COUNT)
    return ImageSource(content)


def validate_byte_count(content: bytes | bytearray, max_byte_count: int) -> None:
    if len(content) > max_byte_count:
        message = f"byte_count={len(content)} exceeds max_byte_count={max_byte_count}"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message)


def _decode_base64(encoded_content: str) -> bytes:
    # MIME encoders and the `base64` command wrap their output in lines.
    unwrapped_content = encoded_content.replace("\r", "").replace("\n", "")
    try:
        return base64.b64decode(unwrapped_content, validate=True)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "file is not valid base64") from error
