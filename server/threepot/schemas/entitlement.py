from enum import StrEnum, auto

from pydantic import Field

from threepot.schemas.base import Schema, Timestamp


class Plan(StrEnum):
    FREE = auto()
    HOME = auto()
    PRO = auto()


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()


class Entitlement(Schema):
    plan: Plan
    remaining_count: int
    period_limit: int
    period_end: Timestamp | None = Field(description="Null on the free plan, which never resets.")
    next_plan: Plan = Field(description="The plan after `periodEnd`; `free` once cancelled.")
    store: Store | None = Field(description="The store that bills, or may again bill, this user.")
    has_payment_problem: bool = Field(description="The store is retrying a failed charge.")
    revision: int = Field(description="The user's revision. Of two entitlements, the higher wins.")
