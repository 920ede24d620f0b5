import pytest

from tests.billing.client import get_stored_entitlement, use_generations
from tests.responses import get_error
from tests.subscriptions import FakeSubscription, post_purchase
from threepot.ports.purchase_verifier import InvalidPurchaseError, PurchasePendingError, StoreError
from threepot.schemas.entitlement import Plan, Store


@pytest.fixture
def purchase(account, purchase_verifiers):
    """A home plan that is paid for, but not yet submitted."""
    return FakeSubscription(purchase_verifiers, account.id, Plan.HOME)


@pytest.mark.parametrize("store", Store)
@pytest.mark.parametrize(("plan", "expected_limit"), [("home", 60), ("pro", 200)])
def test_purchase_grants_plan(account, purchase_verifiers, store, plan, expected_limit):
    purchase = FakeSubscription(purchase_verifiers, account.id, plan, store)

    assert purchase.submit_as(account).json == {
        "plan": plan,
        "remainingCount": expected_limit,
        "periodLimit": expected_limit,
        "periodEnd": "2027-03-31T00:00:00.000Z",
        "nextPlan": plan,
        "store": store,
        "hasPaymentProblem": False,
        "revision": 1,
    }


def test_plan_in_request_is_ignored(account, purchase):
    body = {"store": "app_store", "transactionId": purchase.state.store_key, "plan": "pro"}

    assert account.client.post("/purchases", json=body).json["plan"] == "home"


def test_repeated_submission_changes_nothing(account, subscription):
    use_generations(account, 1)
    expected_entitlement = get_stored_entitlement(account)

    assert subscription.submit_as(account).json == expected_entitlement


@pytest.mark.parametrize(
    ("error_class", "expected_error"),
    [
        (InvalidPurchaseError, (400, "invalid_purchase")),
        (PurchasePendingError, (409, "purchase_pending")),
        (StoreError, (503, "store_unavailable")),
    ],
)
def test_store_error_sets_error_code(account, purchase, error_class, expected_error):
    purchase.fail_requests(error_class("Rejected"))

    assert get_error(purchase.submit_as(account)) == expected_error


@pytest.mark.parametrize("error_class", [InvalidPurchaseError, PurchasePendingError, StoreError])
def test_failed_submission_changes_nothing(account, subscription, error_class):
    expected_entitlement = get_stored_entitlement(account)
    subscription.fail_requests(error_class("Rejected"))

    subscription.submit_as(account)

    assert get_stored_entitlement(account) == expected_entitlement


def test_store_without_credentials_returns_503(account, purchase_verifiers, purchase):
    del purchase_verifiers[purchase.store]

    assert get_error(purchase.submit_as(account)) == (503, "store_not_configured")


@pytest.mark.parametrize(
    ("store", "transaction_id"),
    [("amazon", "1"), ("app_store", ""), ("app_store", "1\x00"), ("google_play", "a" * 4097)],
    ids=["unknown store", "empty id", "control character", "overlong id"],
)
def test_malformed_request_returns_422(account, store, transaction_id):
    assert get_error(post_purchase(account, store, transaction_id)) == (422, "invalid_request")


def test_rate_limit_applies_per_user(account, other_account):
    for _ in range(120):
        post_purchase(account, Store.APP_STORE, "1")

    responses = [user.client.get("/entitlement") for user in (account, other_account)]

    assert [response.status_code for response in responses] == [429, 200]
