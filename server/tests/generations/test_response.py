import operator
from uuid import uuid4

import pytest

from tests.fakes.recipe_generator import build_ingredient
from tests.generations.client import generate_recipes, post_generation
from tests.responses import get_error
from tests.sync.client import pull_page, push_changes
from tests.sync.records import create_profile
from threepot.extensions import socketio


def test_generation_returns_three_slots_with_minutes_and_cost(account):
    recipes = generate_recipes(account, currency="ZAR")

    assert list(map(operator.itemgetter("slot", "minutes", "costMinor", "currency"), recipes)) == [
        ("quickest", 15, 4550, "ZAR"),
        ("filling", 45, 4550, "ZAR"),
        ("surprise", 35, 4550, "ZAR"),
    ]


def test_response_has_request_id_and_pantry_item_count(account):
    generation_id = str(uuid4())

    body = post_generation(account, id=generation_id, pantry=[{"name": "egg"}] * 200).json

    assert (body["id"], body["pantryItemCount"]) == (generation_id, 200)


def test_dish_key_comes_from_selected_english_name(account, recipe_generator):
    recipe_generator.recipe_fields["quickest"] = {"title": "Inkukhu ethosiwe"}

    assert generate_recipes(account, language="zu")[0]["dishKey"] == "chicken stir fry"


def test_serving_count_comes_from_profile(account):
    push_changes(account, profiles=[create_profile(account.id, servingCount=6)])

    assert generate_recipes(account)[0]["servingCount"] == 6


@pytest.mark.parametrize(
    ("currency", "estimated_cost", "expected"),
    [
        ("JPY", 850, (850, 0)),
        ("JPY", 850.5, (851, 0)),
        ("ZAR", 45.5, (4550, 2)),
        ("USD", 1.005, (101, 2)),
        ("USD", 0, (0, 2)),
        ("KWD", 1.25, (1250, 3)),
        ("LBP", 1e12, (10**12, 0)),
    ],
)
def test_cost_uses_currency_precision(
    account, recipe_generator, currency, estimated_cost, expected
):
    recipe_generator.recipe_fields["quickest"] = {"estimatedCost": estimated_cost}

    recipe = generate_recipes(account, currency=currency)[0]

    assert (recipe["costMinor"], recipe["currencyExponent"]) == expected


@pytest.mark.parametrize(
    ("model_name", "expected_name"),
    [
        ("Crème fraîche", "Crème fraîche"),
        ("cre\u0300me frai\u0302che", "Crème fraîche"),
        ("cream", None),
        ("", None),
        (None, None),
    ],
)
def test_pantry_item_name_is_request_name_or_null(
    account, recipe_generator, model_name, expected_name
):
    ingredient = build_ingredient("cream", pantryItemName=model_name)
    recipe_generator.recipe_fields["quickest"] = {"ingredients": [ingredient]}

    recipe = generate_recipes(account, pantry=[{"name": "Crème fraîche"}])[0]

    assert recipe["ingredients"][0]["pantryItemName"] == expected_name


def test_english_steps_is_null_for_english_recipe(account, recipe_generator):
    recipe_generator.recipe_fields["quickest"] = {"englishSteps": ["Fry the onion."]}

    assert generate_recipes(account, language="en")[0]["englishSteps"] is None


@pytest.mark.parametrize("step_number", ["1. ", "1.", "12) ", "Step 1: ", "١. ", "1、"])
def test_step_number_is_removed(account, recipe_generator, step_number):
    fields = {"steps": [f"{step_number}Thosa."], "englishSteps": [f"{step_number}Fry."]}
    recipe_generator.recipe_fields["quickest"] = fields

    recipe = generate_recipes(account, language="zu")[0]

    assert (recipe["steps"], recipe["englishSteps"]) == (["Thosa."], ["Fry."])


@pytest.mark.parametrize("step", ["2 Eier verquirlen.", "1.5 litres go in.", "2、3分炒める。"])
def test_leading_amount_stays_in_step(account, recipe_generator, step):
    recipe_generator.recipe_fields["quickest"] = {"steps": [step]}

    assert generate_recipes(account)[0]["steps"] == [step]


def test_repeated_allergen_is_listed_once(account, recipe_generator):
    recipe_generator.recipe_fields["quickest"] = {"allergens": ["milk", "eggs", "milk"]}

    assert generate_recipes(account)[0]["allergens"] == ["milk", "eggs"]


@pytest.mark.parametrize(
    ("quickest_minutes", "expected_dishes"),
    [
        (35, [("chicken stir fry", 35), ("chicken pilaf", 45), ("arancini", 35)]),
        (40, [("arancini", 35), ("chicken pilaf", 45), ("chicken stir fry", 40)]),
    ],
    ids=["tie", "slower"],
)
def test_quickest_slot_has_recipe_with_fewest_minutes(
    account, recipe_generator, quickest_minutes, expected_dishes
):
    recipe_generator.recipe_fields["quickest"] = {"minutes": quickest_minutes}

    recipes = generate_recipes(account)

    dishes_by_slot = {recipe["slot"]: (recipe["dishKey"], recipe["minutes"]) for recipe in recipes}
    assert [dishes_by_slot[slot] for slot in ["quickest", "filling", "surprise"]] == expected_dishes


def test_sync_delivers_same_generation_as_response(account):
    body = post_generation(account).json

    page = pull_page(account)

    assert [item | {"entitlement": page["entitlement"]} for item in page["generations"]] == [body]


def test_generation_emits_records_changed(app, account, monkeypatch):
    monkeypatch.setattr(socketio, "start_background_task", operator.call)
    socket = socketio.test_client(app, auth={"token": account.token})

    post_generation(account)

    assert [event["args"] for event in socket.get_received()] == [[{"revision": 1}]]


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "1"},
        {"pantry": []},
        {"pantry": [{"name": "egg"}] * 201},
        {"pantry": [{"name": " \x00"}]},
        {"pantry": [{"name": "e" * 61}]},
        {"pantry": [{"name": "egg", "quantityText": "1" * 121}]},
        {"country": "QQ"},
        {"currency": "QQQ"},
        {"language": "tlh"},
    ],
)
def test_invalid_request_returns_422(account, fields):
    assert get_error(post_generation(account, **fields)) == (422, "invalid_request")
