"""How a store's state changes a subscription row. No I/O."""

from datetime import datetime, timedelta

from threepot.models.subscriptions import SubscriptionRow
from threepot.ports.purchase_verifier import SubscriptionState
from threepot.schemas.subscriptions import SubscriptionStatus

CHECK_INTERVAL = timedelta(days=1)
# A late renewal or a reversed refund can reactivate an expired subscription.
CHECK_DURATION_AFTER_EXPIRY = timedelta(days=3)


def is_outdated(row: SubscriptionRow, state: SubscriptionState, requested_at: datetime) -> bool:
    """Whether `row` holds a later state than `state`.

    `requested_at` decides last, because a slow request can still return the later purchase.
    """
    is_same_key = state.store_key == row.store_key
    if is_same_key and state.payment_id == row.payment_id:
        return requested_at < row.checked_at
    if state.period_start and row.period_start:
        return state.period_start < row.period_start
    # Under one purchase token, only a revocation moves the expiry to an earlier time.
    is_revoked = state.status is SubscriptionStatus.EXPIRED
    return is_same_key and state.expires_at < row.paid_until and not is_revoked


def is_new_period(row: SubscriptionRow, state: SubscriptionState, requested_at: datetime) -> bool:
    """Whether `state`, which is not outdated, reports a paid period that `row` has not counted."""
    if state.payment_id == row.payment_id:
        return False
    if state.period_start:
        return True
    if state.store_key != row.store_key:
        # A plan change or re-signup inside the paid period is an order that buys no new period.
        return requested_at >= row.paid_until
    return state.expires_at > row.paid_until


def start_period(row: SubscriptionRow, state: SubscriptionState) -> None:
    row.period_key = state.payment_id
    row.period_used = 0


def copy_state(row: SubscriptionRow, state: SubscriptionState) -> None:
    if state.payment_id != row.payment_id:
        row.payment_id = state.payment_id
        row.period_start = state.period_start
        row.paid_until = state.expires_at
    row.store_key = state.store_key
    row.status = state.status
    row.plan = state.plan
    row.next_plan = state.next_plan
    row.expires_at = state.expires_at


def record_check(row: SubscriptionRow, state: SubscriptionState, requested_at: datetime) -> None:
    row.checked_at = requested_at
    row.next_check_at = calculate_next_check_time(state, requested_at)


def calculate_next_check_time(state: SubscriptionState, checked_at: datetime) -> datetime | None:
    if state.status is SubscriptionStatus.EXPIRED:
        is_permanent = checked_at >= state.expires_at + CHECK_DURATION_AFTER_EXPIRY
        return None if is_permanent else checked_at + CHECK_INTERVAL
    if state.needs_acknowledgement:
        return checked_at
    if state.status.grants_access:
        return min(checked_at + CHECK_INTERVAL, state.expires_at)
    return checked_at + CHECK_INTERVAL
