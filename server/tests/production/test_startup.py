import re

import psycopg
import pytest

from dev.database import create_temporary_database
from dev.deployment.servers import CELERY_ARGUMENTS, GUNICORN_ARGUMENTS, run_module

REQUIRED_NAMES = {
    "AI_API_KEY",
    "AI_BASE_URL",
    "AI_RECIPE_MODEL",
    "AI_VISION_MODEL",
    "DATABASE_URL",
    "JWT_SECRET",
    "MAIL_FROM",
    "REDIS_URL",
    "SMTP_HOST",
    "SMTP_PORT",
    "SMTP_SECURITY",
}


@pytest.mark.parametrize(
    ("arguments", "expected_names"),
    [
        pytest.param(GUNICORN_ARGUMENTS, REQUIRED_NAMES, id="gunicorn"),
        pytest.param(CELERY_ARGUMENTS, REQUIRED_NAMES, id="celery"),
        pytest.param(["scheduler"], {"REDIS_URL"}, id="scheduler"),
    ],
)
def test_process_without_settings_exits_and_names_all_of_them(arguments, expected_names):
    with run_module(arguments, {}) as process:
        assert process.wait_for_exit() != 0
        assert set(re.findall(r"(\w+): Field required", process.read_log())) == expected_names


def test_flask_command_migrates_empty_database(environment):
    arguments = ["flask", "--app=wsgi", "db", "upgrade"]
    with create_temporary_database() as database_url:
        with run_module(arguments, environment | {"DATABASE_URL": database_url}) as process:
            process.wait_for_exit()

        with psycopg.connect(database_url) as connection:
            assert connection.execute("SELECT count(*) FROM users").fetchone() == (0,)
