"""Runs a real Celery worker on Redis, with a local SMTP server that requires STARTTLS."""

from uuid import uuid4

import pytest
from redis import Redis

from dev.processes import run_module
from pawcours.jobs.celery_queue import CeleryJobQueue
from pawcours.settings import BrokerSettings
from tests.support.devices import register_device
from tests.support.password_resets import confirm_reset, extract_reset_token, request_reset
from tests.support.smtp import CERTIFICATE_AUTHORITY, SMTP_PASSWORD, SMTP_USERNAME, run_smtp_server


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def broker_settings():
    settings = BrokerSettings(redis_key_prefix=f"pawcours-test-{uuid4()}:")
    with Redis.from_url(settings.redis_url) as redis:
        redis.ping()
        yield settings
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="module")
def worker_log_file(settings, broker_settings, smtp_server, tmp_path_factory):
    certificate_file = tmp_path_factory.mktemp("certificates") / "authority.pem"
    CERTIFICATE_AUTHORITY.cert_pem.write_to_path(certificate_file)
    environment = {
        "DATABASE_URL": settings.database_url,
        "PUBLIC_BASE_URL": str(settings.public_base_url),
        "REDIS_KEY_PREFIX": broker_settings.redis_key_prefix,
        "MAIL_FROM": "Pawcours <no-reply@pawcours.example>",
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "starttls",
        "SMTP_USERNAME": SMTP_USERNAME,
        "SMTP_PASSWORD": SMTP_PASSWORD,
        "SSL_CERT_FILE": str(certificate_file),
    }
    arguments = ["celery", "--app=pawcours.worker", "worker", "--pool=solo", "--loglevel=INFO"]
    log_file = tmp_path_factory.mktemp("logs") / "worker.log"
    with run_module(arguments, environment, log_file):
        yield log_file


@pytest.fixture
def celery_client(create_client, broker_settings, worker_log_file):
    return create_client(job_queue=CeleryJobQueue(broker_settings))


def test_mailed_link_resets_the_password(celery_client, smtp_server, device):
    request_reset(celery_client, device.email)

    token = extract_reset_token(smtp_server.handler.wait_for_message(device.email).get_content())

    assert confirm_reset(celery_client, token).status_code == 204


def test_mail_is_retried_after_an_smtp_failure(celery_client, smtp_server):
    device = register_device(celery_client, language="de")
    smtp_server.handler.pending_failure_count = 1

    request_reset(celery_client, device.email)

    message = smtp_server.handler.wait_for_message(device.email)
    assert message["Subject"] == "Setze dein Pawcours-Passwort zurück"


def test_worker_log_contains_no_secret(celery_client, smtp_server, device, worker_log_file):
    request_reset(celery_client, device.email)

    token = extract_reset_token(smtp_server.handler.wait_for_message(device.email).get_content())

    log = worker_log_file.read_text()
    assert [secret for secret in (token, SMTP_PASSWORD) if secret in log] == []
