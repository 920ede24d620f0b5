"""When a generation asks the store, and what a user gets while the store is unreachable."""

from datetime import timedelta

import pytest

from tests.billing.client import get_entitlement, get_quota, use_generations
from tests.generations.client import post_generation
from tests.responses import get_error
from tests.subscriptions import PERIOD_DURATION, set_period_used, subscribe_account
from threepot.errors import ApiError
from threepot.models.generations import GenerationRow
from threepot.ports.purchase_verifier import InvalidPurchaseError, StoreError, SubscriptionGoneError
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus
from threepot.services.entitlement import reserve_quota
from threepot.services.revisions import lock_user


@pytest.fixture
def save_lapse(account, subscription, clock):
    def save(status, days_after_period_end):
        clock.shift(PERIOD_DURATION + timedelta(days=days_after_period_end))
        subscription.update_state(status=status)
        get_entitlement(account)

    return save


def generate_and_get_quota(account):
    return get_quota(post_generation(account).json["entitlement"])


@pytest.mark.parametrize("period_used", [0, 60])
def test_generation_within_period_makes_no_store_request(account, subscription, period_used):
    set_period_used(account, period_used)
    subscription.verifier.request_count = 0

    post_generation(account)

    assert subscription.verifier.request_count == 0


def test_generation_long_after_expiry_makes_no_store_request(account, subscription, save_lapse):
    save_lapse(SubscriptionStatus.EXPIRED, days_after_period_end=3)
    subscription.verifier.request_count = 0

    post_generation(account)

    assert subscription.verifier.request_count == 0


def test_generation_after_period_end_fetches_renewal(account, subscription, clock):
    set_period_used(account, 60)
    clock.shift(PERIOD_DURATION)
    subscription.start_period()

    assert generate_and_get_quota(account) == ("home", 59)


def test_generation_on_hold_fetches_recovery(account, subscription, save_lapse):
    save_lapse(SubscriptionStatus.ON_HOLD, days_after_period_end=20)
    subscription.start_period()

    assert generate_and_get_quota(account) == ("home", 59)


@pytest.mark.parametrize("period_used", [10, 60])
def test_outage_within_period_returns_stored_entitlement(account, subscription, period_used):
    set_period_used(account, period_used)
    subscription.fail_requests(StoreError("Timeout"))

    assert get_quota(get_entitlement(account)) == ("home", 60 - period_used)


@pytest.mark.parametrize("error_class", [StoreError, InvalidPurchaseError])
def test_unverified_renewal_does_not_charge_free_quota(account, subscription, clock, error_class):
    clock.shift(PERIOD_DURATION)
    subscription.fail_requests(error_class("Rejected"))

    assert get_error(post_generation(account)) == (503, "store_unavailable")


def test_unverified_renewal_is_not_reported_as_free_plan(account, subscription, clock):
    clock.shift(PERIOD_DURATION)
    subscription.fail_requests(StoreError("Timeout"))

    assert get_error(account.client.get("/entitlement")) == (503, "store_unavailable")


def test_period_end_between_refresh_and_reservation_does_not_charge_free_quota(
    app, account, subscription, clock
):
    clock.shift(PERIOD_DURATION)

    with app.app_context(), pytest.raises(ApiError, match="not answered since periodEnd"):
        reserve_quota(lock_user(account.id), GenerationRow())


def test_outage_after_cancelled_period_allows_free_generation(account, subscription, clock):
    subscription.update_state(next_plan=Plan.FREE)
    get_entitlement(account)
    clock.shift(PERIOD_DURATION)
    subscription.fail_requests(StoreError("Timeout"))

    assert generate_and_get_quota(account) == ("free", 2)


def test_outage_on_hold_allows_free_generation(account, subscription, save_lapse):
    save_lapse(SubscriptionStatus.ON_HOLD, days_after_period_end=1)
    subscription.fail_requests(StoreError("Timeout"))

    assert generate_and_get_quota(account) == ("free", 2)


def test_outage_does_not_block_other_paid_subscription(
    account, purchase_verifiers, subscription, clock
):
    clock.shift(PERIOD_DURATION)
    subscription.fail_requests(StoreError("Timeout"))
    subscribe_account(account, purchase_verifiers, Plan.PRO)

    assert generate_and_get_quota(account) == ("pro", 199)


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (SubscriptionStatus.ON_HOLD, (503, "store_unavailable")),
        (SubscriptionStatus.EXPIRED, (402, "quota_exhausted")),
    ],
)
def test_outage_at_zero_returns_503_only_if_subscription_can_recover(
    account, subscription, save_lapse, status, expected_error
):
    save_lapse(status, days_after_period_end=20)
    use_generations(account, 3)
    subscription.fail_requests(StoreError("Timeout"))

    assert get_error(post_generation(account)) == expected_error


@pytest.mark.parametrize(
    ("error_class", "days_since_last_answer"), [(SubscriptionGoneError, 30), (StoreError, 91)]
)
def test_subscription_that_store_no_longer_reports_expires(
    account, subscription, clock, error_class, days_since_last_answer
):
    clock.shift(timedelta(days=days_since_last_answer))
    subscription.fail_requests(error_class("Not found"))

    assert generate_and_get_quota(account) == ("free", 2)
