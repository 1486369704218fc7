from typing import Annotated

from sqlalchemy import CheckConstraint, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.models.base import Base, IdColumn, ShortTextColumn

FileKeyColumn = Annotated[
    str, mapped_column(Uuid(as_uuid=False), ForeignKey("files.id"), index=True)
]


class StoredFile(Base):
    """Binds a file key to one project.

    Records sync before their files, so the first record or upload that names a key creates the
    row. `sha256` and `file_name` stay null until the bytes are stored.
    """

    __tablename__ = "files"
    __table_args__ = (CheckConstraint("(sha256 IS NULL) = (file_name IS NULL)", name="upload"),)

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    owner_company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    project_id: Mapped[IdColumn] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    created_by: Mapped[IdColumn] = mapped_column(ForeignKey("users.id"))
    sha256: Mapped[str | None]
    file_name: Mapped[ShortTextColumn | None]
