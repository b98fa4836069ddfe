import asyncio

import pytest
from aiosmtplib import SMTPAuthenticationError, SMTPException
from pydantic import ValidationError

from dev.processes import LOOPBACK_HOST
from pawcours.mail.mailer import Mail, SmtpMailer
from pawcours.settings import SmtpSettings
from tests.support.smtp import CERTIFICATE_AUTHORITY, SMTP_PASSWORD, SMTP_USERNAME, run_smtp_server

SETTINGS = {
    "mail_from": "Pawcours <no-reply@pawcours.example>",
    "smtp_host": LOOPBACK_HOST,
    "smtp_security": "starttls",
    "smtp_username": SMTP_USERNAME,
    "smtp_password": SMTP_PASSWORD,
}


@pytest.fixture(autouse=True)
def trusted_certificate(monkeypatch):
    with CERTIFICATE_AUTHORITY.cert_pem.tempfile() as certificate_file:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_file)
        yield


def send_mail(server, recipient="kim@example.com", **overrides):
    settings = SmtpSettings(**SETTINGS | overrides, smtp_port=server.port)
    asyncio.run(SmtpMailer(settings).send_mail(Mail(recipient, "Subject", "Body")))


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
def test_mail_is_delivered_with_credentials(security):
    with run_smtp_server(security) as server:
        send_mail(server, smtp_security=security)

    assert list(server.handler.messages_by_recipient) == ["kim@example.com"]


def test_international_domain_is_sent_in_ascii():
    with run_smtp_server() as server:
        send_mail(server, "kim@müller.example")

    assert list(server.handler.messages_by_recipient) == ["kim@xn--mller-kva.example"]


def test_wrong_password_fails():
    with run_smtp_server() as server, pytest.raises(SMTPAuthenticationError):
        send_mail(server, smtp_password="wrong")


def test_untrusted_certificate_fails(monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with run_smtp_server() as server, pytest.raises(SMTPException, match="CERTIFICATE_VERIFY"):
        send_mail(server)


def test_starttls_does_not_fall_back_to_plain_text():
    with run_smtp_server("none") as server, pytest.raises(SMTPException, match="STARTTLS"):
        send_mail(server)


@pytest.mark.parametrize(
    ("name", "value"), [("mail_from", "Pawcours"), ("smtp_username", None), ("smtp_password", None)]
)
def test_unusable_setting_is_named(name, value):
    with pytest.raises(ValidationError, match=name.upper()):
        SmtpSettings(**SETTINGS | {name: value})
