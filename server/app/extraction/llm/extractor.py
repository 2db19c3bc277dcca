"""The extractor that sends sources to a hosted model."""

import asyncio

from app.errors import ApiError, ErrorCode
from app.extraction.llm.chunking import Chunk, split_pages, split_text
from app.extraction.llm.client import ModelClient
from app.extraction.llm.merging import merge_schedules
from app.extraction.llm.messages import build_messages
from app.extraction.llm.output_parsing import parse_completion
from app.extraction.llm.pages import encode_image_tiles, encode_pdf_pages
from app.extraction.raw_schedule import RawSchedule
from app.extraction.sources import ImageSource, PdfSource, Source, TextSource
from app.limits import REQUEST_TIMEOUT_SECONDS
from app.worker_pool import WorkerPool

# Calls end before the request does, so that their complete events can still be returned.
MODEL_TIMEOUT_SECONDS = REQUEST_TIMEOUT_SECONDS - 4


class LlmExtractor:
    def __init__(self, client: ModelClient, file_pool: WorkerPool) -> None:
        self.model_name = client.model_name
        self._client = client
        self._file_pool = file_pool

    async def extract(self, source: Source, participant_name: str | None) -> RawSchedule:
        deadline = asyncio.get_running_loop().time() + MODEL_TIMEOUT_SECONDS
        chunks = await self._split_source(source)
        schedules = await self._transcribe_chunks(chunks, participant_name, deadline)

        schedule = merge_schedules(schedules, participant_name)
        if schedule.is_truncated and not schedule.events and not schedule.participant_names:
            raise ApiError(ErrorCode.MODEL_INVALID_OUTPUT, "model output has no valid event")
        return schedule

    async def _split_source(self, source: Source) -> list[Chunk]:
        match source:
            case TextSource(text):
                return split_text(text)
            case ImageSource(content):
                tiles = await self._file_pool.run_task(encode_image_tiles, content)
                return [Chunk(target=tuple(tiles))]
            case PdfSource(content):
                return split_pages(await self._file_pool.run_task(encode_pdf_pages, content))

    async def _transcribe_chunks(
        self, chunks: list[Chunk], participant_name: str | None, deadline: float
    ) -> list[RawSchedule]:
        """Run one call a chunk concurrently. The first failure cancels the other calls."""

        async def transcribe_chunk(chunk: Chunk) -> RawSchedule:
            messages = build_messages(chunk, participant_name)
            return parse_completion(await self._client.request_completion(messages, deadline))

        try:
            async with asyncio.TaskGroup() as task_group:
                tasks = [task_group.create_task(transcribe_chunk(chunk)) for chunk in chunks]
        except ExceptionGroup as errors:
            raise errors.exceptions[0] from None
        return [task.result() for task in tasks]
