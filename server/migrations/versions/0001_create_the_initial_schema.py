"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "applied_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_mutations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "idempotency_key", name=op.f("pk_applied_mutations")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
    )
    op.create_table(
        "flares",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column("symptoms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("stool_form", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("source IN ('manual', 'voice')", name=op.f("ck_flares_source")),
        sa.CheckConstraint("severity BETWEEN 1 AND 10", name=op.f("ck_flares_severity")),
        sa.CheckConstraint("stool_form BETWEEN 1 AND 7", name=op.f("ck_flares_stool_form")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flares_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_flares")),
    )
    op.create_index(
        op.f("ix_flares_user_id_revision"), "flares", ["user_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_flares_user_id_started_at"), "flares", ["user_id", "started_at"], unique=False
    )
    op.create_table(
        "fodmap_checks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("kind IN ('plate', 'menu')", name=op.f("ck_fodmap_checks_kind")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_fodmap_checks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_fodmap_checks")),
    )
    op.create_index(
        op.f("ix_fodmap_checks_user_id_revision"),
        "fodmap_checks",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "meals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("eaten_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("ingredients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("excluded_ingredients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("fodmap_check_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("recipe_id", sa.Text(), nullable=True),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "source IN ('manual', 'voice', 'snap', 'recipe')", name=op.f("ck_meals_source")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_meals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_meals")),
    )
    op.create_index(
        op.f("ix_meals_user_id_eaten_at"), "meals", ["user_id", "eaten_at"], unique=False
    )
    op.create_index(
        op.f("ix_meals_user_id_revision"), "meals", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "media_files",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_media_files_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_media_files")),
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("risk_time", sa.Text(), nullable=False),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_risk_reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("check_in_time", sa.Text(), nullable=False),
        sa.Column("is_check_in_reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("user_id", name=op.f("uq_profiles_user_id")),
    )
    op.create_index(
        op.f("ix_profiles_user_id_revision"), "profiles", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("pdf_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("from_date <= to_date", name=op.f("ck_reports_date_order")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_user_id_revision"), "reports", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reset_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "risk_scores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("band", sa.Text(), nullable=False),
        sa.Column("reasons", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("band IN ('low', 'medium', 'high')", name=op.f("ck_risk_scores_band")),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name=op.f("ck_risk_scores_score")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_risk_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_risk_scores")),
        sa.UniqueConstraint("user_id", "date", name=op.f("uq_risk_scores_user_id_date")),
    )
    op.create_index(
        op.f("ix_risk_scores_user_id_revision"),
        "risk_scores",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sessions")),
    )
    op.create_table(
        "stress_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("level BETWEEN 1 AND 5", name=op.f("ck_stress_entries_level")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stress_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_stress_entries")),
    )
    op.create_index(
        op.f("ix_stress_entries_user_id_at"), "stress_entries", ["user_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_stress_entries_user_id_revision"),
        "stress_entries",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "collection", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_revision"), "tombstones", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "triggers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fodmap_group", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("evidence", sa.Text(), nullable=False),
        sa.Column("pattern_evidence", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "fodmap_group IN ('fructans', 'gos', 'lactose', 'fructose', 'sorbitol', 'mannitol')",
            name=op.f("ck_triggers_fodmap_group"),
        ),
        sa.CheckConstraint(
            "status IN ('untested', 'suspected', 'confirmed', 'tolerated')",
            name=op.f("ck_triggers_status"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_triggers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_triggers")),
    )
    op.create_index(
        op.f("ix_triggers_user_id_revision"), "triggers", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "experiments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trigger_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("verdict", sa.Text(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("added_to_playbook_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "state IN ('active', 'completed', 'abandoned', 'inconclusive')",
            name=op.f("ck_experiments_state"),
        ),
        sa.CheckConstraint(
            "verdict IN ('trigger', 'tolerated', 'unclear')", name=op.f("ck_experiments_verdict")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "trigger_id"],
            ["triggers.user_id", "triggers.id"],
            name=op.f("fk_experiments_user_id_trigger_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_experiments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_experiments")),
    )
    op.create_index(
        op.f("ix_experiments_user_id_revision"),
        "experiments",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_index(
        "uq_experiments_active",
        "experiments",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "flare_support_messages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("flare_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("red_flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_crisis", sa.Boolean(), nullable=False),
        sa.Column("quick_replies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("shortcuts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "role IN ('user', 'assistant')", name=op.f("ck_flare_support_messages_role")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "flare_id"],
            ["flares.user_id", "flares.id"],
            name=op.f("fk_flare_support_messages_user_id_flare_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_flare_support_messages_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_flare_support_messages")),
    )
    op.create_index(
        op.f("ix_flare_support_messages_user_id_flare_id"),
        "flare_support_messages",
        ["user_id", "flare_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_flare_support_messages_user_id_revision"),
        "flare_support_messages",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "experiment_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("experiment_id", sa.Uuid(), nullable=False),
        sa.Column("day_index", sa.Integer(), nullable=False),
        sa.Column("phase", sa.Text(), nullable=False),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column("stool_form", sa.Integer(), nullable=True),
        sa.Column("adhered", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "phase IN ('eliminate', 'reintroduce', 'observe')",
            name=op.f("ck_experiment_days_phase"),
        ),
        sa.CheckConstraint("day_index BETWEEN 1 AND 7", name=op.f("ck_experiment_days_day_index")),
        sa.CheckConstraint("severity BETWEEN 0 AND 10", name=op.f("ck_experiment_days_severity")),
        sa.CheckConstraint(
            "stool_form BETWEEN 1 AND 7", name=op.f("ck_experiment_days_stool_form")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "experiment_id"],
            ["experiments.user_id", "experiments.id"],
            name=op.f("fk_experiment_days_user_id_experiment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_experiment_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_experiment_days")),
        sa.UniqueConstraint(
            "user_id",
            "experiment_id",
            "day_index",
            name=op.f("uq_experiment_days_user_id_experiment_id_day_index"),
        ),
    )
    op.create_index(
        op.f("ix_experiment_days_user_id_revision"),
        "experiment_days",
        ["user_id", "revision"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_experiment_days_user_id_revision"), table_name="experiment_days")
    op.drop_table("experiment_days")
    op.drop_index(
        op.f("ix_flare_support_messages_user_id_revision"), table_name="flare_support_messages"
    )
    op.drop_index(
        op.f("ix_flare_support_messages_user_id_flare_id"), table_name="flare_support_messages"
    )
    op.drop_table("flare_support_messages")
    op.drop_index(
        "uq_experiments_active",
        table_name="experiments",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(op.f("ix_experiments_user_id_revision"), table_name="experiments")
    op.drop_table("experiments")
    op.drop_index(op.f("ix_triggers_user_id_revision"), table_name="triggers")
    op.drop_table("triggers")
    op.drop_index(op.f("ix_tombstones_user_id_revision"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_stress_entries_user_id_revision"), table_name="stress_entries")
    op.drop_index(op.f("ix_stress_entries_user_id_at"), table_name="stress_entries")
    op.drop_table("stress_entries")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_risk_scores_user_id_revision"), table_name="risk_scores")
    op.drop_table("risk_scores")
    op.drop_table("reset_codes")
    op.drop_index(op.f("ix_reports_user_id_revision"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_profiles_user_id_revision"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_meals_user_id_revision"), table_name="meals")
    op.drop_index(op.f("ix_meals_user_id_eaten_at"), table_name="meals")
    op.drop_table("meals")
    op.drop_index(op.f("ix_fodmap_checks_user_id_revision"), table_name="fodmap_checks")
    op.drop_table("fodmap_checks")
    op.drop_index(op.f("ix_flares_user_id_started_at"), table_name="flares")
    op.drop_index(op.f("ix_flares_user_id_revision"), table_name="flares")
    op.drop_table("flares")
    op.drop_table("entitlements")
    op.drop_table("applied_mutations")
    op.drop_table("users")
