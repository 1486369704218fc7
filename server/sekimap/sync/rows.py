"""Bulk reads and writes of rows as dictionaries. A write sends its rows as one JSON document."""

from collections.abc import Collection
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Column,
    ColumnElement,
    Date,
    DateTime,
    Select,
    Table,
    TableValuedAlias,
    Text,
    Update,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Base

# Column names mapped to JSON values.
Row = dict[str, Any]


def match_ids(column: Any, ids: Collection[str]) -> ColumnElement[bool]:
    """Binds `ids` as one array parameter, which is faster than an IN list of that length.

    The subquery hides the array's length from the planner, which would otherwise prefer a scan of
    every company's rows to 1,000 index lookups.
    """
    array_text = "{" + ",".join(ids) + "}"
    id_array = select(cast(literal(array_text, Text), ARRAY(Uuid))).scalar_subquery()
    condition: ColumnElement[bool] = column == any_(cast(id_array, ARRAY(Uuid)))
    return condition


def select_json_value(column: Column[Any]) -> ColumnElement[Any]:
    """Makes the driver return the value that the column has in a JSON document."""
    if isinstance(column.type, Uuid):
        return cast(column, Text)
    if isinstance(column.type, ARRAY):
        return cast(column, ARRAY(Text))
    if isinstance(column.type, Date | DateTime):
        return func.to_json(column).op("#>>", return_type=Text)(literal_column("'{}'"))
    return column


@cache
def build_bulk_select(table: Table) -> Select[Any]:
    return select(*map(select_json_value, table.columns))


def read_rows(model: type[Base], *conditions: ColumnElement[bool]) -> list[Row]:
    table = model.__table__
    names = table.columns.keys()
    result = db.session.connection().execute(build_bulk_select(table).where(*conditions))
    return [dict(zip(names, values, strict=True)) for values in result]


def build_row_source(table: Table) -> TableValuedAlias:
    """Takes the parameter `rows_json`. A column that a row lacks becomes null."""
    document = cast(bindparam("rows_json", type_=Text), JSON)
    source = func.json_populate_recordset(literal_column(f"NULL::{table.name}"), document)
    return source.table_valued(*table.columns.keys())


@cache
def build_bulk_insert(table: Table) -> Insert:
    return insert(table).from_select(table.columns.keys(), select(build_row_source(table)))


@cache
def build_bulk_upsert(table: Table) -> Insert:
    statement = build_bulk_insert(table)
    return statement.on_conflict_do_update(
        index_elements=["id"],
        set_={column.name: column for column in statement.excluded if column.name != "id"},
        where=table.c.owner_company_id == statement.excluded.owner_company_id,
    ).execution_options(preserve_rowcount=True)


def build_bulk_update(table: Table, column_names: list[str]) -> Update:
    source = build_row_source(table)
    values = {name: source.c[name] for name in column_names}
    return update(table).where(table.c.id == source.c.id).values(values)


def execute_with_rows(statement: Insert | Update, rows: list[Row]) -> int:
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


def update_rows(model: type[Base], changes: list[tuple[Row, Row]]) -> None:
    """Replaces each stored row with its successor. Sends only the columns that differ in a pair."""
    if not changes:
        return
    column_names = sorted(
        {
            name
            for stored_row, row in changes
            for name, stored_value in stored_row.items()
            if row.get(name) != stored_value
        }
    )
    sent_names = ["id", *column_names]
    rows = [{name: row.get(name) for name in sent_names} for _, row in changes]
    if execute_with_rows(build_bulk_update(model.__table__, column_names), rows) != len(rows):
        # A row was removed after it was read. A retry refuses only that change.
        raise ApiError(ErrorCode.UNAVAILABLE)
