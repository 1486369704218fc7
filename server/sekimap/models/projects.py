from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.enums import ActiveProjectStatus, Structure
from sekimap.models.base import (
    EditableRecord,
    IdColumn,
    ShortTextColumn,
    build_enum_check,
    build_revision_index,
)


class Client(EditableRecord):
    __tablename__ = "clients"
    __table_args__ = (build_revision_index(),)

    name: Mapped[ShortTextColumn]
    contact_name: Mapped[ShortTextColumn | None]
    phone: Mapped[ShortTextColumn | None]
    address: Mapped[ShortTextColumn | None]


class Project(EditableRecord):
    """The API reports `archived` while `archived_at` is set, so a restore recovers `status`."""

    __tablename__ = "projects"
    __table_args__ = (
        build_revision_index(),
        build_enum_check("structure", Structure),
        build_enum_check("status", ActiveProjectStatus),
        CheckConstraint("floor_area_m2 >= 0", name="floor_area_m2"),
        CheckConstraint("survey_to >= survey_from", name="survey_period"),
    )

    client_id: Mapped[IdColumn] = mapped_column(ForeignKey("clients.id"), index=True)
    name: Mapped[ShortTextColumn]
    site_address: Mapped[ShortTextColumn]
    building_use: Mapped[ShortTextColumn]
    structure: Mapped[Structure] = mapped_column(Text)
    floor_area_m2: Mapped[float]
    year_built: Mapped[int]
    construction_start: Mapped[date]
    survey_from: Mapped[date]
    survey_to: Mapped[date | None]
    status: Mapped[ActiveProjectStatus] = mapped_column(Text)
    partner_company_ids: Mapped[list[str]] = mapped_column(ARRAY(Uuid(as_uuid=False)))
    archived_at: Mapped[datetime | None]
