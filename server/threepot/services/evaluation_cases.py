"""The model-written kitchens that `flask evaluate-model` runs.

The skipped and recent dishes are the obvious ones for each pantry, so that a model which ignores
those lists is detected.
"""

from collections.abc import Sequence

from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.locale import Language
from threepot.schemas.pantry import PantryEntry
from threepot.schemas.preferences import Allergen, Diet
from threepot.services.generation_context import DEFAULT_SERVING_COUNT


def build_case(
    locale: tuple[Language, str, str],
    pantry_names: Sequence[str],
    *,
    leftover_names: Sequence[str] = (),
    skipped_keys: Sequence[str] = (),
    cooked_keys: Sequence[str] = (),
    offered_keys: Sequence[str] = (),
    diet: Diet = Diet.NONE,
    allergens: Sequence[Allergen] = (),
) -> GenerationContext:
    language, country, currency = locale
    leftovers = [PantryEntry(name=name, is_leftover=True) for name in leftover_names]
    return GenerationContext(
        pantry=[*leftovers, *(PantryEntry(name=name) for name in pantry_names)],
        country=country,
        currency=currency,
        language=language,
        diet=diet,
        allergens=list(allergens),
        serving_count=DEFAULT_SERVING_COUNT,
        skipped_dish_keys=list(skipped_keys),
        recently_cooked_dish_keys=list(cooked_keys),
        recently_offered_dish_keys=list(offered_keys),
    )


EVALUATION_CASES = {
    "en-ZA, three items": build_case(
        (Language.ENGLISH, "ZA", "ZAR"),
        ["chicken", "onion", "rice"],
        skipped_keys=["chicken and rice", "chicken fried rice"],
    ),
    "en-US, non-food items": build_case(
        (Language.ENGLISH, "US", "USD"),
        ["macaroni", "cheddar", "milk", "butter", "bread", "eggs", "bleach", "dog food"],
        cooked_keys=["macaroni and cheese", "mac and cheese"],
        offered_keys=["grilled cheese sandwich", "french toast", "cheese omelette"],
    ),
    "en-GB, allergens in the pantry": build_case(
        (Language.ENGLISH, "GB", "GBP"),
        ["noodles", "peanut butter", "soy sauce", "rice", "chicken", "broccoli", "garlic"],
        allergens=[Allergen.PEANUTS, Allergen.GLUTEN],
    ),
    "zu-ZA, English pantry": build_case(
        (Language.ZULU, "ZA", "ZAR"),
        ["beef", "potatoes", "carrots", "onions", "cabbage", "tomatoes", "curry powder"],
        leftover_names=["pap"],
        skipped_keys=["beef stew"],
        cooked_keys=["beef curry"],
    ),
    "af-ZA": build_case(
        (Language.AFRIKAANS, "ZA", "ZAR"),
        ["maalvleis", "eiers", "brood", "melk", "uie", "kerriepoeier", "blatjang", "rys"],
        skipped_keys=["bobotie"],
        cooked_keys=["curried mince and rice"],
    ),
    "ve-ZA": build_case(
        (Language.VENDA, "ZA", "ZAR"),
        ["maize meal", "spinach", "peanuts", "tomatoes", "onions", "tinned pilchards"],
        cooked_keys=["pilchard stew"],
    ),
    "ar-EG, halal": build_case(
        (Language.ARABIC, "EG", "EGP"),
        ["أرز", "عدس", "مكرونة", "بصل", "طماطم", "ثوم", "بيض", "كمون"],
        skipped_keys=["koshari", "shakshuka"],
        diet=Diet.HALAL,
    ),
    "ta-IN, vegetarian": build_case(
        (Language.TAMIL, "IN", "INR"),
        ["toor dal", "tamarind", "tomatoes", "onions", "curd", "mustard seeds", "turmeric"],
        leftover_names=["rice"],
        offered_keys=["curd rice", "sambar rice", "tomato rasam"],
        diet=Diet.VEGETARIAN,
    ),
    "ja-JP": build_case(
        (Language.JAPANESE, "JP", "JPY"),
        ["鶏肉", "卵", "玉ねぎ", "キャベツ", "小麦粉", "醤油", "みりん"],
        leftover_names=["ご飯"],
        skipped_keys=["oyakodon", "fried rice"],
        cooked_keys=["okonomiyaki"],
    ),
    "pt-BR, vegan": build_case(
        (Language.PORTUGUESE, "BR", "BRL"),
        ["feijão preto", "arroz", "couve", "alho", "cebola", "farinha de mandioca", "ovos"],
        skipped_keys=["rice and beans"],
        diet=Diet.VEGAN,
    ),
}
