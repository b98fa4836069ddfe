import os
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.databases import connect_to_database, create_temporary_database
from dev.in_process_job_queue import InProcessJobQueue
from dev.processes import SECRET_KEY
from dev.settings import DEFAULT_DATABASE_URL
from pawcours.application import create_app
from pawcours.settings import ApiSettings
from tests.support.devices import Device, post_login, register_device
from tests.support.password_resets import InMemoryMailer, extract_reset_token, request_reset

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL) as url:
        yield url


@pytest.fixture
def database(database_url):
    with connect_to_database(database_url) as connection:
        yield connection


@pytest.fixture(scope="session")
def settings(database_url):
    return ApiSettings(
        database_url=database_url,
        public_base_url="https://pawcours.example",
        secret_key=SECRET_KEY,
        web_directory=None,
        password_hash_rounds=4,
        rate_limit_per_address=100_000,
        rate_limit_per_account=100_000,
    )


@pytest.fixture(scope="session")
def mailer():
    return InMemoryMailer()


@pytest.fixture(scope="session")
def client(settings, mailer):
    with TestClient(create_app(settings, InProcessJobQueue(settings, mailer))) as client:
        yield client


@pytest.fixture
def create_client(settings, mailer):
    """Create a client of another application instance that uses the same database."""
    with ExitStack() as stack:

        def create_test_client(address="testclient", job_queue=None, **overrides):
            job_queue = job_queue or InProcessJobQueue(settings, mailer)
            app = create_app(settings.model_copy(update=overrides), job_queue)
            return stack.enter_context(TestClient(app, client=(address, 50000)))

        yield create_test_client


@pytest.fixture
def device(client):
    return register_device(client)


@pytest.fixture
def second_device(client, device):
    return Device(client, post_login(client, device.email))


@pytest.fixture
def other_user_device(client):
    return register_device(client)


@pytest.fixture
def course(device):
    return device.create_course(title="Original", revisionId="revision-1")


@pytest.fixture
def reset_token(client, device, mailer):
    request_reset(client, device.email)
    return extract_reset_token(mailer.get_mails(device.email)[0].body)
