import pytest

from tests.support.companies import SurveyProject
from tests.support.devices import Device
from tests.support.payloads import build_change, generate_id


@pytest.fixture
def plot_id(admin: Device, project: SurveyProject) -> str:
    return admin.create("plot", partId=project.part_id, drawingId=project.drawing_id)


def test_delete_with_an_unseen_child_is_a_conflict(
    admin: Device, project: SurveyProject, plot_id: str
) -> None:
    photo_id = admin.create("photo", partId=project.part_id)

    result = admin.delete("part", project.part_id, childIds=[plot_id])

    assert (result["status"], result["error"]["code"]) == ("conflict", "unseen_children")
    assert set(result["error"]["childIds"]) == {plot_id, photo_id}


def test_child_created_earlier_in_the_push_counts(admin: Device, project: SurveyProject) -> None:
    results = admin.push(
        project.build_create("shape"), build_change("drawing", project.drawing_id, "delete")
    )

    assert results[1]["error"]["code"] == "unseen_children"


def test_child_hidden_by_its_other_parent_does_not_count(
    admin: Device, project: SurveyProject, plot_id: str
) -> None:
    admin.delete("drawing", project.drawing_id, childIds=[plot_id])

    assert admin.delete("part", project.part_id)["status"] == "applied"


def test_delete_of_an_edited_record_is_a_conflict(admin: Device, project: SurveyProject) -> None:
    admin.update("part", project.part_id, notes="吹付けあり")

    assert admin.delete("part", project.part_id)["error"]["code"] == "version_conflict"


def test_delete_hides_children(admin: Device, project: SurveyProject, plot_id: str) -> None:
    admin.pull()

    admin.delete("part", project.part_id, childIds=[plot_id])

    assert admin.pull().deleted_ids == {project.part_id, plot_id}


def test_delete_of_a_part_keeps_its_impact_area(admin: Device, project: SurveyProject) -> None:
    shape_id = admin.create("shape", drawingId=project.drawing_id, partId=project.part_id)

    admin.apply(build_change("part", project.part_id, "delete"))

    assert admin.update("shape", shape_id, stroke="#000000")["status"] == "applied"


def test_second_delete_is_applied_without_a_new_version(
    admin: Device, surveyor: Device, project: SurveyProject
) -> None:
    admin.delete("part", project.part_id)

    result = surveyor.delete("part", project.part_id)

    assert (result["status"], result["version"]) == ("applied", 2)


def test_edit_of_a_deleted_record_is_a_conflict(admin: Device, project: SurveyProject) -> None:
    admin.delete("part", project.part_id)

    result = admin.update("part", project.part_id, room="倉庫")

    assert (result["error"]["code"], result["isDeleted"]) == ("record_deleted", True)


def test_plot_names_each_deleted_parent(admin: Device, project: SurveyProject) -> None:
    admin.delete("part", project.part_id)
    admin.delete("drawing", project.drawing_id)

    result = admin.push_one(project.build_create("plot"))

    assert result["status"] == "conflict"
    assert result["error"]["deletedParents"] == [
        {"entity": "drawing", "id": project.drawing_id},
        {"entity": "part", "id": project.part_id},
    ]


def test_restore_returns_hidden_children_unchanged(
    admin: Device, project: SurveyProject, plot_id: str
) -> None:
    plot = admin.pull().records["plot"][plot_id]
    admin.delete("part", project.part_id, childIds=[plot_id])
    admin.pull()

    admin.restore("part", project.part_id)

    assert admin.pull().records["plot"] == {plot_id: plot}


def test_delete_and_restore_in_one_push_resend_children(
    admin: Device, project: SurveyProject, plot_id: str
) -> None:
    admin.pull()

    admin.apply(
        build_change("part", project.part_id, "delete", {"childIds": [plot_id]}),
        build_change("part", project.part_id, "restore"),
    )

    assert list(admin.pull().records["plot"]) == [plot_id]


def test_restore_leaves_a_separately_deleted_child_deleted(
    admin: Device, project: SurveyProject, plot_id: str
) -> None:
    admin.delete("plot", plot_id)
    admin.delete("part", project.part_id)

    admin.restore("part", project.part_id)

    assert admin.pull().deleted_ids == {plot_id}


def test_restore_applies_its_fields(admin: Device, project: SurveyProject) -> None:
    admin.delete("part", project.part_id)

    result = admin.restore("part", project.part_id, 2, room="倉庫")

    assert (result["status"], result["record"]["room"]) == ("applied", "倉庫")


def test_restore_with_fields_overwrites_nothing_unseen(
    admin: Device, project: SurveyProject
) -> None:
    admin.delete("part", project.part_id)
    admin.restore("part", project.part_id, 2, room="倉庫")

    assert admin.restore("part", project.part_id, 2, room="廊下")["status"] == "conflict"


def test_deleted_sample_can_be_entered_again(admin: Device, project: SurveyProject) -> None:
    record_id = admin.create("sample", projectId=project.id, labName="分析所")
    admin.delete("sample", record_id)

    admin.create("sample", projectId=project.id, result="notDetected")

    sample = admin.pull().records["sample"][record_id]
    assert (sample["version"], sample["result"], sample["labName"]) == (3, "notDetected", None)


def test_sample_entered_again_changes_no_other_sample_of_the_push(
    admin: Device, project: SurveyProject
) -> None:
    admin.delete("sample", admin.create("sample", projectId=project.id, sampleId="S-1"))
    other_id = admin.create("sample", projectId=project.id, sampleId="S-2", labName="Lab")

    admin.apply(
        project.build_create("sample", sampleId="S-1"),
        build_change("sample", other_id, "update", {"method": "JIS A 1481-1"}),
    )

    assert admin.pull().records["sample"][other_id]["labName"] == "Lab"


def test_create_does_not_replace_a_deleted_part(admin: Device, project: SurveyProject) -> None:
    admin.delete("part", project.part_id)

    result = admin.push_one(project.build_create("part") | {"entityId": project.part_id})

    assert result["error"]["code"] == "record_deleted"


def test_client_of_a_project_cannot_be_deleted(admin: Device, project: SurveyProject) -> None:
    assert admin.delete("client", project.client_id)["error"]["code"] == "client_in_use"


def test_project_for_a_deleted_client_is_a_conflict(admin: Device, project: SurveyProject) -> None:
    client_id = admin.create("client")
    admin.delete("client", client_id)

    result = admin.push_one(project.build_create("project", clientId=client_id))

    assert result["error"]["deletedParents"] == [{"entity": "client", "id": client_id}]


def test_change_of_an_unknown_record_is_forbidden(admin: Device) -> None:
    assert admin.update("part", generate_id(), room="倉庫")["status"] == "forbidden"
