from dataclasses import dataclass
from uuid import UUID

from flask.testing import FlaskClient

from threepot.extensions import db
from threepot.models.users import UserRow
from threepot.services.sessions import create_session_token

# No account has this id, so any account can restore a purchase that carries it.
DELETED_ACCOUNT_ID = UUID("00000000-0000-4000-8000-000000000000")


@dataclass
class Account:
    """A signed-in user, and a test client that sends the user's token."""

    id: UUID
    email: str
    token: str
    client: FlaskClient


def create_account(app, email, **user_fields):
    with app.app_context():
        user = UserRow(email=email, **user_fields)
        db.session.add(user)
        db.session.flush()
        user_id = user.id
        token = create_session_token(user_id)
        db.session.commit()
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return Account(id=user_id, email=email, token=token, client=client)
