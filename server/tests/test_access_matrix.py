"""The access table as a matrix of role, entity and operation."""

import pytest
from flask import Flask

from sekimap.sync.entities import ENTITY_BY_NAME
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device
from tests.support.payloads import Json, build_change

OPERATIONS = ["create", "update", "delete", "restore"]
MEMBERS = {"admin", "surveyor"}
PARTICIPANTS = {*MEMBERS, "partner"}
OUTSIDERS = {"unassigned_partner", "other_admin"}
ROLES = sorted(PARTICIPANTS | OUTSIDERS)

# The roles that may create, update, delete and restore a record that the admin created.
WRITERS: dict[str, list[set[str]]] = {
    "client": [MEMBERS | {"other_admin"}, MEMBERS, MEMBERS, MEMBERS],
    "project": [MEMBERS, MEMBERS, {"admin"}, {"admin"}],
    "part": [PARTICIPANTS, PARTICIPANTS, MEMBERS, PARTICIPANTS],
    "drawing": [PARTICIPANTS, PARTICIPANTS, MEMBERS, PARTICIPANTS],
    "plot": [PARTICIPANTS] * 4,
    "shape": [PARTICIPANTS] * 4,
    "photo": [PARTICIPANTS] * 4,
    "sample": [PARTICIPANTS] * 4,
    "govReport": [MEMBERS, MEMBERS, set(), set()],
    "reportFile": [PARTICIPANTS, set(), set(), set()],
}
# A new client or project has no partner assigned.
MEMBER_ONLY_ENTITIES = {"client", "project", "govReport"}


@pytest.fixture(scope="module")
def company(app: Flask) -> OwnerCompany:
    return OwnerCompany(app)


@pytest.fixture(scope="module")
def other_company(app: Flask) -> OwnerCompany:
    return OwnerCompany(app)


@pytest.fixture(scope="module")
def devices(company: OwnerCompany, other_company: OwnerCompany) -> dict[str, Device]:
    return {
        "admin": company.admin,
        "surveyor": company.surveyor,
        "partner": company.partner,
        "unassigned_partner": company.other_partner,
        "other_admin": other_company.admin,
    }


def prepare_change(admin: Device, project: SurveyProject, entity: str, operation: str) -> Json:
    create = project.build_create(entity)
    if operation == "create":
        return create
    admin.apply(create)
    if operation == "restore":
        admin.delete(entity, create["entityId"])
    return build_change(entity, create["entityId"], operation)


@pytest.mark.parametrize("operation", OPERATIONS)
@pytest.mark.parametrize("entity", ENTITY_BY_NAME)
def test_writers(
    company: OwnerCompany, devices: dict[str, Device], entity: str, operation: str
) -> None:
    statuses = {}
    for role in ROLES:
        project = company.create_project(company.partner)
        change = prepare_change(company.admin, project, entity, operation)
        statuses[role] = devices[role].push_one(change)["status"]

    writers = WRITERS[entity][OPERATIONS.index(operation)]
    expected_statuses = {role: "applied" if role in writers else "forbidden" for role in ROLES}
    if (entity, operation) == ("project", "create"):
        # An admin may create a project, but not for another company's client.
        expected_statuses["other_admin"] = "invalid"
    assert statuses == expected_statuses


@pytest.mark.parametrize("entity", ENTITY_BY_NAME)
def test_readers(
    admin: Device, shared_project: SurveyProject, devices: dict[str, Device], entity: str
) -> None:
    change = shared_project.build_create(entity)
    admin.apply(change)

    readers = {role for role in ROLES if change["entityId"] in devices[role].pull().records[entity]}

    assert readers == (MEMBERS if entity in MEMBER_ONLY_ENTITIES else PARTICIPANTS)


@pytest.mark.parametrize("entity", ENTITY_BY_NAME)
def test_create_of_an_existing_id_reveals_the_record_to_readers_only(
    admin: Device, shared_project: SurveyProject, devices: dict[str, Device], entity: str
) -> None:
    change = shared_project.build_create(entity)
    admin.apply(change)

    results = {role: devices[role].push_one(change) for role in ROLES if role != "admin"}

    readers = {role for role, result in results.items() if {"record", "version"} & set(result)}
    assert readers == ({"surveyor"} if entity in MEMBER_ONLY_ENTITIES else {"surveyor", "partner"})


@pytest.mark.parametrize("entity", ["part", "drawing"])
def test_partner_deletes_their_own_plan_records(
    partner: Device, shared_project: SurveyProject, entity: str
) -> None:
    record_id = partner.create(entity, projectId=shared_project.id)

    assert partner.delete(entity, record_id)["status"] == "applied"


@pytest.mark.parametrize("kind", ["prelim", "prelimAlt", "analysisRequest", "govCsv"])
def test_partner_creates_no_report(
    partner: Device, shared_project: SurveyProject, kind: str
) -> None:
    result = partner.push_one(shared_project.build_create("reportFile", kind=kind))

    assert result["status"] == "forbidden"


def test_partner_cannot_edit_the_header_of_an_assigned_project(
    partner: Device, shared_project: SurveyProject
) -> None:
    result = partner.update("project", shared_project.id, name="変更")

    assert (result["status"], result["record"]["name"]) == ("forbidden", "港南ビル解体")


@pytest.mark.parametrize(
    ("entity", "field", "attribute"),
    [
        ("plot", "partId", "part_id"),
        ("plot", "drawingId", "drawing_id"),
        ("shape", "partId", "part_id"),
        ("shape", "drawingId", "drawing_id"),
        ("photo", "partId", "part_id"),
    ],
)
@pytest.mark.parametrize("owner_fixture", ["company", "other_company"])
def test_reference_to_another_project_is_invalid(
    request: pytest.FixtureRequest,
    admin: Device,
    project: SurveyProject,
    owner_fixture: str,
    entity: str,
    field: str,
    attribute: str,
) -> None:
    other_project = request.getfixturevalue(owner_fixture).create_project()
    change = project.build_create(entity, **{field: getattr(other_project, attribute)})

    error = admin.push_one(change)["error"]

    assert (error["code"], list(error["fields"])) == ("invalid_reference", [field])


@pytest.mark.parametrize(
    ("entity", "field"),
    [
        ("drawing", "fileKey"),
        ("drawing", "rasterFileKey"),
        ("drawing", "thumbnailFileKey"),
        ("photo", "fileKey"),
        ("photo", "thumbnailFileKey"),
        ("reportFile", "fileKey"),
    ],
)
@pytest.mark.parametrize("owner_fixture", ["company", "other_company"])
def test_file_key_of_another_project_is_invalid(
    request: pytest.FixtureRequest,
    admin: Device,
    project: SurveyProject,
    owner_fixture: str,
    entity: str,
    field: str,
) -> None:
    owner: OwnerCompany = request.getfixturevalue(owner_fixture)
    report_file = owner.create_project().build_create("reportFile")
    owner.admin.apply(report_file)

    result = admin.push_one(
        project.build_create(entity, **{field: report_file["payload"]["fileKey"]})
    )

    assert list(result["error"]["fields"]) == [field]


def test_only_the_companys_partners_can_be_assigned(
    admin: Device, project: SurveyProject, other_company: OwnerCompany
) -> None:
    company_ids = [other_company.partner.company_id, other_company.id, admin.company_id]

    results = [
        admin.update("project", project.id, partnerCompanyIds=[item]) for item in company_ids
    ]

    assert [result["error"]["code"] for result in results] == ["invalid_reference"] * 3


def test_surveyor_of_a_part_belongs_to_the_company(
    admin: Device, project: SurveyProject, other_company: OwnerCompany
) -> None:
    result = admin.update("part", project.part_id, surveyedBy=other_company.admin.user_id)

    assert list(result["error"]["fields"]) == ["surveyedBy"]


def test_record_cannot_move_to_another_project(
    company: OwnerCompany, admin: Device, project: SurveyProject
) -> None:
    result = admin.update("part", project.part_id, projectId=company.create_project().id)

    assert list(result["error"]["fields"]) == ["projectId"]
