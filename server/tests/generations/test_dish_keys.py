import pytest

from threepot.services.dish_keys import derive_dish_key, is_dish_skipped


@pytest.mark.parametrize(
    ("english_name", "expected_key"),
    [
        ("  Beef   Stew! ", "beef stew"),
        ("Chicken Stir-Fry", "chicken stir fry"),
        ("Shepherd’s Pie", "shepherds pie"),
        ("Mac&Cheese", "mac and cheese"),
        ("Crêpes (Savoury)", "crepes savoury"),
        ("Phở Gà", "pho ga"),
        ("🍲", ""),
    ],
)
def test_dish_key_is_lowercase_unaccented_words(english_name, expected_key):
    assert derive_dish_key(english_name) == expected_key


def test_dish_key_fits_skipped_dish_record():
    assert len(derive_dish_key("a&" * 60)) <= 120


@pytest.mark.parametrize(
    ("dish_key", "skipped_key"),
    [
        ("beef stew", "beef stew"),
        ("beef stew", "Beef Stew"),
        ("hearty beef stew", "beef stew"),
        ("beef stew with dumplings", "beef stew"),
        ("rice and chicken", "chicken and rice"),
        ("chicken with rice", "chicken and rice"),
        ("fish taco", "fish tacos"),
        ("bobotie", "bobotie"),
    ],
)
def test_same_dish_or_variation_is_skipped(dish_key, skipped_key):
    assert is_dish_skipped(dish_key, ["lasagne", skipped_key])


@pytest.mark.parametrize(
    ("dish_key", "skipped_key"),
    [
        ("chicken curry", "curry"),
        ("fried rice", "egg fried rice"),
        ("lamb stew", "beef stew"),
        ("beef and bean stew", "beef stew"),
        ("chickpea soup", "pea soup"),
    ],
)
def test_different_dish_is_not_skipped(dish_key, skipped_key):
    assert not is_dish_skipped(dish_key, [skipped_key])
