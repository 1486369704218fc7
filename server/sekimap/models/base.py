"""The declarative base and the columns that synced tables share."""

from datetime import datetime
from typing import Annotated, Any, ClassVar, get_args

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    DateTime,
    Double,
    ForeignKey,
    Index,
    MetaData,
    String,
    Table,
    Text,
    Uuid,
    column,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from sekimap.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH

IdColumn = Annotated[str, mapped_column(Uuid(as_uuid=False))]
ShortTextColumn = Annotated[str, mapped_column(String(MAX_NAME_LENGTH))]
LongTextColumn = Annotated[str, mapped_column(String(MAX_NOTE_LENGTH))]


class Base(DeclarativeBase):
    __table__: ClassVar[Table]

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
    }


def build_enum_check(column_name: str, literal_type: object) -> CheckConstraint:
    return CheckConstraint(column(column_name).in_(get_args(literal_type)), name=column_name)


def build_revision_index() -> Index:
    """The index that a pull scans. Every `SyncedRow` table declares it."""
    return Index(None, "owner_company_id", "revision")


class SyncedRow(Base):
    """A row that devices pull. `revision` comes from the owner company's `RevisionCounter`."""

    __abstract__ = True

    id: Mapped[IdColumn] = mapped_column(primary_key=True, sort_order=-1)
    owner_company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    revision: Mapped[int] = mapped_column(BigInteger)


class EditableRecord(SyncedRow):
    """A row that devices also push. A deleted record remains as its own tombstone."""

    __abstract__ = True

    version: Mapped[int]
    is_deleted: Mapped[bool]
    created_at: Mapped[datetime]
    created_by: Mapped[IdColumn] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
    updated_by: Mapped[IdColumn] = mapped_column(ForeignKey("users.id"))


class ProjectRecord(EditableRecord):
    __abstract__ = True

    project_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
