import pytest

from tests.support.courses import DELETED_AT


def test_second_device_pulls_the_course(second_device, course):
    assert second_device.pull_page()["courses"] == [course]


def test_courses_are_ordered_by_their_last_write(device, course):
    device.create_course(title="Newer")
    device.put_course(course, title="Edited")

    assert device.pull_titles() == ["Newer", "Edited"]


def test_since_excludes_the_course_at_the_cursor(device, course):
    device.create_course(title="Newer")

    assert device.pull_titles(since=course["updatedAt"]) == ["Newer"]


def test_deleted_courses_are_included(device, course):
    device.put_course(course, deletedAt=DELETED_AT)

    assert device.pull_page()["courses"][0]["deletedAt"] == DELETED_AT


@pytest.mark.parametrize(("limit", "expected"), [(2, (2, True)), (3, (3, False)), (4, (3, False))])
def test_has_more_is_true_only_if_a_course_remains(device, limit, expected):
    for _ in range(3):
        device.create_course()

    page = device.pull_page(limit=limit)

    assert (len(page["courses"]), page["hasMore"]) == expected


def test_empty_library_is_an_empty_last_page(device):
    page = device.pull_page()

    assert (page["courses"], page["hasMore"]) == ([], False)


def test_page_ends_before_it_exceeds_8_megabytes(device, database):
    for _ in range(9):
        device.create_course()
    database.execute(
        "UPDATE courses SET document_bytes = 1000000 WHERE owner_id = %s", [device.user_id]
    )

    page = device.pull_page()

    assert (len(page["courses"]), page["hasMore"]) == (8, True)


def test_page_is_compressed(device, course):
    assert device.send_request("GET", "/courses").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("since", "yesterday"),
        ("since", "2026-01-01T00:00:00"),
        ("since", "0001-01-01T00:00:00+14:00"),
        ("limit", 0),
        ("limit", 1001),
    ],
)
def test_invalid_query_parameter_is_named(device, name, value):
    response = device.send_request("GET", "/courses", params={name: value})

    assert (response.status_code, response.json()["field"]) == (422, name)
