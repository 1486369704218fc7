"""Valid create payloads and changes."""

import uuid
from typing import Any

Json = dict[str, Any]

DEFAULT_FIELDS: dict[str, Json] = {
    "client": {"name": "港南不動産", "contactName": "総務部", "phone": "03-0000-0000"},
    "project": {
        "name": "港南ビル解体",
        "siteAddress": "東京都港区港南1-1",
        "buildingUse": "事務所",
        "structure": "RC",
        "floorAreaM2": 1250.5,
        "yearBuilt": 1978,
        "constructionStart": "1977-04-01",
        "surveyFrom": "2026-05-11",
    },
    "part": {
        "partNumber": 1,
        "order": 1000,
        "floor": "1F",
        "room": "機械室",
        "location": "ceiling",
        "materialCategory": "sprayedCoating",
        "plannedAction": "visual",
    },
    "drawing": {
        "name": "1階平面図",
        "floor": "1F",
        "mime": "application/pdf",
        "pageIndex": 0,
        "widthPx": 4096,
        "heightPx": 2896,
    },
    "plot": {"x": 0.25, "y": 0.75},
    "shape": {"kind": "line", "points": [[0.1, 0.1], [0.5, 0.5]], "stroke": "#C62828"},
    "photo": {
        "boardShown": True,
        "boardText": {"project": "港南ビル", "part": "1", "date": "", "surveyor": "", "free": ""},
        "takenAt": "2026-05-11T01:02:03.456Z",
    },
    "govReport": {"workType": "demolition"},
    "reportFile": {"kind": "exchange", "fileName": "報告書.xlsx"},
    "sample": {"sampleId": "S-1", "result": "detected", "asbestosTypes": ["chrysotile"]},
}
FILE_FIELDS = {
    "drawing": ["fileKey", "rasterFileKey", "thumbnailFileKey"],
    "photo": ["fileKey", "thumbnailFileKey"],
    "reportFile": ["fileKey"],
}


def generate_id() -> str:
    return str(uuid.uuid4())


def build_change(
    entity: str, entity_id: str, op: str, payload: Any = None, base_version: int = 1
) -> Json:
    return {
        "id": generate_id(),
        "entity": entity,
        "entityId": entity_id,
        "op": op,
        "payload": {} if payload is None else payload,
        "baseVersion": base_version,
    }


def build_create(entity: str, **fields: Any) -> Json:
    file_keys = {name: generate_id() for name in FILE_FIELDS.get(entity, [])}
    payload = DEFAULT_FIELDS[entity] | file_keys | fields
    entity_id = generate_id()
    if entity == "govReport":
        entity_id = payload["projectId"]
    if entity == "sample":
        entity_id = str(uuid.uuid5(uuid.UUID(payload["projectId"]), payload["sampleId"]))
    return build_change(entity, entity_id, "create", payload, base_version=0)
