"""Gives new revisions to unchanged rows whose visibility a push has changed."""

from collections.abc import Collection

from sqlalchemy.dialects.postgresql import insert

from sekimap.database import db
from sekimap.models import Client, Project, ProjectPurge, ProjectRecord, User
from sekimap.sync.entities import EDITABLE_ENTITIES
from sekimap.sync.revisions import allocate_revisions, renew_revisions
from sekimap.sync.rows import Row, match_ids
from sekimap.sync.working_set import WorkingSet


def get_reading_partner_ids(project: Row | None) -> set[str]:
    if project is None or project.get("archived_at"):
        return set()
    return set(project["partner_company_ids"])


def renew_children(owner_company_id: str, working_set: WorkingSet) -> None:
    """The children of a deleted parent are pulled as tombstones, and again after its restore."""
    for entity in EDITABLE_ENTITIES:
        for reference in entity.parent_references:
            parent_ids = [
                row["id"]
                for stored_row, row in working_set.list_changes(reference.target)
                if stored_row and has_toggled_deletion(stored_row, row)
            ]
            if parent_ids:
                parent_column = entity.model.__table__.c[reference.column_name]
                renew_revisions(
                    owner_company_id, entity.model, match_ids(parent_column, parent_ids)
                )


def has_toggled_deletion(stored_row: Row, row: Row) -> bool:
    # Several changes in one push may be a delete and a restore, which the device saw in turn.
    has_several_changes = row["version"] - stored_row["version"] > 1
    return bool(stored_row["is_deleted"] != row["is_deleted"] or has_several_changes)


def update_partner_access(owner_company_id: str, working_set: WorkingSet) -> None:
    for stored_project, project in working_set.list_changes(Project):
        previous_partner_ids = get_reading_partner_ids(stored_project)
        partner_ids = get_reading_partner_ids(project)
        record_purges(owner_company_id, project["id"], previous_partner_ids - partner_ids)

        has_new_partner = bool(partner_ids - previous_partner_ids)
        has_new_client = stored_project and stored_project["client_id"] != project["client_id"]
        if has_new_partner or (partner_ids and has_new_client):
            renew_revisions(owner_company_id, Client, Client.id == project["client_id"])
        if has_new_partner:
            backfill_project(owner_company_id, project["id"])


def backfill_project(owner_company_id: str, project_id: str) -> None:
    renew_revisions(owner_company_id, User, User.company_id == owner_company_id)
    for entity in EDITABLE_ENTITIES:
        if issubclass(entity.model, ProjectRecord):
            renew_revisions(owner_company_id, entity.model, entity.model.project_id == project_id)


def record_purges(owner_company_id: str, project_id: str, company_ids: Collection[str]) -> None:
    """Makes the next pull of each company list the project in purgedProjectIds."""
    for company_id in company_ids:
        revision = allocate_revisions(owner_company_id, 1)[0]
        db.session.execute(
            insert(ProjectPurge)
            .values(project_id=project_id, company_id=company_id, revision=revision)
            .on_conflict_do_update(
                index_elements=["project_id", "company_id"], set_={"revision": revision}
            )
        )
