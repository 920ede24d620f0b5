from threepot.schemas.base import IngredientName, QuantityText, Schema

MAX_PANTRY_ITEM_COUNT = 200


class PantryEntry(Schema):
    name: IngredientName
    quantity_text: QuantityText | None = None
    is_leftover: bool = False


class DetectedItem(Schema):
    name: IngredientName
    english_name: IngredientName
    quantity_text: QuantityText | None
    is_leftover: bool


class DetectionResponse(Schema):
    items: list[DetectedItem]
