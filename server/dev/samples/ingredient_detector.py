import zlib
from io import BytesIO

from PIL import Image, ImageStat

from dev.samples.ingredients import INGREDIENTS
from threepot.schemas.locale import Language
from threepot.schemas.pantry import DetectedItem

# Of grey levels from 0 to 255. A covered lens or a bare wall stays below it.
MIN_STANDARD_DEVIATION = 8
LEFTOVER_KEYS = {"bean stew", "cooked rice"}
# Each maps an ingredient key to its quantity text.
SAMPLE_DETECTIONS: list[dict[str, str | None]] = [
    {
        "tomatoes": "4",
        "milk": "1 L",
        "carrots": "3",
        "green pepper": "1",
        "bean stew": None,
        "butter": None,
    },
    {"eggs": "6", "yoghurt": "500 g", "cucumber": "1", "lemon": "2", "cooked rice": None},
    {"maize meal": "2.5 kg", "rice": "1 kg", "lentils": None, "peanut butter": None, "sugar": None},
    {"onion": "3", "cabbage": "1", "garlic": None, "chilli": "4", "carrots": "5", "bread": None},
    {"chicken": "500 g", "cheese": None, "milk": "2 L", "cabbage": "½", "bean stew": None},
]


class SampleIngredientDetector:
    """Recognizes nothing: the photo's checksum selects one of the sample lists."""

    def detect_ingredients(
        self, jpeg: bytes, language: Language, deadline: float
    ) -> list[DetectedItem]:
        if is_nearly_uniform(jpeg):
            return []
        detection = SAMPLE_DETECTIONS[zlib.crc32(jpeg) % len(SAMPLE_DETECTIONS)]
        return [
            DetectedItem(
                name=INGREDIENTS[key].get_name(language),
                english_name=key,
                quantity_text=quantity_text,
                is_leftover=key in LEFTOVER_KEYS,
            )
            for key, quantity_text in detection.items()
        ]


def is_nearly_uniform(jpeg: bytes) -> bool:
    with Image.open(BytesIO(jpeg)) as image:
        [standard_deviation] = ImageStat.Stat(image.convert("L")).stddev
    return standard_deviation < MIN_STANDARD_DEVIATION
