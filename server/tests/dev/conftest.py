import pytest

from dev.app import create_app
from tests.accounts import Account
from tests.auth.client import request_code, verify_code
from threepot.extensions import db


@pytest.fixture
def ai_base_url():
    """Empty, so that a model configured in the developer's `.env` is never called."""
    return ""


@pytest.fixture
def dev_app(app, settings, ai_base_url, monkeypatch):
    """Depends on `app`, whose teardown empties the tables."""
    monkeypatch.setenv("AI_BASE_URL", ai_base_url)
    dev_app = create_app(settings.database_url.get_secret_value())
    yield dev_app
    with dev_app.app_context():
        db.engine.dispose()


@pytest.fixture
def sign_in_login(dev_app):
    def sign_in_login(email):
        client = dev_app.test_client()
        request_code(client, email)
        credentials = verify_code(client, "123456", email).json
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {credentials['token']}"
        return Account(credentials["userId"], credentials["email"], credentials["token"], client)

    return sign_in_login
