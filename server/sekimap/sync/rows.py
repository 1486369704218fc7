"""Bulk reads and writes that move rows as one JSON document instead of as ORM objects."""

from collections.abc import Collection
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, ColumnElement, Table, Text, Uuid, any_, cast, func, literal, select
from sqlalchemy import literal_column as sql
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Base

# Column names mapped to JSON values.
Row = dict[str, Any]


def match_ids(column: Any, ids: Collection[str]) -> ColumnElement[bool]:
    """Binds `ids` as one array parameter, which is faster than an IN list of that length."""
    array_text = "{" + ",".join(ids) + "}"
    condition: ColumnElement[bool] = column == any_(cast(literal(array_text, Text), ARRAY(Uuid)))
    return condition


def read_rows(model: type[Base], *conditions: ColumnElement[bool]) -> list[Row]:
    table = model.__table__
    query = select(func.json_agg(table.table_valued())).select_from(table).where(*conditions)
    return db.session.scalar(query) or []


def build_bulk_insert(table: Table, rows: list[Row]) -> Insert:
    """A column that a row lacks becomes null."""
    document = cast(literal(to_json(rows).decode(), Text), JSON)
    names = table.columns.keys()
    source = func.json_populate_recordset(sql(f"NULL::{table.name}"), document)
    return insert(table).from_select(names, select(source.table_valued(*names)))


def insert_rows(model: type[Base], rows: list[Row]) -> None:
    if rows:
        db.session.execute(build_bulk_insert(model.__table__, rows))


def upsert_rows(model: type[Base], rows: list[Row]) -> None:
    """Writes the rows of one company, whose counter the transaction has locked."""
    if not rows:
        return
    table = model.__table__
    statement = build_bulk_insert(table, rows)
    statement = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={column.name: column for column in statement.excluded if column.name != "id"},
        where=table.c.owner_company_id == statement.excluded.owner_company_id,
    )
    result = db.session.connection().execute(statement.execution_options(preserve_rowcount=True))
    if result.rowcount != len(rows):
        # Another company created one of these ids meanwhile. A retry refuses only that change.
        raise ApiError(ErrorCode.UNAVAILABLE)
