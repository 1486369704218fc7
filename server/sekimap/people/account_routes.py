"""The caller's own profile and password."""

from typing import Any

from werkzeug.security import check_password_hash

from sekimap.accounts.schemas import LoginResponse, UserRecord
from sekimap.accounts.sessions import get_current_user
from sekimap.accounts.sign_in_limits import limit_password_attempts
from sekimap.blueprints import create_authenticated_blueprint
from sekimap.errors import ApiError, ErrorCode
from sekimap.people.notifications import commit_company_change
from sekimap.people.schemas import PasswordChange, Profile
from sekimap.people.users import replace_password
from sekimap.sync.revisions import lock_company_as, save_with_new_revision

blueprint = create_authenticated_blueprint("account")


@blueprint.put("/account/profile", responses={200: UserRecord})
def update_profile(body: Profile) -> dict[str, Any]:
    """Sets the caller's name and qualification number."""
    user = get_current_user()
    lock_company_as(user)
    user.display_name = body.display_name
    user.qualification_no = body.qualification_no
    save_with_new_revision(user)
    commit_company_change(user.owner_company_id, user.company_id)
    return UserRecord.model_validate(user).model_dump()


@blueprint.put("/account/password", responses={200: LoginResponse})
def change_password(body: PasswordChange) -> dict[str, Any]:
    """Sets the caller's password, ends all of the caller's sessions, and starts a new one."""
    user = get_current_user()
    with limit_password_attempts(user.email):
        if not check_password_hash(user.password_hash, body.current_password):
            raise ApiError(ErrorCode.WRONG_PASSWORD, {"currentPassword": "is incorrect"})
    lock_company_as(user)
    return replace_password(user, body.new_password).model_dump()
