"""Dates the games of a fixture list that prints neither a day nor a time beside each."""

from dataclasses import replace

from app.extraction.rule_based.layouts.lines.entries import Entry
from app.extraction.rule_based.tokens.rule import compile_pattern

MATCHUP_PATTERN = compile_pattern(r"\S\s+(?:vs?\.?|versus)\s+\S")


def expand_matchups(entries: list[Entry]) -> list[Entry]:
    """Replace an entry above several "Leeds v Hull" lines with one entry for each."""
    return [item for entry in entries for item in _list_matchups(entry) or [entry]]


def _list_matchups(entry: Entry) -> list[Entry]:
    matchups = [
        replace(entry, anchors=[segment, *entry.anchors], preceding=[], following=[])
        for segment in entry.following
        if not segment.is_prose and MATCHUP_PATTERN.search(segment.line.text)
    ]
    is_fixture_list = len(matchups) > max(1, len(entry.following) / 2)
    return matchups if is_fixture_list else []
