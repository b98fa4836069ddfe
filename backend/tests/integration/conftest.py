import httpx2
import pytest

from dev.processes import run_api_process

ENVIRONMENT = {"PASSWORD_HASH_ROUNDS": "4", "RATE_LIMIT_PER_ADDRESS": "100000"}


@pytest.fixture(scope="package")
def api_process(database_url, tmp_path_factory):
    """The production entry point, in another process than `client` but on the same database."""
    with run_api_process(database_url, tmp_path_factory.mktemp("logs"), **ENVIRONMENT) as process:
        yield process


@pytest.fixture
def process_client(api_process):
    with httpx2.Client(base_url=api_process.base_url, timeout=60, trust_env=False) as client:
        yield client
