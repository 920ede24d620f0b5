from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from threepot.models.base import Base, create_user_id_column
from threepot.schemas.entitlement import Store


class SubscriptionRow(Base):
    __tablename__ = "subscriptions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = create_user_id_column(index=True)
    store: Mapped[Store]
