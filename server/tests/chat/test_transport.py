import socket
import time
from threading import Event
from types import SimpleNamespace

import pytest
from werkzeug import Response

from tests.detection.client import post_photo
from tests.fakes.chat_server import build_completion, build_json_response
from tests.generations.client import (
    WAIT_TIMEOUT_SECONDS,
    assert_failed_without_charge,
    post_generation,
)
from tests.responses import get_error
from threepot.adapters import chat_transport
from threepot.services import deadlines

TRICKLE_INTERVAL_SECONDS = 0.02
PRIVATE_TEXT = "test-key saffron"


class SlowResponses:
    """WSGI applications that do not finish their response during the test."""

    def __init__(self):
        self.is_test_finished = Event()
        self.is_body_closed = Event()

    def send_nothing(self, environ, start_response):
        self.is_test_finished.wait()
        return Response()(environ, start_response)

    def trickle_headers(self, environ, start_response):
        connection = environ["werkzeug.socket"]
        connection.sendall(b"HTTP/1.1 200 OK\r\nX-Padding: ")
        while not self.is_test_finished.wait(TRICKLE_INTERVAL_SECONDS):
            connection.sendall(b"x")
        return drop_connection(environ, start_response)

    def trickle_body(self, environ, start_response):
        start_response("200 OK", [])
        try:
            while not self.is_test_finished.wait(TRICKLE_INTERVAL_SECONDS):
                yield b" "
        finally:
            self.is_body_closed.set()


def drop_connection(environ, start_response):
    environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
    raise ConnectionAbortedError


@pytest.fixture
def slow_responses(chat_client, monkeypatch):
    monkeypatch.setattr(deadlines, "MODEL_TIMEOUT_SECONDS", 1.5)
    responses = SlowResponses()
    yield responses
    responses.is_test_finished.set()


@pytest.mark.parametrize("status", [307, 400, 401, 403, 404, 422])
def test_permanent_http_error_fails_without_retry(account, chat_server, status):
    chat_server.queued_responses = [Response("Refused", status, {"Location": "/v2"})]

    assert_failed_without_charge(post_generation(account), account)


def test_invalid_output_fails_without_retry(account, chat_server):
    chat_server.queued_responses = [build_json_response(build_completion("{}"))]

    assert_failed_without_charge(post_generation(account), account)


TRANSIENT_FAILURES = {
    "429": Response(status=429),
    "500": Response(status=500),
    "503": Response(status=503, headers={"Retry-After": "Wed, 21 Oct 2015 07:28:00 GMT"}),
    "dropped_connection": drop_connection,
    "dropped_body": Response(iter([b"{"]), headers={"Content-Length": "100"}),
}


@pytest.mark.parametrize("name", TRANSIENT_FAILURES)
def test_transient_failure_is_retried_twice(account, chat_server, name):
    chat_server.queued_responses = [TRANSIENT_FAILURES[name]] * 2

    assert post_generation(account).status_code == 200


@pytest.mark.parametrize("name", TRANSIENT_FAILURES)
def test_third_transient_failure_consumes_nothing(account, chat_server, name):
    chat_server.queued_responses = [TRANSIENT_FAILURES[name]] * 3

    assert_failed_without_charge(post_generation(account), account)


def test_retry_waits_for_retry_after_seconds(account, chat_server, monkeypatch):
    delays = []
    fake_time = SimpleNamespace(monotonic=time.monotonic, sleep=delays.append)
    monkeypatch.setattr(chat_transport, "time", fake_time)
    chat_server.queued_responses = [Response(status=429, headers={"Retry-After": "7"})]

    post_generation(account)

    assert delays == [7]


def test_retry_after_beyond_deadline_fails_with_http_status(account, chat_server, caplog):
    chat_server.queued_responses = [Response(status=429, headers={"Retry-After": "60"})]

    post_generation(account)

    assert "Generation failed: The model server returned HTTP 429" in caplog.messages


@pytest.mark.parametrize("name", ["send_nothing", "trickle_headers", "trickle_body"])
def test_unfinished_response_fails_at_deadline(account, chat_server, slow_responses, name):
    chat_server.queued_responses = [getattr(slow_responses, name)]

    assert_failed_without_charge(post_generation(account), account)


def test_unfinished_detection_fails_at_deadline(account, chat_server, slow_responses):
    chat_server.queued_responses = [slow_responses.trickle_headers]

    assert get_error(post_photo(account)) == (502, "detection_failed")


def test_trickling_body_is_disconnected_at_deadline(account, chat_server, slow_responses):
    chat_server.queued_responses = [slow_responses.trickle_body]

    post_generation(account)

    assert slow_responses.is_body_closed.wait(WAIT_TIMEOUT_SECONDS)


@pytest.mark.parametrize(
    "model_response",
    [
        Response(PRIVATE_TEXT, 401),
        build_json_response({"error": {"message": PRIVATE_TEXT}}),
        build_json_response(build_completion(None, refusal=PRIVATE_TEXT)),
        build_json_response(build_completion(f'{{"quickest": "{PRIVATE_TEXT}"}}')),
    ],
    ids=["http_error", "top_level_error", "refusal", "invalid_output"],
)
def test_failure_is_logged_without_key_or_user_text(account, chat_server, caplog, model_response):
    chat_server.queued_responses = [model_response]

    response = post_generation(account, pantry=[{"name": "saffron"}])

    assert "Generation failed" in caplog.text
    assert not any(word in caplog.text + response.text for word in PRIVATE_TEXT.split())
