import pytest

from tests.support.courses import build_course, build_image
from tests.support.devices import get_error


def get_thumbnail(device, course):
    return device.send_request("GET", f"/courses/{course['id']}/thumbnail")


def test_owner_reads_the_last_uploaded_png(device, course):
    device.put_thumbnail(course, build_image(color="red"))
    device.put_thumbnail(course, build_image(color="blue"))

    response = get_thumbnail(device, course)

    assert response.headers["Content-Type"] == "image/png"
    assert response.content == build_image(color="blue")


def test_upload_does_not_change_the_course(device, course):
    device.put_thumbnail(course, build_image())

    assert device.pull_page()["courses"] == [course]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(build_image(image_format="JPEG"), id="JPEG"),
        pytest.param(build_image()[:-20], id="truncated"),
        pytest.param(build_image()[:8] + b"<html>", id="signature only"),
        pytest.param(build_image(size=(4097, 1)), id="too wide"),
    ],
)
def test_invalid_png_is_refused(device, course, content):
    assert get_error(device.put_thumbnail(course, content)) == (422, "invalid_thumbnail")


def test_upload_over_512_kilobytes_is_refused_with_the_limit(device, course):
    response = device.put_thumbnail(course, bytes(524_289))

    assert (response.status_code, response.json()["limit"]) == (413, 524_288)


def test_upload_requires_a_stored_course(device):
    response = device.put_thumbnail(build_course(), build_image())

    assert get_error(response) == (404, "course_not_found")


def test_missing_thumbnail_is_not_found(device, course):
    assert get_error(get_thumbnail(device, course)) == (404, "thumbnail_not_found")
