"""Generation requests, and ways to observe or interrupt one."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.responses import get_error
from tests.sync.client import pull_page, push_changes
from tests.sync.records import create_cook_event, create_skipped_dish
from threepot.ports.model_error import ModelError

# Reached only when a test fails.
WAIT_TIMEOUT_SECONDS = 30


def post_generation(account, **fields):
    body = {
        "id": str(uuid4()),
        "pantry": [{"name": "chicken"}, {"name": "onion"}, {"name": "rice"}],
        "country": "ZA",
        "currency": "ZAR",
        "language": "en",
        **fields,
    }
    return account.client.post("/generations", json=body)


def generate_recipes(account, **fields):
    response = post_generation(account, **fields)
    assert response.status_code == 200, response.text
    return response.json["recipes"]


def get_remaining_count(account):
    return pull_page(account)["entitlement"]["remainingCount"]


def assert_failed_without_charge(response, account):
    assert get_error(response) == (502, "generation_failed")
    assert get_remaining_count(account) == 3


def skip_dish(account, dish_key):
    push_changes(account, skippedDishes=[create_skipped_dish(dishKey=dish_key)])


def cook_recipe(account, recipe, age_days=0, **fields):
    cooked_at = (datetime.now(UTC) - timedelta(days=age_days)).isoformat()
    event = create_cook_event(recipe["id"], dishKey=recipe["dishKey"], cookedAt=cooked_at, **fields)
    push_changes(account, cookEvents=[event])


def raise_model_error(*_arguments):
    raise ModelError("The model server returned HTTP 500")
