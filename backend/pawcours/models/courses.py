from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pawcours.models.base import Base


class CourseRow(Base):
    __tablename__ = "courses"
    __table_args__ = (Index(None, "owner_id", "updated_at"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int]
    revision_id: Mapped[str]
    updated_at: Mapped[datetime]
    # A validated Course.
    document: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Lets a pull bound the size of a page without reading the documents.
    document_bytes: Mapped[int]


def create_course_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["owner_id", "course_id"], ["courses.owner_id", "courses.id"], ondelete="CASCADE"
    )


class ThumbnailRow(Base):
    __tablename__ = "thumbnails"
    __table_args__ = (create_course_foreign_key(),)

    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    course_id: Mapped[UUID] = mapped_column(primary_key=True)
    png: Mapped[bytes]


class ShareLinkRow(Base):
    __tablename__ = "share_links"
    __table_args__ = (create_course_foreign_key(),)

    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    course_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    # Not hashed, because the owner can display the link again.
    token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
