"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(type = 'owner') = (id = owner_company_id)", name=op.f("ck_companies_owner")
        ),
        sa.CheckConstraint("type IN ('owner', 'partner')", name=op.f("ck_companies_type")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_companies_owner_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_index(
        op.f("ix_companies_owner_company_id_revision"),
        "companies",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "revoked_sessions",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revoked_sessions")),
    )
    op.create_index(
        op.f("ix_revoked_sessions_expires_at"), "revoked_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "sync_epoch",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("epoch", sa.Uuid(as_uuid=False), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_sync_epoch_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "project_purges",
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_project_purges_company_id")
        ),
        sa.PrimaryKeyConstraint("project_id", "company_id", name=op.f("pk_project_purges")),
    )
    op.create_index(
        op.f("ix_project_purges_company_id_revision"),
        "project_purges",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "revision_counters",
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_company_id"],
            ["companies.id"],
            name=op.f("fk_revision_counters_owner_company_id"),
        ),
        sa.PrimaryKeyConstraint("owner_company_id", name=op.f("pk_revision_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("display_name", sa.String(length=200), nullable=False),
        sa.Column("qualification_no", sa.String(length=200), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("session_generation", sa.Integer(), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(role = 'partner') = (company_id <> owner_company_id)", name=op.f("ck_users_company")
        ),
        sa.CheckConstraint("role IN ('admin', 'surveyor', 'partner')", name=op.f("ck_users_role")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_users_owner_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_company_id"), "users", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_users_owner_company_id_revision"),
        "users",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(
        "uq_users_active_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "applied_changes",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("change_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=True),
        sa.Column("error", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("includes_record", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "status IN ('applied', 'conflict', 'forbidden', 'invalid')",
            name=op.f("ck_applied_changes_status"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_applied_changes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "change_id", name=op.f("pk_applied_changes")),
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("contact_name", sa.String(length=200), nullable=True),
        sa.Column("phone", sa.String(length=200), nullable=True),
        sa.Column("address", sa.String(length=200), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_clients_created_by")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_clients_owner_company_id")
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_clients_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_index(
        op.f("ix_clients_owner_company_id_revision"),
        "clients",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("site_address", sa.String(length=200), nullable=False),
        sa.Column("building_use", sa.String(length=200), nullable=False),
        sa.Column("structure", sa.Text(), nullable=False),
        sa.Column("floor_area_m2", sa.Double(), nullable=False),
        sa.Column("year_built", sa.Integer(), nullable=False),
        sa.Column("construction_start", sa.Date(), nullable=False),
        sa.Column("survey_from", sa.Date(), nullable=False),
        sa.Column("survey_to", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("partner_company_ids", postgresql.ARRAY(sa.Uuid(as_uuid=False)), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "status IN ('planning', 'surveying', 'reporting', 'submitted')",
            name=op.f("ck_projects_status"),
        ),
        sa.CheckConstraint(
            "structure IN ('wood', 'steel', 'RC', 'SRC', 'other')",
            name=op.f("ck_projects_structure"),
        ),
        sa.CheckConstraint("floor_area_m2 >= 0", name=op.f("ck_projects_floor_area_m2")),
        sa.CheckConstraint("survey_to >= survey_from", name=op.f("ck_projects_survey_period")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_projects_client_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_projects_created_by")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_projects_owner_company_id")
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_projects_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_client_id"), "projects", ["client_id"], unique=False)
    op.create_index(
        op.f("ix_projects_owner_company_id_revision"),
        "projects",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("file_name", sa.String(length=200), nullable=True),
        sa.CheckConstraint("(sha256 IS NULL) = (file_name IS NULL)", name=op.f("ck_files_upload")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_files_created_by")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_files_owner_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_files_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_project_id"), "files", ["project_id"], unique=False)
    op.create_table(
        "gov_reports",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("permit_no", sa.String(length=200), nullable=True),
        sa.Column("work_type", sa.Text(), nullable=False),
        sa.Column("contractor_name", sa.String(length=200), nullable=False),
        sa.Column("contractor_corp_no", sa.String(length=200), nullable=False),
        sa.Column("work_start", sa.Date(), nullable=True),
        sa.Column("work_end", sa.Date(), nullable=True),
        sa.Column("surveyor_name", sa.String(length=200), nullable=False),
        sa.Column("surveyor_qual_no", sa.String(length=200), nullable=False),
        sa.Column("extra", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "work_type IN ('demolition', 'renovation', 'repair')",
            name=op.f("ck_gov_reports_work_type"),
        ),
        sa.CheckConstraint("id = project_id", name=op.f("ck_gov_reports_id")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_gov_reports_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_gov_reports_owner_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_gov_reports_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"], ["users.id"], name=op.f("fk_gov_reports_updated_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gov_reports")),
    )
    op.create_index(
        op.f("ix_gov_reports_owner_company_id_revision"),
        "gov_reports",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_gov_reports_project_id"), "gov_reports", ["project_id"], unique=False)
    op.create_table(
        "parts",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("part_number", sa.Integer(), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.Column("floor", sa.String(length=200), nullable=False),
        sa.Column("room", sa.String(length=200), nullable=False),
        sa.Column("location", sa.String(length=200), nullable=False),
        sa.Column("material_category", sa.String(length=200), nullable=False),
        sa.Column("planned_action", sa.Text(), nullable=False),
        sa.Column("sample_count", sa.SmallInteger(), nullable=False),
        sa.Column("judgement", sa.Text(), nullable=False),
        sa.Column("evidence", sa.Text(), nullable=True),
        sa.Column("level", sa.SmallInteger(), nullable=True),
        sa.Column("material_name", sa.String(length=200), nullable=True),
        sa.Column("sample_id", sa.String(length=200), nullable=True),
        sa.Column("notes", sa.String(length=10000), nullable=True),
        sa.Column("inaccessible_reason", sa.String(length=10000), nullable=True),
        sa.Column("quantity", sa.Double(), nullable=True),
        sa.Column("quantity_unit", sa.Text(), nullable=True),
        sa.Column("surveyed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("surveyed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "evidence IN ('documents', 'visual', 'analysis', 'certificate', 'manufactureDate')",
            name=op.f("ck_parts_evidence"),
        ),
        sa.CheckConstraint(
            "judgement IN ('unsurveyed', 'present', 'absent', 'deemedPresent', 'pendingAnalysis')",
            name=op.f("ck_parts_judgement"),
        ),
        sa.CheckConstraint(
            "judgement NOT IN ('present', 'deemedPresent') OR level IS NOT NULL",
            name=op.f("ck_parts_required_level"),
        ),
        sa.CheckConstraint(
            "planned_action <> 'sample' OR sample_count >= 1", name=op.f("ck_parts_sampling")
        ),
        sa.CheckConstraint(
            "planned_action IN ('visual', 'sample')", name=op.f("ck_parts_planned_action")
        ),
        sa.CheckConstraint(
            "quantity_unit IN ('m2', 'm', 'm3', 'kg', 'piece')", name=op.f("ck_parts_quantity_unit")
        ),
        sa.CheckConstraint("level IN (1, 2, 3)", name=op.f("ck_parts_level")),
        sa.CheckConstraint("part_number >= 1", name=op.f("ck_parts_part_number")),
        sa.CheckConstraint("quantity >= 0", name=op.f("ck_parts_quantity")),
        sa.CheckConstraint("sample_count BETWEEN 0 AND 10", name=op.f("ck_parts_sample_count")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_parts_created_by")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_parts_owner_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_parts_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["surveyed_by"], ["users.id"], name=op.f("fk_parts_surveyed_by")),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_parts_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parts")),
        sa.UniqueConstraint(
            "project_id", "part_number", name=op.f("uq_parts_project_id_part_number")
        ),
    )
    op.create_index(
        op.f("ix_parts_owner_company_id_revision"),
        "parts",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_parts_project_id"), "parts", ["project_id"], unique=False)
    op.create_table(
        "samples",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("sample_id", sa.String(length=200), nullable=False),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("asbestos_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("method", sa.String(length=200), nullable=True),
        sa.Column("lab_name", sa.String(length=200), nullable=True),
        sa.Column("analysed_on", sa.Date(), nullable=True),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("result IN ('detected', 'notDetected')", name=op.f("ck_samples_result")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_samples_created_by")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_samples_owner_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_samples_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_samples_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_samples")),
        sa.UniqueConstraint(
            "project_id", "sample_id", name=op.f("uq_samples_project_id_sample_id")
        ),
    )
    op.create_index(
        op.f("ix_samples_owner_company_id_revision"),
        "samples",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_samples_project_id"), "samples", ["project_id"], unique=False)
    op.create_table(
        "drawings",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("floor", sa.String(length=200), nullable=False),
        sa.Column("file_key", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("mime", sa.String(length=200), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("raster_file_key", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("thumbnail_file_key", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("width_px", sa.Integer(), nullable=False),
        sa.Column("height_px", sa.Integer(), nullable=False),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("page_index >= 0", name=op.f("ck_drawings_page_index")),
        sa.CheckConstraint("width_px > 0 AND height_px > 0", name=op.f("ck_drawings_size")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_drawings_created_by")),
        sa.ForeignKeyConstraint(["file_key"], ["files.id"], name=op.f("fk_drawings_file_key")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_drawings_owner_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_drawings_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["raster_file_key"], ["files.id"], name=op.f("fk_drawings_raster_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["thumbnail_file_key"], ["files.id"], name=op.f("fk_drawings_thumbnail_file_key")
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_drawings_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drawings")),
    )
    op.create_index(op.f("ix_drawings_file_key"), "drawings", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_drawings_owner_company_id_revision"),
        "drawings",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_drawings_project_id"), "drawings", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_drawings_raster_file_key"), "drawings", ["raster_file_key"], unique=False
    )
    op.create_index(
        op.f("ix_drawings_thumbnail_file_key"), "drawings", ["thumbnail_file_key"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("part_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("file_key", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("thumbnail_file_key", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("board_shown", sa.Boolean(), nullable=False),
        sa.Column("board_text", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_photos_created_by")),
        sa.ForeignKeyConstraint(["file_key"], ["files.id"], name=op.f("fk_photos_file_key")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_photos_owner_company_id")
        ),
        sa.ForeignKeyConstraint(["part_id"], ["parts.id"], name=op.f("fk_photos_part_id")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_photos_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thumbnail_file_key"], ["files.id"], name=op.f("fk_photos_thumbnail_file_key")
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_photos_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_file_key"), "photos", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_photos_owner_company_id_revision"),
        "photos",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_part_id"), "photos", ["part_id"], unique=False)
    op.create_index(op.f("ix_photos_project_id"), "photos", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_photos_thumbnail_file_key"), "photos", ["thumbnail_file_key"], unique=False
    )
    op.create_table(
        "report_files",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("file_name", sa.String(length=200), nullable=False),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('prelim', 'prelimAlt', 'analysisRequest', 'govCsv', 'exchange')",
            name=op.f("ck_report_files_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_report_files_created_by")
        ),
        sa.ForeignKeyConstraint(["file_key"], ["files.id"], name=op.f("fk_report_files_file_key")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_report_files_owner_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_report_files_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"], ["users.id"], name=op.f("fk_report_files_updated_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_files")),
        sa.UniqueConstraint(
            "project_id",
            "file_name",
            "version",
            name=op.f("uq_report_files_project_id_file_name_version"),
        ),
    )
    op.create_index(op.f("ix_report_files_file_key"), "report_files", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_report_files_owner_company_id_revision"),
        "report_files",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_files_project_id"), "report_files", ["project_id"], unique=False
    )
    op.create_table(
        "plots",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("drawing_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("part_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1", name=op.f("ck_plots_position")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_plots_created_by")),
        sa.ForeignKeyConstraint(["drawing_id"], ["drawings.id"], name=op.f("fk_plots_drawing_id")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_plots_owner_company_id")
        ),
        sa.ForeignKeyConstraint(["part_id"], ["parts.id"], name=op.f("fk_plots_part_id")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_plots_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_plots_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plots")),
    )
    op.create_index(op.f("ix_plots_drawing_id"), "plots", ["drawing_id"], unique=False)
    op.create_index(
        op.f("ix_plots_owner_company_id_revision"),
        "plots",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_plots_part_id"), "plots", ["part_id"], unique=False)
    op.create_index(op.f("ix_plots_project_id"), "plots", ["project_id"], unique=False)
    op.create_table(
        "shapes",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("drawing_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("part_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("text", sa.String(length=10000), nullable=True),
        sa.Column("level", sa.SmallInteger(), nullable=True),
        sa.Column("stroke", sa.Text(), nullable=False),
        sa.Column("fill", sa.Text(), nullable=True),
        sa.Column("project_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('line', 'rect', 'polygon', 'arrow', 'text', 'impact')",
            name=op.f("ck_shapes_kind"),
        ),
        sa.CheckConstraint(
            "jsonb_array_length(points) BETWEEN 1 AND 1000", name=op.f("ck_shapes_points")
        ),
        sa.CheckConstraint("level IN (1, 2, 3)", name=op.f("ck_shapes_level")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_shapes_created_by")),
        sa.ForeignKeyConstraint(["drawing_id"], ["drawings.id"], name=op.f("fk_shapes_drawing_id")),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_shapes_owner_company_id")
        ),
        sa.ForeignKeyConstraint(["part_id"], ["parts.id"], name=op.f("fk_shapes_part_id")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_shapes_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_shapes_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shapes")),
    )
    op.create_index(op.f("ix_shapes_drawing_id"), "shapes", ["drawing_id"], unique=False)
    op.create_index(
        op.f("ix_shapes_owner_company_id_revision"),
        "shapes",
        ["owner_company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_shapes_part_id"), "shapes", ["part_id"], unique=False)
    op.create_index(op.f("ix_shapes_project_id"), "shapes", ["project_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("owner_company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("company_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("invited_by", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivery_state", sa.Text(), nullable=False),
        sa.Column("claimed_until", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(role = 'partner') = (company_id <> owner_company_id)",
            name=op.f("ck_invitations_company"),
        ),
        sa.CheckConstraint(
            "delivery_state IN ('queued', 'sent', 'failed')",
            name=op.f("ck_invitations_delivery_state"),
        ),
        sa.CheckConstraint("language IN ('en', 'ja')", name=op.f("ck_invitations_language")),
        sa.CheckConstraint(
            "role IN ('admin', 'surveyor', 'partner')", name=op.f("ck_invitations_role")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invitations_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name=op.f("fk_invitations_invited_by")
        ),
        sa.ForeignKeyConstraint(
            ["owner_company_id"], ["companies.id"], name=op.f("fk_invitations_owner_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
        sa.UniqueConstraint(
            "owner_company_id", "email", name=op.f("uq_invitations_owner_company_id_email")
        ),
    )
    op.create_table(
        "password_resets",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("session_generation", sa.Integer(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivery_state", sa.Text(), nullable=False),
        sa.Column("claimed_until", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "delivery_state IN ('queued', 'sent', 'failed')",
            name=op.f("ck_password_resets_delivery_state"),
        ),
        sa.CheckConstraint("language IN ('en', 'ja')", name=op.f("ck_password_resets_language")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_resets")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_password_resets_code_hash")),
    )
    op.execute("INSERT INTO sync_epoch (id, epoch) VALUES (1, gen_random_uuid())")


def downgrade() -> None:
    op.drop_table("password_resets")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_shapes_project_id"), table_name="shapes")
    op.drop_index(op.f("ix_shapes_part_id"), table_name="shapes")
    op.drop_index(op.f("ix_shapes_owner_company_id_revision"), table_name="shapes")
    op.drop_index(op.f("ix_shapes_drawing_id"), table_name="shapes")
    op.drop_table("shapes")
    op.drop_index(op.f("ix_plots_project_id"), table_name="plots")
    op.drop_index(op.f("ix_plots_part_id"), table_name="plots")
    op.drop_index(op.f("ix_plots_owner_company_id_revision"), table_name="plots")
    op.drop_index(op.f("ix_plots_drawing_id"), table_name="plots")
    op.drop_table("plots")
    op.drop_index(op.f("ix_report_files_project_id"), table_name="report_files")
    op.drop_index(op.f("ix_report_files_owner_company_id_revision"), table_name="report_files")
    op.drop_index(op.f("ix_report_files_file_key"), table_name="report_files")
    op.drop_table("report_files")
    op.drop_index(op.f("ix_photos_thumbnail_file_key"), table_name="photos")
    op.drop_index(op.f("ix_photos_project_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_part_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_owner_company_id_revision"), table_name="photos")
    op.drop_index(op.f("ix_photos_file_key"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_drawings_thumbnail_file_key"), table_name="drawings")
    op.drop_index(op.f("ix_drawings_raster_file_key"), table_name="drawings")
    op.drop_index(op.f("ix_drawings_project_id"), table_name="drawings")
    op.drop_index(op.f("ix_drawings_owner_company_id_revision"), table_name="drawings")
    op.drop_index(op.f("ix_drawings_file_key"), table_name="drawings")
    op.drop_table("drawings")
    op.drop_index(op.f("ix_samples_project_id"), table_name="samples")
    op.drop_index(op.f("ix_samples_owner_company_id_revision"), table_name="samples")
    op.drop_table("samples")
    op.drop_index(op.f("ix_parts_project_id"), table_name="parts")
    op.drop_index(op.f("ix_parts_owner_company_id_revision"), table_name="parts")
    op.drop_table("parts")
    op.drop_index(op.f("ix_gov_reports_project_id"), table_name="gov_reports")
    op.drop_index(op.f("ix_gov_reports_owner_company_id_revision"), table_name="gov_reports")
    op.drop_table("gov_reports")
    op.drop_index(op.f("ix_files_project_id"), table_name="files")
    op.drop_table("files")
    op.drop_index(op.f("ix_projects_owner_company_id_revision"), table_name="projects")
    op.drop_index(op.f("ix_projects_client_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_clients_owner_company_id_revision"), table_name="clients")
    op.drop_table("clients")
    op.drop_table("applied_changes")
    op.drop_index(
        "uq_users_active_email", table_name="users", postgresql_where=sa.text("is_active")
    )
    op.drop_index(op.f("ix_users_owner_company_id_revision"), table_name="users")
    op.drop_index(op.f("ix_users_company_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("revision_counters")
    op.drop_index(op.f("ix_project_purges_company_id_revision"), table_name="project_purges")
    op.drop_table("project_purges")
    op.drop_table("sync_epoch")
    op.drop_index(op.f("ix_revoked_sessions_expires_at"), table_name="revoked_sessions")
    op.drop_table("revoked_sessions")
    op.drop_index(op.f("ix_companies_owner_company_id_revision"), table_name="companies")
    op.drop_table("companies")
