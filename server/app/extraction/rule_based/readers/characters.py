"""Character clean-up that every reader applies before the token grammar sees the text."""

import re
import unicodedata
from itertools import chain

_LINE_BREAKS = "\r\v\f\x85\u2028\u2029"
_HYPHENS = "\u2010\u2011\u2212"
_SPACE_CODE_POINTS = (0xA0, 0x1680, *range(0x2000, 0x200B), 0x202F, 0x205F, 0x3000)

# The joiners U+200C and U+200D are kept, because emoji and several scripts are spelled with them.
_INVISIBLE_CODE_POINTS = (
    *range(0x00, 0x09),  # control characters other than tab and line breaks
    *range(0x0E, 0x20),
    *range(0x7F, 0xA0),
    0xAD,  # soft hyphen
    0x200B,  # zero-width space
    0x200E,  # directional marks, embeddings and isolates
    0x200F,
    *range(0x202A, 0x202F),
    *range(0x2060, 0x206A),
    0xFEFF,  # byte-order mark
)

# NFKC applies to these ranges only: on the whole text it would replace Chinese punctuation.
_COMPATIBILITY_RANGES = (
    range(0x2F00, 0x2FD6),  # Kangxi radicals, which some PDF fonts report for 月 and 日
    range(0xFB00, 0xFB07),  # Latin ligatures
    range(0xFF10, 0xFF1A),  # full-width digits
    range(0xFF21, 0xFF3B),  # full-width upper-case letters
    range(0xFF41, 0xFF5B),  # full-width lower-case letters
)

# Unicode defines no decomposition for the CJK Radicals Supplement block.
_SUPPLEMENT_RADICALS = "⺠⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻥⻦⻨⻩⻬⻮⻰"
_SUPPLEMENT_IDEOGRAPHS = "民西见角贝车长门青韦页风飞食马骨鱼鸟麦黄齐齿龙"

_TRANSLATION_TABLE: dict[int, str | int | None] = {
    **dict.fromkeys(_INVISIBLE_CODE_POINTS),
    **dict.fromkeys(_SPACE_CODE_POINTS, " "),
    **dict.fromkeys(map(ord, _LINE_BREAKS), "\n"),
    **dict.fromkeys(map(ord, _HYPHENS), "-"),
    **str.maketrans(_SUPPLEMENT_RADICALS, _SUPPLEMENT_IDEOGRAPHS),
    **{
        code_point: unicodedata.normalize("NFKC", chr(code_point))
        for code_point in chain(*_COMPATIBILITY_RANGES)
    },
}

# Recognition reads the single stroke of 一 as a dash.
_MISREAD_MONDAY = "星期—"
_FULL_WIDTH_NUMBER_SEPARATOR = re.compile(r"(?<=\d)[：．／－](?=\d)")


def normalize_characters(text: str) -> str:
    """Unify line endings, spaces and character variants. Punctuation in titles is preserved."""
    translated_text = text.replace("\r\n", "\n").translate(_TRANSLATION_TABLE)
    composed_text = unicodedata.normalize("NFC", translated_text).replace(_MISREAD_MONDAY, "星期一")
    return _FULL_WIDTH_NUMBER_SEPARATOR.sub(
        lambda match: unicodedata.normalize("NFKC", match[0]), composed_text
    )
