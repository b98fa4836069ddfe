"""The objects nested in a course. Lengths are in metres and angles in degrees."""

from typing import Annotated

from pydantic import Field, field_validator

from pawcours.limits import MAX_ENTRIES_PER_SET, MAX_NUMBER_SETS, MAX_POINTS_PER_PATH_KIND
from pawcours.schemas.base import ApiModel, Identifier
from pawcours.schemas.enums import (
    DogSize,
    EntryPosition,
    ObstacleKind,
    PathKind,
    RuleSetId,
    TurnDirection,
)

Coordinate = Annotated[float, Field(ge=-100, le=200)]
SetNumber = Annotated[int, Field(ge=1, le=MAX_NUMBER_SETS)]


class Point(ApiModel):
    x: Coordinate
    y: Coordinate


class Obstacle(ApiModel):
    id: Identifier
    kind: ObstacleKind
    x: Coordinate
    y: Coordinate
    rotation: float = Field(ge=0, lt=360)
    length: float | None = Field(ge=0.5, le=12)
    curve: float | None = Field(ge=-270, le=270)


class NumberEntry(ApiModel):
    number: int = Field(ge=1)
    obstacle_id: Identifier
    position: EntryPosition
    turn_direction: TurnDirection = TurnDirection.AUTO


class NumberSet(ApiModel):
    set_no: SetNumber
    entries: list[NumberEntry] = Field(max_length=MAX_ENTRIES_PER_SET)

    @field_validator("entries")
    @classmethod
    def validate_consecutive_numbers(cls, entries: list[NumberEntry]) -> list[NumberEntry]:
        numbers = sorted(entry.number for entry in entries)
        if numbers != list(range(1, len(entries) + 1)):
            raise ValueError(f"numbers must be 1-{len(entries)} without gaps, got {numbers}")
        return entries


class CoursePath(ApiModel):
    set_no: SetNumber
    kind: PathKind
    points: list[Point] = Field(max_length=MAX_POINTS_PER_PATH_KIND)
    is_manual: bool


class CourseRules(ApiModel):
    rule_set: RuleSetId
    min_gap: float | None = Field(ge=0, le=100)
    max_gap: float | None = Field(ge=0, le=100)
    min_length: float | None = Field(ge=0, le=1000)
    max_length: float | None = Field(ge=0, le=1000)
    dog_size: DogSize
    speed: float | None = Field(ge=0.5, le=10)


DEFAULT_RULES = CourseRules(
    rule_set=RuleSetId.NONE,
    min_gap=None,
    max_gap=None,
    min_length=None,
    max_length=None,
    dog_size=DogSize.LARGE,
    speed=None,
)
