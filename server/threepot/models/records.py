"""The rows of synced records. Each primary key starts with the owner's id."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from threepot.models.base import Base, create_user_id_column
from threepot.schemas.locale import Language
from threepot.schemas.preferences import Diet
from threepot.schemas.recipes import Category
from threepot.schemas.records import PantrySource


class SyncedRow(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = create_user_id_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "user_id", "revision"),)


class ProfileRow(SyncedRow):
    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    country: Mapped[str]
    currency: Mapped[str]
    language: Mapped[Language]
    speech_rate: Mapped[float]
    diet: Mapped[Diet]
    allergens: Mapped[list[str]]
    serving_count: Mapped[int]
    has_ai_consent: Mapped[bool]


class PantryItemRow(SyncedRow):
    __tablename__ = "pantry_items"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    english_name: Mapped[str | None]
    quantity_text: Mapped[str | None]
    is_leftover: Mapped[bool]
    source: Mapped[PantrySource]
    added_at: Mapped[datetime]
    freshness_confirmed_at: Mapped[datetime | None]


class ShoppingItemRow(SyncedRow):
    __tablename__ = "shopping_items"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    english_name: Mapped[str | None]
    amount: Mapped[str | None]
    is_recipe_amount: Mapped[bool]
    category: Mapped[Category]
    recipe_id: Mapped[UUID | None]
    recipe_title: Mapped[str | None]
    created_at: Mapped[datetime]


class SavedRecipeRow(SyncedRow):
    __tablename__ = "saved_recipes"

    recipe_id: Mapped[UUID] = mapped_column(primary_key=True)
    saved_at: Mapped[datetime]


class SkippedDishRow(SyncedRow):
    __tablename__ = "skipped_dishes"

    dish_key: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    language: Mapped[Language]
    skipped_at: Mapped[datetime]


class CookEventRow(SyncedRow):
    __tablename__ = "cook_events"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipe_id: Mapped[UUID]
    dish_key: Mapped[str]
    cooked_at: Mapped[datetime]
    photo_file_name: Mapped[str | None]
