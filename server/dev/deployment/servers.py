"""A private Redis and Gunicorn, and the settings that connect the processes."""

import socket
import sys
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass

from dev.deployment.processes import SERVER_DIRECTORY, Process, run_process
from dev.loopback_server import LOOPBACK_HOST
from threepot.settings import Settings

WORKER_COUNT = 2
WORKER_READY_PATTERN = r"Worker ready \(pid: (\d+)\)"
GUNICORN_ARGUMENTS = [
    "gunicorn",
    f"--config={SERVER_DIRECTORY / 'gunicorn.conf.py'}",
    f"--bind={LOOPBACK_HOST}:0",
    f"--workers={WORKER_COUNT}",
    "wsgi:app",
]
CELERY_ARGUMENTS = ["celery", "--app=worker", "worker", "--loglevel=INFO", "--concurrency=1"]


@dataclass(frozen=True)
class Server:
    process: Process
    url: str


def create_environment(settings: Settings, redis_url: str, model_url: str) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "REDIS_URL": redis_url,
        "AI_BASE_URL": model_url,
        "AI_API_KEY": "simulated-api-key",
        "AI_RECIPE_MODEL": "simulated",
        "AI_VISION_MODEL": "simulated",
        # A caller that sends mail replaces the host and port with those of its own server.
        "SMTP_HOST": "unused.invalid",
        "SMTP_PORT": "25",
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "hello@example.com",
    }


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def run_module(
    arguments: list[str], environment: dict[str, str]
) -> AbstractContextManager[Process]:
    return run_process([sys.executable, "-m", *arguments], environment)


@contextmanager
def run_redis() -> Iterator[Server]:
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    with run_process(command, {}) as process:
        process.wait_for_log("Ready to accept connections")
        yield Server(process, f"redis://{LOOPBACK_HOST}:{port}")


@contextmanager
def run_gunicorn(environment: dict[str, str]) -> Iterator[Server]:
    with run_module(GUNICORN_ARGUMENTS, environment) as process:
        [url] = process.wait_for_log(r"Listening at: (\S+) ")
        process.wait_for_log(WORKER_READY_PATTERN, WORKER_COUNT)
        yield Server(process, url)
