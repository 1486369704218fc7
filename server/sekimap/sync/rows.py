"""Bulk reads and writes that move rows as one JSON document instead of as ORM objects."""

from collections.abc import Collection
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Table,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    select,
)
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


@cache
def build_bulk_insert(table: Table) -> Insert:
    """Takes the parameter `rows_json`. A column that a row lacks becomes null."""
    document = cast(bindparam("rows_json", type_=Text), JSON)
    names = table.columns.keys()
    source = func.json_populate_recordset(literal_column(f"NULL::{table.name}"), document)
    return insert(table).from_select(names, select(source.table_valued(*names)))


@cache
def build_bulk_upsert(table: Table) -> Insert:
    statement = build_bulk_insert(table)
    return statement.on_conflict_do_update(
        index_elements=["id"],
        set_={column.name: column for column in statement.excluded if column.name != "id"},
        where=table.c.owner_company_id == statement.excluded.owner_company_id,
    ).execution_options(preserve_rowcount=True)


def execute_with_rows(statement: Insert, rows: list[Row]) -> int:
    """Returns the number of rows written."""
    if not rows:
        return 0
    parameters = {"rows_json": to_json(rows).decode()}
    return db.session.connection().execute(statement, parameters).rowcount


def insert_rows(model: type[Base], rows: list[Row]) -> None:
    execute_with_rows(build_bulk_insert(model.__table__), rows)


def upsert_rows(model: type[Base], rows: list[Row]) -> None:
    """Writes the rows of one company, whose counter the transaction has locked."""
    if execute_with_rows(build_bulk_upsert(model.__table__), rows) != len(rows):
        # Another company created one of these ids meanwhile. A retry refuses only that change.
        raise ApiError(ErrorCode.UNAVAILABLE)
