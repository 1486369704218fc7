"""Stores the result of each change and renders results with their current records."""

from typing import Any

from sqlalchemy import func, select

from sekimap.database import db
from sekimap.enums import ChangeStatus
from sekimap.errors import ApiError
from sekimap.models import AppliedChange, User
from sekimap.sync.entities import ENTITY_BY_NAME
from sekimap.sync.projection import build_deleted_condition, select_records
from sekimap.sync.rows import Row, insert_rows, match_ids, read_rows
from sekimap.sync.schemas import Change

STATUS_BY_HTTP_STATUS: dict[int, ChangeStatus] = {403: "forbidden", 409: "conflict", 422: "invalid"}

# Records with their deletion state, by entity name and id.
CurrentRecords = dict[tuple[str, str], tuple[dict[str, Any], bool]]


def build_refusal(error: ApiError, stored_row: Row | None = None) -> Row:
    """Returns the columns of `AppliedChange` for a refused change."""
    status = STATUS_BY_HTTP_STATUS[error.code.status]
    return {
        "status": status,
        "version": stored_row["version"] if stored_row and status == "conflict" else None,
        "error": error.to_json(),
        "includes_record": True,
    }


def load_results(user_id: str, changes: list[Change]) -> dict[str, Row]:
    change_ids = [change.id for change in changes]
    rows = read_rows(
        AppliedChange,
        AppliedChange.user_id == user_id,
        match_ids(AppliedChange.change_id, change_ids),
    )
    return {row["change_id"]: row for row in rows}


def store_results(user_id: str, results: dict[str, Row]) -> None:
    rows = [
        result | {"user_id": user_id, "change_id": change_id}
        for change_id, result in results.items()
    ]
    insert_rows(AppliedChange, rows)


def load_current_records(user: User, changes: list[Change]) -> CurrentRecords:
    """Returns the records of `changes` that exist and that `user` may read."""
    current_records: CurrentRecords = {}
    for name in {change.entity for change in changes}:
        entity = ENTITY_BY_NAME[name]
        ids = [change.entity_id for change in changes if change.entity == name]
        rows = (
            select_records(entity, user)
            .add_columns(build_deleted_condition(entity).label("isDeleted"))
            .where(match_ids(entity.model.id, ids))
            .subquery()
        )
        for record in db.session.scalars(
            select(func.row_to_json(rows.table_valued())).select_from(rows)
        ):
            is_deleted = record.pop("isDeleted")
            current_records[name, record["id"]] = record, is_deleted
    return current_records


def render_result(change_id: str, result: Row) -> dict[str, Any]:
    """Returns a `ChangeResult` without its record."""
    rendered_result = {"id": change_id, "status": result["status"]}
    for key in ("version", "error"):
        if result.get(key) is not None:
            rendered_result[key] = result[key]
    return rendered_result


def render_result_with_record(
    change: Change, result: Row, current_records: CurrentRecords
) -> dict[str, Any]:
    rendered_result = render_result(change.id, result)
    current_record = current_records.get((change.entity, change.entity_id))
    if result["includes_record"] and current_record:
        rendered_result["record"], is_deleted = current_record
        if is_deleted:
            rendered_result["isDeleted"] = True
    return rendered_result
