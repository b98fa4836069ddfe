from enum import StrEnum, auto

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from pawcours.schemas.base import ApiModel
from pawcours.schemas.courses import ServerCourse


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    LIMIT_EXCEEDED = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    EMAIL_TAKEN = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    INVALID_RESET_TOKEN = auto()
    WRONG_PASSWORD = auto()
    VERSION_CONFLICT = auto()
    COURSE_NOT_FOUND = auto()
    INVALID_THUMBNAIL = auto()
    THUMBNAIL_NOT_FOUND = auto()
    SHARE_NOT_FOUND = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers. The app translates `code`.")
    field: str | SkipJsonSchema[None] = Field(
        default=None, description="Dotted path of the invalid field, such as `obstacles.3.x`."
    )
    limit: int | SkipJsonSchema[None] = Field(default=None, description="The exceeded maximum.")


class ConflictResponse(ApiModel):
    code: ErrorCode
    message: str
    server_course: ServerCourse
