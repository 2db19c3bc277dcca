"""Replaces characters that OCR confuses with similar glyphs, where the context decides."""

import re

DIGIT_TRANSLATION_TABLE = str.maketrans("OoIl", "0011")

# A time or a numeric date with at least one real digit, such as "09:OO" or "l2/O3/2027".
# "I:" and "II:" are Roman numerals.
NUMERIC_VALUE_PATTERN = re.compile(
    r"(?<![A-Za-z\d])(?!I+:)(?=[OoIl:/]*\d)"
    r"([\dOoIl]{1,2}:[\dOoIl]{2}|[\dOoIl]{1,2}/[\dOoIl]{1,2}/[\dOoIl]{2,4})"
    r"(?=[AaPp]\.?[Mm]|[^A-Za-z\d]|$)"
)

SUBSTITUTIONS = (
    # A superscript ordinal suffix.
    (re.compile(r"(?<=\d)™[Hh]?"), "th"),
    (re.compile(r"(?<=\d)[Oo](?=\d)"), "0"),
    # A dash and the ideograph 一 (one) are the same stroke.
    (re.compile(r"(?<=星期)[-–—]|(?<=第)[-–—](?=[节節周週])"), "一"),
    (re.compile(r"(?:(?<=\d)|(?<=\d日))一(?=\d)"), "-"),
)


def correct_ocr_text(text: str) -> str:
    for pattern, replacement in SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    return NUMERIC_VALUE_PATTERN.sub(
        lambda match: match[0].translate(DIGIT_TRANSLATION_TABLE), text
    )
