"""Applies one change at a time to a working set, or refuses it by raising `ApiError`.

A refused change leaves the working set as it was.
"""

from datetime import UTC, datetime
from typing import Any, NamedTuple

from pydantic import ValidationError

from sekimap.errors import ApiError, ErrorCode, convert_validation_error
from sekimap.models import Project
from sekimap.sync.access import Writer, can_write_to_project
from sekimap.sync.entities import (
    CLIENT,
    ENTITY_BY_NAME,
    PART,
    PROJECT,
    REPORT_FILE,
    EditableEntity,
    list_dependents,
)
from sekimap.sync.numbering import PartNumbering, ReportFileNumbering
from sekimap.sync.references import References
from sekimap.sync.rows import Row
from sekimap.sync.rules import find_rule_errors
from sekimap.sync.schemas import Change, DeletePayload
from sekimap.sync.working_set import WorkingSet, list_ids

# Set by the server or meaningful on one device only. Any other unknown field is an error.
IGNORED_FIELDS = frozenset(
    {"id", "version", "createdAt", "createdBy", "updatedAt", "updatedBy", "companyId"}
    | {"archivedAt", "uploadedBy", "label", "localPath", "uploadState"}
)
IMMUTABLE_FIELDS = {"projectId": "project_id", "partNumber": "part_number"}


class Outcome(NamedTuple):
    version: int
    # True when the stored record differs from what the device can infer from its change.
    includes_record: bool = False


class ChangeApplier:
    def __init__(self, user: Writer, changes: list[Change]) -> None:
        self.user = user
        self.now = datetime.now(UTC).isoformat()
        self.working_set = WorkingSet(changes)
        self.references = References(user, self.working_set)
        self.part_numbering = PartNumbering(changes)
        self.report_file_numbering = ReportFileNumbering()

    def apply(self, change: Change) -> Outcome:
        entity = ENTITY_BY_NAME[change.entity]
        row = self.working_set.get(entity.model, change.entity_id)
        if row is not None:
            self._authorize(entity, change, row)
        try:
            if change.op == "create":
                return self._create(entity, change, row)
            if row is None:
                raise ApiError(ErrorCode.FORBIDDEN)
            if change.op == "update":
                return self._update(entity, change, row)
            if change.op == "delete":
                return self._delete(entity, change, row)
            return self._restore(entity, change, row)
        except ValidationError as error:
            raise convert_validation_error(error) from None

    def _create(self, entity: EditableEntity, change: Change, existing_row: Row | None) -> Outcome:
        if existing_row is not None:
            if not existing_row["is_deleted"]:
                raise ApiError(ErrorCode.ALREADY_EXISTS)
            # Replacing a deleted record is safe only when that reveals no children.
            if list_dependents(entity):
                raise ApiError(ErrorCode.RECORD_DELETED)

        row = self._build_new_row(entity, change)
        if existing_row is not None:
            row |= {"version": existing_row["version"], "project_id": existing_row["project_id"]}
        payload = get_writable_payload(change)
        if entity.belongs_to_project:
            payload.setdefault("projectId", row["project_id"])
        values = entity.fields_schema.model_validate(payload).model_dump()
        self._check_values(entity, row, values)
        row |= values
        if entity is PART:
            row["part_number"] = self.part_numbering.add(row)
        if entity is REPORT_FILE:
            row["version"] = self.report_file_numbering.add(row) - 1
        version = self._save(entity, row, row | {"is_deleted": False})
        is_renumbered = entity is PART and row["part_number"] != change.payload["partNumber"]
        return Outcome(version, includes_record=is_renumbered or entity is REPORT_FILE)

    def _update(self, entity: EditableEntity, change: Change, row: Row) -> Outcome:
        if row["is_deleted"]:
            raise ApiError(ErrorCode.RECORD_DELETED)
        self._check_parents_live(entity, row)
        check_version(change, row)
        return Outcome(self._save(entity, row, self._validate_update(entity, change, row)))

    def _delete(self, entity: EditableEntity, change: Change, row: Row) -> Outcome:
        includes_record = entity is PROJECT
        if is_removed(row):
            return Outcome(row["version"], includes_record)
        seen_child_ids = DeletePayload.model_validate(change.payload).child_ids
        check_version(change, row)
        child_ids = self._list_live_dependent_ids(entity, row)
        if child_ids and entity is CLIENT:
            raise ApiError(ErrorCode.CLIENT_IN_USE)
        if not set(child_ids) <= set(seen_child_ids):
            raise ApiError(ErrorCode.UNSEEN_CHILDREN, details={"childIds": child_ids})

        if entity is PART:
            self.part_numbering.remove(row)
        flag: Row = {"archived_at": self.now} if entity is PROJECT else {"is_deleted": True}
        return Outcome(self._save(entity, row, flag), includes_record)

    def _restore(self, entity: EditableEntity, change: Change, row: Row) -> Outcome:
        # A restore without fields overwrites nothing, so it needs no version check.
        if change.payload:
            check_version(change, row)
        values = self._validate_update(entity, change, row)
        if not change.payload and not is_removed(row):
            return Outcome(row["version"], includes_record=True)

        if entity is PART and row["is_deleted"]:
            self.part_numbering.restore(row)
        flag: Row = {"archived_at": None} if entity is PROJECT else {"is_deleted": False}
        return Outcome(self._save(entity, row, values | flag), includes_record=True)

    def _build_new_row(self, entity: EditableEntity, change: Change) -> Row:
        """Authorizes a create, and returns the columns that its payload does not provide."""
        row: Row = {
            "id": change.entity_id,
            "owner_company_id": self.user.owner_company_id,
            "version": 0,
            "created_at": self.now,
            "created_by": self.user.id,
        }
        proposed_values = {
            column_name: change.payload.get(field_name)
            for field_name, column_name in entity.column_names_by_field.items()
        }
        self.references.check_no_refused_parent(entity, proposed_values)
        if entity.belongs_to_project:
            project_id = change.payload.get("projectId")
            row["project_id"] = project_id or self.references.derive_project_id(entity, change)
            if list_ids(row["project_id"]) != [row["project_id"]]:
                raise ApiError(ErrorCode.INVALID, {"projectId": "must be a lowercase UUID"})
        self._authorize(entity, change, proposed_values | row)
        return row

    def _authorize(self, entity: EditableEntity, change: Change, row: Row) -> None:
        has_access = row["owner_company_id"] == self.user.owner_company_id
        if has_access and entity.belongs_to_project:
            project = self.working_set.get(Project, row["project_id"])
            has_access = project is not None and can_write_to_project(self.user, project)
        if not has_access or not entity.access_rule.can_write(self.user, change.op, row):
            raise ApiError(ErrorCode.FORBIDDEN)

    def _validate_update(self, entity: EditableEntity, change: Change, row: Row) -> Row:
        """Returns the payload's values by column name."""
        values = entity.update_adapter.validate_python(get_writable_payload(change))
        self._check_values(entity, row, values)
        return values

    def _check_values(self, entity: EditableEntity, row: Row, values: Row) -> None:
        """Checks the record that results from merging the validated `values` into `row`."""
        merged_row = row | values
        if rule_errors := find_rule_errors(entity.record_rules, merged_row):
            raise ApiError(ErrorCode.INVALID, rule_errors)
        for field_name, column_name in IMMUTABLE_FIELDS.items():
            if column_name in row and merged_row[column_name] != row[column_name]:
                raise ApiError(ErrorCode.INVALID, {field_name: "cannot change"})
        self.references.check_no_refused_parent(entity, merged_row)
        self.references.check_targets(entity, merged_row, values)
        self._check_parents_live(entity, merged_row)

    def _check_parents_live(self, entity: EditableEntity, row: Row) -> None:
        deleted_parents = self.references.list_deleted_parents(entity, row)
        if deleted_parents:
            raise ApiError(ErrorCode.PARENT_DELETED, details={"deletedParents": deleted_parents})

    def _list_live_dependent_ids(self, entity: EditableEntity, row: Row) -> list[str]:
        return [
            child["id"]
            for child_entity, child in self.working_set.list_dependent_rows(entity, row["id"])
            if not child["is_deleted"]
            and not self.references.list_deleted_parents(child_entity, child)
        ]

    def _save(self, entity: EditableEntity, row: Row, values: Row) -> int:
        version: int = row["version"] + 1
        metadata = {"version": version, "updated_at": self.now, "updated_by": self.user.id}
        self.references.reserve_file_keys(entity, row, values)
        self.working_set.put(entity.model, row["id"], values | metadata)
        return version


def get_writable_payload(change: Change) -> dict[str, Any]:
    return {name: value for name, value in change.payload.items() if name not in IGNORED_FIELDS}


def check_version(change: Change, row: Row) -> None:
    if change.base_version != row["version"]:
        raise ApiError(ErrorCode.VERSION_CONFLICT)


def is_removed(row: Row) -> bool:
    """A delete archives a project and flags any other record."""
    return bool(row["is_deleted"] or row.get("archived_at"))
