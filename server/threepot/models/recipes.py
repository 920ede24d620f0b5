from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from threepot.models.base import Base, create_user_id_column, get_current_time
from threepot.schemas.locale import Language
from threepot.schemas.recipes import DishIllustration, ReportReason, Slot


class RecipeRow(Base):
    __tablename__ = "recipes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "generation_id"],
            ["generations.user_id", "generations.id"],
            ondelete="CASCADE",
        ),
        UniqueConstraint("user_id", "generation_id", "slot"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID]
    generation_id: Mapped[UUID]
    slot: Mapped[Slot]
    title: Mapped[str]
    dish_key: Mapped[str]
    illustration: Mapped[DishIllustration]
    language: Mapped[Language]
    minutes: Mapped[int]
    serving_count: Mapped[int]
    cost_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    currency_exponent: Mapped[int]
    allergens: Mapped[list[str]]
    ingredients: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    steps: Mapped[list[str]]
    english_steps: Mapped[list[str] | None]


class RecipeReportRow(Base):
    __tablename__ = "recipe_reports"

    recipe_id: Mapped[UUID] = mapped_column(
        ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = create_user_id_column(index=True)
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    recipe: Mapped[RecipeRow] = relationship(lazy="selectin")
