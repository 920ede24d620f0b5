import signal

import pytest
import trustme

from dev.loopback_server import LOOPBACK_HOST
from tests.auth.smtp_server import run_smtp_server
from tests.fakes.mailer import extract_code
from tests.sync.records import create_pantry_item
from threepot.services.sign_in_codes import MAX_ATTEMPT_COUNT


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server("none", trustme.CA().issue_cert(LOOPBACK_HOST)) as smtp_server:
        yield smtp_server


@pytest.fixture(scope="module")
def environment(environment, smtp_server):
    return environment | {"SMTP_HOST": LOOPBACK_HOST, "SMTP_PORT": str(smtp_server.port)}


@pytest.fixture(
    scope="module",
    autouse=True,
    params=[signal.SIGSTOP, signal.SIGKILL],
    ids=["unresponsive", "stopped"],
)
def interrupt_redis(request, redis, gunicorn):
    redis.process.popen.send_signal(request.param)


def test_sync_stores_change(device):
    item = create_pantry_item()

    response = device.send_request("PUT", "/sync", {"changes": {"pantryItems": [item]}})

    assert response.json()["changes"]["pantryItems"] == [item]


def test_generation_returns_three_recipes(device):
    assert len(device.request_generation().json()["recipes"]) == 3


@pytest.mark.parametrize(
    ("failed_attempt_count", "expected_result"),
    [(MAX_ATTEMPT_COUNT - 1, (200, None)), (MAX_ATTEMPT_COUNT, (400, "too_many_attempts"))],
)
def test_attempt_limit_of_code_holds(device, smtp_server, failed_attempt_count, expected_result):
    body = {"email": "new@example.com"}
    device.send_request("POST", "/auth/code", body).raise_for_status()
    code = extract_code(smtp_server.messages[-1].get_body(["plain"]).get_content())
    incorrect_code = f"{(int(code) + 1) % 1_000_000:06d}"
    for _ in range(failed_attempt_count):
        device.send_request("POST", "/auth/verify", body | {"code": incorrect_code})

    response = device.send_request("POST", "/auth/verify", body | {"code": code})

    assert (response.status_code, response.json().get("code")) == expected_result
