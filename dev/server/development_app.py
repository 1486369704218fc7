"""The server's dev entry: the production app, migrated, and open to the browser preview."""

import logging
import os

import provisioning
from flask import Flask
from flask_cors import CORS
from flask_mail import Message, email_dispatched
from flask_migrate import upgrade
from sqlalchemy import func, select

from sekimap.app import create_app
from sekimap.config import load_config
from sekimap.database import db, verify_connection
from sekimap.garbage_collection import configure_garbage_collection
from sekimap.tasks import get_celery

LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"
MIGRATION_LOCK_KEY = 1
LOCAL_SETTINGS = {
    "REDIS_URL": "memory://",
    "MAIL_SERVER": "localhost",
    "MAIL_DEFAULT_SENDER": "Sekimap <no-reply@sekimap.example>",
}


def print_message(_app: Flask, message: Message) -> None:
    print(f"To: {message.recipients[0]}\nSubject: {message.subject}\n\n{message.body}", flush=True)


def create_app_with_local_services() -> Flask:
    """Runs tasks inline while REDIS_URL is unset, and prints mail while MAIL_SERVER is unset."""
    settings = {name: value for name, value in os.environ.items() if value}
    config = load_config(LOCAL_SETTINGS | settings)
    has_redis = "REDIS_URL" in settings
    if not has_redis:
        config["SOCKETIO_MESSAGE_QUEUE"] = None
    if "MAIL_SERVER" not in settings:
        config["MAIL_SUPPRESS_SEND"] = True
        email_dispatched.connect(print_message)
    app = create_app(config)
    get_celery(app).conf.task_always_eager = not has_redis
    return app


def migrate_database(app: Flask) -> None:
    with app.app_context():
        # Each gunicorn worker runs this function. The lock ends with the context's transaction.
        db.session.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        upgrade()


def create_development_app() -> Flask:
    app = create_app_with_local_services()
    app.config["PROVISIONING_TOKEN"] = os.environ["PROVISIONING_TOKEN"]
    app.register_blueprint(provisioning.blueprint)
    CORS(app, origins=LOOPBACK_ORIGIN_PATTERN, max_age=600, expose_headers=["Date"])
    # The app logs each request itself.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    verify_connection(app)
    migrate_database(app)
    configure_garbage_collection()
    return app
