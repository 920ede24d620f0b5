"""The collections that the app syncs, and the rules in which they differ."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import InstrumentedAttribute

from threepot.models.recipes import RecipeRow
from threepot.models.records import (
    CookEventRow,
    PantryItemRow,
    ProfileRow,
    SavedRecipeRow,
    ShoppingItemRow,
    SkippedDishRow,
    SyncedRow,
)
from threepot.models.users import UserRow
from threepot.schemas.pantry import MAX_PANTRY_ITEM_COUNT
from threepot.schemas.records import SyncedRecord

MAX_SHOPPING_ITEM_COUNT = 200

RecordKey = UUID | str


@dataclass(frozen=True)
class Reference:
    """A record field whose value must be the id of a row that the same user owns."""

    field_name: str
    id_column: InstrumentedAttribute[UUID]
    owner_column: InstrumentedAttribute[UUID]


@dataclass(frozen=True)
class Collection:
    # The field of RecordChanges that holds this collection.
    name: str
    row_class: type[SyncedRow]
    key_name: str = "id"
    max_live_count: int | None = None
    reference: Reference | None = None

    def get_key(self, record: SyncedRecord | SyncedRow) -> RecordKey:
        key: RecordKey = getattr(record, self.key_name)
        return key


USER_REFERENCE = Reference("id", UserRow.id, UserRow.id)
RECIPE_REFERENCE = Reference("recipe_id", RecipeRow.id, RecipeRow.user_id)

COLLECTIONS = [
    Collection("profiles", ProfileRow, reference=USER_REFERENCE),
    Collection("pantry_items", PantryItemRow, max_live_count=MAX_PANTRY_ITEM_COUNT),
    Collection("shopping_items", ShoppingItemRow, max_live_count=MAX_SHOPPING_ITEM_COUNT),
    Collection("saved_recipes", SavedRecipeRow, key_name="recipe_id", reference=RECIPE_REFERENCE),
    Collection("skipped_dishes", SkippedDishRow, key_name="dish_key"),
    Collection("cook_events", CookEventRow, reference=RECIPE_REFERENCE),
]
