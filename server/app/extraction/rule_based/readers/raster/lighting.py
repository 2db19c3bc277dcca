"""Evens out the lighting of a photographed page."""

import cv2
import numpy as np

from app.extraction.rule_based.readers.raster.arrays import Pixels, scale_pixels

BRIGHTNESS_MAP_SIDE_LENGTH = 200

# In pixels of the brightness map. A dark area smaller than this is content, not shadow.
MIN_SHADOW_SIZE = 31
BLUR_SIGMA = 3

PAPER_BRIGHTNESS = 240
MAX_GAIN = 3


def flatten_lighting(pixels: Pixels) -> Pixels:
    """Divide `pixels` by the brightness of the paper, which restores contrast in shadows."""
    height, width = pixels.shape[:2]
    brightness = scale_pixels(pixels, BRIGHTNESS_MAP_SIDE_LENGTH / max(width, height)).max(axis=2)
    kernel = np.ones((MIN_SHADOW_SIZE, MIN_SHADOW_SIZE), dtype=np.uint8)
    paper = cv2.morphologyEx(brightness.clip(PAPER_BRIGHTNESS // MAX_GAIN), cv2.MORPH_CLOSE, kernel)
    paper = cv2.resize(cv2.GaussianBlur(paper, (0, 0), BLUR_SIGMA), (width, height))
    return cv2.divide(pixels, cv2.cvtColor(paper, cv2.COLOR_GRAY2BGR), scale=PAPER_BRIGHTNESS)
