"""The long-lived objects that routers use, and their lifetimes."""

from collections.abc import AsyncIterator, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from app.config import Settings
from app.database import create_database_engine
from app.extraction.extractor import Extractor
from app.limits import REQUEST_TIMEOUT_SECONDS
from app.schemas import ExtractorName
from app.worker_pool import WorkerPool, WorkerPoolOptions

TEXT_POOL_OPTIONS = WorkerPoolOptions(worker_count=2, max_queue_length=100, task_timeout_seconds=10)

QUEUE_LENGTH_PER_FILE_WORKER = 4
# File workers yield the processor to the event loop and to text workers.
FILE_WORKER_NICENESS = 10


@dataclass(frozen=True)
class Services:
    extractor_name: ExtractorName
    extractor: Extractor
    file_pool: WorkerPool
    database_engine: AsyncEngine


async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    async with AsyncExitStack() as exit_stack:
        database_engine = create_database_engine(settings.database_url)
        exit_stack.push_async_callback(database_engine.dispose)
        extractor, file_pool = _start_rule_based_extractor(settings, exit_stack)
        yield Services(settings.extractor, extractor, file_pool, database_engine)


def _start_rule_based_extractor(
    settings: Settings, exit_stack: AsyncExitStack
) -> tuple[Extractor, WorkerPool]:
    # Imported here so that a server with a hosted model does not load the OCR libraries.
    from app.extraction.rule_based.extractor import RuleBasedExtractor
    from app.extraction.rule_based.readers.ocr import load_ocr_engine

    text_pool = _start_pool(TEXT_POOL_OPTIONS, exit_stack)
    file_pool = _start_pool(_build_file_pool_options(settings, load_ocr_engine), exit_stack)
    return RuleBasedExtractor(text_pool, file_pool), file_pool


def _build_file_pool_options(
    settings: Settings, initializer: Callable[[], object] | None
) -> WorkerPoolOptions:
    return WorkerPoolOptions(
        worker_count=settings.file_worker_count,
        max_queue_length=settings.file_worker_count * QUEUE_LENGTH_PER_FILE_WORKER,
        task_timeout_seconds=REQUEST_TIMEOUT_SECONDS,
        niceness=FILE_WORKER_NICENESS,
        initializer=initializer,
    )


def _start_pool(options: WorkerPoolOptions, exit_stack: AsyncExitStack) -> WorkerPool:
    pool = WorkerPool(options)
    exit_stack.push_async_callback(pool.aclose)
    return pool
