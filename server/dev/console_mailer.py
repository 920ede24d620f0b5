from threepot.ports.mailer import Mail


class ConsoleMailer:
    """Prints the subject, which holds the sign-in code."""

    def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)
