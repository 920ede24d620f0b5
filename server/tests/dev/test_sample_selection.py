from dataclasses import replace

import pytest

from dev.samples.ingredients import INGREDIENTS
from dev.samples.recipe_files import SAMPLE_RECIPES
from dev.samples.selection import fits_diet, select_recipes
from threepot.ports.model_error import ModelError
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.locale import Language
from threepot.schemas.pantry import PantryEntry
from threepot.schemas.preferences import Allergen, Diet
from threepot.schemas.recipes import Slot
from threepot.services.dish_keys import derive_dish_key

RECIPE_BY_KEY = {derive_dish_key(recipe.title): recipe for recipe in SAMPLE_RECIPES}
CONTEXT = GenerationContext(
    pantry=[PantryEntry(name=name) for name in ["beef", "potatoes", "carrots", "onion"]],
    country="ZA",
    currency="ZAR",
    language=Language.ENGLISH,
    diet=Diet.NONE,
    allergens=[],
    serving_count=2,
    skipped_dish_keys=[],
    recently_cooked_dish_keys=[],
    recently_offered_dish_keys=[],
)


def select_dish_keys(**context_fields):
    recipes = select_recipes(SAMPLE_RECIPES, replace(CONTEXT, **context_fields))
    return [derive_dish_key(recipe.title) for recipe in recipes]


def test_recipe_that_uses_most_of_pantry_is_selected():
    assert "beef stew" in select_dish_keys()


@pytest.mark.parametrize(
    "context_fields",
    [
        {"skipped_dish_keys": ["beef stew"]},
        {"recently_cooked_dish_keys": ["beef stew"]},
        {"recently_offered_dish_keys": ["beef stew"]},
        {"allergens": [Allergen.GLUTEN]},
        {"diet": Diet.VEGETARIAN},
    ],
    ids=str,
)
def test_restriction_outweighs_pantry_overlap(context_fields):
    assert "beef stew" not in select_dish_keys(**context_fields)


@pytest.mark.parametrize(
    ("dish_key", "expected_diets"),
    [
        ("weeknight carbonara", {"none"}),
        ("cape malay bobotie with yellow rice", {"none", "halal"}),
        ("beef stew", {"none", "halal", "kosher"}),
        ("peri peri prawns with rice", {"none", "halal", "pescatarian"}),
        ("lemony tuna pasta with peas", {"none", "halal", "kosher", "pescatarian"}),
        ("shakshuka", set(Diet) - {"vegan"}),
        ("baked macaroni cheese", set(Diet) - {"vegan"}),
        ("chopped chickpea salad", set(Diet)),
    ],
)
def test_diets_follow_from_ingredients(dish_key, expected_diets):
    assert {diet for diet in Diet if fits_diet(RECIPE_BY_KEY[dish_key], diet)} == expected_diets


@pytest.mark.parametrize("diet", Diet)
def test_diet_with_every_allergen_gets_three_dishes(diet):
    assert len(set(select_dish_keys(diet=diet, allergens=list(Allergen)))) == 3


def test_vegan_with_gluten_and_soy_allergies_gets_dish_of_each_slot():
    dish_keys = select_dish_keys(diet=Diet.VEGAN, allergens=[Allergen.GLUTEN, Allergen.SOY])

    assert [RECIPE_BY_KEY[key].slot for key in dish_keys] == list(Slot)


@pytest.mark.parametrize("language", [Language.ZULU, Language.ARABIC])
def test_translated_recipes_alternate_between_generations(language):
    first_keys = select_dish_keys(language=language)
    second_keys = select_dish_keys(language=language, recently_offered_dish_keys=first_keys)

    third_keys = select_dish_keys(
        language=language, recently_offered_dish_keys=second_keys + first_keys
    )

    assert third_keys == first_keys != second_keys


@pytest.mark.parametrize("language", [Language.ZULU, Language.ARABIC])
def test_translated_recipes_are_preferred(language):
    dish_keys = select_dish_keys(language=language)

    assert [language in RECIPE_BY_KEY[key].translations for key in dish_keys] == [True] * 3


def test_first_dish_is_quickest_when_quick_recipes_are_skipped():
    skipped_keys = [key for key, recipe in RECIPE_BY_KEY.items() if recipe.slot is Slot.QUICKEST]

    dish_keys = select_dish_keys(skipped_dish_keys=skipped_keys)

    minutes = [RECIPE_BY_KEY[key].minutes for key in dish_keys]
    assert minutes[0] == min(minutes)


def test_selection_fails_with_fewer_than_three_candidates():
    with pytest.raises(ModelError, match="Only 2 sample recipes"):
        select_dish_keys(skipped_dish_keys=list(RECIPE_BY_KEY)[2:])


@pytest.mark.parametrize(
    ("name", "is_leftover", "expected_keys"),
    [
        ("Onions", False, ["onion"]),
        ("tomato", False, ["tomatoes"]),
        ("chillies", False, ["chilli"]),
        ("Chicken thighs", False, ["chicken"]),
        ("amaqanda", False, ["eggs"]),
        ("أرز", False, ["rice"]),
        ("rice", False, ["rice"]),
        ("rice", True, ["cooked rice"]),
        ("Cooked rice", True, ["cooked rice"]),
        ("chicken", True, []),
        ("eggplant", False, []),
    ],
)
def test_pantry_item_supplies_matching_ingredient(name, is_leftover, expected_keys):
    pantry = [PantryEntry(name=name, is_leftover=is_leftover)]

    keys = [key for key, item in INGREDIENTS.items() if item.find_pantry_item_name(pantry)]

    assert keys == expected_keys
