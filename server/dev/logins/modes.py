"""The test logins. README.md lists them."""

import re
from dataclasses import dataclass

from threepot.schemas.entitlement import Plan

TEST_LOGIN_PATTERN = re.compile(r"(?P<name>[^+@]+)(\+[^@]*)?@example\.com")


@dataclass(frozen=True)
class LoginMode:
    is_stocked: bool = True
    has_stale_leftovers: bool = False
    plan: Plan = Plan.FREE
    is_quota_exhausted: bool = False
    is_model_failing: bool = False
    model_delay_seconds: int = 0


MODE_BY_NAME = {
    "new": LoginMode(is_stocked=False),
    "stocked": LoginMode(),
    "stale": LoginMode(has_stale_leftovers=True),
    "exhausted": LoginMode(is_quota_exhausted=True),
    "subscriber": LoginMode(plan=Plan.HOME),
    "subscriber-exhausted": LoginMode(plan=Plan.HOME, is_quota_exhausted=True),
    "failing": LoginMode(is_model_failing=True),
    "slow": LoginMode(model_delay_seconds=20),
}


def find_login_mode(email: str) -> LoginMode | None:
    match = TEST_LOGIN_PATTERN.fullmatch(email)
    return MODE_BY_NAME.get(match["name"]) if match else None
