"""Splits the text that remains around an event's tokens into title, location and notes."""

import re
from dataclasses import dataclass

LOCATION_PATTERN = re.compile(r"\b(?:room|lab|hall)\b|^[A-Z]{1,4} ?\d+$|[楼室馆厅]", re.IGNORECASE)
PERSON_PATTERN = re.compile(r"^(?:dr|prof|mrs?|ms)\b|老师|教授", re.IGNORECASE)


@dataclass(frozen=True)
class Description:
    title: str | None = None
    location: str | None = None
    notes: str | None = None


def split_description(text: str) -> Description:
    """Split `text`, in which tabs separate fields and a line break may also be a wrapped line."""
    fields = [field for part in re.split(r"[\t\n]", text) if (field := part.strip(" ,;:-"))]
    if not fields:
        return Description()
    locations = [field for field in fields[1:] if LOCATION_PATTERN.search(field)]
    notes = [field for field in fields[1:] if PERSON_PATTERN.search(field)]
    titles = [field for field in fields if field not in locations + notes]
    return Description(" ".join(titles), ", ".join(locations) or None, "\n".join(notes) or None)
