import pytest

from sekimap.limits import PULL_PAGE_ROW_COUNT
from sekimap.sync.entities import ENTITY_BY_NAME
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device
from tests.support.payloads import build_change, build_create


@pytest.mark.parametrize("entity", ENTITY_BY_NAME)
def test_pull_returns_the_pushed_fields(admin: Device, project: SurveyProject, entity: str) -> None:
    change = project.build_create(entity)
    admin.apply(change)

    record = admin.pull().records[entity][change["entityId"]]

    assert {name: record[name] for name in change["payload"]} == change["payload"]
    assert (record["version"], record["createdBy"]) == (1, admin.user_id)


def test_pull_returns_only_changes_after_the_cursor(admin: Device, project: SurveyProject) -> None:
    admin.pull()
    admin.update("part", project.part_id, room="倉庫")

    assert admin.pull().record_ids == {project.part_id}


def test_empty_page_has_the_keys_of_a_full_page(admin: Device) -> None:
    full_page = admin.pull_page()

    empty_page = admin.pull_page()

    assert empty_page == full_page | {"records": {entity: [] for entity in full_page["records"]}}


def test_pull_reports_a_deleted_record(admin: Device, project: SurveyProject) -> None:
    admin.delete("part", project.part_id)

    page = admin.pull_page()

    assert page["deletedRecords"] == [{"entity": "part", "id": project.part_id}]
    assert page["records"]["part"] == []


def test_pull_converts_instants_to_utc(admin: Device, project: SurveyProject) -> None:
    admin.update("part", project.part_id, surveyedAt="2026-05-11T08:30:00+09:00")

    part = admin.pull().records["part"][project.part_id]

    assert part["surveyedAt"] == "2026-05-10T23:30:00.000Z"


def test_pages_are_bounded_and_deliver_each_record_once(admin: Device) -> None:
    admin.pull()
    batches = [[build_create("client") for _ in range(900)] for _ in range(3)]
    for batch in batches:
        admin.apply(*batch)

    first_page, second_page = admin.pull_page(), admin.pull_page()

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert len(first_page["records"]["client"]) == PULL_PAGE_ROW_COUNT
    pulled_records = first_page["records"]["client"] + second_page["records"]["client"]
    expected_ids = [change["entityId"] for batch in batches for change in batch]
    assert sorted(record["id"] for record in pulled_records) == sorted(expected_ids)


def test_superseded_revisions_add_no_pages(admin: Device) -> None:
    creates = [build_create("client") for _ in range(900)]
    admin.apply(*creates)
    for version in (1, 2):
        admin.apply(
            *(build_change("client", item["entityId"], "update", {}, version) for item in creates)
        )

    assert admin.pull_page()["hasMore"] is False


def test_pull_omits_other_companies(
    admin: Device, company: OwnerCompany, other_company: OwnerCompany
) -> None:
    other_company.create_project(other_company.partner)

    assert admin.pull().record_ids == {company.id, admin.user_id}


def test_malformed_cursor_is_refused(admin: Device) -> None:
    response = admin.request("GET", "/sync/pull?since=yesterday")

    assert response.status_code == 422
    assert list(response.get_json()["error"]["fields"]) == ["since"]


def test_pull_forbids_caching(admin: Device) -> None:
    assert admin.request("GET", "/sync/pull").headers["Cache-Control"] == "no-store"
