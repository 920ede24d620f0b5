"""The generation quota."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.generations import GenerationRow
from threepot.models.subscriptions import SubscriptionRow
from threepot.models.users import UserRow
from threepot.schemas.entitlement import Entitlement, Plan
from threepot.schemas.errors import ErrorCode
from threepot.schemas.subscriptions import SubscriptionStatus
from threepot.services.revisions import load_user
from threepot.services.subscriptions import refresh_subscription

PERIOD_LIMITS = {Plan.FREE: 3, Plan.HOME: 60, Plan.PRO: 200}


def load_live_subscriptions(user_id: UUID) -> Sequence[SubscriptionRow]:
    """Return the subscriptions that have not ended permanently, earliest expiry first."""
    return db.session.scalars(
        select(SubscriptionRow)
        .where(SubscriptionRow.user_id == user_id, SubscriptionRow.next_check_at.is_not(None))
        .order_by(SubscriptionRow.expires_at, SubscriptionRow.id)
        .execution_options(populate_existing=True)
    ).all()


def has_paid_quota(row: SubscriptionRow) -> bool:
    return row.has_access and row.period_used < PERIOD_LIMITS[row.plan]


def select_current_subscription(rows: Sequence[SubscriptionRow]) -> SubscriptionRow | None:
    """Return the subscription to charge. A user who pays in both stores can use both quotas."""
    return max(
        (row for row in rows if row.has_access),
        key=lambda row: (has_paid_quota(row), PERIOD_LIMITS[row.plan]),
        default=None,
    )


def build_entitlement(user: UserRow, rows: Sequence[SubscriptionRow]) -> Entitlement:
    current = select_current_subscription(rows)
    unexpired_rows = (row for row in rows if row.status is not SubscriptionStatus.EXPIRED)
    billed = current or next(unexpired_rows, None)
    plan = current.plan if current else Plan.FREE
    used_count = current.period_used if current else user.free_used
    return Entitlement(
        plan=plan,
        remaining_count=max(PERIOD_LIMITS[plan] - used_count, 0),
        period_limit=PERIOD_LIMITS[plan],
        period_end=current.expires_at if current else None,
        next_plan=current.next_plan if current else Plan.FREE,
        store=billed.store if billed else None,
        has_payment_problem=billed.status.has_payment_problem if billed else False,
        revision=user.revision,
    )


def calculate_entitlement(user: UserRow) -> Entitlement:
    """Compute the entitlement from stored rows, with one query and no store request."""
    return build_entitlement(user, load_live_subscriptions(user.id))


def refresh_entitlement(user_id: UUID) -> Entitlement:
    """Return the entitlement for a generation. Call it with no transaction open.

    The store is asked only if a renewal or recovery would change which counter is charged.
    """
    rows = load_live_subscriptions(user_id)
    lapsed_ids = [row.id for row in rows if not row.has_access]
    return fetch_entitlement(user_id, [] if any(map(has_paid_quota, rows)) else lapsed_ids)


def force_refresh_entitlement(user_id: UUID) -> Entitlement:
    """Like `refresh_entitlement`, but also sees a cancellation or refund within a paid period."""
    return fetch_entitlement(user_id, [row.id for row in load_live_subscriptions(user_id)])


def fetch_entitlement(user_id: UUID, subscription_ids: list[UUID]) -> Entitlement:
    """Refresh `subscription_ids`, then return the entitlement or raise store_unavailable."""
    unverified_ids = {row_id for row_id in subscription_ids if not refresh_subscription(row_id)}
    user = load_user(user_id)
    rows = load_live_subscriptions(user_id)
    entitlement = build_entitlement(user, rows)
    require_checked_renewals(rows)
    is_lapse_unverified = any(row.id in unverified_ids and not row.has_access for row in rows)
    if is_lapse_unverified and entitlement.remaining_count == 0:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The store did not confirm the end of access")
    db.session.commit()
    return entitlement


def require_checked_renewals(rows: Sequence[SubscriptionRow]) -> None:
    """Keep a subscriber who has probably renewed from being refused or using the free quota."""
    if not any(map(has_paid_quota, rows)) and any(row.is_renewal_unchecked for row in rows):
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The store has not answered since periodEnd")


def reserve_quota(locked_user: UserRow, generation: GenerationRow) -> None:
    """Record on `generation` which counter it will charge, or raise quota_exhausted."""
    rows = load_live_subscriptions(locked_user.id)
    current = select_current_subscription(rows)
    entitlement = build_entitlement(locked_user, rows)
    require_checked_renewals(rows)  # The period can end after `refresh_entitlement` returns.
    if entitlement.remaining_count == 0:
        raise ApiError(ErrorCode.QUOTA_EXHAUSTED, "remainingCount is 0")
    generation.subscription_id = current.id if current else None
    generation.period_key = current.period_key if current else None


def charge_quota(locked_user: UserRow, generation: GenerationRow) -> None:
    """Increment the counter that `reserve_quota` recorded on `generation`."""
    if generation.period_key is None:
        locked_user.free_used += 1
        return
    # Matches no row after a renewal: the generation belongs to the period that admitted it.
    db.session.execute(
        update(SubscriptionRow)
        .filter_by(id=generation.subscription_id, period_key=generation.period_key)
        .values(period_used=SubscriptionRow.period_used + 1)
    )
