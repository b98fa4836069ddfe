from fastapi import APIRouter, Request, Response

from pawcours.errors import ApiError, declare_errors
from pawcours.responses import PNG_CONTENT
from pawcours.routes.dependencies import Claims, CourseId, Session
from pawcours.schemas.errors import ErrorCode
from pawcours.services import thumbnails

router = APIRouter(
    prefix="/courses/{courseId}/thumbnail", tags=["thumbnails"], responses=declare_errors(401, 404)
)


@router.put("", status_code=204, openapi_extra={"requestBody": {"required": True, **PNG_CONTENT}})
async def put_thumbnail(
    course_id: CourseId, request: Request, claims: Claims, session: Session
) -> None:
    """Store the PNG. The course's `version` and `updatedAt` do not change."""
    await thumbnails.store_thumbnail(session, claims.user_id, course_id, await request.body())


@router.get("", response_class=Response, responses={200: PNG_CONTENT})
async def get_thumbnail(course_id: CourseId, claims: Claims, session: Session) -> Response:
    png = await thumbnails.find_thumbnail(session, claims.user_id, course_id)
    if png is None:
        raise ApiError(ErrorCode.THUMBNAIL_NOT_FOUND, f"course {course_id} has no thumbnail")
    return Response(png, media_type="image/png")
