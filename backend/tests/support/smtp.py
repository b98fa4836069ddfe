"""A local SMTP server that, like a hosted one, requires encryption and credentials."""

import email
import email.policy
import ssl
from contextlib import contextmanager

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import LOOPBACK_HOST, find_free_port, wait_until

SMTP_USERNAME = "pawcours"
SMTP_PASSWORD = "smtp-password"
CERTIFICATE_AUTHORITY = trustme.CA()


class SmtpHandler:
    def __init__(self):
        self.messages_by_recipient = {}
        self.pending_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not session.authenticated:
            return "530 Authentication required"
        if self.pending_failure_count > 0:
            self.pending_failure_count -= 1
            return "451 Try again later"
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages_by_recipient.update(dict.fromkeys(envelope.rcpt_tos, message))
        return "250 OK"

    def wait_for_message(self, recipient):
        wait_until(lambda: recipient in self.messages_by_recipient)
        return self.messages_by_recipient[recipient]


def authenticate_client(server, session, envelope, mechanism, credentials):
    expected_credentials = (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=credentials == expected_credentials, handled=False)


@contextmanager
def run_smtp_server(security="starttls"):
    """`security` takes the values of SMTP_SECURITY."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    CERTIFICATE_AUTHORITY.issue_cert(LOOPBACK_HOST).configure_cert(context)
    options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        # aiosmtpd's auth_require_tls recognises only STARTTLS.
        "tls": {"ssl_context": context, "auth_require_tls": False},
        "none": {"auth_require_tls": False},
    }[security]
    controller = Controller(
        SmtpHandler(),
        LOOPBACK_HOST,
        find_free_port(),
        ready_timeout=60,
        authenticator=authenticate_client,
        **options,
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
