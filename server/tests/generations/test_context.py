import pytest

from tests.fakes.recipe_generator import build_selection
from tests.generations.client import cook_recipe, generate_recipes, skip_dish
from tests.subscriptions import subscribe_account
from tests.sync.client import push_changes
from tests.sync.records import create_profile, create_skipped_dish


@pytest.fixture
def generate_context(account, recipe_generator):
    """Return a function that generates, and returns the context that the generator received."""

    def capture_context(**fields):
        generate_recipes(account, **fields)
        return recipe_generator.selection_contexts[-1]

    return capture_context


def test_preferences_have_defaults_before_profile_syncs(generate_context):
    context = generate_context()

    assert (context.diet, context.allergens, context.serving_count) == ("none", [], 2)


def test_preferences_come_from_profile(account, generate_context):
    profile = create_profile(account.id, diet="vegan", allergens=["soy"], servingCount=5)
    push_changes(account, profiles=[profile])

    context = generate_context()

    assert (context.diet, context.allergens, context.serving_count) == ("vegan", ["soy"], 5)


def test_request_locale_overrides_profile(account, generate_context):
    push_changes(account, profiles=[create_profile(account.id)])

    context = generate_context(country="JP", currency="JPY", language="ja")

    assert (context.country, context.currency, context.language) == ("JP", "JPY", "ja")


def test_unstorable_characters_are_removed_from_pantry(generate_context):
    context = generate_context(pantry=[{"name": "ri\x00ce\ud800"}])

    assert context.pantry[0].name == "rice"


def test_skipped_dish_keys_exclude_unskipped_dishes(account, generate_context):
    skip_dish(account, "beef stew")
    push_changes(account, skippedDishes=[create_skipped_dish(dishKey="lasagne", isDeleted=True)])

    assert generate_context().skipped_dish_keys == ["beef stew"]


@pytest.mark.parametrize(
    ("event_fields", "expected_keys"),
    [({"age_days": 13}, ["chicken stir fry"]), ({"age_days": 15}, []), ({"isDeleted": True}, [])],
)
def test_recently_cooked_keys_cover_14_days(account, generate_context, event_fields, expected_keys):
    cook_recipe(account, generate_recipes(account)[0], **event_fields)

    assert generate_context().recently_cooked_dish_keys == expected_keys


def test_recently_offered_keys_cover_five_generations_newest_first(
    account, recipe_generator, purchase_verifiers, generate_context
):
    subscribe_account(account, purchase_verifiers, "home")
    for index in range(6):
        recipe_generator.selections = [build_selection(quickest=(f"Salad {index}", 5))]
        generate_recipes(account)

    dish_keys = generate_context().recently_offered_dish_keys

    salad_keys = [key for key in dish_keys if key.startswith("salad")]
    assert salad_keys == ["salad 5", "salad 4", "salad 3", "salad 2", "salad 1"]


def test_context_has_no_dishes_of_other_user(other_account, generate_context):
    cook_recipe(other_account, generate_recipes(other_account)[0])
    skip_dish(other_account, "beef stew")

    context = generate_context()

    assert context.skipped_dish_keys == []
    assert context.recently_cooked_dish_keys == []
    assert context.recently_offered_dish_keys == []
