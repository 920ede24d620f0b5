from typing import Annotated

from pydantic import Field, InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from threepot.schemas.base import IngredientName, PlaceholderAsNone, QuantityText, Schema
from threepot.schemas.locale import Language

MAX_PANTRY_ITEM_COUNT = 200

# The FileStorage type of flask-openapi would also accept a text field.
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


class PantryEntry(Schema):
    name: IngredientName
    quantity_text: QuantityText | None = None
    is_leftover: bool = False


class DetectionForm(Schema):
    photo: UploadedFile = Field(description="A JPEG of at most 2 MB and 1024 px on its long edge.")
    language: Language = Language.ENGLISH


class DetectedItem(Schema):
    name: IngredientName
    english_name: IngredientName
    quantity_text: Annotated[QuantityText | None, PlaceholderAsNone]
    is_leftover: bool


class DetectionResponse(Schema):
    items: list[DetectedItem]
