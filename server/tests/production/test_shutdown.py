import runpy

import pytest

from dev.deployment.processes import SERVER_DIRECTORY, wait_until
from dev.deployment.servers import run_gunicorn
from threepot.services.deadlines import MODEL_TIMEOUT_SECONDS


@pytest.fixture
def gunicorn(environment):
    with run_gunicorn(environment) as gunicorn:
        yield gunicorn


def test_running_generation_finishes_after_sigterm(
    gunicorn, device, running_generation, model_gate
):
    with device.connect_socket() as socket:
        gunicorn.process.popen.terminate()
        # The disconnection shows that the workers have received the signal.
        wait_until(lambda: not socket.connected, gunicorn.process.read_log)
    model_gate.open()

    assert running_generation.result().status_code == 200


def test_open_socket_does_not_delay_exit_until_graceful_timeout(gunicorn, device):
    with device.connect_socket():
        gunicorn.process.popen.terminate()

        assert gunicorn.process.wait_for_exit() == 0


def test_graceful_timeout_exceeds_model_timeout():
    config = runpy.run_path(str(SERVER_DIRECTORY / "gunicorn.conf.py"))

    assert config["graceful_timeout"] > MODEL_TIMEOUT_SECONDS
