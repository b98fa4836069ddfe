"""Runs the production entry points as child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

BACKEND_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
SECRET_KEY = "secret-key-of-tests-and-benchmarks"
# Longer than a client keeps an idle connection, so that it never reuses a closing one.
KEEP_ALIVE_SECONDS = 75


@dataclass(frozen=True)
class ApiProcess:
    pid: int
    port: int
    log_file: Path

    @property
    def base_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @property
    def events_url(self) -> str:
        return f"ws://{LOOPBACK_HOST}:{self.port}/events"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {timeout_seconds} s")
        time.sleep(0.05)


@contextmanager
def run_module(
    arguments: list[str], environment: Mapping[str, str], log_file: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <arguments>` with its output in log_file, and terminate it on exit."""
    with (
        log_file.open("wb") as output,
        subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=BACKEND_DIRECTORY,
            env={**os.environ, **environment},
            stdout=output,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api_process(
    database_url: str, log_directory: Path, **environment: str
) -> Iterator[ApiProcess]:
    port = find_free_port()
    log_file = log_directory / f"api-{port}.log"
    required_settings = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "PUBLIC_BASE_URL": f"http://{LOOPBACK_HOST}:{port}",
    }
    arguments = [
        "uvicorn",
        "pawcours.main:app",
        f"--host={LOOPBACK_HOST}",
        f"--port={port}",
        f"--timeout-keep-alive={KEEP_ALIVE_SECONDS}",
    ]
    with run_module(arguments, required_settings | environment, log_file) as process:
        wait_until(lambda: process.poll() is not None or is_port_open(port))
        if process.poll() is not None:
            raise RuntimeError(f"API process exited during start-up:\n{log_file.read_text()}")
        yield ApiProcess(process.pid, port, log_file)
