"""Validates and decodes an uploaded image."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageOps

from app.errors import ApiError, ErrorCode
from app.limits import MAX_IMAGE_PIXEL_COUNT

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP", "TIFF", "AVIF")

# A larger JPEG is decoded at 1/2, 1/4 or 1/8 scale, but never below this size.
MIN_JPEG_DRAFT_SIZE = (3_000, 3_000)


def decode_image(content: bytes) -> Image.Image:
    """Return the first frame of `content` as an upright RGB image."""
    image = open_image(content)
    try:
        image.draft("RGB", MIN_JPEG_DRAFT_SIZE)
        image.load()
    # Pillow's format plugins have no common exception type for corrupt data.
    except Exception as error:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE, "image data is corrupt") from error

    # Malformed EXIF data leaves the pixels usable.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    return _convert_to_rgb(image)


def open_image(content: bytes) -> Image.Image:
    """Validate the format and dimensions in the header of `content`, without decoding pixels."""
    pixel_count_message = f"image exceeds MAX_IMAGE_PIXEL_COUNT={MAX_IMAGE_PIXEL_COUNT}"
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, pixel_count_message) from error
    except Exception as error:
        message = f"image format is not one of {', '.join(IMAGE_FORMATS)}"
        raise ApiError(ErrorCode.UNSUPPORTED_FILE, message) from error

    if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, pixel_count_message)
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples at 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if not image.has_transparency_data:
        return image.convert("RGB")

    foreground = image.convert("RGBA")
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(foreground, mask=foreground)
    return flattened_image
