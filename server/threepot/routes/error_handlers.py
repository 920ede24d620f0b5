"""Converts every failure to the `{code, message}` format."""

from http import HTTPStatus

from flask import Flask, Response, current_app
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from threepot.errors import ApiError
from threepot.routes.blueprints import create_json_response
from threepot.schemas.errors import ErrorCode, ErrorResponse, describe_validation_error

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def handle_api_error(error: ApiError) -> Response:
    return create_json_response(ErrorResponse(code=error.code, message=error.message), error.status)


def handle_validation_error(error: ValidationError) -> Response:
    return handle_api_error(ApiError(ErrorCode.INVALID_REQUEST, describe_validation_error(error)))


def handle_database_error(error: OperationalError | PoolTimeoutError) -> Response:
    current_app.logger.error("Database operation failed: %s", error)
    return handle_api_error(ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable"))


def handle_http_exception(error: HTTPException) -> Response:
    """Also receives unhandled exceptions, which Flask logs and wraps in a 500."""
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    body = ErrorResponse(
        code=CODE_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST),
        message=error.description or error.name,
    )
    response = create_json_response(body, status)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
    app.register_error_handler(HTTPException, handle_http_exception)
