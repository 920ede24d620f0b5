from uuid import uuid4

import pytest

from tests.api.routes import list_private_routes


def get_status_by_route(client, headers=None):
    return {
        (method, rule): client.open(
            rule.replace("<id>", str(uuid4())), method=method, headers=headers
        ).status_code
        for method, rule in list_private_routes(client.application)
    }


@pytest.mark.parametrize(
    "headers",
    [
        {},
        {"Authorization": "Bearer"},
        {"Authorization": "Bearer é"},
        {"Authorization": "Basic YTpi"},
    ],
    ids=ascii,
)
def test_every_private_route_returns_401_without_valid_token(app, anonymous_client, headers):
    status_by_route = get_status_by_route(anonymous_client, headers)

    assert status_by_route == dict.fromkeys(list_private_routes(app), 401)


def test_every_private_route_returns_401_for_revoked_token(app, account):
    account.client.delete("/auth/session")

    assert get_status_by_route(account.client) == dict.fromkeys(list_private_routes(app), 401)
