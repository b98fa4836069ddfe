from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pawcours.models.base import Base


class DatabaseEpochRow(Base):
    """The table's single row. Its value changes after a restore from a backup."""

    __tablename__ = "database_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)
