from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.billing.stores.fake_google_play import ORDER_ID, create_error_response, create_line_item
from threepot.ports.purchase_verifier import (
    InvalidPurchaseError,
    PurchasePendingError,
    StoreError,
    SubscriptionGoneError,
    SubscriptionState,
)
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus

# Contains characters that need percent-encoding in a URL path.
TOKEN = "abc.AO-J1O?x#y%z"
ACCOUNT_TOKEN = uuid4()
ACCOUNT_IDENTIFIERS = {"obfuscatedExternalAccountId": str(ACCOUNT_TOKEN)}


@pytest.fixture
def fetch_state(google_play_verifier):
    return lambda: google_play_verifier.fetch_subscription(TOKEN)


@pytest.fixture
def fetch_error(fetch_state):
    def capture_error():
        with pytest.raises(StoreError) as error_info:
            fetch_state()
        return error_info.value

    return capture_error


def test_purchase_converts_to_state(google_play, fetch_state):
    google_play.save_purchase(
        TOKEN, externalAccountIdentifiers=ACCOUNT_IDENTIFIERS, linkedPurchaseToken="previous"
    )

    assert fetch_state() == SubscriptionState(
        store_key=TOKEN,
        replaced_store_key="previous",
        account_token=ACCOUNT_TOKEN,
        status=SubscriptionStatus.ACTIVE,
        plan=Plan.HOME,
        next_plan=Plan.HOME,
        payment_id=ORDER_ID,
        expires_at=datetime(2027, 3, 31, tzinfo=UTC),
        needs_acknowledgement=True,
    )


def test_play_store_resubscription_has_previous_account_token(google_play, fetch_state):
    context = {"expiredExternalAccountIdentifiers": ACCOUNT_IDENTIFIERS}
    google_play.save_purchase(TOKEN, externalAccountIdentifiers={}, outOfAppPurchaseContext=context)

    assert fetch_state().account_token == ACCOUNT_TOKEN


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "grace_period"),
        ("ON_HOLD", "on_hold"),
        ("PAUSED", "paused"),
        ("EXPIRED", "expired"),
    ],
)
def test_subscription_state_is_converted(google_play, fetch_state, state, expected_status):
    google_play.save_purchase(TOKEN, state=state)

    assert fetch_state().status == expected_status


@pytest.mark.parametrize(
    ("state", "item_fields"),
    [
        ("ACTIVE", {"autoRenewingPlan": {}}),
        ("CANCELED", {"deferredItemReplacement": {"productId": "threepot.home.monthly"}}),
    ],
)
def test_next_plan_is_free_without_auto_renewal(google_play, fetch_state, state, item_fields):
    google_play.save_purchase(TOKEN, create_line_item("pro", **item_fields), state=state)

    assert fetch_state().next_plan is Plan.FREE


@pytest.mark.parametrize(
    ("state", "expected_class"),
    [
        ("PENDING", PurchasePendingError),
        ("PENDING_PURCHASE_CANCELED", InvalidPurchaseError),
        ("UNSPECIFIED", StoreError),
        ("ACTIVE", StoreError),
    ],
)
def test_purchase_without_order_raises(google_play, fetch_error, state, expected_class):
    google_play.save_purchase(TOKEN, {"productId": "threepot.home.monthly"}, state=state)

    assert type(fetch_error()) is expected_class


def test_wrong_product_is_invalid(google_play, fetch_error):
    google_play.save_purchase(TOKEN, create_line_item(productId="other.monthly"))

    assert type(fetch_error()) is InvalidPurchaseError


@pytest.mark.parametrize(
    ("response", "expected_class"),
    [
        (create_error_response(400, "purchaseTokenMismatch"), InvalidPurchaseError),
        (create_error_response(404, "notFound"), InvalidPurchaseError),
        (create_error_response(410, "subscriptionNoLongerAvailable"), SubscriptionGoneError),
        (create_error_response(403, "userInsufficientPermission"), StoreError),
        (create_error_response(404, "applicationNotFound"), StoreError),
        (create_error_response(409, "concurrentUpdate"), StoreError),
        (create_error_response(429, "rateLimitExceeded"), StoreError),
        (create_error_response(503, "backendError"), StoreError),
        (("<html>Not found</html>", 404), StoreError),
        (("<html>Maintenance</html>", 200), StoreError),
    ],
)
def test_error_response_sets_error_class(google_play, fetch_error, response, expected_class):
    google_play.error_responses["get_purchase"] = response

    assert type(fetch_error()) is expected_class


def test_transport_error_message_omits_purchase_token(google_play, fetch_error):
    google_play.error_responses["get_purchase"] = ("corrupt", {"Content-Encoding": "gzip"})

    assert str(fetch_error()) == "Google Play request failed: ContentDecodingError"


def test_rejected_assertion_is_temporary(google_play, fetch_error):
    google_play.error_responses["exchange_assertion"] = ({"error": "invalid_grant"}, 400)

    assert type(fetch_error()) is StoreError


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(58, 1), (60, 2)])
def test_access_token_is_reused_until_expiry(
    google_play, fetch_state, clock, elapsed_minutes, expected_count
):
    google_play.save_purchase(TOKEN)
    fetch_state()
    clock.shift(timedelta(minutes=elapsed_minutes))

    fetch_state()

    assert len(google_play.access_tokens) == expected_count


def test_access_token_is_replaced_after_401(google_play, fetch_state, fetch_error):
    google_play.save_purchase(TOKEN)
    fetch_state()
    google_play.access_tokens.clear()
    fetch_error()

    assert fetch_state().plan is Plan.HOME


def test_acknowledged_purchase_needs_no_acknowledgement(
    google_play, google_play_verifier, fetch_state
):
    google_play.save_purchase(TOKEN, create_line_item("pro"))

    google_play_verifier.acknowledge_purchase(fetch_state())

    assert not fetch_state().needs_acknowledgement
