"""Lighten the writes of a push"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.drop_constraint(op.f("fk_applied_changes_user_id"), "applied_changes", type_="foreignkey")
    op.drop_index(op.f("ix_parts_project_id"), table_name="parts")


def downgrade() -> None:
    op.create_index(op.f("ix_parts_project_id"), "parts", ["project_id"])
    op.create_foreign_key(
        op.f("fk_applied_changes_user_id"), "applied_changes", "users", ["user_id"], ["id"]
    )
