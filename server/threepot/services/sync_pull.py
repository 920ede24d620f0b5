"""Reads one page of a user's changes, in revision order and without a lock."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, case, literal, select, union_all
from sqlalchemy.orm import selectinload

from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.generations import GenerationRow
from threepot.models.recipes import RecipeRow
from threepot.models.records import SavedRecipeRow, SyncedRow
from threepot.models.users import UserRow
from threepot.schemas.generations import Generation
from threepot.schemas.recipes import Recipe, Slot
from threepot.schemas.records import SavedRecipe
from threepot.schemas.sync import RecordChanges, Rejection, SyncResponse
from threepot.services.entitlement import calculate_entitlement
from threepot.services.revisions import load_user
from threepot.services.sync_collections import COLLECTIONS

MAX_PAGE_RECORD_COUNT = 500
MAX_PAGE_RECIPE_COUNT = 60
SYNCED_GENERATION_COUNT = 20

RevisionedRowClass = type[SyncedRow] | type[GenerationRow]


@dataclass(frozen=True)
class RevisionRange:
    """A user's revisions after `start`, up to and including `end`."""

    user_id: UUID
    start: int
    end: int

    def create_filter(self, row_class: RevisionedRowClass) -> ColumnElement[bool]:
        """Match the rows of `row_class` that a device receives for this range."""
        is_owned = row_class.user_id == self.user_id
        is_in_range = is_owned & row_class.revision.between(self.start + 1, self.end)
        if row_class is not GenerationRow:
            return is_in_range
        latest_revisions = (
            select(GenerationRow.revision)
            .where(is_owned, GenerationRow.revision.is_not(None))
            .order_by(GenerationRow.revision.desc())
            .limit(SYNCED_GENERATION_COUNT)
        )
        return is_in_range & GenerationRow.revision.in_(latest_revisions)


def pull_changes(user_id: UUID, since_revision: int, rejections: list[Rejection]) -> SyncResponse:
    # Read first: every revision up to this one is committed, and a concurrent write is above it.
    user = load_user(user_id)
    if since_revision == user.revision:
        return create_empty_page(user, rejections)
    # A cursor above the user's revision predates a database restore, so the device starts again.
    start = since_revision if since_revision <= user.revision else 0
    page = find_first_page(RevisionRange(user_id, start, user.revision))
    changes = load_record_changes(page)
    return SyncResponse(
        revision=page.end,
        has_more=page.end < user.revision,
        server_time=get_server_time(changes),
        changes=changes,
        generations=load_generations(page),
        recipes=load_saved_recipes(user_id, changes.saved_recipes),
        rejections=rejections,
        entitlement=calculate_entitlement(user),
    )


def create_empty_page(user: UserRow, rejections: list[Rejection]) -> SyncResponse:
    """Answer an up-to-date device, the most frequent caller, without reading a record table."""
    return SyncResponse(
        revision=user.revision,
        has_more=False,
        server_time=get_current_time(),
        changes=RecordChanges(),
        generations=[],
        recipes=[],
        rejections=rejections,
        entitlement=calculate_entitlement(user),
    )


def find_first_page(revisions: RevisionRange) -> RevisionRange:
    """Return the longest prefix of `revisions` that is within both page limits."""
    rows = db.session.execute(select_recipe_counts(revisions)).all()
    page_recipe_count = 0
    for index, (revision, recipe_count) in enumerate(rows):
        page_recipe_count += recipe_count
        if index == MAX_PAGE_RECORD_COUNT or page_recipe_count > MAX_PAGE_RECIPE_COUNT:
            return replace(revisions, end=revision - 1)
    return revisions


def select_recipe_counts(revisions: RevisionRange) -> Executable:
    """Select the revision and recipe count of the first changed rows of all synced tables."""
    row_classes: list[RevisionedRowClass] = [
        GenerationRow,
        *(collection.row_class for collection in COLLECTIONS),
    ]
    queries = [
        select(row_class.revision, get_recipe_count(row_class)).where(
            revisions.create_filter(row_class)
        )
        for row_class in row_classes
    ]
    return union_all(*queries).order_by("revision").limit(MAX_PAGE_RECORD_COUNT + 1)


def get_recipe_count(row_class: RevisionedRowClass) -> ColumnElement[int]:
    """Return an expression for the number of recipes that a row adds to a page."""
    if row_class is SavedRecipeRow:
        return case((SavedRecipeRow.is_deleted, 0), else_=1)
    return literal(len(Slot) if row_class is GenerationRow else 0)


def load_record_changes(page: RevisionRange) -> RecordChanges:
    """Include tombstones in a first sync too: the device may hold records that it has pushed."""
    rows_by_collection = {
        collection.name: db.session.scalars(
            select(collection.row_class)
            .where(page.create_filter(collection.row_class))
            .order_by(collection.row_class.revision)
        ).all()
        for collection in COLLECTIONS
    }
    return RecordChanges.model_validate(rows_by_collection)


def load_generations(page: RevisionRange) -> list[Generation]:
    query = (
        select(GenerationRow)
        .where(page.create_filter(GenerationRow))
        .order_by(GenerationRow.revision)
        .options(selectinload(GenerationRow.recipes))
    )
    return [Generation.model_validate(row) for row in db.session.scalars(query)]


def load_saved_recipes(user_id: UUID, saved_recipes: list[SavedRecipe]) -> list[Recipe]:
    recipe_ids = [record.recipe_id for record in saved_recipes if not record.is_deleted]
    query = select(RecipeRow).filter_by(user_id=user_id).where(RecipeRow.id.in_(recipe_ids))
    return [Recipe.model_validate(row) for row in db.session.scalars(query)]


def get_server_time(changes: RecordChanges) -> datetime:
    """Cover the records that a server whose clock runs ahead of this one has stored."""
    update_times = [record.updated_at for _, records in changes for record in records]
    return max([get_current_time(), *update_times])
