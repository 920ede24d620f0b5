import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from datetime import timedelta
from functools import partial

import pytest

from dev.query_log import observe_queries
from tests.accounts import DELETED_ACCOUNT_ID, create_account
from tests.billing.client import get_entitlement, get_quota, get_stored_entitlement, run_refresh_job
from tests.generations.client import post_generation
from tests.responses import get_error
from tests.subscriptions import (
    PERIOD_DURATION,
    FakeSubscription,
    set_period_used,
    subscribe_account,
)
from threepot.extensions import db
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus

WRITE_DELAY_SECONDS = 0.05


def run_in_threads(*actions):
    """Run `actions` concurrently, outside the caller's request context."""
    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(lambda action: action(), actions))


def run_with_slow_writes(actions):
    """Make the transactions of `actions` overlap, unless a lock serializes them."""

    def delay_write(statement):
        if statement.startswith(("INSERT", "UPDATE")):
            time.sleep(WRITE_DELAY_SECONDS)

    with observe_queries(delay_write):
        return run_in_threads(*actions)


def test_renewal_during_generation_keeps_full_new_period(
    account, subscription, recipe_generator, clock
):
    set_period_used(account, 59)
    clock.shift(PERIOD_DURATION - timedelta(seconds=1))

    def renew_subscription():
        clock.shift(timedelta(seconds=1))
        subscription.start_period()
        get_entitlement(account)

    recipe_generator.on_select = partial(run_in_threads, renew_subscription)

    assert get_quota(post_generation(account).json["entitlement"]) == ("home", 60)


def test_refresh_during_generation_keeps_charge(account, subscription, recipe_generator):
    recipe_generator.on_select = partial(run_in_threads, partial(get_entitlement, account))

    assert get_quota(post_generation(account).json["entitlement"]) == ("home", 59)


def test_purchase_during_free_generation_keeps_full_period(
    account, purchase_verifiers, recipe_generator
):
    buy_plan = partial(subscribe_account, account, purchase_verifiers, Plan.HOME)
    recipe_generator.on_select = partial(run_in_threads, buy_plan)

    assert get_quota(post_generation(account).json["entitlement"]) == ("home", 60)


def test_expiry_during_generation_keeps_free_quota(account, subscription, recipe_generator):
    subscription.update_state(status=SubscriptionStatus.EXPIRED)
    recipe_generator.on_select = partial(run_in_threads, partial(get_entitlement, account))

    assert get_quota(post_generation(account).json["entitlement"]) == ("free", 3)


def test_slow_response_does_not_overwrite_later_refund(account, subscription, clock):
    def save_refund():
        clock.shift(timedelta(seconds=1))
        subscription.update_state(status=SubscriptionStatus.EXPIRED)
        get_entitlement(account)

    subscription.verifier.before_next_response = partial(run_in_threads, save_refund)

    assert get_entitlement(account)["plan"] == "free"


def test_state_of_earlier_period_does_not_overwrite_upgrade(account, subscription, clock):
    earlier_state = subscription.state
    clock.shift(timedelta(days=1))
    subscription.start_period(plan=Plan.PRO)
    subscription.submit_as(account)
    set_period_used(account, 10)
    subscription.update_state(**asdict(earlier_state))

    assert get_quota(get_entitlement(account)) == ("pro", 190)


def test_concurrent_submissions_save_purchase_once(account, purchase_verifiers):
    purchase = FakeSubscription(purchase_verifiers, account.id, Plan.HOME)

    responses = run_with_slow_writes([partial(purchase.submit_as, account)] * 8)

    assert {response.json["revision"] for response in responses} == {1}


def test_concurrent_restores_give_subscription_one_owner(app, purchase_verifiers):
    purchase = FakeSubscription(purchase_verifiers, DELETED_ACCOUNT_ID, Plan.HOME)
    accounts = [create_account(app, f"cook{index}@example.com") for index in range(8)]

    responses = run_with_slow_writes([partial(purchase.submit_as, account) for account in accounts])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_concurrent_moves_in_opposite_directions_each_take_revision(
    account, other_account, purchase_verifiers
):
    submissions = []
    for owner, buyer in [(account, other_account), (other_account, account)] * 4:
        subscription = subscribe_account(owner, purchase_verifiers, Plan.HOME)
        subscription.start_period(account_token=buyer.id)
        submissions.append(partial(subscription.submit_as, buyer))
    expected_revision = get_stored_entitlement(account)["revision"] + len(submissions)

    run_with_slow_writes(submissions)

    assert get_stored_entitlement(account)["revision"] == expected_revision


def test_account_deletion_during_store_request_returns_401(account, subscription):
    delete_account = partial(account.client.delete, "/account")
    subscription.verifier.before_next_response = partial(run_in_threads, delete_account)

    assert get_error(subscription.submit_as(account)) == (401, "account_deleted")


@pytest.mark.parametrize("caller", ["purchase", "entitlement", "generation", "job"])
def test_store_request_holds_no_database_connection(app, account, subscription, clock, caller):
    actions = {
        "purchase": partial(subscription.submit_as, account),
        "entitlement": partial(get_entitlement, account),
        "generation": partial(post_generation, account),
        "job": partial(run_refresh_job, app),
    }
    connection_counts = []

    def record_connection_count():
        connection_counts.append(db.engine.pool.checkedout())

    subscription.verifier.before_next_response = record_connection_count
    clock.shift(PERIOD_DURATION)

    actions[caller]()

    assert connection_counts == [0]
