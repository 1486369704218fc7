"""An owner company whose users are created and signed in on first use."""

import secrets
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from flask import Flask

from sekimap.accounts.companies import create_owner_company, create_partner_company, create_user
from sekimap.database import db
from sekimap.enums import Role
from sekimap.models import Company
from tests.support.devices import Device
from tests.support.payloads import Json, build_create


@dataclass(frozen=True)
class SurveyProject:
    """A project with a client, one part and one drawing."""

    id: str
    client_id: str
    part_id: str
    drawing_id: str

    def build_create(self, entity: str, **fields: Any) -> Json:
        """Builds the create of a record that refers to this project's records."""
        references = {
            "client": {},
            "project": {"clientId": self.client_id},
            "plot": {"projectId": self.id, "partId": self.part_id, "drawingId": self.drawing_id},
            "shape": {"projectId": self.id, "drawingId": self.drawing_id},
            "photo": {"projectId": self.id, "partId": self.part_id},
            "part": {"projectId": self.id, "partNumber": 2},
        }.get(entity, {"projectId": self.id})
        return build_create(entity, **references | fields)


class OwnerCompany:
    def __init__(self, app: Flask) -> None:
        self.app = app
        with app.app_context():
            self.id = create_owner_company("調査会社").id
            db.session.commit()

    @cached_property
    def admin(self) -> Device:
        return self.add_user(self.id, "admin")

    @cached_property
    def surveyor(self) -> Device:
        return self.add_user(self.id, "surveyor")

    @cached_property
    def partner(self) -> Device:
        return self.add_partner()

    @cached_property
    def other_partner(self) -> Device:
        return self.add_partner()

    def add_partner(self) -> Device:
        with self.app.app_context():
            company_id = create_partner_company(self.id, "協力会社").id
            db.session.commit()
        return self.add_user(company_id, "partner")

    def add_user(self, company_id: str, role: Role) -> Device:
        email = f"{role}-{secrets.token_hex(6)}@sekimap.example"
        password = secrets.token_urlsafe()
        with self.app.app_context():
            company = db.session.get_one(Company, company_id)
            create_user(company, email=email, password=password, role=role, display_name=role)
            db.session.commit()
        return Device(self.app, email, password)

    def create_project(self, *partners: Device) -> SurveyProject:
        client_id = self.admin.create("client")
        partner_company_ids = [partner.company_id for partner in partners]
        project_id = self.admin.create(
            "project", clientId=client_id, partnerCompanyIds=partner_company_ids
        )
        part_id = self.admin.create("part", projectId=project_id)
        drawing_id = self.admin.create("drawing", projectId=project_id)
        return SurveyProject(project_id, client_id, part_id, drawing_id)
