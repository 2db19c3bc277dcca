"""Removes what is left dangling when tokens are cut out of a text."""

import re

from app.extraction.rule_based.tokens.rule import compile_pattern

EDGE_CHARACTERS = " \t,;:.-–—―~|｜/\\·•*+=_>…，；：。、"
BRACKET_PAIRS = (("(", ")"), ("[", "]"), ("（", "）"), ("【", "】"))
ENCLOSING_CHARACTERS = frozenset('"“').union(*BRACKET_PAIRS)
MAX_CONNECTOR_LENGTH = 30

EMOJI_PATTERN = re.compile(
    "[\U0001f000-\U0001faff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\ufe0f\u200d]"
    r"|\B:[a-z_]{3,30}:\B"  # a Markdown short code
)
ALPHANUMERIC_PATTERN = re.compile(r"[^\W_]")
QUOTATION_PATTERN = re.compile(r'["“]([^"“”]+)["”]')
CONNECTOR = r"""(?:
    on | at | from | by | between | until | around | of | for | in | to | and | the | every | is
    | are | starting | beginning | commencing | w/c | ko
)"""
TRAILING_CONNECTOR_PATTERN = compile_pattern(
    rf"(?:(?:^|[ ,]+)(?<!check[ ])(?<!sign[ ])(?:{CONNECTOR}|[@&]))+$|[将定]?于$|^[从在自至到起]$"
)


def has_content(text: str) -> bool:
    return ALPHANUMERIC_PATTERN.search(text) is not None


def clean_field(text: str) -> str:
    """Strip emoji, edge punctuation, quotes and unpaired brackets; "" if no text remains."""
    if not has_content(text):
        return ""
    text = " ".join(EMOJI_PATTERN.sub(" ", text).split()).strip(EDGE_CHARACTERS)
    if ENCLOSING_CHARACTERS.isdisjoint(text):
        return text
    if quotation := QUOTATION_PATTERN.fullmatch(text):
        text = quotation[1]
    for opening, closing in BRACKET_PAIRS:
        if opening not in text and closing not in text:
            continue
        is_enclosed = text.rfind(opening) == 0 and text.endswith(closing)
        is_unpaired = text.count(opening) != text.count(closing)
        if is_enclosed or is_unpaired or text.startswith(closing):
            text = _strip_brackets(text, opening, closing)
    return text


def remove_trailing_connector(text: str) -> str:
    """Remove the word that led to a token: "Dentist on" becomes "Dentist"."""
    text = text.strip()
    if not text:
        return text
    match = TRAILING_CONNECTOR_PATTERN.search(text, max(0, len(text) - MAX_CONNECTOR_LENGTH))
    return text[: match.start()] if match else text


def _strip_brackets(text: str, opening: str, closing: str) -> str:
    text = text.strip(EDGE_CHARACTERS + opening + closing)
    return text + closing if text.count(opening) > text.count(closing) else text
