"""Builds the chat messages of one call. Only prompt.md holds instructions."""

import secrets
from pathlib import Path

from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionMessageParam

from app.extraction.llm.chunking import Chunk, Part
from app.extraction.llm.pages import EncodedImage

SYSTEM_PROMPT = Path(__file__).with_name("prompt.md").read_text(encoding="utf-8")
TAG_SUFFIX_BYTE_COUNT = 4


def build_messages(chunk: Chunk, participant_name: str | None) -> list[ChatCompletionMessageParam]:
    # A source cannot close its own section, because it cannot predict the suffix.
    tag_suffix = secrets.token_hex(TAG_SUFFIX_BYTE_COUNT)
    sections = {
        "participant": (participant_name or "",),
        "before": chunk.preceding_context,
        "target": chunk.target,
        "after": chunk.following_context,
    }

    parts: list[Part] = [f"Tag suffix: {tag_suffix}"]
    for name, section_parts in sections.items():
        if any(section_parts):
            parts += [f"<{name}-{tag_suffix}>", *section_parts, f"</{name}-{tag_suffix}>"]
    return [
        {"role": "system", "content": SYSTEM_PROMPT},
        {"role": "user", "content": _build_content(parts)},
    ]


def _build_content(parts: list[Part]) -> list[ChatCompletionContentPartParam]:
    """Join adjacent texts, because providers differ in the separator that they insert."""
    content: list[ChatCompletionContentPartParam] = []
    for part in parts:
        previous_item = content[-1] if content else None
        if isinstance(part, EncodedImage):
            content.append({"type": "image_url", "image_url": {"url": part.data_url}})
        elif previous_item and previous_item["type"] == "text":
            previous_item["text"] += f"\n{part}"
        else:
            content.append({"type": "text", "text": part})
    return content
