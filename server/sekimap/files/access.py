"""Decides who uploads and who downloads a file."""

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import Project, StoredFile, User
from sekimap.sync.access import Writer, can_write_to_project, select_readable_projects
from sekimap.sync.entities import EDITABLE_ENTITIES
from sekimap.sync.projection import build_read_condition
from sekimap.sync.rows import read_rows


def authorize_upload(user: User, project_id: str) -> None:
    projects = read_rows(Project, Project.id == project_id)
    if not projects or not can_write_to_project(Writer.from_user(user), projects[0]):
        raise ApiError(ErrorCode.FORBIDDEN)


def reserve_file_key(user: User, project_id: str, file_key: str) -> StoredFile:
    """Returns the key's row, which a pushed record may already have created."""
    db.session.execute(
        insert(StoredFile)
        .values(
            id=file_key,
            owner_company_id=user.owner_company_id,
            project_id=project_id,
            created_by=user.id,
        )
        .on_conflict_do_nothing()
    )
    stored_file = db.session.get_one(StoredFile, file_key)
    # A partner must not fill the key of someone else's pending upload with other bytes.
    is_reserved_by_other_user = user.is_partner and stored_file.created_by != user.id
    if stored_file.project_id != project_id or is_reserved_by_other_user:
        raise ApiError(ErrorCode.FORBIDDEN)
    return stored_file


def find_readable_file(user: User, file_key: str) -> StoredFile | None:
    """Returns an uploaded file of a readable project, unless an unreadable record names it."""
    query = select(StoredFile).where(
        StoredFile.id == file_key,
        StoredFile.sha256.is_not(None),
        StoredFile.project_id.in_(select_readable_projects(user)),
    )
    for entity in EDITABLE_ENTITIES:
        if entity.file_references:
            columns = [
                entity.model.__table__.c[item.column_name] for item in entity.file_references
            ]
            names_file = or_(*(column == file_key for column in columns))
            query = query.where(~exists().where(names_file, ~build_read_condition(entity, user)))
    return db.session.scalar(query)
