import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from threepot.schemas.base import Sanitized, Schema


def clean_pasted_address(value: object) -> object:
    """Remove surrounding whitespace, and the invisible marks that contact cards and chats add."""
    if not isinstance(value, str):
        return value
    characters = (character for character in value if unicodedata.category(character) != "Cf")
    return "".join(characters).strip()


def reject_encoded_word(email: str) -> str:
    """Mail software decodes `=?…?=`, which can turn the address into another one."""
    if "=?" in email:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    return email


EmailAddress = Annotated[
    EmailStr,
    BeforeValidator(clean_pasted_address),
    AfterValidator(str.lower),  # EmailStr keeps the case of the local part.
    AfterValidator(reject_encoded_word),
]


class CodeRequest(Schema):
    email: EmailAddress


class VerifyRequest(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern="^[0-9]{6}$"), Sanitized]


class Credentials(Schema):
    token: str
    user_id: UUID
    email: str
