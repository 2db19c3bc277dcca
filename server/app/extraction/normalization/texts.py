"""Cleans the text fields of a response and applies their length limits."""

import re

from app.limits import MAX_NOTES_LENGTH, MAX_TITLE_LENGTH

# Control characters other than white space, and surrogates, which UTF-8 cannot encode.
_UNPRINTABLE_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")
_UTF16_UNIT_BYTE_COUNT = 2


def clean_single_line(text: str | None) -> str | None:
    """Return `text` as one line within MAX_TITLE_LENGTH, or None if it is blank."""
    if not text:
        return None
    return _truncate_text(_collapse_spaces(text), MAX_TITLE_LENGTH) or None


def join_notes(*texts: str | None) -> str | None:
    """Return the distinct lines of `texts` within MAX_NOTES_LENGTH, or None if all are blank."""
    lines = (_collapse_spaces(line) for text in texts if text for line in text.splitlines())
    notes = "\n".join(line for line in dict.fromkeys(lines) if line)
    return _truncate_text(notes, MAX_NOTES_LENGTH) or None


def _collapse_spaces(text: str) -> str:
    return " ".join(_UNPRINTABLE_CHARACTER.sub("", text).split())


def _truncate_text(text: str, max_length: int) -> str:
    """Limit `text` to `max_length` UTF-16 code units, which is how the app measures length."""
    encoded_text = text.encode("utf-16-le")
    if len(encoded_text) <= max_length * _UTF16_UNIT_BYTE_COUNT:
        return text
    encoded_prefix = encoded_text[: (max_length - 1) * _UTF16_UNIT_BYTE_COUNT]
    return encoded_prefix.decode("utf-16-le", errors="ignore").rstrip() + "…"
