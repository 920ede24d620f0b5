from flask import Response

from threepot.routes.blueprints import create_blueprint, create_empty_response, get_identity
from threepot.services.sessions import revoke_session

blueprint = create_blueprint("sessions")


@blueprint.delete("/auth/session", responses={204: None})
def delete_session() -> Response:
    """Revoke the token of this request."""
    revoke_session(get_identity().session_id)
    return create_empty_response()
