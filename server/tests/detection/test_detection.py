from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from tests.accounts import create_account
from tests.detection.client import post_photo
from tests.fakes.ingredient_detector import build_detected_item
from tests.generations.client import get_remaining_count, raise_model_error
from tests.responses import get_error
from tests.subscriptions import subscribe_account
from threepot.extensions import db


def detect_photos(account, photo_count):
    for _ in range(photo_count):
        assert post_photo(account).status_code == 200


@pytest.mark.parametrize(
    "items",
    [[], [build_detected_item("irayisi", englishName="rice", quantityText="1", isLeftover=True)]],
)
def test_response_lists_detected_items(account, ingredient_detector, items):
    ingredient_detector.items = items

    assert post_photo(account).json == {"items": items}


@pytest.mark.parametrize("quantity_text", ["", " ", "null", "Null"])
def test_placeholder_quantity_becomes_null(account, ingredient_detector, quantity_text):
    ingredient_detector.items = [build_detected_item("eggs", quantityText=quantity_text)]

    assert post_photo(account).json["items"][0]["quantityText"] is None


def test_household_chemical_is_omitted(account, ingredient_detector):
    ingredient_detector.items.append(build_detected_item("lejía", englishName="bleach"))

    assert [item["name"] for item in post_photo(account).json["items"]] == ["eggs"]


@pytest.mark.parametrize(("fields", "expected_language"), [({}, "en"), ({"language": "zu"}, "zu")])
def test_detector_receives_language(account, ingredient_detector, fields, expected_language):
    post_photo(account, **fields)

    assert ingredient_detector.received_languages == [expected_language]


def test_unknown_language_returns_422(account):
    assert get_error(post_photo(account, language="tlh")) == (422, "invalid_request")


def test_model_error_returns_502(account, ingredient_detector):
    ingredient_detector.on_detect = raise_model_error

    assert get_error(post_photo(account)) == (502, "detection_failed")


def test_no_connection_is_held_during_model_call(app, account, ingredient_detector):
    with app.app_context():
        pool = db.engine.pool
    connection_counts = []
    ingredient_detector.on_detect = lambda: connection_counts.append(pool.checkedout())

    post_photo(account)

    assert connection_counts == [0]


def test_detection_uses_no_generation(account):
    detect_photos(account, 1)

    assert get_remaining_count(account) == 3


def test_detection_works_with_exhausted_quota(app):
    account = create_account(app, "exhausted@example.com", free_used=3)

    assert post_photo(account).status_code == 200


def test_free_limit_is_15_a_day(account):
    detect_photos(account, 15)

    assert get_error(post_photo(account)) == (429, "detection_limit_reached")


def test_paid_limit_is_60_a_day(account, purchase_verifiers):
    subscribe_account(account, purchase_verifiers, "home")
    detect_photos(account, 60)

    assert get_error(post_photo(account)) == (429, "detection_limit_reached")


def test_limit_resets_after_24_hours(account):
    detect_photos(account, 15)

    with time_machine.travel(timedelta(hours=24)):
        assert post_photo(account).status_code == 200


def test_limit_is_per_user(account, other_account):
    detect_photos(other_account, 15)

    assert post_photo(account).status_code == 200


def test_concurrent_uploads_do_not_exceed_limit(account):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(post_photo, [account] * 20))

    assert sorted(response.status_code for response in responses) == [200] * 15 + [429] * 5


def test_rejected_upload_does_not_count_toward_limit(account):
    detect_photos(account, 14)
    post_photo(account, b"not a photo")

    assert post_photo(account).status_code == 200


def test_failed_model_call_counts_toward_limit(account, ingredient_detector):
    detect_photos(account, 14)
    ingredient_detector.on_detect = raise_model_error
    post_photo(account)

    assert post_photo(account).status_code == 429
