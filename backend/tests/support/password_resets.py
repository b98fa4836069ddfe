import re


class InMemoryMailer:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)

    def get_mails(self, recipient):
        return [mail for mail in self.mails if mail.recipient == recipient]


def extract_reset_token(mail_body):
    return re.search(r"https://pawcours\.example/reset-password/(\w+)", mail_body)[1]


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, token, password="reset password"):
    return client.post("/auth/password-reset/confirm", json={"token": token, "password": password})
