"""A loopback SMTP server that records what it receives."""

import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy
from types import SimpleNamespace

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.deployment.servers import find_free_port
from dev.loopback_server import LOOPBACK_HOST

USERNAME = "threepot"
PASSWORD = "smtp-password"


class RecordingHandler:
    def __init__(self, port):
        self.port = port
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.recipients = []
        self.messages = []
        self.is_encrypted = None
        self.is_authenticated = None

    async def handle_recipient(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_data(self, server, session, envelope):
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.is_encrypted = server.transport.get_extra_info("ssl_object") is not None
        self.is_authenticated = bool(session.authenticated)
        return self.data_reply


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@contextmanager
def run_smtp_server(security, certificate):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(tls_context)
    handler = RecordingHandler(find_free_port())
    controller = Controller(
        SimpleNamespace(handle_RCPT=handler.handle_recipient, handle_DATA=handler.handle_data),
        hostname=LOOPBACK_HOST,
        port=handler.port,
        ready_timeout=30,
        authenticator=check_credentials,
        # aiosmtpd counts only STARTTLS as encryption.
        auth_require_tls=security != "tls",
        tls_context=tls_context if security == "starttls" else None,
        ssl_context=tls_context if security == "tls" else None,
    )
    controller.start()
    try:
        yield handler
    finally:
        controller.stop()
