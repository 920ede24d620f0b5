from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus


class StoreError(Exception):
    """A store request failed, possibly temporarily. The message holds no transaction id."""


class PurchasePendingError(StoreError):
    """The first payment is incomplete."""


class InvalidPurchaseError(StoreError):
    """The transaction id can never grant a plan, so the app may discard it."""


class SubscriptionGoneError(InvalidPurchaseError):
    """The subscription has ended, and the store no longer reports on it."""


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """A subscription as its store reports it."""

    # Apple's originalTransactionId or Google's purchase token. Also a valid `transaction_id`.
    store_key: str
    # Google issues a new token for a plan change, and links it to the previous one.
    replaced_store_key: str | None = None
    # The user id that the app passed to the store. None for a purchase made outside the app.
    account_token: UUID | None
    status: SubscriptionStatus
    plan: Plan
    next_plan: Plan
    # Identifies the latest successful charge.
    payment_id: str
    # Set if every charge starts a full period, as on the App Store. Google Play reports no start.
    period_start: datetime | None = None
    # The end of access, including a grace period.
    expires_at: datetime
    needs_acknowledgement: bool = False


class PurchaseVerifier(Protocol):
    """A store's server API. Both methods raise `StoreError` on failure."""

    def fetch_subscription(self, transaction_id: str) -> SubscriptionState:
        """Return the current state of the subscription that `transaction_id` belongs to."""

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Confirm delivery, without which the store refunds the purchase."""
