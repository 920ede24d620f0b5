from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.auth.client import count_concurrent_outcomes, request_code, request_codes, sign_in_user
from tests.responses import get_error
from threepot.extensions import db
from threepot.models.auth import SignInCodeRow
from threepot.services.sign_in_codes import delete_expired_codes

RATE_LIMITED = (429, "rate_limited")


def exhaust_daily_limit(client, clock):
    for _ in range(4):
        request_codes(client, 5)
        clock.shift(timedelta(hours=1))


def exhaust_ip_limit(client):
    for index in range(200):
        request_codes(client, 1, f"cook{index}@example.com")


@pytest.mark.parametrize("email", ["cook@example.com", " COOK@Example.com "])
def test_sixth_code_in_an_hour_is_rate_limited(anonymous_client, email):
    request_codes(anonymous_client, 5, "cook@example.com")

    assert get_error(request_code(anonymous_client, email)) == RATE_LIMITED


def test_used_codes_count_towards_limit(anonymous_client, mailer):
    for _ in range(5):
        sign_in_user(anonymous_client, mailer)

    assert get_error(request_code(anonymous_client)) == RATE_LIMITED


def test_failed_sends_do_not_count_towards_limit(anonymous_client, mailer):
    mailer.is_available = False
    for _ in range(5):
        request_code(anonymous_client)
    mailer.is_available = True

    assert request_code(anonymous_client).status_code == 204


def test_limit_does_not_affect_other_address(anonymous_client):
    request_codes(anonymous_client, 5)

    assert request_code(anonymous_client, "other@example.com").status_code == 204


def test_hourly_limit_ends_after_an_hour(anonymous_client, clock):
    request_codes(anonymous_client, 5)
    clock.shift(timedelta(hours=1))

    assert request_code(anonymous_client).status_code == 204


def test_twenty_first_code_in_a_day_is_rate_limited(anonymous_client, clock):
    exhaust_daily_limit(anonymous_client, clock)

    assert get_error(request_code(anonymous_client)) == RATE_LIMITED


def test_daily_limit_ends_a_day_after_first_code(anonymous_client, clock):
    exhaust_daily_limit(anonymous_client, clock)
    clock.shift(timedelta(hours=20))

    assert request_code(anonymous_client).status_code == 204


def test_concurrent_requests_send_exactly_five_codes(app):
    outcomes = count_concurrent_outcomes(lambda: request_code(app.test_client()), 20)

    assert outcomes == {204: 5, "rate_limited": 15}


def test_request_201_from_one_ip_is_rate_limited(anonymous_client):
    exhaust_ip_limit(anonymous_client)

    assert get_error(request_code(anonymous_client)) == RATE_LIMITED


def test_ip_limit_does_not_affect_other_ip(anonymous_client):
    exhaust_ip_limit(anonymous_client)

    response = request_code(anonymous_client, environ_overrides={"REMOTE_ADDR": "192.0.2.1"})

    assert response.status_code == 204


def test_cleanup_keeps_only_rows_that_limits_count(app, anonymous_client, clock):
    request_code(anonymous_client, "old@example.com")
    clock.shift(timedelta(hours=1))
    request_code(anonymous_client, "recent@example.com")
    clock.shift(timedelta(hours=23))

    with app.app_context():
        delete_expired_codes()

        assert db.session.scalars(select(SignInCodeRow.email)).all() == ["recent@example.com"]
