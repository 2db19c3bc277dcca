"""Database tables. A change here needs a revision in migrations/versions/."""

import datetime
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Identity, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


class UsageEvent(Base):
    __tablename__ = "usage_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    install_id: Mapped[UUID]
    name: Mapped[str] = mapped_column(Text)
    ts: Mapped[datetime.datetime] = mapped_column(DateTime(timezone=True), index=True)
