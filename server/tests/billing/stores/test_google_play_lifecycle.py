"""Acknowledgement, orders and linked tokens, through the routes and the real adapter."""

import secrets
from datetime import timedelta

import pytest

from tests.billing.client import get_entitlement, get_quota, run_refresh_job
from tests.billing.stores.fake_google_play import ORDER_ID, create_error_response, create_line_item
from tests.subscriptions import PERIOD_DURATION, post_purchase, set_period_used
from threepot.schemas.entitlement import Store

FIRST_TOKEN = "first-token"
LINKED_TOKEN = "linked-token"
RENEWAL_ORDER_ID = f"{ORDER_ID}..0"
LINKED_ORDER_ID = "GPA.3300-0000-0000-00002"
HOME_PRODUCT = {"productId": "threepot.home.monthly"}


@pytest.fixture
def purchase_verifiers(google_play_verifier):
    return {Store.GOOGLE_PLAY: google_play_verifier}


@pytest.fixture
def initial_plan():
    return "home"


@pytest.fixture
def subscriber(account, google_play, initial_plan):
    """An account that has used 10 generations of `initial_plan`."""
    google_play.save_purchase(FIRST_TOKEN, create_line_item(initial_plan))
    submit_token(account, FIRST_TOKEN)
    set_period_used(account, 10)
    return account


def submit_token(account, token):
    return post_purchase(account, Store.GOOGLE_PLAY, token)


def save_linked_purchase(google_play, *line_items, **fields):
    google_play.save_purchase(FIRST_TOKEN, create_line_item(days_until_expiry=0), state="EXPIRED")
    google_play.save_purchase(LINKED_TOKEN, *line_items, linkedPurchaseToken=FIRST_TOKEN, **fields)


@pytest.mark.parametrize(("state", "expected_result"), [("ACTIVE", True), ("PENDING", False)])
def test_only_paid_purchase_is_acknowledged(account, google_play, state, expected_result):
    google_play.save_purchase(FIRST_TOKEN, state=state)

    submit_token(account, FIRST_TOKEN)

    assert google_play.is_acknowledged(FIRST_TOKEN) is expected_result


def test_failed_acknowledgement_still_grants_plan(account, google_play):
    google_play.save_purchase(FIRST_TOKEN)
    google_play.error_responses["acknowledge_purchase"] = create_error_response(400, "invalid")

    assert submit_token(account, FIRST_TOKEN).json["plan"] == "home"


def test_job_retries_failed_acknowledgement(app, account, google_play):
    google_play.save_purchase(FIRST_TOKEN)
    google_play.error_responses["acknowledge_purchase"] = create_error_response(503, "backendError")
    submit_token(account, FIRST_TOKEN)
    google_play.error_responses.clear()

    run_refresh_job(app)

    assert google_play.is_acknowledged(FIRST_TOKEN)


def test_token_of_maximum_length_is_stored(account, google_play):
    token = secrets.token_hex(2048)
    google_play.save_purchase(token)

    assert submit_token(account, token).status_code == 200


def test_new_order_with_later_expiry_resets_count(subscriber, google_play, clock):
    clock.shift(PERIOD_DURATION)
    google_play.save_purchase(FIRST_TOKEN, create_line_item(order_id=RENEWAL_ORDER_ID))

    assert get_quota(get_entitlement(subscriber)) == ("home", 60)


def test_new_order_with_same_expiry_keeps_count(subscriber, google_play):
    google_play.save_purchase(FIRST_TOKEN, create_line_item(order_id=RENEWAL_ORDER_ID))

    assert get_quota(get_entitlement(subscriber)) == ("home", 50)


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD"])
def test_same_order_with_later_expiry_keeps_count(subscriber, google_play, clock, state):
    clock.shift(PERIOD_DURATION)
    google_play.save_purchase(FIRST_TOKEN, create_line_item(days_until_expiry=7), state=state)

    assert get_quota(get_entitlement(subscriber)) == ("home", 50)


def test_payment_after_grace_period_of_full_month_resets_count(subscriber, google_play, clock):
    clock.shift(PERIOD_DURATION)
    google_play.save_purchase(FIRST_TOKEN, state="IN_GRACE_PERIOD")
    get_entitlement(subscriber)
    google_play.save_purchase(FIRST_TOKEN, create_line_item(order_id=RENEWAL_ORDER_ID))

    assert get_quota(get_entitlement(subscriber)) == ("home", 60)


@pytest.mark.parametrize(("state", "expected_plan"), [("ACTIVE", "home"), ("EXPIRED", "free")])
def test_other_order_with_earlier_expiry_applies_only_as_revocation(
    subscriber, google_play, state, expected_plan
):
    item = create_line_item(order_id="GPA.3300-0000-0000-00000", days_until_expiry=0)
    google_play.save_purchase(FIRST_TOKEN, item, state=state)

    assert get_entitlement(subscriber)["plan"] == expected_plan


@pytest.mark.parametrize(
    ("plan", "expected_count"), [("pro", 190), ("home", 50)], ids=["upgrade", "re-signup"]
)
def test_linked_token_within_period_keeps_count(subscriber, google_play, plan, expected_count):
    save_linked_purchase(google_play, create_line_item(plan, LINKED_ORDER_ID))

    assert get_quota(submit_token(subscriber, LINKED_TOKEN).json) == (plan, expected_count)


def test_linked_token_keeps_count_after_first_token_was_saved_as_expired(subscriber, google_play):
    save_linked_purchase(google_play, create_line_item("pro", LINKED_ORDER_ID))
    get_entitlement(subscriber)

    assert get_quota(submit_token(subscriber, LINKED_TOKEN).json) == ("pro", 190)


def test_linked_token_after_period_resets_count(subscriber, google_play, clock):
    clock.shift(PERIOD_DURATION)
    save_linked_purchase(google_play, create_line_item("home", LINKED_ORDER_ID))

    assert get_quota(submit_token(subscriber, LINKED_TOKEN).json) == ("home", 60)


def test_linked_token_applies_although_requested_before_last_check(subscriber, google_play, clock):
    save_linked_purchase(google_play, create_line_item("pro", LINKED_ORDER_ID))
    clock.shift(timedelta(seconds=-1))

    assert submit_token(subscriber, LINKED_TOKEN).json["plan"] == "pro"


def test_replaced_token_does_not_overwrite_linked_token(subscriber, google_play):
    save_linked_purchase(google_play, create_line_item("pro", LINKED_ORDER_ID))
    submit_token(subscriber, LINKED_TOKEN)

    assert get_quota(submit_token(subscriber, FIRST_TOKEN).json) == ("pro", 190)


def test_replaced_token_grants_nothing_to_other_account(account, other_account, google_play):
    google_play.save_purchase(FIRST_TOKEN)
    google_play.save_purchase(LINKED_TOKEN, linkedPurchaseToken=FIRST_TOKEN)
    submit_token(account, LINKED_TOKEN)

    assert submit_token(other_account, FIRST_TOKEN).status_code == 409


@pytest.mark.parametrize(
    ("plan", "expected_status"), [("pro", 200), ("home", 409)], ids=["upgrade", "re-signup"]
)
def test_linked_token_of_other_account_moves_subscription_only_if_paid(
    subscriber, other_account, google_play, plan, expected_status
):
    save_linked_purchase(
        google_play,
        create_line_item(plan, LINKED_ORDER_ID),
        externalAccountIdentifiers={"obfuscatedExternalAccountId": other_account.id},
    )

    assert submit_token(other_account, LINKED_TOKEN).status_code == expected_status


@pytest.mark.parametrize("initial_plan", ["pro"])
def test_deferred_downgrade_keeps_old_line_item_until_renewal(subscriber, google_play):
    old_item = create_line_item("pro", LINKED_ORDER_ID, deferredItemReplacement=HOME_PRODUCT)
    save_linked_purchase(google_play, HOME_PRODUCT, old_item)

    entitlement = submit_token(subscriber, LINKED_TOKEN).json

    assert (*get_quota(entitlement), entitlement["nextPlan"]) == ("pro", 190, "home")


@pytest.mark.parametrize("initial_plan", ["pro"])
def test_deferred_downgrade_uses_new_line_item_after_renewal(subscriber, google_play, clock):
    old_item = create_line_item("pro", LINKED_ORDER_ID, deferredItemReplacement=HOME_PRODUCT)
    save_linked_purchase(google_play, old_item, HOME_PRODUCT)
    submit_token(subscriber, LINKED_TOKEN)
    clock.shift(PERIOD_DURATION)
    new_item = create_line_item("home", f"{LINKED_ORDER_ID}..0")
    google_play.save_purchase(LINKED_TOKEN, old_item, new_item)

    assert get_quota(get_entitlement(subscriber)) == ("home", 60)
