"""The write protocol for a user's data: lock the user, allocate revisions, commit, notify."""

from uuid import UUID

from threepot.errors import ApiError
from threepot.extensions import db, socketio
from threepot.models.users import UserRow
from threepot.schemas.errors import ErrorCode


def load_user(user_id: UUID, *, with_lock: bool = False) -> UserRow:
    # Without populate_existing, a row that the session has already loaded stays stale.
    user = db.session.get(UserRow, user_id, with_for_update=with_lock, populate_existing=True)
    if user is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"User {user_id} does not exist")
    return user


def lock_user(user_id: UUID) -> UserRow:
    """Serialize this user's writes until the transaction ends."""
    return load_user(user_id, with_lock=True)


def allocate_revision(locked_user: UserRow) -> int:
    locked_user.revision += 1
    return locked_user.revision


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def commit_and_notify(locked_user: UserRow) -> None:
    """Commit, then tell the user's connected devices to pull."""
    room = get_user_room(locked_user.id)
    payload = {"revision": locked_user.revision}
    db.session.commit()
    # In the background, because an unresponsive Redis would otherwise block the request.
    socketio.start_background_task(socketio.emit, "records_changed", payload, to=room)
