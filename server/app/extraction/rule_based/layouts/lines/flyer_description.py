"""Finds the title, location and notes of a flyer's one event among all of its text."""

from itertools import filterfalse, pairwise

from app.extraction.rule_based.description import Description
from app.extraction.rule_based.fields.event_words import (
    has_event_noun,
    is_event_type,
    is_institution,
)
from app.extraction.rule_based.fields.labels import NOTE_ROLES, Role
from app.extraction.rule_based.segments.segment import Segment
from app.extraction.rule_based.segments.sentences import find_sentence_location
from app.extraction.rule_based.stated_values.title import (
    find_display_title,
    find_document_title,
    find_opening_title,
)
from app.extraction.rule_based.tokens.rule import compile_pattern

MAX_MESSAGE_SEGMENT_COUNT = 4

LEAD_IN_PATTERN = compile_pattern(r"""
    (?:(?:show|music|event|race)[ ])?(?:starts?|begins?) | show | kick-?off | doors(?:[ ]open)?
    | free | see[ ]you.*
""")
PROPER_NAME_PATTERN = compile_pattern(
    r"(?-i:[A-Z])[\w'’.&-]*+(?:,?[ ](?:of|&|(?-i:[A-Z\d])[\w'’.-]*+)){0,6}"
)
CALL_TO_ACTION_PATTERN = compile_pattern(
    r"\b(?:free|register|rsvp|tickets?|welcome|join|sign|scan|call|visit|open|all|more|food|pizza)\b"
)


def describe_flyer(segments: list[Segment], anchors: list[Segment]) -> Description:
    """`anchors` are the segments that state when the event is."""
    title = _find_title(segments, anchors)
    location = (
        _find_location(segments, anchors, title)
        or _find_name_after_timing(segments, anchors, title)
        or find_sentence_location(title or "")
    )
    return Description(title, location, _collect_notes(segments, anchors))


def is_guessed_title(title: str | None, segments: list[Segment]) -> bool:
    """Return whether `title` comes from the body of a long text, where nothing marks it."""
    if len(segments) <= MAX_MESSAGE_SEGMENT_COUNT or title == find_document_title(segments):
        return False
    return not any(segment.title == title and _marks_title(segment) for segment in segments)


def _marks_title(segment: Segment) -> bool:
    title = segment.title or ""
    is_dated_name = segment.timing.has_day and has_event_noun(title) and not is_event_type(title)
    return is_dated_name or segment.is_heading or segment.role is Role.TITLE


def _find_title(segments: list[Segment], anchors: list[Segment]) -> str | None:
    titled_anchors = [item for item in segments if item in anchors and _names_occasion(item)]
    # A sentence that states the time announces the event; one with only the day may mention it.
    titled_anchors.sort(key=lambda anchor: anchor.is_prose and not anchor.timing.has_time)
    own_titles = [anchor.title or "" for anchor in titled_anchors]
    own_titles = list(filterfalse(LEAD_IN_PATTERN.fullmatch, own_titles))
    candidates = [
        *(segment.title for segment in segments if segment.role is Role.TITLE),
        *(own_titles if _is_typed_item(segments, anchors) else []),
        find_display_title(segments),
        *filter(has_event_noun, own_titles),
        find_opening_title(segments),
        *(segment.title for segment in segments if has_event_noun(segment.title or "")),
        *(anchor.title for anchor in anchors),
        *(item.title for item in segments if item.is_prose and has_event_noun(item.line.text)),
    ]
    titles = list(filter(None, candidates))
    if anchors[0].is_prose:
        # The largest text of a letter is its letterhead.
        titles.sort(key=is_institution)
    other_titles = (segment.title for segment in segments if segment.is_title_line)
    return titles[0] if titles else next(other_titles, None)


def _names_occasion(anchor: Segment) -> bool:
    """A sentence with only a time is about a part of the event: "The raffle is at 3pm"."""
    return anchor.has_own_title and (anchor.timing.has_day or not anchor.is_prose)


def _is_typed_item(segments: list[Segment], anchors: list[Segment]) -> bool:
    """A first heading or a last line such as "Dentist Friday 3pm" outranks the other headings."""
    if segments[0].line.box:
        return False
    is_opening = segments[0].is_heading and segments[0].has_own_title and segments[0] in anchors
    return is_opening or (anchors == segments[-1:] and not anchors[0].is_prose)


def _find_location(
    segments: list[Segment], anchors: list[Segment], title: str | None
) -> str | None:
    """Prefer a labelled location, and then the first one from the date onwards."""
    first_index = min(map(segments.index, anchors))
    indexes = [
        *(index for index, segment in enumerate(segments) if segment.role is Role.LOCATION),
        *range(first_index, len(segments)),
        *reversed(range(first_index)),
    ]
    for index in indexes:
        location = segments[index].description.location
        if location and location not in (title or ""):
            is_address = index > first_index + 1 and segments[index].line.text[:1].isdigit()
            venue_name = _read_venue_name(segments[index - 1], title) if is_address else None
            return f"{venue_name}, {location}" if venue_name else location
    return None


def _find_name_after_timing(
    segments: list[Segment], anchors: list[Segment], title: str | None
) -> str | None:
    """A flyer puts the venue directly after the time, whatever the venue is called."""
    timed_anchors = {anchor for anchor in anchors if anchor.timing.has_time}
    for previous, segment in pairwise(segments):
        is_beside = segment in timed_anchors and segment.line.box is not None
        is_below = previous in timed_anchors and _continues_details(previous, segment)
        if (is_beside or is_below) and (name := _read_venue_name(segment, title)):
            return name
    return None


def _continues_details(anchor: Segment, segment: Segment) -> bool:
    """In typed text, a name after a sentence or a blank line is more often a signature."""
    is_separate = anchor.is_prose or anchor.title or segment.line.starts_paragraph
    return not segment.timings and (segment.line.box is not None or not is_separate)


def _read_venue_name(segment: Segment, title: str | None) -> str | None:
    name = segment.title if segment.is_title_line else None
    if (
        not name
        or name in (title or "")
        or has_event_noun(name)
        or CALL_TO_ACTION_PATTERN.search(name)
    ):
        return None
    return name if PROPER_NAME_PATTERN.fullmatch(name) else None


def _collect_notes(segments: list[Segment], anchors: list[Segment]) -> str | None:
    notes = []
    for segment in segments:
        if segment in anchors or segment.role in NOTE_ROLES:
            notes.append(segment.description.notes)
        elif segment.timings and (segment.title or segment.is_prose):
            notes.append(segment.line.text)
    return "\n".join(filter(None, notes)) or None
