import errno
import hashlib
import os
import time
import tracemalloc
from pathlib import Path
from urllib.parse import quote

import pytest
from flask import Flask
from werkzeug.test import EnvironBuilder

from sekimap.files.storage import MAX_STAGING_SECONDS
from sekimap.limits import MAX_FILE_BYTES, MEBIBYTE
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device, build_bearer_header
from tests.support.payloads import generate_id


@pytest.fixture
def file_key() -> str:
    return generate_id()


def list_stored_files(app: Flask, project: SurveyProject) -> list[Path]:
    directory = app.config["STORAGE_DIRECTORY"]
    return [*directory.glob(f"projects/{project.id}/*"), *directory.glob("staging/*")]


def test_download_is_an_attachment_with_the_original_name(
    admin: Device, project: SurveyProject, file_key: str
) -> None:
    admin.upload(project.id, file_key, b"%PDF", file_name="平面図.pdf")

    response = admin.download(file_key)

    assert (response.data, response.mimetype) == (b"%PDF", "application/octet-stream")
    disposition = response.headers["Content-Disposition"]
    assert disposition.startswith("attachment;")
    assert disposition.endswith(quote("平面図.pdf"))


def test_file_name_is_never_a_path(
    app: Flask, admin: Device, project: SurveyProject, file_key: str
) -> None:
    admin.upload(project.id, file_key, b"photo", file_name="../a\x00.jpg")

    assert [path.name for path in list_stored_files(app, project)] == [file_key]
    assert admin.download(file_key).data == b"photo"


def test_repeated_upload_replaces_a_lost_file(
    app: Flask, admin: Device, project: SurveyProject, file_key: str
) -> None:
    admin.upload(project.id, file_key, b"photo")
    list_stored_files(app, project)[0].unlink()
    assert admin.download(file_key).status_code == 404

    admin.upload(project.id, file_key, b"photo")

    assert admin.download(file_key).data == b"photo"


def test_other_bytes_do_not_replace_a_stored_file(
    admin: Device, project: SurveyProject, file_key: str
) -> None:
    admin.upload(project.id, file_key, b"photo")

    response = admin.upload(project.id, file_key, b"other photo")

    assert (response.status_code, admin.download(file_key).data) == (409, b"photo")


def test_truncated_upload_leaves_nothing(
    app: Flask, admin: Device, project: SurveyProject, file_key: str
) -> None:
    sha256 = hashlib.sha256(b"photo").hexdigest()

    response = admin.upload(project.id, file_key, b"pho", sha256=sha256)

    assert response.get_json()["error"]["code"] == "checksum_mismatch"
    assert list_stored_files(app, project) == []


@pytest.mark.parametrize(("age_seconds", "is_kept"), [(0, True), (MAX_STAGING_SECONDS + 1, False)])
def test_upload_removes_only_abandoned_staged_files(
    app: Flask, admin: Device, project: SurveyProject, age_seconds: int, is_kept: bool
) -> None:
    staged_path = app.config["STORAGE_DIRECTORY"] / "staging" / "other-upload.tmp"
    staged_path.parent.mkdir(parents=True, exist_ok=True)
    staged_path.touch()
    os.utime(staged_path, (0, time.time() - age_seconds))

    admin.upload(project.id, generate_id(), b"photo")

    assert staged_path.exists() == is_kept
    staged_path.unlink(missing_ok=True)


def test_upload_of_the_maximum_size_is_streamed(
    app: Flask, admin: Device, project: SurveyProject, file_key: str, tmp_path: Path
) -> None:
    path = tmp_path / "scan.pdf"
    path.write_bytes(bytes(MAX_FILE_BYTES))
    sha256 = hashlib.sha256(path.read_bytes()).hexdigest()
    with path.open("rb") as file:
        request = EnvironBuilder(
            "/files",
            method="POST",
            headers=build_bearer_header(admin.access_token),
            data={"fileKey": file_key, "projectId": project.id, "sha256": sha256, "file": file},
        ).get_request()

    tracemalloc.start()
    response = app.test_client().open(request)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 200
    assert peak_bytes < 10 * MEBIBYTE


@pytest.mark.parametrize("excess_bytes", [1, MEBIBYTE])
def test_larger_upload_is_refused_with_the_limit(
    admin: Device, project: SurveyProject, file_key: str, excess_bytes: int
) -> None:
    response = admin.upload(project.id, file_key, bytes(MAX_FILE_BYTES + excess_bytes))

    assert response.status_code == 413
    assert str(MAX_FILE_BYTES) in response.get_json()["error"]["message"]


def test_full_volume_has_its_own_code_and_leaves_nothing(
    app: Flask,
    admin: Device,
    project: SurveyProject,
    file_key: str,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    def raise_no_space(_descriptor: int) -> None:
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", raise_no_space)

    response = admin.upload(project.id, file_key, b"photo")

    assert (response.status_code, response.get_json()["error"]["code"]) == (507, "storage_full")
    assert list_stored_files(app, project) == []


def test_text_in_place_of_the_file_is_invalid(
    admin: Device, project: SurveyProject, file_key: str
) -> None:
    form = {"fileKey": file_key, "projectId": project.id, "sha256": "a" * 64, "file": "text"}

    response = admin.request("POST", "/files", data=form, content_type="multipart/form-data")

    assert list(response.get_json()["error"]["fields"]) == ["file"]


def test_record_syncs_before_its_file(
    admin: Device, partner: Device, shared_project: SurveyProject, file_key: str
) -> None:
    partner.create("photo", partId=shared_project.part_id, fileKey=file_key)
    assert admin.download(file_key).status_code == 404

    partner.upload(shared_project.id, file_key, b"photo")

    assert admin.download(file_key).data == b"photo"


def test_outsiders_cannot_upload(
    partner: Device, other_company: OwnerCompany, project: SurveyProject, file_key: str
) -> None:
    outsiders = [partner, other_company.admin]

    statuses = [device.upload(project.id, file_key, b"photo").status_code for device in outsiders]

    assert statuses == [403, 403]


def test_outsiders_cannot_download(
    admin: Device,
    partner: Device,
    other_company: OwnerCompany,
    project: SurveyProject,
    file_key: str,
) -> None:
    admin.upload(project.id, file_key, b"photo")

    statuses = [device.download(file_key).status_code for device in (partner, other_company.admin)]

    assert statuses == [404, 404]


def test_key_of_another_project_cannot_be_uploaded(
    admin: Device, other_company: OwnerCompany, project: SurveyProject, file_key: str
) -> None:
    admin.create("photo", partId=project.part_id, fileKey=file_key)

    response = other_company.admin.upload(other_company.create_project().id, file_key, b"photo")

    assert response.status_code == 403


def test_partner_cannot_fill_the_pending_upload_of_another_user(
    admin: Device, partner: Device, shared_project: SurveyProject, file_key: str
) -> None:
    admin.create("photo", partId=shared_project.part_id, fileKey=file_key)

    assert partner.upload(shared_project.id, file_key, b"other photo").status_code == 403


def test_partner_cannot_reach_a_government_csv_through_a_photo(
    admin: Device, partner: Device, shared_project: SurveyProject, file_key: str
) -> None:
    admin.upload(shared_project.id, file_key, b"csv")
    admin.create("reportFile", projectId=shared_project.id, kind="govCsv", fileKey=file_key)
    partner.create("photo", partId=shared_project.part_id, fileKey=file_key)

    assert [device.download(file_key).status_code for device in (admin, partner)] == [200, 404]
