import json
from base64 import b64decode

import pytest
from pydantic import Field

from tests.detection.client import post_photo
from tests.generations.client import generate_recipes
from threepot.adapters.portable_schema import build_portable_schema
from threepot.schemas.base import Schema

SCHEMA_NAMES = ["dish_selection", "recipe", "detected_ingredients"]
OBJECT_KEYWORDS = {"properties", "required", "additionalProperties"}
PORTABLE_KEYWORDS = OBJECT_KEYWORDS | {"type", "items", "enum", "description"}


@pytest.fixture(params=SCHEMA_NAMES)
def request_body(request, account, chat_server):
    generate_recipes(account)
    post_photo(account)
    return chat_server.get_bodies(request.param)[0]


def get_schema(request_body):
    return request_body["response_format"]["json_schema"]["schema"]


def walk_schema(node):
    yield node
    for child in [node["items"]] if "items" in node else node.get("properties", {}).values():
        yield from walk_schema(child)


def test_request_goes_to_base_url_with_bearer_key(account, chat_server):
    post_photo(account)

    request = chat_server.requests[0]
    assert (request.path, request.authorization.token) == ("/v1/chat/completions", "test-key")


def test_each_adapter_requests_its_own_model(account, chat_server):
    generate_recipes(account)
    post_photo(account)

    models = [request.json["model"] for request in chat_server.requests]
    assert models == ["recipe-model"] * 4 + ["vision-model"]


def test_body_has_no_vendor_specific_field(request_body):
    assert set(request_body) == {"model", "messages", "response_format"}


@pytest.mark.parametrize("extra_body", ['{"max_tokens": 4000, "model": "other-model"}'])
def test_extra_body_adds_fields_without_replacing_any(account, chat_server):
    post_photo(account)

    body = chat_server.requests[0].json
    assert (body["max_tokens"], body["model"]) == (4000, "vision-model")


def test_schema_has_only_portable_keywords(request_body):
    keywords = {keyword for node in walk_schema(get_schema(request_body)) for keyword in node}

    assert keywords <= PORTABLE_KEYWORDS


def test_schema_is_strict(request_body):
    objects = [node for node in walk_schema(get_schema(request_body)) if node["type"] == "object"]

    assert request_body["response_format"]["json_schema"]["strict"] is True
    assert all(node["required"] == list(node["properties"]) for node in objects)
    assert {node["additionalProperties"] for node in objects} == {False}


def test_system_message_ends_with_schema(request_body):
    last_line = request_body["messages"][0]["content"].splitlines()[-1]

    assert json.loads(last_line) == get_schema(request_body)


def test_optional_bounded_field_becomes_nullable_with_bounds_in_description():
    class Output(Schema):
        rest_minutes: int | None = Field(default=None, ge=1, le=600, description="Resting time.")

    assert build_portable_schema(Output)["properties"] == {
        "restMinutes": {
            "type": ["integer", "null"],
            "description": "Resting time. minimum: 1. maximum: 600.",
        }
    }


def test_detection_sends_photo_as_jpeg_data_url(account, chat_server):
    post_photo(account)

    image_part = chat_server.requests[0].json["messages"][1]["content"][1]
    prefix, encoded_photo = image_part["image_url"]["url"].split(",")
    assert (prefix, b64decode(encoded_photo)[:2]) == ("data:image/jpeg;base64", b"\xff\xd8")
