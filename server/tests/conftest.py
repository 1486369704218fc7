"""One migrated database serves the run. Tests are isolated by having companies of their own."""

from collections.abc import Iterator

import flask_migrate
import pytest
from flask import Flask
from flask.testing import FlaskClient

from sekimap.app import create_app
from sekimap.config import load_config
from sekimap.database import db
from sekimap.rate_limits import init_rate_limits
from sekimap.tasks import get_celery
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.databases import build_environment, create_temporary_database
from tests.support.devices import Device


@pytest.fixture(scope="session")
def environment(tmp_path_factory: pytest.TempPathFactory) -> Iterator[dict[str, str]]:
    with create_temporary_database() as database_url:
        yield build_environment(database_url, tmp_path_factory.mktemp("storage"))


@pytest.fixture(scope="session")
def app(environment: dict[str, str]) -> Iterator[Flask]:
    """Needs no Redis or mail server. The tests of those start their own."""
    overrides = {"SOCKETIO_MESSAGE_QUEUE": None, "MAIL_SUPPRESS_SEND": True}
    app = create_app(load_config(environment) | overrides)
    get_celery(app).conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(autouse=True)
def reset_rate_limits(app: Flask) -> None:
    init_rate_limits(app)


@pytest.fixture
def client(app: Flask) -> FlaskClient:
    return app.test_client()


@pytest.fixture
def company(app: Flask) -> OwnerCompany:
    return OwnerCompany(app)


@pytest.fixture
def other_company(app: Flask) -> OwnerCompany:
    return OwnerCompany(app)


@pytest.fixture
def admin(company: OwnerCompany) -> Device:
    return company.admin


@pytest.fixture
def surveyor(company: OwnerCompany) -> Device:
    return company.surveyor


@pytest.fixture
def partner(company: OwnerCompany) -> Device:
    return company.partner


@pytest.fixture
def project(company: OwnerCompany) -> SurveyProject:
    return company.create_project()


@pytest.fixture
def shared_project(company: OwnerCompany, partner: Device) -> SurveyProject:
    """A project to which `partner` is assigned."""
    return company.create_project(partner)
