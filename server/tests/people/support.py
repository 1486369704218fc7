import re
import secrets
from datetime import UTC, datetime, timedelta

from flask import Flask
from sqlalchemy import update
from werkzeug.test import TestResponse

from sekimap.database import db
from sekimap.models import MailedCode
from tests.support.devices import Device
from tests.support.payloads import Json


def generate_email() -> str:
    return f"invitee-{secrets.token_hex(6)}@sekimap.example"


def find_code(text: str | None) -> str:
    return re.findall(r"(?:[0-9A-Z]{4}-){4}[0-9A-Z]{4}", text or "")[0]


def get_error_code(response: TestResponse) -> str:
    return response.get_json()["error"]["code"]


def invite(admin: Device, **fields: str) -> TestResponse:
    body = {"email": generate_email(), "role": "surveyor", "companyId": admin.company_id}
    return admin.request("POST", "/invites", json=body | fields)


def list_invitations(admin: Device) -> list[Json]:
    return admin.request("GET", "/invites").get_json()["invitations"]


def accept_invitation(app: Flask, code: str, **fields: str) -> TestResponse:
    body = {"code": code, "displayName": "New user", "password": secrets.token_urlsafe()}
    return app.test_client().post("/auth/invitation/accept", json=body | fields)


def log_in(app: Flask, email: str, password: str, address: str = "192.0.2.1") -> TestResponse:
    body = {"email": email, "password": password}
    return app.test_client().post("/auth/login", json=body, environ_base={"REMOTE_ADDR": address})


def expire_codes(app: Flask, model: type[MailedCode], email: str) -> None:
    with app.app_context():
        expires_at = datetime.now(UTC) - timedelta(seconds=1)
        db.session.execute(update(model).where(model.email == email).values(expires_at=expires_at))
        db.session.commit()
