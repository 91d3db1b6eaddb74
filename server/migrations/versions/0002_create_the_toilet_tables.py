"""Create the toilet tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "toilet_datasets",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credit", sa.Text(), nullable=False),
        sa.Column("credit_url", sa.Text(), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checksum", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_toilet_datasets")),
    )
    op.create_table(
        "toilets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("dataset_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("hours", sa.Text(), nullable=True),
        sa.Column("has_fee", sa.Boolean(), nullable=True),
        sa.Column("fee_amount", sa.Text(), nullable=True),
        sa.Column("accessibility", sa.Text(), nullable=True),
        sa.Column("is_customers_only", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "accessibility IN ('full', 'limited', 'none')", name=op.f("ck_toilets_accessibility")
        ),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_toilets_lat")),
        sa.CheckConstraint("lng BETWEEN -180 AND 180", name=op.f("ck_toilets_lng")),
        sa.ForeignKeyConstraint(
            ["dataset_name"],
            ["toilet_datasets.name"],
            name=op.f("fk_toilets_dataset_name"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_toilets")),
    )
    op.create_index(op.f("ix_toilets_dataset_name"), "toilets", ["dataset_name"], unique=False)
    op.create_index(
        "ix_toilets_point",
        "toilets",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "places",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("toilet_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("locality", sa.Text(), nullable=True),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("search_aliases", sa.Text(), nullable=False),
        sa.Column("search_context", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', search_name || search_aliases), 'A')"
                " || to_tsvector('simple', search_context)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["toilet_id"], ["toilets.id"], name=op.f("fk_places_toilet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(
        "ix_places_locality_point",
        "places",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("toilet_id IS NULL"),
    )
    op.create_index(
        "ix_places_search_vector", "places", ["search_vector"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_places_toilet_id"), "places", ["toilet_id"], unique=False)


def downgrade() -> None:
    op.drop_table("places")
    op.drop_table("toilets")
    op.drop_table("toilet_datasets")
