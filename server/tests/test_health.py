from pydantic import SecretStr

from dev.database import replace_database_name
from threepot.app import create_app


def test_health_returns_200_when_database_answers(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_returns_503_when_database_connection_fails(settings, services):
    url = replace_database_name(settings.database_url.get_secret_value(), "threepot_nonexistent")
    app = create_app(settings.model_copy(update={"database_url": SecretStr(url)}), services)

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")
