"""Divides the text between entries, so that each gets its own title, location and notes."""

from dataclasses import dataclass
from itertools import zip_longest

from app.extraction.rule_based.fields.labels import Role
from app.extraction.rule_based.fields.people import resembles_names
from app.extraction.rule_based.layouts.lines.entries import Entry
from app.extraction.rule_based.segments.segment import Segment

MAX_PLAIN_TITLE_CHOICE_COUNT = 2


@dataclass(frozen=True)
class Record:
    """An entry with the segments above and below it that describe it."""

    entry: Entry
    above: list[Segment]
    below: list[Segment]


def build_records(entries: list[Entry]) -> list[Record]:
    is_title_above = _detect_title_above(entries)
    later_leads = [_find_lead(entry, entry.preceding, is_title_above) for entry in entries[1:]]
    # The list's heading is also above the first entry, whose lead is thus no longer than the rest.
    max_lead_length = max(map(len, later_leads), default=0)
    leads = [
        _find_lead(entry, entry.preceding[-max_lead_length:], is_title_above)
        for entry in entries[:1]
    ]

    records = []
    for entry, lead, next_lead in zip_longest(entries, leads + later_leads, later_leads):
        below = entry.following
        if next_lead and below and below[-1] is next_lead[-1]:
            below = below[: -len(next_lead)]
        records.append(Record(entry, lead, _cut_at_section_end(entry, below)))
    return records


def has_guessed_title(record: Record) -> bool:
    """Return whether the title was chosen among many lines, with no label or heading to mark it."""
    if record.entry.has_own_title or record.entry.course_title:
        return False
    titles = [segment for segment in record.above + record.below if segment.is_title_line]
    return len(titles) > MAX_PLAIN_TITLE_CHOICE_COUNT and not (
        titles[0].role or titles[0].is_heading
    )


def _detect_title_above(entries: list[Entry]) -> bool:
    """Return whether entries without a title of their own have it above them, rather than below."""
    untitled = [entry for entry in entries if not (entry.has_own_title or entry.is_prose)]
    above_score = _combine_scores(list(map(_score_title_above, untitled)))
    below_score = _combine_scores(list(map(_score_title_below, untitled)))
    if above_score != below_score:
        return above_score > below_score
    # With one line after every entry, the line above the first entry is the list's heading.
    has_one_line_each = all(len(entry.following) == 1 for entry in untitled)
    return not has_one_line_each and not all(entry.day_heading for entry in untitled)


def _combine_scores(scores: list[int]) -> tuple[int, int]:
    """The side that gives more entries a title wins, however close the titles of the other are."""
    return sum(map(bool, scores)), sum(scores)


def _score_title_above(entry: Entry) -> int:
    titles = [segment for segment in entry.preceding if segment.is_title_line]
    is_venue_of_day = entry.day_heading and all(segment.is_only_location for segment in titles)
    if not titles or is_venue_of_day:
        return 0
    is_detached = entry.anchors[0].line.starts_paragraph and not entry.preceding[-1].is_heading
    return 1 if is_detached else 2


def _score_title_below(entry: Entry) -> int:
    if not any(segment.is_title_line for segment in entry.following):
        return 0
    first_segment = entry.following[0]
    return 1 if first_segment.line.starts_paragraph or not first_segment.is_title_line else 2


def _find_lead(entry: Entry, segments: list[Segment], is_title_above: bool) -> list[Segment]:
    """Return the end of `segments`, from the title of `entry` onwards."""
    if entry.has_own_title or not is_title_above:
        return []
    indexes = [index for index, segment in enumerate(segments) if segment.is_title_line]
    if not indexes:
        return []
    title_index = max(indexes, key=lambda index: _rank_title(segments[index], index))
    return segments[title_index:]


def _rank_title(segment: Segment, index: int) -> tuple[int, ...]:
    return (
        segment.role is Role.TITLE,
        not segment.is_only_location,
        index if segment.is_heading else -1,
        index if segment.line.starts_paragraph else -1,
        not resembles_names(segment.line.text),
        index,
    )


def _cut_at_section_end(entry: Entry, segments: list[Segment]) -> list[Segment]:
    for index, segment in enumerate(segments):
        may_be_title = index == 0 and not entry.has_own_title
        is_detail = segment.role or segment.is_only_location
        is_new_paragraph = segment.line.starts_paragraph and not is_detail
        if (segment.starts_section or is_new_paragraph) and not may_be_title:
            return segments[:index]
    return segments
