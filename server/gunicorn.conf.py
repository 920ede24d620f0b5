"""Gunicorn's settings.

Neither import the application here nor set `preload_app`: psycopg would load before gevent patches
the worker, and one lock wait would then block all of that worker's requests.
"""

import os
import resource

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.5

workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
worker_class = "gevent"
# Each open socket takes one. A worker at the limit stops accepting HTTP requests and logs nothing.
worker_connections = 5000
# Longer than a generation, whose model calls have a 50 s deadline.
graceful_timeout = 65
# The control socket needs a writable home directory, and signals do the same job.
control_socket_disable = True


def on_starting(_arbiter: Arbiter) -> None:
    """Raise the open file limit, commonly 1,024, to cover incoming and outgoing connections."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = min(2 * worker_connections, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))


def post_worker_init(worker: Worker) -> None:
    worker.wsgi.extensions["socketio"].start_background_task(close_sockets_on_shutdown, worker)
    worker.log.info("Worker ready (pid: %s)", worker.pid)


def close_sockets_on_shutdown(worker: Worker) -> None:
    """An open socket counts as a running request, and would delay the exit by graceful_timeout."""
    socketio = worker.wsgi.extensions["socketio"]
    engine = socketio.server.eio
    # Repeats, because the worker accepts connections for up to a second after the signal.
    while True:
        socketio.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
        if not worker.alive:
            for socket_id in engine.sockets:
                # One task each, because `disconnect` blocks on a broken connection.
                socketio.start_background_task(engine.disconnect, socket_id)
