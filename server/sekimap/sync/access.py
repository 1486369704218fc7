"""The access table: which rows a user reads and which operations a user performs."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Self

from sqlalchemy import BindParameter, ColumnElement, Select, and_, false, or_, select, true

from sekimap.enums import Operation, Role
from sekimap.models import Client, Company, Project, ReportFile, User
from sekimap.sync.rows import Row

Condition = ColumnElement[bool]


@dataclass(frozen=True)
class ReaderParameters:
    """Stands for a user in a query that is built once and executed for many users."""

    is_partner: bool
    company_id: BindParameter[str]
    owner_company_id: BindParameter[str]


Reader = User | ReaderParameters


@dataclass(frozen=True)
class Writer:
    """A copy of a user's columns, which a push reads for each change. ORM attributes are slow."""

    id: str
    role: Role
    is_partner: bool
    company_id: str
    owner_company_id: str

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(user.id, user.role, user.is_partner, user.company_id, user.owner_company_id)


@dataclass(frozen=True)
class AccessRule:
    """Admins and surveyors read every row of their company; no one reads another company's.

    `build_partner_condition` selects the rows that a partner reads, and `can_write` decides an
    operation on a row. For a record of a project, both apply in addition to project access.
    """

    build_partner_condition: Callable[[Reader], Condition]
    can_write: Callable[[Writer, Operation, Row], bool]


def select_readable_projects(reader: Reader, column_name: str = "id") -> Select[Any]:
    project = Project.__table__.alias().c
    query = select(project[column_name]).where(project.owner_company_id == reader.owner_company_id)
    if not reader.is_partner:
        return query
    return query.where(
        project.partner_company_ids.any_() == reader.company_id, project.archived_at.is_(None)
    )


def can_write_to_project(user: Writer, project: Row) -> bool:
    """An archived project still accepts the work that its members and partners had queued."""
    if project["owner_company_id"] != user.owner_company_id:
        return False
    return not user.is_partner or user.company_id in project["partner_company_ids"]


def build_company_condition(partner: Reader) -> Condition:
    return Company.id.in_([partner.company_id, partner.owner_company_id])


def build_user_condition(partner: Reader) -> Condition:
    has_project = select_readable_projects(partner).exists()
    return or_(
        User.company_id == partner.company_id,
        and_(User.company_id == partner.owner_company_id, has_project),
    )


def build_client_condition(partner: Reader) -> Condition:
    return Client.id.in_(select_readable_projects(partner, "client_id"))


def build_project_condition(partner: Reader) -> Condition:
    return Project.id.in_(select_readable_projects(partner))


def can_write_project(user: Writer, operation: Operation, _row: Row) -> bool:
    if operation in ("delete", "restore"):
        return user.role == "admin"
    return not user.is_partner


def can_write_plan(user: Writer, operation: Operation, row: Row) -> bool:
    return not user.is_partner or operation != "delete" or row["created_by"] == user.id


def can_write_gov_report(user: Writer, operation: Operation, _row: Row) -> bool:
    return not user.is_partner and operation in ("create", "update")


def can_write_report_file(user: Writer, operation: Operation, row: Row) -> bool:
    return operation == "create" and (not user.is_partner or row.get("kind") == "exchange")


COMPANY_ACCESS = AccessRule(build_company_condition, lambda _user, _operation, _row: False)
USER_ACCESS = AccessRule(build_user_condition, lambda _user, _operation, _row: False)
CLIENT_ACCESS = AccessRule(build_client_condition, lambda user, _op, _row: not user.is_partner)
PROJECT_ACCESS = AccessRule(build_project_condition, can_write_project)
PLAN_ACCESS = AccessRule(lambda _partner: true(), can_write_plan)
FIELD_WORK_ACCESS = AccessRule(lambda _partner: true(), lambda _user, _operation, _row: True)
GOV_REPORT_ACCESS = AccessRule(lambda _partner: false(), can_write_gov_report)
REPORT_FILE_ACCESS = AccessRule(lambda _partner: ReportFile.kind != "govCsv", can_write_report_file)
