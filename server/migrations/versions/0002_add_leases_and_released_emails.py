"""Add socket leases and released emails, and store the critical path as JSON"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # A socket's row ends with its web process, and a forecast is computed again on request.
    op.execute("TRUNCATE socket_connections, forecasts")
    op.drop_column("socket_connections", "user_id")
    op.add_column(
        "socket_connections", sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False)
    )
    op.drop_column("forecasts", "critical_task_ids")
    op.add_column("forecasts", sa.Column("critical_task_ids_json", sa.Text(), nullable=False))
    op.add_column("users", sa.Column("released_email", sa.Text(), nullable=True))
    op.create_index(op.f("ix_users_released_email"), "users", ["released_email"])


def downgrade() -> None:
    op.execute("TRUNCATE socket_connections, forecasts")
    op.drop_column("users", "released_email")
    op.drop_column("forecasts", "critical_task_ids_json")
    op.add_column("forecasts", sa.Column("critical_task_ids", sa.ARRAY(sa.Text()), nullable=False))
    op.drop_column("socket_connections", "expires_at")
    user_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.add_column(
        "socket_connections", sa.Column("user_id", sa.Uuid(), user_key, nullable=False, index=True)
    )
