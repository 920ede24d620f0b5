from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from tests.generations.client import WAIT_TIMEOUT_SECONDS, post_generation, raise_model_error


class BlockedGeneration:
    """A request that waits inside its first model call until the test ends that call."""

    def __init__(self, executor, recipe_generator, account, fields):
        self.is_blocked, self.is_released = Event(), Event()
        self.should_fail = False
        original_hook, recipe_generator.on_select = recipe_generator.on_select, self.block_call
        self.future = executor.submit(post_generation, account, **fields)
        assert self.is_blocked.wait(WAIT_TIMEOUT_SECONDS)
        recipe_generator.on_select = original_hook

    def block_call(self):
        self.is_blocked.set()
        self.is_released.wait(WAIT_TIMEOUT_SECONDS)
        if self.should_fail:
            raise_model_error()

    def complete_model_call(self):
        self.is_released.set()
        return self.future.result(WAIT_TIMEOUT_SECONDS)

    def fail_model_call(self):
        self.should_fail = True
        return self.complete_model_call()


@pytest.fixture
def start_blocked_generation(app, recipe_generator):
    generations = []

    def start_generation(account, **fields):
        generations.append(BlockedGeneration(executor, recipe_generator, account, fields))
        return generations[-1]

    with ThreadPoolExecutor() as executor:
        yield start_generation
        for generation in generations:
            generation.complete_model_call()
