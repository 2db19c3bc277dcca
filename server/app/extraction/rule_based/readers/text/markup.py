"""Removes Markdown, reStructuredText and chat markup, and derives prominence from headings."""

import html
import re

from app.extraction.rule_based.document import Line

_BODY_PROMINENCE = 1.0
_BOLD_PROMINENCE = 1.1
_PROMINENCE_BY_HEADING_LEVEL = {1: 2.0, 2: 1.7, 3: 1.5, 4: 1.4, 5: 1.3, 6: 1.25}
_HEADING_LEVEL_BY_UNDERLINE = {"=": 1, "#": 1, "*": 1, "-": 2, "_": 2, "~": 3, "^": 3}

_HEADING_MARKER = re.compile(r"(#{1,6})\s+")
_UNDERLINE = re.compile(r"([=#*\-_~^])\1{2,}")
_RULE = re.compile(r"[-=_~^*#+:|`—–\u2500-\u257f\s]+")
_MIN_RULE_LENGTH = 3
_BOLD_LINE = re.compile(r"\*\*[^*]+\*\*:?")
_LINE_PREFIX = re.compile(
    r"""
    (?:>\s*)*                                   # block quote
    (?: \.\.\s+[\w-]+::\s*                      # reStructuredText directive
      | [-*+–—]\s+(?:\[[ xX]\]\s+)?             # bullet, with an optional checkbox
      | [•◦▪▫●○■□◆◇▶►‣⁃·・➢➤✓✔☐]\s*
      | \d{1,2}(?:[.)]\s+|、(?![\d、]+[节周日号])\s*)   # list number
    )?
    """,
    re.VERBOSE,
)
_MARKUP_CHARACTER = re.compile(r"[\[`<*_~&\\{]|:[a-z]")
_FORMATTING_TAG = "[abiup]|em|strong|span|font|small|su[pb]|div|[uo]l|h[1-6]|center|code|img|mark"
_LINE_BREAK_TAG = re.compile(r"</?(?:br|li)\s?/?>", re.IGNORECASE)
_COMMENT = re.compile(r"\Asep=.\n|<!--(?:(?!<!--).)*?-->", re.DOTALL)
_HTML_ENTITY = re.compile(r"&#?\w{2,8};")

_LINK_TARGET = r"\((?:[^()]|\([^()]{0,100}\)){0,500}\)"
# Without its target, the text of such a link says nothing about the event.
_RESOURCE_NAME = (
    r"(?i:slides?|video|recording|notes|pdf|pptx?|code|link|map|课件|讲义|视频|回放|链接)"
)
_RESOURCE_LINK = rf"\[(?:{_RESOURCE_NAME}|\[{_RESOURCE_NAME}\])\]{_LINK_TARGET}"
_RESOURCE_LINKS = rf"{_RESOURCE_LINK}(?:[ ,/|\\]{{1,4}}{_RESOURCE_LINK}){{0,9}}"

# Each match is replaced by its `text` group. Bounded repetition keeps the cost linear.
_INLINE_MARKUP_PATTERNS = tuple(
    re.compile(pattern)
    for pattern in (
        r"!\[[^\[\]]{0,300}\]\([^()]{0,500}\)(?P<text>)",
        rf" ?(?:\({_RESOURCE_LINKS}\)|\[{_RESOURCE_LINKS}\]|{_RESOURCE_LINKS})(?P<text>)",
        rf"\[(?P<text>[^\[\]]{{0,300}})\]{_LINK_TARGET}",
        r"\[(?P<text>[^\[\]]{1,300})\]\[[a-z][a-z0-9_-]{0,50}\]",
        r"(?<!\S)~~[^\s~][^~]{0,300}~~(?P<text>)",
        r"(?i)<(s|del|strike)>.{0,300}?</\1> ?(?P<text>)",
        r"`(?P<text>[^`<]{1,300}) <[^`>]{1,500}>`__?",
        r"<(?P<text>https?://[^\s<>]{1,500})>",
        rf"(?i)</?(?:{_FORMATTING_TAG})\b[^<>]{{0,300}}>(?P<text>)",
        r"(?:\{[:#.][^{}]{1,200}\}|\[\^\w{1,20}\])(?P<text>)",  # attribute list, footnote mark
        r"(?<![^\s*]):[a-z][a-z0-9_+-]{1,40}:(?![a-z0-9`])(?P<text>)",  # emoji shortcode
        r"(\*\*|__|``)(?P<text>[^\s*_].{0,300}?)\1",
        r"(?<![A-Za-z0-9*_\\])([*_`])(?P<text>[^\s*_`][^*_`]{0,300})(?<!\s)\1(?![A-Za-z0-9])",
        r"\\(?P<text>[*_`#|\[\]().+~-])",
    )
)


def is_rule(text: str) -> bool:
    """Return whether `text` is only a rule, an underline, an empty row or a code fence."""
    stripped_text = text.strip()
    is_long_enough = len(stripped_text) >= _MIN_RULE_LENGTH or "|" in stripped_text
    return is_long_enough and _RULE.fullmatch(stripped_text) is not None


def remove_comments(text: str) -> str:
    """Remove HTML comments, and the "sep=," line with which Excel may start a CSV file."""
    return _COMMENT.sub("", text)


def remove_inline_markup(text: str) -> str:
    """Remove links, emphasis, struck-out text and HTML tags. `<br>` becomes a line break."""
    if not _MARKUP_CHARACTER.search(text):
        return text
    for pattern in _INLINE_MARKUP_PATTERNS:
        text = pattern.sub(lambda match: match["text"], text)
    text = _HTML_ENTITY.sub(lambda match: html.unescape(match[0]).replace("\xa0", " "), text)
    lines = _LINE_BREAK_TAG.sub("\n", text).split("\n")
    return "\n".join(line.strip() for line in lines if line.strip())


def read_line(text: str, *, next_text: str, starts_paragraph: bool) -> Line:
    """Convert one source line. `next_text` is the following line, which may underline it."""
    text = text.strip()
    heading_level = None
    if heading_marker := _HEADING_MARKER.match(text):
        heading_level = len(heading_marker[1])
        text = text[heading_marker.end() :].removesuffix(f" {heading_marker[1]}")
    elif starts_paragraph and (underline := _UNDERLINE.fullmatch(next_text.strip())):
        heading_level = _HEADING_LEVEL_BY_UNDERLINE[underline[1]]

    content = remove_inline_markup(_LINE_PREFIX.sub("", text, count=1)).replace("\n", " ")
    if heading_level is not None:
        return Line(content, _PROMINENCE_BY_HEADING_LEVEL[heading_level], starts_paragraph=True)
    prominence = _BOLD_PROMINENCE if _BOLD_LINE.fullmatch(text) else _BODY_PROMINENCE
    return Line(content, prominence, starts_paragraph=starts_paragraph)
