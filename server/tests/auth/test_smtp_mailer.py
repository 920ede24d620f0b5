import socket
from contextlib import ExitStack
from dataclasses import replace

import pytest
import trustme
from pydantic import ValidationError

from dev.loopback_server import LOOPBACK_HOST
from tests.auth.smtp_server import PASSWORD, USERNAME, run_smtp_server
from threepot.adapters import smtp_mailer
from threepot.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from threepot.ports.mailer import Mail, MailError

TLS_MODES = ["starttls", "tls"]
SENDER = "Threepot <hello@example.org>"
MAIL = Mail(
    recipient="cook@example.com",
    subject="Your code",
    text_body="It’s 482913",
    html_body="<p>It’s 482913</p>",
)


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def start_server(trusted_authority):
    with ExitStack() as stack:

        def start_server(security, authority=trusted_authority, certified_host=LOOPBACK_HOST):
            certificate = authority.issue_cert(certified_host)
            return stack.enter_context(run_smtp_server(security, certificate))

        yield start_server


def create_mailer(port, security, **overrides):
    fields = {"smtp_username": None, "smtp_password": None, "mail_from": SENDER} | overrides
    return SmtpMailer(
        SmtpSettings(smtp_host=LOOPBACK_HOST, smtp_port=port, smtp_security=security, **fields)
    )


@pytest.mark.parametrize(
    ("security", "is_encrypted"), [("starttls", True), ("tls", True), ("none", False)]
)
def test_mail_is_delivered_with_configured_security(start_server, security, is_encrypted):
    server = start_server(security)

    create_mailer(server.port, security).send_mail(MAIL)

    assert (server.recipients, server.is_encrypted) == ([MAIL.recipient], is_encrypted)


def test_message_has_text_and_html_alternatives(start_server):
    server = start_server("none")

    create_mailer(server.port, "none").send_mail(MAIL)

    parts = server.messages[0].iter_parts()
    assert [(part.get_content_type(), part.get_content().strip()) for part in parts] == [
        ("text/plain", MAIL.text_body),
        ("text/html", MAIL.html_body),
    ]


def test_message_has_headers_that_mailbox_providers_require(start_server):
    server = start_server("none")

    create_mailer(server.port, "none").send_mail(MAIL)

    [message] = server.messages
    assert (message["From"], message["To"]) == (SENDER, MAIL.recipient)
    assert message["Subject"] == MAIL.subject
    assert message["Message-ID"].endswith("@example.org>")
    assert "Date" in message


@pytest.mark.parametrize(
    ("recipient", "expected_recipient"),
    [
        ("koch@küche.example.com", "koch@xn--kche-0ra.example.com"),
        ("zoë@example.com", "zoë@example.com"),
    ],
)
def test_internationalized_address_is_delivered(start_server, recipient, expected_recipient):
    server = start_server("none")

    create_mailer(server.port, "none").send_mail(replace(MAIL, recipient=recipient))

    assert server.recipients == [expected_recipient]


@pytest.mark.parametrize("security", TLS_MODES)
def test_credentials_authenticate_connection(start_server, security):
    server = start_server(security)
    mailer = create_mailer(server.port, security, smtp_username=USERNAME, smtp_password=PASSWORD)

    mailer.send_mail(MAIL)

    assert server.is_authenticated


def test_wrong_password_raises_mail_error(start_server):
    server = start_server("starttls")
    mailer = create_mailer(server.port, "starttls", smtp_username=USERNAME, smtp_password="wrong")

    with pytest.raises(MailError, match="535"):
        mailer.send_mail(MAIL)


@pytest.mark.parametrize("security", TLS_MODES)
def test_certificate_of_unknown_authority_is_rejected(start_server, security):
    server = start_server(security, authority=trustme.CA())

    with pytest.raises(MailError, match="unable to get local issuer certificate"):
        create_mailer(server.port, security).send_mail(MAIL)


@pytest.mark.parametrize("security", TLS_MODES)
def test_certificate_of_other_host_is_rejected(start_server, security):
    server = start_server(security, certified_host="mail.example.com")

    with pytest.raises(MailError, match="mismatch"):
        create_mailer(server.port, security).send_mail(MAIL)


def test_starttls_does_not_fall_back_to_plain_text(start_server):
    server = start_server("none")

    with pytest.raises(MailError, match="STARTTLS"):
        create_mailer(server.port, "starttls").send_mail(MAIL)


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
def test_refusal_reports_reply_code_without_address(start_server, reply_name):
    server = start_server("none")
    setattr(server, reply_name, f"550 {MAIL.recipient} is unknown")

    with pytest.raises(MailError, match=r"^\w+: reply code 550$"):
        create_mailer(server.port, "none").send_mail(MAIL)


def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr(smtp_mailer, "SOCKET_TIMEOUT_SECONDS", 0.05)

    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        mailer = create_mailer(listener.getsockname()[1], "none")

        with pytest.raises(MailError, match="timed out"):
            mailer.send_mail(MAIL)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"smtp_username": USERNAME}, "must be set together"),
        ({"smtp_password": PASSWORD}, "must be set together"),
        ({"mail_from": "Threepot"}, "mail_from"),
    ],
)
def test_invalid_settings_are_rejected(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_mailer(587, "starttls", **overrides)
