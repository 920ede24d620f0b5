from datetime import UTC, datetime

import pytest
import time_machine

from tests.subscriptions import subscribe_account
from threepot.schemas.entitlement import Plan


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 3, 1, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def subscription(account, purchase_verifiers):
    """The home plan of `account`, bought at the start of the test."""
    return subscribe_account(account, purchase_verifiers, Plan.HOME)
