from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from threepot.schemas.base import IngredientName, PlaceholderAsNone, QuantityText, Schema, Timestamp
from threepot.schemas.locale import Language
from threepot.schemas.preferences import Allergen


class Slot(StrEnum):
    QUICKEST = auto()
    FILLING = auto()
    SURPRISE = auto()


class Category(StrEnum):
    PRODUCE = auto()
    MEAT_FISH = auto()
    DAIRY = auto()
    BAKERY = auto()
    PANTRY = auto()
    FROZEN = auto()
    SPICES = auto()
    OTHER = auto()


class DishIllustration(StrEnum):
    """The dish illustrations that the app bundles. `plate` is the neutral one."""

    BAKED_VEGETABLES = auto()
    BURGER = auto()
    CHICKEN = auto()
    CURRY = auto()
    DUMPLINGS = auto()
    EGGS = auto()
    FISH = auto()
    FLATBREAD = auto()
    FRITTERS = auto()
    MEAT = auto()
    NOODLES = auto()
    PANCAKES = auto()
    PASTA = auto()
    PIE = auto()
    PIZZA = auto()
    PLATE = auto()
    PORRIDGE = auto()
    RICE = auto()
    SALAD = auto()
    SANDWICH = auto()
    SEAFOOD = auto()
    SKILLET = auto()
    STEW = auto()
    TACO = auto()
    WRAP = auto()


class RecipeIngredient(Schema):
    name: IngredientName
    english_name: IngredientName
    amount: QuantityText
    category: Category
    pantry_item_name: Annotated[IngredientName | None, PlaceholderAsNone] = Field(
        description="The exact name of the pantry item that supplies this ingredient, or null."
    )


class Recipe(Schema):
    id: UUID
    generation_id: UUID
    slot: Slot
    title: str
    dish_key: str
    illustration: DishIllustration
    language: Language
    minutes: int
    serving_count: int
    cost_minor: int = Field(description="The cost of the whole dish, in minor currency units.")
    currency: str
    currency_exponent: int
    allergens: list[Allergen]
    ingredients: list[RecipeIngredient]
    steps: list[str]
    english_steps: list[str] | None = Field(description="Null when `language` is English.")


class RecipePath(Schema):
    id: UUID


class ReportReason(StrEnum):
    UNSAFE = auto()
    IGNORES_DIET = auto()
    INCORRECT = auto()
    BAD_TRANSLATION = auto()
    OFFENSIVE = auto()
    OTHER = auto()


class ReportRequest(Schema):
    reason: ReportReason


class RecipeReport(Schema):
    created_at: Timestamp
    reason: ReportReason
    recipe: Recipe
