"""The SQLAlchemy and Alembic extensions."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.exc import OperationalError

from sekimap.config import ConfigurationError
from sekimap.models import Base

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask) -> None:
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def verify_connection(app: Flask) -> None:
    """Ends the process when PostgreSQL is unreachable."""
    with app.app_context():
        try:
            db.engine.connect().close()
        except OperationalError:
            address = db.engine.url.set(drivername="postgresql", query={})
            raise ConfigurationError(
                f"Cannot connect to PostgreSQL at {address}; check DATABASE_URL"
            ) from None
        # gunicorn may fork after this call, and processes must not share a connection.
        db.engine.dispose()
