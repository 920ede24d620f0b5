"""Socket.IO connections. A client only listens: the server handles no event from it."""

from flask_socketio import join_room

from threepot.errors import ApiError
from threepot.services.revisions import get_user_room
from threepot.services.sessions import authenticate_token


def handle_connect(auth: object = None) -> bool:
    """Add the socket to the room of the user that `auth["token"]` identifies, or refuse it."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        return False
    try:
        identity = authenticate_token(token)
    except ApiError:
        return False
    join_room(get_user_room(identity.user_id))
    return True
