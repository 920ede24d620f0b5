from io import BytesIO
from random import Random

from PIL import Image, ImageStat

from dev.samples.ingredients import INGREDIENTS
from threepot.schemas.locale import Language
from threepot.schemas.pantry import DetectedItem

# Of grey levels from 0 to 255. A covered lens or a bare wall stays below it.
MIN_STANDARD_DEVIATION = 8
LEFTOVER_KEY = "bean stew"
VARIABLE_ITEM_COUNT = 4
# Pairs of ingredient key and quantity text.
VARIABLE_ITEMS = [
    ("bread", None),
    ("butter", None),
    ("cabbage", "1"),
    ("carrots", "3"),
    ("chilli", "4"),
    ("cucumber", "1"),
    ("garlic", None),
    ("green pepper", "1"),
    ("lemon", "2"),
    ("milk", "1 L"),
    ("mustard", None),
    ("peanut butter", None),
    ("yoghurt", "500 g"),
]


class SampleIngredientDetector:
    """Recognizes nothing: the photo's bytes seed the choice of items."""

    def detect_ingredients(
        self, jpeg: bytes, language: Language, deadline: float
    ) -> list[DetectedItem]:
        if is_nearly_uniform(jpeg):
            return []
        variable_items = Random(jpeg).sample(VARIABLE_ITEMS, VARIABLE_ITEM_COUNT)
        # The stocked kitchen has tomatoes, so Review always shows each kind of row.
        items = [("tomatoes", "4"), *variable_items, (LEFTOVER_KEY, None)]
        return [
            DetectedItem(
                name=INGREDIENTS[key].get_name(language),
                english_name=key,
                quantity_text=quantity_text,
                is_leftover=key == LEFTOVER_KEY,
            )
            for key, quantity_text in items
        ]


def is_nearly_uniform(jpeg: bytes) -> bool:
    with Image.open(BytesIO(jpeg)) as image:
        [standard_deviation] = ImageStat.Stat(image.convert("L")).stddev
    return standard_deviation < MIN_STANDARD_DEVIATION
