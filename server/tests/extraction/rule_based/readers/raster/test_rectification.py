import numpy as np

from app.extraction.rule_based.readers.raster.rectification import rectify_page


def test_area_outside_the_photo_is_filled_with_one_color():
    pixels = np.random.default_rng(seed=1).integers(256, size=(200, 400, 3), dtype=np.uint8)
    tilted_quads = np.array([[[0, 0], [400, 8], [400, 28], [0, 20]]], dtype=np.float64)

    rectified_pixels, _ = rectify_page(pixels, tilted_quads)

    assert len(np.unique(rectified_pixels[0], axis=0)) == 1
