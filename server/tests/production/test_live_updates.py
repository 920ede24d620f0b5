from contextlib import ExitStack, closing

import pytest
import time_machine
from redis import Redis
from websocket import create_connection

from dev.deployment.processes import TIMEOUT_SECONDS, wait_until
from dev.deployment.servers import CELERY_ARGUMENTS, WORKER_COUNT, run_module
from tests.subscriptions import subscribe_account
from tests.sync.client import pull_page
from tests.sync.records import create_pantry_item
from threepot.services.subscriptions import MAX_UNVERIFIED_DURATION


@pytest.fixture
def sockets(device, redis):
    """At least one socket per worker. A worker subscribes to Redis at its first connection."""
    with ExitStack() as stack, Redis.from_url(redis.url) as redis_client:
        sockets = []

        def connect_and_check_workers():
            sockets.append(stack.enter_context(device.connect_socket()))
            [(_, subscriber_count)] = redis_client.pubsub_numsub("flask-socketio")
            return subscriber_count == WORKER_COUNT

        wait_until(connect_and_check_workers, lambda: f"{len(sockets)} sockets on one worker")
        yield sockets


def test_push_reaches_sockets_of_every_worker(device, sockets):
    device.send_request("PUT", "/sync", {"changes": {"pantryItems": [create_pantry_item()]}})

    events = [socket.receive(TIMEOUT_SECONDS) for socket in sockets]

    assert events == [["records_changed", {"revision": 1}]] * len(sockets)


def test_change_of_scheduled_job_reaches_socket(environment, account, purchase_verifiers, device):
    # The job ends a subscription this old without an answer from the store.
    with time_machine.travel(-MAX_UNVERIFIED_DURATION):
        subscribe_account(account, purchase_verifiers, "home")
    expected_revision = pull_page(account)["revision"] + 1

    with (
        device.connect_socket() as socket,
        run_module(["scheduler"], {"REDIS_URL": environment["REDIS_URL"]}),
        run_module(CELERY_ARGUMENTS, environment),
    ):
        event = socket.receive(TIMEOUT_SECONDS)

    assert event == ["records_changed", {"revision": expected_revision}]


def test_handshake_accepts_origin_of_tls_proxy(gunicorn):
    url = f"{gunicorn.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"

    with closing(create_connection(url, TIMEOUT_SECONDS, origin="https://api.example")) as socket:
        assert socket.getstatus() == 101
