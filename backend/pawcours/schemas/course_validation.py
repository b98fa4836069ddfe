"""Structural rules that span several fields of a course."""

from collections import Counter

from pawcours.limits import MAX_POINTS_PER_PATH_KIND
from pawcours.schemas.course_parts import CoursePath, NumberSet, Obstacle
from pawcours.schemas.enums import ObstacleKind, PathKind

RING_TOLERANCE_METRES = 0.001
UNNUMBERED_KINDS = {ObstacleKind.START, ObstacleKind.FINISH, ObstacleKind.HANDLER_AREA}


class FieldError(ValueError):
    """A model-level validation error that carries the dotted path of the invalid field."""

    def __init__(self, field: str, message: str, limit: int | None = None) -> None:
        super().__init__(message)
        self.field = field
        self.limit = limit


def validate_obstacles(obstacles: list[Obstacle], width: float, length: float) -> None:
    obstacle_ids: set[str] = set()
    for index, obstacle in enumerate(obstacles):
        if obstacle.id in obstacle_ids:
            raise FieldError(f"obstacles.{index}.id", f"duplicate obstacle id {obstacle.id}")
        obstacle_ids.add(obstacle.id)
        for axis, value, maximum in (("x", obstacle.x, width), ("y", obstacle.y, length)):
            # Rounding removes the floating-point error of the subtraction.
            if round(max(-value, value - maximum), 9) > RING_TOLERANCE_METRES:
                raise FieldError(f"obstacles.{index}.{axis}", f"must be 0-{maximum}, got {value}")


def validate_number_sets(number_sets: list[NumberSet], obstacles: list[Obstacle]) -> None:
    numberable_ids = {
        obstacle.id for obstacle in obstacles if obstacle.kind not in UNNUMBERED_KINDS
    }
    set_numbers: set[int] = set()
    for set_index, number_set in enumerate(number_sets):
        field = f"numberSets.{set_index}"
        if number_set.set_no in set_numbers:
            raise FieldError(f"{field}.setNo", f"duplicate setNo {number_set.set_no}")
        set_numbers.add(number_set.set_no)
        for entry_index, entry in enumerate(number_set.entries):
            if entry.obstacle_id not in numberable_ids:
                raise FieldError(
                    f"{field}.entries.{entry_index}.obstacleId",
                    f"must be the id of a numberable obstacle, got {entry.obstacle_id}",
                )


def validate_point_counts(paths: list[CoursePath]) -> None:
    point_counts: Counter[tuple[int, PathKind]] = Counter()
    for index, path in enumerate(paths):
        point_counts[path.set_no, path.kind] += len(path.points)
        if point_counts[path.set_no, path.kind] > MAX_POINTS_PER_PATH_KIND:
            raise FieldError(
                f"paths.{index}.points",
                f"{path.kind} paths of set {path.set_no} exceed {MAX_POINTS_PER_PATH_KIND} points",
                limit=MAX_POINTS_PER_PATH_KIND,
            )
