from sqlalchemy import text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from dev.database import connect_to_server
from threepot.extensions import db


def test_exhausted_connection_pool_returns_503(app):
    @app.route("/failure")
    def raise_error():
        raise PoolTimeoutError

    response = app.test_client().get("/failure")

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_request_succeeds_after_pooled_connection_is_dropped(app, settings, anonymous_client):
    with app.app_context():
        backend_pid = db.session.scalar(text("SELECT pg_backend_pid()"))
    with connect_to_server(settings.database_url.get_secret_value()) as connection:
        connection.execute("SELECT pg_terminate_backend(%s, timeout => 30000)", [backend_pid])

    assert anonymous_client.get("/health").status_code == 200
