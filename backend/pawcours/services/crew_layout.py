"""Reduces a course to a layout that reveals neither the sequence nor the direction of travel."""

from uuid import UUID, uuid5

from pawcours.schemas.course_parts import Obstacle
from pawcours.schemas.courses import Course
from pawcours.schemas.enums import ObstacleKind
from pawcours.schemas.shares import CrewLayout

# The crew needs the direction of these to build them.
ONE_WAY_KINDS = {
    ObstacleKind.OXER,
    ObstacleKind.LONG_JUMP,
    ObstacleKind.COLLAPSED_TUNNEL,
    ObstacleKind.SEESAW,
}
SQUARE_KINDS = {ObstacleKind.TABLE, ObstacleKind.HANDLER_AREA}


def normalize_rotation(kind: ObstacleKind, rotation: float) -> float:
    if kind in ONE_WAY_KINDS:
        return rotation
    if kind is ObstacleKind.BARREL:
        return 0.0
    symmetry_degrees = 90 if kind in SQUARE_KINDS else 180
    # Unrounded, 217.3 would become 37.30000000000001 and reveal the reversal.
    return round(rotation % symmetry_degrees, 3)


def normalize_obstacle(obstacle: Obstacle, course_id: UUID) -> Obstacle:
    rotation = round(obstacle.rotation, 3) % 360
    curve = obstacle.curve
    # A left bend is a right bend when seen from the other mouth.
    if curve and rotation >= 180 and obstacle.kind not in ONE_WAY_KINDS:
        curve = -curve
    return obstacle.model_copy(
        update={
            # Stable across requests, but unrelated to any order in the original ids.
            "id": str(uuid5(course_id, obstacle.id)),
            "rotation": normalize_rotation(obstacle.kind, rotation),
            "curve": curve,
        }
    )


def build_crew_layout(course: Course) -> CrewLayout:
    obstacles = [normalize_obstacle(obstacle, course.id) for obstacle in course.obstacles]
    return CrewLayout(
        title=course.title,
        units=course.units,
        width=course.width,
        length=course.length,
        obstacles=sorted(obstacles, key=lambda obstacle: (obstacle.x, obstacle.y, obstacle.id)),
    )
