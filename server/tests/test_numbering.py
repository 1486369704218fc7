import unicodedata

from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device


def test_colliding_part_gets_the_next_number_above_the_batch(
    admin: Device, project: SurveyProject
) -> None:
    results = admin.push(*(project.build_create("part", partNumber=number) for number in (1, 2, 3)))

    assert [result.get("record", {}).get("partNumber") for result in results] == [4, None, None]


def test_number_of_a_deleted_part_is_not_reused(admin: Device, project: SurveyProject) -> None:
    admin.delete("part", project.part_id)

    result = admin.push_one(project.build_create("part", partNumber=1))

    assert result["record"]["partNumber"] == 2


def test_repeated_push_reports_the_assigned_number(admin: Device, project: SurveyProject) -> None:
    change = project.build_create("part", partNumber=1)
    admin.push(change)

    assert admin.push_one(change)["record"]["partNumber"] == 2


def test_part_number_cannot_change(admin: Device, project: SurveyProject) -> None:
    result = admin.update("part", project.part_id, partNumber=9)

    assert list(result["error"]["fields"]) == ["partNumber"]


def test_report_versions_count_per_name_and_project(company: OwnerCompany, admin: Device) -> None:
    first_project, second_project = company.create_project(), company.create_project()

    results = admin.push(
        first_project.build_create("reportFile", fileName="a.xlsx"),
        first_project.build_create("reportFile", fileName="a.xlsx"),
        first_project.build_create("reportFile", fileName="b.xlsx"),
        second_project.build_create("reportFile", fileName="a.xlsx"),
    )

    assert [result["record"]["version"] for result in results] == [1, 2, 1, 1]


def test_decomposed_file_name_counts_as_the_same_name(
    admin: Device, project: SurveyProject
) -> None:
    admin.create("reportFile", projectId=project.id, fileName="ビル.xlsx")
    decomposed_name = unicodedata.normalize("NFD", "ビル.xlsx")

    result = admin.push_one(project.build_create("reportFile", fileName=decomposed_name))

    assert result["version"] == 2
