import json
from uuid import uuid4

import pytest

from tests.generations.client import generate_recipes
from tests.responses import get_error


@pytest.fixture
def recipes(account):
    return generate_recipes(account)


def post_report(account, recipe_id, reason="unsafe"):
    return account.client.post(f"/recipes/{recipe_id}/reports", json={"reason": reason})


def list_reports(app):
    output = app.test_cli_runner().invoke(args=["list-reports"], catch_exceptions=False).output
    return [(report["reason"], report["recipe"]) for report in map(json.loads, output.splitlines())]


def test_report_of_own_recipe_returns_204(account, recipes):
    assert post_report(account, recipes[0]["id"]).status_code == 204


def test_list_reports_prints_reason_and_recipe_newest_first(app, account, recipes):
    post_report(account, recipes[0]["id"], "unsafe")
    post_report(account, recipes[1]["id"], "offensive")

    assert list_reports(app) == [("offensive", recipes[1]), ("unsafe", recipes[0])]


@pytest.mark.parametrize("second_reason", ["unsafe", "incorrect"])
def test_repeated_report_keeps_one_row_with_latest_reason(app, account, recipes, second_reason):
    post_report(account, recipes[0]["id"], "unsafe")

    response = post_report(account, recipes[0]["id"], second_reason)

    assert (response.status_code, list_reports(app)) == (204, [(second_reason, recipes[0])])


def test_report_of_other_users_recipe_returns_404(other_account, recipes):
    assert get_error(post_report(other_account, recipes[0]["id"])) == (404, "not_found")


def test_report_of_unknown_recipe_returns_404(account):
    assert get_error(post_report(account, uuid4())) == (404, "not_found")


def test_unknown_reason_returns_422(account, recipes):
    assert get_error(post_report(account, recipes[0]["id"], "bland")) == (422, "invalid_request")
