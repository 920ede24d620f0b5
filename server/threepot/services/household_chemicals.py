"""A check behind the prompts, which already tell the model to leave out what is not food."""

import re

# Whole words only, so that "bleached flour" and "Polish sausage" remain food.
CHEMICAL_PATTERNS = [
    # Cleaning and laundry
    "(?<!baker's )(?<!baker’s )(?<!bakers )(?<!baking )ammonia",
    "air freshener",
    "bleach",
    "borax",
    "caustic soda",
    "chlorine",
    "cleaner",
    "cleaning (fluid|liquid|product|spray)",
    "degreaser",
    "descaler",
    "detergent",
    "dish ?wash(er|ing)?",
    "disinfectant",
    "fabric (conditioner|softener)",
    "(floor|furniture|nail|shoe) polish",
    "laundry",
    "washing (liquid|powder|soda|up liquid)",
    # Brands that people use as the name of the product
    "clorox",
    "dettol",
    "domestos",
    "handy andy",
    "jik",
    "lysol",
    "windex",
    # Personal care
    "mouthwash",
    "peroxide",
    "saniti[sz]er",
    "shampoo",
    "soap",
    # Fuels and solvents
    "acetone",
    "antifreeze",
    "(engine|lamp|motor) oil",
    "gasoline",
    "glue",
    "(isopropyl|rubbing) alcohol",
    "kerosene",
    "lighter fluid",
    "methanol",
    "(methylated|surgical) spirit",
    "paint thinner",
    "paraffin",
    "petrol",
    "turpentine",
    # Pest control
    "(ant|rat) (bait|poison)",
    "(bug|fly|insect) spray",
    "(herb|insect|pest)icide",
    "mothball",
    "repellent",
    "weed ?killer",
]
CHEMICAL = re.compile(rf"\b({'|'.join(CHEMICAL_PATTERNS)})s?\b", re.IGNORECASE)


def has_household_chemical(*names: str | None) -> bool:
    return any(CHEMICAL.search(name.replace("-", " ")) for name in names if name)
