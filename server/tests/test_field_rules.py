import pytest

from sekimap.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SHAPE_POINT_COUNT
from tests.support.companies import SurveyProject
from tests.support.devices import Device
from tests.support.payloads import Json, generate_id

TRIANGLE = [[0, 0], [1, 0], [0, 1]]

INVALID_FIELDS = [
    ("client", {"name": "\u3000"}, "name"),
    ("client", {"name": "あ" * (MAX_NAME_LENGTH + 1)}, "name"),
    ("client", {"name": "a\x00b"}, "name"),
    ("client", {"name": "\ud83d"}, "name"),
    ("client", {"contact_name": "a"}, "contact_name"),
    ("project", {"status": "archived"}, "status"),
    ("project", {"surveyTo": "2026-05-10"}, "surveyTo"),
    ("project", {"surveyFrom": "2026-02-30"}, "surveyFrom"),
    ("project", {"floorAreaM2": float("nan")}, "floorAreaM2"),
    ("project", {"floorAreaM2": 10**400}, "floorAreaM2"),
    ("project", {"yearBuilt": "1978"}, "yearBuilt"),
    ("part", {"plannedAction": "sample"}, "sampleCount"),
    ("part", {"sampleCount": 11}, "sampleCount"),
    ("part", {"judgement": "present"}, "level"),
    ("part", {"judgement": "deemedPresent"}, "level"),
    ("part", {"level": 4}, "level"),
    ("part", {"level": True}, "level"),
    ("part", {"notes": "a" * (MAX_NOTE_LENGTH + 1)}, "notes"),
    ("part", {"order": 2**63}, "order"),
    ("part", {"partNumber": 2**31 - 1}, "partNumber"),
    ("part", {"surveyedAt": "2026-05-11T08:30:00"}, "surveyedAt"),
    ("part", {"projectId": None}, "projectId"),
    ("drawing", {"pageIndex": 200}, "pageIndex"),
    ("plot", {"x": 1.01}, "x"),
    ("shape", {"points": TRIANGLE}, "points"),
    ("shape", {"points": [[0, 0], [1, -0.1]]}, "points"),
    ("shape", {"kind": "polygon", "points": TRIANGLE[:2]}, "points"),
    ("shape", {"kind": "polygon", "points": [[0, 0]] * (MAX_SHAPE_POINT_COUNT + 1)}, "points"),
    ("shape", {"kind": "impact", "points": [[0.1, 0.2], [0.2, 0.4], [0.3, 0.6]]}, "points"),
    ("shape", {"kind": "text", "points": [[0, 0]]}, "text"),
    ("shape", {"stroke": "red"}, "stroke"),
    ("photo", {"boardText": {"project": "a"}}, "boardText"),
    ("govReport", {"extra": {"key\x00": "a"}}, "extra"),
    ("sample", {"asbestosTypes": ["glass"]}, "asbestosTypes"),
]
VALID_FIELDS = [
    ("client", {"name": "𠮷" * MAX_NAME_LENGTH}),
    ("client", {"name": "'); DROP TABLE clients; -- %s :name \\u0000"}),
    ("part", {"notes": "行\n" * (MAX_NOTE_LENGTH // 2), "order": -(2**53 - 1)}),
    ("part", {"judgement": "present", "level": 1, "quantity": 0.1 + 0.2, "quantityUnit": "m2"}),
    ("shape", {"kind": "impact", "points": TRIANGLE, "level": 1.0, "fill": "#FF0000"}),
    ("shape", {"kind": "polygon", "points": [[0.5, 0.5]] * MAX_SHAPE_POINT_COUNT}),
    ("govReport", {"contractorCorpNo": "123", "workStart": "2020-01-02", "workEnd": "2020-01-01"}),
]


@pytest.mark.parametrize(("entity", "fields", "expected_field"), INVALID_FIELDS)
def test_invalid_field_is_named(
    admin: Device, project: SurveyProject, entity: str, fields: Json, expected_field: str
) -> None:
    result = admin.push_one(project.build_create(entity, **fields))

    assert (result["status"], list(result["error"]["fields"])) == ("invalid", [expected_field])


@pytest.mark.parametrize(("entity", "fields"), VALID_FIELDS)
def test_valid_fields_are_stored_unchanged(
    admin: Device, project: SurveyProject, entity: str, fields: Json
) -> None:
    change = project.build_create(entity, **fields)
    admin.apply(change)

    record = admin.pull().records[entity][change["entityId"]]

    assert {name: record[name] for name in fields} == fields


@pytest.mark.parametrize(("entity", "fields", "expected_field"), INVALID_FIELDS)
def test_invalid_field_of_an_update_is_named(
    admin: Device, project: SurveyProject, entity: str, fields: Json, expected_field: str
) -> None:
    create = project.build_create(entity)
    admin.apply(create)

    result = admin.update(entity, create["entityId"], **fields)

    assert (result["status"], list(result["error"]["fields"])) == ("invalid", [expected_field])


@pytest.mark.parametrize(("entity", "fields"), VALID_FIELDS)
def test_valid_fields_of_an_update_are_stored_unchanged(
    admin: Device, project: SurveyProject, entity: str, fields: Json
) -> None:
    create = project.build_create(entity)
    admin.apply(create)
    admin.update(entity, create["entityId"], **fields)

    record = admin.pull().records[entity][create["entityId"]]

    assert {name: record[name] for name in fields} == fields


def test_rules_apply_to_the_merged_record(admin: Device, project: SurveyProject) -> None:
    admin.update("part", project.part_id, judgement="present", level=1)

    result = admin.update("part", project.part_id, 2, level=None)

    assert (list(result["error"]["fields"]), result["record"]["level"]) == (["level"], 1)


@pytest.mark.parametrize("entity", ["govReport", "sample"])
def test_derived_id_is_enforced(admin: Device, project: SurveyProject, entity: str) -> None:
    change = project.build_create(entity) | {"entityId": generate_id()}

    assert admin.push_one(change)["status"] == "invalid"


def test_sample_id_cannot_change(admin: Device, project: SurveyProject) -> None:
    record_id = admin.create("sample", projectId=project.id, sampleId="S-1")

    assert list(admin.update("sample", record_id, sampleId="S-2")["error"]["fields"]) == [
        "sampleId"
    ]
