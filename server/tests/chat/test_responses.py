import pytest
from werkzeug import Response

from tests.detection.client import post_photo
from tests.fakes.chat_server import build_completion
from tests.fakes.ingredient_detector import build_detected_item
from tests.fakes.recipe_generator import build_ingredient, build_recipe
from tests.generations.client import (
    assert_failed_without_charge,
    generate_recipes,
    get_remaining_count,
    post_generation,
)
from tests.responses import get_error

# Each function builds a response body from the JSON text of valid output.
ACCEPTED_BODIES = {
    "markdown_fence": lambda text: build_completion(f"```json\n{text}\n```"),
    "prose_around_fence": lambda text: build_completion(f"Here it is:\n```\n{text}\n```\nEnjoy!"),
    "think_block": lambda text: build_completion(f"<think>Use {{rice}}.\n</think>\n{text}"),
    "think_block_opened_by_template": lambda text: build_completion(f"Use {{rice}}.</think>{text}"),
    "reasoning_field": lambda text: build_completion(text, reasoning_content="Use {rice}."),
    "content_parts": lambda text: build_completion(
        [{"type": "thinking", "thinking": [{"text": "{"}]}, {"type": "text", "text": text}]
    ),
    "null_finish_reason": lambda text: build_completion(text, finish_reason=None),
    "null_refusal": lambda text: build_completion(text, refusal=None),
    "empty_refusal": lambda text: build_completion(text, refusal=""),
    "null_error": lambda text: build_completion(text) | {"error": None},
}
REJECTED_BODIES = {
    "top_level_error": lambda text: build_completion(text) | {"error": {"code": 502}},
    "missing_choices": lambda text: {},
    "empty_choices": lambda text: {"choices": []},
    "array_body": lambda text: [],
    "refusal": lambda text: build_completion(text, refusal="I cannot help with that."),
    "null_content": lambda text: build_completion(None),
    "empty_content": lambda text: build_completion(""),
    "prose": lambda text: build_completion("Try a stir-fry tonight."),
    "truncated_json": lambda text: build_completion(text[:-20]),
    "empty_object": lambda text: build_completion("{}"),
    "deeply_nested_json": lambda text: build_completion('{"a":' * 5000 + "1" + "}" * 5000),
}


@pytest.mark.parametrize("name", ACCEPTED_BODIES)
def test_valid_output_succeeds_and_counts_once(account, chat_server, name):
    chat_server.build_body = ACCEPTED_BODIES[name]

    response = post_generation(account)

    assert (response.status_code, get_remaining_count(account)) == (200, 2)


@pytest.mark.parametrize("name", REJECTED_BODIES)
def test_http_200_without_valid_output_consumes_nothing(account, chat_server, name):
    chat_server.build_body = REJECTED_BODIES[name]

    assert_failed_without_charge(post_generation(account), account)


@pytest.mark.parametrize("reason", ["length", "content_filter", "error", "abort", "repetition"])
def test_failed_finish_reason_consumes_nothing(account, chat_server, reason):
    chat_server.build_body = lambda text: build_completion(text, finish_reason=reason)

    assert_failed_without_charge(post_generation(account), account)


@pytest.mark.parametrize("body", [b"", b"<html>Gateway</html>", b"\xff\xfe"])
def test_non_json_body_consumes_nothing(account, chat_server, body):
    chat_server.queued_responses = [Response(body)]

    assert_failed_without_charge(post_generation(account), account)


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": "Stew \ud800"},
        {"minutes": 0},
        {"minutes": 601},
        {"estimatedCost": -1},
        {"estimatedCost": float("nan")},
        {"estimatedCost": 1e30},
        {"steps": []},
        {"steps": ["Stir."] * 31},
        {"ingredients": []},
        {"ingredients": [build_ingredient("e" * 61)]},
        {"ingredients": [build_ingredient("egg", amount="1" * 121)]},
        {"ingredients": [build_ingredient("egg", category="poultry")]},
        {"allergens": ["nuts"]},
    ],
)
def test_recipe_outside_schema_consumes_nothing(account, chat_server, fields):
    chat_server.outputs["recipe"] = build_recipe(**fields)

    assert_failed_without_charge(post_generation(account), account)


def test_nul_characters_are_removed_from_recipe(account, chat_server):
    chat_server.outputs["recipe"] = build_recipe(
        title="St\x00ew", steps=["St\x00ir."], ingredients=[build_ingredient("e\x00gg")]
    )

    recipe = generate_recipes(account)[0]

    texts = [recipe["title"], recipe["steps"][0], recipe["ingredients"][0]["name"]]
    assert texts == ["Stew", "Stir.", "egg"]


def test_detection_returns_model_items(account, chat_server):
    assert post_photo(account).json == chat_server.outputs["detected_ingredients"]


@pytest.mark.parametrize(
    "items",
    [
        [build_detected_item("e" * 61)],
        [build_detected_item("egg", quantityText="1" * 121)],
        [build_detected_item("egg")] * 201,
        ["egg"],
    ],
)
def test_detection_outside_schema_returns_502(account, chat_server, items):
    chat_server.outputs["detected_ingredients"] = {"items": items}

    assert get_error(post_photo(account)) == (502, "detection_failed")
