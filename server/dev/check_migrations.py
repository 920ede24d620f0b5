"""Exits with status 1 when the migrations do not produce the schema that the models declare."""

import flask_migrate

from dev.app import create_app
from dev.database import create_temporary_database, exit_on_database_error


def main() -> None:
    with (
        exit_on_database_error(),
        create_temporary_database() as database_url,
        create_app(database_url).app_context(),
    ):
        flask_migrate.upgrade()
        flask_migrate.check()


if __name__ == "__main__":
    main()
