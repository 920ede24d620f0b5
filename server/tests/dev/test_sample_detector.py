import pytest
from PIL import Image

from dev.samples.ingredient_detector import VARIABLE_ITEMS, SampleIngredientDetector
from dev.samples.ingredients import INGREDIENTS
from tests.detection.client import create_photo, encode_image, post_photo


@pytest.fixture
def ingredient_detector():
    return SampleIngredientDetector()


def test_same_photo_gives_same_items(account):
    assert post_photo(account).json["items"] == post_photo(account).json["items"]


def test_different_photo_gives_different_items(account):
    photos = [create_photo((width, 48)) for width in [64, 65, 66]]

    assert len({post_photo(account, photo).text for photo in photos}) > 1


def test_items_end_with_one_leftover(account):
    items = post_photo(account).json["items"]

    assert [item["isLeftover"] for item in items] == [False] * 5 + [True]


@pytest.mark.parametrize(
    ("language", "expected_name"),
    [("en", "Tomatoes"), ("zu", "Utamatisi"), ("ar", "طماطم"), ("de", "Tomatoes")],
)
def test_names_follow_language(account, language, expected_name):
    item = post_photo(account, language=language).json["items"][0]

    assert (item["name"], item["englishName"]) == (expected_name, "tomatoes")


def test_every_item_has_zulu_and_arabic_names():
    assert [key for key, _ in VARIABLE_ITEMS if set(INGREDIENTS[key].names) != {"zu", "ar"}] == []


def test_nearly_uniform_photo_gives_no_items(account):
    photo = encode_image(Image.effect_noise((64, 48), sigma=3))

    assert post_photo(account, photo).json["items"] == []
