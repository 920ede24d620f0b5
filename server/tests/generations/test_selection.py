import pytest

from tests.fakes.recipe_generator import build_selection
from tests.generations.client import (
    assert_failed_without_charge,
    generate_recipes,
    post_generation,
    skip_dish,
)
from tests.subscriptions import subscribe_account
from threepot.ports.recipe_generator import RejectedDish

INVALID_SELECTIONS = {
    "skipped": build_selection(filling=("Hearty Beef Stew", 90)),
    "duplicate": build_selection(surprise=("Stir-fry chicken", 20)),
    "not_quickest": build_selection(quickest=("Roast Chicken", 40)),
    "invalid_name": build_selection(surprise=("???", 20)),
}


@pytest.fixture(autouse=True)
def skip_beef_stew(account):
    skip_dish(account, "beef stew")


def test_skipped_dish_is_never_offered_in_five_generations(
    account, recipe_generator, purchase_verifiers
):
    subscribe_account(account, purchase_verifiers, "home")
    recipe_generator.selections.insert(0, build_selection(filling=("Beef Stew", 90)))

    dish_keys = [recipe["dishKey"] for _ in range(5) for recipe in generate_recipes(account)]

    assert dish_keys == ["chicken stir fry", "chicken pilaf", "arancini"] * 5


@pytest.mark.parametrize(
    ("reason", "english_name"),
    [
        ("skipped", "Hearty Beef Stew"),
        ("duplicate", "Stir-fry chicken"),
        ("not_quickest", "Roast Chicken"),
        ("invalid_name", "???"),
    ],
)
def test_second_selection_receives_rejected_dish_and_reason(
    account, recipe_generator, reason, english_name
):
    recipe_generator.selections.insert(0, INVALID_SELECTIONS[reason])

    generate_recipes(account)

    rejected_dishes = [context.rejected_dishes for context in recipe_generator.selection_contexts]
    assert rejected_dishes == [[], [RejectedDish(english_name, reason)]]


@pytest.mark.parametrize("reason", INVALID_SELECTIONS)
def test_second_invalid_selection_fails_and_consumes_nothing(account, recipe_generator, reason):
    invalid_selection = INVALID_SELECTIONS[reason]
    recipe_generator.selections = [invalid_selection, invalid_selection, build_selection()]

    assert_failed_without_charge(post_generation(account), account)


def test_quickest_may_tie_with_another_dish(account, recipe_generator):
    recipe_generator.selections = [build_selection(quickest=("Omelette", 35))]

    assert post_generation(account).status_code == 200
