"""The base model and the field types that the schemas share."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def sanitize_text(value: object) -> object:
    return UNSTORABLE_CHARACTERS.sub("", value).strip() if isinstance(value, str) else value


def convert_placeholder_to_none(value: object) -> object:
    """A model can write a blank or the word "null" where it means JSON's null."""
    text = sanitize_text(value)
    return None if isinstance(text, str) and text.lower() in ("", "null") else value


def normalize_timestamp(value: datetime) -> datetime:
    """Convert to UTC and whole milliseconds, so that the stored value equals the app's copy."""
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    """Match JavaScript's `toISOString`, so that the app can compare timestamps as strings."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Sanitized = BeforeValidator(sanitize_text)
PlaceholderAsNone = BeforeValidator(convert_placeholder_to_none)

IngredientName = Annotated[str, StringConstraints(min_length=1, max_length=60), Sanitized]
QuantityText = Annotated[str, StringConstraints(max_length=120), Sanitized]
DishTitle = Annotated[str, StringConstraints(min_length=1, max_length=120), Sanitized]
DishKey = Annotated[str, StringConstraints(min_length=1, max_length=120), Sanitized]

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
