from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from threepot.schemas.base import Sanitized, Schema


def reject_encoded_word(email: str) -> str:
    """Mail software decodes `=?…?=`, which can turn the address into another one."""
    if "=?" in email:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    return email


# EmailStr strips surrounding whitespace, but keeps the case of the local part.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(reject_encoded_word)]


class CodeRequest(Schema):
    email: EmailAddress


class VerifyRequest(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern="^[0-9]{6}$"), Sanitized]


class Credentials(Schema):
    token: str
    user_id: UUID
    email: str
