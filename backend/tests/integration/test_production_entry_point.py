from contextlib import closing
from http.client import HTTPConnection

import pytest

from dev.processes import LOOPBACK_HOST, SECRET_KEY, run_module, wait_until
from tests.support.devices import PASSWORD, register_device

REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql://pawcours:database-password@localhost/pawcours",
    "SECRET_KEY": SECRET_KEY,
    "PUBLIC_BASE_URL": "https://pawcours.example",
}


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_start_fails_naming_the_missing_setting_and_no_secret(tmp_path, name):
    log_file = tmp_path / "api.log"

    with run_module(["pawcours.main"], {**REQUIRED_SETTINGS, name: ""}, log_file) as process:
        assert process.wait() == 1

    log = log_file.read_text()
    assert name.lower() in log
    assert SECRET_KEY not in log
    assert "database-password" not in log


def test_oversized_body_is_refused_before_it_is_sent(api_process):
    with closing(HTTPConnection(LOOPBACK_HOST, api_process.port, timeout=20)) as connection:
        connection.request("POST", "/auth/login", headers={"Content-Length": "2000000"})

        assert connection.getresponse().status == 413


def test_log_contains_no_secret(api_process, process_client, reset_token):
    device = register_device(process_client)
    share_token = device.create_share_token(device.create_course())

    process_client.get(f"/s/{share_token}")
    process_client.get(f"/shares/{share_token}/preview.png")
    process_client.get(f"/sign-in?shareToken={share_token}")
    process_client.get(f"/reset-password/{reset_token}")

    wait_until(lambda: "GET /reset-password/[redacted]" in api_process.log_file.read_text())
    log = api_process.log_file.read_text()
    secrets = [PASSWORD, SECRET_KEY, device.token, device.refresh_token, share_token, reset_token]
    assert [secret for secret in secrets if secret in log] == []
