class FakeMailer:
    def __init__(self):
        self.sent_mails = []

    def send_mail(self, mail):
        self.sent_mails.append(mail)
