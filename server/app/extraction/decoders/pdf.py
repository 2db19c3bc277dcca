"""Validates and renders an uploaded PDF. PDFium is not thread-safe: call from a worker process."""

import math

import pypdfium2
from PIL import Image

from app.errors import ApiError, ErrorCode
from app.limits import MAX_PDF_PAGE_COUNT

# About 200 dpi for A4 and Letter. A fixed area bounds memory for any declared page size.
RENDERED_PAGE_PIXEL_COUNT = 3_800_000
MAX_RENDERED_SIDE_LENGTH = 16_000

ENCRYPTION_ERROR_CODES = (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY)


def open_pdf(content: bytes) -> pypdfium2.PdfDocument:
    """Return the document in `content`. The caller closes it, for example with `with`."""
    try:
        document = pypdfium2.PdfDocument(content)
        document.init_forms()
        _validate_pages(document)
    except pypdfium2.PdfiumError as error:
        if error.err_code in ENCRYPTION_ERROR_CODES:
            raise ApiError(ErrorCode.ENCRYPTED_PDF, "PDF requires a password") from error
        raise ApiError(ErrorCode.UNSUPPORTED_FILE, "file is not a valid PDF") from error
    return document


def render_pdf_page(page: pypdfium2.PdfPage) -> Image.Image:
    """Return `page` as an RGB image of about RENDERED_PAGE_PIXEL_COUNT pixels."""
    width, height = page.get_size()
    area_scale = math.sqrt(RENDERED_PAGE_PIXEL_COUNT / (width * height))
    scale = min(area_scale, MAX_RENDERED_SIDE_LENGTH / max(width, height))
    image: Image.Image = page.render(scale=scale).to_pil()
    return image.convert("RGB")


def _validate_pages(document: pypdfium2.PdfDocument) -> None:
    page_count = len(document)
    if page_count > MAX_PDF_PAGE_COUNT:
        message = f"page_count={page_count} exceeds MAX_PDF_PAGE_COUNT={MAX_PDF_PAGE_COUNT}"
        raise ApiError(ErrorCode.TOO_MANY_PAGES, message)

    for page_index in range(page_count):
        # Raises PdfiumError for a page that the page tree lists but the file lacks.
        document.get_page_size(page_index)
