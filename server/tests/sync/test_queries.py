from dev.query_log import record_queries
from tests.sync.client import pull_pages, push_changes
from tests.sync.records import (
    EARLIER_TIME,
    LATER_TIME,
    create_cook_event,
    create_pantry_item,
    create_saved_recipe,
    insert_generations,
)


def count_push_queries(account, changes):
    revision = pull_pages(account)[-1]["revision"]
    return len(record_queries(lambda: push_changes(account, revision, **changes)))


def prepare_mixed_batch(app, account, size):
    """Return `size` each of insertions, edits, deletions and superseded changes."""
    recipe_ids = insert_generations(app, account.id, size)
    edits = size * [
        {"updatedAt": LATER_TIME, "quantityText": None},
        {"updatedAt": EARLIER_TIME},
        {"isDeleted": True},
    ]
    stored_items = [create_pantry_item() for _ in edits]
    push_changes(account, pantryItems=stored_items)
    changed_items = [item | edit for item, edit in zip(stored_items, edits, strict=True)]
    new_items = [
        create_pantry_item(englishName="eggs" if index % 2 else None) for index in range(size)
    ]
    return {
        "pantryItems": changed_items + new_items,
        "savedRecipes": [create_saved_recipe(recipe_id) for recipe_id in recipe_ids],
        "cookEvents": [create_cook_event(recipe_id) for recipe_id in recipe_ids],
    }


def test_query_count_is_independent_of_batch_size(app, account, other_account):
    small_batch = prepare_mixed_batch(app, account, 1)
    large_batch = prepare_mixed_batch(app, other_account, 40)

    assert count_push_queries(account, small_batch) == count_push_queries(
        other_account, large_batch
    )


def test_query_count_is_independent_of_account_size(app, account, other_account):
    push_changes(other_account, **prepare_mixed_batch(app, other_account, 40))
    changes = {"pantryItems": [create_pantry_item()]}

    assert count_push_queries(account, changes) == count_push_queries(other_account, changes)


def test_push_without_changes_takes_no_lock(account):
    statements = record_queries(lambda: push_changes(account, pantryItems=[]))

    assert [statement for statement in statements if "UPDATE" in statement] == []


def test_pull_of_up_to_date_device_reads_no_record_table(account):
    revision = push_changes(account, pantryItems=[create_pantry_item()])["revision"]

    statements = record_queries(lambda: pull_pages(account, revision))

    assert [statement for statement in statements if "pantry_items" in statement] == []
