"""Turns a download into text or a file, according to its content. Runs in a worker."""

import base64

import webencodings
from bs4 import BeautifulSoup
from bs4.dammit import EncodingDetector

from app.errors import ApiError, ErrorCode
from app.extraction.decoders.image import open_image
from app.extraction.decoders.request import validate_byte_count
from app.limits import MAX_IMAGE_BYTE_COUNT, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH
from app.links.download import Download
from app.links.html_text import render_text
from app.schemas import LinkFileResponse, LinkTextResponse

PDF_SIGNATURE = b"%PDF-"
HTML_MEDIA_TYPES = ("text/html", "application/xhtml+xml")

# These bound the time and memory of parsing. The rest of a longer page is not read.
MAX_HTML_LENGTH = 5_000_000
MAX_HTML_TAG_COUNT = 100_000


def build_link_response(download: Download) -> LinkTextResponse | LinkFileResponse:
    if download.content.lstrip().startswith(PDF_SIGNATURE):
        return LinkFileResponse(kind="pdf", file=base64.b64encode(download.content).decode())
    if _is_image(download.content):
        validate_byte_count(download.content, MAX_IMAGE_BYTE_COUNT)
        return LinkFileResponse(kind="image", file=base64.b64encode(download.content).decode())
    if download.media_type in HTML_MEDIA_TYPES:
        return _convert_html(_decode_text(download))
    if download.media_type.startswith("text/"):
        return _build_text_response(_decode_text(download))
    raise ApiError(ErrorCode.UNSUPPORTED_FILE, "url is not a page, text, an image or a PDF")


def _is_image(content: bytes) -> bool:
    try:
        open_image(content)
    except ApiError as error:
        if error.code is ErrorCode.UNSUPPORTED_FILE:
            return False
        raise
    return True


def _decode_text(download: Download) -> str:
    """Decode as a browser does, which reads gb2312 as GBK and iso-8859-1 as windows-1252."""
    meta_charset = EncodingDetector.find_declared_encoding(download.content, is_html=True)
    encoding = webencodings.lookup(download.charset or meta_charset or "") or webencodings.UTF8
    text: str = webencodings.decode(download.content, encoding)[0]
    return text


def _convert_html(html: str) -> LinkTextResponse:
    tag_texts = html[:MAX_HTML_LENGTH].split("<", MAX_HTML_TAG_COUNT)
    bounded_html = "<".join(tag_texts[:MAX_HTML_TAG_COUNT])
    document = BeautifulSoup(bounded_html, "lxml")

    response = _build_text_response(render_text(document))
    response.is_truncated |= len(bounded_html) < len(html)
    if title_element := document.select_one("head > title"):
        response.title = " ".join(title_element.get_text().split())[:MAX_TITLE_LENGTH] or None
    return response


def _build_text_response(text: str) -> LinkTextResponse:
    if not text.strip():
        raise ApiError(ErrorCode.LINK_UNAVAILABLE, "page has no readable text")
    if len(text) <= MAX_TEXT_LENGTH:
        return LinkTextResponse(text=text, is_truncated=False)

    # A partial last line could read as a different date or time.
    prefix = text[:MAX_TEXT_LENGTH]
    complete_lines, _, partial_line = prefix.rpartition("\n")
    is_mostly_one_line = len(partial_line) > len(complete_lines)
    return LinkTextResponse(
        text=prefix if is_mostly_one_line else complete_lines, is_truncated=True
    )
