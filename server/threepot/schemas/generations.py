from uuid import UUID

from pydantic import Field

from threepot.schemas.base import Schema, Timestamp
from threepot.schemas.entitlement import Entitlement
from threepot.schemas.locale import CountryCode, CurrencyCode, Language
from threepot.schemas.pantry import MAX_PANTRY_ITEM_COUNT, PantryEntry
from threepot.schemas.recipes import Recipe


class GenerationRequest(Schema):
    id: UUID = Field(description="The idempotency key. A succeeded id returns its stored recipes.")
    pantry: list[PantryEntry] = Field(min_length=1, max_length=MAX_PANTRY_ITEM_COUNT)
    country: CountryCode
    currency: CurrencyCode
    language: Language


class Generation(Schema):
    id: UUID
    created_at: Timestamp
    pantry_item_count: int
    recipes: list[Recipe] = Field(description="Three recipes: quickest, filling, surprise.")


class GenerationResponse(Generation):
    entitlement: Entitlement
