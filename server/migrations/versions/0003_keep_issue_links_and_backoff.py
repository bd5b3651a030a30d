"""Keep a removed repository's issue links, its personal owner, and GitHub's backoff delay"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "github_former_issue_links",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("github_id", sa.BigInteger(), nullable=False),
        sa.Column("issue_number", sa.Integer(), nullable=True),
        sa.Column(
            "issue_status",
            sa.Enum(
                "open", "completed", "dismissed", name="issuestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("issue_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("creation_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["tasks.id"],
            name=op.f("fk_github_former_issue_links_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("task_id", "github_id", name=op.f("pk_github_former_issue_links")),
    )
    op.add_column("github_connections", sa.Column("backoff_delay", sa.Interval(), nullable=True))
    op.add_column("github_repositories", sa.Column("personal_owner_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_github_repositories_personal_owner_id"),
        "github_repositories",
        ["personal_owner_id"],
    )
    op.create_foreign_key(
        op.f("fk_github_repositories_personal_owner_id"),
        "github_repositories",
        "users",
        ["personal_owner_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.execute(
        """
        UPDATE github_repositories SET personal_owner_id = user_id FROM github_connections
        WHERE lower(split_part(full_name, '/', 1)) = lower(login)
        AND coalesce(connected_user_id, user_id) = user_id
        """
    )


def downgrade() -> None:
    op.drop_column("github_repositories", "personal_owner_id")
    op.drop_column("github_connections", "backoff_delay")
    op.drop_table("github_former_issue_links")
