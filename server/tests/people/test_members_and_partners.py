import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import Flask
from sqlalchemy import func, select, text
from werkzeug.test import TestResponse

from sekimap.database import db
from sekimap.models import User
from sekimap.sync.revisions import lock_company
from tests.people.support import generate_email, get_error_code, log_in
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device
from tests.support.services import wait_until

UNKNOWN_ID = str(uuid.uuid4())
ADMIN_REQUESTS = [
    ("GET", "/invites"),
    ("POST", "/invites"),
    ("POST", f"/invites/{UNKNOWN_ID}/resend"),
    ("DELETE", f"/invites/{UNKNOWN_ID}"),
    ("PUT", f"/users/{UNKNOWN_ID}/role"),
    ("DELETE", f"/users/{UNKNOWN_ID}"),
    ("POST", "/partners"),
    ("PUT", f"/partners/{UNKNOWN_ID}"),
]


def change_role(admin: Device, user: Device, role: str = "surveyor") -> TestResponse:
    return admin.request("PUT", f"/users/{user.user_id}/role", json={"role": role})


def remove_user(admin: Device, user: Device) -> TestResponse:
    return admin.request("DELETE", f"/users/{user.user_id}")


def count_lock_waiters() -> int:
    query = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with db.engine.connect() as connection:
        return connection.execute(query).scalar_one()


@pytest.mark.parametrize("role", ["surveyor", "partner"])
def test_only_an_admin_manages_people(company: OwnerCompany, role: str) -> None:
    device: Device = getattr(company, role)
    body = {"email": generate_email(), "role": "admin", "companyId": company.id, "name": "Name"}

    statuses = {
        request: device.request(*request, json=body).status_code for request in ADMIN_REQUESTS
    }

    assert statuses == dict.fromkeys(ADMIN_REQUESTS, 403)


def test_role_change_reaches_the_user_by_sync(admin: Device, surveyor: Device) -> None:
    surveyor.pull()
    change_role(admin, surveyor, "admin")

    assert surveyor.pull().records["user"][surveyor.user_id]["role"] == "admin"


def test_demotion_applies_to_the_next_request(company: OwnerCompany, admin: Device) -> None:
    change_role(company.add_user(company.id, "admin"), admin)

    assert admin.request("GET", "/invites").status_code == 403


def test_partner_user_cannot_become_a_member(admin: Device, partner: Device) -> None:
    assert get_error_code(change_role(admin, partner, "admin")) == "invalid"


def test_last_admin_cannot_be_demoted(admin: Device) -> None:
    assert get_error_code(change_role(admin, admin)) == "last_admin"


def test_last_admin_cannot_be_removed(company: OwnerCompany, admin: Device) -> None:
    remove_user(admin, company.add_user(company.id, "admin"))

    assert get_error_code(remove_user(admin, admin)) == "last_admin"


@pytest.mark.parametrize("is_removal", [False, True])
@pytest.mark.parametrize("targets_self", [False, True])
def test_one_admin_remains_when_two_act_at_once(
    app: Flask, company: OwnerCompany, is_removal: bool, targets_self: bool
) -> None:
    admins = [company.admin, company.add_user(company.id, "admin")]
    targets = admins if targets_self else admins[::-1]

    with ThreadPoolExecutor(2) as executor, app.app_context():
        lock_company(company.id)
        responses = executor.map(remove_user if is_removal else change_role, admins, targets)
        wait_until(lambda: count_lock_waiters() == 2)
        db.session.commit()

        assert [response.status_code for response in responses].count(200) == 1
        is_admin = (User.company_id == company.id, User.role == "admin", User.is_active)
        assert db.session.scalar(select(func.count()).where(*is_admin)) == 1


def test_removed_user_loses_session_and_sign_in(app: Flask, admin: Device, partner: Device) -> None:
    remove_user(admin, partner)

    assert partner.request("GET", "/sync/pull").status_code == 401
    assert log_in(app, partner.email, partner.password).status_code == 401


def test_removed_user_is_synced_as_inactive(admin: Device, surveyor: Device) -> None:
    admin.pull()
    remove_user(admin, surveyor)

    assert admin.pull().records["user"][surveyor.user_id]["isActive"] is False


def test_admin_cannot_change_another_company(admin: Device, other_company: OwnerCompany) -> None:
    partner_path = f"/partners/{other_company.partner.company_id}"
    responses = [
        change_role(admin, other_company.surveyor, "admin"),
        remove_user(admin, other_company.partner),
        admin.request("PUT", partner_path, json={"name": "Name"}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_added_partner_company_is_synced(admin: Device, surveyor: Device) -> None:
    record = admin.request("POST", "/partners", json={"name": "解体工業"}).get_json()

    assert surveyor.pull().records["company"][record["id"]] == record


def test_renamed_partner_company_is_synced(admin: Device, partner: Device) -> None:
    partner.pull()
    admin.request("PUT", f"/partners/{partner.company_id}", json={"name": "解体工業"})

    assert partner.pull().records["company"][partner.company_id]["name"] == "解体工業"


def test_partner_name_is_unique_in_any_letter_case(admin: Device) -> None:
    responses = [admin.request("POST", "/partners", json={"name": name}) for name in ("Lab", "LAB")]

    assert get_error_code(responses[1]) == "partner_name_taken"
    assert len(admin.pull().records["company"]) == 2


def test_profile_change_reaches_an_assigned_partner(
    surveyor: Device, partner: Device, shared_project: SurveyProject
) -> None:
    partner.pull()
    surveyor.request(
        "PUT", "/account/profile", json={"displayName": "調査者A", "qualificationNo": "Q-7"}
    )

    record = partner.pull().records["user"][surveyor.user_id]
    assert (record["displayName"], record["qualificationNo"]) == ("調査者A", "Q-7")


def test_profile_requires_a_name(surveyor: Device) -> None:
    response = surveyor.request("PUT", "/account/profile", json={"displayName": " "})

    assert list(response.get_json()["error"]["fields"]) == ["displayName"]
