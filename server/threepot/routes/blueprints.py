"""What every route module shares: authentication and response construction."""

from http import HTTPStatus
from uuid import UUID

from flask import Response, g, request
from flask_openapi import APIBlueprint

from threepot.schemas.base import Schema
from threepot.schemas.errors import ErrorResponse
from threepot.services.sessions import Identity, authenticate_token

SECURITY_SCHEME_NAME = "sessionToken"


def create_blueprint(name: str, *, is_public: bool = False) -> APIBlueprint:
    blueprint = APIBlueprint(
        name,
        __name__,
        abp_security=None if is_public else [{SECURITY_SCHEME_NAME: []}],
        abp_responses={"422": ErrorResponse, "default": ErrorResponse},
    )
    if not is_public:
        # Request validation precedes view decorators, so a decorator would authenticate too late.
        blueprint.before_request(authenticate_request)
    return blueprint


def authenticate_request() -> None:
    if request.method == "OPTIONS":  # A CORS preflight carries no credentials.
        return
    token = request.authorization.token if request.authorization else None
    g.identity = authenticate_token(token or "")


def get_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def get_user_id() -> UUID:
    return get_identity().user_id


def create_json_response(body: Schema, status: int = HTTPStatus.OK) -> Response:
    # A phone's HTTP cache would otherwise keep the user's data on disk after sign-out.
    headers = {"Cache-Control": "no-store"}
    return Response(body.model_dump_json(), status, headers, mimetype="application/json")


def create_empty_response() -> Response:
    return Response(status=HTTPStatus.NO_CONTENT)
