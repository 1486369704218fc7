"""Importing this package registers every table with `Base.metadata`."""

from sekimap.models.accounts import Company, RevokedSession, User
from sekimap.models.base import Base, EditableRecord, ProjectRecord, SyncedRow
from sekimap.models.drawings import Drawing, Plot, Shape
from sekimap.models.files import StoredFile
from sekimap.models.invitations import Invitation, MailedCode, PasswordReset
from sekimap.models.projects import Client, Project
from sekimap.models.reports import GovReport, ReportFile
from sekimap.models.survey import Part, Photo, Sample
from sekimap.models.sync import AppliedChange, ProjectPurge, RevisionCounter, SyncEpoch

__all__ = [
    "AppliedChange",
    "Base",
    "Client",
    "Company",
    "Drawing",
    "EditableRecord",
    "GovReport",
    "Invitation",
    "MailedCode",
    "Part",
    "PasswordReset",
    "Photo",
    "Plot",
    "Project",
    "ProjectPurge",
    "ProjectRecord",
    "ReportFile",
    "RevisionCounter",
    "RevokedSession",
    "Sample",
    "Shape",
    "StoredFile",
    "SyncEpoch",
    "SyncedRow",
    "User",
]
