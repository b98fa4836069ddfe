from unittest.mock import ANY
from uuid import uuid4

from tests.support.courses import build_course, build_number_set, build_path
from tests.support.devices import get_error


def test_new_course_is_returned_unchanged_with_its_sync_fields(device):
    course = build_course(
        title='Søndag "A" 🐕', numberSets=[build_number_set("aba")], paths=[build_path(3)]
    )

    response = device.put_course(course, revisionId="revision-1")

    assert response.json() == {
        **course,
        "ownerId": device.user_id,
        "version": 1,
        "updatedAt": ANY,
        "revisionId": "revision-1",
    }


def test_omitted_optional_fields_get_their_defaults(device):
    course = build_course(numberSets=[build_number_set("a")])
    del course["schemaVersion"], course["rules"], course["editedAt"], course["underlayCourseId"]
    del course["numberSets"][0]["entries"][0]["turnDirection"]

    stored_course = device.put_course(course).json()

    assert stored_course["schemaVersion"] == 1
    assert stored_course["rules"]["ruleSet"] == "none"
    assert stored_course["numberSets"][0]["entries"][0]["turnDirection"] == "auto"


def test_write_from_the_stored_version_increments_it(device, course):
    response = device.put_course(course, title="Edited", baseRevisionId="revision-1")

    assert response.json()["version"] == 2
    assert device.pull_titles() == ["Edited"]


def test_write_from_an_older_version_returns_the_server_course(device, course):
    server_course = device.put_course(course, title="First").json()

    response = device.put_course(course, title="Second")

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["serverCourse"] == server_course


def test_conflicting_write_stores_nothing(device, course):
    device.put_course(course, title="Edited", baseVersion=0)

    assert device.pull_page()["courses"] == [course]


def test_retry_of_the_stored_revision_succeeds_without_a_write(device, course):
    response = device.put_course(course, baseVersion=0, revisionId="revision-1")

    assert (response.status_code, response.json()) == (200, course)


def test_write_after_a_lost_response_does_not_conflict(device, course):
    response = device.put_course(course, baseVersion=0, unacknowledgedRevisionIds=["revision-1"])

    assert response.json()["version"] == 2


def test_equal_version_with_another_base_revision_conflicts(device, course):
    assert device.put_course(course, baseRevisionId="lost-in-restore").status_code == 409


def test_course_unknown_to_the_server_is_written_from_any_base_version(device):
    assert device.put_course(build_course(), baseVersion=7).json()["version"] == 1


def test_sent_sync_fields_are_ignored(device):
    response = device.put_course(build_course(), ownerId=str(uuid4()), version=40)

    assert (response.json()["ownerId"], response.json()["version"]) == (device.user_id, 1)


def test_id_must_match_the_url(device):
    response = device.put_course(build_course(), id=str(uuid4()))

    assert (response.status_code, response.json()["field"]) == (422, "id")


def test_timestamps_increase_when_the_server_clock_is_set_back(device, database):
    database.execute(
        "UPDATE users SET last_change_at = '2999-01-01T00:00:00Z' WHERE id = %s", [device.user_id]
    )

    assert device.create_course()["updatedAt"] == "2999-01-01T00:00:00.001Z"
