"""An admin's management of partner companies."""

from typing import Any

from sqlalchemy import func, select

from sekimap.accounts.companies import create_partner_company
from sekimap.accounts.schemas import CompanyRecord
from sekimap.blueprints import create_authenticated_blueprint
from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Company
from sekimap.people.access import get_owned_row, lock_company_as_admin
from sekimap.people.notifications import commit_company_change
from sekimap.people.schemas import CompanyPath, PartnerName
from sekimap.sync.revisions import save_with_new_revision

blueprint = create_authenticated_blueprint("partners")


@blueprint.post("/partners", responses={200: CompanyRecord})
def add_partner(body: PartnerName) -> dict[str, Any]:
    """Adds a partner company, which has no users or projects yet."""
    admin = lock_company_as_admin()
    return commit_partner(create_partner_company(admin.owner_company_id, body.name))


@blueprint.put("/partners/<companyId>", responses={200: CompanyRecord})
def rename_partner(path: CompanyPath, body: PartnerName) -> dict[str, Any]:
    """Renames a partner company."""
    company = get_owned_row(lock_company_as_admin(), Company, path.company_id)
    if company.type != "partner":
        raise ApiError(ErrorCode.NOT_FOUND)
    company.name = body.name
    save_with_new_revision(company)
    return commit_partner(company)


def commit_partner(company: Company) -> dict[str, Any]:
    """Refuses a duplicate name, which could get a project assigned to the wrong company."""
    duplicate_query = select(Company.id).where(
        Company.owner_company_id == company.owner_company_id,
        Company.type == "partner",
        Company.id != company.id,
        func.lower(Company.name) == func.lower(company.name),
    )
    if db.session.scalar(duplicate_query):
        raise ApiError(ErrorCode.PARTNER_NAME_TAKEN, {"name": "belongs to another partner"})
    commit_company_change(company.owner_company_id, company.id)
    return CompanyRecord(
        id=company.id,
        name=company.name,
        type=company.type,
        parent_company_id=company.owner_company_id,
    ).model_dump()
