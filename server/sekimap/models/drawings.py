from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.enums import Level, ShapeKind
from sekimap.limits import MAX_SHAPE_POINT_COUNT
from sekimap.models.base import (
    IdColumn,
    LongTextColumn,
    ProjectRecord,
    ShortTextColumn,
    build_enum_check,
    build_revision_index,
)
from sekimap.models.files import FileKeyColumn


class Drawing(ProjectRecord):
    __tablename__ = "drawings"
    __table_args__ = (
        build_revision_index(),
        CheckConstraint("page_index >= 0", name="page_index"),
        CheckConstraint("width_px > 0 AND height_px > 0", name="size"),
    )

    name: Mapped[ShortTextColumn]
    floor: Mapped[ShortTextColumn]
    file_key: Mapped[FileKeyColumn]
    mime: Mapped[ShortTextColumn]
    page_index: Mapped[int]
    raster_file_key: Mapped[FileKeyColumn]
    thumbnail_file_key: Mapped[FileKeyColumn]
    width_px: Mapped[int]
    height_px: Mapped[int]


class Plot(ProjectRecord):
    __tablename__ = "plots"
    __table_args__ = (
        build_revision_index(),
        CheckConstraint("x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1", name="position"),
    )

    drawing_id: Mapped[IdColumn] = mapped_column(ForeignKey("drawings.id"), index=True)
    part_id: Mapped[IdColumn] = mapped_column(ForeignKey("parts.id"), index=True)
    x: Mapped[float]
    y: Mapped[float]


class Shape(ProjectRecord):
    __tablename__ = "shapes"
    __table_args__ = (
        build_revision_index(),
        build_enum_check("kind", ShapeKind),
        build_enum_check("level", Level),
        CheckConstraint(
            f"jsonb_array_length(points) BETWEEN 1 AND {MAX_SHAPE_POINT_COUNT}", name="points"
        ),
    )

    drawing_id: Mapped[IdColumn] = mapped_column(ForeignKey("drawings.id"), index=True)
    part_id: Mapped[IdColumn | None] = mapped_column(ForeignKey("parts.id"), index=True)
    kind: Mapped[ShapeKind] = mapped_column(Text)
    points: Mapped[list[list[float]]] = mapped_column(JSONB)
    text: Mapped[LongTextColumn | None]
    level: Mapped[Level | None] = mapped_column(SmallInteger)
    stroke: Mapped[str]
    fill: Mapped[str | None]
