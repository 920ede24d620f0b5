from concurrent.futures import ThreadPoolExecutor

from dev.query_log import observe_queries
from tests.sync.client import pull_page, pull_records, push_changes
from tests.sync.records import create_pantry_item, create_skipped_dish


def push_concurrently(account, items):
    with ThreadPoolExecutor(len(items)) as executor:
        list(executor.map(lambda item: push_changes(account, pantryItems=[item]), items))


def test_concurrent_pushes_get_distinct_revisions(account):
    push_concurrently(account, [create_pantry_item() for _ in range(30)])

    item_counts = [len(pull_records(account, "pantryItems", revision)) for revision in range(30)]

    assert item_counts == list(range(30, 0, -1))


def test_concurrent_pushes_do_not_exceed_item_limit(account):
    push_changes(account, pantryItems=[create_pantry_item() for _ in range(195)])

    push_concurrently(account, [create_pantry_item() for _ in range(12)])

    assert len(pull_records(account, "pantryItems")) == 200


def test_cursor_does_not_skip_revision_committed_during_pull(account):
    push_changes(account, pantryItems=[create_pantry_item()], skippedDishes=[create_skipped_dish()])
    late_item = create_pantry_item()
    pending_changes = [{"pantryItems": [late_item], "skippedDishes": [create_skipped_dish()]}]

    def push_between_table_reads(statement):
        if "skipped_dishes.title" in statement and pending_changes:
            with ThreadPoolExecutor() as executor:
                executor.submit(push_changes, account, **pending_changes.pop()).result()

    with observe_queries(push_between_table_reads):
        revision = pull_page(account)["revision"]

    assert pull_records(account, "pantryItems", revision) == [late_item]
