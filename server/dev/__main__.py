"""Creates and migrates the development database, then serves the API with fake services."""

import argparse
import signal
from contextlib import AbstractContextManager, nullcontext
from types import FrameType

import flask_migrate
from werkzeug.serving import make_server

from dev.app import create_app
from dev.database import (
    create_database_if_missing,
    create_temporary_database,
    exit_on_database_error,
    get_database_url,
)
from dev.loopback_server import QuietRequestHandler

SHUTDOWN_SIGNALS = [signal.SIGINT, signal.SIGTERM]


class DevRequestHandler(QuietRequestHandler):
    def handle_one_request(self) -> None:
        super().handle_one_request()
        # Werkzeug would otherwise log the last frames of a WebSocket as a malformed request.
        self.close_connection = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="default: %(default)s, for phones")
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use an empty database, dropped on exit"
    )
    return parser.parse_args()


def handle_shutdown_signal(signal_number: int, frame: FrameType | None) -> None:
    # A parent process may forward the same Ctrl+C, which must not interrupt the database drop.
    for shutdown_signal in SHUTDOWN_SIGNALS:
        signal.signal(shutdown_signal, signal.SIG_IGN)
    raise SystemExit


def provide_database(is_temporary: bool) -> AbstractContextManager[str]:
    if is_temporary:
        return create_temporary_database()
    database_url = get_database_url()
    create_database_if_missing(database_url)
    return nullcontext(database_url)


def serve_api(database_url: str, host: str, port: int) -> None:
    app = create_app(database_url)
    with app.app_context():
        flask_migrate.upgrade()
    server = make_server(host, port, app, threaded=True, request_handler=DevRequestHandler)
    print(f"Threepot API: http://{host}:{server.port}")
    print("Test logins: server/dev/README.md. Other addresses get their code here.", flush=True)
    server.serve_forever()


def main() -> None:
    arguments = parse_arguments()
    for shutdown_signal in SHUTDOWN_SIGNALS:
        signal.signal(shutdown_signal, handle_shutdown_signal)
    with exit_on_database_error(), provide_database(arguments.temporary_database) as database_url:
        serve_api(database_url, arguments.host, arguments.port)


if __name__ == "__main__":
    main()
