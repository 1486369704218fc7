"""Bulk reads and writes of rows as dictionaries. A write sends its rows as one JSON document."""

from collections.abc import Collection, Iterable
from functools import cache, lru_cache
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

# Bounds the statements whose columns depend on a request.
STATEMENT_CACHE_SIZE = 256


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


@lru_cache(STATEMENT_CACHE_SIZE)
def build_bulk_select(table: Table, column_names: tuple[str, ...]) -> Select[Any]:
    return select(*(select_json_value(table.c[name]) for name in column_names))


def read_rows(
    model: type[Base], *conditions: ColumnElement[bool], column_names: Iterable[str] | None = None
) -> list[Row]:
    """Reads every column unless `column_names` is given."""
    table = model.__table__
    names = tuple(sorted(column_names or table.columns.keys()))
    result = db.session.connection().execute(build_bulk_select(table, names).where(*conditions))
    return [dict(zip(names, values, strict=True)) for values in result.all()]


def build_row_source(table: Table) -> TableValuedAlias:
    """Takes the parameter `rows_json`. A column that a row lacks comes from `shared_json`."""
    shared_values, rows = (
        cast(bindparam(name, type_=Text), JSON) for name in ("shared_json", "rows_json")
    )
    shared_row = func.json_populate_record(literal_column(f"NULL::{table.name}"), shared_values)
    return func.json_populate_recordset(shared_row, rows).table_valued(*table.columns.keys())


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


@lru_cache(STATEMENT_CACHE_SIZE)
def build_bulk_update(table: Table, column_names: tuple[str, ...]) -> Update:
    source = build_row_source(table)
    values = {name: source.c[name] for name in column_names}
    return update(table).where(table.c.id == source.c.id).values(values)


def execute_with_rows(statement: Insert | Update, rows: list[Row], column_names: list[str]) -> int:
    """Returns the number of rows written.

    A value that all rows share is sent once, because PostgreSQL parses JSON slowly.
    """
    if not rows:
        return 0
    columns = {name: [row[name] for row in rows] for name in column_names}
    shared_values = {
        name: values[0] for name, values in columns.items() if values.count(values[0]) == len(rows)
    }
    varying_names = [name for name in column_names if name not in shared_values]
    varying_rows = [{name: row[name] for name in varying_names} for row in rows]
    parameters = {
        "shared_json": to_json(shared_values).decode(),
        "rows_json": to_json(varying_rows).decode(),
    }
    return db.session.connection().execute(statement, parameters).rowcount


def execute_insert(statement: Insert, rows: list[Row]) -> int:
    """A column that a row lacks becomes null."""
    null_row = dict.fromkeys(statement.table.columns.keys())
    return execute_with_rows(statement, [null_row | row for row in rows], list(null_row))


def insert_rows(model: type[Base], rows: list[Row]) -> None:
    execute_insert(build_bulk_insert(model.__table__), rows)


def upsert_rows(model: type[Base], rows: list[Row]) -> None:
    """Writes the rows of one company, whose counter the transaction has locked."""
    if execute_insert(build_bulk_upsert(model.__table__), rows) != len(rows):
        # Another company created one of these ids meanwhile. A retry refuses only that change.
        raise ApiError(ErrorCode.UNAVAILABLE)


def update_rows(model: type[Base], rows: list[Row], column_names: Iterable[str]) -> None:
    """Writes only the columns in `column_names`, which each row must have."""
    names = tuple(sorted({*column_names} - {"id"}))
    statement = build_bulk_update(model.__table__, names)
    if execute_with_rows(statement, rows, ["id", *names]) != len(rows):
        # A row was removed after it was read. A retry refuses only that change.
        raise ApiError(ErrorCode.UNAVAILABLE)
