import httpx2
import pytest

from dev.demo_account import load_sample_courses
from dev.processes import LOOPBACK_HOST, find_free_port, is_port_open, run_module, wait_until
from tests.support.devices import Device, post_login
from tests.support.password_resets import request_reset


@pytest.fixture(scope="module")
def mail_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("mail")


@pytest.fixture(scope="module")
def development_client(database_url, mail_directory, tmp_path_factory):
    port = find_free_port()
    environment = {
        "DATABASE_URL": database_url,
        "API_HOST": LOOPBACK_HOST,
        "API_PORT": str(port),
        "MAIL_DIRECTORY": str(mail_directory),
    }
    log_file = tmp_path_factory.mktemp("logs") / "dev.log"
    with (
        run_module(["dev", "--temporary-database"], environment, log_file),
        httpx2.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}", timeout=60, trust_env=False
        ) as client,
    ):
        wait_until(lambda: is_port_open(port))
        yield client


def test_demo_account_has_the_sample_courses(development_client):
    response = post_login(development_client, "demo@pawcours.test", "demo-password")

    titles = Device(development_client, response).pull_titles()

    assert titles == [course.title for course in load_sample_courses()]


def test_mail_is_written_to_the_mail_directory(development_client, mail_directory):
    request_reset(development_client, "demo@pawcours.test")

    [mail_file] = mail_directory.iterdir()
    assert mail_file.read_text().startswith("To: demo@pawcours.test\n")


def test_unreachable_database_is_reported_in_one_line(tmp_path):
    environment = {"DATABASE_URL": f"postgres://{LOOPBACK_HOST}:{find_free_port()}/pawcours"}

    with run_module(["dev"], environment, tmp_path / "dev.log") as process:
        assert process.wait() == 1

    [line] = (tmp_path / "dev.log").read_text().splitlines()
    assert "start PostgreSQL, or set DATABASE_URL" in line
