"""A signed-in user who talks to the server over its HTTP API."""

import hashlib
import io
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any

from flask import Flask
from werkzeug.test import TestResponse

from tests.support.payloads import Json, build_change, build_create


def build_bearer_header(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


@dataclass
class PulledChanges:
    """The pages of one pull, combined. `records` is keyed by entity, then by id."""

    records: dict[str, dict[str, Json]] = field(default_factory=lambda: defaultdict(dict))
    deleted_ids: set[str] = field(default_factory=set)
    purged_project_ids: list[str] = field(default_factory=list)

    @property
    def record_ids(self) -> set[str]:
        return {record_id for records in self.records.values() for record_id in records}


class Device:
    def __init__(self, app: Flask, email: str, password: str) -> None:
        self.app = app
        self.email = email
        self.password = password
        self.cursor: str | None = None
        response = app.test_client().post(
            "/auth/login", json={"email": email, "password": password}
        )
        assert response.status_code == 200, response.text
        session = response.get_json()
        self.access_token: str = session["accessToken"]
        self.refresh_token: str = session["refreshToken"]
        self.user_id: str = session["user"]["id"]
        self.company_id: str = session["user"]["companyId"]

    def request(self, method: str, path: str, **options: Any) -> TestResponse:
        headers = build_bearer_header(self.access_token)
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def push(self, *changes: Json) -> list[Json]:
        response = self.request("POST", "/sync/push", json={"changes": changes})
        assert response.status_code == 200, response.text
        return response.get_json()["results"]

    def push_one(self, change: Json) -> Json:
        return self.push(change)[0]

    def apply(self, *changes: Json) -> None:
        """Pushes changes that must succeed."""
        refusals = [result for result in self.push(*changes) if result["status"] != "applied"]
        assert refusals == []

    def create(self, entity: str, **fields: Any) -> str:
        change = build_create(entity, **fields)
        self.apply(change)
        return change["entityId"]

    def update(self, entity: str, entity_id: str, base_version: int = 1, **fields: Any) -> Json:
        return self.push_one(build_change(entity, entity_id, "update", fields, base_version))

    def delete(self, entity: str, entity_id: str, base_version: int = 1, **payload: Any) -> Json:
        return self.push_one(build_change(entity, entity_id, "delete", payload, base_version))

    def restore(self, entity: str, entity_id: str, base_version: int = 0, **fields: Any) -> Json:
        return self.push_one(build_change(entity, entity_id, "restore", fields, base_version))

    def pull_page(self) -> Json:
        response = self.request("GET", "/sync/pull", query_string={"since": self.cursor})
        assert response.status_code == 200, response.text
        page = response.get_json()
        self.cursor = page["cursor"]
        return page

    def pull(self) -> PulledChanges:
        """Pulls what changed since this device's previous pull."""
        pulled = PulledChanges()
        while True:
            page = self.pull_page()
            for entity, records in page["records"].items():
                pulled.records[entity].update({record["id"]: record for record in records})
            pulled.deleted_ids.update(item["id"] for item in page["deletedRecords"])
            pulled.purged_project_ids += page["purgedProjectIds"]
            if not page["hasMore"]:
                return pulled

    def pull_all(self) -> PulledChanges:
        self.cursor = None
        return self.pull()

    def upload(
        self,
        project_id: str,
        file_key: str,
        content: bytes,
        file_name: str = "photo.jpg",
        sha256: str | None = None,
    ) -> TestResponse:
        form = {
            "fileKey": file_key,
            "projectId": project_id,
            "sha256": sha256 or hashlib.sha256(content).hexdigest(),
            "file": (io.BytesIO(content), file_name),
        }
        return self.request("POST", "/files", data=form)

    def download(self, file_key: str) -> TestResponse:
        return self.request("GET", f"/files/{file_key}", buffered=True)
