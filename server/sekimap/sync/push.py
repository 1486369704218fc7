"""Applies a batch of changes in one transaction, under the company's lock."""

from typing import Any

from pydantic import TypeAdapter, ValidationError

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode, convert_validation_error
from sekimap.models import User
from sekimap.sync import results as change_results
from sekimap.sync.access import Writer
from sekimap.sync.audience import find_affected_partner_ids
from sekimap.sync.cursors import get_latest_cursor, resolve_cursor
from sekimap.sync.entities import ENTITY_BY_NAME
from sekimap.sync.operations import ChangeApplier
from sekimap.sync.revisions import lock_company_as
from sekimap.sync.rows import Row
from sekimap.sync.schemas import Change, MalformedChange, PushRequest
from sekimap.sync.signals import records_changed
from sekimap.sync.visibility import renew_children, update_partner_access

CHANGE_ADAPTER = TypeAdapter(Change)


def push_changes(user: User, request: PushRequest) -> list[dict[str, Any]]:
    """Commits the acceptable changes, and returns a `ChangeResult` for each change."""
    lock_company_as(user)
    if request.cursor:
        resolve_cursor(request.cursor, get_latest_cursor(user.owner_company_id))

    changes = [change for change in request.changes if isinstance(change, Change)]
    applier = ChangeApplier(Writer.from_user(user), changes)
    results = apply_new_changes(applier, changes)
    applier.working_set.write(user.owner_company_id)
    renew_children(user.owner_company_id, applier.working_set)
    update_partner_access(user.owner_company_id, applier.working_set)

    current_records = change_results.load_current_records(
        user, [change for change in changes if results[change.id]["includes_record"]]
    )
    partner_ids = find_affected_partner_ids(applier.working_set)
    db.session.commit()
    if any(applier.working_set.changed_rows.values()):
        records_changed.send(
            owner_company_id=user.owner_company_id, partner_company_ids=partner_ids
        )
    return [
        change_results.render_result_with_record(change, results[change.id], current_records)
        if isinstance(change, Change)
        else change_results.render_result(change.id, refuse_malformed_change(change))
        for change in request.changes
    ]


def apply_new_changes(applier: ChangeApplier, changes: list[Change]) -> dict[str, Row]:
    """Returns results by change id. A change that was pushed before keeps its first result."""
    results = change_results.load_results(applier.user.id, changes)
    results_to_store: dict[str, Row] = {}
    for change in changes:
        model = ENTITY_BY_NAME[change.entity].model
        if change.id not in results:
            try:
                version, includes_record = applier.apply(change)
                result = {
                    "status": "applied",
                    "version": version,
                    "includes_record": includes_record,
                }
                results_to_store[change.id] = result
            except ApiError as error:
                stored_row = applier.working_set.get(model, change.entity_id)
                result = change_results.build_refusal(error, stored_row)
                # A child waits for its refused parent, so it may be sent again under its id.
                if error.code is not ErrorCode.PARENT_REFUSED:
                    results_to_store[change.id] = result
            results[change.id] = result
        if change.op == "create" and results[change.id]["status"] != "applied":
            applier.references.refused_creates.add((model, change.entity_id))
    change_results.store_results(applier.user.id, results_to_store)
    return results


def refuse_malformed_change(change: MalformedChange) -> Row:
    error = ApiError(ErrorCode.INVALID)
    try:
        CHANGE_ADAPTER.validate_python({"id": change.id, **(change.model_extra or {})})
    except ValidationError as validation_error:
        error = convert_validation_error(validation_error)
    return change_results.build_refusal(error)
