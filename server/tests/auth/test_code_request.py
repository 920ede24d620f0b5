from concurrent.futures import ThreadPoolExecutor

import pytest
from pydantic import SecretStr

from tests.auth.client import EMAIL, request_code, request_codes, verify_code
from tests.fakes.mailer import extract_code
from tests.responses import get_error
from threepot.extensions import db


def test_code_is_mailed_to_requested_address(anonymous_client, mailer):
    response = request_code(anonymous_client)

    assert response.status_code == 204
    assert [mail.recipient for mail in mailer.sent_mails] == [EMAIL]


@pytest.mark.parametrize("part_name", ["subject", "text_body", "html_body"])
def test_mail_has_six_unbroken_digits(anonymous_client, mailer, monkeypatch, part_name):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 42)

    request_code(anonymous_client)

    assert extract_code(getattr(mailer.sent_mails[0], part_name)) == "000042"


def test_codes_vary_between_requests(anonymous_client, mailer):
    request_codes(anonymous_client, 5)

    assert len({extract_code(mail.text_body) for mail in mailer.sent_mails}) > 1


def test_stored_code_cannot_be_checked_without_secret(app, settings, code, monkeypatch):
    monkeypatch.setattr(settings, "jwt_secret", SecretStr("other-secret-" * 4))

    response = verify_code(app.test_client(), code)

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize(
    "email",
    [
        "",
        "cook",
        "cook@example",
        "cook@example.com, other@example.com",
        "cook@example.com\r\nBcc: other@example.com",
        "=?utf-8?q?other?=@example.com",
        "co\x00ok@example.com",
        f"{'a' * 250}@example.com",
        None,
    ],
)
def test_malformed_address_is_rejected(anonymous_client, email):
    assert get_error(request_code(anonymous_client, email)) == (422, "invalid_request")


def test_response_does_not_reveal_account(anonymous_client, account):
    known_response = request_code(anonymous_client, account.email)
    unknown_response = request_code(anonymous_client, "unknown@example.com")

    assert known_response.status == unknown_response.status
    assert known_response.headers == unknown_response.headers
    assert known_response.data == unknown_response.data


def test_no_connection_is_held_during_send(anonymous_client, mailer):
    connection_counts = []
    mailer.on_send = lambda mail: connection_counts.append(db.engine.pool.checkedout())

    request_code(anonymous_client)

    assert connection_counts == [0]


def test_failed_send_returns_mail_unavailable(anonymous_client, mailer):
    mailer.is_available = False

    assert get_error(request_code(anonymous_client)) == (503, "mail_unavailable")


def test_failed_send_keeps_previous_code_valid(anonymous_client, mailer, code):
    mailer.is_available = False
    request_code(anonymous_client)

    assert verify_code(anonymous_client, code).status_code == 200


def test_code_is_invalid_until_its_mail_is_accepted(anonymous_client, mailer):
    responses = []

    def verify_in_other_thread(mail):
        with ThreadPoolExecutor() as executor:
            future = executor.submit(verify_code, anonymous_client, extract_code(mail.text_body))
        responses.append(future.result())

    mailer.on_send = verify_in_other_thread

    request_code(anonymous_client)

    assert get_error(responses[0]) == (400, "invalid_code")
