"""Converts Google Play's `SubscriptionPurchaseV2` resource to a `SubscriptionState`."""

from uuid import UUID

from pydantic import AliasChoices, AliasPath, AwareDatetime, Field, OnErrorOmit

from threepot.adapters.store_products import PLAN_BY_PRODUCT_ID
from threepot.ports.purchase_verifier import (
    InvalidPurchaseError,
    PurchasePendingError,
    StoreError,
    SubscriptionState,
)
from threepot.schemas.base import Schema
from threepot.schemas.entitlement import Plan
from threepot.schemas.subscriptions import SubscriptionStatus

CANCELED_STATE = "SUBSCRIPTION_STATE_CANCELED"
STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    CANCELED_STATE: SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.PAUSED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.EXPIRED,
}
ACCOUNT_TOKEN_PATHS = AliasChoices(
    AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    # A resubscription in the Play Store carries only the expired purchase's identifiers.
    AliasPath(
        "outOfAppPurchaseContext",
        "expiredExternalAccountIdentifiers",
        "obfuscatedExternalAccountId",
    ),
)


class PaidLineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime
    latest_successful_order_id: str
    is_auto_renew_enabled: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )
    deferred_product_id: str | None = Field(
        default=None, validation_alias=AliasPath("deferredItemReplacement", "productId")
    )


class SubscriptionPurchase(Schema):
    subscription_state: str
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    account_token: UUID | None = Field(default=None, validation_alias=ACCOUNT_TOKEN_PATHS)
    # Omits unpaid items, such as the new product of a deferred downgrade: they have no order.
    line_items: list[OnErrorOmit[PaidLineItem]] = Field(default_factory=list)


def convert_purchase(purchase_token: str, purchase: SubscriptionPurchase) -> SubscriptionState:
    status = convert_status(purchase.subscription_state)
    if not purchase.line_items:
        raise StoreError("Google Play response: lineItems has no paid item")
    item = max(purchase.line_items, key=lambda item: item.expiry_time)
    if item.product_id not in PLAN_BY_PRODUCT_ID:
        raise InvalidPurchaseError(f"productId {item.product_id} is not a plan")
    is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    is_canceled = purchase.subscription_state == CANCELED_STATE
    return SubscriptionState(
        store_key=purchase_token,
        replaced_store_key=purchase.linked_purchase_token,
        account_token=purchase.account_token,
        status=status,
        plan=PLAN_BY_PRODUCT_ID[item.product_id],
        next_plan=Plan.FREE if is_canceled else get_next_plan(item),
        payment_id=item.latest_successful_order_id,
        expires_at=item.expiry_time,
        needs_acknowledgement=is_unacknowledged and status.grants_access,
    )


def convert_status(subscription_state: str) -> SubscriptionStatus:
    message = f"subscriptionState is {subscription_state}"
    if subscription_state == "SUBSCRIPTION_STATE_PENDING":
        raise PurchasePendingError(message)
    if subscription_state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
        raise InvalidPurchaseError(message)
    if subscription_state not in STATUS_BY_STATE:
        raise StoreError(message)
    return STATUS_BY_STATE[subscription_state]


def get_next_plan(item: PaidLineItem) -> Plan:
    if item.deferred_product_id in PLAN_BY_PRODUCT_ID:
        return PLAN_BY_PRODUCT_ID[item.deferred_product_id]
    return PLAN_BY_PRODUCT_ID[item.product_id] if item.is_auto_renew_enabled else Plan.FREE
