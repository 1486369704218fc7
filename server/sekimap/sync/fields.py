"""The fields of each entity that a device writes.

Together with `rules.py`, these schemas are at least as strict as the tables' constraints, so a
validated row cannot fail the batch's write.
"""

import unicodedata
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field, TypeAdapter, with_config
from typing_extensions import TypedDict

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


Level = Annotated[enums.Level, BeforeValidator(reject_boolean)]
Coordinate = Annotated[float, Field(ge=0, le=1)]
# JSON has no tuples, so a point accepts a list.
NormalizedPoint = Annotated[tuple[Coordinate, Coordinate], Field(strict=False)]
Color = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
PositiveInteger = Annotated[int, Field(ge=1, le=MAX_INTEGER)]
NonNegativeNumber = Annotated[float, Field(ge=0)]


class Fields(RequestSchema):
    """Each field is validated on its own. A rule over several fields belongs in `rules.py`."""

    model_config = ConfigDict(extra="forbid", validate_default=True)


def build_update_adapter(schema: type[Fields]) -> TypeAdapter[dict[str, Any]]:
    """The adapter validates any subset of the schema's fields, and returns them by column name."""
    annotations = {name: field.rebuild_annotation() for name, field in schema.model_fields.items()}
    # A static type checker cannot evaluate a TypedDict whose keys are computed.
    subset_type = TypedDict(schema.__name__, annotations, total=False)  # type: ignore[misc]
    configured_type: Any = with_config(schema.model_config)(subset_type)
    return TypeAdapter(configured_type)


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
