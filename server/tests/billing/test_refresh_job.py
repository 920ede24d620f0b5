import operator
from datetime import timedelta

import pytest

from tests.billing.client import get_entitlement, get_quota, get_stored_entitlement, run_refresh_job
from tests.subscriptions import PERIOD_DURATION, set_period_used, subscribe_account
from threepot.extensions import socketio
from threepot.ports.purchase_verifier import StoreError
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus

JOB_INTERVAL = timedelta(minutes=15)


def test_job_saves_renewal_at_period_end(app, account, subscription, clock):
    set_period_used(account, 60)
    clock.shift(PERIOD_DURATION - JOB_INTERVAL)
    get_entitlement(account)
    clock.shift(JOB_INTERVAL)
    subscription.start_period()

    run_refresh_job(app)

    assert get_quota(get_stored_entitlement(account)) == ("home", 60)


def test_job_saves_refund_within_one_day(app, account, subscription, clock):
    subscription.update_state(status=SubscriptionStatus.EXPIRED)
    clock.shift(timedelta(days=1))

    run_refresh_job(app)

    assert get_stored_entitlement(account)["plan"] == "free"


@pytest.mark.parametrize("status", ["on_hold", "paused", "expired"])
def test_job_saves_recovery_within_one_day(app, account, subscription, clock, status):
    clock.shift(PERIOD_DURATION)
    subscription.update_state(status=SubscriptionStatus(status))
    get_entitlement(account)
    subscription.start_period()
    clock.shift(timedelta(days=1))

    run_refresh_job(app)

    assert get_stored_entitlement(account)["plan"] == "home"


def test_job_checks_paid_subscription_once_per_day(app, subscription, clock):
    subscription.verifier.request_count = 0

    for _ in range(timedelta(days=2) // JOB_INTERVAL):
        clock.shift(JOB_INTERVAL)
        run_refresh_job(app)

    assert subscription.verifier.request_count == 2


def test_job_stops_checking_three_days_after_expiry(app, subscription, clock):
    clock.shift(PERIOD_DURATION)
    subscription.update_state(status=SubscriptionStatus.EXPIRED)
    subscription.verifier.request_count = 0

    for _ in range(10):
        clock.shift(timedelta(days=1))
        run_refresh_job(app)

    assert subscription.verifier.request_count == 3


def test_job_retries_failed_request_on_next_run(app, account, subscription, clock):
    clock.shift(PERIOD_DURATION)
    subscription.fail_requests(StoreError("Timeout"))
    run_refresh_job(app)
    subscription.start_period()

    run_refresh_job(app)

    assert get_stored_entitlement(account)["plan"] == "home"


@pytest.mark.parametrize("error_class", [StoreError, RuntimeError])
def test_failing_subscription_does_not_stop_later_ones(
    app, other_account, purchase_verifiers, subscription, clock, error_class
):
    subscription.fail_requests(error_class("Failure"))
    clock.shift(JOB_INTERVAL)
    later_subscription = subscribe_account(other_account, purchase_verifiers, Plan.PRO)
    clock.shift(PERIOD_DURATION)
    later_subscription.start_period()

    run_refresh_job(app)

    assert get_stored_entitlement(other_account)["plan"] == "pro"


@pytest.mark.parametrize(("next_plan", "expected_revisions"), [(Plan.FREE, [2]), (Plan.HOME, [])])
def test_job_notifies_devices_only_of_change(
    app, account, purchase_verifiers, clock, monkeypatch, next_plan, expected_revisions
):
    monkeypatch.setattr(socketio, "start_background_task", operator.call)
    subscribe_account(account, purchase_verifiers, Plan.HOME).update_state(next_plan=next_plan)
    socket = socketio.test_client(app, auth={"token": account.token})
    clock.shift(timedelta(days=1))

    run_refresh_job(app)

    assert [event["args"][0]["revision"] for event in socket.get_received()] == expected_revisions
