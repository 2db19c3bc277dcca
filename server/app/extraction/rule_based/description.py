"""Splits the text that remains around an event's tokens into title, location and notes."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field

from app.extraction.rule_based.fields.cleaning import (
    clean_field,
    has_content,
    remove_trailing_connector,
)
from app.extraction.rule_based.fields.event_words import has_event_noun
from app.extraction.rule_based.fields.labels import NOTE_ROLES, Role, split_at_labels, split_label
from app.extraction.rule_based.fields.locations import (
    is_location,
    is_placeholder,
    split_trailing_location,
)
from app.extraction.rule_based.fields.people import is_person, resembles_names
from app.extraction.rule_based.tokens.rule import HAN, compile_pattern
from app.extraction.rule_based.tokens.tokenizer import ADDRESS_PATTERN, FIELD_SEPARATOR, has_address

MIN_WORD_COUNT_BEFORE_SPEAKER = 3
# Text beyond this length goes to the notes unread, which bounds the cost of one description.
MAX_SPLIT_LENGTH = 600

COLUMN_BOUNDARY_PATTERN = compile_pattern(r"\|[ ]onwards?\b|[|｜•◇]|[ ]?·[ ]|(?=📍)|(?<=[ ])(?=@)")
PART_BOUNDARY_PATTERN = compile_pattern(rf"""(
    [,;][ ] | [，；] | [ ][-–—/]{{1,2}}[ ]
    # An opening parenthesis
    | [ ]?[(（](?=[^()（）]{{1,60}}[)）](?:$|[ ,]))
    # Chinese has no spaces within a phrase.
    | (?<={HAN})(?:[ /@：]|-[ ]?|,) | [ ](?={HAN})
    # The space before "Dr Lee" or "with Dr Lee"
    | [ ](?=(?:with[ ]|by[ ])?(?:dr|prof|mrs?|ms)\b)(?<!with[ ])(?<!by[ ])
)""")
ACCOUNT_NAME = r"(?-i:[a-z])[\w.]*$"
# After a `definite` preposition, a name is a location even if `is_location` does not know it.
LOCATION_PREPOSITION_PATTERN = compile_pattern(rf"""
    (?:^|[ ]) (?: (?P<definite>at[ ]|@(?!{ACCOUNT_NAME})[ ]?) | (?:in|on|via)[ ] ) (?:the[ ])? | ^在
""")
SENTENCE_END_PATTERN = re.compile(
    r"(?<=[a-z]{3})(?<!Prof)(?<!Chap)\. (?=[A-Z])|。|，(?=其中|共\d|请)"
)
# Short parentheses belong to a title; long ones, and those with a time or a deadline, are a remark.
REMARK_PATTERN = compile_pattern(
    r"[(（]([^()（）]{30,200}|[^()（）]{0,30}(?:\d:\d|\bdue[ ])[^()（）]{0,30})[)）]"
)
CHINESE_LINE_BREAK_PATTERN = re.compile(rf"\n(?<={HAN}\n)(?={HAN})")
COUNTER_PATTERN = compile_pattern(r"[(\#]?\d{1,2}[.)]?")
# "CS 101" and "Lecture 3" are completed by the field after them.
TITLE_PREFIX_PATTERN = compile_pattern(r"[a-z]{2,9}[ -]?\#?\d{1,4}[a-z]?")


@dataclass(frozen=True)
class Description:
    title: str | None = None
    location: str | None = None
    notes: str | None = None


@dataclass
class _Parts:
    titles: list[str] = field(default_factory=list)
    locations: list[str] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)


def split_description(text: str) -> Description:
    """Split `text`, in which tabs separate fields and a line break may also be a wrapped line.

    Where no other field can be the title, one that resembles a room is: "CS 101", "Gym".
    """
    text, overflow = text[:MAX_SPLIT_LENGTH], text[MAX_SPLIT_LENGTH:].strip()
    parts = _Parts()
    addresses = ADDRESS_PATTERN.findall(text) if has_address(text) else []
    if addresses:
        text = ADDRESS_PATTERN.sub("", text)
    lines = [_read_fields(line, parts) for line in text.split("\n")]
    fields = [(value, index == 0) for line in lines for index, value in enumerate(line)]
    title_index = _find_title_index([value for value, _ in fields])
    for index, (value, starts_line) in enumerate(fields):
        follows_title = index == title_index + len(parts.titles)
        if index == title_index or (follows_title and _continues_title(parts, value, starts_line)):
            parts.titles.append(value)
        else:
            _add_detail(value, parts)

    title_parts = _split_title(join_wrapped_texts(parts.titles))
    notes = [*title_parts.notes, *parts.notes, *addresses, overflow]
    return Description(
        title=clean_field("".join(title_parts.titles)) or None,
        location=", ".join(title_parts.locations + parts.locations) or None,
        notes="\n".join(filter(None, notes)) or None,
    )


def merge_descriptions(descriptions: Iterable[Description]) -> Description:
    """Keep the first title, the first location and all notes."""
    title = location = None
    notes = []
    for description in descriptions:
        title = title or description.title
        location = location or description.location
        notes.append(description.notes)
    return Description(title, location, "\n".join(filter(None, notes)) or None)


def join_wrapped_texts(texts: Iterable[str]) -> str:
    """Join with spaces, except between Chinese characters."""
    return CHINESE_LINE_BREAK_PATTERN.sub("", "\n".join(texts)).replace("\n", " ")


def read_location(text: str) -> str | None:
    """Return the location that all of `text` names, without its preposition."""
    preposition = LOCATION_PREPOSITION_PATTERN.match(text)
    if preposition is None:
        return text if is_location(text) else None
    name = text[preposition.end() :]
    return name if preposition["definite"] or is_location(name) else None


def _read_fields(line: str, parts: _Parts) -> list[str]:
    """Add the labelled values of `line` to `parts`, and return its other fields."""
    *before_tokens, last_text = line.split(FIELD_SEPARATOR)
    columns = "|".join([*map(remove_trailing_connector, before_tokens), last_text])
    fields = []
    for column in filter(has_content, COLUMN_BOUNDARY_PATTERN.split(columns)):
        for labelled_text in split_at_labels(column.strip()):
            role, value = split_label(labelled_text)
            if role is Role.LOCATION and clean_field(value):
                parts.locations.append(clean_field(value))
            elif role in NOTE_ROLES and value:
                parts.notes.append(clean_field(labelled_text))
            else:
                fields.append(clean_field(value))
    return [value for value in fields if value and not COUNTER_PATTERN.fullmatch(value)]


def _is_detail(text: str) -> bool:
    return bool(read_location(text)) or is_person(text) or is_placeholder(text)


def _find_title_index(fields: list[str]) -> int:
    if len(fields) < 2 or (TITLE_PREFIX_PATTERN.fullmatch(fields[0]) and fields[0][:2].isupper()):
        return 0
    return next((index for index, value in enumerate(fields) if not _is_detail(value)), 0)


def _continues_title(parts: _Parts, value: str, starts_line: bool) -> bool:
    if _is_detail(value):
        return False
    if len(parts.titles) == 1 and TITLE_PREFIX_PATTERN.fullmatch(parts.titles[0]):
        return True
    is_unfinished = remove_trailing_connector(parts.titles[-1]) != parts.titles[-1]
    return starts_line and (is_unfinished or not resembles_names(value))


def _add_detail(value: str, parts: _Parts) -> None:
    detail_parts = _split_title(value)
    head = clean_field("".join(detail_parts.titles))
    if not detail_parts.notes and (location := read_location(value)) and not is_person(head):
        parts.locations.append(location)
        return
    if location := read_location(head):
        parts.locations.append(location)
    elif head and not is_placeholder(head):
        parts.notes.append(head)
    parts.locations += detail_parts.locations
    parts.notes += detail_parts.notes


def _split_title(text: str) -> _Parts:
    """Move the location, the people and any further sentences out of one field."""
    remarks = REMARK_PATTERN.findall(text)
    sentence, *later_sentences = SENTENCE_END_PATTERN.split(
        REMARK_PATTERN.sub("", text), maxsplit=1
    )
    head, *separated = PART_BOUNDARY_PATTERN.split(sentence)
    parts = _Parts(titles=[head])
    if separated and is_person(head) and not _is_detail(separated[1]):
        parts = _Parts(notes=[head])
    for separator, part in zip(separated[::2], separated[1::2], strict=True):
        _add_title_part(separator, part, parts)
    title, location = _split_inline_location("".join(parts.titles))
    locations = [location, *parts.locations] if location else parts.locations
    return _Parts([title], locations, [*parts.notes, *remarks, *later_sentences])


def _add_title_part(separator: str, part: str, parts: _Parts) -> None:
    value = clean_field(part)
    if is_person(value) or _is_speaker(separator, value, parts):
        parts.notes.append(value)
    elif location := read_location(value):
        parts.locations.append(location)
    elif value and parts.locations:
        is_address_part = separator == ", " and not value[0].islower()
        (parts.locations if is_address_part else parts.notes).append(value)
    else:
        parts.titles.append(separator + part)


def _is_speaker(separator: str, value: str, parts: _Parts) -> bool:
    """A full name after a long title is its speaker; after a short one it may be an opponent."""
    has_long_title = any(
        len(title.split()) >= MIN_WORD_COUNT_BEFORE_SPEAKER for title in parts.titles[:1]
    )
    return has_long_title and separator != ", " and resembles_names(value)


def _split_inline_location(text: str) -> tuple[str, str | None]:
    """Split "Lunch at Joe's" and "Chess in the library", but not "Learning at Scale"."""
    for preposition in LOCATION_PREPOSITION_PATTERN.finditer(text, 1):
        title, name = text[: preposition.start()], clean_field(text[preposition.end() :])
        if is_location(name) or (preposition["definite"] and has_event_noun(title)):
            return title, name
    return split_trailing_location(text)
