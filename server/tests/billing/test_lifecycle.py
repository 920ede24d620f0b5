from datetime import timedelta

import pytest

from tests.billing.client import get_entitlement, get_quota, use_generations
from tests.subscriptions import PERIOD_DURATION, set_period_used, subscribe_account
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus


@pytest.fixture
def subscription(account, purchase_verifiers):
    """A home plan with 50 generations remaining, on an account with 2 free ones remaining."""
    use_generations(account, 1)
    subscription = subscribe_account(account, purchase_verifiers, Plan.HOME)
    set_period_used(account, 10)
    return subscription


@pytest.fixture
def grace_period_subscription(subscription, clock):
    clock.shift(PERIOD_DURATION)
    subscription.update_state(
        status=SubscriptionStatus.GRACE_PERIOD,
        expires_at=subscription.state.expires_at + timedelta(days=3),
    )
    return subscription


def test_renewal_resets_count(account, subscription, clock):
    clock.shift(PERIOD_DURATION)
    subscription.start_period()

    assert get_quota(get_entitlement(account)) == ("home", 60)


def test_renewal_resets_count_only_once(account, subscription, clock):
    clock.shift(PERIOD_DURATION)
    subscription.start_period()
    use_generations(account, 1)

    assert get_quota(subscription.submit_as(account).json) == ("home", 59)


def test_app_store_upgrade_starts_new_period(account, subscription, clock):
    clock.shift(timedelta(days=10))
    subscription.start_period(plan=Plan.PRO, next_plan=Plan.PRO)

    assert get_quota(subscription.submit_as(account).json) == ("pro", 200)


def test_new_period_may_end_before_previous_period(account, subscription, clock):
    """Periods bought at 15:00 on 29 January and at 10:00 on 31 January both end on 28 February."""
    clock.shift(timedelta(days=2))
    earlier_expiry = subscription.state.expires_at - timedelta(hours=5)
    subscription.start_period(plan=Plan.PRO, expires_at=earlier_expiry)

    assert get_quota(subscription.submit_as(account).json) == ("pro", 200)


def test_deferred_downgrade_keeps_plan_until_renewal(account, purchase_verifiers):
    subscribe_account(account, purchase_verifiers, Plan.PRO).update_state(next_plan=Plan.HOME)
    set_period_used(account, 100)

    entitlement = get_entitlement(account)

    assert (*get_quota(entitlement), entitlement["nextPlan"]) == ("pro", 100, "home")


def test_deferred_downgrade_applies_on_renewal(account, purchase_verifiers, clock):
    subscription = subscribe_account(account, purchase_verifiers, Plan.PRO)
    set_period_used(account, 100)
    clock.shift(PERIOD_DURATION)
    subscription.start_period(plan=Plan.HOME, next_plan=Plan.HOME)

    assert get_quota(get_entitlement(account)) == ("home", 60)


def test_cancelled_subscription_keeps_plan_until_period_end(account, subscription, clock):
    subscription.update_state(next_plan=Plan.FREE)
    clock.shift(timedelta(minutes=1))

    entitlement = get_entitlement(account)

    assert (*get_quota(entitlement), entitlement["nextPlan"]) == ("home", 50, "free")


def test_grace_period_extends_access_without_reset(account, grace_period_subscription):
    assert get_quota(get_entitlement(account)) == ("home", 50)


def test_payment_after_grace_period_resets_count(account, grace_period_subscription):
    use_generations(account, 1)
    grace_period_subscription.start_period()

    assert get_quota(get_entitlement(account)) == ("home", 60)


@pytest.mark.parametrize("status", ["on_hold", "paused", "expired"])
def test_lapsed_subscriber_returns_to_remaining_free_count(account, subscription, clock, status):
    clock.shift(PERIOD_DURATION)
    subscription.update_state(status=SubscriptionStatus(status))

    assert get_quota(get_entitlement(account)) == ("free", 2)


def test_refund_ends_access_within_period(account, subscription):
    subscription.update_state(status=SubscriptionStatus.EXPIRED)

    assert get_quota(get_entitlement(account)) == ("free", 2)


def test_reversed_refund_restores_previous_count(account, subscription):
    subscription.update_state(status=SubscriptionStatus.EXPIRED)
    get_entitlement(account)
    subscription.update_state(status=SubscriptionStatus.ACTIVE)

    assert get_quota(get_entitlement(account)) == ("home", 50)


def test_resubscription_long_after_expiry_starts_new_period(account, subscription, clock):
    clock.shift(timedelta(days=120))
    subscription.update_state(status=SubscriptionStatus.EXPIRED)
    get_entitlement(account)
    subscription.start_period()

    assert get_quota(subscription.submit_as(account).json) == ("home", 60)


@pytest.mark.parametrize(
    ("status", "expected_fields"),
    [
        (SubscriptionStatus.ACTIVE, ("app_store", False)),
        (SubscriptionStatus.GRACE_PERIOD, ("app_store", True)),
        (SubscriptionStatus.ON_HOLD, ("app_store", True)),
        (SubscriptionStatus.PAUSED, ("app_store", False)),
        (SubscriptionStatus.EXPIRED, (None, False)),
    ],
)
def test_status_sets_billing_fields(account, subscription, status, expected_fields):
    subscription.update_state(status=status)

    entitlement = get_entitlement(account)

    assert (entitlement["store"], entitlement["hasPaymentProblem"]) == expected_fields
