"""Creation and deletion of accounts. The address lock serializes the two."""

from uuid import UUID

from sqlalchemy import select

from threepot.extensions import db
from threepot.models.users import UserRow
from threepot.schemas.auth import Credentials
from threepot.services.revisions import allocate_revision, commit_and_notify, load_user, lock_user
from threepot.services.sessions import create_session_token
from threepot.services.sign_in_codes import consume_code, delete_address_codes


def sign_in_user(email: str, code: str) -> Credentials:
    """Exchange a sign-in code for a session. The first sign-in creates the account."""
    consume_code(email, code)
    user_id = find_user_id(email) or create_user(email)
    token = create_session_token(user_id)
    db.session.commit()
    return Credentials(token=token, user_id=user_id, email=email)


def find_user_id(email: str) -> UUID | None:
    return db.session.scalar(select(UserRow.id).filter_by(email=email))


def create_user(email: str) -> UUID:
    user = UserRow(email=email)
    db.session.add(user)
    db.session.flush()
    return user.id


def delete_user(user_id: UUID) -> None:
    """Delete every row of the user. Only sign-in codes have no cascading foreign key."""
    delete_address_codes(load_user(user_id).email)
    user = lock_user(user_id)
    # The new revision makes the user's other devices pull, and so receive account_deleted.
    allocate_revision(user)
    db.session.delete(user)
    commit_and_notify(user)
