from datetime import UTC, datetime

import pytest
import time_machine

from tests.auth.client import request_code


@pytest.fixture
def clock():
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def code(clock, anonymous_client, mailer):
    """The code that was just mailed to `EMAIL`."""
    request_code(anonymous_client)
    return mailer.get_latest_code()


@pytest.fixture
def wrong_code(code):
    return "000001" if code == "000000" else "000000"
