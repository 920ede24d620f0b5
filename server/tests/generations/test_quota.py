from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.accounts import create_account
from tests.generations.client import (
    assert_failed_without_charge,
    generate_recipes,
    get_remaining_count,
    post_generation,
    raise_model_error,
)
from tests.responses import get_error
from tests.subscriptions import subscribe_account

GENERATION_ID = str(uuid4())


@pytest.fixture
def account_with_one_left(app):
    return create_account(app, "last@example.com", free_used=2)


def fail_generations(account, recipe_generator, failure_count, **fields):
    original_hook, recipe_generator.on_select = recipe_generator.on_select, raise_model_error
    for _ in range(failure_count):
        assert post_generation(account, **fields).status_code == 502
    recipe_generator.on_select = original_hook


def test_first_generation_leaves_two(account):
    assert post_generation(account).json["entitlement"]["remainingCount"] == 2


def test_paid_generation_decrements_period_quota(account, purchase_verifiers):
    subscribe_account(account, purchase_verifiers, "home")

    assert post_generation(account).json["entitlement"]["remainingCount"] == 59


def test_exhausted_quota_returns_402_without_model_call(app, recipe_generator):
    account = create_account(app, "exhausted@example.com", free_used=3)

    response = post_generation(account)

    assert get_error(response) == (402, "quota_exhausted")
    assert recipe_generator.selection_contexts == []


@pytest.mark.parametrize("hook_name", ["on_select", "on_generate"])
def test_model_error_consumes_nothing(account, recipe_generator, hook_name):
    setattr(recipe_generator, hook_name, raise_model_error)

    assert_failed_without_charge(post_generation(account), account)


def test_twenty_concurrent_requests_with_one_left_yield_one_success(account_with_one_left):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(post_generation, [account_with_one_left] * 20))

    status_counts = Counter(response.status_code for response in responses)
    assert (status_counts[200], status_counts[402] + status_counts[409]) == (1, 19)


def test_concurrent_requests_with_same_id_count_once(account):
    with ThreadPoolExecutor(10) as executor:
        list(executor.map(lambda _: post_generation(account, id=GENERATION_ID), range(10)))

    assert get_remaining_count(account) == 2


def test_repeated_id_counts_once(account):
    generate_recipes(account, id=GENERATION_ID)

    generate_recipes(account, id=GENERATION_ID)

    assert get_remaining_count(account) == 2


def test_repeated_id_returns_same_response_at_zero_remaining(account_with_one_left):
    first_response = post_generation(account_with_one_left, id=GENERATION_ID)

    response = post_generation(account_with_one_left, id=GENERATION_ID, language="zu")

    assert (response.status_code, response.json) == (200, first_response.json)


def test_repeated_id_sends_no_store_request(account, purchase_verifiers):
    verifier = subscribe_account(account, purchase_verifiers, "home").verifier
    generate_recipes(account, id=GENERATION_ID)
    verifier.request_count = 0

    with time_machine.travel(timedelta(days=31)):
        generate_recipes(account, id=GENERATION_ID)

    assert verifier.request_count == 0


def test_same_id_of_other_user_is_separate_generation(account, other_account):
    generate_recipes(other_account, id=GENERATION_ID, currency="JPY")

    recipes = generate_recipes(account, id=GENERATION_ID, currency="ZAR")

    assert [recipe["currency"] for recipe in recipes] == ["ZAR"] * 3


def test_failed_id_runs_again(account, recipe_generator):
    fail_generations(account, recipe_generator, 1, id=GENERATION_ID)

    assert post_generation(account, id=GENERATION_ID).status_code == 200


@pytest.mark.parametrize(
    ("failure_count", "expected"),
    [(19, (200, None)), (20, (429, "failed_generation_limit_reached"))],
)
def test_daily_failure_limit_counts_each_attempt(
    account, recipe_generator, failure_count, expected
):
    fail_generations(account, recipe_generator, failure_count, id=GENERATION_ID)

    assert get_error(post_generation(account)) == expected


def test_daily_failure_limit_resets_after_24_hours(account, recipe_generator):
    fail_generations(account, recipe_generator, 20)

    with time_machine.travel(timedelta(hours=24)):
        assert post_generation(account).status_code == 200
