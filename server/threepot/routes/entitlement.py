from flask import Response

from threepot.extensions import limiter
from threepot.routes.blueprints import create_blueprint, create_json_response, get_user_id
from threepot.schemas.entitlement import Entitlement
from threepot.services.entitlement import force_refresh_entitlement

blueprint = create_blueprint("entitlement")

# All users share each store's API quota.
limit_store_requests = limiter.shared_limit(
    "120/minute", scope="store", key_func=lambda: str(get_user_id())
)


@blueprint.get("/entitlement", responses={200: Entitlement})
@limit_store_requests
def get_entitlement() -> Response:
    """Return the plan and the remaining count, after checking subscriptions with their store."""
    return create_json_response(force_refresh_entitlement(get_user_id()))
