from enum import StrEnum, auto

from pydantic import ValidationError

from threepot.schemas.base import Schema

MAX_DESCRIBED_ERROR_COUNT = 5


class ErrorCode(StrEnum):
    ACCOUNT_DELETED = auto()
    CODE_EXPIRED = auto()
    DATABASE_UNAVAILABLE = auto()
    DETECTION_FAILED = auto()
    DETECTION_LIMIT_REACHED = auto()
    FAILED_GENERATION_LIMIT_REACHED = auto()
    GENERATION_FAILED = auto()
    GENERATION_PENDING = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_PURCHASE = auto()
    INVALID_REQUEST = auto()
    MAIL_UNAVAILABLE = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    PHOTO_CORRUPT = auto()
    PHOTO_EMPTY = auto()
    PHOTO_NOT_JPEG = auto()
    PHOTO_TOO_LARGE = auto()
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = auto()
    PURCHASE_PENDING = auto()
    QUOTA_EXHAUSTED = auto()
    RATE_LIMITED = auto()
    STORE_NOT_CONFIGURED = auto()
    STORE_UNAVAILABLE = auto()
    TOO_MANY_ATTEMPTS = auto()
    UNAUTHORIZED = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


def describe_validation_error(error: ValidationError) -> str:
    """Name the invalid fields and their constraints, without the submitted values."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or error.title}: {detail['msg']}"
        for detail in error.errors()[:MAX_DESCRIBED_ERROR_COUNT]
    )
