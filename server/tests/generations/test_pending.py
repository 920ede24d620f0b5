from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.generations.client import get_remaining_count, post_generation
from tests.responses import get_error
from tests.subscriptions import subscribe_account
from threepot.extensions import db

GENERATION_ID = str(uuid4())


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime.now(UTC).replace(microsecond=0), tick=False)


@pytest.fixture
def expired_attempt(account, start_blocked_generation, time_machine):
    attempt = start_blocked_generation(account, id=GENERATION_ID, currency="JPY")
    time_machine.shift(90)
    return attempt


@pytest.mark.parametrize("second_id", [GENERATION_ID, str(uuid4())], ids=["same_id", "new_id"])
def test_request_during_pending_generation_returns_409(
    account, start_blocked_generation, second_id
):
    start_blocked_generation(account, id=GENERATION_ID)

    assert get_error(post_generation(account, id=second_id)) == (409, "generation_pending")


def test_pending_generation_does_not_block_other_user(
    account, other_account, start_blocked_generation
):
    start_blocked_generation(account)

    assert post_generation(other_account).status_code == 200


def test_no_connection_is_held_during_model_call(app, account, start_blocked_generation):
    start_blocked_generation(account)

    with app.app_context():
        assert db.engine.pool.checkedout() == 0


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(89, 409), (90, 200)])
def test_pending_generation_blocks_for_at_most_90_seconds(
    account, start_blocked_generation, time_machine, age_seconds, expected_status
):
    start_blocked_generation(account)
    time_machine.shift(age_seconds)

    assert post_generation(account).status_code == expected_status


def test_expired_attempt_is_not_charged(account, expired_attempt):
    post_generation(account)

    expired_attempt.complete_model_call()

    assert get_remaining_count(account) == 2


def test_expired_attempt_cannot_finish_new_attempt(
    account, expired_attempt, start_blocked_generation
):
    new_attempt = start_blocked_generation(account, id=GENERATION_ID, currency="ZAR")

    expired_response = expired_attempt.complete_model_call()

    assert get_error(expired_response) == (502, "generation_failed")
    assert new_attempt.complete_model_call().json["recipes"][0]["currency"] == "ZAR"


def test_expired_attempt_cannot_fail_new_attempt(
    account, expired_attempt, start_blocked_generation
):
    new_attempt = start_blocked_generation(account, id=GENERATION_ID)

    expired_attempt.fail_model_call()

    assert new_attempt.complete_model_call().status_code == 200


def test_id_that_succeeds_during_store_request_returns_stored_recipes(
    account, purchase_verifiers, start_blocked_generation, time_machine
):
    subscription = subscribe_account(account, purchase_verifiers, "home")
    time_machine.move_to(subscription.state.expires_at - timedelta(seconds=10))
    attempt = start_blocked_generation(account, id=GENERATION_ID)
    time_machine.shift(20)
    subscription.verifier.before_next_response = attempt.complete_model_call

    response = post_generation(account, id=GENERATION_ID)

    assert response.json["recipes"] == attempt.complete_model_call().json["recipes"]


def test_account_deletion_during_generation_returns_401(account, start_blocked_generation):
    attempt = start_blocked_generation(account)
    account.client.delete("/account")

    assert get_error(attempt.complete_model_call()) == (401, "account_deleted")
