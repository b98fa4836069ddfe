"""Each operation starts while a deletion is uncommitted, and continues after its commit."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until
from tests.support.courses import DELETED_AT, build_image
from tests.support.devices import get_error, post_login
from tests.support.password_resets import confirm_reset, request_reset

DELETE_ACCOUNT = "DELETE FROM users WHERE id = %s"
DELETE_COURSES = (
    f"UPDATE courses SET document['deletedAt'] = '\"{DELETED_AT}\"' WHERE owner_id = %s"
)
SELECT_BLOCKED_LOCKS = (
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def run_during(database, device):
    def run_operation(statement, operation):
        with ThreadPoolExecutor(1) as executor, database.transaction():
            database.execute(statement, [device.user_id])
            future = executor.submit(operation)
            wait_until(lambda: future.done() or database.execute(SELECT_BLOCKED_LOCKS).fetchone())
        return future.result()

    return run_operation


def test_preference_update_is_refused(run_during, device):
    response = run_during(
        DELETE_ACCOUNT, lambda: device.send_request("PATCH", "/account", json={"units": "ft"})
    )

    assert get_error(response) == (401, "invalid_token")


def test_course_write_is_refused(run_during, device, course):
    response = run_during(DELETE_ACCOUNT, lambda: device.put_course(course))

    assert get_error(response) == (401, "invalid_token")


def test_thumbnail_upload_is_refused(run_during, device, course):
    response = run_during(DELETE_ACCOUNT, lambda: device.put_thumbnail(course, build_image()))

    assert get_error(response) == (404, "course_not_found")


@pytest.mark.parametrize("statement", [DELETE_ACCOUNT, DELETE_COURSES], ids=["account", "course"])
def test_link_creation_is_refused(run_during, device, course, statement):
    path = f"/courses/{course['id']}/shares/full"

    response = run_during(statement, lambda: device.send_request("PUT", path))

    assert get_error(response) == (404, "course_not_found")


def test_login_is_refused(run_during, client, device):
    response = run_during(DELETE_ACCOUNT, lambda: post_login(client, device.email))

    assert get_error(response) == (401, "invalid_credentials")


def test_refresh_is_refused(run_during, device):
    response = run_during(DELETE_ACCOUNT, device.refresh_access_token)

    assert get_error(response) == (401, "invalid_token")


def test_password_change_is_refused(run_during, device):
    response = run_during(DELETE_ACCOUNT, device.change_password)

    assert get_error(response) == (403, "wrong_password")


def test_password_reset_is_refused(run_during, client, reset_token):
    response = run_during(DELETE_ACCOUNT, lambda: confirm_reset(client, reset_token))

    assert get_error(response) == (400, "invalid_reset_token")


def test_reset_job_sends_no_mail(run_during, client, device, mailer):
    run_during(DELETE_ACCOUNT, lambda: request_reset(client, device.email))

    assert mailer.get_mails(device.email) == []
