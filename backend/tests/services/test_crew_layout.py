import pytest
from hypothesis import given
from hypothesis import strategies as st

from pawcours.schemas.courses import Course
from pawcours.services.crew_layout import build_crew_layout
from tests.support.courses import build_course, build_obstacle

COURSE = build_course()


def build_layout(*obstacles):
    return build_crew_layout(Course.model_validate({**COURSE, "obstacles": obstacles}))


def test_obstacles_are_sorted_by_position():
    layout = build_layout(*(build_obstacle(x=x, y=y) for x, y in [(9, 1), (2, 8), (2, 3)]))

    assert [(obstacle.x, obstacle.y) for obstacle in layout.obstacles] == [(2, 3), (2, 8), (9, 1)]


def test_obstacle_ids_are_replaced():
    assert "first" not in build_layout(build_obstacle(id="first")).model_dump_json()


@pytest.mark.parametrize(
    ("kind", "rotation", "expected_rotation"),
    [
        ("jump", 217.3, 37.3),
        ("jump", 179.9999, 0),
        ("dogWalk", 180, 0),
        ("weaves", 45, 45),
        ("gate", 270, 90),
        ("table", 300, 30),
        ("barrel", 75, 0),
        ("seesaw", 270, 270),
        ("oxer", 200, 200),
    ],
)
def test_rotation_is_reduced_by_the_symmetry_of_the_kind(kind, rotation, expected_rotation):
    layout = build_layout(build_obstacle(kind=kind, rotation=rotation))

    assert layout.obstacles[0].rotation == expected_rotation


def test_reversing_a_tunnel_negates_its_curve():
    [tunnel] = build_layout(build_obstacle(kind="tunnel", rotation=270, curve=120)).obstacles

    assert (tunnel.rotation, tunnel.curve) == (90, -120)


@given(millidegrees=st.integers(0, 179_999), curve=st.integers(-270, 270))
def test_both_directions_of_a_tunnel_give_identical_json(millidegrees, curve):
    tunnel = build_obstacle(kind="tunnel", length=5, rotation=millidegrees / 1000, curve=curve)
    reversed_tunnel = {**tunnel, "rotation": tunnel["rotation"] + 180, "curve": -curve}

    assert build_layout(tunnel).model_dump_json() == build_layout(reversed_tunnel).model_dump_json()
