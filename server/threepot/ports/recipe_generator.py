from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Protocol

from threepot.schemas.locale import Language
from threepot.schemas.model_output import DishSelection, GeneratedRecipe, SelectedDish
from threepot.schemas.pantry import PantryEntry
from threepot.schemas.preferences import Allergen, Diet
from threepot.schemas.recipes import Slot


class DishProblem(StrEnum):
    SKIPPED = auto()
    DUPLICATE = auto()
    NOT_QUICKEST = auto()
    INVALID_NAME = auto()


@dataclass(frozen=True)
class RejectedDish:
    english_name: str
    reason: DishProblem


@dataclass(frozen=True)
class GenerationContext:
    """The input of one generation, as plain values that need no database session."""

    pantry: list[PantryEntry]
    country: str
    currency: str
    language: Language
    diet: Diet
    allergens: list[Allergen]
    serving_count: int
    skipped_dish_keys: list[str]
    recently_cooked_dish_keys: list[str]
    # Three for each generation, newest generation first.
    recently_offered_dish_keys: list[str]
    # What was wrong with the first selection. Empty except in the second `select_dishes` call.
    rejected_dishes: list[RejectedDish] = field(default_factory=list)


class RecipeGenerator(Protocol):
    """Both methods raise `ModelError` on failure. `deadline` is a `time.monotonic` value."""

    def select_dishes(self, context: GenerationContext, deadline: float) -> DishSelection: ...

    def generate_recipe(
        self, context: GenerationContext, slot: Slot, dish: SelectedDish, deadline: float
    ) -> GeneratedRecipe: ...
