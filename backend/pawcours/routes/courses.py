from typing import Annotated

from fastapi import APIRouter, Query

from pawcours.errors import ApiError, declare_errors
from pawcours.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from pawcours.responses import RawJsonResponse
from pawcours.routes.dependencies import Claims, CourseId, Session
from pawcours.schemas.base import Timestamp
from pawcours.schemas.courses import CoursePage, CourseWriteRequest, ServerCourse
from pawcours.schemas.errors import ConflictResponse, ErrorCode
from pawcours.services.course_reads import read_page_json
from pawcours.services.course_writes import write_course

router = APIRouter(prefix="/courses", tags=["courses"], responses=declare_errors(401))


@router.get("", response_model=CoursePage)
async def list_changed_courses(
    claims: Claims,
    session: Session,
    since: Timestamp | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> RawJsonResponse:
    """List the courses changed after `since`, deleted ones included, in `updatedAt` order."""
    return RawJsonResponse(await read_page_json(session, claims.user_id, since, limit))


@router.put(
    "/{courseId}", response_model=ServerCourse, responses={409: {"model": ConflictResponse}}
)
async def put_course(
    course_id: CourseId, body: CourseWriteRequest, claims: Claims, session: Session
) -> RawJsonResponse:
    if body.id != course_id:
        message = f"id must equal courseId {course_id}, got {body.id}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="id")
    return RawJsonResponse(await write_course(session, claims.user_id, body))
