from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from tests.accounts import create_account
from tests.auth.client import sign_in_user
from tests.responses import get_error
from threepot.extensions import db
from threepot.models.auth import SessionRow
from threepot.services.sessions import delete_expired_sessions

UNAUTHORIZED = (401, "unauthorized")

pytestmark = pytest.mark.usefixtures("clock")


def test_token_signed_with_other_secret_is_unauthorized(account, settings, monkeypatch):
    monkeypatch.setattr(settings, "jwt_secret", SecretStr("other-secret-" * 4))

    assert get_error(account.client.get("/sync")) == UNAUTHORIZED


def test_sign_out_revokes_token(account):
    response = account.client.delete("/auth/session")

    assert response.status_code == 204
    assert get_error(account.client.get("/sync")) == UNAUTHORIZED


def test_sign_out_keeps_other_sessions_of_user(anonymous_client, mailer, account):
    token = sign_in_user(anonymous_client, mailer, account.email)["token"]

    anonymous_client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert account.client.get("/sync").status_code == 200


def test_session_expires_after_180_idle_days(account, clock):
    clock.shift(timedelta(days=180))

    assert get_error(account.client.get("/sync")) == UNAUTHORIZED


def test_request_extends_session(account, clock):
    clock.shift(timedelta(days=179))
    account.client.get("/sync")
    clock.shift(timedelta(days=179))

    assert account.client.get("/sync").status_code == 200


def test_cleanup_deletes_only_expired_sessions(app, account, clock):
    clock.shift(timedelta(days=180))
    active_account = create_account(app, "active@example.com")

    with app.app_context():
        delete_expired_sessions()

        assert db.session.scalars(select(SessionRow.user_id)).all() == [active_account.id]
