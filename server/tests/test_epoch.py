import pytest
from flask import Flask

from tests.support.companies import SurveyProject
from tests.support.devices import Device
from tests.support.payloads import build_create


@pytest.fixture
def stale_cursor(app: Flask, admin: Device, project: SurveyProject) -> str:
    cursor = admin.pull_page()["cursor"]
    assert app.test_cli_runner().invoke(args=["advance-epoch"]).exit_code == 0
    return cursor


def test_pull_with_a_stale_cursor_is_gone(admin: Device, stale_cursor: str) -> None:
    response = admin.request("GET", "/sync/pull", query_string={"since": stale_cursor})

    assert (response.status_code, response.get_json()["error"]["code"]) == (410, "epoch_mismatch")


def test_push_with_a_stale_cursor_applies_nothing(admin: Device, stale_cursor: str) -> None:
    change = build_create("client")

    response = admin.request(
        "POST", "/sync/push", json={"changes": [change], "cursor": stale_cursor}
    )

    assert response.status_code == 410
    assert change["entityId"] not in admin.pull_all().record_ids


def test_full_pull_yields_a_usable_cursor(admin: Device, stale_cursor: str) -> None:
    admin.pull_all()

    response = admin.request("POST", "/sync/push", json={"changes": [], "cursor": admin.cursor})

    assert response.status_code == 200


def test_cursor_beyond_the_counter_is_gone(admin: Device) -> None:
    epoch, revision = admin.pull_page()["cursor"].split(".")

    response = admin.request("GET", f"/sync/pull?since={epoch}.{int(revision) + 1}")

    assert response.status_code == 410
