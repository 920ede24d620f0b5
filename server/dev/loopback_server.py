"""Serves a WSGI application over real HTTP, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread
from wsgiref.types import WSGIApplication

from werkzeug.serving import WSGIRequestHandler, make_server

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


class QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Write no access log."""


@contextmanager
def serve_on_loopback(wsgi_app: WSGIApplication) -> Iterator[str]:
    """Yield the base URL, without a trailing slash, of a threaded server on a free port."""
    server = make_server(
        LOOPBACK_HOST, 0, wsgi_app, threaded=True, request_handler=QuietRequestHandler
    )
    thread = Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS], daemon=True)
    thread.start()
    try:
        yield f"http://{LOOPBACK_HOST}:{server.port}"
    finally:
        server.shutdown()
        thread.join()
