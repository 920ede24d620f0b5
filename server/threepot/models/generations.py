from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, case, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from threepot.models.base import Base, create_user_id_column, get_current_time
from threepot.models.recipes import RecipeRow
from threepot.schemas.locale import Language
from threepot.schemas.recipes import Slot

SLOT_ORDER = case({slot.value: index for index, slot in enumerate(Slot)}, value=RecipeRow.slot)


class GenerationStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class GenerationRow(Base):
    __tablename__ = "generations"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(
            "uq_generations_pending_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    user_id: Mapped[UUID] = create_user_id_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A failed `id` runs again, so `id` alone does not identify the request that owns the row.
    attempt_id: Mapped[UUID] = mapped_column(default=uuid4)
    status: Mapped[GenerationStatus]
    pantry_snapshot: Mapped[list[str]]
    country: Mapped[str]
    language: Mapped[Language]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set on success, which is when the generation enters sync.
    revision: Mapped[int | None] = mapped_column(BigInteger)
    # The counter to charge: a subscription's period, or the free quota when `period_key` is null.
    subscription_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("subscriptions.id", ondelete="SET NULL"), index=True
    )
    period_key: Mapped[str | None]

    recipes: Mapped[list[RecipeRow]] = relationship(order_by=SLOT_ORDER, passive_deletes="all")

    @property
    def pantry_item_count(self) -> int:
        return len(self.pantry_snapshot)
