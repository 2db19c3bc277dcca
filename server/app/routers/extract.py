import asyncio

from fastapi import APIRouter, Request

from app.cancellation import cancel_on_timeout_or_disconnect
from app.error_responses import describe_error_responses
from app.errors import ErrorCode
from app.extraction.decoders.request import decode_source
from app.extraction.normalization.schedule import normalize_schedule
from app.schemas import ExtractionRequest, ExtractionResponse
from app.services import ServicesDependency

router = APIRouter()


@router.post(
    "/extract",
    responses=describe_error_responses(
        ErrorCode.UNSUPPORTED_FILE,
        ErrorCode.TOO_MANY_PAGES,
        ErrorCode.ENCRYPTED_PDF,
        ErrorCode.MODEL_REFUSAL,
        ErrorCode.MODEL_INVALID_OUTPUT,
        ErrorCode.MODEL_UNAVAILABLE,
        ErrorCode.WORKER_POOL_EXHAUSTED,
        ErrorCode.EXTRACTION_TIMEOUT,
    ),
)
async def extract_events(
    body: ExtractionRequest, request: Request, services: ServicesDependency
) -> ExtractionResponse:
    """Extract calendar events from text, an image or a PDF."""
    source = decode_source(body)
    async with cancel_on_timeout_or_disconnect(request, ErrorCode.EXTRACTION_TIMEOUT):
        schedule = await services.extractor.extract(source, body.participant_name)
    return await asyncio.to_thread(
        normalize_schedule,
        schedule,
        capture_date=body.capture_date,
        locale=body.locale,
        model_used=services.extractor.model_name,
    )
