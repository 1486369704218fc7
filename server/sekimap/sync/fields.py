"""The fields of each entity that a device writes.

A change is validated after merging it into the stored record, and these schemas are at least as
strict as the tables' constraints, so a validated row cannot fail the batch's upsert.
"""

import unicodedata
import uuid
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationInfo,
    field_validator,
)

from sekimap import enums, limits
from sekimap.schemas import (
    MAX_INTEGER,
    CalendarDate,
    Id,
    Instant,
    LongText,
    Name,
    RequestSchema,
    ShortText,
)
from sekimap.sync.geometry import Point, validate_geometry

MAX_SAFE_INTEGER = 2**53 - 1


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


def normalize_file_name(file_name: str) -> str:
    """iOS decomposes voiced kana in file names, while Android and Windows compose them."""
    normalized_name = unicodedata.normalize("NFC", file_name)
    if len(normalized_name) > limits.MAX_NAME_LENGTH:
        raise ValueError(f"must have at most {limits.MAX_NAME_LENGTH} characters")
    return normalized_name


def reject_boolean(value: object) -> object:
    """`True == 1` in Python, so a literal of integers would accept it."""
    if isinstance(value, bool):
        raise ValueError("must be a number")
    return value


def get_record_id(info: ValidationInfo) -> str:
    context: Any = info.context
    return str(context["record_id"])


Level = Annotated[enums.Level, BeforeValidator(reject_boolean)]
Coordinate = Annotated[float, Field(ge=0, le=1)]
# JSON has no tuples, so a point accepts a list.
NormalizedPoint = Annotated[tuple[Coordinate, Coordinate], Field(strict=False)]
Color = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
PositiveInteger = Annotated[int, Field(ge=1, le=MAX_INTEGER)]
NonNegativeNumber = Annotated[float, Field(ge=0)]


class Fields(RequestSchema):
    """A rule over two fields validates the later one, so that the error names that field."""

    model_config = ConfigDict(extra="forbid", validate_default=True)


class ClientFields(Fields):
    name: Name
    contact_name: ShortText | None = None
    phone: ShortText | None = None
    address: ShortText | None = None


class ProjectFields(Fields):
    client_id: Id
    name: Name
    site_address: ShortText
    building_use: ShortText
    structure: enums.Structure
    floor_area_m2: NonNegativeNumber
    year_built: Annotated[int, Field(ge=1000, le=9999)]
    construction_start: CalendarDate
    survey_from: CalendarDate
    survey_to: CalendarDate | None = None
    status: enums.ActiveProjectStatus = "planning"
    partner_company_ids: Annotated[
        list[Id],
        Field(max_length=limits.MAX_PROJECT_PARTNER_COUNT),
        AfterValidator(remove_duplicates),
    ] = Field(default_factory=list)

    @field_validator("survey_to")
    @classmethod
    def validate_survey_period(cls, survey_to: str | None, info: ValidationInfo) -> str | None:
        if survey_to is not None and survey_to < info.data.get("survey_from", ""):
            raise ValueError("must not precede surveyFrom")
        return survey_to


class PartFields(Fields):
    project_id: Id
    part_number: PositiveInteger
    order: Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
    floor: ShortText
    room: ShortText
    location: ShortText
    material_category: ShortText
    planned_action: enums.PlannedAction
    sample_count: Annotated[int, Field(ge=0, le=limits.MAX_SAMPLE_COUNT)] = 0
    judgement: enums.Judgement = "unsurveyed"
    evidence: enums.EvidenceType | None = None
    level: Level | None = None
    material_name: ShortText | None = None
    sample_id: ShortText | None = None
    notes: LongText | None = None
    inaccessible_reason: LongText | None = None
    quantity: NonNegativeNumber | None = None
    quantity_unit: enums.QuantityUnit | None = None
    surveyed_by: Id | None = None
    surveyed_at: Instant | None = None

    @field_validator("sample_count")
    @classmethod
    def validate_sampling(cls, sample_count: int, info: ValidationInfo) -> int:
        if info.data.get("planned_action") == "sample" and sample_count < 1:
            raise ValueError("must be at least 1 when plannedAction is sample")
        return sample_count

    @field_validator("level")
    @classmethod
    def validate_level(cls, level: int | None, info: ValidationInfo) -> int | None:
        if level is None and info.data.get("judgement") in ("present", "deemedPresent"):
            raise ValueError("is required when judgement is present or deemedPresent")
        return level


class DrawingFields(Fields):
    project_id: Id
    name: Name
    floor: ShortText
    file_key: Id
    mime: Name
    page_index: Annotated[int, Field(ge=0, lt=limits.MAX_PDF_PAGE_COUNT)]
    raster_file_key: Id
    thumbnail_file_key: Id = Field(default_factory=lambda data: data.get("raster_file_key"))
    width_px: PositiveInteger
    height_px: PositiveInteger


class PlotFields(Fields):
    project_id: Id
    drawing_id: Id
    part_id: Id
    x: Coordinate
    y: Coordinate


class ShapeFields(Fields):
    project_id: Id
    drawing_id: Id
    part_id: Id | None = None
    kind: enums.ShapeKind
    points: Annotated[list[NormalizedPoint], Field(max_length=limits.MAX_SHAPE_POINT_COUNT)]
    text: LongText | None = None
    level: Level | None = None
    stroke: Color
    fill: Color | None = None

    @field_validator("points")
    @classmethod
    def validate_points(cls, points: list[Point], info: ValidationInfo) -> list[Point]:
        if "kind" in info.data:
            validate_geometry(info.data["kind"], points)
        return points

    @field_validator("text")
    @classmethod
    def validate_text(cls, text: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("kind") == "text" and not text:
            raise ValueError("is required when kind is text")
        return text


class BoardText(Fields):
    project: LongText
    part: LongText
    date: LongText
    surveyor: LongText
    free: LongText


class PhotoFields(Fields):
    project_id: Id
    part_id: Id
    file_key: Id
    thumbnail_file_key: Id
    board_shown: bool
    board_text: BoardText
    taken_at: Instant


class GovReportFields(Fields):
    """The form is saved while incomplete. The app applies its rules before an export."""

    project_id: Id
    permit_no: ShortText | None = None
    work_type: enums.WorkType
    contractor_name: ShortText = ""
    contractor_corp_no: ShortText = ""
    work_start: CalendarDate | None = None
    work_end: CalendarDate | None = None
    surveyor_name: ShortText = ""
    surveyor_qual_no: ShortText = ""
    extra: dict[ShortText, LongText] = Field(
        default_factory=dict,
        max_length=limits.MAX_EXTRA_ITEM_COUNT,
        json_schema_extra={"additionalProperties": {"type": "string"}},
    )

    @field_validator("project_id")
    @classmethod
    def validate_record_id(cls, project_id: str, info: ValidationInfo) -> str:
        if project_id != get_record_id(info):
            raise ValueError("must equal entityId")
        return project_id


class ReportFileFields(Fields):
    project_id: Id
    kind: enums.ReportKind
    file_key: Id
    file_name: Annotated[Name, AfterValidator(normalize_file_name)]


class SampleFields(Fields):
    project_id: Id
    sample_id: Name
    result: enums.SampleResult
    asbestos_types: Annotated[list[enums.AsbestosType], AfterValidator(remove_duplicates)] = Field(
        default_factory=list
    )
    method: ShortText | None = None
    lab_name: ShortText | None = None
    analysed_on: CalendarDate | None = None

    @field_validator("sample_id")
    @classmethod
    def validate_record_id(cls, sample_id: str, info: ValidationInfo) -> str:
        if "project_id" in info.data:
            expected_id = uuid.uuid5(uuid.UUID(info.data["project_id"]), sample_id)
            if get_record_id(info) != str(expected_id):
                raise ValueError("entityId must be the UUIDv5 of sampleId in namespace projectId")
        return sample_id
