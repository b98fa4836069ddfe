"""The socket is on one server process, and each change goes through another."""

import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import run_api_process
from tests.support.courses import build_image
from tests.support.devices import register_device

TIMEOUT_SECONDS = 20


def receive_type(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))["type"]


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as error:
        socket.recv(TIMEOUT_SECONDS)
    return error.value.rcvd.code


@contextmanager
def open_socket(api_process, token):
    with connect(api_process.events_url, proxy=None) as socket:
        socket.send(json.dumps({"token": token}))
        assert receive_type(socket) == "ready"
        yield socket


def assert_no_pending_event(socket, device):
    """Notifications arrive in order, so a pending event would precede the close."""
    device.client.post("/auth/logout", json={"refreshToken": device.refresh_token})
    assert receive_close_code(socket) == 4401


@pytest.fixture
def socket(api_process, device):
    with open_socket(api_process, device.token) as socket:
        yield socket


def test_write_in_another_process_is_announced(socket, second_device):
    second_device.create_course()

    assert receive_type(socket) == "changed"


def test_write_of_another_user_is_not_announced(socket, device, other_user_device):
    other_user_device.create_course()

    assert_no_pending_event(socket, device)


def test_conflict_is_not_announced(socket, device):
    course = device.create_course()
    receive_type(socket)

    device.put_course(course, baseVersion=0)

    assert_no_pending_event(socket, device)


def test_thumbnail_is_not_announced(socket, device):
    course = device.create_course()
    receive_type(socket)

    device.put_thumbnail(course, build_image())

    assert_no_pending_event(socket, device)


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not JSON", b"binary"])
def test_invalid_first_message_closes_the_socket(api_process, message):
    with connect(api_process.events_url, proxy=None) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_revoked_token_is_refused(api_process, device, second_device):
    second_device.change_password()

    with connect(api_process.events_url, proxy=None) as socket:
        socket.send(json.dumps({"token": device.token}))

        assert receive_close_code(socket) == 4401


def test_password_change_on_another_device_closes_the_socket(socket, second_device):
    second_device.change_password()

    assert receive_close_code(socket) == 4401


def test_password_change_on_this_device_keeps_the_socket_open(socket, device):
    device.change_password()
    device.create_course()

    assert receive_type(socket) == "changed"


def test_account_deletion_closes_the_socket(socket, device):
    device.delete_account()

    assert receive_close_code(socket) == 4401


def test_socket_closes_when_its_token_expires(api_process, create_client):
    device = register_device(create_client(access_token_lifetime_seconds=4))

    with open_socket(api_process, device.token) as socket:
        assert receive_close_code(socket) == 4401


def test_change_is_assumed_after_the_listener_reconnects(socket, database):
    database.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
    )

    assert receive_type(socket) == "changed"


def test_idle_socket_receives_pings(database_url, tmp_path, device):
    with (
        run_api_process(database_url, tmp_path, PING_INTERVAL_SECONDS="0.05") as api_process,
        open_socket(api_process, device.token) as socket,
    ):
        assert [receive_type(socket), receive_type(socket)] == ["ping", "ping"]
