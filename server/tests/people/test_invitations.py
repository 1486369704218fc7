import secrets
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_mail import Message
from sqlalchemy import text

from sekimap.database import db
from sekimap.models import Invitation
from tests.people.support import (
    accept_invitation,
    expire_codes,
    find_code,
    generate_email,
    get_error_code,
    invite,
    list_invitations,
    log_in,
)
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device


@pytest.fixture
def invitation(admin: Device, outbox: list[Message]) -> dict[str, str]:
    record = invite(admin).get_json()
    return record | {"code": find_code(outbox[-1].body)}


def test_invitee_can_sign_in_with_the_chosen_password(
    app: Flask, admin: Device, invitation: dict[str, str]
) -> None:
    password = secrets.token_urlsafe()
    accept_invitation(app, invitation["code"], password=password)

    user = log_in(app, invitation["email"], password).get_json()["user"]

    assert (user["companyId"], user["role"]) == (admin.company_id, "surveyor")


def test_accepting_replaces_the_invitation_with_a_synced_user(
    app: Flask, admin: Device, invitation: dict[str, str]
) -> None:
    admin.pull()
    user = accept_invitation(app, invitation["code"], qualificationNo="Q-1").get_json()["user"]

    assert admin.pull().records["user"][user["id"]]["qualificationNo"] == "Q-1"
    assert list_invitations(admin) == []


def test_invited_partner_user_receives_the_assigned_project(
    app: Flask, admin: Device, partner: Device, shared_project: SurveyProject, outbox: list[Message]
) -> None:
    email, password = generate_email(), secrets.token_urlsafe()
    invite(admin, email=email, role="partner", companyId=partner.company_id)
    accept_invitation(app, find_code(outbox[0].body), password=password)

    assert set(Device(app, email, password).pull().records["project"]) == {shared_project.id}


def test_preview_describes_the_invitation(client: FlaskClient, invitation: dict[str, str]) -> None:
    response = client.post("/auth/invitation/preview", json={"code": invitation["code"]})

    assert response.get_json() == {
        "email": invitation["email"],
        "role": "surveyor",
        "companyName": "調査会社",
    }


def test_code_is_neither_stored_nor_returned(
    app: Flask, admin: Device, invitation: dict[str, str]
) -> None:
    with app.app_context():
        rows = db.session.scalars(text("SELECT invitations::text FROM invitations")).all()

    stored_text = f"{rows}{list_invitations(admin)}".replace("-", "")
    assert invitation["code"].replace("-", "") not in stored_text


def test_code_matches_in_any_letter_case_and_grouping(
    app: Flask, invitation: dict[str, str]
) -> None:
    assert accept_invitation(app, invitation["code"].lower().replace("-", " ")).status_code == 200


def test_code_works_once_under_concurrency(app: Flask, invitation: dict[str, str]) -> None:
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda code: accept_invitation(app, code), [invitation["code"]] * 4
        )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_expired_code_is_refused(app: Flask, admin: Device, invitation: dict[str, str]) -> None:
    expire_codes(app, Invitation, invitation["email"])

    assert get_error_code(accept_invitation(app, invitation["code"])) == "invalid_code"
    assert list_invitations(admin)[0]["status"] == "expired"


def test_short_password_leaves_the_code_usable(app: Flask, invitation: dict[str, str]) -> None:
    refusal = accept_invitation(app, invitation["code"], password="short")

    assert list(refusal.get_json()["error"]["fields"]) == ["password"]
    assert accept_invitation(app, invitation["code"]).status_code == 200


def test_resending_invalidates_the_earlier_code(
    app: Flask, admin: Device, invitation: dict[str, str]
) -> None:
    admin.request("POST", f"/invites/{invitation['id']}/resend")

    assert get_error_code(accept_invitation(app, invitation["code"])) == "invalid_code"


def test_resending_renews_an_expired_invitation(
    app: Flask, admin: Device, invitation: dict[str, str], outbox: list[Message]
) -> None:
    expire_codes(app, Invitation, invitation["email"])
    admin.request("POST", f"/invites/{invitation['id']}/resend")

    assert accept_invitation(app, find_code(outbox[1].body)).status_code == 200


def test_revoking_invalidates_the_code(
    app: Flask, admin: Device, invitation: dict[str, str]
) -> None:
    admin.request("DELETE", f"/invites/{invitation['id']}")

    assert get_error_code(accept_invitation(app, invitation["code"])) == "invalid_code"


def test_removing_an_admin_revokes_their_invitations(
    app: Flask, company: OwnerCompany, admin: Device, invitation: dict[str, str]
) -> None:
    company.add_user(company.id, "admin").request("DELETE", f"/users/{admin.user_id}")

    assert get_error_code(accept_invitation(app, invitation["code"])) == "invalid_code"


def test_address_is_invited_once_in_any_letter_case(
    admin: Device, invitation: dict[str, str]
) -> None:
    assert get_error_code(invite(admin, email=invitation["email"].upper())) == "already_invited"


def test_address_of_a_user_cannot_be_invited(admin: Device, surveyor: Device) -> None:
    assert get_error_code(invite(admin, email=surveyor.email.upper())) == "email_taken"


def test_removed_user_can_be_invited_again(
    app: Flask, admin: Device, surveyor: Device, outbox: list[Message]
) -> None:
    admin.request("DELETE", f"/users/{surveyor.user_id}")
    invite(admin, email=surveyor.email)

    assert accept_invitation(app, find_code(outbox[0].body)).status_code == 200


def test_address_joins_only_one_of_two_inviting_companies(
    app: Flask, other_company: OwnerCompany, invitation: dict[str, str], outbox: list[Message]
) -> None:
    invite(other_company.admin, email=invitation["email"])
    accept_invitation(app, invitation["code"])

    assert get_error_code(accept_invitation(app, find_code(outbox[1].body))) == "email_taken"


def test_partner_company_cannot_get_an_admin(admin: Device, partner: Device) -> None:
    assert get_error_code(invite(admin, role="admin", companyId=partner.company_id)) == "invalid"


def test_admin_cannot_invite_to_another_company(admin: Device, other_company: OwnerCompany) -> None:
    assert get_error_code(invite(admin, companyId=other_company.id)) == "not_found"


def test_another_company_neither_sees_nor_changes_an_invitation(
    other_company: OwnerCompany, invitation: dict[str, str]
) -> None:
    other_admin, path = other_company.admin, f"/invites/{invitation['id']}"

    assert list_invitations(other_admin) == []
    assert other_admin.request("POST", f"{path}/resend").status_code == 404
    assert other_admin.request("DELETE", path).status_code == 404


def test_inviter_name_adds_no_line_to_the_email(admin: Device, outbox: list[Message]) -> None:
    admin.request("PUT", "/account/profile", json={"displayName": "A\r\nBcc: b@sekimap.example"})
    invite(admin)

    assert (outbox[0].body or "").startswith("A Bcc: b@sekimap.example of 調査会社 has invited you")
