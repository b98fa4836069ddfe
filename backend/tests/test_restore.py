import asyncio

import pytest

from pawcours.finish_restore import finish_restore
from tests.support.devices import Device, get_error, post_login
from tests.support.password_resets import confirm_reset

# In foreign key order.
USER_COLUMN_BY_TABLE = {
    "users": "id",
    "refresh_tokens": "user_id",
    "reset_tokens": "user_id",
    "courses": "owner_id",
    "share_links": "owner_id",
}


@pytest.fixture
def create_backup(database, database_url, device, course):
    """Return a function that copies the user's rows and returns a function that restores them."""

    def restore_rows():
        database.execute("DELETE FROM users WHERE id = %s", [device.user_id])
        for table in USER_COLUMN_BY_TABLE:
            database.execute(f"INSERT INTO {table} SELECT * FROM backup_{table}")
        asyncio.run(finish_restore(database_url))

    def copy_rows():
        for table, column in USER_COLUMN_BY_TABLE.items():
            database.execute(
                f"CREATE TEMP TABLE backup_{table} AS SELECT * FROM {table} WHERE {column} = %s",
                [device.user_id],
            )
        return restore_rows

    return copy_rows


def log_in_again(device):
    return Device(device.client, post_login(device.client, device.email))


def test_epoch_is_stable_across_writes(device):
    epoch = device.pull_page()["databaseEpoch"]

    device.create_course()

    assert device.pull_page()["databaseEpoch"] == epoch


def test_client_with_a_cursor_after_the_backup_sees_a_new_epoch(device, create_backup):
    restore_backup = create_backup()
    cursor = device.create_course()["updatedAt"]
    epoch = device.pull_page()["databaseEpoch"]

    restore_backup()

    assert log_in_again(device).pull_page(since=cursor)["databaseEpoch"] != epoch


def test_course_created_after_the_backup_is_uploaded_again(device, create_backup):
    restore_backup = create_backup()
    newer_course = device.create_course(title="Newer")
    restore_backup()
    device = log_in_again(device)

    device.put_course(newer_course, baseRevisionId=newer_course["revisionId"])

    assert device.pull_titles() == ["Original", "Newer"]


def test_reused_version_number_does_not_overwrite_another_edit(device, course, create_backup):
    restore_backup = create_backup()
    lost_version = device.put_course(course, title="Before restore").json()
    restore_backup()
    device = log_in_again(device)
    device.put_course(course, title="After restore")

    response = device.put_course(lost_version, baseRevisionId=lost_version["revisionId"])

    assert response.json()["serverCourse"]["title"] == "After restore"


def test_reset_token_used_after_the_backup_stays_invalid(client, reset_token, create_backup):
    restore_backup = create_backup()
    confirm_reset(client, reset_token)

    restore_backup()

    assert get_error(confirm_reset(client, reset_token)) == (400, "invalid_reset_token")


def test_link_revoked_after_the_backup_stays_revoked(client, device, course, create_backup):
    token = device.create_share_token(course)
    restore_backup = create_backup()
    device.revoke_share_link(course)

    restore_backup()

    assert get_error(client.get(f"/shares/{token}")) == (404, "share_not_found")


def test_device_signed_out_after_the_backup_stays_signed_out(device, second_device, create_backup):
    restore_backup = create_backup()
    second_device.change_password()

    restore_backup()

    assert device.send_request("GET", "/courses").status_code == 401
    assert device.refresh_access_token().status_code == 401
