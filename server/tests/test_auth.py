from datetime import timedelta

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import update

from sekimap.database import db
from sekimap.models import User
from tests.support.companies import SurveyProject
from tests.support.devices import Device, build_bearer_header


def update_user(device: Device, **values: object) -> None:
    with device.app.app_context():
        db.session.execute(update(User).where(User.id == device.user_id).values(values))
        db.session.commit()


def request_refresh(client: FlaskClient, token: str) -> int:
    return client.post("/auth/refresh", headers=build_bearer_header(token)).status_code


def test_login_ignores_the_case_of_the_address(client: FlaskClient, admin: Device) -> None:
    credentials = {"email": f" {admin.email.upper()} ", "password": admin.password}

    response = client.post("/auth/login", json=credentials)

    assert response.get_json()["user"]["id"] == admin.user_id


def test_wrong_password_and_unknown_address_get_the_same_answer(
    client: FlaskClient, admin: Device
) -> None:
    wrong_password = client.post("/auth/login", json={"email": admin.email, "password": "x"})
    unknown_address = client.post("/auth/login", json={"email": "a@b.example", "password": "x"})

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.get_json() == unknown_address.get_json()


def test_removed_user_cannot_log_in(client: FlaskClient, admin: Device) -> None:
    update_user(admin, is_active=False)

    response = client.post("/auth/login", json={"email": admin.email, "password": admin.password})

    assert response.status_code == 401


def test_request_without_a_token_is_refused_before_its_body_is_validated(
    client: FlaskClient,
) -> None:
    response = client.post("/sync/push", json={})

    assert (response.status_code, response.get_json()["error"]["code"]) == (401, "unauthenticated")


def test_refresh_token_is_not_an_access_token(client: FlaskClient, admin: Device) -> None:
    response = client.get("/sync/pull", headers=build_bearer_header(admin.refresh_token))

    assert response.status_code == 401


def test_access_token_is_not_a_refresh_token(client: FlaskClient, admin: Device) -> None:
    assert request_refresh(client, admin.access_token) == 401


def test_expired_token_has_its_own_code(
    app: Flask, admin: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(seconds=-1))

    response = Device(app, admin.email, admin.password).request("GET", "/sync/pull")

    assert (response.status_code, response.get_json()["error"]["code"]) == (401, "token_expired")


def test_lost_refresh_response_does_not_end_the_session(client: FlaskClient, admin: Device) -> None:
    request_refresh(client, admin.refresh_token)

    assert request_refresh(client, admin.refresh_token) == 200


def test_logout_ends_the_earlier_tokens_of_the_session(client: FlaskClient, admin: Device) -> None:
    tokens = client.post("/auth/refresh", headers=build_bearer_header(admin.refresh_token))

    client.post("/auth/logout", headers=build_bearer_header(tokens.get_json()["refreshToken"]))

    assert request_refresh(client, admin.refresh_token) == 401


def test_logout_keeps_the_other_sessions(app: Flask, admin: Device) -> None:
    second_device = Device(app, admin.email, admin.password)

    admin.request("POST", "/auth/logout")

    assert admin.request("GET", "/sync/pull").status_code == 401
    assert second_device.request("GET", "/sync/pull").status_code == 200


@pytest.mark.parametrize("values", [{"is_active": False}, {"session_generation": 1}])
def test_user_row_ends_sessions_at_once(
    client: FlaskClient, admin: Device, values: dict[str, object]
) -> None:
    update_user(admin, **values)

    assert admin.request("GET", "/sync/pull").status_code == 401
    assert request_refresh(client, admin.refresh_token) == 401


def test_demotion_applies_to_an_existing_token(admin: Device, project: SurveyProject) -> None:
    update_user(admin, role="surveyor")

    assert admin.delete("project", project.id)["status"] == "forbidden"
