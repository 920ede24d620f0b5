from threading import Barrier, Event

import pytest

from tests.fakes.recipe_generator import build_selection
from tests.generations.client import (
    WAIT_TIMEOUT_SECONDS,
    assert_failed_without_charge,
    post_generation,
    raise_model_error,
)
from threepot.services import deadlines


class BlockingCall:
    def __init__(self):
        self.is_released = Event()
        self.has_returned = False

    def __call__(self, *_arguments):
        self.is_released.wait(WAIT_TIMEOUT_SECONDS)
        self.has_returned = True


@pytest.fixture
def blocking_call():
    call = BlockingCall()
    yield call
    call.is_released.set()


def test_three_recipes_are_generated_concurrently(account, recipe_generator):
    barrier = Barrier(3, timeout=WAIT_TIMEOUT_SECONDS)
    recipe_generator.on_generate = lambda slot: barrier.wait()

    assert post_generation(account).status_code == 200


def test_all_model_calls_share_one_deadline(account, recipe_generator):
    recipe_generator.selections.insert(0, build_selection(quickest=("Roast Chicken", 90)))

    post_generation(account)

    assert recipe_generator.deadlines == [recipe_generator.deadlines[0]] * 5


@pytest.mark.parametrize("hook_name", ["on_select", "on_generate"])
def test_model_call_that_never_returns_fails_at_deadline(
    account, recipe_generator, blocking_call, monkeypatch, hook_name
):
    monkeypatch.setattr(deadlines, "MODEL_TIMEOUT_SECONDS", 0.2)
    setattr(recipe_generator, hook_name, blocking_call)

    assert_failed_without_charge(post_generation(account), account)


def test_failed_recipe_does_not_wait_for_other_recipes(account, recipe_generator, blocking_call):
    calls = {"quickest": blocking_call, "filling": blocking_call, "surprise": raise_model_error}
    recipe_generator.on_generate = lambda slot: calls[slot]()

    response = post_generation(account)

    assert (response.status_code, blocking_call.has_returned) == (502, False)
