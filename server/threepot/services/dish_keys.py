"""Dish keys: the identity of a dish across generations and languages."""

import re
import unicodedata
from collections.abc import Iterable

MAX_DISH_KEY_LENGTH = 120
WORD = re.compile(r"[^\W_]+")
ACCENTS_AND_APOSTROPHES = re.compile("[\u0300-\u036f'’]")
CONNECTIVE_WORDS = {"a", "and", "in", "of", "on", "the", "with"}


def derive_dish_key(english_name: str) -> str:
    """Return the lowercase, unaccented words of `english_name`; empty if it has none."""
    decomposed_name = unicodedata.normalize("NFKD", english_name).casefold()
    plain_name = ACCENTS_AND_APOSTROPHES.sub("", decomposed_name).replace("&", " and ")
    # Normalization can lengthen a name, and a longer key could not be synced as a skipped dish.
    return " ".join(WORD.findall(plain_name))[:MAX_DISH_KEY_LENGTH].rstrip()


def split_singular_words(dish_key: str) -> list[str]:
    return [word.removesuffix("s") for word in derive_dish_key(dish_key).split()]


def is_same_dish(first_key: str, second_key: str) -> bool:
    different_words = set(split_singular_words(first_key)) ^ set(split_singular_words(second_key))
    return different_words <= CONNECTIVE_WORDS


def is_variation(dish_key: str, base_key: str) -> bool:
    """A one-word `base_key` has no variations: skipping "curry" must not exclude every curry."""
    words, base_words = split_singular_words(dish_key), split_singular_words(base_key)
    return len(base_words) > 1 and f" {' '.join(base_words)} " in f" {' '.join(words)} "


def is_dish_skipped(dish_key: str, skipped_dish_keys: Iterable[str]) -> bool:
    return any(
        is_same_dish(dish_key, skipped_key) or is_variation(dish_key, skipped_key)
        for skipped_key in skipped_dish_keys
    )
