"""Serves one revision range of a company, across all tables and from one snapshot."""

import json
from itertools import chain
from typing import Any

from sqlalchemy import ColumnElement, Select, Text, cast, func, literal, select, union_all

from sekimap.database import db
from sekimap.limits import PULL_PAGE_ROW_COUNT
from sekimap.models import ProjectPurge, User
from sekimap.sync.access import Condition, select_readable_projects
from sekimap.sync.cursors import Cursor, get_latest_cursor, resolve_cursor
from sekimap.sync.entities import EDITABLE_ENTITIES, ENTITIES
from sekimap.sync.projection import build_deleted_condition, build_read_condition, select_records


def pull_page(user: User, cursor_text: str | None) -> str:
    """Returns a `PullResponse` as JSON text. No transaction may be open."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    latest_cursor = get_latest_cursor(user.owner_company_id)
    start_revision = resolve_cursor(cursor_text, latest_cursor)
    if start_revision == latest_cursor.revision:
        return render_empty_page(latest_cursor)

    end_revision = find_page_end(user, start_revision, latest_cursor.revision)
    revisions = range(start_revision + 1, end_revision + 1)
    page = build_object(
        cursor=str(Cursor(latest_cursor.epoch, end_revision)),
        hasMore=end_revision < latest_cursor.revision,
        records=build_records(user, revisions),
        deletedRecords=build_deleted_records(user, revisions),
        purgedProjectIds=build_purged_project_ids(user, revisions),
    )
    return db.session.execute(select(cast(page, Text))).scalar_one()


def render_empty_page(cursor: Cursor) -> str:
    return json.dumps(
        {
            "cursor": str(cursor),
            "hasMore": False,
            "records": {entity.name: [] for entity in ENTITIES},
            "deletedRecords": [],
            "purgedProjectIds": [],
        }
    )


def find_page_end(user: User, start_revision: int, latest_revision: int) -> int:
    """Counts readable rows rather than revisions, most of which may be superseded."""
    if latest_revision - start_revision <= PULL_PAGE_ROW_COUNT:
        return latest_revision
    revisions = union_all(
        *(
            select(entity.model.revision)
            .where(build_read_condition(entity, user), entity.model.revision > start_revision)
            .order_by(entity.model.revision)
            .limit(PULL_PAGE_ROW_COUNT)
            for entity in ENTITIES
        )
    ).subquery()
    end_revision = db.session.scalar(
        select(revisions).order_by(revisions.c.revision).offset(PULL_PAGE_ROW_COUNT - 1).limit(1)
    )
    return end_revision or latest_revision


def build_records(user: User, revisions: range) -> ColumnElement[Any]:
    arrays = {
        entity.name: aggregate_rows(
            select_records(entity, user).where(
                match_revisions(entity.model.revision, revisions), ~build_deleted_condition(entity)
            )
        )
        for entity in ENTITIES
    }
    return build_object(**arrays)


def build_deleted_records(user: User, revisions: range) -> ColumnElement[Any]:
    tombstones = union_all(
        *(
            select(literal(entity.name).label("entity"), entity.model.id).where(
                build_read_condition(entity, user),
                match_revisions(entity.model.revision, revisions),
                build_deleted_condition(entity),
            )
            for entity in EDITABLE_ENTITIES
        )
    )
    return aggregate_rows(select(tombstones.subquery()))


def build_purged_project_ids(user: User, revisions: range) -> ColumnElement[Any]:
    return (
        select(aggregate_values(ProjectPurge.project_id))
        .where(
            ProjectPurge.company_id == user.company_id,
            match_revisions(ProjectPurge.revision, revisions),
            # A project that is readable again arrives as a backfill instead.
            ProjectPurge.project_id.not_in(select_readable_projects(user)),
        )
        .scalar_subquery()
    )


def match_revisions(column: Any, revisions: range) -> Condition:
    condition: Condition = column.between(revisions[0], revisions[-1])
    return condition


def build_object(**values: object) -> ColumnElement[Any]:
    return func.json_build_object(*chain.from_iterable(values.items()))


def aggregate_values(expression: Any) -> ColumnElement[Any]:
    return func.coalesce(func.json_agg(expression), func.json_build_array())


def aggregate_rows(query: Select[Any]) -> ColumnElement[Any]:
    rows = query.subquery()
    return select(aggregate_values(rows.table_valued())).select_from(rows).scalar_subquery()
