import pytest
import time_machine

from tests.sync.client import pull_page, pull_records, push_changes
from tests.sync.records import (
    COLLECTION_NAMES,
    DEFAULT_TIME,
    EARLIER_TIME,
    LATER_TIME,
    create_pantry_item,
    create_record_per_collection,
)

FUTURE_TIME = "2999-01-01T00:00:00.000Z"


@pytest.mark.parametrize("collection_name", COLLECTION_NAMES)
def test_push_echoes_record_unchanged(app, account, collection_name):
    record = create_record_per_collection(app, account.id)[collection_name]

    page = push_changes(account, **{collection_name: [record]})

    assert page["changes"][collection_name] == [record]


@pytest.mark.parametrize("collection_name", COLLECTION_NAMES)
def test_deletion_replaces_record_with_tombstone(app, account, collection_name):
    record = create_record_per_collection(app, account.id)[collection_name]
    push_changes(account, **{collection_name: [record]})
    tombstone = record | {"isDeleted": True, "updatedAt": LATER_TIME}

    push_changes(account, **{collection_name: [tombstone]})

    assert pull_records(account, collection_name) == [tombstone]


@pytest.mark.parametrize("collection_name", COLLECTION_NAMES)
def test_superseded_change_returns_stored_record_to_up_to_date_sender(
    app, account, collection_name
):
    record = create_record_per_collection(app, account.id)[collection_name]
    revision = push_changes(account, **{collection_name: [record]})["revision"]
    stale_deletion = record | {"isDeleted": True, "updatedAt": EARLIER_TIME}

    page = push_changes(account, revision, **{collection_name: [stale_deletion]})

    assert (page["changes"][collection_name], page["rejections"]) == ([record], [])


@pytest.mark.parametrize(
    ("updated_at", "expected_name"),
    [
        ("2025-03-01T09:59:59.999Z", "stored"),
        ("2025-03-01T11:30:00.000+02:00", "stored"),
        (DEFAULT_TIME, "incoming"),
        ("2025-03-01T10:00:00.001Z", "incoming"),
    ],
)
def test_change_wins_unless_older_than_stored_record(account, updated_at, expected_name):
    item = create_pantry_item(name="stored")
    push_changes(account, pantryItems=[item])

    page = push_changes(account, pantryItems=[item | {"name": "incoming", "updatedAt": updated_at}])

    assert page["changes"]["pantryItems"][0]["name"] == expected_name


def test_older_edit_does_not_restore_deleted_record(account):
    tombstone = create_pantry_item(isDeleted=True)
    push_changes(account, pantryItems=[tombstone])

    push_changes(account, pantryItems=[tombstone | {"isDeleted": False, "updatedAt": EARLIER_TIME}])

    assert pull_records(account, "pantryItems") == [tombstone]


def test_future_updated_at_is_clamped_to_server_time(account):
    with time_machine.travel(LATER_TIME, tick=False):
        page = push_changes(account, pantryItems=[create_pantry_item(updatedAt=FUTURE_TIME)])

    assert page["changes"]["pantryItems"][0]["updatedAt"] == page["serverTime"] == LATER_TIME


@pytest.mark.parametrize("updated_at", ["2025-03-01T10:00:00.000999Z", FUTURE_TIME])
def test_edit_with_echoed_updated_at_wins(account, updated_at):
    with time_machine.travel("2025-03-01T11:00:00.000999Z", tick=False):
        page = push_changes(account, pantryItems=[create_pantry_item(updatedAt=updated_at)])
    edit = page["changes"]["pantryItems"][0] | {"name": "edited"}

    push_changes(account, pantryItems=[edit])

    assert pull_records(account, "pantryItems") == [edit]


def test_server_time_covers_records_after_clock_moves_backwards(account):
    push_changes(account, pantryItems=[create_pantry_item(updatedAt=LATER_TIME)])

    with time_machine.travel(EARLIER_TIME):
        page = pull_page(account)

    assert page["serverTime"] == LATER_TIME


@pytest.mark.parametrize(
    ("first_time", "second_time", "expected_name"),
    [
        (EARLIER_TIME, LATER_TIME, "second"),
        (LATER_TIME, EARLIER_TIME, "first"),
        (DEFAULT_TIME, DEFAULT_TIME, "second"),
    ],
)
def test_duplicate_id_in_batch_keeps_last_write(account, first_time, second_time, expected_name):
    first = create_pantry_item(name="first", updatedAt=first_time)
    second = first | {"name": "second", "updatedAt": second_time}

    page = push_changes(account, pantryItems=[first, second])

    assert [item["name"] for item in page["changes"]["pantryItems"]] == [expected_name]
