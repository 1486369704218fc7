"""Creates throwaway databases, and apps that use them."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import NullPool, create_engine, text

from sekimap.config import parse_database_url

MAINTENANCE_URL = parse_database_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres"))


def execute_maintenance_statement(statement: str) -> None:
    engine = create_engine(MAINTENANCE_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(statement))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    name = f"sekimap_test_{secrets.token_hex(6)}"
    execute_maintenance_statement(f"CREATE DATABASE {name}")
    try:
        yield MAINTENANCE_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        execute_maintenance_statement(f"DROP DATABASE {name} WITH (FORCE)")


def build_environment(database_url: str, storage_directory: Path) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET_KEY": secrets.token_hex(32),
        "STORAGE_DIRECTORY": str(storage_directory),
        "PUBLIC_URL": "https://sekimap.example",
        "REDIS_URL": "memory://",
        "MAIL_SERVER": "localhost",
        "MAIL_DEFAULT_SENDER": "Sekimap <no-reply@sekimap.example>",
    }
