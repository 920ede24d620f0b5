from datetime import UTC, datetime

import pytest

from dev.deployment.processes import SERVER_DIRECTORY
from dev.logins.modes import MODE_BY_NAME
from tests.auth.client import request_code, request_codes, verify_code
from tests.detection.client import post_photo
from tests.fakes.mailer import extract_code
from tests.generations.client import post_generation
from tests.responses import get_error
from tests.sync.client import pull_page, pull_records


@pytest.mark.parametrize("name", MODE_BY_NAME)
def test_readme_lists_login(name):
    assert f"`{name}@example.com`" in (SERVER_DIRECTORY / "dev/README.md").read_text()


@pytest.mark.parametrize(
    ("name", "expected_plan", "expected_remaining_count"),
    [
        ("new", "free", 3),
        ("stocked", "free", 3),
        ("exhausted", "free", 0),
        ("subscriber", "home", 60),
        ("subscriber-exhausted", "home", 0),
        ("subscriber-exhausted+a1", "home", 0),
    ],
)
def test_login_has_entitlement_of_its_mode(
    sign_in_login, name, expected_plan, expected_remaining_count
):
    entitlement = sign_in_login(f"{name}@example.com").client.get("/entitlement").json

    assert entitlement["plan"] == expected_plan
    assert entitlement["remainingCount"] == expected_remaining_count


def test_new_login_has_no_records(sign_in_login):
    assert pull_page(sign_in_login("new@example.com"))["revision"] == 0


def test_stocked_login_has_completed_setup(sign_in_login):
    [profile] = pull_records(sign_in_login("stocked@example.com"), "profiles")

    assert (profile["country"], profile["language"], profile["hasAiConsent"]) == ("ZA", "en", True)


@pytest.mark.parametrize(("name", "expected_ages_days"), [("stocked", [1]), ("stale", [5, 5])])
def test_leftovers_have_age_of_login_mode(sign_in_login, name, expected_ages_days):
    items = pull_records(sign_in_login(f"{name}@example.com"), "pantryItems")

    added_times = [datetime.fromisoformat(item["addedAt"]) for item in items if item["isLeftover"]]
    assert [(datetime.now(UTC) - time).days for time in added_times] == expected_ages_days


def test_second_sign_in_does_not_seed_again(sign_in_login):
    sign_in_login("stocked@example.com")

    account = sign_in_login(" Stocked@Example.com ")

    assert len(pull_records(account, "pantryItems")) == 12


def test_tag_creates_separate_account(sign_in_login):
    assert sign_in_login("stocked+a1@example.com").id != sign_in_login("stocked+a2@example.com").id


def test_login_is_exempt_from_address_and_ip_limits(dev_app):
    client = dev_app.test_client()
    request_codes(client, 200, "stocked@example.com")

    assert request_code(client, "stocked@example.com").status_code == 204


def test_login_rejects_wrong_code(dev_app):
    client = dev_app.test_client()
    request_code(client, "new@example.com")

    assert get_error(verify_code(client, "654321", "new@example.com")) == (400, "invalid_code")


@pytest.mark.parametrize("email", ["cook@example.com", "stocked@example.org", "renew@example.com"])
def test_other_address_signs_in_with_printed_code(dev_app, capsys, email):
    client = dev_app.test_client()
    request_code(client, email)

    response = verify_code(client, extract_code(capsys.readouterr().out), email)

    assert response.status_code == 200


def test_malformed_code_request_gets_validation_error(dev_app):
    assert get_error(request_code(dev_app.test_client(), "stocked")) == (422, "invalid_request")


@pytest.mark.parametrize("send_request", [post_generation, post_photo])
@pytest.mark.parametrize(("name", "expected_status"), [("failing+a1", 502), ("stocked", 200)])
def test_model_fails_only_for_failing_login(sign_in_login, send_request, name, expected_status):
    assert send_request(sign_in_login(f"{name}@example.com")).status_code == expected_status


@pytest.mark.parametrize("send_request", [post_generation, post_photo])
def test_slow_login_succeeds_after_20_seconds(sign_in_login, send_request, monkeypatch):
    account = sign_in_login("slow@example.com")
    delays = []
    monkeypatch.setattr("dev.logins.model_faults.sleep", delays.append)

    response = send_request(account)

    assert (response.status_code, delays) == (200, [20])
