"""A generation: one transaction reserves it, the model runs, and a second one charges it."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from threepot.dependencies import get_services
from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.generations import GenerationRow, GenerationStatus
from threepot.models.recipes import RecipeRow
from threepot.models.users import UserRow
from threepot.ports.model_error import ModelError
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.errors import ErrorCode
from threepot.schemas.generations import Generation, GenerationRequest, GenerationResponse
from threepot.services.entitlement import calculate_entitlement, refresh_entitlement
from threepot.services.generation_attempts import (
    find_pending_attempt,
    mark_failed,
    mark_succeeded,
    start_attempt,
)
from threepot.services.generation_context import load_generation_context
from threepot.services.ideas import generate_ideas
from threepot.services.recipes import build_recipe_row
from threepot.services.revisions import commit_and_notify, lock_user

STALE_GENERATION_AGE = timedelta(days=1)

logger = logging.getLogger(__name__)


def run_generation(user_id: UUID, request: GenerationRequest) -> GenerationResponse:
    # Before the refresh, so that recipes already paid for do not depend on the store.
    if stored_response := find_stored_response(lock_user(user_id), request.id):
        return stored_response
    db.session.commit()
    refresh_entitlement(user_id)

    user = lock_user(user_id)
    # Another request with this id may have succeeded during the refresh.
    if stored_response := find_stored_response(user, request.id):
        return stored_response
    attempt_id = start_attempt(user, request)
    context = load_generation_context(user_id, request)
    db.session.commit()
    return run_attempt(user_id, attempt_id, context)


def run_attempt(user_id: UUID, attempt_id: UUID, context: GenerationContext) -> GenerationResponse:
    """Takes plain values, because reading a row would hold a connection during the model calls."""
    try:
        ideas = generate_ideas(get_services().recipe_generator, context)
    except ModelError as error:
        logger.warning("Generation failed: %s", error)
        commit_failure(user_id, attempt_id)
        raise ApiError(ErrorCode.GENERATION_FAILED, "The model gave no valid recipes") from error
    recipes = [build_recipe_row(slot, idea, context) for slot, idea in ideas.items()]
    return commit_success(user_id, attempt_id, recipes)


def commit_success(user_id: UUID, attempt_id: UUID, recipes: list[RecipeRow]) -> GenerationResponse:
    user = lock_user(user_id)
    generation = find_pending_attempt(user, attempt_id)
    if generation is None:
        raise ApiError(ErrorCode.GENERATION_FAILED, "The attempt expired before it finished")
    mark_succeeded(user, generation, recipes)
    response = build_response(user, generation)
    commit_and_notify(user)
    return response


def commit_failure(user_id: UUID, attempt_id: UUID) -> None:
    user = lock_user(user_id)
    if generation := find_pending_attempt(user, attempt_id):
        mark_failed(user, generation)
    db.session.commit()


def find_stored_response(locked_user: UserRow, generation_id: UUID) -> GenerationResponse | None:
    query = select(GenerationRow).filter_by(
        user_id=locked_user.id, id=generation_id, status=GenerationStatus.SUCCEEDED
    )
    generation = db.session.scalar(query)
    return build_response(locked_user, generation) if generation else None


def build_response(locked_user: UserRow, generation: GenerationRow) -> GenerationResponse:
    return GenerationResponse(
        **dict(Generation.model_validate(generation)),
        entitlement=calculate_entitlement(locked_user),
    )


def delete_stale_generations() -> None:
    """Delete old failed and abandoned rows. Succeeded rows stay, since phones refer to them."""
    db.session.execute(
        delete(GenerationRow).where(
            GenerationRow.status != GenerationStatus.SUCCEEDED,
            GenerationRow.created_at <= get_current_time() - STALE_GENERATION_AGE,
        )
    )
    db.session.commit()
