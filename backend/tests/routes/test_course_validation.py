import json

import pytest

from tests.support.courses import build_course, build_number_set, build_obstacle, build_path
from tests.support.devices import get_error

ENTRY_NUMBER_2 = {"number": 2, "obstacleId": "a", "position": "entry"}


def put_content(device, course, content):
    headers = {"Content-Type": "application/json"}
    return device.send_request("PUT", f"/courses/{course['id']}", content=content, headers=headers)


def put_with_overrides(device, overrides):
    """Serialise with the json module, which unlike the HTTP client allows NaN and surrogates."""
    course = build_course(baseVersion=0) | overrides
    return put_content(device, course, json.dumps(course, separators=(",", ":")))


@pytest.mark.parametrize(
    ("expected_field", "overrides"),
    [
        ("title", {"title": ""}),
        ("title", {"title": "a\x00b"}),
        ("club", {"club": "\ud83d"}),
        ("labels.0", {"labels": ["\x00"]}),
        ("revisionId", {"revisionId": "\x00"}),
        ("width", {"width": 60.001}),
        ("width", {"width": float("nan")}),
        ("length", {"length": 9.143}),
        ("height", {"height": float("inf")}),
        ("eventDate", {"eventDate": "2026-02-30"}),
        ("editedAt", {"editedAt": "9999-12-31T23:59:59-12:00"}),
        ("schemaVersion", {"schemaVersion": 2}),
        ("surface", {"surface": "grass"}),
        ("obstacles.0.color", {"obstacles": [build_obstacle(color="red")]}),
        ("obstacles.0.kind", {"obstacles": [build_obstacle(kind="pond")]}),
        ("obstacles.0.rotation", {"obstacles": [build_obstacle(rotation=360)]}),
        ("obstacles.0.x", {"obstacles": [build_obstacle(x=40.002)]}),
        ("obstacles.0.y", {"obstacles": [build_obstacle(y=-0.002)]}),
        ("obstacles.1.id", {"obstacles": [build_obstacle(id="a")] * 2}),
        ("numberSets.1.setNo", {"numberSets": [build_number_set("a")] * 2}),
        ("numberSets.0.entries", {"numberSets": [{"setNo": 1, "entries": [ENTRY_NUMBER_2]}]}),
        ("numberSets.0.entries.1.obstacleId", {"numberSets": [build_number_set("az")]}),
        (
            "numberSets.0.entries.0.obstacleId",
            {
                "obstacles": [build_obstacle(id="a", kind="start")],
                "numberSets": [build_number_set("a")],
            },
        ),
    ],
)
def test_invalid_field_is_named(device, expected_field, overrides):
    response = put_with_overrides(device, overrides)

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["field"] == expected_field


@pytest.mark.parametrize(
    ("expected_field", "expected_limit", "overrides"),
    [
        ("title", 80, {"title": "x" * 81}),
        ("labels", 20, {"labels": ["x"] * 21}),
        ("labels.0", 30, {"labels": ["x" * 31]}),
        ("obstacles", 200, {"obstacles": [build_obstacle() for _ in range(201)]}),
        ("numberSets", 9, {"numberSets": [build_number_set("a")] * 10}),
        ("numberSets.0.entries", 100, {"numberSets": [build_number_set("a" * 101)]}),
        ("paths.0.points", 1000, {"paths": [build_path(1001)]}),
        ("paths.1.points", 1000, {"paths": [build_path(600), build_path(401)]}),
    ],
)
def test_exceeded_limit_is_named(device, expected_field, expected_limit, overrides):
    response = put_with_overrides(device, overrides)

    assert get_error(response) == (422, "limit_exceeded")
    assert (response.json()["field"], response.json()["limit"]) == (expected_field, expected_limit)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"width": 9.144, "length": 9.144, "obstacles": []}, id="ring of 30 ft"),
        pytest.param({"obstacles": [build_obstacle(x=-0.001, y=20.001)]}, id="centre 1 mm outside"),
        pytest.param({"title": "🐕" * 80}, id="80 code points"),
        pytest.param({"activeSet": 9}, id="activeSet without a set"),
        pytest.param({"labels": ["Final", "final"]}, id="labels that differ in case"),
    ],
)
def test_edge_case_is_accepted(device, overrides):
    assert put_with_overrides(device, overrides).status_code == 200


def test_course_at_every_limit_fits_in_one_request(device):
    obstacles = [build_obstacle() for _ in range(200)]
    obstacle_ids = [obstacle["id"] for obstacle in obstacles[:100]]
    overrides = {
        "labels": ["x" * 30] * 20,
        "obstacles": obstacles,
        "numberSets": [build_number_set(obstacle_ids, set_no) for set_no in range(1, 10)],
        "paths": [
            build_path(1000, kind, set_no)
            for kind in ("dog", "judge", "handler")
            for set_no in range(1, 10)
        ],
        "unacknowledgedRevisionIds": ["x" * 36] * 1000,
    }

    assert put_with_overrides(device, overrides).status_code == 200


@pytest.mark.parametrize(
    "overrides", [{"\ud800": 1}, {"units": "\ud800"}, {"underlayCourseId": "\ud800"}]
)
def test_lone_surrogate_outside_a_text_field_is_refused(device, overrides):
    assert put_with_overrides(device, overrides).status_code == 422


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'{"title": "\xff"}', b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "array", "invalid UTF-8", "deeply nested", "huge number"],
)
def test_malformed_body_is_refused(device, content):
    assert get_error(put_content(device, build_course(), content)) == (422, "validation_failed")


def test_body_over_one_megabyte_is_refused_with_the_limit(device):
    response = put_content(device, build_course(), b" " * 1_048_577)

    assert get_error(response) == (413, "request_too_large")
    assert response.json()["limit"] == 1_048_576


def test_chunked_body_over_one_megabyte_is_refused(device):
    response = put_content(device, build_course(), iter([b" " * 600_000] * 2))

    assert get_error(response) == (413, "request_too_large")
