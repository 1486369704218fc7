"""The rows that one push can touch: read in bulk, changed in memory, written in bulk."""

import re
from collections import defaultdict
from collections.abc import Iterator
from typing import Any

from sekimap.models import Base, Company, Project, StoredFile, User
from sekimap.schemas import ID_PATTERN
from sekimap.sync.entities import EDITABLE_ENTITIES, ENTITY_BY_NAME, EditableEntity, list_dependents
from sekimap.sync.revisions import allocate_revisions
from sekimap.sync.rows import Row, match_ids, read_rows, update_rows, upsert_rows
from sekimap.sync.schemas import Change

Model = type[Base]
ID_REGEX = re.compile(ID_PATTERN)


def list_ids(value: Any) -> list[str]:
    """Returns the well-formed ids in the value of a reference, which may be unvalidated."""
    if value is None:
        return []
    values = value if isinstance(value, list) else [value]
    return [item for item in values if isinstance(item, str) and ID_REGEX.fullmatch(item)]


def list_valid_ids(value: str | list[str] | None) -> list[str]:
    """Returns the ids in the value of a reference that is stored or validated."""
    return [value] if isinstance(value, str) else value or []


class WorkingSet:
    """Rows of other companies are loaded too, so that a create cannot take over their ids."""

    def __init__(self, changes: list[Change]) -> None:
        self.stored_rows: dict[Model, dict[str, Row]] = defaultdict(dict)
        self.changed_rows: dict[Model, dict[str, Row]] = defaultdict(dict)
        self._load_dependents_of_deletes(changes)
        self._load_targets_and_references(changes)

    def get(self, model: Model, row_id: str) -> Row | None:
        return self.changed_rows[model].get(row_id) or self.stored_rows[model].get(row_id)

    def put(self, model: Model, row: Row) -> None:
        self.changed_rows[model][row["id"]] = row

    def list_dependent_rows(
        self, entity: EditableEntity, row_id: str
    ) -> Iterator[tuple[EditableEntity, Row]]:
        """Complete only for a record that this push deletes."""
        for dependent, reference in list_dependents(entity):
            rows = self.stored_rows[dependent.model] | self.changed_rows[dependent.model]
            for row in rows.values():
                if row[reference.column_name] == row_id:
                    yield dependent, row

    def list_changes(self, model: Model) -> list[tuple[Row | None, Row]]:
        """Returns each changed row with its stored predecessor."""
        stored_rows = self.stored_rows[model]
        return [(stored_rows.get(row_id), row) for row_id, row in self.changed_rows[model].items()]

    def write(self, owner_company_id: str) -> None:
        for entity in EDITABLE_ENTITIES:
            changes = self.list_changes(entity.model)
            if changes:
                revisions = allocate_revisions(owner_company_id, len(changes))
                for (_, row), revision in zip(changes, revisions, strict=True):
                    row["revision"] = revision
                update_rows(entity.model, [(stored, row) for stored, row in changes if stored])
                upsert_rows(entity.model, [row for stored, row in changes if not stored])
            if entity.model is Project:
                # Files reference projects, and the remaining entities reference files.
                upsert_rows(StoredFile, list(self.changed_rows[StoredFile].values()))

    def _load(self, model: Model, column_name: str, ids: set[str]) -> None:
        if ids:
            rows = read_rows(model, match_ids(model.__table__.c[column_name], ids))
            self.stored_rows[model].update({row["id"]: row for row in rows})

    def _load_dependents_of_deletes(self, changes: list[Change]) -> None:
        deletes = [change for change in changes if change.op == "delete"]
        for entity in EDITABLE_ENTITIES:
            ids = {change.entity_id for change in deletes if change.entity == entity.name}
            for dependent, reference in list_dependents(entity):
                self._load(dependent.model, reference.column_name, ids)

    def _load_targets_and_references(self, changes: list[Change]) -> None:
        ids: dict[Model, set[str]] = defaultdict(set)
        for change in changes:
            entity = ENTITY_BY_NAME[change.entity]
            ids[entity.model].add(change.entity_id)
            if entity.name == "govReport":
                ids[Project].add(change.entity_id)
            for reference in entity.references:
                ids[reference.target].update(list_ids(change.payload.get(reference.field_name)))

        # Children load first, because their rows name the parents to load.
        for entity in reversed(EDITABLE_ENTITIES):
            self._load(entity.model, "id", ids[entity.model])
            for row in self.stored_rows[entity.model].values():
                for reference in entity.references:
                    ids[reference.target].update(list_valid_ids(row[reference.column_name]))
        for model in (StoredFile, User, Company):
            self._load(model, "id", ids[model])
