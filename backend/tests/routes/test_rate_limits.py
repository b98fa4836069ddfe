import pytest

from tests.support.devices import (
    Device,
    generate_email,
    get_error,
    post_login,
    post_registration,
)
from tests.support.password_resets import confirm_reset, request_reset


@pytest.fixture(autouse=True)
def empty_rate_limits(database):
    database.execute("TRUNCATE rate_limits")


@pytest.mark.parametrize(
    ("send_request", "expected_status"),
    [
        pytest.param(post_registration, 201, id="register"),
        pytest.param(lambda client: post_login(client, generate_email()), 401, id="login"),
        pytest.param(lambda client: request_reset(client, generate_email()), 202, id="reset"),
        pytest.param(lambda client: confirm_reset(client, "unknown"), 400, id="confirm"),
    ],
)
def test_requests_are_limited_per_address(create_client, send_request, expected_status):
    client = create_client(rate_limit_per_address=2)

    statuses = [send_request(client).status_code for _ in range(3)]

    assert statuses == [expected_status, expected_status, 429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_addresses_share_a_limit_only_within_an_ipv6_prefix(
    create_client, first_address, second_address, expected_status
):
    post_registration(create_client(address=first_address, rate_limit_per_address=1))

    response = post_registration(create_client(address=second_address, rate_limit_per_address=1))

    assert response.status_code == expected_status


def test_failed_logins_of_an_account_add_up_across_addresses_and_instances(create_client, device):
    post_login(create_client(address="first", rate_limit_per_account=1), device.email, "wrong")

    response = post_login(create_client(address="second", rate_limit_per_account=1), device.email)

    assert get_error(response) == (429, "rate_limited")


def test_successful_logins_do_not_count_against_the_account(create_client, device):
    client = create_client(rate_limit_per_account=1)
    post_login(client, device.email)

    assert post_login(client, device.email).status_code == 200


def test_password_reset_lifts_the_login_limit(create_client, device, reset_token):
    client = create_client(rate_limit_per_account=1)
    post_login(client, device.email, "wrong")

    confirm_reset(client, reset_token, "reset password")

    assert post_login(client, device.email, "reset password").status_code == 200


def test_reset_mails_are_limited_per_account(create_client, device):
    client = create_client(rate_limit_per_account=1)
    request_reset(client, device.email)

    assert request_reset(client, device.email).status_code == 429


def test_wrong_current_passwords_are_limited(create_client, device):
    client = create_client(rate_limit_per_account=1)
    limited_device = Device(client, post_login(client, device.email))
    limited_device.change_password("wrong")

    assert limited_device.delete_account("wrong").status_code == 429


def test_refusal_states_the_retry_delay(create_client):
    client = create_client(rate_limit_per_address=1)
    post_registration(client)

    assert 0 < int(post_registration(client).headers["Retry-After"]) <= 900


def test_limit_ends_with_its_window(create_client, database):
    client = create_client(rate_limit_per_address=1)
    post_registration(client)

    database.execute("UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'")

    assert post_registration(client).status_code == 201


def test_default_limit_lets_a_club_of_60_register_from_one_address(create_client, settings):
    default_limit = type(settings).model_fields["rate_limit_per_address"].default
    client = create_client(rate_limit_per_address=default_limit)

    assert {post_registration(client).status_code for _ in range(60)} == {201}
