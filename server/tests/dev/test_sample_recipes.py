"""The samples, as POST /generations validates and returns them."""

import pytest

from dev.samples.recipe_files import SAMPLE_RECIPES
from dev.samples.recipe_generator import SampleRecipeGenerator
from tests.generations.client import generate_recipes
from tests.sync.client import push_changes
from tests.sync.records import create_profile
from threepot.schemas.recipes import Slot

STAPLES = {"oil", "salt", "water"}
SAMPLE_TEXTS = [
    pytest.param(recipe, language, text, id=f"{recipe.title}-{language}")
    for recipe in SAMPLE_RECIPES
    for language, text in {"en": recipe, **recipe.translations}.items()
]


@pytest.fixture
def available_recipes():
    return list(SAMPLE_RECIPES)


@pytest.fixture
def recipe_generator(available_recipes):
    return SampleRecipeGenerator(available_recipes)


def list_missing_categories(recipe):
    return [
        ingredient["category"]
        for ingredient in recipe["ingredients"]
        if not ingredient["pantryItemName"] and ingredient["englishName"] not in STAPLES
    ]


@pytest.mark.parametrize(("sample", "language", "text"), SAMPLE_TEXTS)
def test_sample_passes_server_validation(account, available_recipes, sample, language, text):
    available_recipes.remove(sample)
    available_recipes[2:] = [sample]

    recipes = generate_recipes(account, language=language)

    assert (text.title, text.steps) in [(recipe["title"], recipe["steps"]) for recipe in recipes]


def test_translated_samples_have_translated_ingredients():
    untranslated_ingredients = [
        (ingredient.key, language)
        for recipe in SAMPLE_RECIPES
        for ingredient in recipe.ingredients
        for language in recipe.translations.keys() - ingredient.names.keys()
    ]

    assert untranslated_ingredients == []


def test_quickest_samples_are_quicker_than_all_others():
    quickest_minutes = [recipe.minutes for recipe in SAMPLE_RECIPES if recipe.slot is Slot.QUICKEST]
    other_minutes = [recipe.minutes for recipe in SAMPLE_RECIPES if recipe.slot != Slot.QUICKEST]

    assert max(quickest_minutes) < min(other_minutes)


def test_chicken_onion_and_rice_are_used_by_every_dish(account):
    recipes = generate_recipes(account)

    assert [
        {ingredient["pantryItemName"] for ingredient in recipe["ingredients"]} - {None}
        for recipe in recipes
    ] == [{"chicken", "onion", "rice"}] * 3


def test_chicken_onion_and_rice_need_little_shopping(account):
    recipes = generate_recipes(account)

    assert [list_missing_categories(recipe) for recipe in recipes] == [
        ["produce", "pantry"],
        [],
        ["produce", "pantry", "produce"],
    ]


def test_zulu_recipe_links_english_pantry_item(account):
    recipe = generate_recipes(account, language="zu")[0]

    assert recipe["ingredients"][0] == {
        "name": "Inkukhu",
        "englishName": "chicken",
        "amount": "300 g",
        "category": "meat_fish",
        "pantryItemName": "chicken",
    }


def test_untranslated_language_gets_english(account):
    assert generate_recipes(account, language="de")[0]["title"] == "Garlic chicken stir-fry"


def test_serving_count_scales_amounts_and_cost(account):
    push_changes(account, profiles=[create_profile(account.id, servingCount=3)])

    recipe = generate_recipes(account)[0]

    assert (recipe["ingredients"][0]["amount"], recipe["costMinor"]) == ("450 g", 7800)
