import pytest

from dev.query_log import record_queries
from tests.billing.client import get_entitlement, get_quota, get_stored_entitlement, use_generations
from tests.generations.client import post_generation
from tests.responses import get_error
from tests.subscriptions import FakeSubscription, set_period_used, subscribe_account
from threepot.schemas.entitlement import Plan, Store
from threepot.schemas.subscriptions import SubscriptionStatus


def test_new_account_has_three_free_generations(account):
    assert get_entitlement(account) == {
        "plan": "free",
        "remainingCount": 3,
        "periodLimit": 3,
        "periodEnd": None,
        "nextPlan": "free",
        "store": None,
        "hasPaymentProblem": False,
        "revision": 0,
    }


def test_fourth_free_generation_returns_402(account):
    use_generations(account, 3)

    assert get_error(post_generation(account)) == (402, "quota_exhausted")


@pytest.mark.parametrize(("plan", "period_limit"), [(Plan.HOME, 60), (Plan.PRO, 200)])
def test_generation_over_period_limit_returns_402(account, purchase_verifiers, plan, period_limit):
    subscribe_account(account, purchase_verifiers, plan)
    use_generations(account, period_limit)

    assert get_error(post_generation(account)) == (402, "quota_exhausted")


def test_paid_generation_does_not_use_free_quota(account, subscription):
    use_generations(account, 2)
    subscription.update_state(status=SubscriptionStatus.EXPIRED)

    assert get_quota(get_entitlement(account)) == ("free", 3)


def test_larger_plan_of_two_subscriptions_is_charged_first(
    account, purchase_verifiers, subscription
):
    FakeSubscription(purchase_verifiers, account.id, Plan.PRO, Store.GOOGLE_PLAY).submit_as(account)

    assert get_quota(post_generation(account).json["entitlement"]) == ("pro", 199)


def test_second_subscription_is_charged_when_first_is_exhausted(account, purchase_verifiers):
    FakeSubscription(purchase_verifiers, account.id, Plan.PRO, Store.GOOGLE_PLAY).submit_as(account)
    set_period_used(account, 200)
    subscribe_account(account, purchase_verifiers, Plan.HOME)

    assert get_quota(post_generation(account).json["entitlement"]) == ("home", 59)


def test_query_count_does_not_depend_on_subscription_count(
    account, purchase_verifiers, subscription
):
    expected_count = len(record_queries(lambda: get_stored_entitlement(account)))
    for _ in range(3):
        subscribe_account(account, purchase_verifiers, Plan.PRO)

    assert len(record_queries(lambda: get_stored_entitlement(account))) == expected_count
