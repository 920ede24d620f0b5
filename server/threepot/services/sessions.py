"""Session tokens: a signed reference to a row, so that a token can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, update

from threepot.dependencies import get_settings
from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.auth import SessionRow
from threepot.models.base import get_current_time
from threepot.schemas.errors import ErrorCode
from threepot.services.revisions import load_user

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=180)
SESSION_EXTENSION_INTERVAL = timedelta(days=1)


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    session_id: UUID


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(user_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    session = SessionRow(user_id=user_id, expires_at=get_current_time() + SESSION_IDLE_TIMEOUT)
    db.session.add(session)
    db.session.flush()
    return jwt.encode({"sub": str(user_id), "sid": str(session.id)}, load_signing_key())


def decode_token(token: str) -> Identity:
    try:
        claims = jwt.decode(
            token, load_signing_key(), [TOKEN_ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is missing or invalid") from error
    return Identity(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def authenticate_token(token: str) -> Identity:
    """Return the token's identity and extend its session. Leaves no transaction open."""
    identity = decode_token(token)
    session = db.session.get(SessionRow, identity.session_id)
    now = get_current_time()
    if session is None or session.expires_at <= now:
        load_user(identity.user_id)  # Raises account_deleted, on which the app clears its data.
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session is expired or revoked")
    new_expiry = now + SESSION_IDLE_TIMEOUT
    if new_expiry - session.expires_at > SESSION_EXTENSION_INTERVAL:
        db.session.execute(
            update(SessionRow).filter_by(id=identity.session_id).values(expires_at=new_expiry)
        )
    db.session.commit()
    return identity


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(SessionRow).filter_by(id=session_id))
    db.session.commit()


def delete_expired_sessions() -> None:
    db.session.execute(delete(SessionRow).where(SessionRow.expires_at <= get_current_time()))
    db.session.commit()
