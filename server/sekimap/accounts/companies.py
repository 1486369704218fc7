"""Creates companies and users. The caller commits."""

import uuid

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from sekimap.accounts.schemas import normalize_email
from sekimap.database import db
from sekimap.enums import Role
from sekimap.models import Company, RevisionCounter, User
from sekimap.sync.revisions import save_with_new_revision


def create_owner_company(name: str) -> Company:
    company_id = str(uuid.uuid4())
    company = Company(
        id=company_id, owner_company_id=company_id, name=name, type="owner", revision=1
    )
    db.session.add(company)
    db.session.flush()
    db.session.add(RevisionCounter(owner_company_id=company_id, revision=company.revision))
    db.session.flush()
    return company


def create_partner_company(owner_company_id: str, name: str) -> Company:
    company = Company(
        id=str(uuid.uuid4()), owner_company_id=owner_company_id, name=name, type="partner"
    )
    save_with_new_revision(company)
    return company


def create_user(
    company: Company,
    *,
    email: str,
    password: str,
    role: Role,
    display_name: str,
    qualification_no: str | None = None,
) -> User:
    user = User(
        id=str(uuid.uuid4()),
        owner_company_id=company.owner_company_id,
        company_id=company.id,
        email=normalize_email(email),
        password_hash=generate_password_hash(password),
        role=role,
        display_name=display_name,
        qualification_no=qualification_no,
    )
    save_with_new_revision(user)
    return user


def find_active_user(email: str) -> User | None:
    return db.session.scalar(
        select(User).where(User.email == normalize_email(email), User.is_active)
    )
