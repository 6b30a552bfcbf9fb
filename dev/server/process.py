"""Runs a server as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

REPOSITORY_ROOT = Path(__file__).parents[2]
LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until_listening(server: ServerProcess) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while server.process.poll() is None and time.monotonic() < deadline:
        with suppress(ConnectionRefusedError):
            socket.create_connection((LOOPBACK_HOST, server.port)).close()
            return
        time.sleep(0.05)
    raise RuntimeError(f"{server.process.args!r} did not listen on port {server.port}")


def build_environment(overrides: Mapping[str, str]) -> dict[str, str]:
    """Return the child's environment, with the daypearl and dev packages importable."""
    python_path = os.pathsep.join([str(REPOSITORY_ROOT / "server"), str(REPOSITORY_ROOT)])
    return {**os.environ, "PYTHONPATH": python_path, **overrides}


@contextmanager
def run_server(
    module_arguments: Sequence[str],
    environment: Mapping[str, str],
    output: IO[bytes] | None = None,
) -> Iterator[ServerProcess]:
    """Run `python -m <module_arguments> --port <free port>` until the block exits."""
    port = find_free_port()
    command = [sys.executable, "-m", *module_arguments, "--port", str(port)]
    with subprocess.Popen(
        command, env=build_environment(environment), stdout=output, stderr=output
    ) as process:
        try:
            server = ServerProcess(process, port)
            wait_until_listening(server)
            yield server
        finally:
            process.terminate()
