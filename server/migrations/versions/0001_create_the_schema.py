"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "apple_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_revocations")),
    )
    op.create_table(
        "github_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("github_user_id", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_access_token", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_github_revocations")),
    )
    op.create_index(
        op.f("ix_github_revocations_github_user_id"),
        "github_revocations",
        ["github_user_id"],
        unique=False,
    )
    op.create_table(
        "pending_authorizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "github", name="oauthprovider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("provider_state_hash", sa.Text(), nullable=False),
        sa.Column("encrypted_secret", sa.Text(), nullable=False),
        sa.Column("app_state", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("app_redirect_uri", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("encrypted_parameters", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_authorizations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_pending_authorizations_code_hash")),
        sa.UniqueConstraint(
            "provider_state_hash", name=op.f("uq_pending_authorizations_provider_state_hash")
        ),
    )
    op.create_index(
        op.f("ix_pending_authorizations_expires_at"),
        "pending_authorizations",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("projects_created", sa.Integer(), nullable=False),
        sa.Column("summaries_used", sa.Integer(), nullable=False),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_is_lowercase")),
        sa.CheckConstraint(
            "email IS NOT NULL OR NOT email_verified", name=op.f("ck_users_verified_email_exists")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "apple_identities",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("subject", name=op.f("pk_apple_identities")),
    )
    op.create_index(
        op.f("ix_apple_identities_user_id"), "apple_identities", ["user_id"], unique=False
    )
    op.create_table(
        "disabled_notification_types",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "assignment",
                "mention",
                "deadline",
                "update",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_disabled_notification_types_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_disabled_notification_types")),
    )
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="friendshipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("requester_id <> addressee_id", name=op.f("ck_friendships_is_not_self")),
        sa.ForeignKeyConstraint(
            ["addressee_id"],
            ["users.id"],
            name=op.f("fk_friendships_addressee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_friendships_requester_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendships")),
    )
    op.create_index(
        op.f("ix_friendships_addressee_id"), "friendships", ["addressee_id"], unique=False
    )
    op.create_index(
        op.f("ix_friendships_requester_id"), "friendships", ["requester_id"], unique=False
    )
    op.create_index(
        "uq_friendships_pair",
        "friendships",
        [
            sa.literal_column("least(requester_id, addressee_id)"),
            sa.literal_column("greatest(requester_id, addressee_id)"),
        ],
        unique=True,
    )
    op.create_table(
        "github_connections",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("login", sa.Text(), nullable=False),
        sa.Column("rate_limited_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_write_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("github_user_id", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_access_token", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_github_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_github_connections")),
    )
    op.create_index(
        op.f("ix_github_connections_github_user_id"),
        "github_connections",
        ["github_user_id"],
        unique=False,
    )
    op.create_table(
        "mailed_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "verify_email", "reset_password", name="codepurpose", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mailed_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_mailed_codes")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("named_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outgoing_mail_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        op.f("ix_outgoing_mail_next_attempt_at"), "outgoing_mail", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_outgoing_mail_user_id"), "outgoing_mail", ["user_id"], unique=False)
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("work_items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("working_weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("membership_revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "cardinality(working_weekdays) > 0", name=op.f("ck_projects_has_working_day")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_projects_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_owner_id"), "projects", ["owner_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_sessions_token_hash")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "past_due",
                "canceled",
                name="subscriptionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("next_lookup_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "purchase_id", name=op.f("uq_subscriptions_store_purchase_id")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_next_lookup_at"), "subscriptions", ["next_lookup_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "activity_events",
        sa.Column(
            "id", sa.BigInteger(), sa.Identity(always=False), autoincrement=True, nullable=False
        ),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "project_created",
                "project_renamed",
                "project_schedule_changed",
                "project_archived",
                "project_restored",
                "member_added",
                "member_joined",
                "member_left",
                "member_removed",
                "member_made_owner",
                "member_profile_updated",
                "project_summary_updated",
                "project_plan_accepted",
                "project_rescheduled",
                "project_reschedule_undone",
                "project_sprints_planned",
                "sprint_created",
                "sprint_updated",
                "sprint_started",
                "sprint_closed",
                "sprint_deleted",
                "task_created",
                "task_updated",
                "task_assigned",
                "task_moved",
                "task_deleted",
                "task_commented",
                "task_output_added",
                "task_output_removed",
                "announcement_posted",
                "announcement_deleted",
                "project_repository_created",
                "project_repository_linked",
                "project_repository_removed",
                "project_issues_queued",
                "task_issue_linked",
                "task_issue_unlinked",
                "task_github_moved",
                "task_github_move_blocked",
                "task_github_issue_dismissed",
                "task_github_output_added",
                "deliverable_created",
                "deliverable_renamed",
                "deliverable_deleted",
                "deliverable_submitted",
                "deliverable_accepted",
                "deliverable_sent_back",
                "deliverable_output_added",
                "deliverable_output_removed",
                name="activitytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["users.id"],
            name=op.f("fk_activity_events_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_activity_events_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", "id", name=op.f("pk_activity_events")),
    )
    op.create_index(
        op.f("ix_activity_events_actor_id"), "activity_events", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_activity_events_target_id"),
        "activity_events",
        ["target_id"],
        unique=False,
        postgresql_where="type = 'member_removed'",
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_announcements_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_announcements_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_author_id"), "announcements", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_announcements_project_id_sequence_number"),
        "announcements",
        ["project_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "applied_reschedules",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("reschedule_id", sa.Uuid(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_applied_reschedules_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_applied_reschedules")),
    )
    op.create_table(
        "deliverables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "submitted",
                "accepted",
                name="deliverablestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitter_id", sa.Uuid(), nullable=True),
        sa.Column("send_back_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_deliverables_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["submitter_id"],
            ["users.id"],
            name=op.f("fk_deliverables_submitter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliverables")),
    )
    op.create_index(
        op.f("ix_deliverables_project_id"), "deliverables", ["project_id"], unique=False
    )
    op.create_index(
        op.f("ix_deliverables_submitter_id"), "deliverables", ["submitter_id"], unique=False
    )
    op.create_table(
        "export_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column(
            "format",
            sa.Enum("json", "zip", "csv", name="exportformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "ready", "failed", name="exportstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("related_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempt_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'ready') = (file_key IS NOT NULL)",
            name=op.f("ck_export_jobs_ready_has_file"),
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_export_jobs_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_export_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_jobs")),
        sa.UniqueConstraint(
            "user_id", "project_id", "format", name=op.f("uq_export_jobs_user_id_project_id_format")
        ),
    )
    op.create_index(op.f("ix_export_jobs_project_id"), "export_jobs", ["project_id"], unique=False)
    op.create_index(
        "uq_export_jobs_account",
        "export_jobs",
        ["user_id", "format"],
        unique=True,
        postgresql_where="project_id IS NULL",
    )
    op.create_table(
        "forecasts",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("computed_date", sa.Date(), nullable=False),
        sa.Column("finish_date", sa.Date(), nullable=True),
        sa.Column("days_to_spare", sa.Integer(), nullable=True),
        sa.Column("delaying_task_id", sa.Text(), nullable=True),
        sa.Column("is_planned_late", sa.Boolean(), nullable=False),
        sa.Column("critical_task_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_forecasts_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", "time_zone", name=op.f("pk_forecasts")),
    )
    op.create_table(
        "github_repositories",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("connected_user_id", sa.Uuid(), nullable=True),
        sa.Column("github_id", sa.BigInteger(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column(
            "pending_files",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("webhook_id", sa.BigInteger(), nullable=True),
        sa.Column("encrypted_webhook_secret", sa.Text(), nullable=True),
        sa.Column("poll_cursor", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "poll_error",
            sa.Enum(
                "invalid_request",
                "unauthenticated",
                "forbidden",
                "not_found",
                "payload_too_large",
                "rate_limited",
                "id_conflict",
                "internal_error",
                "service_unavailable",
                "invalid_credentials",
                "wrong_password",
                "email_taken",
                "unverified_account_exists",
                "invalid_code",
                "authorization_failed",
                "project_quota_exceeded",
                "summary_quota_exceeded",
                "mention_not_member",
                "analysis_finished",
                "deliverable_in_use",
                "project_already_created",
                "deliverable_accepted",
                "deliverable_limit_exceeded",
                "output_limit_exceeded",
                "github_already_linked",
                "github_disconnected",
                "github_email_unverified",
                "github_issue_not_found",
                "github_issue_taken",
                "github_issues_disabled",
                "github_name_taken",
                "github_not_linked",
                "github_preview_outdated",
                "github_rate_limited",
                "github_refused",
                "github_repository_not_found",
                "github_scope_missing",
                "github_unavailable",
                "github_write_access_missing",
                "dependency_limit_exceeded",
                "plan_changed",
                "reschedule_outdated",
                "schedule_too_long",
                "purchase_claimed",
                "purchase_expired",
                "purchase_invalid",
                "purchase_pending",
                "store_unavailable",
                "project_archived",
                "email_not_verified",
                "invalid_invite",
                "member_limit_exceeded",
                "not_friend",
                "not_member",
                "owner_cannot_leave",
                "another_sprint_active",
                "sprint_overlap",
                "sprint_closed",
                "sprint_limit_exceeded",
                "sprint_not_found",
                "sprint_not_started",
                "assignee_not_member",
                "dependency_cycle",
                "dependency_not_found",
                "stale_move",
                "step_limit_exceeded",
                "task_limit_exceeded",
                "task_locked",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "queue_error",
            sa.Enum(
                "invalid_request",
                "unauthenticated",
                "forbidden",
                "not_found",
                "payload_too_large",
                "rate_limited",
                "id_conflict",
                "internal_error",
                "service_unavailable",
                "invalid_credentials",
                "wrong_password",
                "email_taken",
                "unverified_account_exists",
                "invalid_code",
                "authorization_failed",
                "project_quota_exceeded",
                "summary_quota_exceeded",
                "mention_not_member",
                "analysis_finished",
                "deliverable_in_use",
                "project_already_created",
                "deliverable_accepted",
                "deliverable_limit_exceeded",
                "output_limit_exceeded",
                "github_already_linked",
                "github_disconnected",
                "github_email_unverified",
                "github_issue_not_found",
                "github_issue_taken",
                "github_issues_disabled",
                "github_name_taken",
                "github_not_linked",
                "github_preview_outdated",
                "github_rate_limited",
                "github_refused",
                "github_repository_not_found",
                "github_scope_missing",
                "github_unavailable",
                "github_write_access_missing",
                "dependency_limit_exceeded",
                "plan_changed",
                "reschedule_outdated",
                "schedule_too_long",
                "purchase_claimed",
                "purchase_expired",
                "purchase_invalid",
                "purchase_pending",
                "store_unavailable",
                "project_archived",
                "email_not_verified",
                "invalid_invite",
                "member_limit_exceeded",
                "not_friend",
                "not_member",
                "owner_cannot_leave",
                "another_sprint_active",
                "sprint_overlap",
                "sprint_closed",
                "sprint_limit_exceeded",
                "sprint_not_found",
                "sprint_not_started",
                "assignee_not_member",
                "dependency_cycle",
                "dependency_not_found",
                "stale_move",
                "step_limit_exceeded",
                "task_limit_exceeded",
                "task_locked",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["connected_user_id"],
            ["github_connections.user_id"],
            name=op.f("fk_github_repositories_connected_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_github_repositories_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_github_repositories")),
    )
    op.create_index(
        op.f("ix_github_repositories_connected_user_id"),
        "github_repositories",
        ["connected_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_github_repositories_github_id"), "github_repositories", ["github_id"], unique=False
    )
    op.create_table(
        "invites",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_invites_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_table(
        "members",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "member", name="memberrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("job_title", sa.Text(), nullable=False),
        sa.Column("skills", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_members_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("project_id", "user_id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        "uq_members_one_owner",
        "members",
        ["project_id"],
        unique=True,
        postgresql_where="role = 'owner'",
    )
    op.create_table(
        "plan_previews",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("generation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "generating",
                "ready",
                "failed",
                "accepted",
                name="planstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("tasks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deleted_task_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("input_digests", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempt_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_plan_previews_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_plan_previews")),
    )
    op.create_index(
        op.f("ix_plan_previews_status"),
        "plan_previews",
        ["status"],
        unique=False,
        postgresql_where="status = 'generating'",
    )
    op.create_table(
        "push_devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_devices")),
    )
    op.create_index(
        op.f("ix_push_devices_session_id"), "push_devices", ["session_id"], unique=False
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_socket_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False
    )
    op.create_table(
        "source_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("pages", sa.Integer(), nullable=True),
        sa.Column("pages_without_text", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "uploaded",
                "analyzing",
                "done",
                "failed",
                name="documentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "reading_pages",
                "finding_items",
                "matching_pages",
                name="analysisstage",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("work_items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "edited_summary",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempt_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'done') = (summary IS NOT NULL)",
            name=op.f("ck_source_documents_done_has_summary"),
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_source_documents_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_source_documents_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_source_documents")),
        sa.UniqueConstraint("project_id", name=op.f("uq_source_documents_project_id")),
    )
    op.create_index(
        op.f("ix_source_documents_status"),
        "source_documents",
        ["status"],
        unique=False,
        postgresql_where="status <> 'done'",
    )
    op.create_index(
        op.f("ix_source_documents_uploader_id"), "source_documents", ["uploader_id"], unique=False
    )
    op.create_table(
        "sprints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "planned", "active", "closed", name="sprintstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("carried_over_count", sa.Integer(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("project_id"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            using="gist",
            name="ex_sprints_no_overlap",
        ),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_sprints_dates_are_ordered")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_sprints_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sprints")),
        sa.UniqueConstraint("project_id", "id", name=op.f("uq_sprints_project_id_id")),
    )
    op.create_index(
        "uq_sprints_one_active",
        "sprints",
        ["project_id"],
        unique=True,
        postgresql_where="state = 'active'",
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "task_assigned",
                "tasks_assigned",
                "mentioned",
                "due_tomorrow",
                "due_today",
                "task_unblocked",
                "announcement_posted",
                "added_to_project",
                "friend_requested",
                "deliverable_submitted",
                "deliverable_sent_back",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("task_count", sa.Integer(), nullable=True),
        sa.Column("deduplication_id", sa.Text(), nullable=True),
        sa.Column("is_unread", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id", "user_id"],
            ["members.project_id", "members.user_id"],
            name=op.f("fk_notifications_project_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_project_id_user_id"),
        "notifications",
        ["project_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_deduplication_id"),
        "notifications",
        ["user_id", "deduplication_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_notifications_user_id_is_unread_id"),
        "notifications",
        ["user_id", "is_unread", "id"],
        unique=False,
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("sprint_id", sa.Uuid(), nullable=True),
        sa.Column("assignment_reason", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("phase", sa.Text(), nullable=False),
        sa.Column("tech_steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "step_count",
            sa.Integer(),
            sa.Computed("jsonb_array_length(tech_steps)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "done_step_count",
            sa.Integer(),
            sa.Computed(
                "jsonb_array_length(jsonb_path_query_array(tech_steps, '$[*].done?(@ == true)'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("risks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("skill_hints", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("source_page", sa.Integer(), nullable=True),
        sa.Column("estimate_days", sa.Integer(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "todo",
                "in_progress",
                "review",
                "done",
                name="taskstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("was_reopened", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("position", sa.Double(), nullable=False),
        sa.Column("github_issue_number", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("due_date >= start_date", name=op.f("ck_tasks_dates_are_ordered")),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_tasks_creator_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["project_id", "sprint_id"],
            ["sprints.project_id", "sprints.id"],
            name=op.f("fk_tasks_project_id_sprint_id"),
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_tasks_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint("project_id", "id", name=op.f("uq_tasks_project_id_id")),
    )
    op.create_index(op.f("ix_tasks_assignee_id"), "tasks", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_tasks_creator_id"), "tasks", ["creator_id"], unique=False)
    op.create_index(op.f("ix_tasks_due_date"), "tasks", ["due_date"], unique=False)
    op.create_index(
        op.f("ix_tasks_project_id_github_issue_number"),
        "tasks",
        ["project_id", "github_issue_number"],
        unique=True,
        postgresql_where="github_issue_number IS NOT NULL",
    )
    op.create_index(
        op.f("ix_tasks_project_id_status_position"),
        "tasks",
        ["project_id", "status", "position"],
        unique=False,
    )
    op.create_index(op.f("ix_tasks_sprint_id"), "tasks", ["sprint_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("mentions", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_comments_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_task_id_sequence_number"),
        "comments",
        ["task_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "github_issue_links",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "issue_status",
            sa.Enum(
                "open", "completed", "dismissed", name="issuestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("issue_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("write_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("creation_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["github_repositories.project_id"],
            name=op.f("fk_github_issue_links_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["tasks.id"],
            name=op.f("fk_github_issue_links_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("task_id", name=op.f("pk_github_issue_links")),
    )
    op.create_index(
        op.f("ix_github_issue_links_project_id"), "github_issue_links", ["project_id"], unique=False
    )
    op.create_index(
        op.f("ix_github_issue_links_write_due_at"),
        "github_issue_links",
        ["write_due_at"],
        unique=False,
    )
    op.create_table(
        "outputs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("deliverable_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(task_id, deliverable_id) = 1", name=op.f("ck_outputs_has_one_parent")
        ),
        sa.CheckConstraint(
            "num_nonnulls(url, storage_key) = 1", name=op.f("ck_outputs_is_link_or_file")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_outputs_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["deliverable_id"],
            ["deliverables.id"],
            name=op.f("fk_outputs_deliverable_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_outputs_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_outputs_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outputs")),
    )
    op.create_index(op.f("ix_outputs_author_id"), "outputs", ["author_id"], unique=False)
    op.create_index(op.f("ix_outputs_deliverable_id"), "outputs", ["deliverable_id"], unique=False)
    op.create_index(op.f("ix_outputs_project_id"), "outputs", ["project_id"], unique=False)
    op.create_index(op.f("ix_outputs_task_id"), "outputs", ["task_id"], unique=False)
    op.create_table(
        "pending_deliveries",
        sa.Column("notification_id", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_pending_deliveries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", name=op.f("pk_pending_deliveries")),
    )
    op.create_index(
        op.f("ix_pending_deliveries_next_attempt_at"),
        "pending_deliveries",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "task_deliverables",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("deliverable_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deliverable_id"],
            ["deliverables.id"],
            name=op.f("fk_task_deliverables_deliverable_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_deliverables_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("task_id", "deliverable_id", name=op.f("pk_task_deliverables")),
    )
    op.create_index(
        op.f("ix_task_deliverables_deliverable_id"),
        "task_deliverables",
        ["deliverable_id"],
        unique=False,
    )
    op.create_table(
        "task_dependencies",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("depends_on_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "task_id <> depends_on_id", name=op.f("ck_task_dependencies_is_not_self")
        ),
        sa.ForeignKeyConstraint(
            ["project_id", "depends_on_id"],
            ["tasks.project_id", "tasks.id"],
            name=op.f("fk_task_dependencies_project_id_depends_on_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id", "task_id"],
            ["tasks.project_id", "tasks.id"],
            name=op.f("fk_task_dependencies_project_id_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("task_id", "depends_on_id", name=op.f("pk_task_dependencies")),
    )
    op.create_index(
        op.f("ix_task_dependencies_depends_on_id"),
        "task_dependencies",
        ["depends_on_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_task_dependencies_project_id"), "task_dependencies", ["project_id"], unique=False
    )
    op.create_table(
        "github_pull_request_links",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["github_issue_links.task_id"],
            name=op.f("fk_github_pull_request_links_task_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("task_id", "number", name=op.f("pk_github_pull_request_links")),
    )


def downgrade() -> None:
    op.drop_table("github_pull_request_links")
    op.drop_index(op.f("ix_task_dependencies_project_id"), table_name="task_dependencies")
    op.drop_index(op.f("ix_task_dependencies_depends_on_id"), table_name="task_dependencies")
    op.drop_table("task_dependencies")
    op.drop_index(op.f("ix_task_deliverables_deliverable_id"), table_name="task_deliverables")
    op.drop_table("task_deliverables")
    op.drop_index(op.f("ix_pending_deliveries_next_attempt_at"), table_name="pending_deliveries")
    op.drop_table("pending_deliveries")
    op.drop_index(op.f("ix_outputs_task_id"), table_name="outputs")
    op.drop_index(op.f("ix_outputs_project_id"), table_name="outputs")
    op.drop_index(op.f("ix_outputs_deliverable_id"), table_name="outputs")
    op.drop_index(op.f("ix_outputs_author_id"), table_name="outputs")
    op.drop_table("outputs")
    op.drop_index(op.f("ix_github_issue_links_write_due_at"), table_name="github_issue_links")
    op.drop_index(op.f("ix_github_issue_links_project_id"), table_name="github_issue_links")
    op.drop_table("github_issue_links")
    op.drop_index(op.f("ix_comments_task_id_sequence_number"), table_name="comments")
    op.drop_index(op.f("ix_comments_author_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_tasks_sprint_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_project_id_status_position"), table_name="tasks")
    op.drop_index(
        op.f("ix_tasks_project_id_github_issue_number"),
        table_name="tasks",
        postgresql_where="github_issue_number IS NOT NULL",
    )
    op.drop_index(op.f("ix_tasks_due_date"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_creator_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assignee_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_notifications_user_id_is_unread_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_user_id_deduplication_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_project_id_user_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "uq_sprints_one_active", table_name="sprints", postgresql_where="state = 'active'"
    )
    op.drop_table("sprints")
    op.drop_index(op.f("ix_source_documents_uploader_id"), table_name="source_documents")
    op.drop_index(
        op.f("ix_source_documents_status"),
        table_name="source_documents",
        postgresql_where="status <> 'done'",
    )
    op.drop_table("source_documents")
    op.drop_index(op.f("ix_socket_connections_user_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_push_devices_session_id"), table_name="push_devices")
    op.drop_table("push_devices")
    op.drop_index(
        op.f("ix_plan_previews_status"),
        table_name="plan_previews",
        postgresql_where="status = 'generating'",
    )
    op.drop_table("plan_previews")
    op.drop_index("uq_members_one_owner", table_name="members", postgresql_where="role = 'owner'")
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_table("invites")
    op.drop_index(op.f("ix_github_repositories_github_id"), table_name="github_repositories")
    op.drop_index(
        op.f("ix_github_repositories_connected_user_id"), table_name="github_repositories"
    )
    op.drop_table("github_repositories")
    op.drop_table("forecasts")
    op.drop_index(
        "uq_export_jobs_account", table_name="export_jobs", postgresql_where="project_id IS NULL"
    )
    op.drop_index(op.f("ix_export_jobs_project_id"), table_name="export_jobs")
    op.drop_table("export_jobs")
    op.drop_index(op.f("ix_deliverables_submitter_id"), table_name="deliverables")
    op.drop_index(op.f("ix_deliverables_project_id"), table_name="deliverables")
    op.drop_table("deliverables")
    op.drop_table("applied_reschedules")
    op.drop_index(op.f("ix_announcements_project_id_sequence_number"), table_name="announcements")
    op.drop_index(op.f("ix_announcements_author_id"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_index(
        op.f("ix_activity_events_target_id"),
        table_name="activity_events",
        postgresql_where="type = 'member_removed'",
    )
    op.drop_index(op.f("ix_activity_events_actor_id"), table_name="activity_events")
    op.drop_table("activity_events")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_lookup_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_expires_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_projects_owner_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_outgoing_mail_user_id"), table_name="outgoing_mail")
    op.drop_index(op.f("ix_outgoing_mail_next_attempt_at"), table_name="outgoing_mail")
    op.drop_table("outgoing_mail")
    op.drop_table("mailed_codes")
    op.drop_index(op.f("ix_github_connections_github_user_id"), table_name="github_connections")
    op.drop_table("github_connections")
    op.drop_index("uq_friendships_pair", table_name="friendships")
    op.drop_index(op.f("ix_friendships_requester_id"), table_name="friendships")
    op.drop_index(op.f("ix_friendships_addressee_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_table("disabled_notification_types")
    op.drop_index(op.f("ix_apple_identities_user_id"), table_name="apple_identities")
    op.drop_table("apple_identities")
    op.drop_table("users")
    op.drop_index(op.f("ix_pending_authorizations_expires_at"), table_name="pending_authorizations")
    op.drop_table("pending_authorizations")
    op.drop_index(op.f("ix_github_revocations_github_user_id"), table_name="github_revocations")
    op.drop_table("github_revocations")
    op.drop_table("apple_revocations")
