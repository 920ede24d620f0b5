"""Collects what the model needs to know about a user from the synced records."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.generations import GenerationRow
from threepot.models.recipes import RecipeRow
from threepot.models.records import CookEventRow, ProfileRow, SkippedDishRow
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.generations import GenerationRequest
from threepot.schemas.preferences import Allergen, Diet
from threepot.schemas.recipes import Slot

DEFAULT_SERVING_COUNT = 2
RECENTLY_COOKED_WINDOW = timedelta(days=14)
RECENT_GENERATION_COUNT = 5


def load_generation_context(user_id: UUID, request: GenerationRequest) -> GenerationContext:
    profile = db.session.scalar(select(ProfileRow).filter_by(user_id=user_id))
    return GenerationContext(
        pantry=request.pantry,
        country=request.country,
        currency=request.currency,
        language=request.language,
        diet=profile.diet if profile else Diet.NONE,
        allergens=[Allergen(value) for value in profile.allergens] if profile else [],
        serving_count=profile.serving_count if profile else DEFAULT_SERVING_COUNT,
        skipped_dish_keys=load_skipped_dish_keys(user_id),
        recently_cooked_dish_keys=load_recently_cooked_dish_keys(user_id),
        recently_offered_dish_keys=load_recently_offered_dish_keys(user_id),
    )


def load_skipped_dish_keys(user_id: UUID) -> list[str]:
    query = select(SkippedDishRow.dish_key).filter_by(user_id=user_id, is_deleted=False)
    return sorted(db.session.scalars(query))


def load_recently_cooked_dish_keys(user_id: UUID) -> list[str]:
    query = (
        select(CookEventRow.dish_key)
        .filter_by(user_id=user_id, is_deleted=False)
        .where(CookEventRow.cooked_at >= get_current_time() - RECENTLY_COOKED_WINDOW)
    )
    return sorted(db.session.scalars(query.distinct()))


def load_recently_offered_dish_keys(user_id: UUID) -> list[str]:
    query = (
        select(RecipeRow.dish_key)
        .join_from(GenerationRow, GenerationRow.recipes)
        .where(GenerationRow.user_id == user_id)
        .order_by(GenerationRow.revision.desc(), RecipeRow.dish_key)
        .limit(RECENT_GENERATION_COUNT * len(Slot))
    )
    return list(db.session.scalars(query))
