from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import pytest

from sekimap.limits import MAX_JSON_BYTES, MAX_PROJECT_PART_COUNT, MAX_PUSH_CHANGE_COUNT
from sekimap.sync.schemas import PushResponse
from sekimap.sync.signals import records_changed
from tests.support.companies import SurveyProject
from tests.support.devices import Device
from tests.support.payloads import Json, build_change, build_create, generate_id


@contextmanager
def capture_signals() -> Iterator[list[Json]]:
    events: list[Json] = []

    def record_event(_sender: object, **event: Any) -> None:
        events.append(event)

    with records_changed.connected_to(record_event):
        yield events


def test_update_changes_only_the_fields_of_its_payload(
    admin: Device, surveyor: Device, project: SurveyProject
) -> None:
    part = admin.pull().records["part"][project.part_id]

    surveyor.update("part", project.part_id, room="倉庫")

    updated_part = admin.pull().records["part"][project.part_id]
    expected_changes = {"room": "倉庫", "version": 2, "updatedBy": surveyor.user_id}
    assert updated_part == part | expected_changes | {"updatedAt": updated_part["updatedAt"]}


def test_one_push_updates_different_fields_of_each_record(admin: Device) -> None:
    first_id = admin.create("client", phone="03-1111-1111", address="東京都")
    second_id = admin.create("client", phone="06-2222-2222", address="大阪府")

    admin.apply(
        build_change("client", first_id, "update", {"phone": None}),
        build_change("client", second_id, "update", {"address": "京都府"}),
    )

    clients = admin.pull().records["client"]
    assert (clients[first_id]["phone"], clients[first_id]["address"]) == (None, "東京都")
    assert (clients[second_id]["phone"], clients[second_id]["address"]) == (
        "06-2222-2222",
        "京都府",
    )


def test_changes_of_one_push_see_their_predecessors(admin: Device) -> None:
    client = build_create("client")
    project = build_create("project", clientId=client["entityId"])
    rename = build_change("project", project["entityId"], "update", {"name": "新館"})

    results = admin.push(client, project, rename)

    assert [result["version"] for result in results] == [1, 1, 2]


def test_server_derives_an_omitted_project_id(admin: Device, project: SurveyProject) -> None:
    photo_id = admin.create("photo", partId=project.part_id)

    assert admin.pull().records["photo"][photo_id]["projectId"] == project.id


def test_drawing_thumbnail_defaults_to_its_raster(admin: Device, project: SurveyProject) -> None:
    change = project.build_create("drawing")
    del change["payload"]["thumbnailFileKey"]
    admin.apply(change)

    drawing = admin.pull().records["drawing"][change["entityId"]]

    assert drawing["thumbnailFileKey"] == drawing["rasterFileKey"]


def test_payload_cannot_set_server_fields(admin: Device) -> None:
    client_id = admin.create("client", version=7, companyId=generate_id(), createdBy=generate_id())

    client = admin.pull().records["client"][client_id]

    expected_fields = {"version": 1, "companyId": admin.company_id, "createdBy": admin.user_id}
    assert client == client | expected_fields


@pytest.mark.parametrize("base_version", [0, 2])
def test_unequal_base_version_is_a_conflict(
    admin: Device, project: SurveyProject, base_version: int
) -> None:
    result = admin.update("part", project.part_id, base_version, room="倉庫")

    assert (result["status"], result["error"]["code"]) == ("conflict", "version_conflict")
    assert (result["version"], result["record"]["room"]) == (1, "機械室")


def test_second_create_of_one_id_is_a_conflict(
    admin: Device, surveyor: Device, project: SurveyProject
) -> None:
    admin.create("govReport", projectId=project.id, contractorName="先着")

    result = surveyor.push_one(project.build_create("govReport"))

    assert result["error"]["code"] == "already_exists"
    assert result["record"]["contractorName"] == "先着"


def test_repeated_push_is_applied_once(admin: Device, project: SurveyProject) -> None:
    change = build_change("part", project.part_id, "update", {"room": "倉庫"})

    first_result, second_result = admin.push_one(change), admin.push_one(change)

    assert first_result == second_result == {"id": change["id"], "status": "applied", "version": 2}
    assert admin.pull().records["part"][project.part_id]["version"] == 2


def test_repeated_conflict_carries_the_current_record(
    admin: Device, project: SurveyProject
) -> None:
    change = build_change("part", project.part_id, "update", {"room": "倉庫"}, base_version=2)
    admin.push(change)
    admin.update("part", project.part_id, room="廊下")

    result = admin.push_one(change)

    assert (result["status"], result["record"]["room"]) == ("conflict", "廊下")


def test_stored_results_are_private_to_their_user(admin: Device, surveyor: Device) -> None:
    first_change = build_create("client")
    second_change = build_create("client") | {"id": first_change["id"]}

    admin.apply(first_change)
    surveyor.apply(second_change)

    assert len(admin.pull().records["client"]) == 2


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"id": "not-a-uuid"}, "id"),
        ({"entity": "user"}, "entity"),
        ({"entityId": 7}, "entityId"),
        ({"op": "merge"}, "op"),
        ({"payload": "text"}, "payload"),
        ({"payload": {"name": ["list"]}}, "name"),
        ({"payload": {"name": "a", "\x00": 1}}, "\\x00"),
        ({"baseVersion": 2**40}, "baseVersion"),
        ({"baseVersion": "0"}, "baseVersion"),
        ({"payload": []}, "payload"),
    ],
)
def test_malformed_change_blocks_no_other(
    admin: Device, overrides: Json, expected_field: str
) -> None:
    results = admin.push(build_create("client") | overrides, build_create("client"))

    assert [result["status"] for result in results] == ["invalid", "applied"]
    assert list(results[0]["error"]["fields"]) == [expected_field]


def test_child_of_a_refused_create_can_be_sent_again(admin: Device, project: SurveyProject) -> None:
    part = project.build_create("part", plannedAction="sample")
    photo = project.build_create("photo", partId=part["entityId"])
    assert admin.push(part, photo)[1]["error"]["code"] == "parent_refused"

    fixed_part = part | {"id": generate_id(), "payload": part["payload"] | {"sampleCount": 1}}

    assert [result["status"] for result in admin.push(fixed_part, photo)] == ["applied"] * 2


def test_results_match_the_response_schema(admin: Device, project: SurveyProject) -> None:
    results = admin.push(
        build_change("part", project.part_id, "delete"),
        build_change("part", project.part_id, "update"),
        project.build_create("photo"),
    )

    response = PushResponse.model_validate({"results": results}, context={"record_id": None})

    assert [result.is_deleted for result in response.results] == [None, True, None]


def test_signal_names_the_partners_of_a_renamed_client(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    with capture_signals() as events:
        admin.update("client", shared_project.client_id, name="新社名")

    assert [event["partner_company_ids"] for event in events] == [{partner.company_id}]


def test_signal_omits_partners_for_the_government_form(
    admin: Device, shared_project: SurveyProject
) -> None:
    with capture_signals() as events:
        admin.create("govReport", projectId=shared_project.id)

    assert [event["partner_company_ids"] for event in events] == [set()]


def test_refused_push_sends_no_signal(admin: Device) -> None:
    with capture_signals() as events:
        admin.push(build_create("client", name=""))

    assert events == []


def test_signal_names_a_partner_who_lost_access(
    admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    with capture_signals() as events:
        admin.update("project", shared_project.id, partnerCompanyIds=[])

    assert events == [
        {"owner_company_id": admin.company_id, "partner_company_ids": {partner.company_id}}
    ]


def test_too_many_changes_are_refused_with_the_limit(admin: Device) -> None:
    changes = [build_create("client") for _ in range(MAX_PUSH_CHANGE_COUNT + 1)]

    response = admin.request("POST", "/sync/push", json={"changes": changes})

    assert response.status_code == 422
    assert str(MAX_PUSH_CHANGE_COUNT) in response.get_json()["error"]["fields"]["changes"]


def test_oversized_push_is_refused_with_the_limit(admin: Device) -> None:
    changes = [build_create("client", name="a" * MAX_JSON_BYTES)]

    response = admin.request("POST", "/sync/push", json={"changes": changes})

    assert response.status_code == 413
    assert str(MAX_JSON_BYTES) in response.get_json()["error"]["message"]


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_chunked_push_has_the_same_size_limit(
    admin: Device, excess_bytes: int, expected_status: int
) -> None:
    response = admin.request(
        "POST",
        "/sync/push",
        data='{"changes": []}'.ljust(MAX_JSON_BYTES + excess_bytes),
        content_type="application/json",
        environ_overrides={"HTTP_TRANSFER_ENCODING": "chunked", "wsgi.input_terminated": True},
    )

    assert response.status_code == expected_status


def test_project_holds_a_limited_number_of_parts(admin: Device, project: SurveyProject) -> None:
    creates = [
        project.build_create("part", partNumber=number)
        for number in range(2, MAX_PROJECT_PART_COUNT + 1)
    ]
    for start in range(0, len(creates), MAX_PUSH_CHANGE_COUNT):
        admin.apply(*creates[start : start + MAX_PUSH_CHANGE_COUNT])

    results = admin.push(
        project.build_create("part"),
        build_change("part", project.part_id, "delete"),
        project.build_create("part"),
        build_change("part", project.part_id, "restore"),
    )

    error_codes = [result.get("error", {}).get("code") for result in results]
    assert error_codes == ["limit_exceeded", None, None, "limit_exceeded"]
