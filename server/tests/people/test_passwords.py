import secrets

import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_mail import Message
from sqlalchemy import select
from werkzeug.test import TestResponse

from sekimap.database import db
from sekimap.models import PasswordReset
from sekimap.people.delivery import remove_expired_password_resets
from tests.people.support import expire_codes, find_code, generate_email, get_error_code, log_in
from tests.support.devices import Device, build_bearer_header

NEW_PASSWORD = secrets.token_urlsafe()


def request_reset(client: FlaskClient, email: str, language: str = "en") -> TestResponse:
    return client.post("/auth/password-reset", json={"email": email, "language": language})


def confirm_reset(client: FlaskClient, code: str) -> TestResponse:
    return client.post(
        "/auth/password-reset/confirm", json={"code": code, "password": NEW_PASSWORD}
    )


def change_password(device: Device, current_password: str) -> TestResponse:
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return device.request("PUT", "/account/password", json=body)


@pytest.fixture
def code(client: FlaskClient, surveyor: Device, outbox: list[Message]) -> str:
    request_reset(client, surveyor.email.upper())
    return find_code(outbox[0].body)


def test_reset_replaces_the_password(
    app: Flask, client: FlaskClient, surveyor: Device, code: str
) -> None:
    confirm_reset(client, code)

    assert log_in(app, surveyor.email, NEW_PASSWORD).status_code == 200
    assert log_in(app, surveyor.email, surveyor.password).status_code == 401


def test_reset_ends_existing_sessions(client: FlaskClient, surveyor: Device, code: str) -> None:
    confirm_reset(client, code)

    assert surveyor.request("GET", "/sync/pull").status_code == 401


def test_reset_code_works_once(client: FlaskClient, code: str) -> None:
    confirm_reset(client, code)

    assert get_error_code(confirm_reset(client, code)) == "invalid_code"


def test_reset_code_expires(app: Flask, client: FlaskClient, surveyor: Device, code: str) -> None:
    expire_codes(app, PasswordReset, surveyor.email)

    assert get_error_code(confirm_reset(client, code)) == "invalid_code"


def test_reset_code_survives_a_later_request(
    client: FlaskClient, surveyor: Device, code: str
) -> None:
    request_reset(client, surveyor.email)

    assert confirm_reset(client, code).status_code == 200


def test_reset_code_of_a_removed_user_is_refused(
    client: FlaskClient, admin: Device, surveyor: Device, code: str
) -> None:
    admin.request("DELETE", f"/users/{surveyor.user_id}")

    assert get_error_code(confirm_reset(client, code)) == "invalid_code"


def test_unknown_address_gets_the_same_response_and_no_email(
    client: FlaskClient, surveyor: Device, outbox: list[Message]
) -> None:
    responses = [request_reset(client, email) for email in (generate_email(), surveyor.email)]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2
    assert [message.recipients for message in outbox] == [[surveyor.email]]


def test_reset_email_uses_the_requested_language(
    client: FlaskClient, surveyor: Device, outbox: list[Message]
) -> None:
    request_reset(client, surveyor.email, "ja")

    assert outbox[0].subject == "【Sekimap】パスワード再設定のご案内"


@pytest.mark.usefixtures("code")
def test_expired_resets_are_deleted(app: Flask, surveyor: Device) -> None:
    expire_codes(app, PasswordReset, surveyor.email)

    with app.app_context():
        remove_expired_password_resets.run()
        assert surveyor.email not in db.session.scalars(select(PasswordReset.email)).all()


def test_change_replaces_the_password(app: Flask, surveyor: Device) -> None:
    change_password(surveyor, surveyor.password)

    assert log_in(app, surveyor.email, NEW_PASSWORD).status_code == 200


def test_change_leaves_only_the_returned_session(
    app: Flask, client: FlaskClient, surveyor: Device
) -> None:
    other_device = Device(app, surveyor.email, surveyor.password)

    session = change_password(surveyor, surveyor.password).get_json()

    statuses = [
        client.post("/auth/refresh", headers=build_bearer_header(token)).status_code
        for token in (session["refreshToken"], other_device.refresh_token)
    ]
    assert statuses == [200, 401]


def test_change_requires_the_current_password(surveyor: Device) -> None:
    response = change_password(surveyor, secrets.token_urlsafe())

    assert (response.status_code, get_error_code(response)) == (422, "wrong_password")
