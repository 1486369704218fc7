"""Selects records in their wire format, limited to what a user may read."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Select, and_, case, false, func, null, or_, select

from sekimap.models import Client, Company, Project, ProjectRecord, ReportFile, User
from sekimap.sync.access import Condition, Reader, select_readable_projects
from sekimap.sync.entities import EditableEntity, Entity

INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

# SQL expressions by model and field name.
Expressions = dict[tuple[type, str], Any]

COMPUTED_FIELDS: Expressions = {
    (Company, "parent_company_id"): case((Company.type == "partner", Company.owner_company_id)),
    (Client, "company_id"): Client.owner_company_id,
    (Project, "company_id"): Project.owner_company_id,
    (Project, "status"): case((Project.archived_at.is_(None), Project.status), else_="archived"),
    (ReportFile, "uploaded_by"): ReportFile.created_by,
}


def build_redacted_fields(partner: Reader) -> Expressions:
    return {
        (User, "email"): null(),
        (Client, "contact_name"): null(),
        (Client, "phone"): null(),
        (Client, "address"): null(),
        (Project, "partner_company_ids"): func.json_build_array(partner.company_id),
    }


def build_read_condition(entity: Entity, reader: Reader) -> Condition:
    conditions = [entity.model.owner_company_id == reader.owner_company_id]
    if reader.is_partner:
        conditions.append(entity.access_rule.build_partner_condition(reader))
        if issubclass(entity.model, ProjectRecord):
            conditions.append(entity.model.project_id.in_(select_readable_projects(reader)))
    return and_(*conditions)


def build_deleted_condition(entity: Entity) -> Condition:
    """Matches the records that are deleted, or hidden by a deleted parent."""
    if not isinstance(entity, EditableEntity):
        return false()
    table = entity.model.__table__
    conditions: list[Condition] = [table.c.is_deleted]
    for reference in entity.parent_references:
        parent = reference.target.__table__
        conditions.append(
            select(parent.c.is_deleted)
            .where(parent.c.id == table.c[reference.column_name])
            .scalar_subquery()
        )
    return or_(*conditions)


def select_records(entity: Entity, reader: Reader) -> Select[Any]:
    """Selects one camelCase column per field of the record schema, deleted records included."""
    expressions = COMPUTED_FIELDS | (build_redacted_fields(reader) if reader.is_partner else {})
    table = entity.model.__table__
    columns: list[ColumnElement[Any]] = []
    for name in entity.record_schema.model_fields:
        column = expressions.get((entity.model, name))
        if column is None:
            column = table.c[name]
        if isinstance(column.type, DateTime):
            column = func.to_char(func.timezone("UTC", column), INSTANT_FORMAT)
        columns.append(column.label(to_camel(name)))
    return select(*columns).where(build_read_condition(entity, reader))
