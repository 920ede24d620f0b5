"""One deadline for all the model calls of a request."""

import time
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from typing import TypeVar

from threepot.ports.model_error import ModelError

# Leaves time to store and deliver the result within the app's 60 s timeout.
MODEL_TIMEOUT_SECONDS = 50

ResultT = TypeVar("ResultT")


def create_deadline() -> float:
    return time.monotonic() + MODEL_TIMEOUT_SECONDS


def run_model_calls(calls: Sequence[Callable[[], ResultT]], deadline: float) -> list[ResultT]:
    """Run `calls` concurrently and return their results in order.

    Raises at the first failure or at `deadline`, without waiting for the calls still running.
    """
    executor = ThreadPoolExecutor(max_workers=len(calls))
    futures = [executor.submit(call) for call in calls]
    executor.shutdown(wait=False)
    try:
        for future in as_completed(futures, timeout=deadline - time.monotonic()):
            future.result()
    except TimeoutError as error:
        raise ModelError(f"The model did not finish within {MODEL_TIMEOUT_SECONDS} s") from error
    return [future.result() for future in futures]


def run_model_call(call: Callable[[], ResultT], deadline: float) -> ResultT:
    return run_model_calls([call], deadline)[0]
