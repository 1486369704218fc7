"""Configuration, commands, logs and the behaviour during a database outage."""

import secrets

import pytest
from click.testing import Result
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import make_url

from sekimap.app import create_app
from sekimap.config import REQUIRED_SETTINGS, ConfigurationError, load_config
from sekimap.database import verify_connection
from sekimap.sync import routes
from tests.support.databases import execute_maintenance_statement
from tests.support.devices import Device
from tests.support.payloads import build_create


def run_create_company(app: Flask, email: str, password: str) -> Result:
    arguments = ["create-company", "--name", "調査会社", "--admin-name", "管理者", "--email", email]
    return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")


def close_connections(database_name: str | None) -> None:
    execute_maintenance_statement(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        f" WHERE datname = '{database_name}'"
    )


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(environment: dict[str, str], name: str) -> None:
    with pytest.raises(ConfigurationError, match=name):
        load_config(environment | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [("JWT_SECRET_KEY", "short"), ("DATABASE_URL", "sqlite://"), ("DATABASE_URL", "sekimap")],
)
def test_unusable_setting_is_named(environment: dict[str, str], name: str, value: str) -> None:
    with pytest.raises(ConfigurationError, match=name):
        load_config(environment | {name: value})


def test_unreachable_database_is_named_without_its_password(environment: dict[str, str]) -> None:
    password = secrets.token_hex()
    url = make_url(environment["DATABASE_URL"]).set(
        database="sekimap_absent", username="sekimap_absent", password=password
    )
    database_url = url.render_as_string(hide_password=False)
    app = create_app(load_config(environment | {"DATABASE_URL": database_url}))

    with pytest.raises(ConfigurationError, match="sekimap_absent; check DATABASE_URL") as failure:
        verify_connection(app)

    assert password not in str(failure.value)


def test_create_company_makes_an_admin_who_can_sign_in(app: Flask) -> None:
    email, password = f"{secrets.token_hex(6)}@Sekimap.example", secrets.token_urlsafe()

    run_create_company(app, email, password)

    users = Device(app, email, password).pull().records["user"].values()
    assert [(user["role"], user["displayName"]) for user in users] == [("admin", "管理者")]


def test_create_company_refuses_a_used_address(app: Flask, admin: Device) -> None:
    result = run_create_company(app, admin.email.upper(), secrets.token_urlsafe())

    assert (result.exit_code, "exists" in result.output) == (1, True)


def test_create_company_refuses_an_address_with_a_display_name(app: Flask) -> None:
    result = run_create_company(app, "admin<admin@sekimap.example>", secrets.token_urlsafe())

    assert (result.exit_code, "email:" in result.output) == (1, True)


def test_create_company_refuses_a_short_password(app: Flask) -> None:
    result = run_create_company(app, "admin@sekimap.example", secrets.token_hex(2))

    assert (result.exit_code, "at least 10 characters" in result.output) == (1, True)


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/absent", "not_found"), ("/auth/login", "method_not_allowed")]
)
def test_routing_errors_are_json(client: FlaskClient, path: str, expected_code: str) -> None:
    assert client.get(path).get_json()["error"]["code"] == expected_code


@pytest.mark.parametrize(
    "body", [b"{", b"[" * 100_000, b"\xff\xfe\xff"], ids=["cut", "deep", "binary"]
)
def test_unparsable_body_is_invalid(admin: Device, body: bytes) -> None:
    response = admin.request("POST", "/sync/push", data=body, content_type="application/json")

    assert response.status_code == 422


def test_log_line_carries_the_request_id(
    client: FlaskClient, caplog: pytest.LogCaptureFixture
) -> None:
    response = client.get("/health")

    assert [record.request_id for record in caplog.records] == [response.headers["X-Request-Id"]]


def test_unexpected_error_reveals_no_request_data(
    admin: Device, caplog: pytest.LogCaptureFixture, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_with_request(_user: object, request: object) -> None:
        raise RuntimeError(request)

    monkeypatch.setattr(routes, "push_changes", raise_with_request)
    client_name = secrets.token_hex()
    body = {"changes": [build_create("client", name=client_name)]}

    response = admin.request("POST", "/sync/push", json=body)

    assert (response.status_code, "RuntimeError" in caplog.text) == (500, True)
    assert client_name not in caplog.text + response.text


def test_server_reconnects_after_losing_its_connections(
    environment: dict[str, str], admin: Device
) -> None:
    close_connections(make_url(environment["DATABASE_URL"]).database)

    assert admin.request("GET", "/sync/pull").status_code == 200


def test_database_outage_is_unavailable(environment: dict[str, str], admin: Device) -> None:
    database_name = make_url(environment["DATABASE_URL"]).database
    execute_maintenance_statement(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    try:
        close_connections(database_name)
        responses = [admin.request("GET", path) for path in ("/health", "/sync/pull")]
    finally:
        execute_maintenance_statement(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")

    assert [response.status_code for response in responses] == [503, 503]
