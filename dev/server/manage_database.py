"""Creates or drops the database of DATABASE_URL: `manage_database.py create|drop`."""

import os
import sys

from sqlalchemy import create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

MAINTENANCE_DATABASE = "postgres"


def run_command(command: str, database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    engine = create_engine(url.set(database=MAINTENANCE_DATABASE), isolation_level="AUTOCOMMIT")
    quoted_name = engine.dialect.identifier_preparer.quote(url.database or "")
    with engine.connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        database_exists = connection.scalar(query, {"name": url.database}) is not None
        if command == "create" and not database_exists:
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
        elif command == "drop" and database_exists:
            connection.execute(text(f"DROP DATABASE {quoted_name} WITH (FORCE)"))


def main() -> None:
    command, database_url = sys.argv[1], os.environ["DATABASE_URL"]
    try:
        run_command(command, database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot {command} {make_url(database_url)} (setting DATABASE_URL): {reason}")


if __name__ == "__main__":
    main()
