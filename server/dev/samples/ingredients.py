"""The ingredients that the sample recipes and detections refer to by key."""

from enum import StrEnum, auto

from pydantic import BaseModel

from dev.samples.data_files import read_data_file
from threepot.schemas.locale import Language
from threepot.schemas.pantry import PantryEntry
from threepot.schemas.preferences import Allergen
from threepot.schemas.recipes import Category


class Origin(StrEnum):
    PLANT = auto()
    EGG = auto()
    DAIRY = auto()
    FISH = auto()
    SHELLFISH = auto()
    MEAT = auto()
    PORK = auto()


class SampleIngredient(BaseModel, extra="forbid"):
    key: str
    category: Category
    origin: Origin = Origin.PLANT
    allergens: list[Allergen] = []
    is_staple: bool = False
    aliases: list[str] = []
    names: dict[Language, str] = {}

    def get_name(self, language: Language) -> str:
        return self.names.get(language, self.key.capitalize())

    def find_pantry_item_name(self, pantry: list[PantryEntry]) -> str | None:
        stems = {get_stem(name) for name in [self.key, *self.aliases, *self.names.values()]}
        # Leftover rice supplies "cooked rice", and never the raw ingredient.
        is_cooked = self.key.startswith("cooked ")
        for entry in pantry:
            if entry.is_leftover and not is_cooked:
                continue
            stem = get_stem(entry.name)
            if stem in stems or (entry.is_leftover and f"cooked {stem}" in stems):
                return entry.name
        return None


def get_stem(name: str) -> str:
    """Return the same value for a name and its regular English plural."""
    return name.casefold().removesuffix("s").removesuffix("e")


INGREDIENTS = {
    key: SampleIngredient(key=key, category=category, **fields)
    for category, fields_by_key in read_data_file("ingredients.toml").items()
    for key, fields in fields_by_key.items()
}
