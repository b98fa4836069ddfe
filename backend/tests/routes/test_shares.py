from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support.courses import DELETED_AT, build_course, build_image, build_number_set
from tests.support.devices import get_error


def test_owner_lists_a_link_with_its_public_url(device, course):
    token = device.create_share_token(course, "crew")

    links = device.send_request("GET", f"/courses/{course['id']}/shares").json()

    url = f"https://pawcours.example/s/{token}"
    assert links == [{"kind": "crew", "token": token, "url": url, "createdAt": ANY}]


def test_creating_a_link_twice_returns_the_same_token(device, course):
    assert device.create_share_token(course) == device.create_share_token(course)


def test_deleted_course_cannot_be_shared(device, course):
    device.put_course(course, deletedAt=DELETED_AT)

    response = device.send_request("PUT", f"/courses/{course['id']}/shares/full")

    assert get_error(response) == (404, "course_not_found")


def test_full_link_returns_the_course_without_owner_sync_or_underlay_data(client, device):
    course = build_course(numberSets=[build_number_set("ab")], underlayCourseId=str(uuid4()))
    device.put_course(course)

    response = client.get(f"/shares/{device.create_share_token(course)}")

    expected_course = {**course, "labels": [], "underlayCourseId": None}
    assert response.json() == {"kind": "full", "course": expected_course}


def test_full_link_omits_the_owners_labels(client, device):
    course = device.create_course(labels=["reuse for the final"])

    response = client.get(f"/shares/{device.create_share_token(course)}")

    assert response.json()["course"]["labels"] == []


def test_crew_link_returns_only_the_layout(client, device):
    course = device.create_course(title="Final", numberSets=[build_number_set("ab")])

    response = client.get(f"/shares/{device.create_share_token(course, 'crew')}")

    layout = {"title": "Final", "units": "m", "width": 40, "length": 20, "obstacles": [ANY, ANY]}
    assert response.json() == {"kind": "crew", "layout": layout}


def test_link_shows_later_edits(client, device, course):
    token = device.create_share_token(course)

    device.put_course(course, title="Edited")

    assert client.get(f"/shares/{token}").json()["course"]["title"] == "Edited"


def test_shared_course_is_not_cached(client, device, course):
    response = client.get(f"/shares/{device.create_share_token(course)}")

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/shares/{token}", "/shares/{token}/preview.png"])
def test_revocation_ends_the_link(client, device, course, path):
    token = device.create_share_token(course)

    device.revoke_share_link(course)

    assert get_error(client.get(path.format(token=token))) == (404, "share_not_found")


def test_revocation_keeps_the_link_of_the_other_kind(client, device, course):
    device.create_share_token(course, "full")
    crew_token = device.create_share_token(course, "crew")

    device.revoke_share_link(course, "full")

    assert client.get(f"/shares/{crew_token}").status_code == 200


def test_link_created_after_a_revocation_has_a_new_token(device, course):
    revoked_token = device.create_share_token(course)
    device.revoke_share_link(course)

    assert device.create_share_token(course) != revoked_token


def test_course_deletion_ends_the_link(client, device, course):
    token = device.create_share_token(course)

    device.put_course(course, deletedAt=DELETED_AT)

    assert get_error(client.get(f"/shares/{token}")) == (404, "share_not_found")


def test_restoring_a_course_does_not_revive_its_link(client, device, course):
    token = device.create_share_token(course)
    deleted_course = device.put_course(course, deletedAt=DELETED_AT).json()

    device.put_course(deleted_course, deletedAt=None).raise_for_status()

    assert get_error(client.get(f"/shares/{token}")) == (404, "share_not_found")


def test_account_deletion_ends_the_link(client, device, course):
    token = device.create_share_token(course)

    device.delete_account()

    assert get_error(client.get(f"/shares/{token}")) == (404, "share_not_found")


def test_token_containing_nul_is_not_found(client):
    assert get_error(client.get("/shares/a%00b")) == (404, "share_not_found")


def test_preview_of_a_full_link_is_the_thumbnail(client, device, course):
    device.put_thumbnail(course, build_image())

    response = client.get(f"/shares/{device.create_share_token(course)}/preview.png")

    assert response.content == build_image()


def test_preview_answers_a_head_request(client, device, course):
    device.put_thumbnail(course, build_image())

    response = client.head(f"/shares/{device.create_share_token(course)}/preview.png")

    assert response.headers["Content-Type"] == "image/png"


def test_preview_without_a_thumbnail_is_the_app_icon(client, device, course):
    token = device.create_share_token(course)

    response = client.get(f"/shares/{token}/preview.png", follow_redirects=False)

    assert response.headers["Location"] == "https://pawcours.example/icon.png"


def test_preview_of_a_crew_link_is_never_the_thumbnail(client, device, course):
    device.put_thumbnail(course, build_image())
    token = device.create_share_token(course, "crew")

    response = client.get(f"/shares/{token}/preview.png", follow_redirects=False)

    assert response.headers["Location"] == "https://pawcours.example/icon.png"
