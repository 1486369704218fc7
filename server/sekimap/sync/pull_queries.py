"""The queries of a pull. Building them costs more than running them, so each is built once.

They take the parameters `company_id`, `owner_company_id`, `start_revision` (exclusive) and
`end_revision` (inclusive).
"""

from functools import cache
from itertools import chain
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)

from sekimap.limits import PULL_PAGE_ROW_COUNT
from sekimap.models import ProjectPurge
from sekimap.sync.access import Condition, Reader, ReaderParameters, select_readable_projects
from sekimap.sync.entities import EDITABLE_ENTITIES, ENTITIES
from sekimap.sync.projection import build_deleted_condition, build_read_condition, select_records


@cache
def build_page_end_query(is_partner: bool) -> Select[int]:
    """Selects the revision of a full page's last row, or nothing when fewer rows remain."""
    reader = build_reader(is_partner)
    revisions = union_all(
        *(
            select(entity.model.revision)
            .where(build_read_condition(entity, reader), match_revisions(entity.model.revision))
            .order_by(entity.model.revision)
            .limit(PULL_PAGE_ROW_COUNT)
            for entity in ENTITIES
        )
    ).subquery()
    revision = revisions.c.revision
    return select(revision).order_by(revision).offset(PULL_PAGE_ROW_COUNT - 1).limit(1)


@cache
def build_page_query(is_partner: bool) -> Select[str]:
    """Selects a whole `PullResponse` as text. It also takes `cursor` and `has_more`."""
    reader = build_reader(is_partner)
    page = build_object(
        cursor=bindparam("cursor"),
        hasMore=bindparam("has_more"),
        records=build_records(reader),
        deletedRecords=build_deleted_records(reader),
        purgedProjectIds=build_purged_project_ids(reader),
    )
    return select(cast(page, Text))


def build_reader(is_partner: bool) -> ReaderParameters:
    return ReaderParameters(
        is_partner,
        company_id=bindparam("company_id", type_=Uuid(as_uuid=False)),
        owner_company_id=bindparam("owner_company_id", type_=Uuid(as_uuid=False)),
    )


def build_records(reader: Reader) -> ColumnElement[Any]:
    arrays = {
        entity.name: aggregate_rows(
            select_records(entity, reader).where(
                match_revisions(entity.model.revision), ~build_deleted_condition(entity)
            )
        )
        for entity in ENTITIES
    }
    return build_object(**arrays)


def build_deleted_records(reader: Reader) -> ColumnElement[Any]:
    tombstones = union_all(
        *(
            select(literal(entity.name).label("entity"), entity.model.id).where(
                build_read_condition(entity, reader),
                match_revisions(entity.model.revision),
                build_deleted_condition(entity),
            )
            for entity in EDITABLE_ENTITIES
        )
    )
    return aggregate_rows(select(tombstones.subquery()))


def build_purged_project_ids(reader: Reader) -> ColumnElement[Any]:
    return (
        select(aggregate_values(ProjectPurge.project_id))
        .where(
            ProjectPurge.company_id == reader.company_id,
            match_revisions(ProjectPurge.revision),
            # A project that is readable again arrives as a backfill instead.
            ProjectPurge.project_id.not_in(select_readable_projects(reader)),
        )
        .scalar_subquery()
    )


def match_revisions(column: Any) -> Condition:
    return and_(column > bindparam("start_revision"), column <= bindparam("end_revision"))


def build_object(**values: object) -> ColumnElement[Any]:
    return func.json_build_object(*chain.from_iterable(values.items()))


def aggregate_values(expression: Any) -> ColumnElement[Any]:
    return func.coalesce(func.json_agg(expression), func.json_build_array())


def aggregate_rows(query: Select[Any]) -> ColumnElement[Any]:
    rows = query.subquery()
    return select(aggregate_values(rows.table_valued())).select_from(rows).scalar_subquery()
