"""Removes an archived project permanently."""

from datetime import datetime

from sqlalchemy import delete, select

from sekimap.database import db
from sekimap.files.storage import remove_project_files
from sekimap.models import Project
from sekimap.sync.revisions import lock_company
from sekimap.sync.signals import records_changed
from sekimap.sync.visibility import record_purges


def remove_archived_project(project_id: str, archived_before: datetime) -> bool:
    """Deletes the project's rows and files, and commits.

    Returns False, and changes nothing, unless the project was archived before `archived_before`.
    That is checked under the company's lock, so a concurrent restore wins.
    """
    owner_company_id = db.session.scalar(
        select(Project.owner_company_id).where(Project.id == project_id)
    )
    if owner_company_id is None:
        return False
    lock_company(owner_company_id)
    removed_id = db.session.scalar(
        delete(Project)
        .where(Project.id == project_id, Project.archived_at < archived_before)
        .returning(Project.id)
    )
    if removed_id is None:
        db.session.rollback()
        return False

    # Partners received their purge when the project was archived.
    record_purges(owner_company_id, project_id, [owner_company_id])
    db.session.commit()
    records_changed.send(owner_company_id=owner_company_id, partner_company_ids=set())
    remove_project_files(project_id)
    return True
