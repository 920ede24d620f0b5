"""The records that the app edits offline and syncs."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from threepot.schemas.base import (
    DishKey,
    DishTitle,
    IngredientName,
    QuantityText,
    Schema,
    Timestamp,
)
from threepot.schemas.locale import CountryCode, CurrencyCode, Language
from threepot.schemas.preferences import Allergen, Diet, ServingCount
from threepot.schemas.recipes import Category


class PantrySource(StrEnum):
    TYPED = auto()
    PHOTO = auto()
    SHOPPING = auto()


class SyncedRecord(Schema):
    updated_at: Timestamp
    is_deleted: bool


class Profile(SyncedRecord):
    id: UUID = Field(description="The user's id.")
    country: CountryCode
    currency: CurrencyCode
    language: Language
    speech_rate: float = Field(ge=0.5, le=1.5)
    diet: Diet
    allergens: list[Allergen] = Field(max_length=len(Allergen))
    serving_count: ServingCount
    has_ai_consent: bool


class PantryItem(SyncedRecord):
    id: UUID
    name: IngredientName
    english_name: IngredientName | None
    quantity_text: QuantityText | None
    is_leftover: bool
    source: PantrySource
    added_at: Timestamp
    freshness_confirmed_at: Timestamp | None = Field(
        description="When the user last confirmed that this leftover is still good."
    )


class ShoppingItem(SyncedRecord):
    id: UUID
    name: IngredientName
    english_name: IngredientName | None
    amount: QuantityText | None
    is_recipe_amount: bool = Field(description="`amount` came from a recipe and was not edited.")
    category: Category
    recipe_id: UUID | None
    recipe_title: DishTitle | None
    created_at: Timestamp


class SavedRecipe(SyncedRecord):
    recipe_id: UUID
    saved_at: Timestamp


class SkippedDish(SyncedRecord):
    dish_key: DishKey
    title: DishTitle
    language: Language
    skipped_at: Timestamp


class CookEvent(SyncedRecord):
    id: UUID
    recipe_id: UUID
    dish_key: DishKey
    cooked_at: Timestamp
    photo_file_name: str | None = Field(
        pattern=r"^[A-Za-z0-9_-]{1,80}\.jpg$",
        description="The dish photo, which exists only on the phone that took it.",
    )
