import json
import signal
import socket
import sys
from contextlib import contextmanager
from uuid import uuid4

import pytest
import requests
import websocket
from sqlalchemy import make_url

from dev.database import (
    connect_to_server,
    create_temporary_database,
    drop_database,
    get_database_url,
)
from dev.deployment.processes import run_process
from dev.deployment.servers import run_module
from dev.loopback_server import LOOPBACK_HOST

SERVER_ARGUMENTS = ["dev", "--host", LOOPBACK_HOST, "--port", "0"]
CHECK_WITH_EXTRA_COLUMN = """
import sqlalchemy
from dev.check_migrations import main
from threepot.models.users import UserRow
UserRow.__table__.append_column(sqlalchemy.Column("nickname", sqlalchemy.Text))
main()
"""


@pytest.fixture
def missing_database_url():
    with create_temporary_database() as database_url:
        drop_database(database_url)
        yield database_url


@pytest.fixture
def unreachable_database_url():
    """The port is bound but not listening, so it refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield f"postgresql://cook:secret@{LOOPBACK_HOST}:{bound_socket.getsockname()[1]}/threepot"


@contextmanager
def run_dev_server(database_url, *options):
    with run_module([*SERVER_ARGUMENTS, *options], {"DATABASE_URL": database_url}) as process:
        [base_url] = process.wait_for_log(r"http://\S+")
        yield process, base_url


def fetch_token(base_url):
    body = {"email": "stocked@example.com", "code": "123456"}
    requests.post(f"{base_url}/auth/code", json=body)
    return requests.post(f"{base_url}/auth/verify", json=body).json()["token"]


def query_database_names(query, parameter):
    with connect_to_server(get_database_url()) as connection:
        return {name for [name] in connection.execute(query, [parameter])}


def test_session_survives_restart(missing_database_url):
    with run_dev_server(missing_database_url) as (_, base_url):
        headers = {"Authorization": f"Bearer {fetch_token(base_url)}"}

    with run_dev_server(missing_database_url) as (_, base_url):
        assert requests.get(f"{base_url}/sync", headers=headers).status_code == 200


def test_requests_add_nothing_to_start_up_output(missing_database_url):
    with run_dev_server(missing_database_url) as (process, base_url):
        fetch_token(base_url)

        assert len(process.read_log().splitlines()) == 2


def test_server_exits_while_socket_is_connected(missing_database_url):
    with run_dev_server(missing_database_url) as (process, base_url):
        socket_url = f"{base_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
        connection = websocket.create_connection(socket_url)

        process.popen.terminate()

        assert process.wait_for_exit() == 0
        connection.shutdown()


@pytest.mark.parametrize("shutdown_signal", [signal.SIGINT, signal.SIGTERM])
def test_signal_drops_temporary_database(shutdown_signal):
    application_name = uuid4().hex
    url = make_url(get_database_url()).update_query_dict({"application_name": application_name})
    database_url = url.render_as_string(hide_password=False)
    with run_dev_server(database_url, "--temporary-database") as (process, _):
        [name] = query_database_names(
            "SELECT datname FROM pg_stat_activity WHERE application_name = %s", application_name
        ) - {"postgres"}

        process.popen.send_signal(shutdown_signal)
        process.wait_for_exit()

    assert not query_database_names("SELECT datname FROM pg_database WHERE datname = %s", name)


def test_unreachable_database_prints_one_line_without_password(unreachable_database_url):
    with run_module(SERVER_ARGUMENTS, {"DATABASE_URL": unreachable_database_url}) as process:
        assert process.wait_for_exit() == 1
        [line] = process.read_log().splitlines()

    assert "set DATABASE_URL" in line
    assert "secret" not in line


def test_openapi_export_needs_no_database(unreachable_database_url, tmp_path):
    output_path = tmp_path / "openapi.json"
    arguments = ["flask", "--app", "dev.app", "openapi", "--output", str(output_path)]

    with run_module(arguments, {"DATABASE_URL": unreachable_database_url}) as process:
        process.wait_for_exit()

    assert "/auth/code" in json.loads(output_path.read_text())["paths"]


def test_migration_check_fails_for_unmigrated_column():
    command = [sys.executable, "-c", CHECK_WITH_EXTRA_COLUMN]

    with run_process(command, {"DATABASE_URL": get_database_url()}) as process:
        assert process.wait_for_exit() == 1
        assert "nickname" in process.read_log()


def test_cors_allows_browser_preview(dev_app):
    origin = "http://localhost:8081"
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    response = dev_app.test_client().options("/generations", headers=headers)

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == origin
