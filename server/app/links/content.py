"""Turns a download into text or a file, according to its content."""

from bs4 import BeautifulSoup

from app.limits import MAX_TEXT_LENGTH
from app.links.download import Download
from app.schemas import LinkFileResponse, LinkTextResponse


def build_link_response(download: Download) -> LinkTextResponse | LinkFileResponse:
    text = BeautifulSoup(download.content, "lxml", from_encoding=download.charset).get_text()
    return LinkTextResponse(text=text[:MAX_TEXT_LENGTH], is_truncated=len(text) > MAX_TEXT_LENGTH)
