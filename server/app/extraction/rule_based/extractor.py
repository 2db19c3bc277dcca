"""The extractor that uses OCR and parsers, and no hosted model."""

from app.extraction.raw_schedule import RawSchedule
from app.extraction.rule_based.parsing import parse_document
from app.extraction.rule_based.readers.ocr import load_ocr_engine
from app.extraction.rule_based.readers.source import read_source
from app.extraction.sources import Source, TextSource
from app.schemas import ExtractorName
from app.worker_pool import WorkerPool


class RuleBasedExtractor:
    """Text has its own pool, so that it never waits behind OCR."""

    model_name: str = ExtractorName.RULE_BASED

    def __init__(self, text_pool: WorkerPool, file_pool: WorkerPool) -> None:
        self._text_pool = text_pool
        self._file_pool = file_pool

    async def extract(self, source: Source, participant_name: str | None) -> RawSchedule:
        pool = self._text_pool if isinstance(source, TextSource) else self._file_pool
        return await pool.run_task(_transcribe_source, source, participant_name)


def initialize_text_worker() -> None:
    """Load the parsers before the first request."""
    _transcribe_source(TextSource("Meeting tomorrow at 9:00"), None)


def initialize_file_worker() -> None:
    """Load the parsers and the OCR models before the first request."""
    initialize_text_worker()
    load_ocr_engine()


def _transcribe_source(source: Source, participant_name: str | None) -> RawSchedule:
    return parse_document(read_source(source), participant_name)
