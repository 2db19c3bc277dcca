"""Renders the readable text of a page, with headings and tables in Markdown."""

from enum import IntEnum, auto
from itertools import islice

from bs4.element import NavigableString, Tag

from app.limits import MAX_TEXT_LENGTH
from app.links.html_table import create_cell, format_table, is_data_table, list_cell_elements

# Tables and headings that are nested deeper are rendered as plain text, which bounds recursion.
MAX_NESTING_DEPTH = 8
MAX_SECTION_FOOTER_DEPTH = 20

SKIPPED_TAG_NAMES = {"iframe", "nav", "noscript", "script", "select", "style", "svg", "title"}
SKIPPED_ROLES = {"contentinfo", "menu", "menubar", "navigation", "search"}
SECTION_TAG_NAMES = {"article", "li", "main", "section"}
HEADING_TAG_NAMES = ("h1", "h2", "h3", "h4", "h5", "h6")
PARAGRAPH_TAG_NAMES = {
    *HEADING_TAG_NAMES,
    *("article", "blockquote", "dl", "hr", "ol", "p", "pre", "section", "table", "ul"),
}
LINE_TAG_NAMES = {
    *("address", "aside", "br", "button", "center", "dd", "div", "dt", "figcaption", "footer"),
    *("header", "legend", "li", "main", "summary", "td", "th"),
}


class Separator(IntEnum):
    NONE = auto()
    SPACE = auto()
    LINE = auto()
    PARAGRAPH = auto()


TEXT_BY_SEPARATOR = {
    Separator.NONE: "",
    Separator.SPACE: " ",
    Separator.LINE: "\n",
    Separator.PARAGRAPH: "\n\n",
}

Fragment = str | Separator
Node = Fragment | Tag


def render_text(root: Tag, depth: int = 0) -> str:
    """Return the text inside `root`. Rendering stops once it exceeds MAX_TEXT_LENGTH."""
    fragments = []
    text_length = 0
    # Unclosed tags can nest a page deeper than Python's recursion limit.
    stack = _list_children(root)[::-1]
    while stack and text_length <= MAX_TEXT_LENGTH:
        node = stack.pop()
        if isinstance(node, Tag):
            stack.extend(reversed(_expand_element(node, depth)))
        else:
            fragments.append(node)
            text_length += len(node) if isinstance(node, str) else 0
    return _join_fragments(fragments)


def _list_children(element: Tag) -> list[Node]:
    children: list[Node] = []
    for child in element.children:
        if isinstance(child, Tag) and not _is_skipped(child):
            children.append(child)
        # Comments, doctypes and the text of templates are subclasses.
        elif type(child) is NavigableString:
            children += _collapse_whitespace(child)
    return children


def _collapse_whitespace(text: str) -> list[Fragment]:
    leading_separator = Separator.SPACE if text[:1].isspace() else Separator.NONE
    trailing_separator = Separator.SPACE if text[-1:].isspace() else Separator.NONE
    return [leading_separator, " ".join(text.split()), trailing_separator]


def _is_skipped(element: Tag) -> bool:
    """Hidden elements are kept, because agendas hide the tab panel of each inactive day."""
    if element.name == "footer":
        return _is_page_footer(element)
    return element.name in SKIPPED_TAG_NAMES or element.get("role") in SKIPPED_ROLES


def _is_page_footer(footer: Tag) -> bool:
    ancestors = islice(footer.parents, MAX_SECTION_FOOTER_DEPTH)
    return not any(ancestor.name in SECTION_TAG_NAMES for ancestor in ancestors)


def _expand_element(element: Tag, depth: int) -> list[Node]:
    content = _expand_content(element, depth)
    if element.name in PARAGRAPH_TAG_NAMES:
        return [Separator.PARAGRAPH, *content, Separator.PARAGRAPH]
    if element.name in LINE_TAG_NAMES:
        return [Separator.LINE, *content, Separator.LINE]
    return [*content, Separator.SPACE] if _is_spaced_by_style(element) else content


def _expand_content(element: Tag, depth: int) -> list[Node]:
    if element.name == "pre":
        return [element.get_text().strip("\r\n")]
    if element.name == "table" and depth < MAX_NESTING_DEPTH:
        return _expand_table(element, depth + 1)
    if element.name in HEADING_TAG_NAMES and depth < MAX_NESTING_DEPTH:
        return [_render_heading(element, depth + 1)]
    return _list_children(element)


def _is_spaced_by_style(element: Tag) -> bool:
    """Adjacent elements of different classes, such as a time and a title, are separate words."""
    sibling = element.next_sibling
    if not isinstance(sibling, Tag):
        return False
    return "time" in (element.name, sibling.name) or element.get("class") != sibling.get("class")


def _render_heading(heading: Tag, depth: int) -> str:
    marker = "#" * (HEADING_TAG_NAMES.index(heading.name) + 1)
    words = render_text(heading, depth).split()
    return " ".join([marker, *words]) if words else ""


def _expand_table(table: Tag, depth: int) -> list[Node]:
    rows = [
        [create_cell(element, render_text(element, depth)) for element in elements]
        for elements in list_cell_elements(table)
    ]
    if is_data_table(rows):
        text = format_table(rows)
    else:
        text = "\n\n".join(cell.text for row in rows for cell in row if cell.text)
    return [*table.find_all("caption", recursive=False), Separator.PARAGRAPH, text]


def _join_fragments(fragments: list[Fragment]) -> str:
    """Join the texts, with the strongest of the separators between each two."""
    text = ""
    pending_separator = Separator.NONE
    for fragment in fragments:
        if isinstance(fragment, Separator):
            pending_separator = max(pending_separator, fragment)
        elif fragment:
            text += (TEXT_BY_SEPARATOR[pending_separator] if text else "") + fragment
            pending_separator = Separator.NONE
    return text
