"""Concurrent requests of one user, spread over two server processes."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.courses import DELETED_AT, build_course
from tests.support.devices import Device, generate_email, post_login, post_registration
from tests.support.password_resets import confirm_reset

WRITER_COUNT = 16
WRITES_PER_WRITER = 40
RACE_COUNT = 10


@pytest.fixture
def writers(device, process_client):
    process_device = Device(process_client, post_login(process_client, device.email))
    return [device, process_device] * (WRITER_COUNT // 2)


@pytest.fixture
def executor():
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        yield executor


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


def create_courses(writer):
    return [writer.create_course()["id"] for _ in range(WRITES_PER_WRITER)]


def pull_ids_until_done(device, futures):
    course_ids = []
    parameters = {"limit": 7}
    while True:
        were_writers_done = all(future.done() for future in futures)
        page = device.pull_page(**parameters)
        for course in page["courses"]:
            course_ids.append(course["id"])
            parameters["since"] = course["updatedAt"]
        if were_writers_done and not page["hasMore"]:
            return course_ids


def test_paging_reader_misses_no_write_of_16_concurrent_writers(device, writers, executor):
    futures = [executor.submit(create_courses, writer) for writer in writers]

    pulled_ids = pull_ids_until_done(device, futures)

    written_ids = [course_id for future in futures for course_id in future.result()]
    assert len(pulled_ids) == 640
    assert set(pulled_ids) == set(written_ids)


def test_racing_updates_have_exactly_one_winner(device, writers, executor):
    for _ in range(RACE_COUNT):
        course = device.create_course()

        responses = executor.map(Device.put_course, writers, [course] * WRITER_COUNT)

        assert get_sorted_statuses(responses) == [200] + [409] * 15


def test_racing_creations_have_exactly_one_winner(writers, executor):
    for _ in range(RACE_COUNT):
        responses = executor.map(Device.put_course, writers, [build_course()] * WRITER_COUNT)

        assert get_sorted_statuses(responses) == [200] + [409] * 15


def test_link_created_during_a_deletion_does_not_survive(device, writers, executor):
    for _ in range(RACE_COUNT):
        course = device.create_course()
        shares_path = f"/courses/{course['id']}/shares"

        deletion = executor.submit(writers[0].put_course, course, deletedAt=DELETED_AT)
        writers[1].send_request("PUT", f"{shares_path}/full")
        deletion.result()

        assert device.send_request("GET", shares_path).json() == []


def test_racing_registrations_create_one_account(writers, executor):
    email = generate_email()

    responses = executor.map(lambda writer: post_registration(writer.client, email=email), writers)

    assert get_sorted_statuses(responses) == [201] + [409] * 15


def test_racing_resets_use_the_token_once(writers, executor, reset_token):
    responses = executor.map(lambda writer: confirm_reset(writer.client, reset_token), writers)

    assert get_sorted_statuses(responses) == [204] + [400] * 15
