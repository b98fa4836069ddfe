import json
from contextlib import suppress
from pathlib import Path

from pawcours.database import open_session
from pawcours.schemas.auth import RegisterRequest
from pawcours.schemas.courses import CourseWriteRequest
from pawcours.schemas.enums import Language, Units
from pawcours.services import accounts
from pawcours.services.course_writes import VersionConflictError, write_course
from pawcours.services.passwords import PasswordHasher
from pawcours.settings import ApiSettings

DEMO_ACCOUNT = RegisterRequest(
    email="demo@pawcours.test",
    password="demo-password",
    units=Units.METRES,
    language=Language.ENGLISH,
)
SAMPLE_COURSES_FILE = Path(__file__).parent / "sample_courses.json"


def load_sample_courses() -> list[CourseWriteRequest]:
    courses = json.loads(SAMPLE_COURSES_FILE.read_bytes())
    return [CourseWriteRequest(**course, base_version=0) for course in courses]


async def seed_demo_account(settings: ApiSettings) -> None:
    """Create the demo account and the sample courses that it lacks. Existing data is kept."""
    async with open_session(settings.database_url) as session:
        user = await accounts.find_user_by_email(session, DEMO_ACCOUNT.email)
        if user is None:
            hasher = PasswordHasher(settings.password_hash_rounds)
            user = await accounts.create_user(session, hasher, DEMO_ACCOUNT)
            await session.commit()
        user_id = user.id
        for course in load_sample_courses():
            with suppress(VersionConflictError):
                await write_course(session, user_id, course)
