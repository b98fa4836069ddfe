from pawcours.models import Base
from tests.support.courses import build_image
from tests.support.devices import get_error, post_login, register_device


def list_tables_containing(database, text):
    return [
        table_name
        for table_name in sorted(Base.metadata.tables)
        if database.execute(
            f"SELECT 1 FROM {table_name} AS record WHERE strpos(record::text, %s) > 0", [text]
        ).fetchone()
    ]


def test_update_changes_only_the_sent_preference(device):
    device.send_request("PATCH", "/account", json={"language": "nl"})

    user = device.send_request("GET", "/account").json()
    assert (user["units"], user["language"]) == ("m", "nl")


def test_password_change_replaces_the_password(client, device):
    device.change_password()

    assert post_login(client, device.email, "new password").status_code == 200
    assert post_login(client, device.email).status_code == 401


def test_password_change_requires_the_current_password(device):
    assert get_error(device.change_password("wrong")) == (403, "wrong_password")


def test_password_change_keeps_this_device_signed_in(device):
    device.change_password()

    assert device.send_request("GET", "/account").status_code == 200
    assert device.refresh_access_token().status_code == 200


def test_password_change_signs_out_other_devices_at_once(device, second_device):
    device.change_password()

    assert second_device.send_request("GET", "/courses").status_code == 401
    assert second_device.refresh_access_token().status_code == 401


def test_deletion_requires_the_password(device):
    assert get_error(device.delete_account("wrong")) == (403, "wrong_password")


def test_deletion_removes_every_row_of_the_user(device, course, reset_token, database):
    device.put_thumbnail(course, build_image())
    device.create_share_token(course)
    assert len(list_tables_containing(database, device.user_id)) == 6

    device.delete_account()

    assert list_tables_containing(database, device.user_id) == []


def test_email_of_a_deleted_account_registers_an_empty_account(client, device, course):
    device.delete_account()

    assert register_device(client, email=device.email).pull_titles() == []
