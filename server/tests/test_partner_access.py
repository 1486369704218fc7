import json

from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device
from tests.support.payloads import build_change


def test_unassigned_partner_receives_only_company_names_and_colleagues(
    company: OwnerCompany, partner: Device, project: SurveyProject
) -> None:
    assert partner.pull().record_ids == {company.id, partner.company_id, partner.user_id}


def test_partner_receives_no_contact_details(
    partner: Device, shared_project: SurveyProject
) -> None:
    records = partner.pull().records

    client = records["client"][shared_project.client_id]
    assert (client["name"], client["contactName"], client["phone"]) == ("港南不動産", None, None)
    assert [user["email"] for user in records["user"].values()] == [None, None]


def test_partner_receives_no_trace_of_another_partner_company(
    company: OwnerCompany, partner: Device
) -> None:
    project = company.create_project(partner, company.other_partner)

    received = [partner.pull_page(), partner.update("project", project.id, name="変更")]

    assert project.id in json.dumps(received)
    assert company.other_partner.company_id not in json.dumps(received)


def test_author_from_another_partner_company_is_only_an_opaque_id(
    company: OwnerCompany, partner: Device
) -> None:
    other_partner = company.other_partner
    project = company.create_project(partner, other_partner)
    other_partner.create("reportFile", projectId=project.id, kind="exchange")

    records = partner.pull().records

    assert [file["uploadedBy"] for file in records["reportFile"].values()] == [
        other_partner.user_id
    ]
    assert other_partner.user_id not in records["user"]
    assert other_partner.company_id not in json.dumps(records)


def test_partner_receives_every_report_except_the_government_csv(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    for kind in ("prelim", "govCsv"):
        admin.create("reportFile", projectId=shared_project.id, kind=kind)

    report_files = partner.pull().records["reportFile"].values()

    assert [report_file["kind"] for report_file in report_files] == ["prelim"]


def test_partner_receives_no_tombstone_of_another_project(
    admin: Device, partner: Device, project: SurveyProject
) -> None:
    admin.delete("part", project.part_id)

    assert partner.pull().deleted_ids == set()


def test_assignment_backfills_the_project_without_new_versions(
    admin: Device, partner: Device, project: SurveyProject
) -> None:
    partner.pull()

    admin.update("project", project.id, partnerCompanyIds=[partner.company_id])

    pulled = partner.pull()
    expected_ids = {project.id, project.client_id, project.part_id, project.drawing_id}
    assert pulled.record_ids == expected_ids | {admin.user_id}
    assert pulled.records["part"][project.part_id]["version"] == 1


def test_new_client_of_a_project_reaches_its_partner(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    client_id = admin.create("client")
    partner.pull()

    admin.update("project", shared_project.id, clientId=client_id)

    assert list(partner.pull().records["client"]) == [client_id]


def test_unassignment_purges_the_project_for_that_partner_only(
    company: OwnerCompany, admin: Device, partner: Device
) -> None:
    project = company.create_project(partner, company.other_partner)

    admin.update("project", project.id, partnerCompanyIds=[company.other_partner.company_id])

    devices = [partner, company.other_partner, admin]
    assert [device.pull().purged_project_ids for device in devices] == [[project.id], [], []]


def test_reassignment_cancels_a_purge_that_was_not_pulled(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    partner.pull()
    admin.update("project", shared_project.id, partnerCompanyIds=[])
    admin.delete("part", shared_project.part_id)
    admin.update("project", shared_project.id, 2, partnerCompanyIds=[partner.company_id])

    pulled = partner.pull()

    assert (pulled.purged_project_ids, pulled.deleted_ids) == ([], {shared_project.part_id})


def test_second_unassignment_purges_again(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    admin.update("project", shared_project.id, partnerCompanyIds=[])
    admin.update("project", shared_project.id, 2, partnerCompanyIds=[partner.company_id])
    partner.pull()

    admin.update("project", shared_project.id, 3, partnerCompanyIds=[])

    assert partner.pull().purged_project_ids == [shared_project.id]


def test_repeated_result_omits_a_record_that_is_no_longer_readable(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    stale_change = build_change("part", shared_project.part_id, "update", base_version=0)
    assert "record" in partner.push_one(stale_change)

    admin.update("project", shared_project.id, partnerCompanyIds=[])

    assert "record" not in partner.push_one(stale_change)
