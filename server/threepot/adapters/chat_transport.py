"""The HTTP request of a model call, with retries, bounded by a `time.monotonic` deadline."""

import time
from contextlib import suppress
from http import HTTPStatus
from threading import Timer
from typing import Any

import requests

from threepot.ports.model_error import ModelError

MAX_RETRY_COUNT = 2
DEFAULT_RETRY_DELAY_SECONDS = 0.5


class TransientModelError(ModelError):
    def __init__(self, message: str, retry_delay_seconds: float) -> None:
        super().__init__(message)
        self.retry_delay_seconds = retry_delay_seconds


def post_with_retries(url: str, api_key: str, body: dict[str, Any], deadline: float) -> bytes:
    """Return the body of a 2xx response, or raise `ModelError`."""
    for _ in range(MAX_RETRY_COUNT):
        try:
            return post_once(url, api_key, body, deadline)
        except TransientModelError as error:
            if error.retry_delay_seconds >= deadline - time.monotonic():
                raise
            time.sleep(error.retry_delay_seconds)
    return post_once(url, api_key, body, deadline)


def post_once(url: str, api_key: str, body: dict[str, Any], deadline: float) -> bytes:
    timeout_seconds = deadline - time.monotonic()
    if timeout_seconds <= 0:
        raise ModelError("The deadline passed before the request was sent")
    try:
        with requests.post(
            url,
            json=body,
            headers={"Authorization": f"Bearer {api_key}"},
            timeout=timeout_seconds,
            allow_redirects=False,
            stream=True,
        ) as response:
            check_status(response)
            return read_body(response, deadline)
    except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError) as error:
        message = f"The connection failed with {type(error).__name__}"
        raise TransientModelError(message, DEFAULT_RETRY_DELAY_SECONDS) from error
    except requests.RequestException as error:
        raise ModelError(f"The request failed with {type(error).__name__}") from error


def check_status(response: requests.Response) -> None:
    status = response.status_code
    # The error body is left out, because providers quote the API key or the prompt in it.
    message = f"The model server returned HTTP {status}"
    if status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        retry_after = response.headers.get("Retry-After", "")
        delay = float(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_DELAY_SECONDS
        raise TransientModelError(message, delay)
    if status >= HTTPStatus.MULTIPLE_CHOICES:
        raise ModelError(message)


def read_body(response: requests.Response, deadline: float) -> bytes:
    # The Requests timeout restarts with every byte, so it does not bound a trickling body.
    timer = Timer(deadline - time.monotonic(), interrupt_read, [response])
    timer.start()
    try:
        return response.content
    finally:
        timer.cancel()


def interrupt_read(response: requests.Response) -> None:
    # Each of these means that the read ended just as the timer fired.
    with suppress(OSError, RuntimeError, ValueError):
        response.raw.shutdown()
