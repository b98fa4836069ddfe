from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from pawcours import limits
from pawcours.schemas.base import ApiModel, Identifier, Text, Timestamp
from pawcours.schemas.course_parts import (
    DEFAULT_RULES,
    CoursePath,
    CourseRules,
    NumberSet,
    Obstacle,
    SetNumber,
)
from pawcours.schemas.course_validation import (
    validate_number_sets,
    validate_obstacles,
    validate_point_counts,
)
from pawcours.schemas.enums import CourseType, Units

SCHEMA_VERSION = 1
MIN_RING_SIDE_METRES = 9.144  # 30 ft

ShortText = Annotated[Text, StringConstraints(max_length=limits.MAX_TEXT_LENGTH)]
Label = Annotated[Text, StringConstraints(min_length=1, max_length=limits.MAX_LABEL_LENGTH)]


class Course(ApiModel):
    id: UUID
    schema_version: int = Field(default=SCHEMA_VERSION, ge=1, le=SCHEMA_VERSION)
    title: ShortText = Field(min_length=1)
    units: Units
    width: float = Field(ge=MIN_RING_SIDE_METRES, le=60, description="Metres along x.")
    length: float = Field(ge=MIN_RING_SIDE_METRES, le=40, description="Metres along y.")
    type: CourseType
    grade: ShortText
    height: float | None = Field(ge=0, le=200, description="Jump height in centimetres.")
    club: ShortText
    event: ShortText
    event_date: date | None
    judge: ShortText
    labels: list[Label] = Field(max_length=limits.MAX_LABELS)
    active_set: SetNumber
    obstacles: list[Obstacle] = Field(max_length=limits.MAX_OBSTACLES)
    number_sets: list[NumberSet] = Field(max_length=limits.MAX_NUMBER_SETS)
    # fail_fast: the list has no maximum length, so its errors would be unbounded.
    paths: list[CoursePath] = Field(fail_fast=True)
    rules: CourseRules = DEFAULT_RULES
    underlay_course_id: UUID | None = None
    edited_at: Timestamp | None = Field(default=None, description="Device time of the last edit.")
    deleted_at: Timestamp | None

    @model_validator(mode="after")
    def validate_structure(self) -> Self:
        validate_obstacles(self.obstacles, self.width, self.length)
        validate_number_sets(self.number_sets, self.obstacles)
        validate_point_counts(self.paths)
        return self


class SyncFields(ApiModel):
    owner_id: UUID
    version: int
    updated_at: Timestamp
    revision_id: str


class ServerCourse(SyncFields, Course):
    """A stored course with the fields that the server assigns."""


class CourseWriteRequest(Course):
    base_version: int = Field(ge=0, description="0 for a new course.")
    revision_id: Identifier | None = None
    base_revision_id: Identifier | None = None
    unacknowledged_revision_ids: list[Identifier] = Field(
        default_factory=list, max_length=limits.MAX_UNACKNOWLEDGED_REVISIONS
    )
    # Accepted so that a pulled course can be sent back unchanged.
    owner_id: UUID | None = Field(default=None, description="Ignored.")
    version: int | None = Field(default=None, description="Ignored.")
    updated_at: Timestamp | None = Field(default=None, description="Ignored.")


class CoursePage(ApiModel):
    courses: list[ServerCourse]
    has_more: bool
    database_epoch: str = Field(description="Changes when the database is restored from a backup.")
