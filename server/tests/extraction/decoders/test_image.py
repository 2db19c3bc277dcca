import pytest
from PIL import ExifTags, Image

from app.errors import ApiError
from app.extraction.decoders.image import IMAGE_FORMATS, decode_image
from tests.support.upload_files import draw_text_image, save_image


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_decodes_each_format_to_rgb(image_format):
    image = decode_image(save_image(Image.new("L", (40, 30)), image_format))

    assert (image.mode, image.size) == ("RGB", (40, 30))


def test_applies_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_image(save_image(Image.new("RGB", (40, 30)), "JPEG", exif=exif))

    assert image.size == (30, 40)


@pytest.mark.parametrize(
    ("mode", "color", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("LA", (0, 255), (0, 0, 0)),
        ("I;16", 32_768, (128, 128, 128)),
    ],
)
def test_converts_transparency_and_sample_depth(mode, color, expected):
    image = decode_image(save_image(Image.new(mode, (4, 4), color)))

    assert image.getpixel((0, 0)) == expected


def test_decodes_a_50_megapixel_photo_at_half_scale():
    photo = save_image(Image.new("L", (8_192, 6_144)), "JPEG")

    assert decode_image(photo).size == (4_096, 3_072)


@pytest.mark.parametrize("side_length", [8_100, 14_000])
def test_rejects_an_image_above_the_pixel_limit(side_length):
    content = save_image(Image.new("1", (side_length, side_length)), compress_level=1)

    with pytest.raises(ApiError, match="file_too_large"):
        decode_image(content)


@pytest.mark.filterwarnings("ignore")
@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_a_corrupt_byte_gives_an_image_or_a_client_error(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    content = save_image(draw_text_image("A", (16, 16), font_size=4), image_format, exif=exif)

    outcomes = set()
    for index in range(min(len(content), 300)):
        for byte in (b"\x00", b"\x05", b"\xff"):
            try:
                outcomes.add(decode_image(content[:index] + byte + content[index + 1 :]).mode)
            except ApiError as error:
                outcomes.add(error.code)

    assert outcomes <= {"RGB", "unsupported_file", "file_too_large"}
