"""Finds the partner companies that should be prompted to pull after a push."""

from sekimap.models import Client, Project
from sekimap.sync.entities import EDITABLE_ENTITIES, GOV_REPORT
from sekimap.sync.rows import match_ids, read_rows
from sekimap.sync.visibility import get_reading_partner_ids
from sekimap.sync.working_set import WorkingSet


def find_affected_partner_ids(working_set: WorkingSet) -> set[str]:
    changed_rows = working_set.changed_rows
    project_ids = set(changed_rows[Project])
    for entity in EDITABLE_ENTITIES:
        if entity.belongs_to_project and entity is not GOV_REPORT:
            project_ids |= {row["project_id"] for row in changed_rows[entity.model].values()}

    # The stored row names the partners who lost access, and the current row those who have it.
    projects = [working_set.stored_rows[Project].get(project_id) for project_id in project_ids]
    projects += [working_set.get(Project, project_id) for project_id in project_ids]
    if changed_rows[Client]:
        projects += read_rows(Project, match_ids(Project.client_id, changed_rows[Client]))
    return set().union(*map(get_reading_partner_ids, projects))
