import pytest

from tests.sync.client import pull_page, pull_pages, pull_records, push_changes
from tests.sync.records import (
    create_generation_row,
    create_pantry_item,
    create_saved_recipe,
    create_skipped_dish,
    insert_generations,
)
from threepot.extensions import db
from threepot.models.generations import GenerationStatus
from threepot.services.sync_pull import MAX_PAGE_RECIPE_COUNT, MAX_PAGE_RECORD_COUNT


def create_skipped_dishes(dish_count):
    return [create_skipped_dish(dishKey=f"dish {index}") for index in range(dish_count)]


def get_generated_recipe_ids(page):
    return [recipe["id"] for generation in page["generations"] for recipe in generation["recipes"]]


def test_new_account_has_one_empty_page(account):
    page = pull_page(account)

    assert (page["revision"], page["hasMore"], any(page["changes"].values())) == (0, False, False)


def test_page_includes_entitlement(account):
    assert pull_page(account)["entitlement"]["remainingCount"] == 3


def test_each_record_takes_its_own_revision(account):
    items = [create_pantry_item() for _ in range(3)]
    push_changes(account, pantryItems=items)

    assert pull_records(account, "pantryItems", since_revision=1) == items[1:]


@pytest.mark.parametrize(
    ("record_count", "expected_page_sizes"),
    [
        (MAX_PAGE_RECORD_COUNT, [MAX_PAGE_RECORD_COUNT]),
        (MAX_PAGE_RECORD_COUNT + 1, [MAX_PAGE_RECORD_COUNT, 1]),
    ],
)
def test_record_limit_counts_all_collections(account, record_count, expected_page_sizes):
    dishes = create_skipped_dishes(record_count - 1)
    push_changes(account, pantryItems=[create_pantry_item()], skippedDishes=dishes)

    pages = pull_pages(account)

    assert [sum(map(len, page["changes"].values())) for page in pages] == expected_page_sizes


def test_pages_contain_each_record_once(account):
    dishes = create_skipped_dishes(2 * MAX_PAGE_RECORD_COUNT + 1)
    push_changes(account, skippedDishes=dishes)

    assert pull_records(account, "skippedDishes") == dishes


def test_deletion_between_pages_of_first_sync_arrives_in_later_page(account):
    dishes = create_skipped_dishes(MAX_PAGE_RECORD_COUNT + 1)
    first_page = push_changes(account, skippedDishes=dishes)
    tombstone = dishes[0] | {"isDeleted": True}
    push_changes(account, skippedDishes=[tombstone])

    records = pull_records(account, "skippedDishes", first_page["revision"])

    assert records == [dishes[-1], tombstone]


def test_cursor_above_user_revision_restarts_sync(account):
    item = create_pantry_item()
    push_changes(account, pantryItems=[item])

    page = pull_page(account, since_revision=99)

    assert (page["revision"], page["changes"]["pantryItems"]) == (1, [item])


@pytest.fixture
def saved_recipe_pages(app, account):
    recipe_ids = insert_generations(app, account.id, 15)
    push_changes(account, savedRecipes=[create_saved_recipe(recipe_id) for recipe_id in recipe_ids])
    return pull_pages(account)


def test_recipe_limit_counts_generated_and_saved_recipes(saved_recipe_pages):
    recipe_counts = [
        len(get_generated_recipe_ids(page)) + len(page["recipes"]) for page in saved_recipe_pages
    ]

    assert recipe_counts == [MAX_PAGE_RECIPE_COUNT, 90 - MAX_PAGE_RECIPE_COUNT]


def test_saved_record_shares_page_with_its_recipe(saved_recipe_pages):
    recipe_ids = [{recipe["id"] for recipe in page["recipes"]} for page in saved_recipe_pages]

    assert recipe_ids == [
        {record["recipeId"] for record in page["changes"]["savedRecipes"]}
        for page in saved_recipe_pages
    ]


def test_saving_recipe_older_than_latest_generations_sends_recipe(app, account):
    oldest_recipe_id = insert_generations(app, account.id, 21)[0]
    revision = pull_page(account)["revision"]
    push_changes(account, revision, savedRecipes=[create_saved_recipe(oldest_recipe_id)])

    page = pull_page(account, revision)

    assert [recipe["id"] for recipe in page["recipes"]] == [oldest_recipe_id]


def test_deleted_saved_record_carries_no_recipe(app, account):
    recipe_id = insert_generations(app, account.id, 1)[0]

    page = push_changes(account, savedRecipes=[create_saved_recipe(recipe_id, isDeleted=True)])

    assert page["recipes"] == []


@pytest.mark.parametrize(("since_revision", "expected_count"), [(0, 20), (2, 20), (24, 1)])
def test_only_new_generations_among_latest_20_are_sent(
    app, account, since_revision, expected_count
):
    recipe_ids = insert_generations(app, account.id, 25)

    [page] = pull_pages(account, since_revision)

    assert get_generated_recipe_ids(page) == recipe_ids[-3 * expected_count :]


def test_latest_20_generations_are_counted_across_pages(app, account):
    insert_generations(app, account.id, 1)
    push_changes(account, skippedDishes=create_skipped_dishes(MAX_PAGE_RECORD_COUNT))
    insert_generations(app, account.id, 20)

    pages = pull_pages(account)

    assert [len(page["generations"]) for page in pages] == [0, 20]


@pytest.mark.parametrize("status", [GenerationStatus.PENDING, GenerationStatus.FAILED])
def test_unsuccessful_generation_is_neither_sent_nor_counted(app, account, status):
    recipe_ids = insert_generations(app, account.id, 20)
    with app.app_context():
        db.session.add(create_generation_row(account.id, status=status))
        db.session.commit()

    page = pull_page(account)

    assert (len(page["generations"]), get_generated_recipe_ids(page)) == (20, recipe_ids)
