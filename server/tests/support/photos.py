"""Draws tables as images, and simulates camera photos of them."""

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

CELL_WIDTH = 200
CELL_HEIGHT = 90
MARGIN = 40
FONT_SIZE = 24

DESK_COLOR = (120, 85, 55)
SHADOW_BRIGHTNESS = 0.55
NOISE_SIGMA = 3

# The corners of the sheet as fractions of the photo, clockwise from the top left.
SHEET_CORNERS = ((0.14, 0.06), (0.93, 0.17), (0.92, 0.95), (0.05, 0.8))


def draw_table_image(rows, text_color="black", rule_color="black", background_color="white"):
    size = (len(rows[0]) * CELL_WIDTH + 2 * MARGIN, len(rows) * CELL_HEIGHT + 2 * MARGIN)
    image = Image.new("RGB", size, background_color)
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(FONT_SIZE)
    for row_index, row in enumerate(rows):
        for column_index, text in enumerate(row):
            left, top = MARGIN + column_index * CELL_WIDTH, MARGIN + row_index * CELL_HEIGHT
            draw.rectangle((left, top, left + CELL_WIDTH, top + CELL_HEIGHT), outline=rule_color)
            center = (left + CELL_WIDTH / 2, top + CELL_HEIGHT / 2)
            draw.text(center, text, text_color, font, anchor="mm", align="center")
    return image


def simulate_photo(sheet):
    """Return `sheet` on a desk: tilted, in perspective, partly in shadow and with sensor noise."""
    width, height = round(sheet.width * 1.4), round(sheet.height * 1.5)
    corners = np.float32([(0, 0), (sheet.width, 0), sheet.size, (0, sheet.height)])
    transform = cv2.getPerspectiveTransform(
        corners, np.float32(SHEET_CORNERS) * np.float32((width, height))
    )
    pixels = cv2.warpPerspective(
        np.asarray(sheet), transform, (width, height), borderValue=DESK_COLOR
    )

    lighting = np.full((height, width), 0.92)
    cv2.circle(lighting, (width, height), round(height * 0.8), SHADOW_BRIGHTNESS, cv2.FILLED)
    lighting = cv2.blur(lighting, (MARGIN, MARGIN))
    noise = np.random.default_rng(0).normal(0, NOISE_SIGMA, (height, width, 1))
    return Image.fromarray((pixels * lighting[..., None] + noise).clip(0, 255).astype(np.uint8))
