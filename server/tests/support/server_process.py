"""Runs the server under Uvicorn, in its own process group, on an ephemeral loopback port."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

import httpx2

from tests.support.api import WAIT_TIMEOUT_SECONDS
from tests.support.loopback_server import LOOPBACK_HOST

SERVER_DIRECTORY = Path(__file__).parents[2]
POLL_INTERVAL_SECONDS = 0.02


@dataclass
class ServerProcess:
    process: subprocess.Popen
    port: int
    output_file: IO[str]

    @property
    def url(self):
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def create_client(self):
        return httpx2.Client(base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)

    def is_listening(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"server exited during startup:\n{self.read_output()}")
        with socket.socket() as probe_socket:
            return probe_socket.connect_ex((LOOPBACK_HOST, self.port)) == 0

    def send_interrupt(self):
        """Send SIGINT to the server and its workers, as Ctrl-C does, and wait for the exit."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGINT)
        self.process.wait(WAIT_TIMEOUT_SECONDS)

    def read_output(self):
        self.output_file.seek(0)
        return self.output_file.read()


@contextmanager
def run_server_process(**setting_values):
    with socket.create_server((LOOPBACK_HOST, 0)) as port_socket:
        port = port_socket.getsockname()[1]
    setting_values = {"rate_limit_per_minute": 0, **setting_values}
    variables = {name.upper(): str(value) for name, value in setting_values.items()}

    with TemporaryFile("a+") as output_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "--factory", "app.main:create_app", f"--port={port}"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **variables},
            stdout=output_file,
            stderr=output_file,
            start_new_session=True,
        )
        server = ServerProcess(process, port, output_file)
        try:
            wait_until(server.is_listening)
            yield server
        finally:
            if process.poll() is None:
                server.send_interrupt()


def wait_until(check_condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not check_condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_process_running(process_id):
    try:
        os.kill(process_id, 0)
    except ProcessLookupError:
        return False
    return True
