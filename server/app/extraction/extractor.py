"""The interface that both extractors implement."""

from typing import Protocol

from app.extraction.raw_schedule import RawSchedule
from app.extraction.sources import Source


class Extractor(Protocol):
    model_name: str

    async def extract(self, source: Source, participant_name: str | None) -> RawSchedule:
        """Transcribe `source`. A roster yields only the events of `participant_name`."""
        ...
