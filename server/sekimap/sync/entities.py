"""The registry of synced entities. Push, pull, backfill and file access all derive from it."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any, Literal

from pydantic import BaseModel, TypeAdapter
from pydantic.alias_generators import to_camel

from sekimap import models
from sekimap.accounts.schemas import CompanyRecord, UserRecord
from sekimap.sync import access, fields, records, rules


@dataclass(frozen=True)
class Reference:
    """A column that holds the id, or a list of ids, of `target` rows.

    `on_delete` is the effect of deleting the target: it hides this record, it is refused while
    this record exists, or it leaves this record as it is.
    """

    column_name: str
    target: type[models.Base]
    on_delete: Literal["hide", "restrict", "keep"] = "keep"

    @cached_property
    def field_name(self) -> str:
        return to_camel(self.column_name)


@dataclass(frozen=True, eq=False)
class Entity:
    name: str
    model: type[models.SyncedRow]
    record_schema: type[BaseModel]
    access_rule: access.AccessRule


@dataclass(frozen=True, eq=False)
class EditableEntity(Entity):
    model: type[models.EditableRecord]
    fields_schema: type[fields.Fields]
    references: tuple[Reference, ...] = ()
    record_rules: tuple[rules.Rule, ...] = ()

    @cached_property
    def update_adapter(self) -> TypeAdapter[dict[str, Any]]:
        return fields.build_update_adapter(self.fields_schema)

    @cached_property
    def belongs_to_project(self) -> bool:
        return issubclass(self.model, models.ProjectRecord)

    @cached_property
    def column_names_by_field(self) -> dict[str, str]:
        return {to_camel(name): name for name in self.fields_schema.model_fields}

    @cached_property
    def parent_references(self) -> list[Reference]:
        return [reference for reference in self.references if reference.on_delete == "hide"]

    @cached_property
    def required_references(self) -> list[Reference]:
        """The references whose target must not be deleted."""
        return [reference for reference in self.references if reference.on_delete != "keep"]

    @cached_property
    def file_references(self) -> list[Reference]:
        return [reference for reference in self.references if reference.target is models.StoredFile]


IN_PROJECT = Reference("project_id", models.Project)
OF_PART = Reference("part_id", models.Part, on_delete="hide")
ON_DRAWING = Reference("drawing_id", models.Drawing, on_delete="hide")
FILE = Reference("file_key", models.StoredFile)
THUMBNAIL_FILE = Reference("thumbnail_file_key", models.StoredFile)

COMPANY = Entity("company", models.Company, CompanyRecord, access.COMPANY_ACCESS)
USER = Entity("user", models.User, UserRecord, access.USER_ACCESS)
CLIENT = EditableEntity(
    "client", models.Client, records.ClientRecord, access.CLIENT_ACCESS, fields.ClientFields
)
PROJECT = EditableEntity(
    "project",
    models.Project,
    records.ProjectRecord,
    access.PROJECT_ACCESS,
    fields.ProjectFields,
    (
        Reference("client_id", models.Client, on_delete="restrict"),
        Reference("partner_company_ids", models.Company),
    ),
    rules.PROJECT_RULES,
)
PART = EditableEntity(
    "part",
    models.Part,
    records.PartRecord,
    access.PLAN_ACCESS,
    fields.PartFields,
    (IN_PROJECT, Reference("surveyed_by", models.User)),
    rules.PART_RULES,
)
DRAWING = EditableEntity(
    "drawing",
    models.Drawing,
    records.DrawingRecord,
    access.PLAN_ACCESS,
    fields.DrawingFields,
    (IN_PROJECT, FILE, Reference("raster_file_key", models.StoredFile), THUMBNAIL_FILE),
)
PLOT = EditableEntity(
    "plot",
    models.Plot,
    records.PlotRecord,
    access.FIELD_WORK_ACCESS,
    fields.PlotFields,
    (IN_PROJECT, ON_DRAWING, OF_PART),
)
SHAPE = EditableEntity(
    "shape",
    models.Shape,
    records.ShapeRecord,
    access.FIELD_WORK_ACCESS,
    fields.ShapeFields,
    (IN_PROJECT, ON_DRAWING, Reference("part_id", models.Part)),
    rules.SHAPE_RULES,
)
PHOTO = EditableEntity(
    "photo",
    models.Photo,
    records.PhotoRecord,
    access.FIELD_WORK_ACCESS,
    fields.PhotoFields,
    (IN_PROJECT, OF_PART, FILE, THUMBNAIL_FILE),
)
GOV_REPORT = EditableEntity(
    "govReport",
    models.GovReport,
    records.GovReportRecord,
    access.GOV_REPORT_ACCESS,
    fields.GovReportFields,
    (IN_PROJECT,),
    rules.GOV_REPORT_RULES,
)
REPORT_FILE = EditableEntity(
    "reportFile",
    models.ReportFile,
    records.ReportFileRecord,
    access.REPORT_FILE_ACCESS,
    fields.ReportFileFields,
    (IN_PROJECT, FILE),
)
SAMPLE = EditableEntity(
    "sample",
    models.Sample,
    records.SampleRecord,
    access.FIELD_WORK_ACCESS,
    fields.SampleFields,
    (IN_PROJECT,),
    rules.SAMPLE_RULES,
)

# An entity follows those that it references.
EDITABLE_ENTITIES = (
    CLIENT,
    PROJECT,
    PART,
    DRAWING,
    PLOT,
    SHAPE,
    PHOTO,
    GOV_REPORT,
    REPORT_FILE,
    SAMPLE,
)
ENTITIES = (COMPANY, USER, *EDITABLE_ENTITIES)
ENTITY_BY_NAME = {entity.name: entity for entity in EDITABLE_ENTITIES}
ENTITY_BY_MODEL: dict[type[models.Base], EditableEntity] = {
    entity.model: entity for entity in EDITABLE_ENTITIES
}


def list_dependents(target: EditableEntity) -> list[tuple[EditableEntity, Reference]]:
    """Returns the references that hide their record or restrict the delete of `target`."""
    return [
        (entity, reference)
        for entity in EDITABLE_ENTITIES
        for reference in entity.required_references
        if reference.target is target.model
    ]
