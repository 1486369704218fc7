"""An admin's invitations."""

import uuid
from datetime import UTC, datetime, timedelta
from typing import Any

from flask import Response
from sqlalchemy import exists, select

from sekimap.accounts.companies import find_active_user
from sekimap.blueprints import create_authenticated_blueprint
from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Company, Invitation, User
from sekimap.people.access import get_current_admin, get_owned_row, lock_company_as_admin
from sekimap.people.delivery import send_invitation
from sekimap.people.notifications import notify_admins
from sekimap.people.schemas import InvitationList, InvitationPath, InvitationRecord, NewInvitation
from sekimap.rate_limits import RateLimit
from sekimap.tasks import queue_task

blueprint = create_authenticated_blueprint("invitations")

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_LIMIT = RateLimit("invitation", "200 per day")


@blueprint.get("/invites", responses={200: InvitationList})
def list_invitations() -> dict[str, Any]:
    """Lists the open invitations to the caller's company and to its partner companies."""
    admin = get_current_admin()
    invitations = db.session.scalars(
        select(Invitation)
        .where(Invitation.owner_company_id == admin.owner_company_id)
        .order_by(Invitation.email)
    )
    return {"invitations": [render_invitation(invitation) for invitation in invitations]}


@blueprint.post("/invites", responses={200: InvitationRecord})
def create_invitation(body: NewInvitation) -> dict[str, Any]:
    """Stores an invitation and queues its e-mail."""
    INVITATION_LIMIT.consume(get_current_admin().owner_company_id)
    admin = lock_company_as_admin()
    company = get_owned_row(admin, Company, body.company_id)
    if (body.role == "partner") != (company.type == "partner"):
        raise ApiError(ErrorCode.INVALID, {"role": "must be partner exactly in a partner company"})
    is_invited = exists().where(
        Invitation.owner_company_id == admin.owner_company_id, Invitation.email == body.email
    )
    if db.session.scalar(select(is_invited)):
        raise ApiError(ErrorCode.ALREADY_INVITED, {"email": "has an open invitation"})

    invitation = Invitation(
        id=str(uuid.uuid4()),
        owner_company_id=admin.owner_company_id,
        company_id=company.id,
        email=body.email,
        role=body.role,
        language=body.language,
    )
    return issue_invitation(invitation, admin)


@blueprint.post("/invites/<invitationId>/resend", responses={200: InvitationRecord})
def resend_invitation(path: InvitationPath) -> dict[str, Any]:
    """Invalidates the earlier code and queues a new e-mail."""
    INVITATION_LIMIT.consume(get_current_admin().owner_company_id)
    admin = lock_company_as_admin()
    return issue_invitation(get_owned_row(admin, Invitation, path.invitation_id), admin)


@blueprint.delete("/invites/<invitationId>", responses={204: None})
def revoke_invitation(path: InvitationPath) -> Response:
    """Deletes an invitation, which invalidates its code."""
    admin = lock_company_as_admin()
    db.session.delete(get_owned_row(admin, Invitation, path.invitation_id))
    db.session.commit()
    notify_admins(admin.owner_company_id)
    return Response(status=204)


def issue_invitation(invitation: Invitation, admin: User) -> dict[str, Any]:
    if find_active_user(invitation.email):
        raise ApiError(ErrorCode.EMAIL_TAKEN, {"email": "belongs to a user"})
    invitation.invited_by = admin.id
    invitation.expires_at = datetime.now(UTC) + INVITATION_LIFETIME
    invitation.delivery_state = "queued"
    invitation.code_hash = None
    invitation.claimed_until = None
    db.session.add(invitation)
    db.session.commit()
    queue_task(send_invitation, invitation.id)
    notify_admins(admin.owner_company_id)
    return render_invitation(invitation)


def render_invitation(invitation: Invitation) -> dict[str, Any]:
    is_expired = invitation.expires_at <= datetime.now(UTC)
    return InvitationRecord(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        company_id=invitation.company_id,
        status="expired" if is_expired else invitation.delivery_state,
        expires_at=invitation.expires_at.astimezone(UTC),
    ).model_dump(mode="json")
