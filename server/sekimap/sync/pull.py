"""Serves one revision range of a company, across all tables and from one snapshot."""

import json

from sekimap.database import db
from sekimap.limits import PULL_PAGE_ROW_COUNT
from sekimap.models import User
from sekimap.sync.cursors import Cursor, get_latest_cursor, resolve_cursor
from sekimap.sync.entities import ENTITIES
from sekimap.sync.pull_queries import build_page_end_query, build_page_query


def pull_page(user: User, cursor_text: str | None) -> str:
    """Returns a `PullResponse` as JSON text. No transaction may be open."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    latest_cursor = get_latest_cursor(user.owner_company_id)
    start_revision = resolve_cursor(cursor_text, latest_cursor)
    if start_revision == latest_cursor.revision:
        return render_empty_page(latest_cursor)

    end_revision = find_page_end(user, start_revision, latest_cursor.revision)
    parameters = build_parameters(user, start_revision, end_revision) | {
        "cursor": str(Cursor(latest_cursor.epoch, end_revision)),
        "has_more": end_revision < latest_cursor.revision,
    }
    return db.session.execute(build_page_query(user.is_partner), parameters).scalar_one()


def find_page_end(user: User, start_revision: int, latest_revision: int) -> int:
    """Counts readable rows rather than revisions, most of which may be superseded."""
    if latest_revision - start_revision <= PULL_PAGE_ROW_COUNT:
        return latest_revision
    parameters = build_parameters(user, start_revision, latest_revision)
    return db.session.scalar(build_page_end_query(user.is_partner), parameters) or latest_revision


def build_parameters(user: User, start_revision: int, end_revision: int) -> dict[str, object]:
    return {
        "company_id": user.company_id,
        "owner_company_id": user.owner_company_id,
        "start_revision": start_revision,
        "end_revision": end_revision,
    }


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
