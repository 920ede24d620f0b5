from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field


class Diet(StrEnum):
    NONE = auto()
    VEGETARIAN = auto()
    VEGAN = auto()
    PESCATARIAN = auto()
    HALAL = auto()
    KOSHER = auto()


class Allergen(StrEnum):
    """The 14 allergens that EU food labels must declare."""

    PEANUTS = auto()
    TREE_NUTS = auto()
    MILK = auto()
    EGGS = auto()
    GLUTEN = auto()
    SOY = auto()
    FISH = auto()
    CRUSTACEANS = auto()
    MOLLUSCS = auto()
    SESAME = auto()
    MUSTARD = auto()
    CELERY = auto()
    LUPIN = auto()
    SULPHITES = auto()


ServingCount = Annotated[int, Field(ge=1, le=12)]
