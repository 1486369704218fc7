import secrets
from collections.abc import Iterator
from pathlib import Path

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from sqlalchemy import CheckConstraint, inspect, text
from werkzeug.security import generate_password_hash

from sekimap.app import create_app
from sekimap.config import load_config
from sekimap.database import db
from tests.support.databases import create_temporary_database
from tests.support.devices import Device

INITIAL_DATA_PATH = Path(__file__).parent / "support" / "revision_0001_data.sql"


@pytest.fixture
def unmigrated_app(environment: dict[str, str]) -> Iterator[Flask]:
    with create_temporary_database() as database_url:
        yield create_app(load_config(environment | {"DATABASE_URL": database_url}))


def test_models_equal_the_migrated_schema(app: Flask) -> None:
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_migrations_create_the_check_constraints_of_the_models(app: Flask) -> None:
    """Alembic's comparison ignores check constraints."""
    with app.app_context():
        checks_by_table = inspect(db.engine).get_multi_check_constraints()

    assert {check["name"] for checks in checks_by_table.values() for check in checks} == {
        constraint.name
        for table in db.metadata.tables.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }


def test_data_of_the_first_revision_survives_the_upgrade(unmigrated_app: Flask) -> None:
    password = secrets.token_urlsafe()
    with unmigrated_app.app_context():
        flask_migrate.upgrade(revision="0001")
        statements = text(INITIAL_DATA_PATH.read_text(encoding="utf-8"))
        db.session.execute(statements, {"password_hash": generate_password_hash(password)})
        db.session.commit()

        flask_migrate.upgrade()

    device = Device(unmigrated_app, "admin@sekimap.example", password)
    [part] = device.pull().records["part"].values()
    assert (part["room"], part["judgement"], part["level"]) == ("機械室", "present", 1)
    assert device.update("part", part["id"], 3, notes="再調査")["version"] == 4


def test_downgrade_removes_every_table(unmigrated_app: Flask) -> None:
    with unmigrated_app.app_context():
        flask_migrate.upgrade()

        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
