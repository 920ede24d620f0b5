"""Sign-in requests."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor

EMAIL = "cook@example.com"


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/code", json={"email": email}, **options)


def request_codes(client, code_count, email=EMAIL):
    for _ in range(code_count):
        assert request_code(client, email).status_code == 204


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in_user(client, mailer, email=EMAIL):
    request_code(client, email)
    return verify_code(client, mailer.get_latest_code(), email).json


def count_concurrent_outcomes(send_request, request_count):
    """Count the responses by error code, or by status if they succeeded."""
    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(lambda _: send_request(), range(request_count))
    return Counter(
        response.status_code if response.status_code < 400 else response.json["code"]
        for response in responses
    )
