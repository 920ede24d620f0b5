from enum import StrEnum, auto

from pydantic import Field

from threepot.schemas.base import Schema, Timestamp
from threepot.schemas.entitlement import Entitlement
from threepot.schemas.generations import Generation
from threepot.schemas.recipes import Recipe
from threepot.schemas.records import (
    CookEvent,
    PantryItem,
    Profile,
    SavedRecipe,
    ShoppingItem,
    SkippedDish,
)


class RecordChanges(Schema):
    """Whole records by collection. A deletion is a record with `isDeleted`."""

    profiles: list[Profile] = Field(default_factory=list)
    pantry_items: list[PantryItem] = Field(default_factory=list)
    shopping_items: list[ShoppingItem] = Field(default_factory=list)
    saved_recipes: list[SavedRecipe] = Field(default_factory=list)
    skipped_dishes: list[SkippedDish] = Field(default_factory=list)
    cook_events: list[CookEvent] = Field(default_factory=list)


class SyncQuery(Schema):
    since_revision: int = Field(default=0, ge=0, lt=2**53)


class SyncRequest(SyncQuery):
    changes: RecordChanges


class RejectionReason(StrEnum):
    LIMIT_REACHED = auto()
    INVALID_REFERENCE = auto()


class Rejection(Schema):
    id: str = Field(description="The record's `id`, `recipeId` or `dishKey`.")
    reason: RejectionReason


class SyncResponse(Schema):
    revision: int = Field(description="The `sinceRevision` of the next request.")
    has_more: bool
    server_time: Timestamp = Field(description="No `updatedAt` up to `revision` is later.")
    changes: RecordChanges
    generations: list[Generation] = Field(description="New ones among the user's latest 20.")
    recipes: list[Recipe] = Field(description="The recipes of `changes.savedRecipes`.")
    rejections: list[Rejection] = Field(description="Every other sent change is acknowledged.")
    entitlement: Entitlement
