"""Chooses three sample recipes by the rules that the prompt gives a real model."""

import random

from dev.samples.ingredients import Origin
from dev.samples.recipe_files import SampleRecipe
from threepot.ports.model_error import ModelError
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.pantry import PantryEntry
from threepot.schemas.preferences import Diet
from threepot.schemas.recipes import Slot
from threepot.services.dish_keys import derive_dish_key, is_dish_skipped

EXCLUDED_ORIGINS_BY_DIET = {
    Diet.NONE: set(),
    Diet.HALAL: {Origin.PORK},
    Diet.KOSHER: {Origin.PORK, Origin.SHELLFISH},
    Diet.PESCATARIAN: {Origin.PORK, Origin.MEAT},
    Diet.VEGETARIAN: {Origin.PORK, Origin.MEAT, Origin.FISH, Origin.SHELLFISH},
    Diet.VEGAN: set(Origin) - {Origin.PLANT},
}


def select_recipes(recipes: list[SampleRecipe], context: GenerationContext) -> list[SampleRecipe]:
    """Return one recipe for each slot, in slot order."""
    candidates = [recipe for recipe in recipes if is_allowed(recipe, context)]
    if len(candidates) < len(Slot):
        raise ModelError(f"Only {len(candidates)} sample recipes fit the diet, allergens and skips")
    selected = []
    for slot in Slot:
        best_recipe = find_best_recipe(candidates, slot, context)
        candidates.remove(best_recipe)
        selected.append(best_recipe)
    # A slot that ran out of its own recipes took another slot's, which may be the quickest.
    quickest = min(selected, key=lambda recipe: recipe.minutes)
    return [quickest, *(recipe for recipe in selected if recipe is not quickest)]


def is_allowed(recipe: SampleRecipe, context: GenerationContext) -> bool:
    return (
        fits_diet(recipe, context.diet)
        and recipe.allergens.isdisjoint(context.allergens)
        and not is_dish_skipped(derive_dish_key(recipe.title), context.skipped_dish_keys)
    )


def fits_diet(recipe: SampleRecipe, diet: Diet) -> bool:
    origins = {ingredient.origin for ingredient in recipe.ingredients}
    if diet == Diet.KOSHER and origins >= {Origin.MEAT, Origin.DAIRY}:
        return False
    return origins.isdisjoint(EXCLUDED_ORIGINS_BY_DIET[diet])


def find_best_recipe(
    candidates: list[SampleRecipe], slot: Slot, context: GenerationContext
) -> SampleRecipe:
    def calculate_rank(recipe: SampleRecipe) -> tuple[float, ...]:
        dish_key = derive_dish_key(recipe.title)
        is_new = dish_key not in context.recently_offered_dish_keys
        return (
            context.language in recipe.translations,
            dish_key not in context.recently_cooked_dish_keys,
            is_new,
            recipe.slot == slot,
            # Once only repeats remain, the score would select the same three every time.
            calculate_pantry_score(recipe, context.pantry) if is_new else random.random(),
        )

    return max(candidates, key=calculate_rank)


def calculate_pantry_score(recipe: SampleRecipe, pantry: list[PantryEntry]) -> int:
    """Using a pantry item counts twice as much as having to buy one."""
    return sum(
        2 if ingredient.find_pantry_item_name(pantry) else -1
        for ingredient in recipe.ingredients
        if not ingredient.is_staple
    )
