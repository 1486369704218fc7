"""Allocates revisions from an owner company's counter row.

The row stays locked until the transaction ends. A company's revisions therefore commit in
ascending order, and a pull that has seen revision N has seen every earlier one.
"""

from sqlalchemy import ColumnElement, func, select, update

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import RevisionCounter, SyncedRow, User


def lock_company(owner_company_id: str) -> int:
    """Waits for the company's other writers to finish, and returns its last revision."""
    return db.session.execute(
        select(RevisionCounter.revision)
        .where(RevisionCounter.owner_company_id == owner_company_id)
        .with_for_update()
    ).scalar_one()


def lock_company_as(user: User) -> None:
    """Locks the company, then reloads `user`, whom the previous writer may have changed."""
    session_generation = user.session_generation
    lock_company(user.owner_company_id)
    db.session.refresh(user)
    if not user.is_active or user.session_generation != session_generation:
        raise ApiError(ErrorCode.UNAUTHENTICATED)


def allocate_revisions(owner_company_id: str, count: int) -> range:
    last_revision = db.session.execute(
        update(RevisionCounter)
        .where(RevisionCounter.owner_company_id == owner_company_id)
        .values(revision=RevisionCounter.revision + count)
        .returning(RevisionCounter.revision)
    ).scalar_one()
    return range(last_revision - count + 1, last_revision + 1)


def save_with_new_revision(row: SyncedRow) -> None:
    """Writes a new or changed company or user, so that the next pull delivers it."""
    with db.session.no_autoflush:
        row.revision = allocate_revisions(row.owner_company_id, 1)[0]
    db.session.add(row)
    db.session.flush()


def renew_revisions(
    owner_company_id: str, model: type[SyncedRow], condition: ColumnElement[bool]
) -> None:
    """Makes devices pull the matching rows again, without changing their versions."""
    last_revision = lock_company(owner_company_id)
    numbered_rows = (
        select(model.id, func.row_number().over(order_by=model.revision).label("row_number"))
        .where(model.owner_company_id == owner_company_id, condition)
        .subquery()
    )
    result = db.session.connection().execute(
        update(model)
        .where(model.id == numbered_rows.c.id)
        .values(revision=last_revision + numbered_rows.c.row_number)
    )
    allocate_revisions(owner_company_id, result.rowcount)
