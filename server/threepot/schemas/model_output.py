"""What a model must return. Output that fails validation is a failed generation."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from threepot.schemas.base import DishTitle, Sanitized, Schema
from threepot.schemas.pantry import MAX_PANTRY_ITEM_COUNT, DetectedItem
from threepot.schemas.preferences import Allergen
from threepot.schemas.recipes import DishIllustration, RecipeIngredient, Slot

# A digit directly after the punctuation makes an amount, as in "1.5 litres".
STEP_NUMBER = re.compile(r"^(step )?\d{1,2}[.):、](?=\D)\s*", re.IGNORECASE)


def remove_step_number(step: str) -> str:
    """The app numbers the steps itself."""
    return STEP_NUMBER.sub("", step)


Minutes = Annotated[int, Field(ge=1, le=600)]
Step = Annotated[
    str,
    StringConstraints(min_length=1, max_length=1000),
    Sanitized,
    AfterValidator(remove_step_number),
]


class SelectedDish(Schema):
    english_name: DishTitle
    minutes: Minutes


class DishSelection(Schema):
    quickest: SelectedDish
    filling: SelectedDish
    surprise: SelectedDish

    @property
    def dishes_by_slot(self) -> dict[Slot, SelectedDish]:
        return {
            Slot.QUICKEST: self.quickest,
            Slot.FILLING: self.filling,
            Slot.SURPRISE: self.surprise,
        }


class GeneratedRecipe(Schema):
    title: DishTitle
    ingredients: list[RecipeIngredient] = Field(min_length=1, max_length=40)
    steps: list[Step] = Field(min_length=1, max_length=30)
    english_steps: list[Step] | None
    allergens: list[Allergen]
    minutes: Minutes
    estimated_cost: float = Field(ge=0, le=1e12)
    illustration: DishIllustration


class DetectedIngredients(Schema):
    items: list[DetectedItem] = Field(max_length=MAX_PANTRY_ITEM_COUNT)
