from collections.abc import Callable, Iterator

import pytest
from flask import Flask
from flask_mail import Message

from sekimap.app import create_app
from sekimap.config import load_config
from sekimap.database import db
from tests.support.services import HOST, RedisServer, SmtpServer

AppFactory = Callable[..., Flask]


@pytest.fixture
def outbox(app: Flask) -> Iterator[list[Message]]:
    with app.extensions["mail"].record_messages() as messages:
        yield messages


@pytest.fixture
def redis_server() -> Iterator[RedisServer]:
    server = RedisServer()
    yield server
    server.stop()


@pytest.fixture
def smtp_server() -> Iterator[SmtpServer]:
    server = SmtpServer()
    yield server
    server.stop()


@pytest.fixture
def production_environment(
    environment: dict[str, str], redis_server: RedisServer, smtp_server: SmtpServer
) -> dict[str, str]:
    return environment | {
        "REDIS_URL": redis_server.url,
        "MAIL_SERVER": HOST,
        "MAIL_PORT": str(smtp_server.port),
        "MAIL_USE_TLS": "false",
    }


@pytest.fixture
def create_instance(production_environment: dict[str, str]) -> Iterator[AppFactory]:
    """Creates further apps on the same database, with a real Redis and mail server."""
    instances: list[Flask] = []

    def create_with_settings(**settings: str) -> Flask:
        instances.append(create_app(load_config(production_environment | settings)))
        return instances[-1]

    yield create_with_settings
    for instance in instances:
        with instance.app_context():
            db.engine.dispose()
