"""Tasks are standard library functions, which a spawned worker can import."""

import asyncio
import os
import signal
import sys
from contextlib import aclosing

import pytest

from app.errors import ApiError
from app.worker_pool import WorkerPool, WorkerPoolOptions
from tests.support.api import WAIT_TIMEOUT_SECONDS
from tests.support.server_process import is_process_running, wait_until

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


def open_pool(worker_count=1, task_timeout_seconds=WAIT_TIMEOUT_SECONDS):
    options = WorkerPoolOptions(
        worker_count, max_queue_length=1, task_timeout_seconds=task_timeout_seconds
    )
    return aclosing(WorkerPool(options))


async def wait_for_exit(process_id):
    await asyncio.to_thread(wait_until, lambda: not is_process_running(process_id))


@pytest.fixture
def pipe_path(tmp_path):
    """A named pipe: a task that reads it runs from when the test opens it until it is closed."""
    os.mkfifo(tmp_path / "pipe")
    return tmp_path / "pipe"


async def test_full_pool_rejects_only_the_excess_task():
    async with open_pool() as pool:
        tasks = [pool.run_task(abs, number) for number in (-1, -2, -3)]
        first, second, third = await asyncio.gather(*tasks, return_exceptions=True)

    assert (first, second, third.code) == (1, 2, "worker_pool_exhausted")


async def test_timeout_frees_the_worker():
    async with open_pool(task_timeout_seconds=1) as pool:
        with pytest.raises(TimeoutError):
            await pool.run_task(signal.pause)

        assert await pool.run_task(abs, -1) == 1


async def test_cancellation_terminates_the_running_task(pipe_path):
    async with open_pool() as pool:
        process_id = await pool.run_task(os.getpid)
        task = asyncio.create_task(pool.run_task(pipe_path.read_text))
        with await asyncio.to_thread(pipe_path.open, "w"):
            task.cancel()
            await wait_for_exit(process_id)

        assert await pool.run_task(abs, -1) == 1


async def test_crashed_worker_fails_only_its_own_task(pipe_path):
    async with open_pool(worker_count=2) as pool:
        concurrent_task = asyncio.create_task(pool.run_task(pipe_path.read_text))
        with await asyncio.to_thread(pipe_path.open, "w") as pipe:
            with pytest.raises(ApiError, match="internal_error"):
                await pool.run_task(os._exit, 1)
            pipe.write("Math")

        assert (await concurrent_task, await pool.run_task(abs, -1)) == ("Math", 1)


async def test_crashed_worker_does_not_fail_a_queued_task():
    async with open_pool() as pool:
        tasks = [pool.run_task(os._exit, 1), pool.run_task(abs, -1)]
        error, result = await asyncio.gather(*tasks, return_exceptions=True)

    assert (error.code, result) == ("internal_error", 1)


async def test_worker_killed_while_idle_fails_no_task():
    async with open_pool() as pool:
        process_id = await pool.run_task(os.getpid)
        os.kill(process_id, signal.SIGKILL)
        await wait_for_exit(process_id)

        assert await pool.run_task(abs, -1) == 1


@pytest.mark.skipif(sys.platform != "linux", reason="the memory limit requires Linux")
async def test_task_above_the_memory_limit_gives_file_too_large():
    async with open_pool() as pool:
        with pytest.raises(ApiError, match="file_too_large"):
            await pool.run_task(bytes, 2_000_000_000)


async def test_exception_in_a_task_is_logged_without_its_message(capfd):
    async with open_pool() as pool:
        with pytest.raises(ApiError, match="internal_error"):
            await pool.run_task(int, "Oncology appointment")

    output = capfd.readouterr().err
    assert "Unexpected ValueError" in output
    assert "Oncology" not in output
