"""Tells the devices that may read a changed user, company or invitation."""

from sqlalchemy import func, select

from sekimap.database import db
from sekimap.live_updates import notify_users
from sekimap.models import Project, User
from sekimap.sync.signals import records_changed


def notify_admins(owner_company_id: str) -> None:
    notify_users(User.company_id == owner_company_id, User.role == "admin")


def commit_company_change(owner_company_id: str, company_id: str) -> None:
    """Commits a change to the company `company_id` or to one of its users."""
    is_partner = company_id != owner_company_id
    partner_company_ids = {company_id} if is_partner else list_assigned_partner_ids(company_id)
    db.session.commit()
    records_changed.send(owner_company_id=owner_company_id, partner_company_ids=partner_company_ids)


def list_assigned_partner_ids(owner_company_id: str) -> set[str]:
    query = select(func.unnest(Project.partner_company_ids)).where(
        Project.owner_company_id == owner_company_id, Project.archived_at.is_(None)
    )
    return {str(company_id) for company_id in db.session.scalars(query.distinct())}
