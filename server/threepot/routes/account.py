from flask import Response

from threepot.routes.blueprints import create_blueprint, create_empty_response, get_user_id
from threepot.services.account import delete_user

blueprint = create_blueprint("account")


@blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Delete the user and all of their records. A store subscription is not cancelled."""
    delete_user(get_user_id())
    return create_empty_response()
