"""Bounded process pools for CPU-bound work."""

import asyncio
import multiprocessing
import os
import resource
import signal
import sys
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from multiprocessing import resource_tracker
from pathlib import Path
from typing import TypeVar, TypeVarTuple

from pebble import ProcessExpired, ProcessPool

from app.errors import ApiError, ErrorCode
from app.limits import BYTES_PER_MEGABYTE
from app.logs import configure_logging, log_unexpected_error, logger

# A small compressed file can expand without bound.
MAX_TASK_MEMORY_BYTE_COUNT = 1_536 * BYTES_PER_MEGABYTE
STATM_DATA_FIELD_INDEX = 5

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


@dataclass(frozen=True)
class WorkerPoolOptions:
    worker_count: int
    max_queue_length: int
    task_timeout_seconds: float
    niceness: int = 0
    initializer: Callable[[], object] | None = None


class WorkerPool:
    """Runs functions in worker processes. A timeout or cancellation terminates the worker."""

    def __init__(self, options: WorkerPoolOptions) -> None:
        self._options = options
        self._process_pool = _start_process_pool(options)
        self._worker_semaphore = asyncio.Semaphore(options.worker_count)
        self._task_count = 0

    async def run_task(
        self, function: Callable[[*Arguments], Result], *arguments: *Arguments
    ) -> Result:
        """Return `function(*arguments)`. Raises TimeoutError after `task_timeout_seconds`."""
        max_task_count = self._options.worker_count + self._options.max_queue_length
        if self._task_count >= max_task_count:
            message = f"worker pool is at max_task_count={max_task_count}"
            raise ApiError(ErrorCode.WORKER_POOL_EXHAUSTED, message)

        self._task_count += 1
        try:
            async with self._worker_semaphore:
                return await self._run_in_worker(function, *arguments)
        finally:
            self._task_count -= 1

    async def aclose(self) -> None:
        await _stop_process_pool(self._process_pool)

    async def _run_in_worker(
        self, function: Callable[[*Arguments], Result], *arguments: *Arguments
    ) -> Result:
        # Pebble replaces a worker that exits during a task, but stops when an idle one exits.
        if not self._process_pool.active:
            stopped_pool = self._process_pool
            self._process_pool = _start_process_pool(self._options)
            await _stop_process_pool(stopped_pool)

        future = self._process_pool.schedule(
            _call_function, (function, *arguments), timeout=self._options.task_timeout_seconds
        )
        try:
            result: Result = await asyncio.wrap_future(future)
        except ProcessExpired as error:
            logger.error("Worker process exited with exit_code=%s", error.exitcode)
            raise ApiError(ErrorCode.INTERNAL_ERROR, "worker process exited") from error
        return result


def _start_process_pool(options: WorkerPoolOptions) -> ProcessPool:
    process_pool = ProcessPool(
        max_workers=options.worker_count,
        initializer=_initialize_worker,
        initargs=(options,),
        context=multiprocessing.get_context("spawn"),
    )
    # Workers inherit the signal mask, so Ctrl-C cannot interrupt their imports with a traceback.
    # The resource tracker starts first because starting it resets the mask.
    resource_tracker.ensure_running()
    previous_mask = signal.pthread_sigmask(signal.SIG_BLOCK, {signal.SIGINT})
    try:
        # The first read of `active` starts the workers.
        if not process_pool.active:
            raise RuntimeError("process pool did not start")
    finally:
        signal.pthread_sigmask(signal.SIG_SETMASK, previous_mask)
    return process_pool


async def _stop_process_pool(process_pool: ProcessPool) -> None:
    process_pool.stop()  # type: ignore[no-untyped-call]
    await asyncio.to_thread(process_pool.join)


def _initialize_worker(options: WorkerPoolOptions) -> None:
    configure_logging()
    os.nice(options.niceness)
    if options.initializer:
        options.initializer()
    if sys.platform == "linux":
        _limit_memory_growth()


def _limit_memory_growth() -> None:
    """The limit is relative, because libraries reserve memory in proportion to the core count."""
    page_count = int(Path("/proc/self/statm").read_text().split()[STATM_DATA_FIELD_INDEX])
    byte_count = page_count * resource.getpagesize() + MAX_TASK_MEMORY_BYTE_COUNT
    # ValueError means that a lower limit already applies.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_DATA, (byte_count, byte_count))


def _call_function(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    try:
        return function(*arguments)
    except ApiError:
        raise
    except MemoryError:
        message = f"task exceeds MAX_TASK_MEMORY_BYTE_COUNT={MAX_TASK_MEMORY_BYTE_COUNT}"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message) from None
    except Exception as error:
        # Logged in the worker, because pickling discards the stack.
        log_unexpected_error(error)
        raise ApiError(ErrorCode.INTERNAL_ERROR, "worker task failed") from None
