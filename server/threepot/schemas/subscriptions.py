from enum import StrEnum, auto


class SubscriptionStatus(StrEnum):
    # Paid, whether or not it will renew.
    ACTIVE = auto()
    # A charge failed, and access continues while the store retries it.
    GRACE_PERIOD = auto()
    # A charge failed, and access is suspended while the store retries it.
    ON_HOLD = auto()
    PAUSED = auto()
    # Ended or refunded.
    EXPIRED = auto()

    @property
    def grants_access(self) -> bool:
        return self in (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD)

    @property
    def has_payment_problem(self) -> bool:
        return self in (SubscriptionStatus.GRACE_PERIOD, SubscriptionStatus.ON_HOLD)
