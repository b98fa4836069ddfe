from pawcours.models.accounts import RefreshTokenRow, ResetTokenRow, UserRow
from pawcours.models.base import Base
from pawcours.models.courses import CourseRow, ShareLinkRow, ThumbnailRow
from pawcours.models.database_epoch import DatabaseEpochRow
from pawcours.models.rate_limits import RateLimitRow

__all__ = [
    "Base",
    "CourseRow",
    "DatabaseEpochRow",
    "RateLimitRow",
    "RefreshTokenRow",
    "ResetTokenRow",
    "ShareLinkRow",
    "ThumbnailRow",
    "UserRow",
]
