"""Chooses three sample recipes by the rules that the prompt gives a real model."""

import math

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
    return sort_into_slots(selected)


def sort_into_slots(recipes: list[SampleRecipe]) -> list[SampleRecipe]:
    """A slot that has run out of its own recipes takes another's, which may belong elsewhere."""
    quickest, *others = sorted(recipes, key=lambda recipe: recipe.minutes)
    return [quickest, *sorted(others, key=lambda recipe: recipe.slot is not Slot.FILLING)]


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
        return (
            context.language in recipe.translations,
            dish_key not in context.recently_cooked_dish_keys,
            count_generations_since_offer(dish_key, context.recently_offered_dish_keys),
            recipe.slot is slot,
            calculate_pantry_score(recipe, context.pantry),
        )

    return max(candidates, key=calculate_rank)


def count_generations_since_offer(dish_key: str, offered_dish_keys: list[str]) -> float:
    if dish_key not in offered_dish_keys:
        return math.inf
    return offered_dish_keys.index(dish_key) // len(Slot)


def calculate_pantry_score(recipe: SampleRecipe, pantry: list[PantryEntry]) -> int:
    """Using a pantry item counts twice as much as having to buy one."""
    return sum(
        2 if ingredient.find_pantry_item_name(pantry) else -1
        for ingredient in recipe.ingredients
        if not ingredient.is_staple
    )
