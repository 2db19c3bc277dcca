"""Converts images and PDFs into JPEG and text, which every provider accepts. Runs in a worker."""

import base64
import math
from dataclasses import dataclass, field
from io import BytesIO

import pypdfium2
from PIL import Image

from app.extraction.decoders.image import decode_image
from app.extraction.decoders.pdf import open_pdf, render_pdf_page

MAX_IMAGE_SIZE = (2_400, 2_400)
JPEG_QUALITY = 85
MAX_PAGE_TEXT_LENGTH = 8_000

# Providers shrink a scrolling screenshot until it is illegible, so it is sent as tiles.
MAX_TILE_ASPECT_RATIO = 2.5
MAX_TILE_COUNT = 8
TILE_OVERLAP_RATIO = 0.08


@dataclass(frozen=True)
class EncodedImage:
    data_url: str = field(repr=False)


@dataclass(frozen=True)
class Page:
    """`text` is the text layer, which a scanned page lacks."""

    image: EncodedImage
    text: str = field(repr=False)


def encode_image_tiles(content: bytes) -> list[EncodedImage]:
    """Return overlapping tiles from top to bottom: one, unless the image is very tall."""
    image = decode_image(content)
    tile_count = min(math.ceil(image.height / image.width / MAX_TILE_ASPECT_RATIO), MAX_TILE_COUNT)
    tile_height = math.ceil(image.height / tile_count)
    overlap_height = round(tile_height * TILE_OVERLAP_RATIO)

    tiles = []
    for top in range(0, image.height, tile_height):
        bottom = min(top + tile_height + overlap_height, image.height)
        tiles.append(_encode_image(image.crop((0, top, image.width, bottom))))
    return tiles


def encode_pdf_pages(content: bytes) -> list[Page]:
    with open_pdf(content) as document:
        return [_encode_page(page) for page in document]


def _encode_page(page: pypdfium2.PdfPage) -> Page:
    text = "\n".join(page.get_textpage().get_text_bounded().splitlines()).strip()
    return Page(_encode_image(render_pdf_page(page)), text[:MAX_PAGE_TEXT_LENGTH])


def _encode_image(image: Image.Image) -> EncodedImage:
    image.thumbnail(MAX_IMAGE_SIZE)
    # Metadata can identify the user, and the provider does not need it.
    image.info.clear()
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(f"data:image/jpeg;base64,{base64.b64encode(buffer.getvalue()).decode()}")
