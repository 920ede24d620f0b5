from threading import Event, Semaphore

from flask import Flask, request

from dev.deployment.processes import TIMEOUT_SECONDS
from threepot.schemas.recipes import Slot


class ModelGate:
    """Blocks the recipe calls to `model_app` while closed, which keeps generations in flight."""

    def __init__(self, model_app: Flask) -> None:
        self._is_open = Event()
        self._is_open.set()
        self._blocked_calls = Semaphore(0)
        model_app.before_request(self._block_recipe_call)

    def open(self) -> None:
        self._is_open.set()

    def close(self) -> None:
        self._is_open.clear()

    def wait_for_generations(self, generation_count: int) -> None:
        """Return once all the recipe calls of `generation_count` more generations are blocked."""
        for index in range(generation_count * len(Slot)):
            if not self._blocked_calls.acquire(timeout=TIMEOUT_SECONDS):
                raise TimeoutError(f"{index} calls arrived for {generation_count} generations")

    def _block_recipe_call(self) -> None:
        schema_name = request.get_json()["response_format"]["json_schema"]["name"]
        if schema_name == "recipe" and not self._is_open.is_set():
            self._blocked_calls.release()
            self._is_open.wait(TIMEOUT_SECONDS)
