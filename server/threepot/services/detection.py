"""Finds the ingredients in a photo. A detection uses no generation, and has a daily limit."""

import logging
from functools import partial
from uuid import UUID

from threepot.dependencies import get_services
from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.usage import UsageKind
from threepot.ports.model_error import ModelError
from threepot.schemas.entitlement import Plan
from threepot.schemas.errors import ErrorCode
from threepot.schemas.locale import Language
from threepot.schemas.pantry import DetectedItem
from threepot.services.daily_limits import count_usage_events, record_usage_event
from threepot.services.deadlines import create_deadline, run_model_call
from threepot.services.entitlement import calculate_entitlement
from threepot.services.household_chemicals import has_household_chemical
from threepot.services.photos import sanitize_photo
from threepot.services.revisions import lock_user

FREE_DAILY_LIMIT = 15
PAID_DAILY_LIMIT = 60

logger = logging.getLogger(__name__)


def detect_items(user_id: UUID, upload: bytes, language: Language) -> list[DetectedItem]:
    jpeg = sanitize_photo(upload)
    reserve_detection(user_id)
    deadline = create_deadline()
    call = partial(get_services().ingredient_detector.detect_ingredients, jpeg, language, deadline)
    try:
        items = run_model_call(call, deadline)
    except ModelError as error:
        logger.warning("Detection failed: %s", error)
        raise ApiError(ErrorCode.DETECTION_FAILED, "The model gave no valid item list") from error
    return [item for item in items if not has_household_chemical(item.name, item.english_name)]


def reserve_detection(user_id: UUID) -> None:
    """Count the model call before it runs, so that concurrent uploads cannot exceed the limit."""
    user = lock_user(user_id)
    limit = FREE_DAILY_LIMIT if calculate_entitlement(user).plan is Plan.FREE else PAID_DAILY_LIMIT
    if count_usage_events(user, UsageKind.DETECTION) >= limit:
        message = f"The limit of {limit} detections in 24 hours is reached"
        raise ApiError(ErrorCode.DETECTION_LIMIT_REACHED, message)
    record_usage_event(user, UsageKind.DETECTION)
    db.session.commit()
