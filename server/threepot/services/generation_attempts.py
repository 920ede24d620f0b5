"""The states of a generation row. The caller holds the user's lock and commits."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.generations import GenerationRow, GenerationStatus
from threepot.models.recipes import RecipeRow
from threepot.models.usage import UsageKind
from threepot.models.users import UserRow
from threepot.schemas.errors import ErrorCode
from threepot.schemas.generations import GenerationRequest
from threepot.services.daily_limits import count_usage_events, record_usage_event
from threepot.services.entitlement import charge_quota, reserve_quota
from threepot.services.revisions import allocate_revision

# Longer than the model deadline, so only the row of an interrupted request reaches it.
PENDING_TIMEOUT = timedelta(seconds=90)
DAILY_FAILURE_LIMIT = 20


def find_pending_generation(locked_user: UserRow) -> GenerationRow | None:
    query = select(GenerationRow).filter_by(user_id=locked_user.id, status=GenerationStatus.PENDING)
    # The cleanup job deletes rows without taking the user's lock.
    return db.session.scalar(query.with_for_update())


def find_pending_attempt(locked_user: UserRow, attempt_id: UUID) -> GenerationRow | None:
    """Return None once the attempt has expired, even if its generation id is pending again."""
    generation = find_pending_generation(locked_user)
    return generation if generation and generation.attempt_id == attempt_id else None


def start_attempt(locked_user: UserRow, request: GenerationRequest) -> UUID:
    """Insert the pending row and return its `attempt_id`, or raise if a limit forbids it."""
    expire_pending_generation(locked_user)
    generation = GenerationRow(
        user_id=locked_user.id,
        id=request.id,
        status=GenerationStatus.PENDING,
        pantry_snapshot=[entry.name for entry in request.pantry],
        country=request.country,
        language=request.language,
    )
    reserve_quota(locked_user, generation)
    check_failure_limit(locked_user)
    db.session.execute(
        delete(GenerationRow).filter_by(
            user_id=locked_user.id, id=request.id, status=GenerationStatus.FAILED
        )
    )
    db.session.add(generation)
    db.session.flush()
    return generation.attempt_id


def expire_pending_generation(locked_user: UserRow) -> None:
    """Fail a pending row that is older than `PENDING_TIMEOUT`; raise for a newer one."""
    generation = find_pending_generation(locked_user)
    if generation is None:
        return
    if get_current_time() - generation.created_at < PENDING_TIMEOUT:
        raise ApiError(ErrorCode.GENERATION_PENDING, f"Generation {generation.id} is pending")
    mark_failed(locked_user, generation)


def check_failure_limit(locked_user: UserRow) -> None:
    if count_usage_events(locked_user, UsageKind.FAILED_GENERATION) >= DAILY_FAILURE_LIMIT:
        raise ApiError(
            ErrorCode.FAILED_GENERATION_LIMIT_REACHED,
            f"The limit of {DAILY_FAILURE_LIMIT} failed generations in 24 hours is reached",
        )


def mark_succeeded(
    locked_user: UserRow, generation: GenerationRow, recipes: list[RecipeRow]
) -> None:
    generation.recipes = recipes
    generation.status = GenerationStatus.SUCCEEDED
    generation.revision = allocate_revision(locked_user)
    charge_quota(locked_user, generation)
    db.session.flush()  # Assigns the recipes' ids.


def mark_failed(locked_user: UserRow, generation: GenerationRow) -> None:
    generation.status = GenerationStatus.FAILED
    record_usage_event(locked_user, UsageKind.FAILED_GENERATION)
