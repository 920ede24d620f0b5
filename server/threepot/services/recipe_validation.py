"""The rules for a generated recipe that depend on the request, which its schema cannot express."""

import unicodedata

from threepot.ports.model_error import ModelError
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.locale import Language
from threepot.schemas.model_output import GeneratedRecipe
from threepot.schemas.pantry import PantryEntry
from threepot.schemas.preferences import Allergen
from threepot.schemas.recipes import RecipeIngredient
from threepot.services.household_chemicals import has_household_chemical


def validate_recipe(recipe: GeneratedRecipe, context: GenerationContext) -> GeneratedRecipe:
    """Return a normalized copy of `recipe`, or raise `ModelError` if it cannot be offered."""
    check_safety(recipe, context.allergens)
    return recipe.model_copy(
        update={
            "ingredients": link_pantry_items(recipe.ingredients, context.pantry),
            "english_steps": validate_english_steps(recipe, context.language),
            "allergens": list(dict.fromkeys(recipe.allergens)),
        }
    )


def check_safety(recipe: GeneratedRecipe, profile_allergens: list[Allergen]) -> None:
    if set(recipe.allergens) & set(profile_allergens):
        raise ModelError("allergens overlaps the profile's allergens")
    if any(
        has_household_chemical(item.name, item.english_name, item.pantry_item_name)
        for item in recipe.ingredients
    ):
        raise ModelError("ingredients contains a household chemical")


def validate_english_steps(recipe: GeneratedRecipe, language: Language) -> list[str] | None:
    if language is Language.ENGLISH:
        return None
    step_count, english_step_count = len(recipe.steps), len(recipe.english_steps or [])
    if english_step_count != step_count:
        raise ModelError(f"englishSteps must have {step_count} entries, got {english_step_count}")
    return recipe.english_steps


def link_pantry_items(
    ingredients: list[RecipeIngredient], pantry: list[PantryEntry]
) -> list[RecipeIngredient]:
    """Set each `pantry_item_name` to the request's spelling, or to None if it was not sent."""
    pantry_names = {normalize_name(entry.name): entry.name for entry in pantry}
    linked_ingredients = []
    for ingredient in ingredients:
        pantry_name = pantry_names.get(normalize_name(ingredient.pantry_item_name or ""))
        linked_ingredients.append(ingredient.model_copy(update={"pantry_item_name": pantry_name}))
    return linked_ingredients


def normalize_name(name: str) -> str:
    return unicodedata.normalize("NFKC", name).casefold()
