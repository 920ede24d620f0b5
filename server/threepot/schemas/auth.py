from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from threepot.schemas.base import Schema

# EmailStr keeps the case of the local part.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: EmailAddress


class VerifyRequest(Schema):
    email: EmailAddress
    code: str = Field(pattern="^[0-9]{6}$")


class Credentials(Schema):
    token: str
    user_id: UUID
    email: str
