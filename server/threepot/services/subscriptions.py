"""Keeps subscription rows up to date with the stores."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from threepot.dependencies import get_services
from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.subscriptions import SubscriptionRow
from threepot.ports.purchase_verifier import StoreError, SubscriptionGoneError
from threepot.schemas.entitlement import Store
from threepot.schemas.subscriptions import SubscriptionStatus
from threepot.services.revisions import allocate_revision, commit_and_notify, lock_user
from threepot.services.subscription_storage import save_subscription_state

# One period, plus the 60 days for which a store retries a failed charge.
MAX_UNVERIFIED_DURATION = timedelta(days=91)

logger = logging.getLogger(__name__)


class StoreNotConfiguredError(StoreError):
    """The server has no credentials for the store."""


def sync_subscription(user_id: UUID, store: Store, transaction_id: str) -> UUID:
    """Save the store's state and return the owner's id. Call it with no transaction open."""
    verifier = get_services().purchase_verifiers.get(store)
    if verifier is None:
        raise StoreNotConfiguredError(f"The server has no credentials for store {store}")
    requested_at = get_current_time()
    state = verifier.fetch_subscription(transaction_id)
    owner_id = save_subscription_state(user_id, store, state, requested_at)
    if state.needs_acknowledgement:
        try:
            verifier.acknowledge_purchase(state)
        except StoreError as error:
            # The row stays due for a check until the store reports it as acknowledged.
            logger.warning("Acknowledgement for user %s failed: %s", owner_id, error)
    return owner_id


def refresh_subscription(subscription_id: UUID) -> bool:
    """Update one row from its store, and return False if its state remains unverified."""
    row = db.session.get(SubscriptionRow, subscription_id)
    if row is None:  # The owner's account was deleted.
        return True
    user_id, store, store_key, checked_at = row.user_id, row.store, row.store_key, row.checked_at
    db.session.commit()  # Returns the connection to the pool before the store request.
    try:
        sync_subscription(user_id, store, store_key)
    except StoreError as error:
        logger.warning("Store request for subscription %s failed: %s", subscription_id, error)
        is_recoverable = get_current_time() - checked_at < MAX_UNVERIFIED_DURATION
        if is_recoverable and not isinstance(error, SubscriptionGoneError):
            return False
        expire_subscription(user_id, subscription_id, checked_at)
    return True


def expire_subscription(user_id: UUID, subscription_id: UUID, checked_at: datetime) -> None:
    """End the subscription permanently, unless a state later than `checked_at` was saved."""
    user = lock_user(user_id)
    db.session.execute(
        update(SubscriptionRow)
        .filter_by(id=subscription_id, checked_at=checked_at)
        .values(status=SubscriptionStatus.EXPIRED, next_check_at=None)
    )
    allocate_revision(user)
    commit_and_notify(user)


def refresh_due_subscriptions() -> None:
    """Save the renewals, recoveries and refunds that no user request has fetched."""
    subscription_ids = db.session.scalars(
        select(SubscriptionRow.id)
        .where(SubscriptionRow.next_check_at <= get_current_time())
        .order_by(SubscriptionRow.next_check_at)
    ).all()
    for subscription_id in subscription_ids:
        try:
            refresh_subscription(subscription_id)
        except Exception:
            # A failing row stays first in the order, so it would block the others on every run.
            logger.exception("Refresh of subscription %s failed", subscription_id)
            db.session.rollback()
