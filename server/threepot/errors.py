"""The exception that services raise for a failure that the client is told about."""

from http import HTTPStatus

from threepot.schemas.errors import ErrorCode

STATUS_BY_CODE = {
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.BAD_REQUEST,
    ErrorCode.PHOTO_EMPTY: HTTPStatus.BAD_REQUEST,
    ErrorCode.PHOTO_CORRUPT: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_PURCHASE: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.QUOTA_EXHAUSTED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.GENERATION_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PHOTO_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PHOTO_NOT_JPEG: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.DETECTION_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.FAILED_GENERATION_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.GENERATION_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.DETECTION_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORE_NOT_CONFIGURED: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status = STATUS_BY_CODE[code]
