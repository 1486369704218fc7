from datetime import date, datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, SmallInteger, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.enums import (
    AsbestosType,
    EvidenceType,
    Judgement,
    Level,
    PlannedAction,
    QuantityUnit,
    SampleResult,
)
from sekimap.limits import MAX_SAMPLE_COUNT
from sekimap.models.base import (
    IdColumn,
    LongTextColumn,
    ProjectRecord,
    ShortTextColumn,
    build_enum_check,
    build_revision_index,
)
from sekimap.models.files import FileKeyColumn


class Part(ProjectRecord):
    __tablename__ = "parts"
    __table_args__ = (
        build_revision_index(),
        UniqueConstraint("project_id", "part_number"),
        build_enum_check("planned_action", PlannedAction),
        build_enum_check("judgement", Judgement),
        build_enum_check("evidence", EvidenceType),
        build_enum_check("level", Level),
        build_enum_check("quantity_unit", QuantityUnit),
        CheckConstraint("part_number >= 1", name="part_number"),
        CheckConstraint("quantity >= 0", name="quantity"),
        CheckConstraint(f"sample_count BETWEEN 0 AND {MAX_SAMPLE_COUNT}", name="sample_count"),
        CheckConstraint("planned_action <> 'sample' OR sample_count >= 1", name="sampling"),
        CheckConstraint(
            "judgement NOT IN ('present', 'deemedPresent') OR level IS NOT NULL",
            name="required_level",
        ),
    )

    # The unique constraint's index serves lookups by project.
    project_id: Mapped[IdColumn] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    part_number: Mapped[int]
    order: Mapped[int] = mapped_column(BigInteger)
    floor: Mapped[ShortTextColumn]
    room: Mapped[ShortTextColumn]
    location: Mapped[ShortTextColumn]
    material_category: Mapped[ShortTextColumn]
    planned_action: Mapped[PlannedAction] = mapped_column(Text)
    sample_count: Mapped[int] = mapped_column(SmallInteger)
    judgement: Mapped[Judgement] = mapped_column(Text)
    evidence: Mapped[EvidenceType | None] = mapped_column(Text)
    level: Mapped[Level | None] = mapped_column(SmallInteger)
    material_name: Mapped[ShortTextColumn | None]
    sample_id: Mapped[ShortTextColumn | None]
    notes: Mapped[LongTextColumn | None]
    inaccessible_reason: Mapped[LongTextColumn | None]
    quantity: Mapped[float | None]
    quantity_unit: Mapped[QuantityUnit | None] = mapped_column(Text)
    surveyed_by: Mapped[IdColumn | None] = mapped_column(ForeignKey("users.id"))
    surveyed_at: Mapped[datetime | None]


class Photo(ProjectRecord):
    __tablename__ = "photos"
    __table_args__ = (build_revision_index(),)

    part_id: Mapped[IdColumn] = mapped_column(ForeignKey("parts.id"), index=True)
    file_key: Mapped[FileKeyColumn]
    thumbnail_file_key: Mapped[FileKeyColumn]
    board_shown: Mapped[bool]
    board_text: Mapped[dict[str, str]] = mapped_column(JSONB)
    taken_at: Mapped[datetime]


class Sample(ProjectRecord):
    __tablename__ = "samples"
    __table_args__ = (
        build_revision_index(),
        UniqueConstraint("project_id", "sample_id"),
        build_enum_check("result", SampleResult),
    )

    sample_id: Mapped[ShortTextColumn]
    result: Mapped[SampleResult] = mapped_column(Text)
    asbestos_types: Mapped[list[AsbestosType]] = mapped_column(ARRAY(Text))
    method: Mapped[ShortTextColumn | None]
    lab_name: Mapped[ShortTextColumn | None]
    analysed_on: Mapped[date | None]
