from uuid import uuid4

from tests.sync.client import pull_page
from threepot.services.subscriptions import refresh_due_subscriptions


def post_generation(account):
    body = {
        "id": uuid4(),
        "pantry": [{"name": "chicken", "quantityText": None, "isLeftover": False}],
        "country": "ZA",
        "currency": "ZAR",
        "language": "en",
    }
    return account.client.post("/generations", json=body)


def use_generations(account, generation_count):
    for _ in range(generation_count):
        response = post_generation(account)
        assert response.status_code == 200, response.text


def get_entitlement(account):
    response = account.client.get("/entitlement")
    assert response.status_code == 200, response.text
    return response.json


def get_stored_entitlement(account):
    """Read the entitlement through sync, which makes no store request."""
    return pull_page(account)["entitlement"]


def get_quota(entitlement):
    return entitlement["plan"], entitlement["remainingCount"]


def get_error(response):
    return response.status_code, response.json.get("code")


def run_refresh_job(app):
    with app.app_context():
        refresh_due_subscriptions()
