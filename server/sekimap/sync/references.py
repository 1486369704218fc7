"""Checks that the ids in a record belong to its company and project."""

from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Base, Company, StoredFile
from sekimap.sync.access import Writer
from sekimap.sync.entities import ENTITY_BY_MODEL, GOV_REPORT, EditableEntity, Reference
from sekimap.sync.rows import Row
from sekimap.sync.schemas import Change
from sekimap.sync.working_set import WorkingSet, list_ids, list_valid_ids


class References:
    def __init__(self, user: Writer, working_set: WorkingSet) -> None:
        self.user = user
        self.working_set = working_set
        self.refused_creates: set[tuple[type[Base], str]] = set()

    def check_no_refused_parent(self, entity: EditableEntity, values: Row) -> None:
        if not self.refused_creates:
            return
        for reference in entity.references:
            for target_id in list_ids(values.get(reference.column_name)):
                is_refused = (reference.target, target_id) in self.refused_creates
                if is_refused and self.working_set.get(reference.target, target_id) is None:
                    raise build_reference_error(ErrorCode.PARENT_REFUSED, reference)

    def derive_project_id(self, entity: EditableEntity, change: Change) -> str | None:
        """Finds the project of a create whose payload omits projectId."""
        if entity is GOV_REPORT:
            return change.entity_id
        for reference in entity.parent_references:
            for parent_id in list_ids(change.payload.get(reference.field_name)):
                parent = self.working_set.get(reference.target, parent_id)
                if parent is None or parent["owner_company_id"] != self.user.owner_company_id:
                    raise build_reference_error(ErrorCode.INVALID_REFERENCE, reference)
                return str(parent["project_id"])
        return None

    def check_targets(self, entity: EditableEntity, row: Row, values: Row) -> None:
        """Checks the ids in `values`. The other ids of `row` were checked when they were stored."""
        for reference in entity.references:
            if reference.column_name in values:
                for target_id in list_valid_ids(values[reference.column_name]):
                    if not self._is_valid_target(reference, target_id, row):
                        raise build_reference_error(ErrorCode.INVALID_REFERENCE, reference)

    def list_deleted_parents(self, entity: EditableEntity, row: Row) -> list[dict[str, str]]:
        deleted_parents = []
        for reference in entity.required_references:
            parent = self.working_set.get(reference.target, row[reference.column_name])
            if parent and parent["is_deleted"]:
                parent_entity = ENTITY_BY_MODEL[reference.target]
                deleted_parents.append({"entity": parent_entity.name, "id": parent["id"]})
        return deleted_parents

    def reserve_file_keys(self, entity: EditableEntity, row: Row, values: Row) -> None:
        for reference in entity.file_references:
            file_key = values.get(reference.column_name)
            if file_key and self.working_set.get(StoredFile, file_key) is None:
                self.working_set.put(
                    StoredFile,
                    file_key,
                    {
                        "id": file_key,
                        "owner_company_id": row["owner_company_id"],
                        "project_id": row["project_id"],
                        "created_by": self.user.id,
                    },
                )

    def _is_valid_target(self, reference: Reference, target_id: str, row: Row) -> bool:
        target = self.working_set.get(reference.target, target_id)
        if target is None:
            # A record may name a file that is not uploaded yet.
            return reference.target is StoredFile
        if reference.target is Company and target["type"] != "partner":
            return False
        is_same_project = "project_id" not in target or target["project_id"] == row["project_id"]
        return bool(is_same_project and target["owner_company_id"] == self.user.owner_company_id)


def build_reference_error(code: ErrorCode, reference: Reference) -> ApiError:
    return ApiError(code, {reference.field_name: code.message})
