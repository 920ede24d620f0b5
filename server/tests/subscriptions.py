from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.subscriptions import SubscriptionRow
from threepot.ports.purchase_verifier import SubscriptionState
from threepot.schemas.entitlement import Plan, Store
from threepot.schemas.subscriptions import SubscriptionStatus

PERIOD_DURATION = timedelta(days=30)


class FakeSubscription:
    """A subscription in a fake store. The server sees a change only when it asks the store."""

    def __init__(self, purchase_verifiers, account_token, plan, store=Store.APP_STORE):
        self.store = store
        self.verifier = purchase_verifiers[store]
        self.state = SubscriptionState(
            store_key=uuid4().hex,
            account_token=account_token,
            status=SubscriptionStatus.ACTIVE,
            plan=Plan(plan),
            next_plan=Plan(plan),
            **create_period_fields(),
        )
        self.update_state()

    def update_state(self, **changes):
        self.state = replace(self.state, **changes)
        self.verifier.results[self.state.store_key] = self.state

    def start_period(self, **changes):
        """Charge for a period that starts now, as a renewal, recovery or upgrade does."""
        self.update_state(status=SubscriptionStatus.ACTIVE, **(create_period_fields() | changes))

    def fail_requests(self, error):
        self.verifier.results[self.state.store_key] = error

    def submit_as(self, account):
        return post_purchase(account, self.store, self.state.store_key)


def create_period_fields():
    now = get_current_time()
    return {"payment_id": uuid4().hex, "period_start": now, "expires_at": now + PERIOD_DURATION}


def post_purchase(account, store, transaction_id):
    return account.client.post("/purchases", json={"store": store, "transactionId": transaction_id})


def subscribe_account(account, purchase_verifiers, plan):
    """Buy `plan` through POST /purchases, and return the store's `FakeSubscription`."""
    subscription = FakeSubscription(purchase_verifiers, account.id, plan)
    assert subscription.submit_as(account).status_code == 200
    return subscription


def set_period_used(account, period_used):
    with account.client.application.app_context():
        db.session.execute(
            update(SubscriptionRow).filter_by(user_id=account.id).values(period_used=period_used)
        )
        db.session.commit()
