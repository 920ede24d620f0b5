from tests.generations.client import generate_recipes
from tests.sync.client import pull_page
from threepot.services.subscriptions import refresh_due_subscriptions


def use_generations(account, generation_count):
    for _ in range(generation_count):
        generate_recipes(account)


def get_entitlement(account):
    response = account.client.get("/entitlement")
    assert response.status_code == 200, response.text
    return response.json


def get_stored_entitlement(account):
    """Read the entitlement through sync, which makes no store request."""
    return pull_page(account)["entitlement"]


def get_quota(entitlement):
    return entitlement["plan"], entitlement["remainingCount"]


def run_refresh_job(app):
    with app.app_context():
        refresh_due_subscriptions()
