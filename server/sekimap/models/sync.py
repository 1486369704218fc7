from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.enums import ChangeStatus
from sekimap.models.base import Base, IdColumn, build_enum_check


class RevisionCounter(Base):
    """The last revision of an owner company. Writers lock it, so revisions commit in order."""

    __tablename__ = "revision_counters"

    owner_company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class SyncEpoch(Base):
    """One row. The epoch is random, so restoring one backup twice cannot repeat a value."""

    __tablename__ = "sync_epoch"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    epoch: Mapped[IdColumn]


class AppliedChange(Base):
    """The stored result of a pushed change, which answers a repeated push."""

    __tablename__ = "applied_changes"
    __table_args__ = (build_enum_check("status", ChangeStatus),)

    # No foreign key: users are never deleted, and checking one for each change slows a push.
    user_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    change_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    status: Mapped[ChangeStatus] = mapped_column(Text)
    version: Mapped[int | None]
    error: Mapped[dict[str, object] | None] = mapped_column(JSONB)
    includes_record: Mapped[bool]


class ProjectPurge(Base):
    """Records that `company_id` lost access to `project_id`, which may no longer exist."""

    __tablename__ = "project_purges"
    __table_args__ = (Index(None, "company_id", "revision"),)

    project_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
