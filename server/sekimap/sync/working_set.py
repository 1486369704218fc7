"""The rows that one push can touch: read in bulk, changed in memory, written in bulk."""

import re
from collections import defaultdict
from collections.abc import Iterator
from typing import Any

from sekimap.models import Base, Company, Project, StoredFile, User
from sekimap.schemas import ID_PATTERN
from sekimap.sync.entities import (
    EDITABLE_ENTITIES,
    ENTITY_BY_NAME,
    GOV_REPORT,
    EditableEntity,
    list_dependents,
)
from sekimap.sync.revisions import allocate_revisions
from sekimap.sync.rows import Row, match_ids, read_rows, update_rows, upsert_rows
from sekimap.sync.schemas import Change

Model = type[Base]
ChangesByEntity = dict[EditableEntity, list[Change]]
ID_REGEX = re.compile(ID_PATTERN)
# The columns that decide access, conflicts and deletion, in the tables that have them.
STATE_COLUMN_NAMES = frozenset(
    {"id", "owner_company_id", "created_by", "version", "is_deleted", "archived_at"}
)


def list_ids(value: Any) -> list[str]:
    """Returns the well-formed ids in the value of a reference, which may be unvalidated."""
    if value is None:
        return []
    values = value if isinstance(value, list) else [value]
    return [item for item in values if isinstance(item, str) and ID_REGEX.fullmatch(item)]


def list_valid_ids(value: str | list[str] | None) -> list[str]:
    """Returns the ids in the value of a reference that is stored or validated."""
    return [value] if isinstance(value, str) else value or []


def list_required_columns(entity: EditableEntity, changes: list[Change]) -> set[str]:
    """Returns the columns that the entity's `changes` check or write."""
    table_column_names = set(entity.model.__table__.columns.keys())
    # A create can replace a deleted row, which writes every column.
    if any(change.op == "create" for change in changes):
        return table_column_names
    field_names = {name for change in changes for name in change.payload}
    return {
        *(STATE_COLUMN_NAMES & table_column_names),
        *(reference.column_name for reference in entity.references),
        *(name for rule in entity.record_rules for name in rule.column_names),
        *(name for field, name in entity.column_names_by_field.items() if field in field_names),
    }


class WorkingSet:
    """A stored row has only the columns of `list_required_columns`.

    Rows of other companies are loaded too, so that a create cannot take over their ids.
    """

    def __init__(self, changes: list[Change]) -> None:
        changes_by_entity: ChangesByEntity = defaultdict(list)
        for change in changes:
            changes_by_entity[ENTITY_BY_NAME[change.entity]].append(change)

        self.stored_rows: dict[Model, dict[str, Row]] = defaultdict(dict)
        self.changed_rows: dict[Model, dict[str, Row]] = defaultdict(dict)
        self._read_column_names: dict[Model, set[str]] = {
            entity.model: list_required_columns(entity, changes_by_entity[entity])
            for entity in EDITABLE_ENTITIES
        }
        self._updated_column_names: dict[Model, set[str]] = defaultdict(set)
        self._load_dependents_of_deletes(changes_by_entity)
        self._load_targets_and_references(changes_by_entity)

    def get(self, model: Model, row_id: str) -> Row | None:
        return self.changed_rows[model].get(row_id) or self.stored_rows[model].get(row_id)

    def put(self, model: Model, row_id: str, values: Row) -> None:
        """Sets `values` in a row, or adds a row that consists of them."""
        self.changed_rows[model][row_id] = (self.get(model, row_id) or {}) | values
        if row_id in self.stored_rows[model]:
            self._updated_column_names[model].update(values)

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
                column_names = {"revision", *self._updated_column_names[entity.model]}
                update_rows(entity.model, [row for stored, row in changes if stored], column_names)
                upsert_rows(entity.model, [row for stored, row in changes if not stored])
            if entity.model is Project:
                # Files reference projects, and the remaining entities reference files.
                upsert_rows(StoredFile, list(self.changed_rows[StoredFile].values()))

    def _load(self, model: Model, column_name: str, ids: set[str]) -> None:
        if ids:
            condition = match_ids(model.__table__.c[column_name], ids)
            rows = read_rows(model, condition, column_names=self._read_column_names.get(model))
            self.stored_rows[model].update({row["id"]: row for row in rows})

    def _load_dependents_of_deletes(self, changes_by_entity: ChangesByEntity) -> None:
        for entity, changes in changes_by_entity.items():
            ids = {change.entity_id for change in changes if change.op == "delete"}
            for dependent, reference in list_dependents(entity):
                self._load(dependent.model, reference.column_name, ids)

    def _load_targets_and_references(self, changes_by_entity: ChangesByEntity) -> None:
        ids: dict[Model, set[str]] = defaultdict(set)
        ids[Project].update(change.entity_id for change in changes_by_entity[GOV_REPORT])
        # Children load first, because their rows name the parents to load.
        for entity in reversed(EDITABLE_ENTITIES):
            changes = changes_by_entity[entity]
            ids[entity.model].update(change.entity_id for change in changes)
            self._load(entity.model, "id", ids[entity.model])
            rows = self.stored_rows[entity.model].values()
            for reference in entity.references:
                values = [change.payload.get(reference.field_name) for change in changes]
                ids[reference.target].update(*map(list_ids, filter(None, values)))
                stored_values = [row[reference.column_name] for row in rows]
                ids[reference.target].update(*map(list_valid_ids, filter(None, stored_values)))
        for model in (StoredFile, User, Company):
            self._load(model, "id", ids[model])
