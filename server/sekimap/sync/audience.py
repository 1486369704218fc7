"""Finds who should be prompted to pull after a push."""

from typing import NamedTuple

from sekimap.models import Client, Project
from sekimap.sync.entities import EDITABLE_ENTITIES, GOV_REPORT
from sekimap.sync.rows import match_ids, read_rows
from sekimap.sync.visibility import get_reading_partner_ids
from sekimap.sync.working_set import WorkingSet


class Audience(NamedTuple):
    project_ids: set[str]
    partner_company_ids: set[str]


def find_audience(working_set: WorkingSet) -> Audience | None:
    """Returns None when the push changed nothing."""
    changed_rows = working_set.changed_rows
    if not any(changed_rows.values()):
        return None

    project_ids = set(changed_rows[Project])
    shared_project_ids = set(project_ids)
    for entity in EDITABLE_ENTITIES:
        if entity.belongs_to_project:
            ids = {row["project_id"] for row in changed_rows[entity.model].values()}
            project_ids |= ids
            if entity is not GOV_REPORT:
                shared_project_ids |= ids

    # The stored row names the partners who lost access, and the current row those who have it.
    projects = [working_set.stored_rows[Project].get(item) for item in shared_project_ids]
    projects += [working_set.get(Project, item) for item in shared_project_ids]
    if changed_rows[Client]:
        projects += read_rows(Project, match_ids(Project.client_id, changed_rows[Client]))
    return Audience(project_ids, set().union(*map(get_reading_partner_ids, projects)))
