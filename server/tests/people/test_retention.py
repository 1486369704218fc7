import uuid
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
from flask import Flask
from sqlalchemy import update

from sekimap.database import db
from sekimap.files.storage import get_project_directory
from sekimap.models import Project
from sekimap.retention import remove_expired_projects
from tests.support.companies import SurveyProject
from tests.support.devices import Device


@pytest.fixture
def directory(app: Flask, admin: Device, shared_project: SurveyProject) -> Path:
    admin.upload(shared_project.id, str(uuid.uuid4()), b"photo")
    with app.app_context():
        return get_project_directory(shared_project.id)


def archive_project(admin: Device, project: SurveyProject, age: timedelta) -> None:
    admin.delete("project", project.id)
    with admin.app.app_context():
        archived_at = datetime.now(UTC) - age
        db.session.execute(
            update(Project).where(Project.id == project.id).values(archived_at=archived_at)
        )
        db.session.commit()


def run_removal(app: Flask) -> None:
    with app.app_context():
        remove_expired_projects.run()


def test_project_is_removed_with_its_files_after_30_days(
    app: Flask, admin: Device, shared_project: SurveyProject, directory: Path
) -> None:
    archive_project(admin, shared_project, timedelta(days=30, minutes=1))
    admin.pull()

    run_removal(app)

    assert admin.pull().purged_project_ids == [shared_project.id]
    assert not directory.exists()


def test_project_is_kept_until_30_days_have_passed(
    app: Flask, admin: Device, shared_project: SurveyProject, directory: Path
) -> None:
    archive_project(admin, shared_project, timedelta(days=30, minutes=-1))

    run_removal(app)

    assert shared_project.id in admin.pull().records["project"]
    assert len(list(directory.iterdir())) == 1


def test_files_left_by_an_interrupted_removal_are_deleted(
    app: Flask, admin: Device, shared_project: SurveyProject, directory: Path
) -> None:
    archive_project(admin, shared_project, timedelta(days=31))
    run_removal(app)
    directory.mkdir()

    run_removal(app)

    assert not directory.exists()
