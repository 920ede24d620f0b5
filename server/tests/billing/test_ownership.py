import pytest

from tests.billing.client import get_quota, get_stored_entitlement, run_refresh_job
from tests.responses import get_error
from tests.subscriptions import PERIOD_DURATION, FakeSubscription, set_period_used
from threepot.extensions import db
from threepot.schemas.entitlement import Plan
from threepot.services.sessions import create_session_token

OWNERSHIP_ERROR = (409, "purchase_owned_by_other_account")


def start_new_session(app, account):
    with app.app_context():
        token = create_session_token(account.id)
        db.session.commit()
    account.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"


def get_stored_values(field_name, *accounts):
    return [get_stored_entitlement(account)[field_name] for account in accounts]


def test_restore_on_new_phone_keeps_count(app, account, subscription):
    set_period_used(account, 10)
    start_new_session(app, account)

    assert get_quota(subscription.submit_as(account).json) == ("home", 50)


def test_restore_on_other_account_returns_409(other_account, subscription):
    assert get_error(subscription.submit_as(other_account)) == OWNERSHIP_ERROR


def test_renewal_submitted_by_other_account_stays_with_owner(
    account, other_account, subscription, clock
):
    clock.shift(PERIOD_DURATION)
    subscription.start_period()

    subscription.submit_as(other_account)

    assert get_stored_values("plan", account, other_account) == ["home", "free"]


def test_first_submission_by_other_account_returns_409(account, other_account, purchase_verifiers):
    purchase = FakeSubscription(purchase_verifiers, account.id, Plan.HOME)

    assert get_error(purchase.submit_as(other_account)) == OWNERSHIP_ERROR


def test_first_submission_by_other_account_grants_plan_to_buyer(
    account, other_account, purchase_verifiers
):
    FakeSubscription(purchase_verifiers, account.id, Plan.HOME).submit_as(other_account)

    assert get_stored_values("plan", account, other_account) == ["home", "free"]


def test_purchase_without_account_token_is_refused(account, purchase_verifiers):
    purchase = FakeSubscription(purchase_verifiers, None, Plan.HOME)

    response = purchase.submit_as(account)

    assert (response.status_code, response.json["code"]) == (400, "invalid_purchase")


def test_other_account_token_without_payment_does_not_move_subscription(
    other_account, subscription
):
    subscription.update_state(account_token=other_account.id)

    assert get_error(subscription.submit_as(other_account)) == OWNERSHIP_ERROR


@pytest.mark.parametrize(
    ("field_name", "expected_values"), [("plan", ["free", "home"]), ("revision", [2, 1])]
)
def test_period_paid_by_other_account_moves_subscription(
    account, other_account, subscription, clock, field_name, expected_values
):
    clock.shift(PERIOD_DURATION)
    subscription.start_period(account_token=other_account.id)

    subscription.submit_as(other_account)

    assert get_stored_values(field_name, account, other_account) == expected_values


def test_restore_after_account_deletion_restarts_count(account, other_account, subscription):
    set_period_used(account, 10)
    account.client.delete("/account")

    assert get_quota(subscription.submit_as(other_account).json) == ("home", 60)


def test_renewal_with_token_of_deleted_account_stays_with_new_owner(
    app, account, other_account, subscription, clock
):
    account.client.delete("/account")
    subscription.submit_as(other_account)
    clock.shift(PERIOD_DURATION)
    subscription.start_period()

    run_refresh_job(app)

    assert get_stored_entitlement(other_account)["plan"] == "home"
