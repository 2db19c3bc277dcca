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
from app.usage_event_writer import UsageEventWriter
from app.worker_pool import WorkerPool, WorkerPoolOptions

TEXT_WORKER_COUNT = 2
TEXT_QUEUE_LENGTH = 100
TEXT_TIMEOUT_SECONDS = 10

QUEUE_LENGTH_PER_FILE_WORKER = 4
# File workers yield to the event loop and to text workers. A higher value makes OCR time out
# on a machine that runs other work.
FILE_WORKER_NICENESS = 3


@dataclass(frozen=True)
class Services:
    extractor_name: ExtractorName
    extractor: Extractor
    file_pool: WorkerPool
    database_engine: AsyncEngine
    usage_event_writer: UsageEventWriter


async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    async with AsyncExitStack() as exit_stack:
        database_engine = create_database_engine(settings.database_url)
        exit_stack.push_async_callback(database_engine.dispose)
        if settings.extractor is ExtractorName.LLM:
            extractor, file_pool = _start_llm_extractor(settings, exit_stack)
        else:
            extractor, file_pool = _start_rule_based_extractor(settings, exit_stack)
        event_writer = UsageEventWriter(database_engine)
        yield Services(settings.extractor, extractor, file_pool, database_engine, event_writer)


def _start_llm_extractor(
    settings: Settings, exit_stack: AsyncExitStack
) -> tuple[Extractor, WorkerPool]:
    # Each extractor is imported on use, so that a server loads the libraries of only one.
    from app.extraction.llm.client import ModelClient
    from app.extraction.llm.extractor import LlmExtractor

    client = ModelClient(
        model_name=settings.llm_model,
        base_url=str(settings.llm_base_url),
        api_key=settings.llm_api_key.get_secret_value(),
    )
    exit_stack.push_async_callback(client.aclose)
    file_pool = _start_pool(_build_file_pool_options(settings, initializer=None), exit_stack)
    return LlmExtractor(client, file_pool), file_pool


def _start_rule_based_extractor(
    settings: Settings, exit_stack: AsyncExitStack
) -> tuple[Extractor, WorkerPool]:
    from app.extraction.rule_based.extractor import (
        RuleBasedExtractor,
        initialize_file_worker,
        initialize_text_worker,
    )

    text_pool_options = WorkerPoolOptions(
        worker_count=TEXT_WORKER_COUNT,
        max_queue_length=TEXT_QUEUE_LENGTH,
        task_timeout_seconds=TEXT_TIMEOUT_SECONDS,
        initializer=initialize_text_worker,
    )
    text_pool = _start_pool(text_pool_options, exit_stack)
    file_pool = _start_pool(_build_file_pool_options(settings, initialize_file_worker), exit_stack)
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
