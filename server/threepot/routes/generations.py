from flask import Response

from threepot.routes.blueprints import create_blueprint, create_json_response, get_user_id
from threepot.schemas.generations import GenerationRequest, GenerationResponse
from threepot.services.generations import run_generation

blueprint = create_blueprint("generations")


@blueprint.post("/generations", responses={200: GenerationResponse})
def create_generation(body: GenerationRequest) -> Response:
    """Generate three recipes from a pantry. Only a success counts against the quota."""
    return create_json_response(run_generation(get_user_id(), body))
