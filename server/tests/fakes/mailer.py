import re

from threepot.ports.mailer import MailError


class FakeMailer:
    def __init__(self):
        self.sent_mails = []
        self.is_available = True
        # Called with the mail while the send is in progress.
        self.on_send = lambda mail: None

    def send_mail(self, mail):
        self.on_send(mail)
        if not self.is_available:
            raise MailError("is_available is False")
        self.sent_mails.append(mail)

    def get_latest_code(self):
        return extract_code(self.sent_mails[-1].text_body)


def extract_code(text):
    [code] = re.findall(r"\b[0-9]{6}\b", text)
    return code
