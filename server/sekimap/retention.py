"""Removes the projects whose time in the archive has ended."""

from datetime import UTC, datetime, timedelta

from celery import shared_task
from flask import current_app
from sqlalchemy import exists, select

from sekimap.database import db
from sekimap.files.storage import remove_project_files
from sekimap.models import Project, ProjectPurge
from sekimap.sync.removal import remove_archived_project

ARCHIVE_RETENTION = timedelta(days=30)


@shared_task
def remove_expired_projects() -> None:
    archived_before = datetime.now(UTC) - ARCHIVE_RETENTION
    query = select(Project.id).where(Project.archived_at < archived_before)
    for project_id in db.session.scalars(query).all():
        if remove_archived_project(project_id, archived_before):
            current_app.logger.info("Removed archived project %s", project_id)
    remove_orphaned_files()


def remove_orphaned_files() -> None:
    """Finishes a removal that was interrupted between its commit and the deletion of its files."""
    is_removed = ~exists().where(Project.id == ProjectPurge.project_id)
    query = select(ProjectPurge.project_id).where(is_removed).distinct()
    for project_id in db.session.scalars(query):
        remove_project_files(project_id)
