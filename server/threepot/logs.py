"""Logging for the production processes."""

import logging
import re

LOG_FORMAT = "%(asctime)s [%(process)d] %(levelname)s %(name)s: %(message)s"
# An e-mail address, or a URL with credentials.
SENSITIVE_WORD = re.compile(r"\S+@\S+")
# At INFO, these log clients' IP addresses and the packets that carry session tokens.
VERBOSE_LOGGER_NAMES = ["flask-limiter", "engineio.server", "socketio.server"]


class RedactingFormatter(logging.Formatter):
    """Covers the exceptions of libraries, such as a PostgreSQL error that quotes a row."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_WORD.sub("[redacted]", super().format(record))


def configure_logging() -> None:
    stderr_handler = logging.StreamHandler()
    stderr_handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[stderr_handler])
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
