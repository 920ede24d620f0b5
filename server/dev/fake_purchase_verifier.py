"""Accepts the transaction ids of the app's fake store."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from threepot.models.base import get_current_time
from threepot.ports.purchase_verifier import InvalidPurchaseError, SubscriptionState
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus

PERIOD_DURATION = timedelta(days=30)
TRANSACTION_ID_PATTERN = re.compile(
    r"fake\.(home|pro)\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,13})"
)


class FakePurchaseVerifier:
    """Stateless: an id describes one period, which expires without a renewal."""

    def fetch_subscription(self, transaction_id: str) -> SubscriptionState:
        match = TRANSACTION_ID_PATTERN.fullmatch(transaction_id)
        if match is None:
            raise InvalidPurchaseError("transactionId must be fake.<home|pro>.<user id>.<epoch ms>")
        plan, user_id, epoch_milliseconds = match.groups()
        period_start = datetime.fromtimestamp(int(epoch_milliseconds) / 1000, UTC)
        expires_at = period_start + PERIOD_DURATION
        is_active = get_current_time() < expires_at
        return SubscriptionState(
            store_key=transaction_id,
            # Every id of a user links to this key, which makes them one subscription.
            replaced_store_key=f"fake.{user_id}",
            account_token=UUID(user_id),
            status=SubscriptionStatus.ACTIVE if is_active else SubscriptionStatus.EXPIRED,
            plan=Plan(plan),
            next_plan=Plan(plan),
            payment_id=transaction_id,
            period_start=period_start,
            expires_at=expires_at,
        )

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Do nothing: the fake store refunds no purchase."""
