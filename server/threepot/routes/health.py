from flask import Response
from sqlalchemy import select

from threepot.extensions import db
from threepot.routes.blueprints import create_blueprint, create_json_response
from threepot.schemas.health import Health

blueprint = create_blueprint("health", is_public=True)


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Report whether the database answers."""
    db.session.execute(select(1))
    return create_json_response(Health(status="ok"))
