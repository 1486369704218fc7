from datetime import date

from sqlalchemy import CheckConstraint, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.enums import ReportKind, WorkType
from sekimap.models.base import (
    ProjectRecord,
    ShortTextColumn,
    build_enum_check,
    build_revision_index,
)
from sekimap.models.files import FileKeyColumn


class GovReport(ProjectRecord):
    __tablename__ = "gov_reports"
    __table_args__ = (
        build_revision_index(),
        build_enum_check("work_type", WorkType),
        CheckConstraint("id = project_id", name="id"),
    )

    permit_no: Mapped[ShortTextColumn | None]
    work_type: Mapped[WorkType] = mapped_column(Text)
    contractor_name: Mapped[ShortTextColumn]
    contractor_corp_no: Mapped[ShortTextColumn]
    work_start: Mapped[date | None]
    work_end: Mapped[date | None]
    surveyor_name: Mapped[ShortTextColumn]
    surveyor_qual_no: Mapped[ShortTextColumn]
    extra: Mapped[dict[str, str]] = mapped_column(JSONB)


class ReportFile(ProjectRecord):
    """Immutable, so `version` is free to count the project's files of one `file_name`."""

    __tablename__ = "report_files"
    __table_args__ = (
        build_revision_index(),
        UniqueConstraint("project_id", "file_name", "version"),
        build_enum_check("kind", ReportKind),
    )

    kind: Mapped[ReportKind] = mapped_column(Text)
    file_key: Mapped[FileKeyColumn]
    file_name: Mapped[ShortTextColumn]
