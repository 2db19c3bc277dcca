import logging
import socket

import pytest
from PIL import Image

from app.extraction.rule_based.readers.image import read_image, recognize_page
from app.extraction.rule_based.readers.ocr import load_ocr_engine
from tests.support.pages import list_contents
from tests.support.photos import draw_table_image, simulate_photo
from tests.support.upload_files import draw_text_image, save_image

ROWS = [["Monday", "Tuesday"], ["Biology", "History"], ["Drama", "Chemistry"]]


def read_contents(image):
    return list_contents(read_image(save_image(image)).blocks)


def test_dark_table_with_faint_rules_is_read():
    image = draw_table_image(
        ROWS, text_color="#ddd", rule_color="#2c2c2c", background_color="#121212"
    )

    assert read_contents(image) == [ROWS]


@pytest.mark.parametrize("angle", [0, 90, 180, 270])
def test_photo_is_read_in_any_orientation(angle):
    photo = simulate_photo(draw_table_image(ROWS)).rotate(angle, expand=True)

    assert read_contents(photo) == [ROWS]


def test_long_screenshot_gives_text_on_a_tile_boundary_once():
    screenshot = Image.new("RGB", (400, 4_000), "white")
    for text, top in [("Biology", 300), ("History", 1_945), ("Drama", 3_800)]:
        screenshot.paste(draw_text_image(text, size=(400, 120)), (0, top))

    assert read_contents(screenshot) == ["Biology", "History", "Drama"]


@pytest.mark.parametrize("status_text", ["9:41", "9:41                Orange                82%"])
def test_status_bar_is_dropped(status_text):
    screenshot = draw_text_image(status_text, size=(500, 1_000), font_size=20)
    screenshot.paste(draw_text_image("Dentist"), (0, 300))

    assert read_contents(screenshot) == ["Dentist"]


@pytest.mark.parametrize("size", [(1, 1), (300, 300), (40_000, 2), (2, 40_000)])
def test_blank_image_has_no_blocks(size):
    assert read_contents(Image.new("RGB", size, "white")) == []


def test_page_is_truncated_at_the_deadline():
    page = recognize_page(draw_text_image("Biology"), deadline=0)

    assert (page.words, page.is_truncated) == ((), True)


def test_engine_loads_and_reads_without_a_socket(monkeypatch):
    monkeypatch.delattr(socket, "socket")
    load_ocr_engine.cache_clear()

    assert read_contents(draw_text_image("Biology")) == ["Biology"]


def test_engine_logs_nothing(caplog, monkeypatch):
    monkeypatch.setattr(logging.getLogger("RapidOCR"), "propagate", True)
    caplog.set_level(logging.DEBUG)

    read_contents(draw_text_image("Biology"))

    assert [record for record in caplog.records if record.name == "RapidOCR"] == []
