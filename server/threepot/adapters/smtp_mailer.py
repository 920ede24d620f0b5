import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Self

from email_validator import validate_email
from pydantic import Field, SecretStr, model_validator

from threepot.ports.mailer import Mail, MailError
from threepot.settings import SettingsGroup

SOCKET_TIMEOUT_SECONDS = 10


class SmtpSettings(SettingsGroup):
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"]
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # `hello@example.com` or `Threepot <hello@example.com>`.
    mail_from: str = Field(pattern=r"^.+@.+$")

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default context verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()

    def send_mail(self, mail: Mail) -> None:
        message = create_message(mail, self._settings.mail_from)
        try:
            self._send_message(message)
        except OSError as error:  # Includes SMTPException and SSLError.
            raise MailError(describe_smtp_error(error)) from None

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SOCKET_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SOCKET_TIMEOUT_SECONDS)


def create_message(mail: Mail, sender: str) -> EmailMessage:
    recipient = validate_email(mail.recipient, check_deliverability=False)
    message = EmailMessage()
    message["From"] = sender
    # With its domain in Punycode, an internationalized address needs no SMTPUTF8 support.
    message["To"] = recipient.ascii_email or recipient.normalized
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text_body, cte="quoted-printable")
    message.add_alternative(mail.html_body, subtype="html", cte="quoted-printable")
    return message


def describe_smtp_error(error: OSError) -> str:
    """Omit the text of a server reply, which can quote the recipient's address."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(reply_code, _)] = error.recipients.values()
        return f"SMTPRecipientsRefused: reply code {reply_code}"
    if isinstance(error, smtplib.SMTPResponseException):
        return f"{type(error).__name__}: reply code {error.smtp_code}"
    return f"{type(error).__name__}: {error}"
