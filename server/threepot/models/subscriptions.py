from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from threepot.models.base import Base, create_user_id_column, get_current_time
from threepot.schemas.entitlement import Plan, Store
from threepot.schemas.subscriptions import SubscriptionStatus


class SubscriptionRow(Base):
    """The latest `SubscriptionState` of one store subscription, and its period's usage."""

    __tablename__ = "subscriptions"
    __table_args__ = (Index(None, "key_hashes", postgresql_using="gin"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = create_user_id_column(index=True)
    store: Mapped[Store]
    store_key: Mapped[str]
    # Of `store_key` and every key that it replaced. A purchase token can be too long to index.
    key_hashes: Mapped[list[str]]

    status: Mapped[SubscriptionStatus]
    plan: Mapped[Plan]
    next_plan: Mapped[Plan]
    payment_id: Mapped[str]
    period_start: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    # The first `expires_at` reported with `payment_id`, so a grace period does not extend it.
    paid_until: Mapped[datetime]

    # The `payment_id` that started the period that `period_used` counts.
    period_key: Mapped[str]
    period_used: Mapped[int]

    # When the request for the stored state was sent.
    checked_at: Mapped[datetime]
    # Null once the subscription has ended permanently.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def has_access(self) -> bool:
        return self.status.grants_access and get_current_time() < self.expires_at

    @property
    def is_renewal_unchecked(self) -> bool:
        """Whether a renewal has become due since the store last answered."""
        return (
            self.status.grants_access
            and self.next_plan is not Plan.FREE
            and self.checked_at < self.expires_at <= get_current_time()
        )
