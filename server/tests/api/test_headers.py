import pytest
from flask_limiter.util import get_remote_address

from threepot.app import create_app

ALLOWED_ORIGIN = "https://app.example"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"cors_origins": [ALLOWED_ORIGIN]})


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [(ALLOWED_ORIGIN, ALLOWED_ORIGIN), ("https://other.example", None)],
)
def test_preflight_allows_only_configured_origin(anonymous_client, origin, expected_header):
    headers = {"Origin": origin, "Access-Control-Request-Method": "PUT"}

    response = anonymous_client.options("/sync", headers=headers)

    assert response.status_code == 200
    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_response_forbids_caching(account):
    assert account.client.get("/sync").cache_control.no_store


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.2"), (2, "192.0.2.1")]
)
def test_client_address_follows_trusted_proxy_count(
    settings, services, proxy_count, expected_address
):
    app = create_app(settings.model_copy(update={"trusted_proxy_count": proxy_count}), services)
    app.add_url_rule("/address", view_func=get_remote_address)

    response = app.test_client().get(
        "/address", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}
    )

    assert response.text == expected_address
