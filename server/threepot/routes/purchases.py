from flask import Response

from threepot.routes.blueprints import create_blueprint, create_json_response, get_user_id
from threepot.routes.entitlement import limit_store_requests
from threepot.schemas.entitlement import Entitlement
from threepot.schemas.purchases import PurchaseRequest
from threepot.services.purchases import verify_purchase

blueprint = create_blueprint("purchases")


@blueprint.post("/purchases", responses={200: Entitlement})
@limit_store_requests
def submit_purchase(body: PurchaseRequest) -> Response:
    """Verify a purchased or restored transaction with its store. Idempotent."""
    return create_json_response(verify_purchase(get_user_id(), body.store, body.transaction_id))
