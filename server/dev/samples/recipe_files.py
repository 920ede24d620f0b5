"""Loads the model-written recipes in `recipes/`."""

from pydantic import BaseModel

from dev.samples.data_files import SAMPLES_DIRECTORY, read_data_file
from dev.samples.ingredients import INGREDIENTS, SampleIngredient
from threepot.schemas.locale import Language
from threepot.schemas.preferences import Allergen
from threepot.schemas.recipes import DishIllustration, Slot


class RecipeText(BaseModel, extra="forbid"):
    title: str
    steps: list[str]


class SampleRecipe(RecipeText):
    """A recipe for two. Its steps name no amounts, so they hold for any serving count."""

    slot: Slot
    minutes: int
    cost_zar: int
    illustration: DishIllustration
    amounts: dict[str, str]
    translations: dict[Language, RecipeText] = {}

    @property
    def ingredients(self) -> list[SampleIngredient]:
        return [INGREDIENTS[key] for key in self.amounts]

    @property
    def allergens(self) -> set[Allergen]:
        return {allergen for ingredient in self.ingredients for allergen in ingredient.allergens}


SAMPLE_RECIPES = [
    SampleRecipe(**read_data_file(path))
    for path in sorted(SAMPLES_DIRECTORY.glob("recipes/*.toml"))
]
