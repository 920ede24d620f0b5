"""Child processes whose output goes to a log file."""

import os
import re
import signal
import subprocess
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

SERVER_DIRECTORY = Path(__file__).parents[2]
# What a process needs to find programs and reach PostgreSQL, and none of the server's settings.
INHERITED_VARIABLE_PATTERN = re.compile("PATH|HOME|PG.*")
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], bool], get_details: Callable[[], str]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after {TIMEOUT_SECONDS} s: {get_details()}")
        time.sleep(POLL_INTERVAL_SECONDS)


@dataclass(frozen=True)
class Process:
    popen: subprocess.Popen[bytes]
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()

    def wait_for_log(self, pattern: str, match_count: int = 1) -> list[str]:
        """Return the matches of `pattern` once the log has at least `match_count`."""
        wait_until(lambda: len(re.findall(pattern, self.read_log())) >= match_count, self.read_log)
        return re.findall(pattern, self.read_log())

    def wait_for_exit(self) -> int:
        return self.popen.wait(TIMEOUT_SECONDS)


@contextmanager
def run_process(command: list[str], environment: dict[str, str]) -> Iterator[Process]:
    """Run `command` in an empty directory, away from `.env`, and kill it with its children."""
    inherited_environment = {
        name: value
        for name, value in os.environ.items()
        if INHERITED_VARIABLE_PATTERN.fullmatch(name)
    }
    with (
        TemporaryDirectory() as directory,
        Path(directory, "output.log").open("w") as log_file,
        subprocess.Popen(
            command,
            cwd=directory,
            env={**inherited_environment, "PYTHONPATH": str(SERVER_DIRECTORY), **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
            process_group=0,
        ) as popen,
    ):
        try:
            yield Process(popen, Path(log_file.name))
        finally:
            with suppress(ProcessLookupError):
                os.killpg(popen.pid, signal.SIGKILL)
