"""Routes that create accounts without an invitation, for the demo data and for tests."""

import hmac

from flask import Blueprint, abort, current_app, request
from sqlalchemy import func, select

from sekimap.accounts.companies import create_owner_company, create_partner_company, create_user
from sekimap.database import db
from sekimap.models import Company, User

blueprint = Blueprint("provisioning", __name__, url_prefix="/provisioning")


@blueprint.before_request
def verify_token() -> None:
    token = request.headers.get("X-Provisioning-Token", "")
    if not hmac.compare_digest(token.encode(), current_app.config["PROVISIONING_TOKEN"].encode()):
        abort(404)


@blueprint.get("/users/count")
def count_users() -> dict[str, int]:
    return {"count": db.session.scalars(select(func.count(User.id))).one()}


@blueprint.post("/companies")
def add_company() -> dict[str, str]:
    body = request.get_json()
    if parent_company_id := body.get("parentCompanyId"):
        company = create_partner_company(parent_company_id, body["name"])
    else:
        company = create_owner_company(body["name"])
    db.session.commit()
    return {"id": company.id}


@blueprint.post("/users")
def add_user() -> dict[str, str]:
    body = request.get_json()
    user = create_user(
        db.get_or_404(Company, body["companyId"]),
        email=body["email"],
        password=body["password"],
        role=body["role"],
        display_name=body["displayName"],
        qualification_no=body.get("qualificationNo"),
    )
    db.session.commit()
    return {"id": user.id}
