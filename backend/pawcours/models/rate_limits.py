from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pawcours.models.base import Base


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
