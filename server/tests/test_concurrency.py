import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

import pytest
from sqlalchemy import text, update

from sekimap.database import db
from sekimap.models import Project, User
from sekimap.sync import pull
from sekimap.sync.revisions import lock_company
from sekimap.sync.working_set import WorkingSet
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device
from tests.support.payloads import build_change, build_create

WRITER_COUNT = 8
LOCK_WAIT_TIMEOUT_SECONDS = 30

Result = TypeVar("Result")


def run_concurrently(function: Callable[[], Result]) -> list[Result]:
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(function) for _ in range(WRITER_COUNT)]
        return [future.result() for future in futures]


def wait_until_lock_is_contended() -> None:
    query = text(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
    while not db.session.scalar(query):
        assert time.monotonic() < deadline, "No request waited for the company's lock"
        time.sleep(0.01)


def commit_while_request_waits(
    device: Device, statement: Any, send_request: Callable[[], Result]
) -> Result:
    """Commits `statement` after the request has authenticated and before it gets the lock."""
    with ThreadPoolExecutor(1) as executor, device.app.app_context():
        lock_company(db.session.get_one(User, device.user_id).owner_company_id)
        future = executor.submit(send_request)
        wait_until_lock_is_contended()
        db.session.execute(statement)
        db.session.commit()
        return future.result()


def test_overlapping_resends_apply_once(admin: Device, project: SurveyProject) -> None:
    change = build_change("part", project.part_id, "update", {"room": "倉庫"})

    results = run_concurrently(lambda: admin.push_one(change))

    assert results == [{"id": change["id"], "status": "applied", "version": 2}] * WRITER_COUNT


def test_one_of_several_edits_of_a_version_wins(admin: Device, project: SurveyProject) -> None:
    results = run_concurrently(lambda: admin.update("part", project.part_id, room="倉庫"))

    statuses = sorted(result["status"] for result in results)
    assert statuses == ["applied"] + ["conflict"] * (WRITER_COUNT - 1)


def test_concurrent_parts_get_distinct_numbers(admin: Device, project: SurveyProject) -> None:
    results = run_concurrently(lambda: admin.push_one(project.build_create("part", partNumber=1)))

    numbers = sorted(result["record"]["partNumber"] for result in results)
    assert numbers == list(range(2, WRITER_COUNT + 2))


def test_concurrent_report_files_get_distinct_versions(
    admin: Device, project: SurveyProject
) -> None:
    results = run_concurrently(lambda: admin.push_one(project.build_create("reportFile")))

    assert sorted(result["version"] for result in results) == list(range(1, WRITER_COUNT + 1))


def test_pulls_during_concurrent_pushes_miss_nothing(admin: Device, surveyor: Device) -> None:
    def create_clients() -> list[str]:
        return [admin.create("client") for _ in range(25)]

    pulled_ids: set[str] = set()
    with ThreadPoolExecutor(1) as executor:
        writers = executor.submit(run_concurrently, create_clients)
        while not writers.done():
            pulled_ids.update(surveyor.pull().records["client"])
    pulled_ids.update(surveyor.pull().records["client"])

    assert pulled_ids == {client_id for ids in writers.result() for client_id in ids}


def test_page_is_read_from_one_snapshot(
    admin: Device, project: SurveyProject, monkeypatch: pytest.MonkeyPatch
) -> None:
    find_page_end = pull.find_page_end

    def edit_part_then_find_page_end(*arguments: Any) -> int:
        with ThreadPoolExecutor(1) as executor:
            executor.submit(admin.update, "part", project.part_id, room="倉庫").result()
        return find_page_end(*arguments)

    monkeypatch.setattr(pull, "find_page_end", edit_part_then_find_page_end)

    assert [part["room"] for part in admin.pull_page()["records"]["part"]] == ["機械室"]


def test_push_reads_project_access_after_the_lock(
    partner: Device, shared_project: SurveyProject
) -> None:
    unassign = update(Project).where(Project.id == shared_project.id).values(partner_company_ids=[])

    result = commit_while_request_waits(
        partner, unassign, lambda: partner.update("part", shared_project.part_id, room="倉庫")
    )

    assert result["status"] == "forbidden"


def test_concurrent_create_cannot_overwrite_another_company(
    admin: Device, other_company: OwnerCompany, monkeypatch: pytest.MonkeyPatch
) -> None:
    change = build_create("client")
    other_admin = other_company.admin

    def create_elsewhere_then_write(working_set: WorkingSet, owner_company_id: str) -> None:
        monkeypatch.undo()
        with ThreadPoolExecutor(1) as executor:
            executor.submit(other_admin.apply, change).result()
        working_set.write(owner_company_id)

    monkeypatch.setattr(WorkingSet, "write", create_elsewhere_then_write)

    response = admin.request("POST", "/sync/push", json={"changes": [change]})

    assert response.status_code == 503
    assert change["entityId"] in other_admin.pull().record_ids


def test_push_reads_the_user_after_the_lock(admin: Device) -> None:
    remove_user = update(User).where(User.id == admin.user_id).values(is_active=False)
    body = {"changes": [build_create("client")]}

    response = commit_while_request_waits(
        admin, remove_user, lambda: admin.request("POST", "/sync/push", json=body)
    )

    assert response.status_code == 401
