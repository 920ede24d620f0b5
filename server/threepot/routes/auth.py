from flask import Response

from threepot.extensions import limiter
from threepot.routes.blueprints import create_blueprint, create_empty_response, create_json_response
from threepot.schemas.auth import CodeRequest, Credentials, VerifyRequest
from threepot.services.account import sign_in_user
from threepot.services.sign_in_codes import send_code

# High, because mobile carriers put many subscribers behind one IP address.
CODE_LIMIT_PER_IP = "200 per hour"

blueprint = create_blueprint("auth", is_public=True)


@blueprint.post("/auth/code", responses={204: None})
@limiter.limit(CODE_LIMIT_PER_IP)
def request_code(body: CodeRequest) -> Response:
    """Send a six-digit sign-in code to an e-mail address."""
    send_code(body.email)
    return create_empty_response()


@blueprint.post("/auth/verify", responses={200: Credentials})
def verify_code(body: VerifyRequest) -> Response:
    """Exchange the latest sign-in code for a session token."""
    return create_json_response(sign_in_user(body.email, body.code))
