"""Text detection and recognition with the models bundled in `rapidocr`."""

import math
from collections.abc import Callable
from functools import cache
from importlib.resources import files
from typing import Any

import numpy as np
from rapidocr import RapidOCR

from app.extraction.rule_based.readers.raster.arrays import Pixels, Quads, scale_pixels

MODEL_DIRECTORY = files("rapidocr") / "models"
MIN_INPUT_SIDE_LENGTH = 32

ENGINE_PARAMETERS = {
    # An explicit model_path disables the download of a missing or modified model.
    "Det.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"),
    "Cls.model_path": str(MODEL_DIRECTORY / "ch_ppocr_mobile_v2.0_cls_mobile.onnx"),
    "Rec.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"),
    "Global.log_level": "critical",
    # `detect_text` chooses the input size. The defaults enlarge a narrow image without bound.
    "Global.use_preprocess_img": False,
    "Global.use_vertical_padding": False,
    "Det.limit_side_len": MIN_INPUT_SIDE_LENGTH,
    # The default of 0.5 drops up to half of blurred small print. Recognition rejects the noise.
    "Det.box_thresh": 0.3,
    # Crops are padded to this width. The default of 320 doubles the time for short table cells.
    "Rec.rec_img_shape": [3, 48, 96],
    # Requests run in parallel in separate worker processes.
    "EngineConfig.onnxruntime.intra_op_num_threads": 2,
}

MIN_DETECTION_PIXEL_COUNT = 600_000
MAX_DETECTION_SCALE = 2.0
MAX_TILE_ASPECT_RATIO = 2.5
TILE_OVERLAP_RATIO = 0.05
ORIENTATION_SAMPLE_COUNT = 12


@cache
def load_ocr_engine() -> Callable[..., Any]:
    """Return the engine. The type of its result depends on the stages that a call enables."""
    engine = RapidOCR(params=ENGINE_PARAMETERS)
    # The engine loads each model when its stage first runs.
    blank_pixels = np.zeros((MIN_INPUT_SIDE_LENGTH, MIN_INPUT_SIDE_LENGTH, 3), dtype=np.uint8)
    engine(blank_pixels, use_det=True, use_cls=False, use_rec=False)
    engine(blank_pixels, use_det=False, use_cls=True, use_rec=True)
    return engine


def detect_text(pixels: Pixels, max_pixel_count: int) -> Quads:
    """Return the corners of each text segment. A long screenshot is processed in tiles."""
    scale = compute_detection_scale(pixels, max_pixel_count)
    if min(pixels.shape[:2]) * scale < MIN_INPUT_SIDE_LENGTH:
        return np.empty((0, 4, 2))
    tile_height = _compute_tile_height(pixels, max_pixel_count)
    overlap = round(tile_height * TILE_OVERLAP_RATIO)

    tile_quads = []
    for top in range(0, len(pixels), tile_height):
        padded_top = max(top - overlap, 0)
        quads = _detect_in_tile(pixels[padded_top : top + tile_height + overlap], scale)
        quads[:, :, 1] += padded_top
        center_y = quads[:, :, 1].mean(axis=1)
        tile_quads.append(quads[(top <= center_y) & (center_y < top + tile_height)])
    return np.concatenate(tile_quads)


def compute_detection_scale(pixels: Pixels, max_pixel_count: int) -> float:
    """Return the scale at which `detect_text` passes each tile to the detector."""
    pixel_count = _compute_tile_height(pixels, max_pixel_count) * pixels.shape[1]
    target_pixel_count = min(max(pixel_count, MIN_DETECTION_PIXEL_COUNT), max_pixel_count)
    return min(math.sqrt(target_pixel_count / pixel_count), MAX_DETECTION_SCALE)


def recognize_text(crop: Pixels) -> tuple[str, float]:
    """Return the text of a one-line `crop` and its confidence in [0, 1]."""
    result = load_ocr_engine()(crop, use_det=False, use_cls=False, use_rec=True)
    return result.txts[0], result.scores[0]


def is_upside_down(crops: list[Pixels]) -> bool:
    """Return whether most of the longest `crops` are rotated by 180 degrees."""
    longest_crops = sorted(crops, key=lambda crop: crop.shape[0] / crop.shape[1])
    labels = []
    for crop in longest_crops[:ORIENTATION_SAMPLE_COUNT]:
        result = load_ocr_engine()(crop, use_det=False, use_cls=True, use_rec=False)
        label, _score = result.cls_res[0]
        labels.append(label)
    return labels.count("180") > labels.count("0")


def _compute_tile_height(pixels: Pixels, max_pixel_count: int) -> int:
    width: int = pixels.shape[1]
    max_tile_height = max(width * MAX_TILE_ASPECT_RATIO, max_pixel_count / width)
    return math.ceil(len(pixels) / math.ceil(len(pixels) / max_tile_height))


def _detect_in_tile(tile: Pixels, scale: float) -> Quads:
    scaled_tile = scale_pixels(tile, scale)
    result = load_ocr_engine()(scaled_tile, use_det=True, use_cls=False, use_rec=False)
    if result.boxes is None:
        return np.empty((0, 4, 2))
    return np.asarray(result.boxes, dtype=np.float64) / scale
