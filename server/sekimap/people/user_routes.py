"""An admin's management of members and of partner companies' users."""

from typing import Any

from sqlalchemy import delete, exists, select

from sekimap.accounts.schemas import UserRecord
from sekimap.blueprints import create_authenticated_blueprint
from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Invitation, User
from sekimap.people.access import get_owned_row, lock_company_as_admin
from sekimap.people.notifications import commit_company_change
from sekimap.people.schemas import RoleChange, UserPath
from sekimap.people.users import commit_and_end_sessions
from sekimap.sync.revisions import save_with_new_revision

blueprint = create_authenticated_blueprint("users")


@blueprint.put("/users/<userId>/role", responses={200: UserRecord})
def change_role(path: UserPath, body: RoleChange) -> dict[str, Any]:
    """Makes a member an admin or a surveyor."""
    user = get_owned_row(lock_company_as_admin(), User, path.user_id)
    if not user.is_active:
        raise ApiError(ErrorCode.NOT_FOUND)
    if user.is_partner:
        raise ApiError(ErrorCode.INVALID, {"role": "cannot change for a partner company's user"})
    if user.role == "admin" and body.role != "admin":
        withdraw_admin_rights(user)
    user.role = body.role
    save_with_new_revision(user)
    commit_company_change(user.owner_company_id, user.company_id)
    return UserRecord.model_validate(user).model_dump()


@blueprint.delete("/users/<userId>", responses={200: UserRecord})
def remove_user(path: UserPath) -> dict[str, Any]:
    """Deactivates a user and ends their sessions. Their records keep naming them."""
    user = get_owned_row(lock_company_as_admin(), User, path.user_id)
    if user.role == "admin":
        withdraw_admin_rights(user)
    user.is_active = False
    save_with_new_revision(user)
    commit_and_end_sessions(user)
    commit_company_change(user.owner_company_id, user.company_id)
    return UserRecord.model_validate(user).model_dump()


def withdraw_admin_rights(admin: User) -> None:
    """Refuses for the last admin. Revokes the admin's invitations, which could readmit them."""
    has_other_admin = exists().where(
        User.company_id == admin.company_id,
        User.role == "admin",
        User.is_active,
        User.id != admin.id,
    )
    if not db.session.scalar(select(has_other_admin)):
        raise ApiError(ErrorCode.LAST_ADMIN)
    db.session.execute(delete(Invitation).where(Invitation.invited_by == admin.id))
