import pytest

from dev.processes import find_free_port
from pawcours.jobs.celery_queue import CeleryJobQueue
from pawcours.settings import BrokerSettings
from tests.support.devices import generate_email, get_error, post_login, register_device
from tests.support.password_resets import confirm_reset, request_reset


def test_mailed_token_sets_a_new_password(client, device, reset_token):
    response = confirm_reset(client, reset_token, "reset password")

    assert response.status_code == 204
    assert post_login(client, device.email, "reset password").status_code == 200
    assert post_login(client, device.email).status_code == 401


def test_response_does_not_reveal_whether_the_email_is_registered(client, device):
    responses = [request_reset(client, device.email), request_reset(client, generate_email())]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


def test_unregistered_email_gets_no_mail(client, mailer):
    email = generate_email()

    request_reset(client, email)

    assert mailer.get_mails(email) == []


@pytest.mark.parametrize(
    ("language", "expected_word"),
    [
        ("en", "password"),
        ("de", "Passwort"),
        ("fr", "mot de passe"),
        ("it", "tua password"),
        ("da", "adgangskode"),
        ("pt", "senha"),
        ("es", "contraseña"),
        ("nl", "wachtwoord"),
    ],
)
def test_mail_is_in_the_language_of_the_user(client, mailer, language, expected_word):
    device = register_device(client, language=language)

    request_reset(client, device.email)

    [mail] = mailer.get_mails(device.email)
    assert expected_word in mail.subject
    assert expected_word in mail.body


def test_token_is_single_use(client, reset_token):
    confirm_reset(client, reset_token)

    assert get_error(confirm_reset(client, reset_token)) == (400, "invalid_reset_token")


def test_expired_token_is_refused(client, database, reset_token):
    database.execute("UPDATE reset_tokens SET expires_at = expires_at - interval '30 minutes'")

    assert get_error(confirm_reset(client, reset_token)) == (400, "invalid_reset_token")


def test_token_is_stored_hashed(database, reset_token):
    assert reset_token not in str(database.execute("SELECT * FROM reset_tokens").fetchall())


def test_too_short_password_does_not_consume_the_token(client, reset_token):
    confirm_reset(client, reset_token, "short")

    assert confirm_reset(client, reset_token).status_code == 204


def test_password_change_invalidates_the_token(client, device, reset_token):
    device.change_password()

    assert confirm_reset(client, reset_token).status_code == 400


def test_reset_signs_out_every_device(client, device, reset_token):
    confirm_reset(client, reset_token)

    assert device.send_request("GET", "/account").status_code == 401
    assert device.refresh_access_token().status_code == 401


def test_unreachable_job_queue_is_reported(create_client):
    settings = BrokerSettings(redis_url=f"redis://127.0.0.1:{find_free_port()}")
    client = create_client(job_queue=CeleryJobQueue(settings))

    assert get_error(request_reset(client, generate_email())) == (503, "service_unavailable")
