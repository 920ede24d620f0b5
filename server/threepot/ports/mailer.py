from dataclasses import dataclass
from typing import Protocol


class MailError(Exception):
    """The mail was not accepted for delivery."""


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Send `mail`, or raise `MailError`."""
