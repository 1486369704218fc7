from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.enums import CompanyType, Role
from sekimap.models.base import (
    Base,
    IdColumn,
    ShortTextColumn,
    SyncedRow,
    build_enum_check,
    build_revision_index,
)


class Company(SyncedRow):
    """An owner company is its own `owner_company_id`; a partner company names its parent."""

    __tablename__ = "companies"
    __table_args__ = (
        build_revision_index(),
        build_enum_check("type", CompanyType),
        CheckConstraint("(type = 'owner') = (id = owner_company_id)", name="owner"),
    )

    name: Mapped[ShortTextColumn]
    type: Mapped[CompanyType] = mapped_column(Text)


class User(SyncedRow):
    """A removed user stays as an inactive row, because records name their authors."""

    __tablename__ = "users"
    __table_args__ = (
        build_revision_index(),
        build_enum_check("role", Role),
        CheckConstraint("(role = 'partner') = (company_id <> owner_company_id)", name="company"),
        Index("uq_users_active_email", "email", unique=True, postgresql_where=text("is_active")),
    )

    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"), index=True)
    # Stored as `normalize_email` returns it.
    email: Mapped[str]
    password_hash: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    display_name: Mapped[ShortTextColumn]
    qualification_no: Mapped[ShortTextColumn | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    # Tokens carry this number, so incrementing it ends all of the user's sessions.
    session_generation: Mapped[int] = mapped_column(default=0)

    @property
    def is_partner(self) -> bool:
        return self.role == "partner"


class RevokedSession(Base):
    """A signed-out session, kept until the last of its tokens has expired."""

    __tablename__ = "revoked_sessions"

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
