from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sekimap.enums import DeliveryState, Language, Role
from sekimap.models.base import Base, IdColumn, build_enum_check


class MailedCode(Base):
    """A one-time code and the state of the e-mail that carries it.

    The worker generates the code when it sends the e-mail, so only its hash is ever stored.
    """

    __abstract__ = True

    id: Mapped[IdColumn] = mapped_column(primary_key=True, sort_order=-1)
    email: Mapped[str]
    language: Mapped[Language] = mapped_column(Text)
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    delivery_state: Mapped[DeliveryState] = mapped_column(Text, default="queued")
    # Set while a worker is sending. After this time another worker may try.
    claimed_until: Mapped[datetime | None]


class Invitation(MailedCode):
    """Accepting or revoking an invitation deletes it."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("owner_company_id", "email"),
        build_enum_check("language", Language),
        build_enum_check("delivery_state", DeliveryState),
        build_enum_check("role", Role),
        CheckConstraint("(role = 'partner') = (company_id <> owner_company_id)", name="company"),
    )

    owner_company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    company_id: Mapped[IdColumn] = mapped_column(ForeignKey("companies.id"))
    role: Mapped[Role] = mapped_column(Text)
    invited_by: Mapped[IdColumn] = mapped_column(ForeignKey("users.id"))


class PasswordReset(MailedCode):
    """Stored for an unknown address too, so that both requests take the same time."""

    __tablename__ = "password_resets"
    __table_args__ = (
        build_enum_check("language", Language),
        build_enum_check("delivery_state", DeliveryState),
    )

    user_id: Mapped[IdColumn | None] = mapped_column(ForeignKey("users.id"))
    # The code stops working when the user's generation changes, as it does with the password.
    session_generation: Mapped[int | None]
