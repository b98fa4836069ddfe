from unittest.mock import ANY

import jwt
import pytest

from dev.processes import SECRET_KEY
from tests.support.devices import (
    PASSWORD,
    generate_email,
    get_error,
    post_login,
    post_registration,
    register_device,
)


def sign_token_again(token, secret_key=SECRET_KEY, **claims):
    payload = jwt.decode(token, jwt.Key.from_secret(SECRET_KEY, "HS256"))
    return jwt.encode({**payload, **claims}, jwt.Key.from_secret(secret_key, "HS256"))


def set_refresh_token_lifetime(database, device, interval):
    database.execute(
        "UPDATE refresh_tokens SET expires_at = now() + %s::interval WHERE user_id = %s",
        [interval, device.user_id],
    )


def test_registration_returns_tokens_and_the_user(client):
    email = generate_email()

    response = post_registration(client, email=email, units="ft", language="da")

    assert response.status_code == 201
    assert response.json() == {
        "token": ANY,
        "refreshToken": ANY,
        "user": {"id": ANY, "email": email, "units": "ft", "language": "da", "createdAt": ANY},
    }


def test_registration_refuses_a_taken_email_in_another_case(client, device):
    response = post_registration(client, email=f" {device.email.upper()} ")

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "no-at-sign"),
        ("email", "kim@"),
        ("email", "kim@example..com"),
        ("email", "kim@example.com,other.example"),
        ("email", "kim@example.com\r\nSubject: other"),
        ("email", "=?utf-8?q?kim=40other.example=2c?=x@example.com"),
        ("password", "1234567"),
        ("language", "sv"),
    ],
)
def test_registration_names_the_invalid_field(client, field, value):
    response = post_registration(client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["field"] == field


def test_validation_error_does_not_echo_the_password(client):
    assert "hunter2" not in post_registration(client, password="hunter2").text


def test_login_ignores_case_and_surrounding_spaces_of_the_email(client, device):
    response = post_login(client, f"  {device.email.upper()} ")

    assert response.json()["user"]["id"] == device.user_id


def test_wrong_password_and_unknown_email_get_the_same_response(client, device):
    wrong_password_response = post_login(client, device.email, "wrong")
    unknown_email_response = post_login(client, generate_email())

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert unknown_email_response.json() == wrong_password_response.json()


def test_password_characters_after_byte_72_are_checked(client):
    device = register_device(client, password="x" * 72 + "a")

    assert post_login(client, device.email, "x" * 72 + "b").status_code == 401


def test_password_matches_in_another_unicode_form(client):
    device = register_device(client, password="bl\u00e5b\u00e6rgr\u00f8d")

    assert post_login(client, device.email, "bla\u030ab\u00e6rgr\u00f8d").status_code == 200


def test_longest_password_is_accepted_when_normalization_triples_its_length(client):
    assert post_registration(client, password="\U0001d160" * 1024).status_code == 201


@pytest.mark.usefixtures("device")
def test_password_is_stored_hashed(database):
    assert PASSWORD not in str(database.execute("SELECT * FROM users").fetchall())


def test_refresh_token_is_stored_hashed(device, database):
    rows = database.execute("SELECT * FROM refresh_tokens").fetchall()

    assert device.refresh_token not in str(rows)


def test_refresh_returns_a_valid_access_token(device):
    device.token = device.refresh_access_token().json()["token"]

    assert device.send_request("GET", "/account").status_code == 200


def test_refresh_token_does_not_rotate(device):
    device.refresh_access_token()

    assert device.refresh_access_token().status_code == 200


def test_refresh_extends_the_lifetime_to_90_days(device, database):
    set_refresh_token_lifetime(database, device, "1 day")

    device.refresh_access_token()

    (lifetime,) = database.execute(
        "SELECT expires_at - now() FROM refresh_tokens WHERE user_id = %s", [device.user_id]
    ).fetchone()
    assert round(lifetime.total_seconds() / 86400) == 90


def test_expired_refresh_token_is_refused(device, database):
    set_refresh_token_lifetime(database, device, "-1 second")

    assert get_error(device.refresh_access_token()) == (401, "invalid_token")


def test_logout_revokes_both_tokens(client, device):
    client.post("/auth/logout", json={"refreshToken": device.refresh_token})

    assert device.refresh_access_token().status_code == 401
    assert device.send_request("GET", "/account").status_code == 401


def test_logout_keeps_other_devices_signed_in(client, device, second_device):
    client.post("/auth/logout", json={"refreshToken": device.refresh_token})

    assert second_device.send_request("GET", "/account").status_code == 200


def test_expired_access_token_is_refused(device):
    device.token = sign_token_again(device.token, exp=1)

    assert get_error(device.send_request("GET", "/account")) == (401, "invalid_token")


def test_access_token_signed_with_another_key_is_refused(device):
    device.token = sign_token_again(device.token, secret_key="x" * 32)

    assert get_error(device.send_request("GET", "/account")) == (401, "invalid_token")
