"""Records as devices receive them. These schemas choose the columns that a pull selects."""

from sekimap.enums import ProjectStatus
from sekimap.schemas import Id, Instant, RequestSchema
from sekimap.sync import fields


class RecordMetadata(RequestSchema):
    id: Id
    version: int
    created_at: Instant
    created_by: Id
    updated_at: Instant
    updated_by: Id


class ClientRecord(fields.ClientFields, RecordMetadata):
    company_id: Id


class ProjectRecord(fields.ProjectFields, RecordMetadata):
    company_id: Id
    # A device reads `archived` but cannot write it.
    status: ProjectStatus  # type: ignore[assignment]
    archived_at: Instant | None


class PartRecord(fields.PartFields, RecordMetadata):
    pass


class DrawingRecord(fields.DrawingFields, RecordMetadata):
    pass


class PlotRecord(fields.PlotFields, RecordMetadata):
    pass


class ShapeRecord(fields.ShapeFields, RecordMetadata):
    pass


class PhotoRecord(fields.PhotoFields, RecordMetadata):
    pass


class GovReportRecord(fields.GovReportFields, RecordMetadata):
    pass


class ReportFileRecord(fields.ReportFileFields, RecordMetadata):
    uploaded_by: Id


class SampleRecord(fields.SampleFields, RecordMetadata):
    pass
