from typing import Protocol


class PurchaseVerifier(Protocol):
    """A store's server API."""
