from datetime import UTC, datetime, timedelta

from flask import Flask

from sekimap.sync.entities import ENTITY_BY_NAME
from sekimap.sync.removal import remove_archived_project
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device
from tests.support.payloads import generate_id


def remove_project(app: Flask, project: SurveyProject, min_age: timedelta = timedelta()) -> bool:
    with app.app_context():
        return remove_archived_project(project.id, datetime.now(UTC) - min_age)


def test_delete_archives_the_project_and_keeps_its_records(
    admin: Device, project: SurveyProject
) -> None:
    result = admin.delete("project", project.id)

    assert result["record"]["status"] == "archived"
    assert {project.id, project.part_id} <= admin.pull().record_ids


def test_restore_recovers_the_previous_status(admin: Device, project: SurveyProject) -> None:
    admin.update("project", project.id, status="reporting")
    admin.delete("project", project.id, 2)

    record = admin.restore("project", project.id)["record"]

    assert (record["status"], record["archivedAt"]) == ("reporting", None)


def test_status_update_does_not_restore_an_archived_project(
    admin: Device, surveyor: Device, project: SurveyProject
) -> None:
    admin.delete("project", project.id)

    surveyor.update("project", project.id, 2, status="surveying")

    assert admin.pull().records["project"][project.id]["status"] == "archived"


def test_archived_project_accepts_the_queued_work_of_a_partner(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    admin.delete("project", shared_project.id)

    assert partner.update("part", shared_project.part_id, room="倉庫")["status"] == "applied"
    assert partner.upload(shared_project.id, generate_id(), b"photo").status_code == 200


def test_archive_purges_the_project_for_partners(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    partner.pull()

    admin.delete("project", shared_project.id)

    assert partner.pull().purged_project_ids == [shared_project.id]


def test_restore_backfills_partners(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    admin.delete("project", shared_project.id)
    partner.pull()

    admin.restore("project", shared_project.id)

    assert shared_project.part_id in partner.pull().record_ids


def test_removal_purges_every_record_of_the_project(
    app: Flask, company: OwnerCompany, admin: Device, project: SurveyProject
) -> None:
    entities = [name for name, entity in ENTITY_BY_NAME.items() if entity.belongs_to_project]
    admin.apply(*(project.build_create(entity) for entity in entities))
    admin.delete("project", project.id)
    admin.pull()

    remove_project(app, project)

    assert admin.pull().purged_project_ids == [project.id]
    assert admin.pull_all().record_ids == {company.id, admin.user_id, project.client_id}


def test_removal_deletes_the_files(app: Flask, admin: Device, project: SurveyProject) -> None:
    file_key = generate_id()
    admin.upload(project.id, file_key, b"photo")
    admin.delete("project", project.id)

    remove_project(app, project)

    assert list(app.config["STORAGE_DIRECTORY"].rglob(file_key)) == []


def test_removed_project_refuses_changes(app: Flask, admin: Device, project: SurveyProject) -> None:
    admin.delete("project", project.id)
    remove_project(app, project)

    assert admin.push_one(project.build_create("part"))["status"] == "forbidden"


def test_removal_skips_an_active_project(app: Flask, project: SurveyProject) -> None:
    assert remove_project(app, project) is False


def test_removal_skips_a_recent_archive(app: Flask, admin: Device, project: SurveyProject) -> None:
    admin.delete("project", project.id)

    assert remove_project(app, project, min_age=timedelta(days=30)) is False
