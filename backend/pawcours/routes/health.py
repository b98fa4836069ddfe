from fastapi import APIRouter
from sqlalchemy.exc import ProgrammingError

from pawcours.errors import ApiError
from pawcours.routes.dependencies import Session
from pawcours.schemas.errors import ErrorCode
from pawcours.schemas.health import HealthResponse
from pawcours.services.course_reads import SELECT_EPOCH

router = APIRouter(tags=["health"])


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def get_health(session: Session) -> HealthResponse:
    """Succeed only if the database is reachable and has the application's tables."""
    try:
        await session.execute(SELECT_EPOCH)
    except ProgrammingError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database is not migrated") from error
    return HealthResponse(status="ok")
