import time
from datetime import timedelta

import pytest

from dev.fake_purchase_verifier import FakePurchaseVerifier
from tests.subscriptions import post_purchase
from threepot.schemas.entitlement import Store


@pytest.fixture
def purchase_verifiers():
    return {store: FakePurchaseVerifier() for store in Store}


def create_transaction_id(account, plan):
    return f"fake.{plan}.{account.id}.{int(time.time() * 1000)}"


@pytest.mark.parametrize("store", Store)
def test_id_grants_its_plan_for_30_days(account, store):
    entitlement = post_purchase(account, store, create_transaction_id(account, "pro")).json

    assert (entitlement["plan"], entitlement["periodEnd"]) == ("pro", "2027-03-31T00:00:00.000Z")


def test_plan_expires_after_30_days(account, clock):
    post_purchase(account, Store.APP_STORE, create_transaction_id(account, "home"))
    clock.shift(timedelta(days=30))

    assert account.client.get("/entitlement").json["plan"] == "free"


@pytest.mark.parametrize("submission_order", [("pro", "home"), ("home", "pro")])
def test_latest_id_of_user_sets_plan(account, clock, submission_order):
    transaction_ids = {"pro": create_transaction_id(account, "pro")}
    clock.shift(timedelta(minutes=1))
    transaction_ids["home"] = create_transaction_id(account, "home")

    for plan in submission_order:
        post_purchase(account, Store.APP_STORE, transaction_ids[plan])

    assert account.client.get("/entitlement").json["plan"] == "home"


@pytest.mark.parametrize("template", ["1000", "fake.free.{}.1", "fake.pro.user.1", "fake.pro.{}."])
def test_malformed_id_is_invalid_purchase(account, template):
    response = post_purchase(account, Store.APP_STORE, template.format(account.id))

    assert response.json["code"] == "invalid_purchase"
