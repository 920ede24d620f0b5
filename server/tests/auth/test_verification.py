from datetime import timedelta
from itertools import count

import pytest

from tests.auth.client import (
    count_concurrent_outcomes,
    request_code,
    sign_in_user,
    verify_code,
)
from tests.responses import get_error

INVALID_CODE = (400, "invalid_code")


@pytest.fixture(autouse=True)
def distinct_codes(monkeypatch):
    numbers = count(100_000)
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))


def submit_attempts(client, code, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, code)


def test_correct_code_returns_working_token(anonymous_client, code):
    token = verify_code(anonymous_client, code).json["token"]

    response = anonymous_client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "cook@example.com",
        "Cook@Example.COM",
        "  cook@example.com\n",
        "\u00a0cook@example.com\u00a0",
        "\u202acook@example.com\u202c\u200b",
        "Cook <cook@example.com>",
    ],
)
def test_spellings_of_address_sign_in_to_one_account(anonymous_client, mailer, account, email):
    credentials = sign_in_user(anonymous_client, mailer, email)

    assert (credentials["userId"], credentials["email"]) == (str(account.id), "cook@example.com")


def test_pasted_code_may_have_surrounding_whitespace(anonymous_client, code):
    assert verify_code(anonymous_client, f" {code}\n").status_code == 200


@pytest.mark.parametrize("malformed_code", ["", "12345", "1234567", "abcdef", 123456, None])
def test_malformed_code_is_rejected(anonymous_client, malformed_code):
    assert get_error(verify_code(anonymous_client, malformed_code)) == (422, "invalid_request")


def test_wrong_code_is_invalid(anonymous_client, wrong_code):
    assert get_error(verify_code(anonymous_client, wrong_code)) == INVALID_CODE


def test_code_is_invalid_for_other_address(anonymous_client, code):
    request_code(anonymous_client, "other@example.com")

    assert get_error(verify_code(anonymous_client, code, "other@example.com")) == INVALID_CODE


def test_new_code_invalidates_previous_code(anonymous_client, code):
    request_code(anonymous_client)

    assert get_error(verify_code(anonymous_client, code)) == INVALID_CODE


def test_previous_code_stays_invalid_after_new_code_is_used(anonymous_client, mailer, code):
    sign_in_user(anonymous_client, mailer)

    assert get_error(verify_code(anonymous_client, code)) == INVALID_CODE


def test_concurrent_requests_use_code_once(app, code):
    outcomes = count_concurrent_outcomes(lambda: verify_code(app.test_client(), code), 10)

    assert outcomes == {200: 1, "invalid_code": 9}


def test_code_is_valid_within_ten_minutes(anonymous_client, clock, code):
    clock.shift(timedelta(minutes=9, seconds=59))

    assert verify_code(anonymous_client, code).status_code == 200


def test_code_expires_after_ten_minutes(anonymous_client, clock, code):
    clock.shift(timedelta(minutes=10))

    assert get_error(verify_code(anonymous_client, code)) == (400, "code_expired")


def test_fifth_attempt_can_succeed(anonymous_client, code, wrong_code):
    submit_attempts(anonymous_client, wrong_code, 4)

    assert verify_code(anonymous_client, code).status_code == 200


def test_sixth_attempt_fails_with_correct_code(anonymous_client, code, wrong_code):
    submit_attempts(anonymous_client, wrong_code, 5)

    assert get_error(verify_code(anonymous_client, code)) == (400, "too_many_attempts")


def test_new_code_has_its_own_attempts(anonymous_client, mailer, wrong_code):
    submit_attempts(anonymous_client, wrong_code, 5)

    assert "token" in sign_in_user(anonymous_client, mailer)


def test_concurrent_requests_get_exactly_five_attempts(app, wrong_code):
    outcomes = count_concurrent_outcomes(lambda: verify_code(app.test_client(), wrong_code), 20)

    assert outcomes == {"invalid_code": 5, "too_many_attempts": 15}


@pytest.mark.parametrize("elapsed_minutes", [0, 10])
def test_error_does_not_reveal_recent_sign_in(anonymous_client, clock, code, elapsed_minutes):
    verify_code(anonymous_client, code)
    clock.shift(timedelta(minutes=elapsed_minutes))

    known_response = verify_code(anonymous_client, "000000")
    unknown_response = verify_code(anonymous_client, "000000", "unknown@example.com")

    assert known_response.json == unknown_response.json
