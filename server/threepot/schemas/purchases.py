from pydantic import Field

from threepot.schemas.base import Schema
from threepot.schemas.entitlement import Store


class PurchaseRequest(Schema):
    store: Store
    transaction_id: str = Field(
        pattern="^[!-~]+$",
        max_length=4096,
        description="StoreKit's transaction id, or Google Play's purchase token.",
    )
