"""The requests and responses of push and pull."""

import operator
from functools import reduce
from typing import TYPE_CHECKING, Annotated, Any, Literal

from pydantic import ConfigDict, Field, create_model
from pydantic.dataclasses import dataclass
from pydantic.json_schema import SkipJsonSchema

from sekimap.enums import ChangeStatus, Operation
from sekimap.limits import MAX_PUSH_CHANGE_COUNT
from sekimap.schemas import MAX_INTEGER, ErrorBody, Id, RequestSchema, ResponseSchema, ShortText
from sekimap.sync.cursors import CURSOR_PATTERN
from sekimap.sync.entities import EDITABLE_ENTITIES, ENTITIES, ENTITY_BY_NAME

# These types are computed from the registry, which a static type checker cannot evaluate.
if TYPE_CHECKING:
    EntityName = str
    AnyRecord = dict[str, Any]
    RecordsByEntity = dict[str, list[AnyRecord]]
else:
    EntityName = Literal[*ENTITY_BY_NAME]
    AnyRecord = reduce(operator.or_, [entity.record_schema for entity in EDITABLE_ENTITIES])
    RecordsByEntity = create_model(
        "RecordsByEntity", **{entity.name: list[entity.record_schema] for entity in ENTITIES}
    )

CursorText = Annotated[str, Field(pattern=CURSOR_PATTERN)]
Omitted = SkipJsonSchema[None]


# A dataclass is cheaper to build than a model. In strict mode it would refuse a dictionary.
@dataclass(config=RequestSchema.model_config | ConfigDict(strict=False), slots=True, kw_only=True)
class Change:
    id: Id
    entity: EntityName
    entity_id: Id
    op: Operation
    payload: dict[str, Any] = Field(default_factory=dict)
    base_version: Annotated[int, Field(ge=0, le=MAX_INTEGER, strict=True)]


class MalformedChange(RequestSchema):
    """Accepts what `Change` rejects, so that one bad change does not fail the request."""

    model_config = ConfigDict(extra="allow")

    id: ShortText


class DeletePayload(RequestSchema):
    child_ids: list[Id] = Field(default_factory=list)


class PushRequest(RequestSchema):
    changes: list[
        Annotated[Change | SkipJsonSchema[MalformedChange], Field(union_mode="left_to_right")]
    ] = Field(max_length=MAX_PUSH_CHANGE_COUNT)
    cursor: CursorText | None = None


class RecordKey(ResponseSchema):
    entity: EntityName
    id: Id


class ChangeError(ErrorBody):
    deleted_parents: list[RecordKey] | Omitted = None
    child_ids: list[Id] | Omitted = None


class ChangeResult(ResponseSchema):
    id: str
    status: ChangeStatus
    version: int | Omitted = None
    record: AnyRecord | Omitted = None
    is_deleted: bool | Omitted = None
    error: ChangeError | Omitted = None


class PushResponse(ResponseSchema):
    results: list[ChangeResult]


class PullQuery(RequestSchema):
    since: CursorText | Omitted = None


class PullResponse(ResponseSchema):
    cursor: str
    has_more: bool
    records: RecordsByEntity
    deleted_records: list[RecordKey]
    purged_project_ids: list[Id]
