import numpy as np
import pytest

from app.extraction.rule_based.document import Box, Rules
from app.extraction.rule_based.readers.raster.rules import detect_rules

TEXT_SIZE = 12


def draw_rectangle(background_color, fill_color):
    pixels = np.full((100, 200, 3), background_color, dtype=np.uint8)
    pixels[30:70, 50:150] = fill_color
    return pixels


@pytest.mark.parametrize(
    ("background_color", "fill_color"),
    [(255, 0), (255, 240), (20, 35), ((255, 255, 255), (200, 255, 255))],
    ids=["black", "faint", "dark_mode", "one_channel"],
)
def test_edges_of_a_fill_are_rules(background_color, fill_color):
    rules = detect_rules(draw_rectangle(background_color, fill_color), [], TEXT_SIZE)

    assert sorted(rule.position for rule in rules.horizontal) == [29.5, 69.5]
    assert sorted(rule.position for rule in rules.vertical) == [49.5, 149.5]


def test_edges_inside_text_are_no_rules():
    assert detect_rules(draw_rectangle(255, 0), [Box(40, 20, 160, 80)], TEXT_SIZE) == Rules()


def test_gradient_has_no_rules():
    pixels = np.broadcast_to(np.arange(200, dtype=np.uint8)[:, None], (100, 200, 3)).copy()

    assert detect_rules(pixels, [], TEXT_SIZE) == Rules()


def test_stroke_slightly_taller_than_its_text_box_is_no_rule():
    rules = detect_rules(draw_rectangle(255, 0), [Box(40, 37, 160, 64)], TEXT_SIZE)

    assert rules.vertical == ()


def draw_strokes(*strokes):
    """Each stroke is (left, top, right, bottom)."""
    pixels = np.full((100, 200, 3), 255, dtype=np.uint8)
    for left, top, right, bottom in strokes:
        pixels[top:bottom, left:right] = 0
    return pixels


def test_short_stroke_across_a_text_box_is_no_rule():
    rules = detect_rules(draw_strokes((100, 12, 102, 38)), [Box(40, 20, 160, 32)], TEXT_SIZE)

    assert rules.vertical == ()


def test_short_stroke_across_a_text_box_is_a_rule_in_line_with_another_border():
    pixels = draw_strokes((100, 12, 102, 38), (100, 50, 102, 90))

    rules = detect_rules(pixels, [Box(40, 20, 160, 32)], TEXT_SIZE)

    assert len(rules.vertical) == 2


def test_edge_along_the_bottom_of_a_text_box_is_no_rule():
    rules = detect_rules(draw_strokes((50, 32, 150, 34)), [Box(40, 20, 160, 32)], TEXT_SIZE)

    assert rules.horizontal == ()
