import os
import signal
from datetime import timedelta

import pytest
import requests
from sqlalchemy import update

from dev.deployment.servers import WORKER_COUNT, WORKER_READY_PATTERN
from threepot.extensions import db
from threepot.models.generations import GenerationRow


@pytest.fixture(autouse=True)
def kill_workers_during_generation(gunicorn, running_generation, model_gate):
    """Gunicorn replaces the workers, and the test's requests reach the new ones."""
    worker_pids = gunicorn.process.wait_for_log(WORKER_READY_PATTERN)
    for pid in worker_pids[-WORKER_COUNT:]:
        os.kill(int(pid), signal.SIGKILL)
    assert isinstance(running_generation.exception(), requests.ConnectionError)
    model_gate.open()
    gunicorn.process.wait_for_log(WORKER_READY_PATTERN, len(worker_pids) + WORKER_COUNT)


def test_interrupted_generation_consumes_no_quota(device):
    entitlement = device.send_request("GET", "/entitlement").json()

    assert entitlement["remainingCount"] == 3


def test_generation_succeeds_90_seconds_after_interrupted_one(app, device):
    with app.app_context():
        aged_time = GenerationRow.created_at - timedelta(seconds=90)
        db.session.execute(update(GenerationRow).values(created_at=aged_time))
        db.session.commit()

    assert device.request_generation().status_code == 200
