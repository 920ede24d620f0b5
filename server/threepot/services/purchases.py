"""Verifies the transactions that the app submits after a purchase or Restore."""

import logging
from uuid import UUID

from threepot.errors import ApiError
from threepot.ports.purchase_verifier import (
    InvalidPurchaseError,
    PurchasePendingError,
    StoreError,
)
from threepot.schemas.entitlement import Entitlement, Store
from threepot.schemas.errors import ErrorCode
from threepot.services.entitlement import calculate_entitlement
from threepot.services.revisions import load_user
from threepot.services.subscriptions import StoreNotConfiguredError, sync_subscription

logger = logging.getLogger(__name__)


def verify_purchase(user_id: UUID, store: Store, transaction_id: str) -> Entitlement:
    try:
        owner_id = sync_subscription(user_id, store, transaction_id)
    except StoreError as error:
        logger.warning("Purchase verification for user %s failed: %s", user_id, error)
        raise ApiError(get_error_code(error), str(error)) from error
    # The app discards the transaction on this error, so it was first saved for its owner.
    if owner_id != user_id:
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT, "transactionId belongs to another account"
        )
    return calculate_entitlement(load_user(user_id))


def get_error_code(error: StoreError) -> ErrorCode:
    match error:
        case InvalidPurchaseError():
            return ErrorCode.INVALID_PURCHASE
        case PurchasePendingError():
            return ErrorCode.PURCHASE_PENDING
        case StoreNotConfiguredError():
            return ErrorCode.STORE_NOT_CONFIGURED
        case _:
            return ErrorCode.STORE_UNAVAILABLE
