from fastapi import APIRouter

from pawcours.routes.dependencies import Session
from pawcours.schemas.health import HealthResponse
from pawcours.services.course_reads import SELECT_EPOCH

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: Session) -> HealthResponse:
    """Succeed only if the database is reachable and has the application's tables."""
    await session.execute(SELECT_EPOCH)
    return HealthResponse(status="ok")
