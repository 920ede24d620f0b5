import json

import pytest

from tests.sync.client import pull_page, push_changes
from tests.sync.records import (
    COLLECTION_NAMES,
    create_pantry_item,
    create_record_per_collection,
    create_skipped_dish,
)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("ri\x00ce", "rice"),
        ("rice\ud83c", "rice"),
        ("  rice\n", "rice"),
        ("🍚" * 60, "🍚" * 60),
        ("أرز'); --%s", "أرز'); --%s"),
    ],
    ids=ascii,
)
def test_name_loses_only_unstorable_characters_and_padding(account, name, expected_name):
    page = push_changes(account, pantryItems=[create_pantry_item(name=name)])

    assert page["changes"]["pantryItems"][0]["name"] == expected_name


@pytest.mark.parametrize("collection_name", COLLECTION_NAMES)
def test_unstorable_text_in_any_field_is_stored_or_refused(app, account, collection_name):
    record = create_record_per_collection(app, account.id)[collection_name]
    bodies = [
        {"changes": {collection_name: [record | {field_name: text}]}}
        for field_name in record
        for text in ["\x00", "a\x00", "a\ud800"]
    ]

    statuses = {account.client.put("/sync", json=body).status_code for body in bodies}

    assert statuses <= {200, 422}


def test_dish_keys_that_are_equal_once_sanitized_are_one_record(account):
    dishes = [create_skipped_dish(dishKey=dish_key) for dish_key in ["stew", " stew\x00"]]

    page = push_changes(account, skippedDishes=dishes)

    assert page["changes"]["skippedDishes"] == dishes[:1]


@pytest.mark.parametrize(
    ("added_at", "expected_added_at"),
    [
        ("2025-03-01T23:59:00+23:59", "2025-03-01T00:00:00.000Z"),
        ("9998-12-31T23:59:59.999999Z", "9998-12-31T23:59:59.999Z"),
    ],
)
def test_timestamp_is_stored_as_utc_milliseconds(account, added_at, expected_added_at):
    page = push_changes(account, pantryItems=[create_pantry_item(addedAt=added_at)])

    assert page["changes"]["pantryItems"][0]["addedAt"] == expected_added_at


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", "1"),
        ("name", " "),
        ("name", "a" * 61),
        ("quantityText", "a" * 121),
        ("updatedAt", "2025-03-01T10:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+01:00"),
        ("updatedAt", "9999-12-31T23:59:59-01:00"),
    ],
)
def test_invalid_field_is_named_in_422(account, field_name, value):
    changes = {"pantryItems": [create_pantry_item(**{field_name: value})]}

    response = account.client.put("/sync", json={"changes": changes})

    assert response.status_code == 422
    assert response.json["message"].startswith(f"changes.pantryItems.0.{field_name}: ")


def test_invalid_record_stores_nothing_from_batch(account):
    changes = {"pantryItems": [create_pantry_item(), create_pantry_item(name="")]}

    account.client.put("/sync", json={"changes": changes})

    assert pull_page(account)["revision"] == 0


@pytest.mark.parametrize("since_revision", [-1, 2**53, "first"])
def test_invalid_cursor_returns_422(account, since_revision):
    response = account.client.get("/sync", query_string={"sinceRevision": since_revision})

    assert response.status_code == 422


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"changes": ', id="truncated"),
        pytest.param(b"\xff\xfe\xfd", id="invalid UTF-8"),
        pytest.param(json.dumps("\ud800"), id="lone surrogate"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
    ],
)
def test_malformed_body_returns_422(account, body):
    response = account.client.put("/sync", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


def test_oversized_body_returns_413(account):
    response = account.client.put("/sync", json={"changes": {}, "padding": "a" * 5_000_000})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
