from datetime import UTC, datetime
from threading import Event
from uuid import uuid4

import pytest

from tests.billing.client import get_quota
from tests.billing.stores.certificates import SigningChain, generate_p256_key
from tests.billing.stores.fake_app_store import (
    ORIGINAL_TRANSACTION_ID,
    create_error_response,
    get_epoch_milliseconds,
)
from tests.responses import get_error
from tests.subscriptions import PERIOD_DURATION, post_purchase, set_period_used
from threepot.ports.purchase_verifier import SubscriptionState
from threepot.schemas.entitlement import Plan, Store
from threepot.schemas.subscriptions import SubscriptionStatus

# Apple's library passes raw keys to PyJWT.
pytestmark = pytest.mark.filterwarnings("ignore:Passing a key that is not a jwt.Key")

LATER_TRANSACTION_ID = "2000000000000002"
INVALID_PURCHASE = (400, "invalid_purchase")
STORE_UNAVAILABLE = (503, "store_unavailable")


@pytest.fixture
def purchase_verifiers(app_store_verifier):
    return {Store.APP_STORE: app_store_verifier}


@pytest.fixture
def fetch_state(app_store_verifier):
    return lambda: app_store_verifier.fetch_subscription(ORIGINAL_TRANSACTION_ID)


def submit_transaction(account, transaction_id=ORIGINAL_TRANSACTION_ID):
    return post_purchase(account, Store.APP_STORE, transaction_id)


def test_signed_payloads_convert_to_state(production, fetch_state):
    account_token = uuid4()
    production.save_subscription(appAccountToken=str(account_token))

    assert fetch_state() == SubscriptionState(
        store_key=ORIGINAL_TRANSACTION_ID,
        account_token=account_token,
        status=SubscriptionStatus.ACTIVE,
        plan=Plan.HOME,
        next_plan=Plan.HOME,
        payment_id="3000000000000001",
        period_start=datetime(2027, 3, 1, tzinfo=UTC),
        expires_at=datetime(2027, 3, 31, tzinfo=UTC),
    )


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(1, "active"), (2, "expired"), (3, "on_hold"), (4, "grace_period"), (5, "expired")],
)
def test_status_is_converted(production, fetch_state, status, expected_status):
    production.save_subscription(status)

    assert fetch_state().status == expected_status


@pytest.mark.parametrize(("status", "expected_date"), [(4, "2027-04-16"), (1, "2027-03-31")])
def test_grace_period_end_applies_only_in_grace_period(
    production, fetch_state, status, expected_date
):
    production.save_subscription(status, {"gracePeriodExpiresDate": get_epoch_milliseconds(46)})

    assert fetch_state().expires_at.date().isoformat() == expected_date


@pytest.mark.parametrize(
    ("renewal_fields", "expected_plan"),
    [({"autoRenewStatus": 0}, "free"), ({"autoRenewProductId": "threepot.home.monthly"}, "home")],
)
def test_renewal_info_sets_next_plan(production, fetch_state, renewal_fields, expected_plan):
    production.save_subscription(renewal_fields=renewal_fields, productId="threepot.pro.monthly")

    assert fetch_state().next_plan == expected_plan


def test_requested_subscription_is_selected_among_groups(production, fetch_state):
    production.save_subscription(originalTransactionId="7", productId="other.monthly")
    production.save_subscription()
    production.save_subscription(originalTransactionId="8", purchaseDate=get_epoch_milliseconds(1))

    assert fetch_state().store_key == ORIGINAL_TRANSACTION_ID


def test_restore_with_new_transaction_id_keeps_count(account, production):
    production.save_subscription()
    submit_transaction(account)
    set_period_used(account, 10)
    production.save_subscription(transactionId=LATER_TRANSACTION_ID)

    assert get_quota(submit_transaction(account, LATER_TRANSACTION_ID).json) == ("home", 50)


def test_renewal_with_new_line_item_id_resets_count(account, production, clock):
    production.save_subscription()
    submit_transaction(account)
    set_period_used(account, 10)
    clock.shift(PERIOD_DURATION)
    production.save_subscription(transactionId=LATER_TRANSACTION_ID, webOrderLineItemId="2")

    assert get_quota(submit_transaction(account, LATER_TRANSACTION_ID).json) == ("home", 60)


@pytest.mark.parametrize(
    "response", [create_error_response(4040010), ("Unauthenticated", 401)], ids=["4040010", "401"]
)
def test_sandbox_is_used_after_production_error(account, production, sandbox, response):
    production.intercept_request = lambda: response
    sandbox.save_subscription()

    assert submit_transaction(account).json["plan"] == "home"


def test_production_401_with_sandbox_404_is_temporary(account, production):
    production.intercept_request = lambda: ("Unauthenticated", 401)

    assert get_error(submit_transaction(account)) == STORE_UNAVAILABLE


def test_transaction_unknown_in_both_environments_is_temporary(account):
    assert get_error(submit_transaction(account)) == STORE_UNAVAILABLE


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (create_error_response(4000006), INVALID_PURCHASE),
        (create_error_response(4040001), INVALID_PURCHASE),
        (create_error_response(4000002), STORE_UNAVAILABLE),
        (create_error_response(4040002), STORE_UNAVAILABLE),
        (create_error_response(4290000), STORE_UNAVAILABLE),
        (create_error_response(5000001), STORE_UNAVAILABLE),
        (("<html>Bad gateway</html>", 502), STORE_UNAVAILABLE),
        (("<html>Maintenance</html>", 200), STORE_UNAVAILABLE),
        (({"data": []}, 200), STORE_UNAVAILABLE),
    ],
)
def test_other_production_error_is_returned_without_fallback(
    account, production, sandbox, response, expected_error
):
    production.intercept_request = lambda: response
    sandbox.save_subscription()

    assert get_error(submit_transaction(account)) == expected_error


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        pytest.param({"bundleId": "com.example.other"}, INVALID_PURCHASE, id="wrong app"),
        pytest.param({"productId": "other.monthly"}, INVALID_PURCHASE, id="wrong product"),
        pytest.param({"environment": "Xcode"}, STORE_UNAVAILABLE, id="wrong environment"),
        pytest.param({"expiresDate": None}, STORE_UNAVAILABLE, id="missing field"),
        pytest.param({"status": 6}, STORE_UNAVAILABLE, id="unknown status"),
    ],
)
def test_unusable_payload_is_rejected(account, production, fields, expected_error):
    production.save_subscription(**fields)

    assert get_error(submit_transaction(account)) == expected_error


def test_chain_with_untrusted_root_is_rejected(account, production):
    production.signing_chain = SigningChain()
    production.save_subscription()

    assert get_error(submit_transaction(account)) == STORE_UNAVAILABLE


def test_signature_of_uncertified_key_is_rejected(account, production, signing_chain):
    signing_chain.private_key = generate_p256_key()
    production.save_subscription()

    assert get_error(submit_transaction(account)) == STORE_UNAVAILABLE


def test_non_numeric_transaction_id_is_invalid(account, production):
    production.save_subscription()

    response = submit_transaction(account, f"{ORIGINAL_TRANSACTION_ID}?status=1")

    assert get_error(response) == INVALID_PURCHASE


def test_unresponsive_store_times_out(account, production, monkeypatch):
    monkeypatch.setattr("threepot.adapters.app_store.TIMEOUT_SECONDS", 0)
    may_respond = Event()

    def respond_late():
        may_respond.wait()
        return create_error_response(5000001)

    production.intercept_request = respond_late

    response = submit_transaction(account)
    may_respond.set()

    assert response.json["message"] == "App Store request failed: TimeoutError"
