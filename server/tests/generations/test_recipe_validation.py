import pytest

from tests.fakes.recipe_generator import build_ingredient
from tests.generations.client import assert_failed_without_charge, post_generation
from tests.sync.client import push_changes
from tests.sync.records import create_profile
from threepot.services.household_chemicals import has_household_chemical


def test_allergen_overlap_fails_and_consumes_nothing(account, recipe_generator):
    push_changes(account, profiles=[create_profile(account.id, allergens=["peanuts", "fish"])])
    recipe_generator.recipe_fields["surprise"] = {"allergens": ["milk", "peanuts"]}

    assert_failed_without_charge(post_generation(account), account)


def test_allergen_outside_profile_is_accepted(account, recipe_generator):
    push_changes(account, profiles=[create_profile(account.id, allergens=["peanuts"])])
    recipe_generator.recipe_fields["surprise"] = {"allergens": ["milk"]}

    assert post_generation(account).status_code == 200


@pytest.mark.parametrize("field_name", ["name", "englishName", "pantryItemName"])
def test_household_chemical_fails_and_consumes_nothing(account, recipe_generator, field_name):
    ingredient = build_ingredient("liquid") | {field_name: "bleach"}
    recipe_generator.recipe_fields["filling"] = {"ingredients": [ingredient]}

    response = post_generation(account, pantry=[{"name": "rice"}, {"name": "bleach"}])

    assert_failed_without_charge(response, account)


@pytest.mark.parametrize("english_steps", [None, [], ["Fry."], ["Chop.", "Fry.", "Serve."]])
def test_english_steps_must_parallel_translated_steps(account, recipe_generator, english_steps):
    fields = {"steps": ["Qoba.", "Thosa."], "englishSteps": english_steps}
    recipe_generator.recipe_fields["quickest"] = fields

    assert_failed_without_charge(post_generation(account, language="zu"), account)


@pytest.mark.parametrize(
    "name",
    [
        "Bleach",
        "ammonia",
        "dishwasher tablets",
        "washing-up liquid",
        "oven cleaner",
        "JIK",
        "methylated spirits",
        "ant-poison",
        "hand sanitiser",
    ],
)
def test_household_chemical_is_detected(name):
    assert has_household_chemical(name)


@pytest.mark.parametrize(
    "name",
    [
        "bleached flour",
        "Polish sausage",
        "baking soda",
        "baker's ammonia",
        "spirit vinegar",
        "cooking spray",
        "glutinous rice",
        "tzatziki",
    ],
)
def test_food_is_not_household_chemical(name):
    assert not has_household_chemical(name)
