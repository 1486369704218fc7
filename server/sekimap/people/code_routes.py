"""Routes that a one-time code authorizes. The code travels in the body, never in a URL."""

import uuid
from datetime import UTC, datetime, timedelta
from typing import Any

from flask import Response
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from sekimap.accounts.companies import create_user, find_active_user
from sekimap.accounts.schemas import LoginResponse
from sekimap.accounts.sessions import start_session
from sekimap.blueprints import create_public_blueprint
from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Company, Invitation, PasswordReset, User
from sekimap.people import schemas
from sekimap.people.codes import build_code_error, get_row_by_code
from sekimap.people.delivery import send_password_reset
from sekimap.people.notifications import commit_company_change
from sekimap.people.users import replace_password
from sekimap.rate_limits import RateLimit, get_client_address
from sekimap.sync.revisions import lock_company
from sekimap.tasks import queue_task

blueprint = create_public_blueprint("codes")

PASSWORD_RESET_LIFETIME = timedelta(hours=1)
RESET_ADDRESS_LIMIT = RateLimit("reset-address", "30 per 15 minutes")
RESET_EMAIL_LIMIT = RateLimit("reset-email", "3 per 15 minutes")


@blueprint.post("/auth/invitation/preview", responses={200: schemas.InvitationPreview})
def preview_invitation(body: schemas.CodeRequest) -> dict[str, Any]:
    """Describes the invitation of a code, without using the code."""
    invitation = get_row_by_code(Invitation, body.code)
    company = db.session.get_one(Company, invitation.company_id)
    return schemas.InvitationPreview(
        email=invitation.email, role=invitation.role, company_name=company.name
    ).model_dump()


@blueprint.post("/auth/invitation/accept", responses={200: LoginResponse})
def accept_invitation(body: schemas.InvitationAcceptance) -> dict[str, Any]:
    """Uses the code to create the invited user, and starts a session."""
    invitation = get_row_by_code(Invitation, body.code)
    lock_company(invitation.owner_company_id)
    # The previous holder of the lock may have used, replaced or revoked the code.
    is_unused = Invitation.code_hash == invitation.code_hash
    if not db.session.scalar(delete(Invitation).where(is_unused).returning(Invitation.id)):
        raise build_code_error()
    try:
        user = create_user(
            db.session.get_one(Company, invitation.company_id),
            email=invitation.email,
            password=body.password,
            role=invitation.role,
            display_name=body.display_name,
            qualification_no=body.qualification_no,
        )
    except IntegrityError:
        # The address joined another company, which the lock of this one does not prevent.
        raise ApiError(ErrorCode.EMAIL_TAKEN) from None
    commit_company_change(user.owner_company_id, user.company_id)
    return start_session(user).model_dump()


@blueprint.post("/auth/password-reset", responses={204: None})
def request_password_reset(body: schemas.PasswordResetRequest) -> Response:
    """E-mails a code if the address belongs to a user. The response is the same if not."""
    RESET_ADDRESS_LIMIT.consume(get_client_address())
    RESET_EMAIL_LIMIT.consume(body.email)
    user = find_active_user(body.email)
    reset = PasswordReset(
        id=str(uuid.uuid4()),
        email=body.email,
        language=body.language,
        expires_at=datetime.now(UTC) + PASSWORD_RESET_LIFETIME,
        user_id=user.id if user else None,
        session_generation=user.session_generation if user else None,
    )
    db.session.add(reset)
    db.session.commit()
    queue_task(send_password_reset, reset.id)
    return Response(status=204)


@blueprint.post("/auth/password-reset/confirm", responses={200: LoginResponse})
def confirm_password_reset(body: schemas.PasswordResetConfirmation) -> dict[str, Any]:
    """Uses the code to set the password, ends the user's sessions, and starts a new one."""
    reset = get_row_by_code(PasswordReset, body.code)
    user = db.session.get_one(User, reset.user_id)
    lock_company(user.owner_company_id)
    db.session.refresh(user)
    if user.session_generation != reset.session_generation:
        raise build_code_error()
    return replace_password(user, body.password).model_dump()
