"""Redis, SMTP, gunicorn and Celery processes that one test owns."""

import email
import email.policy
import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from email.message import EmailMessage

import requests
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, "The condition was not met before the timeout"
        time.sleep(0.02)


def reserve_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


class RedisServer:
    def __init__(self) -> None:
        self.port = reserve_port()
        self.url = f"redis://{HOST}:{self.port}/0"
        self.start()

    def start(self) -> None:
        command = ["redis-server", "--bind", HOST, "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(lambda: is_listening(self.port))

    def stop(self) -> None:
        self.process.kill()
        self.process.wait()


class SmtpServer:
    """Answers each message with the next of `refusals`, and stores it when none is left."""

    def __init__(self) -> None:
        self.port = reserve_port()
        self.messages: list[EmailMessage] = []
        self.refusals: list[str] = []
        self.controller: Controller | None = None
        self.start()

    def start(self) -> None:
        self.controller = Controller(self, hostname=HOST, port=self.port, ready_timeout=30)
        self.controller.start()

    def stop(self) -> None:
        if self.controller:
            self.controller.stop()
        self.controller = None

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        if self.refusals:
            return self.refusals.pop(0)
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def run_module(arguments: list[str], environment: Mapping[str, str]) -> Iterator[None]:
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, env={**os.environ, **environment}) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(environment: Mapping[str, str]) -> Iterator[str]:
    port = reserve_port()
    options = [
        f"--bind={HOST}:{port}",
        "--threads=10",
        "--graceful-timeout=1",
        "--no-control-socket",
    ]
    with run_module(["gunicorn", *options, "sekimap.wsgi:app"], environment):
        wait_until(lambda: is_listening(port))
        url = f"http://{HOST}:{port}"
        # The port accepts connections before a worker has loaded the app.
        requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield url
