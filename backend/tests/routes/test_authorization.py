"""Calls every private route without a token and as another user."""

import pytest

from tests.support.courses import DELETED_AT, build_image
from tests.support.devices import PASSWORD, get_error, post_login
from tests.support.openapi import OPERATIONS

PUBLIC_PREFIXES = ("/auth/", "/shares/", "/health")
PRIVATE_ROUTES = [route for route in OPERATIONS if not route[1].startswith(PUBLIC_PREFIXES)]


def build_request_options(method, path, course):
    deletion = {**course, "title": "Other", "deletedAt": DELETED_AT, "revisionId": "revision-2"}
    return {
        ("PUT", "/courses/{courseId}"): {"json": {**deletion, "baseVersion": 1}},
        ("PUT", "/courses/{courseId}/thumbnail"): {"content": build_image(color="red")},
        ("PATCH", "/account"): {"json": {"units": "ft"}},
        ("POST", "/account/deletion"): {"json": {"password": PASSWORD}},
        ("POST", "/account/password"): {
            "json": {"currentPassword": PASSWORD, "newPassword": "new password"}
        },
    }.get((method, path), {})


def read_owner_state(device, course):
    course_path = f"/courses/{course['id']}"
    paths = ["/account", "/courses", f"{course_path}/thumbnail", f"{course_path}/shares"]
    contents = [device.send_request("GET", path).raise_for_status().content for path in paths]
    return contents, post_login(device.client, device.email).status_code


def send_to_course(device, method, path, course):
    url = path.format(courseId=course["id"], kind="full")
    response = device.send_request(method, url, **build_request_options(method, path, course))
    assert response.status_code != 422, "the request must be valid to test authorization"
    return response


@pytest.fixture
def share_token(device, course):
    device.put_thumbnail(course, build_image())
    return device.create_share_token(course)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_missing_or_invalid_token_is_a_401(client, method, path, headers):
    url = path.format(courseId="00000000-0000-4000-8000-000000000001", kind="full")

    assert get_error(client.request(method, url, headers=headers)) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_another_user_reads_nothing(device, other_user_device, course, share_token, method, path):
    response = send_to_course(other_user_device, method, path, course)

    private_values = [device.user_id, device.email, course["title"], share_token, "PNG"]
    assert [value for value in private_values if value in response.text] == []


@pytest.mark.usefixtures("share_token")
@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_another_user_changes_nothing(device, other_user_device, course, method, path):
    initial_state = read_owner_state(device, course)

    send_to_course(other_user_device, method, path, course)

    assert read_owner_state(device, course) == initial_state
