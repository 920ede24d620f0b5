"""Saves a store's state in one transaction, and decides which user owns the subscription."""

from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import func, select

from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.subscriptions import SubscriptionRow
from threepot.models.users import UserRow
from threepot.ports.purchase_verifier import InvalidPurchaseError, SubscriptionState
from threepot.schemas.entitlement import Store
from threepot.schemas.errors import ErrorCode
from threepot.services.revisions import allocate_revision, commit_and_notify
from threepot.services.subscription_periods import (
    copy_state,
    is_new_period,
    is_outdated,
    record_check,
    start_period,
)


def save_subscription_state(
    user_id: UUID, store: Store, state: SubscriptionState, requested_at: datetime
) -> UUID:
    """Commit `state`, which was requested for `user_id`, and return the owner's id."""
    row, users = lock_subscription(user_id, store, state)
    # None if the purchase carries no account token, or that of a deleted account.
    buyer_id = state.account_token if state.account_token in users else None
    changed_user_ids: set[UUID] = set()
    if row is None:
        # A store answers for any customer's transaction, so the id alone proves no ownership.
        if state.account_token is None:
            raise InvalidPurchaseError("The purchase carries no account token")
        row = insert_row(buyer_id or user_id, store, state, requested_at)
        changed_user_ids = {row.user_id}
    elif not is_key_replaced(row, state.store_key) and not is_outdated(row, state, requested_at):
        changed_user_ids = update_row(row, buyer_id, state, requested_at)
    owner_id = row.user_id
    commit_entitlement_changes([users[changed_id] for changed_id in changed_user_ids])
    return owner_id


def insert_row(
    owner_id: UUID, store: Store, state: SubscriptionState, requested_at: datetime
) -> SubscriptionRow:
    row = SubscriptionRow(user_id=owner_id, store=store, key_hashes=hash_state_keys(store, state))
    start_period(row, state)
    copy_state(row, state)
    record_check(row, state, requested_at)
    db.session.add(row)
    return row


def update_row(
    row: SubscriptionRow, buyer_id: UUID | None, state: SubscriptionState, requested_at: datetime
) -> set[UUID]:
    """Return the ids of the users whose entitlement the update affects."""
    previous_owner_id = row.user_id
    has_new_period = is_new_period(row, state, requested_at)
    if has_new_period:
        start_period(row, state)
    # A plan that changes within a period is a prorated upgrade, which the buyer also paid for.
    if buyer_id and (has_new_period or state.plan is not row.plan):
        row.user_id = buyer_id
    if state.store_key != row.store_key:
        row.key_hashes = [*row.key_hashes, hash_key(row.store, state.store_key)]
    copy_state(row, state)
    changed_user_ids = {previous_owner_id, row.user_id} if db.session.is_modified(row) else set()
    record_check(row, state, requested_at)
    return changed_user_ids


def commit_entitlement_changes(locked_users: list[UserRow]) -> None:
    for user in locked_users:
        allocate_revision(user)
    for user in locked_users:
        commit_and_notify(user)
    db.session.commit()  # Needed when `locked_users` is empty.


def hash_key(store: Store, store_key: str) -> str:
    return sha256(f"{store}:{store_key}".encode()).hexdigest()


def hash_state_keys(store: Store, state: SubscriptionState) -> list[str]:
    return [hash_key(store, key) for key in (state.store_key, state.replaced_store_key) if key]


def is_key_replaced(row: SubscriptionRow, store_key: str) -> bool:
    return store_key != row.store_key and hash_key(row.store, store_key) in row.key_hashes


def lock_subscription(
    user_id: UUID, store: Store, state: SubscriptionState
) -> tuple[SubscriptionRow | None, dict[UUID, UserRow]]:
    """Lock the keys of `state`, then each possible owner. Both in order, to prevent deadlocks."""
    key_hashes = hash_state_keys(store, state)
    # Advisory locks, because the row may not exist yet. They also keep its owner from changing.
    for key_hash in sorted(key_hashes):
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key_hash, 0))))
    has_key = SubscriptionRow.key_hashes.overlap(key_hashes)
    owner_id = db.session.scalar(select(SubscriptionRow.user_id).where(has_key))
    users = lock_users([user_id, owner_id, state.account_token])
    if user_id not in users:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"User {user_id} was deleted during the request")
    return db.session.scalar(select(SubscriptionRow).where(has_key)), users


def lock_users(user_ids: list[UUID | None]) -> dict[UUID, UserRow]:
    query = select(UserRow).where(UserRow.id.in_(user_ids)).order_by(UserRow.id).with_for_update()
    users = db.session.scalars(query.execution_options(populate_existing=True))
    return {user.id: user for user in users}
