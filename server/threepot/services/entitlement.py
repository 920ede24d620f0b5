"""The generation quota."""

from uuid import UUID

from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.generations import GenerationRow
from threepot.models.users import UserRow
from threepot.schemas.entitlement import Entitlement, Plan
from threepot.schemas.errors import ErrorCode
from threepot.services.revisions import load_user

PERIOD_LIMITS = {Plan.FREE: 3, Plan.HOME: 60, Plan.PRO: 200}


def calculate_entitlement(user: UserRow) -> Entitlement:
    """Compute the entitlement from stored rows, with no store request."""
    return Entitlement(
        plan=Plan.FREE,
        remaining_count=PERIOD_LIMITS[Plan.FREE] - user.free_used,
        period_limit=PERIOD_LIMITS[Plan.FREE],
        period_end=None,
        next_plan=Plan.FREE,
        store=None,
        has_payment_problem=False,
        revision=user.revision,
    )


def refresh_entitlement(user_id: UUID) -> Entitlement:
    """Return the up-to-date entitlement. Call it with no transaction open."""
    entitlement = calculate_entitlement(load_user(user_id))
    db.session.commit()
    return entitlement


def reserve_quota(locked_user: UserRow, generation: GenerationRow) -> None:
    """Record on `generation` which counter it will charge, or raise quota_exhausted."""
    if calculate_entitlement(locked_user).remaining_count == 0:
        raise ApiError(ErrorCode.QUOTA_EXHAUSTED, "remainingCount is 0")
    generation.subscription_id = None
    generation.period_key = None


def charge_quota(locked_user: UserRow, generation: GenerationRow) -> None:
    """Increment the counter that `reserve_quota` recorded on `generation`."""
    if generation.period_key is None:
        locked_user.free_used += 1
