from uuid import uuid4

import pytest

from tests.sync.client import pull_records, push_changes
from tests.sync.records import (
    EARLIER_TIME,
    create_cook_event,
    create_pantry_item,
    create_profile,
    create_saved_recipe,
    create_shopping_item,
    create_skipped_dish,
    insert_generations,
)

ITEM_FACTORIES = {"pantryItems": create_pantry_item, "shoppingItems": create_shopping_item}
RECIPE_RECORD_FACTORIES = {"savedRecipes": create_saved_recipe, "cookEvents": create_cook_event}


@pytest.fixture(params=ITEM_FACTORIES)
def collection_name(request):
    return request.param


@pytest.fixture
def new_item(collection_name):
    return ITEM_FACTORIES[collection_name]()


@pytest.fixture
def stored_items(account, collection_name):
    """Fill the collection to its limit."""
    items = [ITEM_FACTORIES[collection_name]() for _ in range(200)]
    push_changes(account, **{collection_name: items})
    return items


def test_batch_over_limit_rejects_only_excess_items(account, collection_name):
    items = [ITEM_FACTORIES[collection_name]() for _ in range(201)]

    page = push_changes(account, **{collection_name: items})

    assert page["rejections"] == [{"id": items[200]["id"], "reason": "limit_reached"}]
    assert page["changes"][collection_name] == items[:200]


def test_edit_of_live_item_is_accepted_at_limit(account, collection_name, stored_items, new_item):
    edit = stored_items[0] | {"name": "edited"}

    push_changes(account, **{collection_name: [new_item, edit]})

    assert pull_records(account, collection_name) == [*stored_items[1:], edit]


def test_deletion_later_in_batch_frees_capacity(account, collection_name, stored_items, new_item):
    deletion = stored_items[0] | {"isDeleted": True}

    page = push_changes(account, **{collection_name: [new_item, deletion]})

    assert page["rejections"] == []


@pytest.mark.parametrize("overrides", [{"updatedAt": EARLIER_TIME}, {"id": str(uuid4())}])
def test_superseded_or_unknown_deletion_frees_no_capacity(
    account, collection_name, stored_items, new_item, overrides
):
    deletion = stored_items[0] | {"isDeleted": True} | overrides

    page = push_changes(account, **{collection_name: [deletion, new_item]})

    assert page["rejections"] == [{"id": new_item["id"], "reason": "limit_reached"}]


@pytest.mark.usefixtures("stored_items")
def test_restoring_deleted_item_is_rejected_at_limit(account, collection_name, new_item):
    push_changes(account, **{collection_name: [new_item | {"isDeleted": True}]})

    page = push_changes(account, **{collection_name: [new_item]})

    assert page["rejections"] == [{"id": new_item["id"], "reason": "limit_reached"}]


@pytest.mark.usefixtures("stored_items")
def test_limit_is_per_user(other_account, collection_name, new_item):
    page = push_changes(other_account, **{collection_name: [new_item]})

    assert page["rejections"] == []


@pytest.mark.parametrize(("collection_name", "create_record"), RECIPE_RECORD_FACTORIES.items())
def test_reference_to_unknown_or_other_users_recipe_is_rejected(
    app, account, other_account, collection_name, create_record
):
    recipe_ids = [str(uuid4()), insert_generations(app, other_account.id, 1)[0]]
    records = [create_record(recipe_id) for recipe_id in recipe_ids]

    page = push_changes(account, **{collection_name: records})

    assert page["rejections"] == [
        {"id": record.get("id", record["recipeId"]), "reason": "invalid_reference"}
        for record in records
    ]
    assert page["changes"][collection_name] == []


def test_profile_with_other_id_is_rejected(account, other_account):
    page = push_changes(account, profiles=[create_profile(other_account.id)])

    assert page["rejections"] == [{"id": str(other_account.id), "reason": "invalid_reference"}]


def test_rejection_does_not_block_other_collections(account):
    dish = create_skipped_dish()

    page = push_changes(account, profiles=[create_profile(uuid4())], skippedDishes=[dish])

    assert page["changes"]["skippedDishes"] == [dish]
