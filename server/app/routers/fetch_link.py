from typing import Annotated

from fastapi import APIRouter, Depends, Request

from app.cancellation import cancel_on_timeout_or_disconnect
from app.error_responses import describe_error_responses
from app.errors import ErrorCode
from app.links.addresses import AddressRule, is_public_address
from app.links.content import build_link_response
from app.links.download import download_url
from app.schemas import LinkFileResponse, LinkRequest, LinkTextResponse
from app.services import ServicesDependency

router = APIRouter()


async def get_address_rule() -> AddressRule:
    return is_public_address


@router.post(
    "/fetch-link",
    responses=describe_error_responses(
        ErrorCode.UNSUPPORTED_FILE,
        ErrorCode.LINK_NOT_ALLOWED,
        ErrorCode.LINK_UNAVAILABLE,
        ErrorCode.WORKER_POOL_EXHAUSTED,
    ),
)
async def fetch_link(
    body: LinkRequest,
    request: Request,
    services: ServicesDependency,
    is_address_allowed: Annotated[AddressRule, Depends(get_address_rule)],
) -> LinkTextResponse | LinkFileResponse:
    """Return the readable text of a public page, or the PDF or image at a public URL."""
    async with cancel_on_timeout_or_disconnect(request, ErrorCode.LINK_UNAVAILABLE):
        download = await download_url(body.url, is_address_allowed)
        return await services.file_pool.run_task(build_link_response, download)
