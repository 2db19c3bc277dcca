"""Reads a PDF from its text layer, or with OCR where a page has no usable one."""

import math
import time

import pypdfium2
from pypdfium2 import raw as pdfium

from app.extraction.decoders.pdf import open_pdf, render_pdf_page
from app.extraction.rule_based.document import Document, Page, Rules
from app.extraction.rule_based.readers.geometry.assembly import build_document
from app.extraction.rule_based.readers.geometry.text_rows import compute_body_size
from app.extraction.rule_based.readers.image import OCR_TIME_BUDGET_SECONDS, recognize_page
from app.extraction.rule_based.readers.pdf_text import TextLayer, read_text_layer
from app.extraction.rule_based.readers.raster.rules import detect_rules

# About 100 dpi for A4 and Letter.
GRAPHICS_PIXEL_COUNT = 1_000_000

# A page with a large image and this little text is a scan or a screenshot with a caption.
MAX_CAPTION_LENGTH = 200
MIN_SCAN_AREA_RATIO = 0.15


def read_pdf(content: bytes) -> Document:
    deadline = time.monotonic() + OCR_TIME_BUDGET_SECONDS
    with open_pdf(content) as document:
        return build_document([_read_page(pdf_page, deadline) for pdf_page in document])


def _read_page(pdf_page: pypdfium2.PdfPage, deadline: float) -> Page:
    width, height = pdf_page.get_size()
    scale = math.sqrt(GRAPHICS_PIXEL_COUNT / (width * height))
    text_layer = read_text_layer(pdf_page, scale)
    requires_ocr = _requires_ocr(pdf_page, text_layer)
    if (requires_ocr or _has_hidden_text(pdf_page)) and time.monotonic() < deadline:
        return recognize_page(render_pdf_page(pdf_page), deadline)
    if requires_ocr:
        return Page(height, is_truncated=True)

    pdf_page.set_rotation(text_layer.rotation)
    rules = _read_rules(pdf_page, scale, compute_body_size(text_layer.words))
    return Page(pdf_page.get_height() * scale, text_layer.words, rules)


def _requires_ocr(pdf_page: pypdfium2.PdfPage, text_layer: TextLayer) -> bool:
    text_length = sum(len(word.text) for word in text_layer.words)
    if text_length > MAX_CAPTION_LENGTH and not _has_hidden_text(pdf_page):
        return False
    width, height = pdf_page.get_size()
    return text_length == 0 or _sum_image_areas(pdf_page) >= MIN_SCAN_AREA_RATIO * width * height


def _has_hidden_text(pdf_page: pypdfium2.PdfPage) -> bool:
    """Detect a scanner's own OCR layer, which is skewed with the scan and has no confidences."""
    return all(
        pdfium.FPDFTextObj_GetTextRenderMode(text_object) == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE
        for text_object in pdf_page.get_objects(filter=[pdfium.FPDF_PAGEOBJ_TEXT])
    )


def _sum_image_areas(pdf_page: pypdfium2.PdfPage) -> float:
    area = 0.0
    for image_object in pdf_page.get_objects(filter=[pdfium.FPDF_PAGEOBJ_IMAGE]):
        left, bottom, right, top = image_object.get_bounds()
        area += (right - left) * (top - bottom)
    return area


def _read_rules(pdf_page: pypdfium2.PdfPage, scale: float, text_size: float) -> Rules:
    """Render `pdf_page` without text. Unlike its paths, the pixels show only visible rules."""
    page_objects = list(pdf_page.get_objects())
    text_objects = [item for item in page_objects if item.type == pdfium.FPDF_PAGEOBJ_TEXT]
    if len(text_objects) == len(page_objects):
        return Rules()
    for text_object in text_objects:
        pdfium.FPDFTextObj_SetTextRenderMode(text_object, pdfium.FPDF_TEXTRENDERMODE_INVISIBLE)
    # Anti-aliasing would draw a seam between adjacent fills of one color.
    bitmap = pdf_page.render(
        scale, draw_annots=False, no_smoothpath=True, force_bitmap_format=pdfium.FPDFBitmap_BGR
    )
    return detect_rules(bitmap.to_numpy(), text_boxes=[], text_size=text_size)
