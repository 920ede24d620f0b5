"""Converts the App Store's verified payloads to a `SubscriptionState`."""

from uuid import UUID

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Status import Status
from pydantic import AwareDatetime

from threepot.adapters.store_products import PLAN_BY_PRODUCT_ID
from threepot.ports.purchase_verifier import InvalidPurchaseError, StoreError, SubscriptionState
from threepot.schemas.base import Schema
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus

STATUS_BY_APP_STORE_STATUS = {
    Status.ACTIVE: SubscriptionStatus.ACTIVE,
    Status.BILLING_GRACE_PERIOD: SubscriptionStatus.GRACE_PERIOD,
    Status.BILLING_RETRY: SubscriptionStatus.ON_HOLD,
    Status.EXPIRED: SubscriptionStatus.EXPIRED,
    Status.REVOKED: SubscriptionStatus.EXPIRED,
}


class TransactionInfo(Schema):
    original_transaction_id: str
    web_order_line_item_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    app_account_token: UUID | None


class RenewalInfo(Schema):
    auto_renew_status: AutoRenewStatus
    auto_renew_product_id: str | None
    grace_period_expires_date: AwareDatetime | None


class AppStoreSubscription(Schema):
    """The fields that the server reads. Apple's library types every field as optional."""

    status: Status
    transaction: TransactionInfo
    renewal: RenewalInfo


def select_subscription(
    subscriptions: list[AppStoreSubscription], transaction_id: str
) -> AppStoreSubscription:
    """Of a customer's subscriptions, return the one that `transaction_id` began, or the latest."""
    if not subscriptions:
        raise StoreError("The App Store listed no subscription for transactionId")
    candidates = [
        item for item in subscriptions if item.transaction.product_id in PLAN_BY_PRODUCT_ID
    ]
    if not candidates:
        raise InvalidPurchaseError("No productId of the App Store customer is a plan")
    return max(
        candidates,
        key=lambda item: (
            item.transaction.original_transaction_id == transaction_id,
            item.transaction.purchase_date,
        ),
    )


def convert_subscription(subscription: AppStoreSubscription) -> SubscriptionState:
    transaction, renewal = subscription.transaction, subscription.renewal
    plan = PLAN_BY_PRODUCT_ID[transaction.product_id]
    renewal_plan = PLAN_BY_PRODUCT_ID.get(renewal.auto_renew_product_id or "", plan)
    is_in_grace_period = subscription.status is Status.BILLING_GRACE_PERIOD
    grace_period_end = renewal.grace_period_expires_date if is_in_grace_period else None
    return SubscriptionState(
        store_key=transaction.original_transaction_id,
        account_token=transaction.app_account_token,
        status=STATUS_BY_APP_STORE_STATUS[subscription.status],
        plan=plan,
        next_plan=renewal_plan if renewal.auto_renew_status is AutoRenewStatus.ON else Plan.FREE,
        # Unlike transactionId, this does not change on a restore.
        payment_id=transaction.web_order_line_item_id,
        period_start=transaction.purchase_date,
        expires_at=grace_period_end or transaction.expires_date,
    )
