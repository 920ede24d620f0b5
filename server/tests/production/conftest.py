"""Real processes on the test database. The tests of one module share them."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from benchmarks.simulated_model import create_simulated_model
from dev.deployment.device import Device
from dev.deployment.model_gate import ModelGate
from dev.deployment.servers import create_environment, run_gunicorn, run_redis
from dev.loopback_server import serve_on_loopback


@pytest.fixture(scope="module")
def model_app():
    return create_simulated_model(first_token_seconds=0, tokens_per_second=float("inf"))


@pytest.fixture(scope="module", autouse=True)
def model_gate(model_app):
    return ModelGate(model_app)


@pytest.fixture(scope="module")
def redis():
    with run_redis() as redis:
        yield redis


@pytest.fixture(scope="module")
def environment(settings, redis, model_app):
    with serve_on_loopback(model_app) as model_url:
        yield create_environment(settings, redis.url, model_url)


@pytest.fixture(scope="module")
def gunicorn(environment):
    with run_gunicorn(environment) as gunicorn:
        yield gunicorn


@pytest.fixture
def device(gunicorn, account):
    return Device(gunicorn.url, account.token)


@pytest.fixture
def running_generation(device, model_gate):
    """The future response of a generation that runs until `model_gate` opens."""
    with ThreadPoolExecutor() as executor:
        model_gate.close()
        future = executor.submit(device.request_generation)
        model_gate.wait_for_generations(1)
        yield future
        model_gate.open()
