from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from threepot.models.base import Base, create_user_id_column, get_current_time


class UsageKind(StrEnum):
    DETECTION = auto()
    FAILED_GENERATION = auto()


class UsageEventRow(Base):
    """A model call that no quota pays for. The daily limits count these rows."""

    __tablename__ = "usage_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = create_user_id_column(index=True)
    kind: Mapped[UsageKind]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
