"""The server's dev entry: the production app, migrated, and open to the browser preview."""

import logging
import os

import provisioning
from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from sqlalchemy import func, select

from sekimap.app import create_app
from sekimap.config import load_config
from sekimap.database import db, verify_connection

LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"
MIGRATION_LOCK_KEY = 1


def migrate_database(app: Flask) -> None:
    with app.app_context():
        # Each gunicorn worker runs this function. The lock ends with the context's transaction.
        db.session.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        upgrade()


def create_development_app() -> Flask:
    app = create_app(load_config(os.environ))
    app.config["PROVISIONING_TOKEN"] = os.environ["PROVISIONING_TOKEN"]
    app.register_blueprint(provisioning.blueprint)
    CORS(app, origins=LOOPBACK_ORIGIN_PATTERN, max_age=600)
    # The app logs each request itself.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    verify_connection(app)
    migrate_database(app)
    return app
