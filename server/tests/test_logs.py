import logging

import pytest

from threepot.logs import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        ("Key (email)=(cook@example.com) already exists", "Key [redacted] already exists"),
        ("Cannot connect to redis://:secret@cache:6379/0", "Cannot connect to [redacted]"),
    ],
)
def test_exception_text_is_redacted(message, expected_text):
    record = logging.makeLogRecord({"exc_info": (ValueError, ValueError(message), None)})

    assert RedactingFormatter().format(record).strip() == f"ValueError: {expected_text}"
