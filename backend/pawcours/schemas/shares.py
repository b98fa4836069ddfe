from typing import Literal

from pawcours.schemas.base import ApiModel, Timestamp
from pawcours.schemas.course_parts import Obstacle
from pawcours.schemas.courses import Course
from pawcours.schemas.enums import ShareKind, Units


class ShareLink(ApiModel):
    kind: ShareKind
    token: str
    url: str
    created_at: Timestamp


class FullShare(ApiModel):
    kind: Literal["full"]
    course: Course


class CrewLayout(ApiModel):
    title: str
    units: Units
    width: float
    length: float
    obstacles: list[Obstacle]


class CrewShare(ApiModel):
    kind: Literal["crew"]
    layout: CrewLayout
