import asyncio

import pytest

from pawcours.finish_restore import finish_restore
from tests.support.password_resets import confirm_reset


@pytest.fixture
def restore_backup(database, database_url, device, course):
    """Back up the user's courses and last change time, and return a function that restores them."""
    database.execute("CREATE TEMPORARY TABLE backup (LIKE courses)")
    database.execute(
        "INSERT INTO backup SELECT * FROM courses WHERE owner_id = %s", [device.user_id]
    )

    def restore():
        database.execute("DELETE FROM courses WHERE owner_id = %s", [device.user_id])
        database.execute("INSERT INTO courses SELECT * FROM backup")
        database.execute(
            "UPDATE users SET last_change_at = updated_at FROM backup WHERE users.id = owner_id"
        )
        asyncio.run(finish_restore(database_url))

    return restore


def test_epoch_is_stable_across_writes(device):
    epoch = device.pull_page()["databaseEpoch"]

    device.create_course()

    assert device.pull_page()["databaseEpoch"] == epoch


def test_client_with_a_cursor_after_the_backup_sees_a_new_epoch(device, restore_backup):
    cursor = device.create_course()["updatedAt"]
    epoch = device.pull_page()["databaseEpoch"]

    restore_backup()

    assert device.pull_page(since=cursor)["databaseEpoch"] != epoch


def test_course_created_after_the_backup_is_uploaded_again(device, restore_backup):
    newer_course = device.create_course(title="Newer")
    restore_backup()

    device.put_course(newer_course, baseRevisionId=newer_course["revisionId"])

    assert device.pull_titles() == ["Original", "Newer"]


def test_reused_version_number_does_not_overwrite_another_edit(
    device, second_device, course, restore_backup
):
    lost_version = device.put_course(course, title="Before restore").json()
    restore_backup()
    second_device.put_course(course, title="After restore")

    response = device.put_course(lost_version, baseRevisionId=lost_version["revisionId"])

    assert response.json()["serverCourse"]["title"] == "After restore"


def test_restore_invalidates_reset_tokens(client, reset_token, restore_backup):
    restore_backup()

    assert confirm_reset(client, reset_token).status_code == 400
