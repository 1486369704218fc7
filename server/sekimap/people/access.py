"""Authorizes the routes that manage people."""

from typing import TypeVar

from sekimap.accounts.sessions import get_current_user
from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Company, Invitation, User
from sekimap.sync.revisions import lock_company_as

OwnedRow = TypeVar("OwnedRow", Company, Invitation, User)


def get_current_admin() -> User:
    user = get_current_user()
    if user.role != "admin":
        raise ApiError(ErrorCode.FORBIDDEN)
    return user


def lock_company_as_admin() -> User:
    """Checks the role under the company's lock, so that a concurrent demotion is seen."""
    lock_company_as(get_current_user())
    return get_current_admin()


def get_owned_row(admin: User, model: type[OwnedRow], row_id: str) -> OwnedRow:
    """Another company's row is reported as missing, so that its id reveals nothing."""
    row = db.session.get(model, row_id)
    if row is None or row.owner_company_id != admin.owner_company_id:
        raise ApiError(ErrorCode.NOT_FOUND)
    return row
