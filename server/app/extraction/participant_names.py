"""Matches the name that the user chose against the names that a roster prints."""

import re
import unicodedata
from collections.abc import Collection


def fold_name(name: str) -> str:
    """Return a key that ignores letter case, punctuation and spacing."""
    return "".join(_split_name(name))


def find_listed_name(requested_name: str | None, listed_names: Collection[str]) -> str | None:
    """Prefer the same word order, since "Li Wei" and "Wei Li" may be two people."""
    words = _split_name(requested_name or "")
    matching_names = [name for name in listed_names if fold_name(name) == "".join(words)]
    reordered_names = [name for name in listed_names if sorted(_split_name(name)) == sorted(words)]
    return next(iter(matching_names or reordered_names), None)


def _split_name(name: str) -> list[str]:
    return re.findall(r"\w+", unicodedata.normalize("NFKC", name).casefold())
